import { fitSystem } from './scoreGeometry';

const STAFF_TOPS = [0, 1000];

describe('fitSystem', () => {
  it('centres the staves of a system that fits', () => {
    expect(fitSystem({ top: -300, bottom: 1500 }, STAFF_TOPS, 0.1, 240)).toMatchObject({ y: 50, scale: 0.1 });
  });

  it('moves the staves down, unscaled, to make room for high notes', () => {
    expect(fitSystem({ top: -700, bottom: 1500 }, STAFF_TOPS, 0.1, 240)).toMatchObject({ y: 74, scale: 0.1 });
  });

  it('shrinks a system that is taller than the view', () => {
    expect(fitSystem({ top: -1000, bottom: 3000 }, STAFF_TOPS, 0.1, 208)).toMatchObject({
      y: 54,
      scale: 0.05,
    });
  });
});
