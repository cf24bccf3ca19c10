import { getBeatDurations } from '@/engine/score/meter';
import { TICKS_PER_QUARTER } from '@/engine/score/ticks';
import type { Bar, Meter, TempoChange, TempoSource } from '@/types/score';

import type { TimedDirection, TimedPart } from './partBar';

const DEFAULT_BEAT_BPM = 100;

/** A tempo word names a felt speed: a quick one is taken faster, in quarter notes, where the beat is longer. */
function convertWordBpm(wordBpm: number, meter: Meter): number {
  const beatQuarters = getBeatDurations(meter)[0] / TICKS_PER_QUARTER;
  const isScaled = beatQuarters < 1 || wordBpm >= DEFAULT_BEAT_BPM;
  return Math.round(wordBpm / (isScaled ? Math.sqrt(beatQuarters) : beatQuarters)) * beatQuarters;
}

/** Sets the tempo of every bar: from the marks, and from tempo words where no mark has come yet. */
export function addTempo(bars: Bar[], parts: TimedPart[]): TempoSource {
  const directionsByBar: TimedDirection[][] = bars.map(({ index }) =>
    parts
      .flatMap((part) => part.bars[index].directions)
      .filter(({ event }) => event.quarterBpm ?? event.wordBpm)
      .sort((first, second) => first.tick - second.tick),
  );
  // The opening tempo is often written over the first full bar, or a little into it.
  const openingDirections = directionsByBar.slice(0, bars[0].isPickup ? 2 : 1).flat();
  const markedBpm = openingDirections.find(({ event }) => event.quarterBpm)?.event.quarterBpm;
  const wordBpm = openingDirections.find(({ event }) => event.wordBpm)?.event.wordBpm;
  let quarterBpm = markedBpm ?? convertWordBpm(wordBpm ?? DEFAULT_BEAT_BPM, bars[0].meter);
  let isMarked = markedBpm !== undefined;

  for (const bar of bars) {
    const { tempoRatio = 1 } = parts[0].bars[bar.index];
    bar.quarterBpm = quarterBpm * tempoRatio;
    const changesByTick = new Map<number, TempoChange>();
    for (const { event, tick } of directionsByBar[bar.index]) {
      if (event.quarterBpm) isMarked = true;
      const nextBpm = isMarked
        ? event.quarterBpm
        : convertWordBpm(event.wordBpm ?? DEFAULT_BEAT_BPM, bar.meter);
      if (!nextBpm || nextBpm === quarterBpm) continue;
      quarterBpm = nextBpm;
      if (tick === 0) bar.quarterBpm = quarterBpm * tempoRatio;
      else if (tick < bar.durationTicks)
        changesByTick.set(tick, { tick, quarterBpm: quarterBpm * tempoRatio });
    }
    if (changesByTick.size > 0) bar.tempoChanges = [...changesByTick.values()];
  }
  if (markedBpm) return 'marked';
  return wordBpm ? 'word' : 'default';
}
