import type { Attempt, AttemptEnding, PracticeMode } from '@/types/player';

import { gradePass, type PlayedPass } from './pass';

interface SessionSummary {
  mode: PracticeMode;
  startedAt: string;
  playingMs: number;
}

export function isEndingScored(mode: PracticeMode, ending: AttemptEnding): boolean {
  return mode !== 'play' && (ending === 'completed' || ending === 'stopped');
}

export function createAttempt(
  playedPass: PlayedPass,
  ending: AttemptEnding,
  session: SessionSummary,
): Attempt {
  const { timeline, tools, input } = playedPass.pass;
  const grade = isEndingScored(session.mode, ending) ? gradePass(playedPass) : undefined;
  const isEndReached = grade ? grade.stoppedAtBarIndex === undefined : ending === 'completed';
  return {
    ending,
    isComplete: isEndReached && playedPass.startMs === 0 && !tools.loop,
    tools,
    input: input.kind,
    capabilities: input.capabilities,
    startedAt: session.startedAt,
    playingMs: session.playingMs,
    timeline,
    events: playedPass.recording.map((entry) => entry.event),
    grade,
  };
}
