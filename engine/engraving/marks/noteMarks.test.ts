import {
  engraveBar,
  engraveBars,
  getBoxes,
  getCenterX,
  getExtent,
  listCollisions,
} from '@/test/harness/engraving';

describe('fingering', () => {
  it('goes above the right hand and below the left', () => {
    const bar = engraveBar('R: C5-1/1\nL: C3-5/1');
    const [right, left] = getBoxes(bar, 'fingering').sort((first, second) => first.top - second.top);
    expect(right.bottom).toBeLessThan(0);
    expect(left.top).toBeGreaterThan(1400);
  });

  it('is centred on its note', () => {
    const bar = engraveBar('R: C5-3/1');
    expect(getCenterX(getExtent(bar, 'fingering'))).toBe(bar.noteheads[0].centerX);
  });

  it('stacks the fingers of a chord', () => {
    const { top, bottom } = getExtent(engraveBar('R: [C5-1 E-3 G-5]/1'), 'fingering');
    expect(bottom - top).toBeCloseTo(396, -1);
  });

  it('avoids slurs, beams and ornaments', () => {
    expect(listCollisions(engraveBars('R: (G4-1/8 A-2 B-3 C5-4 D-5/4+trill G5-5)'))).toEqual([]);
  });

  it('is drawn apart from the rest of its hand', () => {
    const bar = engraveBar('R: C5-1/2 r');
    expect(bar.handPaths).toEqual(engraveBar('R: C5/2 r').handPaths);
    expect(bar.fingeringPaths).toEqual({ R: expect.stringMatching(/^M/), L: '' });
  });

  it('takes no space when hidden', () => {
    expect(engraveBar('R: C6-1/1', { isFingeringHidden: true }).bounds).toEqual(engraveBar('R: C6/1').bounds);
  });
});

it.each(['trill', 'mordent', 'inverted_mordent', 'turn'])('puts a %s above its note', (ornament) => {
  const bar = engraveBar(`R: C6/1+${ornament}`);
  expect(getExtent(bar, 'ornament').bottom).toBeLessThan(getExtent(bar, 'notehead').top);
});

it('puts fermatas outside the two staves', () => {
  const { top, bottom } = getExtent(engraveBar('R: C5/1+fermata\nL: C3/1+fermata'), 'fermata');
  expect(top).toBeLessThan(-100);
  expect(bottom).toBeGreaterThan(1500);
});

it('keeps the stacked fingers of an inner chord out of the gap between the staves', () => {
  const bar = engraveBar('R: C5/1\nL: r/2 [G3-5 B-3 D4-1]\nL2: G2/1');
  expect(getExtent(bar, 'fingering').top).toBeGreaterThan(1400);
});
