import { computeSum } from '@/engine/math/statistics';

import { METER_OPTIONS } from './meters';
import { changeMeter, DEFAULT_METRONOME_SETTINGS } from './settings';

it('fills the bar with every grouping', () => {
  for (const { meter, groupings } of METER_OPTIONS) {
    expect(groupings.map(computeSum)).toEqual(groupings.map(() => meter.beatCount));
  }
});

it('drops a subdivision that the new meter does not allow', () => {
  const triplets = { ...DEFAULT_METRONOME_SETTINGS, subdivision: 3 };
  expect(changeMeter(triplets, { beatCount: 5, beatValue: 8 }, [2, 3]).subdivision).toBe(1);
});
