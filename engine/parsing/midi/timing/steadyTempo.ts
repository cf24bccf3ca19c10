import { clampValue, computeMedian } from '@/engine/math/statistics';
import { convertTicksToMs } from '@/engine/score/ticks';

import type { BarFrame, TempoEvent } from '../types';
import { createTickToMs } from './tempoMap';

const MIN_QUARTER_BPM = 20;
const MAX_QUARTER_BPM = 400;
const MIN_BARS_PER_MARKING = 2;

/** A new tempo must last `barCount` bars and differ by `ratio`, or it is expression and not a marking. */
const MARKED_CHANGE = { barCount: 3, ratio: 1.02 };
const RUBATO_CHANGE = { barCount: 12, ratio: 1.3 };

/** True when the tempo map changes so often that it records a performance and not the markings. */
export function isRubato(tempos: TempoEvent[], barCount: number): boolean {
  const changes = tempos.filter(
    (tempo, index) => index > 0 && tempo.quarterBpm !== tempos[index - 1].quarterBpm,
  );
  return changes.length * MIN_BARS_PER_MARKING > barCount;
}

function getRatio(first: number, second: number): number {
  return Math.max(first / second, second / first);
}

/** The tempo of each bar in quarter notes per minute, constant within each section of the piece. */
export function computeSteadyTempos(tempos: TempoEvent[], frames: BarFrame[]): number[] {
  const tickToMs = createTickToMs(tempos);
  const barTempos = frames.map(
    ({ startTick, endTick }) =>
      convertTicksToMs(endTick - startTick, 1) / (tickToMs(endTick) - tickToMs(startTick)),
  );
  const { barCount, ratio } = isRubato(tempos, frames.length) ? RUBATO_CHANGE : MARKED_CHANGE;

  const sectionStarts = [0];
  for (let barIndex = barCount; barIndex + barCount <= frames.length; barIndex++) {
    const sectionStart = sectionStarts[sectionStarts.length - 1];
    if (barIndex - sectionStart < barCount) continue;
    const previousTempo = computeMedian(
      barTempos.slice(Math.max(sectionStart, barIndex - 3 * barCount), barIndex),
    );
    const nextTempos = barTempos.slice(barIndex, barIndex + barCount);
    const nextTempo = computeMedian(nextTempos);
    const isChange =
      getRatio(previousTempo, nextTempo) >= ratio &&
      nextTempos.every((tempo) => getRatio(tempo, nextTempo) < getRatio(tempo, previousTempo));
    if (isChange) sectionStarts.push(barIndex);
  }

  return sectionStarts.flatMap((sectionStart, index) => {
    const sectionTempos = barTempos.slice(sectionStart, sectionStarts[index + 1]);
    return sectionTempos.fill(
      clampValue(Math.round(computeMedian(sectionTempos)), MIN_QUARTER_BPM, MAX_QUARTER_BPM),
    );
  });
}
