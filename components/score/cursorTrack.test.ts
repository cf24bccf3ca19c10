import { sampleTrack } from './cursorTrack';

const createPoint = (timeMs, x, top) => ({ timeMs, x, followX: x, top, height: 160 });

/** Two notes and the end of a system, then the first note of the next system. */
const track = [
  createPoint(0, 100, 0),
  createPoint(500, 140, 0),
  createPoint(1000, 200, 0),
  createPoint(1000, 60, 250),
];

it('moves steadily between two notes', () => {
  expect(sampleTrack(track, 250, false).x).toBe(120);
});

it('stays on a note until the next when stepped', () => {
  expect(sampleTrack(track, 490, true).x).toBe(100);
});

it('enters the next system on its downbeat', () => {
  expect(sampleTrack(track, 1000, false)).toMatchObject({ x: 60, top: 250 });
});

it('holds the first note before the track starts', () => {
  expect(sampleTrack(track, -400, false).x).toBe(100);
});
