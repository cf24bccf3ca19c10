import { engraveBars, getExtent } from '@/test/harness/engraving';

const ENDINGS = 'R: |: C5/1 | !volta=1 C6/1 :| !volta=2 C5/1';

it('numbers the bars of a scrolling system from the second', () => {
  expect(engraveBars('R: C5/1 | C/1').map(({ barNumberPath }) => barNumberPath !== '')).toEqual([
    false,
    true,
  ]);
});

it('hides bar numbers on request', () => {
  expect(engraveBars('R: C5/1 | C/1', { areBarNumbersHidden: true })[1].barNumberPath).toBe('');
});

it('draws both endings at one height, above their notes', () => {
  const [, first, second] = engraveBars(ENDINGS);
  expect(getExtent(first, 'volta').top).toBe(getExtent(second, 'volta').top);
  expect(getExtent(first, 'volta').bottom).toBeLessThan(getExtent(first, 'notehead').top);
});

it('spans the bar of an ending', () => {
  const [, bar] = engraveBars(ENDINGS);
  expect(getExtent(bar, 'volta')).toMatchObject({ left: 20, right: bar.width - 20 });
});

it.each(['segno', 'coda'])('puts the %s sign above the start of its bar', (sign) => {
  const [, bar] = engraveBars(`R: C5/1 | !${sign} C/1`);
  expect(getExtent(bar, 'text').left).toBeLessThan(bar.noteheads[0].centerX);
  expect(getExtent(bar, 'text').bottom).toBeLessThan(0);
});

it('ends a jump’s words at the bar line', () => {
  const [, bar] = engraveBars('R: !fine C5/1 | C/4 D E F !dc=Fine');
  expect(getExtent(bar, 'text').right).toBeCloseTo(bar.width - 100);
});
