import { appendTap, computeTapBpm, getTempoMarking } from './tempo';

const getTappedBpm = (tapTimesMs) => computeTapBpm(tapTimesMs.reduce(appendTap, []));

it.each([
  ['gives no tempo for one tap', [0], undefined],
  ['averages uneven taps', [0, 490, 1015, 1500], 120],
  ['reaches 20 bpm', [0, 3000], 20],
  ['stops at 240 bpm', [0, 100, 200], 240],
  ['starts again after a pause', [0, 500, 9000, 10_000], 60],
  ['starts again at a very different tempo', [0, 500, 1000, 2000, 3000], 60],
])('tap tempo %s', (_, tapTimesMs, expectedBpm) => {
  expect(getTappedBpm(tapTimesMs)).toBe(expectedBpm);
});

it.each([
  [20, 'Grave'],
  [96, 'Andante'],
  [120, 'Allegro'],
])('marks %d bpm as %s', (bpm, marking) => {
  expect(getTempoMarking(bpm)).toBe(marking);
});
