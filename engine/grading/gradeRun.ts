import { computeMean } from '@/engine/math/statistics';
import { isInRange } from '@/engine/theory/pitch';
import type { BarScores, ComponentScores, GradingInput, KeyMatch, RunGrade } from '@/types/grading';
import type { BarRange } from '@/types/score';
import type { PlayedBar } from '@/types/timeline';

import { UNMEASURED_COMPONENTS } from './componentNames';
import { matchEvents } from './createMatcher';
import { diagnoseRun } from './diagnoseRun';
import { measureComponents, type MeasuredComponent } from './measureComponents';
import { listNoteResults } from './noteResults';
import { buildPerformedRun, computeMatchRatio, type PerformedBar } from './performedBars';
import { findPracticeRange } from './practiceRange';
import { findSteadyOffset } from './steadyOffset';

/** Unrounded scores, one per `PerformedBar`. */
type PassScores = (number | null)[];

function scorePasses({ name, measurements }: MeasuredComponent, matchRatios: number[]): PassScores {
  const isScaled = name !== 'notes' && name !== 'timing';
  return measurements.map(({ itemCount, playedCount, scoreSum }, index) => {
    if (itemCount === 0) return null;
    return playedCount === 0 ? 0 : (scoreSum / playedCount) * (isScaled ? matchRatios[index] : 1);
  });
}

function scoreComponent({ measurements }: MeasuredComponent, passScores: PassScores): number {
  let scoreSum = 0;
  let itemSum = 0;
  measurements.forEach(({ itemCount }, index) => {
    scoreSum += (passScores[index] ?? 0) * itemCount;
    itemSum += itemCount;
  });
  return Math.round(scoreSum / itemSum);
}

function computeRoundedMean(scores: (number | null)[]): number | null {
  const presentScores = scores.filter((score) => score !== null);
  return presentScores.length > 0 ? Math.round(computeMean(presentScores)) : null;
}

/** A bar that is played more than once has the mean of its passes. */
function averageByBar(bars: PerformedBar[], passScores: PassScores, barCount: number): BarScores {
  const sums = new Array<number>(barCount).fill(0);
  const counts = new Array<number>(barCount).fill(0);
  passScores.forEach((score, index) => {
    if (score === null) return;
    sums[bars[index].barIndex] += score;
    counts[bars[index].barIndex]++;
  });
  return sums.map((sum, barIndex) => (counts[barIndex] > 0 ? Math.round(sum / counts[barIndex]) : null));
}

function getWrittenRange(playedBars: PlayedBar[]): BarRange {
  const barIndexes = playedBars.map(({ barIndex }) => barIndex);
  return {
    firstBarIndex: barIndexes.reduce((lowest, barIndex) => Math.min(lowest, barIndex)),
    lastBarIndex: barIndexes.reduce((highest, barIndex) => Math.max(highest, barIndex)),
  };
}

function countOutOfRangeNotes({ timeline, hands, capabilities }: GradingInput): number {
  return timeline.notes.filter(
    ({ pitch, role, hand }) =>
      !isInRange(pitch, capabilities.pitchRange) && role === 'required' && hands.includes(hand),
  ).length;
}

/** The final match of each key of the run, in order. */
export function getKeyMatches(input: GradingInput): KeyMatch[] {
  const { timeline, hands, capabilities, startMs, events, waitMatches } = input;
  return (
    waitMatches ?? matchEvents({ timeline, hands, pitchRange: capabilities.pitchRange, startMs }, events)
  );
}

/** Grades a whole run. `null` when nothing was heard, or when the music had nothing to score. */
export function gradeRun(input: GradingInput): RunGrade | null {
  const keys = getKeyMatches(input);
  const notesHeard = keys.filter(({ kind }) => kind !== 'ignored').length;
  if (notesHeard === 0) return null;
  const performedRun = buildPerformedRun(input, keys);
  const { bars, firstPlayedBarIndex, isStoppedEarly } = performedRun;
  const { components, exclusions } = measureComponents(input, performedRun, keys);
  if (components.length === 0) return null;

  const barRange = getWrittenRange(input.timeline.bars.slice(firstPlayedBarIndex));
  const lastPlayedBar = input.timeline.bars[bars.length - 1];
  const barCount = barRange.lastBarIndex + 1;
  const matchRatios = bars.map(computeMatchRatio);
  const componentPassScores = components.map((component) => scorePasses(component, matchRatios));
  const passScores = bars.map((_, index) =>
    computeRoundedMean(componentPassScores.map((scores) => scores[index])),
  );
  const barScores = averageByBar(bars, passScores, barCount);
  const practiceRange = findPracticeRange(barScores);

  const componentScores: ComponentScores = { ...UNMEASURED_COMPONENTS };
  const componentBarScores: RunGrade['componentBarScores'] = {};
  components.forEach((component, index) => {
    componentScores[component.name] = scoreComponent(component, componentPassScores[index]);
    componentBarScores[component.name] = averageByBar(bars, componentPassScores[index], barCount);
  });

  return {
    notesHeard,
    overall: computeRoundedMean(Object.values(componentScores)) ?? 0,
    components: componentScores,
    exclusions,
    conditions: {
      measuredComponents: components.map(({ name }) => name),
      baseQuarterBpm: input.baseQuarterBpm,
      outOfRangeNoteCount: countOutOfRangeNotes(input),
    },
    barRange,
    barScores,
    componentBarScores,
    passes: bars
      .map((bar, index) => ({
        barIndex: bar.barIndex,
        score: passScores[index],
        noteResults: listNoteResults(bar, input.timeline.notes),
      }))
      .slice(firstPlayedBarIndex),
    startMs: input.timeline.bars[firstPlayedBarIndex].startMs,
    endMs: lastPlayedBar.startMs + lastPlayedBar.durationMs,
    stoppedAtBarIndex: isStoppedEarly ? lastPlayedBar.barIndex : undefined,
    practiceRange,
    diagnoses: diagnoseRun(bars, components, practiceRange),
    steadyOffsetMs: findSteadyOffset(keys),
  };
}
