import { engraveBar, getBoxes, getCenterY, getExtent } from '@/test/harness/engraving';

it('puts a staccato dot in the next free space on the notehead’s side', () => {
  expect(getCenterY(getExtent(engraveBar("R: C5/2' r"), 'articulation'))).toBe(50);
});

it('puts an accent outside the staff', () => {
  expect(getExtent(engraveBar('R: A4/2> r'), 'articulation').top).toBeGreaterThan(400);
});

it('stacks an accent outside a staccato dot', () => {
  const [accent, dot] = getBoxes(engraveBar("R: A5/2'> r"), 'articulation');
  expect(accent.bottom).toBeLessThan(dot.top);
});

it('goes at the stem’s end when voices share the staff', () => {
  const bar = engraveBar("R: C5/2' s\nR2: E4/1");
  expect(getExtent(bar, 'articulation').bottom).toBeLessThan(getExtent(bar, 'stem').top);
});
