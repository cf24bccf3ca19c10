import { getMeterTicks } from '@/engine/score/ticks';
import type { Bar } from '@/types/score';

import type { BarAnalysis } from './analyzeBars';

const SECTION_LEVEL = 1;
export const MOVEMENT_LEVEL = 2;
const MIN_REPRISE_DISTANCE = 8;

/** The bar line at the end of a bar, as a candidate for the end of a phrase. */
export interface Boundary {
  /** 0 within a section, `SECTION_LEVEL` or `MOVEMENT_LEVEL`. */
  level: number;
  /** The likelihood of a phrase end, from -1 to 3. */
  strength: number;
  /** The length of the piece up to here, in full bars. A pickup counts as its fraction of a bar. */
  position: number;
}

function getLevel(bar: Bar, next: Bar | undefined): number {
  if (!next || (bar.endBarline === 'final' && !bar.hasFine) || next.number < bar.number)
    return MOVEMENT_LEVEL;
  // A section runs on through its first ending to the end of its last.
  if (bar.volta) return next.volta ? 0 : SECTION_LEVEL;
  const isMarked = bar.repeatCount ?? bar.jump ?? bar.hasFine ?? next.isRepeatStart ?? next.hasCoda;
  const isChange = next.key.fifths !== bar.key.fifths;
  return isMarked || isChange || bar.endBarline === 'double' ? SECTION_LEVEL : 0;
}

/** Long notes, rests and fermatas end a phrase, and a tie over the bar line continues one. */
function measurePhraseEnd({ onsets, startMs, durationMs }: BarAnalysis, next: BarAnalysis): number {
  const endMs = startMs + durationMs;
  const melody = onsets.R.length > 0 ? onsets.R : onsets.L;
  const last = melody.at(-1);
  if (!last) return next.hasNotes ? 0.5 : 0;
  if (last.endMs > endMs + 1) return -0.8;
  if (melody.some(({ notes }) => notes[0].hasFermata)) return 1.5;
  const nextCount = Math.max(next.onsets.R.length, 1);
  const isLongNote = endMs - last.timeMs >= durationMs * 0.49 && melody.length < nextCount;
  const hasRest = endMs - last.endMs >= durationMs / 8;
  return Math.max(isLongNote ? 0.9 : 0, hasRest ? 0.6 : 0);
}

function measureSlurs({ index, spans = [], voices }: Bar): number {
  const melodyVoiceId = voices.find(({ hand }) => hand === 'R')?.id;
  const slurs = spans.filter((span) => span.kind === 'slur' && span.start.voiceId === melodyVoiceId);
  if (slurs.some(({ end }) => end.barIndex > index)) return -0.5;
  return slurs.some(({ start }) => start.barIndex < index) ? 0.6 : 0;
}

/** The bars at which two or more bars of melody start again, with the bars that they restate. */
function findRestatements(bars: BarAnalysis[]): Set<number> {
  const getSource = (barIndex: number): number | undefined => bars[barIndex]?.firstOccurrence.R;
  const barIndexes = new Set<number>();
  bars.forEach(({ firstOccurrence: { R: source }, onsets }, barIndex) => {
    if (source >= barIndex - 1 || onsets.R.length === 0) return;
    const isContinued = getSource(barIndex + 1) === getSource(source + 1);
    if (isContinued && getSource(barIndex - 1) !== getSource(source - 1))
      barIndexes.add(barIndex).add(source);
  });
  return barIndexes;
}

/** The bar that this one restates, when the next two bars restate the ones after it. */
function findRepriseSource(bars: BarAnalysis[], barIndex: number): number | undefined {
  const sourceIndex = bars[barIndex].firstOccurrence.R;
  const isRestated = (offset: number): boolean =>
    bars[barIndex + offset]?.firstOccurrence.R === bars[sourceIndex + offset]?.firstOccurrence.R;
  const isDistant = barIndex - sourceIndex >= MIN_REPRISE_DISTANCE && bars[barIndex].onsets.R.length > 0;
  return isDistant && [1, 2].every(isRestated) ? sourceIndex : undefined;
}

/** Phrases tend to be four bars long, counted from the start of their section. */
function measureRegularity(barCount: number): number {
  if (barCount % 8 === 0) return 1.2;
  if (barCount % 4 === 0) return 1;
  return barCount % 2 === 0 ? 0.4 : 0;
}

/** One boundary per bar, for the bar line at its end. */
export function findBoundaries(bars: BarAnalysis[]): Boundary[] {
  const restatements = findRestatements(bars);
  let position = 0;
  let sectionBarCount = 0;
  const sectionBarCounts: number[] = [];
  return bars.map((analysis, barIndex) => {
    const { bar } = analysis;
    const next = bars[barIndex + 1];
    position += Math.min(1, bar.durationTicks / getMeterTicks(bar.meter));
    // A reprise is phrased as it was the first time, wherever in the section it starts.
    const sourceIndex = findRepriseSource(bars, barIndex);
    if (sourceIndex !== undefined && sectionBarCount > 0) sectionBarCount = sectionBarCounts[sourceIndex];
    else if (!bar.isPickup) sectionBarCount++;
    sectionBarCounts.push(sectionBarCount);
    const level = getLevel(bar, next?.bar);
    if (bar.isPickup && next) return { level: 0, strength: -1, position };
    if (level > 0) {
      sectionBarCount = 0;
      return { level, strength: 3, position };
    }
    const cueStrength =
      measurePhraseEnd(analysis, next) + measureSlurs(bar) + (restatements.has(barIndex + 1) ? 0.8 : 0);
    return { level, strength: Math.min(2.5, cueStrength + measureRegularity(sectionBarCount)), position };
  });
}
