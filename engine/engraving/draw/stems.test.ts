import { compileWithChord, engraveBar, getBoxes, getCenterX, getExtent } from '@/test/harness/engraving';

it('points the stem of a low note up', () => {
  expect(getExtent(engraveBar('R: F4/2 r'), 'stem').top).toBe(0);
});

it('points the stem of a note on the middle line down', () => {
  expect(getExtent(engraveBar('R: B4/2 r'), 'stem').bottom).toBe(550);
});

it('follows a written stem direction', () => {
  expect(getExtent(engraveBar('R: F4/2+down r'), 'stem').top).toBeGreaterThan(350);
});

it('extends the stem of a distant note to the middle line', () => {
  expect(getExtent(engraveBar('R: F3/2 r'), 'stem').top).toBe(200);
});

it('points the stems of two voices away from each other', () => {
  const [lower, upper] = getBoxes(engraveBar('R: E5/2 s\nR2: C5/2 s'), 'stem');
  expect(upper.top).toBeLessThan(0);
  expect(lower.bottom).toBeGreaterThan(400);
});

it('draws no stem on a whole note', () => {
  expect(getBoxes(engraveBar('R: C5/1'), 'stem')).toEqual([]);
});

it.each([8, 16, 32, 64])('joins the flag of a 1/%i note to the tip of its stem', (value) => {
  const bar = engraveBar(compileWithChord('R: F4/8 r r/2.', { value: value as 8 }));
  expect(getExtent(bar, 'flag').left).toBe(getExtent(bar, 'stem').left);
  expect(Math.abs(getExtent(bar, 'flag').top - getExtent(bar, 'stem').top)).toBeLessThanOrEqual(35);
});

it('draws tremolo strokes across the stem, clear of the head', () => {
  const bar = engraveBar(compileWithChord('R: F4/2 r', { tremolo: { kind: 'single', strokeCount: 3 } }));
  const strokes = getExtent(bar, 'tremolo');
  expect(getCenterX(strokes)).toBe(getCenterX(getExtent(bar, 'stem')));
  expect(strokes.bottom).toBeLessThan(getExtent(bar, 'notehead').top);
});

it('draws an alternating tremolo between the two stems', () => {
  const score = compileWithChord('R: F4/2 A', { tremolo: { kind: 'start', strokeCount: 2 } });
  score.bars[0].voices[0].chords[1].tremolo = { kind: 'stop', strokeCount: 2 };
  const bar = engraveBar(score);
  const [first, second] = getBoxes(bar, 'stem');
  expect(getExtent(bar, 'tremolo').left).toBeGreaterThan(first.right);
  expect(getExtent(bar, 'tremolo').right).toBeLessThan(second.left);
});
