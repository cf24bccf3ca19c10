import { fitRange, getPitchRange, isRangePlayable } from './keyboardRange';

const createRange = (lowestPitch, highestPitch) => ({ lowestPitch, highestPitch });

describe('fitRange', () => {
  it('centres a narrow range among keys of 44 pt', () => {
    expect(fitRange(createRange(60, 67), 396)).toEqual(createRange(57, 71));
  });

  it('keeps every key of a range that needs narrower keys', () => {
    expect(fitRange(createRange(36, 96), 750)).toEqual(createRange(36, 96));
  });

  it('ends on white keys when the range ends on black keys', () => {
    expect(fitRange(createRange(37, 94), 750)).toEqual(createRange(36, 95));
  });

  it('extends only upwards from the lowest key of the piano', () => {
    expect(fitRange(createRange(21, 24), 440)).toEqual(createRange(21, 36));
  });

  it('extends only downwards from the highest key of the piano', () => {
    expect(fitRange(createRange(105, 108), 352)).toEqual(createRange(96, 108));
  });
});

describe('isRangePlayable', () => {
  it('accepts white keys of 34 pt', () => {
    expect(isRangePlayable(createRange(48, 84), 748)).toBe(true);
  });

  it('rejects white keys narrower than 34 pt', () => {
    expect(isRangePlayable(createRange(48, 84), 747)).toBe(false);
  });
});

describe('getPitchRange', () => {
  it('spans the lowest and highest pitch', () => {
    expect(getPitchRange([64, 48, 72, 60])).toEqual(createRange(48, 72));
  });

  it('is undefined for no pitches', () => {
    expect(getPitchRange([])).toBeUndefined();
  });
});
