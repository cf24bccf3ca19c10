import type { Task } from '@/types/task';

import type { BarOnsets } from './onsets';

const MAX_KEY_COUNT = 10;
/** A major tenth. */
const MAX_REACH_SEMITONES = 16;
/** Pianists roll the occasional chord that is too wide, so only a texture of them is refused. */
const MAX_UNPLAYABLE_BAR_RATIO = 0.25;

function fitsTwoHands(pitches: number[]): boolean {
  const lowest = Math.min(...pitches);
  const highest = Math.max(...pitches);
  const isInReach = (pitch: number): boolean =>
    Math.min(pitch - lowest, highest - pitch) <= MAX_REACH_SEMITONES;
  return new Set(pitches).size <= MAX_KEY_COUNT && pitches.every(isInReach);
}

function isBarPlayable({ onsets }: BarOnsets): boolean {
  const pitchesByTick = new Map<number, number[]>();
  for (const { tick, notes } of [...onsets.R, ...onsets.L]) {
    const pitches = notes.filter(({ isArpeggiated }) => !isArpeggiated).map(({ pitch }) => pitch);
    pitchesByTick.set(tick, [...(pitchesByTick.get(tick) ?? []), ...pitches]);
  }
  return [...pitchesByTick.values()].every((pitches) => pitches.length <= 2 || fitsTwoHands(pitches));
}

/** Whether two hands can strike the notes, however the file divides them between the hands. */
export function* isPlayable(soundingBars: BarOnsets[]): Task<boolean> {
  let unplayableCount = 0;
  for (const bar of soundingBars) {
    yield;
    if (!isBarPlayable(bar)) unplayableCount++;
  }
  return unplayableCount <= soundingBars.length * MAX_UNPLAYABLE_BAR_RATIO;
}
