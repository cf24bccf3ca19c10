import type { Attempt, AttemptEnding, PlayerTools, PracticeMode } from '@/types/player';

import { gradePass, type PlayedPass } from './pass';
import { areToolsEquivalent } from './tools';

interface SessionSummary {
  mode: PracticeMode;
  initialTools: PlayerTools;
  startedAt: string;
  playingMs: number;
}

export function createAttempt(
  playedPass: PlayedPass,
  ending: AttemptEnding,
  session: SessionSummary,
): Attempt {
  const { timeline, tools, input } = playedPass.pass;
  const isScored = session.mode !== 'play' && (ending === 'completed' || ending === 'stopped');
  const grade = isScored ? gradePass(playedPass) : undefined;
  const isEndReached = grade ? grade.stoppedAtBarIndex === undefined : ending === 'completed';
  return {
    ending,
    isComplete: isEndReached && playedPass.startMs === 0 && !tools.loop,
    tools,
    haveToolsChanged: !areToolsEquivalent(tools, session.initialTools),
    input: input.kind,
    capabilities: input.capabilities,
    startedAt: session.startedAt,
    playingMs: session.playingMs,
    timeline,
    events: playedPass.recording.map((entry) => entry.event),
    grade,
  };
}
