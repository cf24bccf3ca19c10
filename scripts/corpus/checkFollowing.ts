/** Checks the follower against recorded performances, and measures its recovery from a jump. */
import path from 'node:path';

import { createRandom } from '@/engine/math/random';
import { computeMedian, computeQuantile } from '@/engine/math/statistics';

import { printCheck } from './checkResults';
import { getCorpusDirectory } from './corpusFiles';
import { type Jump, measureRecovery } from './followingFaults';
import { computeFMeasure, countMatches, readPerformancesByPiece } from './performances';
import type { Performance } from '../inspect/performanceFiles';
import { buildPerformanceTimeline, getFollowedNoteIds } from '../inspect/performanceTimeline';

const MIN_F_MEASURE = 0.98;
/** A performance below this F-measure counts as lost. */
const MIN_PERFORMANCE_F_MEASURE = 0.9;
/** Every second piece, in name order, is excluded when the follower's costs are tuned. */
const HELD_OUT_INTERVAL = 2;
const JUMP_TRIAL_COUNT = 10;
const JUMPS: Record<string, Jump> = {
  'restart 1 bar back': { barOffset: -1, pauseMs: 1500 },
  'restart 4 bars back': { barOffset: -4, pauseMs: 1500 },
  'restart 12 bars back': { barOffset: -12, pauseMs: 1500 },
  'skipped bar': { barOffset: 1, pauseMs: 0 },
};

function checkMatching(label: string, performances: Performance[]): void {
  const counts = performances.map((performance) =>
    countMatches(performance, getFollowedNoteIds(performance.events, buildPerformanceTimeline(performance))),
  );
  const fMeasure = computeFMeasure(counts);
  const lowestFMeasure = Math.min(...counts.map((count) => computeFMeasure([count])));
  printCheck(
    fMeasure >= MIN_F_MEASURE && lowestFMeasure >= MIN_PERFORMANCE_F_MEASURE,
    `F ${fMeasure.toFixed(4)}, lowest of ${counts.length} performances ${lowestFMeasure.toFixed(4)}: ${label}`,
  );
}

function printRecovery(label: string, jump: Jump, performances: Performance[]): void {
  const random = createRandom(1);
  const keyCounts = performances.flatMap((performance) => {
    const timeline = buildPerformanceTimeline(performance);
    return Array.from({ length: JUMP_TRIAL_COUNT }, () =>
      measureRecovery(performance, timeline, jump, random),
    );
  });
  const percentile = Math.ceil(computeQuantile(keyCounts, 0.9));
  console.log(`Found after a median of ${computeMedian(keyCounts)} keys, 90% within ${percentile}: ${label}`);
}

function checkFollowing(corpusDirectory: string): void {
  const pieces = readPerformancesByPiece(path.join(corpusDirectory, 'performances'));
  const heldOutPieces = pieces.filter((_, index) => (index + 1) % HELD_OUT_INTERVAL === 0);
  checkMatching('tuning pieces', pieces.filter((piece) => !heldOutPieces.includes(piece)).flat());
  checkMatching('held-out pieces', heldOutPieces.flat());
  checkMatching('all pieces', pieces.flat());
  for (const [label, jump] of Object.entries(JUMPS))
    printRecovery(`${label}, held-out pieces`, jump, heldOutPieces.flat());
}

checkFollowing(getCorpusDirectory());
