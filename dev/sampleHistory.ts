import { subDays } from 'date-fns/subDays';

import { BUILT_IN_PIECES } from '@/content/pieces';
import { gradeRun } from '@/engine/grading/gradeRun';
import { getCapabilities } from '@/engine/input/capabilities';
import { createRandom } from '@/engine/math/random';
import { getExerciseHands, getExerciseRange } from '@/engine/planning/exercises';
import { outlinePlan } from '@/engine/planning/outlinePlan';
import { getPassScore } from '@/engine/planning/passRules';
import { findNextPassage, recordResult } from '@/engine/planning/planProgress';
import { requestPlan } from '@/engine/planning/requestPlan';
import { buildTimeline } from '@/engine/playback/buildTimeline';
import { getBarNumbers } from '@/engine/progress/progressText';
import { BOTH_HANDS } from '@/engine/score/hands';
import { simulateLearnerRun } from '@/engine/simulation/simulateLearnerRun';
import { simulatePerfectRun } from '@/engine/simulation/simulatePerfectRun';
import type { Passage } from '@/types/plan';
import type { Score } from '@/types/score';
import type { Services } from '@/types/services';

import { saveSampleProgress } from './sampleProgress';

interface SampleRun {
  pieceId: string;
  mode: 'coach' | 'grade';
  /** Days before today. */
  dayCount: number;
  /** The largest timing error that is added to a key. */
  errorMs: number;
}

const PLANNED_PIECE_ID = 'minuet-in-g';
/** In an earlier week, so that this week's plan is still available. */
const PLAN_AGE_DAY_COUNT = 7;

/** Oldest first. Each Coach run plays the next passage of the plan. */
const SAMPLE_RUNS: SampleRun[] = [
  { pieceId: PLANNED_PIECE_ID, mode: 'grade', dayCount: 13, errorMs: 130 },
  { pieceId: PLANNED_PIECE_ID, mode: 'grade', dayCount: 11, errorMs: 135 },
  { pieceId: PLANNED_PIECE_ID, mode: 'grade', dayCount: 9, errorMs: 105 },
  { pieceId: 'ode-to-joy', mode: 'grade', dayCount: 8, errorMs: 70 },
  { pieceId: PLANNED_PIECE_ID, mode: 'coach', dayCount: 7, errorMs: 70 },
  { pieceId: PLANNED_PIECE_ID, mode: 'coach', dayCount: 7, errorMs: 45 },
  { pieceId: PLANNED_PIECE_ID, mode: 'grade', dayCount: 6, errorMs: 90 },
  { pieceId: PLANNED_PIECE_ID, mode: 'coach', dayCount: 5, errorMs: 65 },
  { pieceId: PLANNED_PIECE_ID, mode: 'grade', dayCount: 5, errorMs: 95 },
  { pieceId: PLANNED_PIECE_ID, mode: 'coach', dayCount: 4, errorMs: 25 },
  { pieceId: 'ode-to-joy', mode: 'grade', dayCount: 4, errorMs: 40 },
  { pieceId: PLANNED_PIECE_ID, mode: 'grade', dayCount: 3, errorMs: 65 },
  { pieceId: PLANNED_PIECE_ID, mode: 'coach', dayCount: 2, errorMs: 65 },
  { pieceId: 'ode-to-joy', mode: 'grade', dayCount: 2, errorMs: 0 },
  { pieceId: PLANNED_PIECE_ID, mode: 'grade', dayCount: 1, errorMs: 55 },
  { pieceId: PLANNED_PIECE_ID, mode: 'coach', dayCount: 1, errorMs: 80 },
  { pieceId: PLANNED_PIECE_ID, mode: 'grade', dayCount: 0, errorMs: 40 },
];

function getScore(pieceId: string): Score {
  return BUILT_IN_PIECES.find(({ id }) => id === pieceId)!.getScore();
}

/** Plays `passage`, or else the whole piece, and returns the overall score. */
async function saveSampleRun(
  { storage, clock }: Services,
  { pieceId, mode, dayCount, errorMs }: SampleRun,
  passage?: Passage,
): Promise<number> {
  const score = getScore(pieceId);
  const hands = passage ? getExerciseHands(passage) : BOTH_HANDS;
  const tempoPct = passage?.tempoPct ?? 100;
  const timeline = buildTimeline(score, { barRange: passage && getExerciseRange(passage), tempoPct });
  const random = createRandom(dayCount);
  const events = (
    passage ? simulatePerfectRun(timeline, hands) : simulateLearnerRun(timeline, { seed: dayCount })
  )
    .map((event) =>
      event.type === 'noteOn' ? { ...event, timeMs: event.timeMs + (random() * 2 - 1) * errorMs } : event,
    )
    .sort((first, second) => first.timeMs - second.timeMs);
  const grade = gradeRun({
    timeline,
    events,
    hands,
    inputKind: 'midi',
    capabilities: getCapabilities('midi', {}),
    baseQuarterBpm: score.bars[0].quarterBpm,
  })!;
  await storage.saveRun({
    id: storage.createRunId(),
    session: {
      pieceId,
      mode,
      passageId: passage?.id,
      barNumbers: passage && getBarNumbers(grade.barRange, score.bars),
      startedAt: subDays(clock.getDate(), dayCount).toISOString(),
      input: 'midi',
      tempoPct,
      // A day's practice is more than its stored runs.
      playingMs: Math.round(timeline.durationMs * (4 + random() * 8)),
    },
    grade,
    events,
  });
  return grade.overall;
}

/** Stores two weeks of simulated practice, made by the real grader, planner, path and trainers. */
export async function loadSampleHistory(services: Services): Promise<void> {
  const { storage, clock } = services;
  const outline = outlinePlan(getScore(PLANNED_PIECE_ID));
  const planDate = subDays(clock.getDate(), PLAN_AGE_DAY_COUNT);
  let { plan } = requestPlan({ pieceId: PLANNED_PIECE_ID, outline, date: planDate });
  for (const run of SAMPLE_RUNS) {
    const passage = run.mode === 'coach' ? findNextPassage(plan) : undefined;
    const score = await saveSampleRun(services, run, passage);
    if (!passage) continue;
    const result = { passageId: passage.id, score, isPassed: score >= getPassScore(passage) };
    plan = recordResult(plan, result, subDays(clock.getDate(), run.dayCount));
  }
  await storage.updateRecord({ name: 'plan', id: PLANNED_PIECE_ID }, () => plan);
  await storage.updateRecord({ name: 'lastActivity' }, () => ({ kind: 'plan', pieceId: PLANNED_PIECE_ID }));
  await saveSampleProgress(storage);
}
