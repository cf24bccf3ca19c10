import { compileWithChord, engraveBar, getBoxes, getExtent } from '@/test/harness/engraving';

it('numbers a beamed triplet beyond its beam, without a bracket', () => {
  const bar = engraveBar('meter: 1/4\nR: 3{ F4/8 G A }');
  const [number, ...bracket] = getBoxes(bar, 'tuplet');
  expect(bracket).toEqual([]);
  expect(number.bottom).toBeLessThan(getBoxes(bar, 'stem')[1].top);
});

it('brackets an unbeamed triplet from its first note to its last', () => {
  const bar = engraveBar('meter: 2/4\nR: 3{ F4/4 G A }');
  expect(getExtent(bar, 'tuplet').left).toBeLessThan(getExtent(bar, 'notehead').left);
  expect(getExtent(bar, 'tuplet').right).toBeGreaterThan(getExtent(bar, 'notehead').right);
});

it('omits a number that the file hides', () => {
  const tuplet = { actualCount: 3, normalCount: 2, isStart: true, isNumberHidden: true };
  expect(
    getBoxes(engraveBar(compileWithChord('meter: 1/4\nR: 3{ F4/8 G A }', { tuplet })), 'tuplet'),
  ).toEqual([]);
});

it('draws the number beyond the fingering', () => {
  const bar = engraveBar('meter: 1/4\nR: 3{ F4/8 G-2 A }');
  expect(getExtent(bar, 'tuplet').bottom).toBeLessThan(getExtent(bar, 'fingering').top);
});
