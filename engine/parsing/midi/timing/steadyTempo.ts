import { clampValue, computeMedian } from '@/engine/math/statistics';
import { formatMeter } from '@/engine/score/meter';
import { convertTicksToMs, TICKS_PER_WHOLE } from '@/engine/score/ticks';
import type { TempoSource } from '@/types/score';

import type { BarFrame, MetricalPiece } from '../types';
import { createTickConverter } from './tempoMap';

const MIN_QUARTER_BPM = 20;
const MAX_QUARTER_BPM = 400;
const MIN_TICKS_PER_MARKING = 2 * TICKS_PER_WHOLE;

/** A new tempo must last `barCount` bars and differ by `ratio`, or it is expression and not a marking. */
const MARKED_CHANGE = { barCount: 3, ratio: 1.02 };
const RUBATO_CHANGE = { barCount: 12, ratio: 1.3 };
/** A change of meter marks a new section, so a smaller difference counts there. */
const NEW_METER_RATIO = 1.1;

/** `estimated` when the tempo changes so often that the map records a performance and not the markings. */
export function getTempoSource({ tempos, notes }: MetricalPiece): TempoSource {
  if (tempos.length === 0) return 'default';
  const changes = tempos.filter(
    (tempo, index) => tempo.tick > 0 && tempo.quarterBpm !== tempos[index - 1]?.quarterBpm,
  );
  const lastTick = notes[notes.length - 1]?.endTick ?? Infinity;
  return changes.length * MIN_TICKS_PER_MARKING > lastTick ? 'estimated' : 'marked';
}

function getRatio(first: number, second: number): number {
  return Math.max(first / second, second / first);
}

/** The tempo of each bar in quarter notes per minute, constant within each section of the piece. */
export function computeSteadyTempos(piece: MetricalPiece, frames: BarFrame[]): number[] {
  const convertTickToMs = createTickConverter(piece.tempos);
  const barTempos = frames.map(
    ({ startTick, endTick }) =>
      convertTicksToMs(endTick - startTick, 1) / (convertTickToMs(endTick) - convertTickToMs(startTick)),
  );
  const { barCount, ratio } = getTempoSource(piece) === 'estimated' ? RUBATO_CHANGE : MARKED_CHANGE;

  const sectionStarts = [0];
  for (let barIndex = barCount; barIndex + barCount <= frames.length; barIndex++) {
    const sectionStart = sectionStarts[sectionStarts.length - 1];
    if (barIndex - sectionStart < barCount) continue;
    const previousTempo = computeMedian(
      barTempos.slice(Math.max(sectionStart, barIndex - 3 * barCount), barIndex),
    );
    const nextTempos = barTempos.slice(barIndex, barIndex + barCount);
    const nextTempo = computeMedian(nextTempos);
    const isNewMeter = formatMeter(frames[barIndex].meter) !== formatMeter(frames[barIndex - 1].meter);
    const isChange =
      getRatio(previousTempo, nextTempo) >= ratio &&
      nextTempos.every((tempo) => getRatio(tempo, nextTempo) < getRatio(tempo, previousTempo));
    if (isChange || (isNewMeter && getRatio(previousTempo, nextTempo) >= NEW_METER_RATIO))
      sectionStarts.push(barIndex);
  }

  return sectionStarts.flatMap((sectionStart, index) => {
    const sectionTempos = barTempos.slice(sectionStart, sectionStarts[index + 1]);
    return sectionTempos.fill(
      clampValue(Math.round(computeMedian(sectionTempos)), MIN_QUARTER_BPM, MAX_QUARTER_BPM),
    );
  });
}
