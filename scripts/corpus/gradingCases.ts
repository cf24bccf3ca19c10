import type { Random } from '@/engine/math/random';
import { addExtraKeys, addOnsetJitter, replaceWithNeighbors, skipBars } from '@/engine/simulation/faults';
import type { Keystroke } from '@/engine/simulation/keystrokes';
import { PIANO_RANGE } from '@/engine/theory/pitch';
import type { Timeline } from '@/types/timeline';

interface CaseContext {
  timeline: Timeline;
  beatMs: number;
  random: Random;
}

/** A way of playing, derived from the exact keystrokes. */
export interface GradingCase {
  name: string;
  /** The median overall score of the reference implementation. */
  expectedScore?: number;
  /** A way of playing that is not an attempt at the piece. */
  isDegenerate?: boolean;
  isWithoutPedal?: boolean;
  play(keystrokes: Keystroke[], context: CaseContext): Keystroke[];
}

function pressEveryKey([first]: Keystroke[], { timeline, beatMs }: CaseContext): Keystroke[] {
  const keystrokes: Keystroke[] = [];
  for (let timeMs = 0; timeMs < timeline.durationMs; timeMs += beatMs) {
    for (let pitch = PIANO_RANGE.lowestPitch; pitch <= PIANO_RANGE.highestPitch; pitch++) {
      keystrokes.push({ ...first, pitch, timeMs, durationMs: 0.9 * beatMs });
    }
  }
  return keystrokes;
}

export const GRADING_CASES: GradingCase[] = [
  { name: 'Mechanically perfect', expectedScore: 100, play: (keys) => keys },
  {
    name: 'Perfect, fixed velocity',
    expectedScore: 100,
    play: (keys) => keys.map((key) => ({ ...key, velocity: 80 })),
  },
  { name: 'Perfect, no pedal', expectedScore: 100, isWithoutPedal: true, play: (keys) => keys },
  {
    name: 'Onset jitter 20 ms',
    expectedScore: 96,
    play: (keys, { random }) => addOnsetJitter(keys, 20, random),
  },
  {
    name: 'Onset jitter 40 ms',
    expectedScore: 83,
    play: (keys, { random }) => addOnsetJitter(keys, 40, random),
  },
  {
    name: 'Onset jitter 80 ms',
    expectedScore: 62,
    play: (keys, { random }) => addOnsetJitter(keys, 80, random),
  },
  {
    name: '5% replaced',
    expectedScore: 88,
    play: (keys, { random }) => replaceWithNeighbors(keys, 0.05, random),
  },
  {
    name: '20% replaced',
    expectedScore: 61,
    play: (keys, { random }) => replaceWithNeighbors(keys, 0.2, random),
  },
  { name: '5% extra', expectedScore: 94, play: (keys, { random }) => addExtraKeys(keys, 0.05, random) },
  { name: '20% extra', expectedScore: 81, play: (keys, { random }) => addExtraKeys(keys, 0.2, random) },
  { name: '10% of bars skipped', expectedScore: 90, play: (keys, { random }) => skipBars(keys, 0.1, random) },
  {
    name: '25% of bars skipped',
    expectedScore: 74,
    play: (keys, { random }) => skipBars(keys, 0.25, random),
  },
  {
    name: 'Right hand only',
    expectedScore: 19,
    isDegenerate: true,
    play: (keys) => keys.filter(({ note }) => note.hand === 'R'),
  },
  {
    name: 'Left hand only',
    isDegenerate: true,
    play: (keys) => keys.filter(({ note }) => note.hand === 'L'),
  },
  {
    name: 'Two-key clusters',
    expectedScore: 17,
    isDegenerate: true,
    play: (keys) => keys.flatMap((key) => [key, { ...key, pitch: key.pitch + 1 }]),
  },
  { name: 'Every key on every beat', expectedScore: 1, isDegenerate: true, play: pressEveryKey },
  { name: 'One note, then silence', expectedScore: 0, isDegenerate: true, play: (keys) => keys.slice(0, 1) },
  {
    name: 'Random keys in rhythm',
    isDegenerate: true,
    play: (keys, { random }) => replaceWithNeighbors(keys, 1, random),
  },
];
