import { getBeatDurations } from '@/engine/score/meter';
import { getMeterTicks } from '@/engine/score/ticks';
import type { Bar } from '@/types/score';

export interface Beat {
  /** From the start of the bar. Negative for the beats that a pickup lacks. */
  tick: number;
  durationTicks: number;
  /** One-based position in the meter. */
  number: number;
}

/** The felt beats from the bar's downbeat to its end. */
export function getBeats(bar: Bar): Beat[] {
  const beatDurations = getBeatDurations(bar.meter);
  const beats: Beat[] = [];
  let tick = bar.isPickup ? Math.min(0, bar.durationTicks - getMeterTicks(bar.meter)) : 0;
  while (tick < bar.durationTicks) {
    const beatIndex = beats.length % beatDurations.length;
    beats.push({ tick, durationTicks: beatDurations[beatIndex], number: beatIndex + 1 });
    tick += beatDurations[beatIndex];
  }
  return beats;
}

/** The tick range `[startTick, endTick)` takes the time of one more `beat`. */
interface FermataHold {
  startTick: number;
  endTick: number;
  beat: Beat;
}

/** Fermatas that sound together make one hold. It follows their last onset, so no other note is displaced. */
export function getFermataHolds(bar: Bar): FermataHold[] {
  if (!bar.voices.some((voice) => voice.chords.some((chord) => chord.hasFermata))) return [];
  const chords = bar.voices.flatMap((voice) => voice.chords).filter((chord) => chord.durationTicks > 0);
  const fermatas = chords
    .filter((chord) => chord.hasFermata && chord.tick < bar.durationTicks)
    .map(({ tick, durationTicks }) => ({ tick, endTick: Math.min(tick + durationTicks, bar.durationTicks) }))
    .sort((first, second) => first.endTick - second.endTick);
  const beats = getBeats(bar);
  const holds: FermataHold[] = [];
  for (const { tick, endTick } of fermatas) {
    if (holds.length > 0 && tick < holds[holds.length - 1].endTick) continue;
    const beat = beats[beats.filter((candidate) => candidate.tick < endTick).length - 1];
    const onsetTicks = chords.map((chord) => chord.tick).filter((onsetTick) => onsetTick < endTick);
    holds.push({ startTick: Math.max(beat.tick, ...onsetTicks), endTick, beat });
  }
  return holds;
}
