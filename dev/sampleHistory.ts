import { subDays } from 'date-fns/subDays';

import { BUILT_IN_PIECES } from '@/content/pieces';
import { gradeRun } from '@/engine/grading/gradeRun';
import { getCapabilities } from '@/engine/input/capabilities';
import { createRandom } from '@/engine/math/random';
import { buildTimeline } from '@/engine/playback/buildTimeline';
import { simulateLearnerRun } from '@/engine/simulation/simulateLearnerRun';
import type { Services } from '@/types/services';

/** Each run is a number of days ago and the largest timing error added to the learner's keys. */
const SAMPLE_RUNS: Record<string, [dayCount: number, errorMs: number][]> = {
  'minuet-in-g': [
    [13, 130],
    [11, 135],
    [9, 105],
    [6, 90],
    [5, 95],
    [3, 65],
    [1, 55],
    [0, 40],
  ],
  'ode-to-joy': [
    [8, 70],
    [4, 40],
    [2, 0],
  ],
};

async function saveSampleRun(
  { storage, clock }: Services,
  pieceId: string,
  dayCount: number,
  errorMs: number,
): Promise<void> {
  const score = BUILT_IN_PIECES.find(({ id }) => id === pieceId)!.getScore();
  const timeline = buildTimeline(score);
  const random = createRandom(dayCount);
  const events = simulateLearnerRun(timeline, { seed: dayCount })
    .map((event) =>
      event.type === 'noteOn' ? { ...event, timeMs: event.timeMs + (random() * 2 - 1) * errorMs } : event,
    )
    .sort((first, second) => first.timeMs - second.timeMs);
  const grade = gradeRun({
    timeline,
    events,
    hands: ['L', 'R'],
    inputKind: 'midi',
    capabilities: getCapabilities('midi', {}),
    baseQuarterBpm: score.bars[0].quarterBpm,
  })!;
  const startedAt = subDays(clock.getDate(), dayCount).toISOString();
  // A day's practice is more than its one graded run.
  const playingMs = Math.round(timeline.durationMs * (4 + random() * 8));
  await storage.saveRun({
    id: storage.createRunId(),
    session: { pieceId, mode: 'grade', startedAt, input: 'midi', tempoPct: 100, playingMs },
    grade,
    events,
  });
}

/** Stores two weeks of simulated practice, graded by the real grader. */
export async function loadSampleHistory(services: Services): Promise<void> {
  const runs = Object.entries(SAMPLE_RUNS).flatMap(([pieceId, pieceRuns]) =>
    pieceRuns.map(([dayCount, errorMs]) => ({ pieceId, dayCount, errorMs })),
  );
  for (const { pieceId, dayCount, errorMs } of runs.sort(
    (first, second) => second.dayCount - first.dayCount,
  )) {
    await saveSampleRun(services, pieceId, dayCount, errorMs);
  }
}
