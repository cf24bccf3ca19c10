import {
  engraveBar,
  engraveBars,
  getBoxes,
  getCenterX,
  getCenterY,
  getExtent,
} from '@/test/harness/engraving';

it('draws a half rest on the middle line', () => {
  expect(getExtent(engraveBar('R: r/2 C5'), 'rest').bottom).toBeCloseTo(200, -1);
});

it('draws a whole-bar rest below the fourth line, in the middle of the bar', () => {
  const [, bar] = engraveBars('meter: 3/4\nR: C5/2. | R | C5/2.');
  expect(getExtent(bar, 'rest').top).toBeCloseTo(100, -1);
  expect(Math.abs(getCenterX(getExtent(bar, 'rest')) - bar.width / 2)).toBeLessThan(10);
});

it('dots a rest in the third space', () => {
  expect(getCenterY(getExtent(engraveBar('R: r/4. s/8 s/2'), 'dot'))).toBe(150);
});

it('moves the rest of an upper voice above the other voice', () => {
  const bar = engraveBar('R: r/4 G5/2.\nR2: D5/1');
  expect(getExtent(bar, 'rest').bottom).toBeLessThan(getBoxes(bar, 'notehead')[0].top);
});

it('moves the rest of a lower voice below the other voice', () => {
  const bar = engraveBar('R: G4/1\nR2: r/4 C4/2.');
  expect(getExtent(bar, 'rest').top).toBeGreaterThan(getBoxes(bar, 'notehead')[0].bottom);
});
