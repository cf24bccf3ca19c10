import {
  engraveBar,
  engraveBars,
  engraveBrokenBars,
  getBoxes,
  getCenterY,
  getExtent,
} from '@/test/harness/engraving';

it('draws the meter in the first bar and where it changes', () => {
  const bars = engraveBars('R: C5/1 | C/1 | !meter=3/4 C/2.');
  expect(bars.map((bar) => getBoxes(bar, 'meter').length)).toEqual([2, 0, 2]);
});

it('hides the meter on request', () => {
  expect(getBoxes(engraveBar('R: C5/1', { isMeterHidden: true }), 'meter')).toEqual([]);
});

it('draws a key change before the notes', () => {
  const [, bar] = engraveBars('R: C5/1 | !key=A A4/1');
  expect(getBoxes(bar, 'key').map(getCenterY)).toEqual([0, 150, -50].map((y) => expect.closeTo(y, -1)));
  expect(getExtent(bar, 'key').right).toBeLessThan(getExtent(bar, 'notehead').left);
});

it('cancels the old key when the new one has no accidentals', () => {
  expect(getBoxes(engraveBars('key: Bb\nR: C5/1 | !key=C C5/1')[1], 'key')).toHaveLength(2);
});

it('draws the next system’s key and meter at the end of a system', () => {
  const [bar] = engraveBrokenBars('R: C5/1 | !key=D !meter=3/4 D5/2.');
  expect(getExtent(bar, 'key').left).toBeGreaterThan(getExtent(bar, 'notehead').right);
  expect(getExtent(bar, 'meter').right).toBeGreaterThan(getExtent(bar, 'key').right);
});

it('leaves a new key to the header at the start of a system', () => {
  expect(getBoxes(engraveBrokenBars('R: C5/1 | !key=D D5/1')[1], 'key')).toEqual([]);
});

it('draws the next bar’s clef before the bar line', () => {
  const bars = engraveBars('R: C5/1 | !clef=bass C3/1');
  expect(bars.map((bar) => getBoxes(bar, 'clef').length)).toEqual([1, 0]);
});

it('draws a clef change within a bar between its notes', () => {
  const bar = engraveBar('R: C5/2 !clef=bass C#3');
  expect(getExtent(bar, 'clef').left).toBeGreaterThan(getBoxes(bar, 'notehead')[0].right);
  expect(getExtent(bar, 'clef').right).toBeLessThan(getExtent(bar, 'accidental').left);
});

it('encloses a repeated bar in repeat dots', () => {
  const [, bar] = engraveBars('R: C5/1 |: C/1 :| C/1');
  const { centerX } = bar.noteheads[0];
  const dots = getBoxes(bar, 'repeatDot').map((dot) => [dot.left < centerX, getCenterY(dot)]);
  expect(dots).toEqual([
    [true, 150],
    [true, 250],
    [false, 150],
    [false, 250],
  ]);
});
