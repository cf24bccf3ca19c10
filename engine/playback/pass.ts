import { gradeRun } from '@/engine/grading/gradeRun';
import { isScoredNote, type ScoringScope } from '@/engine/grading/scoredNotes';
import { areRangesEqual } from '@/engine/score/barRange';
import { isInRange } from '@/engine/theory/pitch';
import type { RunGrade } from '@/types/grading';
import type { PlayerInput, PlayerTools, TempoAdaptation } from '@/types/player';
import type { Score } from '@/types/score';
import type { ExpectedNote, Timeline } from '@/types/timeline';

import { buildTimeline } from './buildTimeline';
import type { Recording } from './recording';
import type { PlayerSetup } from './setup';
import { adaptTempo } from './tools';

/** One traversal of the timeline under one set of tools. */
export interface Pass {
  score: Score;
  timeline: Timeline;
  tools: PlayerTools;
  input: PlayerInput;
  scope: ScoringScope;
  playerNotes: ExpectedNote[];
  /** The hand that is off and the notes beyond the keyboard. Empty in Grade. */
  appNotes: ExpectedNote[];
}

/** Reuses the timeline of `previousPass` when the bars and the tempo are the same. */
export function createPass(
  { score, barRange, mode }: PlayerSetup,
  tools: PlayerTools,
  input: PlayerInput,
  previousPass?: Pass,
): Pass {
  const timeline =
    previousPass?.tools.tempoPct === tools.tempoPct && areRangesEqual(previousPass.tools.loop, tools.loop)
      ? previousPass.timeline
      : buildTimeline(score, { barRange: tools.loop ?? barRange, tempoPct: tools.tempoPct });
  const { notes } = timeline;
  const scope = { hands: tools.hands, pitchRange: input.capabilities.pitchRange };
  const isAppNote = (note: ExpectedNote): boolean =>
    !scope.hands.includes(note.hand) || !isInRange(note.pitch, scope.pitchRange);
  return {
    score,
    timeline,
    tools,
    input,
    scope,
    playerNotes: notes.filter((note) => isScoredNote(note, scope)),
    appNotes: mode === 'grade' ? [] : notes.filter(isAppNote),
  };
}

/** Whether a pass that was made for one of the inputs suits the other. */
export function areInputsEquivalent(first: PlayerInput, second: PlayerInput): boolean {
  const [firstRange, secondRange] = [first.capabilities.pitchRange, second.capabilities.pitchRange];
  return (
    first.kind === second.kind &&
    firstRange.lowestPitch === secondRange.lowestPitch &&
    firstRange.highestPitch === secondRange.highestPitch
  );
}

export interface PlayedPass {
  pass: Pass;
  recording: Recording;
  startMs: number;
  /** Absent when the pass was played to its end. */
  stopMs?: number;
}

/** `undefined` when nothing was heard. */
export function gradePass({ pass, recording, startMs, stopMs }: PlayedPass): RunGrade | undefined {
  const { score, timeline, tools, input } = pass;
  const grade = gradeRun({
    timeline,
    events: recording.map((entry) => entry.event),
    hands: tools.hands,
    inputKind: input.kind,
    capabilities: input.capabilities,
    baseQuarterBpm: score.bars[0].quarterBpm,
    startMs,
    stopMs,
    waitMatches: tools.pacing === 'timed' ? undefined : recording.flatMap((entry) => entry.match ?? []),
  });
  return grade ?? undefined;
}

/** `undefined` unless adaptive tempo is on and the pass was heard from its first bar. */
export function computeTempoAdaptation(playedPass: PlayedPass): TempoAdaptation | undefined {
  const { isAdaptive, tempoPct } = playedPass.pass.tools;
  const grade = isAdaptive && playedPass.startMs === 0 ? gradePass(playedPass) : undefined;
  return (
    grade && {
      passScore: grade.overall,
      previousTempoPct: tempoPct,
      tempoPct: adaptTempo(tempoPct, grade.overall),
    }
  );
}
