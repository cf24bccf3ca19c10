import {
  engraveBar,
  engraveBars,
  engraveBrokenBars,
  engraveSystems,
  getBoxes,
  getCenterX,
  getCenterY,
  getExtent,
  listCollisions,
} from '@/test/harness/engraving';

it('centres a dynamic between the staves, under its note', () => {
  const bar = engraveBar('R: C5/2 !f C\nL: C3/1');
  const dynamic = getExtent(bar, 'dynamic');
  expect(Math.abs(getCenterY(dynamic) - 700)).toBeLessThan(30);
  expect(Math.abs(getCenterX(dynamic) - bar.noteheads[1].centerX)).toBeLessThan(30);
});

it('puts a dynamic below a single staff and its low notes', () => {
  const bar = engraveBar('R: !p G3/1');
  expect(getExtent(bar, 'dynamic').top).toBeGreaterThan(getExtent(bar, 'notehead').bottom);
});

it('moves the staves of a system apart to fit a dynamic', () => {
  const [{ bars, staffTops }] = engraveSystems('R: !ff (F3/2 F3)\nL: (G4/2 G4)', 600);
  const dynamic = getExtent(bars[0].bar, 'dynamic');
  expect(dynamic.top).toBeGreaterThan(400);
  expect(dynamic.bottom).toBeLessThan(staffTops[1]);
  expect(listCollisions([bars[0].bar])).toEqual([]);
});

it('fits a hairpin between the dynamics at its ends', () => {
  const bar = engraveBar('R: !p !< C5/4 D E !f F\nL: C3/1');
  const [piano, forte] = getBoxes(bar, 'dynamic');
  expect(getExtent(bar, 'hairpin').left).toBeGreaterThan(piano.right);
  expect(getExtent(bar, 'hairpin').right).toBeLessThan(forte.left);
});

it.each([
  ['<', 'crescendo', true],
  ['>', 'diminuendo', false],
])('draws !%s as a %s', (sign, _, isOpening) => {
  const boxes = getBoxes(engraveBar(`R: !${sign} C5/4 D E !end F`), 'hairpin');
  const startOpening = boxes[1].bottom - boxes[0].top;
  const endOpening = boxes.at(-1)!.bottom - boxes.at(-2)!.top;
  expect(endOpening > startOpening).toBe(isOpening);
});

it('keeps a hairpin at one height across a bar line', () => {
  const [first, second] = engraveBars('R: !< C5/2 D | G3 !end A');
  expect(getCenterY(getExtent(first, 'hairpin'))).toBeCloseTo(getCenterY(getExtent(second, 'hairpin')));
});

it('continues a hairpin on the next system', () => {
  const bars = engraveBrokenBars('R: !< C5/2 D | E !end F');
  expect(bars.map((bar) => getBoxes(bar, 'hairpin').length > 0)).toEqual([true, true]);
});

it('widens the gap only as far as a word over a hairpin needs', () => {
  const [{ staffTops }] = engraveSystems(
    'R: !< B4/4 "stretto" B B/8 B B/4 | B B !end B B\nL: [G3 B E4]/1 | [G3 B E4]',
    600,
  );
  expect(staffTops[1]).toBeLessThanOrEqual(1400);
});
