import { compileNotation } from '@/engine/notation/compileNotation';
import {
  engraveBar,
  engraveBars,
  engraveSystems,
  getBoxes,
  getExtent,
  listCollisions,
} from '@/test/harness/engraving';

function compileWithSigns(text: string) {
  const score = compileNotation(text);
  for (const span of score.bars[0].spans!) Object.assign(span, { style: 'sign' });
  return score;
}

it('runs below the lowest note', () => {
  const bar = engraveBar('L: !ped C2/4 G !lift C3 E');
  expect(getExtent(bar, 'pedal').top).toBeGreaterThan(getExtent(bar, 'notehead').bottom);
});

it('runs from press to release', () => {
  const bar = engraveBar('L: !ped C2/4 G !lift C3 E');
  const line = getExtent(bar, 'pedal');
  expect(line.left).toBe(getExtent(bar, 'notehead').left);
  expect(line.right).toBeLessThan(bar.noteheads[2].centerX);
});

it('continues across a bar line at one height', () => {
  const [first, second] = engraveBars('L: !ped C3/1 | C1/2 !lift C3');
  expect(getExtent(first, 'pedal').bottom).toBe(getExtent(second, 'pedal').bottom);
});

it('aligns every press of a system', () => {
  const [{ bars }] = engraveSystems('L: !ped C3/1 | !ped C1/2 !lift C3', 600);
  expect(getExtent(bars[0].bar, 'pedal').bottom).toBe(getExtent(bars[1].bar, 'pedal').bottom);
});

it('draws the press and release signs', () => {
  expect(getBoxes(engraveBar(compileWithSigns('L: !ped C3/4 D E !lift F')), 'pedal')).toHaveLength(2);
});

it('keeps quick pedal changes apart', () => {
  const bar = engraveBar(compileWithSigns('L: !ped C3/16 !ped D !ped E !lift F r/2.'));
  expect(new Set(getBoxes(bar, 'pedal').map(({ source }) => source)).size).toBe(3);
  expect(listCollisions([bar])).toEqual([]);
});

it('aligns the presses of neighbouring bars in a scrolling system', () => {
  const [first, second] = engraveBars('L: !ped C3/1 | !ped C1/2 !lift C3');
  expect(getExtent(first, 'pedal').bottom).toBe(getExtent(second, 'pedal').bottom);
});
