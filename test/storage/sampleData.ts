/** Builders of pieces, runs and plans for the storage tests, the benchmark and the snapshot. */
import { strToU8 } from 'fflate';

import { gradeRun } from '@/engine/grading/gradeRun';
import { compileNotation } from '@/engine/notation/compileNotation';
import { readScore } from '@/engine/parsing/readScore';
import { buildTimeline } from '@/engine/playback/buildTimeline';
import { simulatePerfectRun } from '@/engine/simulation/simulatePerfectRun';
import { PIANO_RANGE } from '@/engine/theory/pitch';
import type { RunGrade } from '@/types/grading';
import type { NewPiece } from '@/types/pieces';
import type { Plan } from '@/types/plan';
import type { NewRun, NewSession, RunDetail } from '@/types/runs';
import type { AppStorage } from '@/types/storage';

/** A Wednesday evening in local time. */
export const SAMPLE_DATE = new Date(2027, 0, 13, 18);
export const SAMPLE_WEEK_START = '2027-01-11';

const ATTRIBUTES = `<attributes><divisions>1</divisions><time><beats>2</beats><beat-type>4</beat-type></time></attributes>`;

function writeNote(step: string, octave: number): string {
  return `<note><pitch><step>${step}</step><octave>${octave}</octave></pitch><duration>1</duration><type>quarter</type></note>`;
}

/** A MusicXML file without a tempo, whose bars all hold `barContent`. */
export function createNewPiece(
  title: string,
  barCount: number = 4,
  barContent: string = writeNote('C', 4) + writeNote('E', 4),
): NewPiece {
  const bars = Array.from(
    { length: barCount },
    (_, index) => `<measure number="${index + 1}">${index === 0 ? ATTRIBUTES : ''}${barContent}</measure>`,
  );
  const bytes = strToU8(
    `<score-partwise><work><work-title>${title}</work-title></work>` +
      `<part-list><score-part id="P1"><part-name>Piano</part-name></score-part></part-list>` +
      `<part id="P1">${bars.join('')}</part></score-partwise>`,
  );
  return { ...readScore(bytes, 'sample.musicxml'), bytes, partIds: ['P1'] };
}

function createPerfectRun(): RunDetail {
  const timeline = buildTimeline(compileNotation('meter: 2/4\ntempo: 100\nR: C4/4 E | C E | C E | C E |'));
  const events = simulatePerfectRun(timeline);
  const capabilities = { pitchRange: PIANO_RANGE };
  const grade = gradeRun({
    timeline,
    events,
    hands: ['L', 'R'],
    inputKind: 'midi',
    capabilities,
    baseQuarterBpm: 100,
  });
  if (!grade) throw new Error('gradeRun heard nothing of the sample run');
  return { grade, events };
}

export const PERFECT_RUN = createPerfectRun();

export function createNewSession(pieceId: string, changes: Partial<NewSession> = {}): NewSession {
  const startedAt = SAMPLE_DATE.toISOString();
  return { pieceId, mode: 'grade', startedAt, input: 'midi', tempoPct: 100, playingMs: 60_000, ...changes };
}

/** A whole Grade run that took a minute, unless the changes say otherwise. */
export function createNewRun(
  storage: AppStorage,
  pieceId: string,
  gradeChanges: Partial<RunGrade> = {},
  sessionChanges: Partial<NewSession> = {},
): NewRun {
  return {
    id: storage.createRunId(),
    session: createNewSession(pieceId, sessionChanges),
    grade: { ...PERFECT_RUN.grade, ...gradeChanges },
    events: PERFECT_RUN.events,
  };
}

/** Three passages, of which the first is passed and the second is open. */
export function createPlan(pieceId: string): Plan {
  const id = `plan-${pieceId}`;
  const common = { planId: id, chapter: 1, startBar: 1, endBar: 4, reason: 'The hands take turns in bar 2.' };
  return {
    id,
    pieceId,
    createdAt: SAMPLE_DATE.toISOString(),
    passages: [
      {
        ...common,
        id: 'p1',
        order: 1,
        job: 'hands_separate',
        hand: 'R',
        tempoPct: 70,
        status: 'passed',
        bestScore: 88,
      },
      { ...common, id: 'p2', order: 2, job: 'slow', tempoPct: 70, status: 'open' },
      { ...common, id: 'p3', order: 3, job: 'as_written', tempoPct: 100, status: 'locked' },
    ],
  };
}

/** Stores a plan and spends the week's quota, together. */
export function savePlanWithQuota(storage: AppStorage, pieceId: string): Promise<void> {
  return storage.runTransaction(async (transaction) => {
    await transaction.setRecord({ name: 'plan', id: pieceId }, createPlan(pieceId));
    await transaction.setRecord({ name: 'weeklyQuota' }, { weekStart: SAMPLE_WEEK_START, plansUsed: 1 });
  });
}
