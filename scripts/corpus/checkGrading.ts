/** Checks the grader against recorded performances and injected faults. */
import { join } from 'node:path';

import { gradeRun } from '@/engine/grading/gradeRun';
import { createRandom, type Random } from '@/engine/math/random';
import { computeMedian } from '@/engine/math/statistics';
import { MS_PER_MINUTE } from '@/engine/math/time';
import { isBarInRange } from '@/engine/score/barRange';
import { addOnsetJitter, replaceWithNeighbors } from '@/engine/simulation/faults';
import { convertToEvents, createKeystrokes } from '@/engine/simulation/keystrokes';
import type { GradingInput } from '@/types/grading';

import { printCheck } from './checkResults';
import { getCorpusDirectory } from './corpusFiles';
import { GRADING_CASES, type GradingCase } from './gradingCases';
import { computeFMeasure, countMatches, readPerformancesByPiece } from './performances';
import type { Performance } from '../inspect/performanceFiles';
import {
  buildPerformanceTimeline,
  createGradingInput,
  getMatchedNoteIds,
} from '../inspect/performanceTimeline';

const MIN_F_MEASURE = 0.99;
const SCORE_TOLERANCE = 4;
const MAX_DEGENERATE_SCORE = 35;
const EXPECTED_RECORDED_SCORE = 89;
const RECOVERY_TRIAL_COUNT = 10;

function checkScores(
  scores: number[],
  { name, expectedScore, isDegenerate }: Omit<GradingCase, 'play'>,
): void {
  const median = computeMedian(scores);
  const maximum = Math.max(...scores);
  const isNearReference = expectedScore === undefined || Math.abs(median - expectedScore) <= SCORE_TOLERANCE;
  const reference = expectedScore === undefined ? '' : `, reference ${expectedScore}`;
  printCheck(
    isNearReference && (!isDegenerate || maximum <= MAX_DEGENERATE_SCORE),
    `${name}: median ${median} (${Math.min(...scores)}–${maximum})${reference}`,
  );
}

function createInput(performance: Performance): GradingInput {
  return createGradingInput(performance, buildPerformanceTimeline(performance));
}

function checkMatching(performances: Performance[]): void {
  const counts = performances.map((performance) => {
    const timeline = buildPerformanceTimeline(performance);
    return countMatches(performance, getMatchedNoteIds(createGradingInput(performance, timeline), timeline));
  });
  const fMeasure = computeFMeasure(counts);
  const lowestFMeasure = Math.min(...counts.map((count) => computeFMeasure([count])));
  printCheck(
    fMeasure >= MIN_F_MEASURE,
    `Matching F: ${fMeasure.toFixed(4)} (lowest performance ${lowestFMeasure.toFixed(4)})`,
  );
}

function scoreCase(gradingCase: GradingCase, input: GradingInput, seed: number): number {
  const { timeline } = input;
  const context = { timeline, beatMs: MS_PER_MINUTE / input.baseQuarterBpm, random: createRandom(seed) };
  const keystrokes = gradingCase.play(createKeystrokes(timeline), context);
  const events = convertToEvents(keystrokes, gradingCase.isWithoutPedal ? [] : timeline.pedals);
  return gradeRun({ ...input, events })?.overall ?? 0;
}

/** Whether the bars to practise are exactly the `barCount` bars that were played badly. */
function isFaultRecovered(input: GradingInput, barCount: number, random: Random): boolean {
  const { timeline } = input;
  const firstBarIndex = 1 + Math.floor(random() * (timeline.bars.length - barCount - 1));
  const lastBarIndex = firstBarIndex + barCount - 1;
  const keystrokes = addOnsetJitter(createKeystrokes(timeline), 15, random).flatMap((keystroke) => {
    const isFaulty = isBarInRange(keystroke.note.barIndex, { firstBarIndex, lastBarIndex });
    return isFaulty
      ? replaceWithNeighbors(addOnsetJitter([keystroke], 80, random), 0.3, random)
      : [keystroke];
  });
  const range = gradeRun({ ...input, events: convertToEvents(keystrokes, timeline.pedals) })?.practiceRange;
  return range?.firstBarIndex === firstBarIndex && range.lastBarIndex === lastBarIndex;
}

function printRecovery(inputs: GradingInput[], barCount: number): void {
  const random = createRandom(barCount);
  const trials = inputs.flatMap((input) =>
    Array.from({ length: RECOVERY_TRIAL_COUNT }, () => isFaultRecovered(input, barCount, random)),
  );
  console.log(
    `     Fault of ${barCount} bars found exactly: ${trials.filter(Boolean).length} of ${trials.length}`,
  );
}

function checkGrading(corpusDirectory: string): void {
  const performancesByPiece = readPerformancesByPiece(join(corpusDirectory, 'performances'));
  const performances = performancesByPiece.flat();
  checkMatching(performances);
  const recordedScores = performances.map((performance) => gradeRun(createInput(performance))?.overall ?? 0);
  checkScores(recordedScores, { name: 'Recorded pianists', expectedScore: EXPECTED_RECORDED_SCORE });
  const inputs = performancesByPiece.map(([performance]) => createInput(performance));
  for (const gradingCase of GRADING_CASES) {
    checkScores(
      inputs.map((input, seed) => scoreCase(gradingCase, input, seed)),
      gradingCase,
    );
  }
  for (const barCount of [1, 2, 3, 4]) printRecovery(inputs, barCount);
}

checkGrading(getCorpusDirectory());
