import { compileNotation } from '@/engine/notation/compileNotation';
import {
  engraveBar,
  engraveBars,
  engraveBrokenBars,
  getBoxes,
  getExtent,
  listCollisions,
} from '@/test/harness/engraving';

it('goes below notes whose stems are all up', () => {
  expect(getExtent(engraveBar('R: (E4/4 F G A)'), 'slur').top).toBeGreaterThan(300);
});

it('goes above notes with mixed stems', () => {
  expect(getExtent(engraveBar('R: (G4/4 A B C5)'), 'slur').bottom).toBeLessThan(150);
});

it('follows the placement in the file', () => {
  const score = compileNotation('R: (C5/4 D E F)');
  Object.assign(score.bars[0].spans![0], { placement: 'below' });
  expect(getExtent(engraveBar(score), 'slur').top).toBeGreaterThan(200);
});

it('arches over a high note in the middle', () => {
  const bar = engraveBar('R: (C5/4 C#6 D5 C5)');
  expect(getExtent(bar, 'slur').top).toBeLessThan(getExtent(bar, 'accidental').top);
  expect(listCollisions([bar])).toEqual([]);
});

it('ends outside a staccato dot', () => {
  const bar = engraveBar("R: (C5/2' C')");
  expect(getExtent(bar, 'slur').bottom).toBeLessThan(getExtent(bar, 'articulation').top);
});

it('is continuous at a bar line', () => {
  const [first, second] = engraveBars('R: (C5/2 E | G C6)');
  const [before, after] = [getBoxes(first, 'slur').at(-1)!, getBoxes(second, 'slur')[0]];
  expect([before.right - first.width, after.left]).toEqual([expect.closeTo(0, 0), expect.closeTo(0, 0)]);
  expect(before.top - after.bottom).toBeCloseTo(-16, 0);
});

it('crosses a whole system in which it neither starts nor ends', () => {
  const [, bar] = engraveBrokenBars('R: (C5/1 | E/1 | C/1)');
  const slur = getExtent(bar, 'slur');
  expect(slur.right - slur.left).toBeGreaterThan(bar.width * 0.95);
  expect(slur.bottom).toBeLessThan(0);
});

it('draws a glissando from head to head', () => {
  const score = compileNotation('R: (E4/2 F5)');
  Object.assign(score.bars[0].spans![0], { kind: 'glissando' });
  const line = getExtent(engraveBar(score), 'glissando');
  expect([line.top, line.bottom]).toEqual([expect.closeTo(-8), expect.closeTo(408)]);
});

it('goes above when only a middle bar has down stems', () => {
  const [first] = engraveBars('R: (E4/2 F | D5 E | F4 E)');
  expect(getExtent(first, 'slur').bottom).toBeLessThan(first.noteheads[0].centerY);
});
