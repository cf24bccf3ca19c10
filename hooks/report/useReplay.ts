import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { buildReplay, cutReplay, findWeakestPassIndex, type Replay } from '@/engine/grading/replay';
import { isTimedRun } from '@/engine/grading/runOutcomes';
import { clampValue } from '@/engine/math/statistics';
import { findPlayedBarIndex } from '@/engine/playback/timeConversion';
import { useSoundPlayback } from '@/hooks/audio/useSoundPlayback';
import type { GradedRun, ReplayControls, ReplaySource } from '@/types/runReport';
import type { Score } from '@/types/score';
import type { CursorMotion } from '@/types/scoreView';

interface ReplaySession {
  replay: Replay;
  source: ReplaySource;
  firstPassIndex: number;
  lastPassIndex: number;
  /** Where playback started, and where it starts next if it is not playing. */
  startPassIndex: number;
  motion?: CursorMotion & { kind: 'moving' };
}

/** "Hear my run". `undefined` for a run in wait mode, whose keys are not on the music's clock. */
export function useReplay(score: Score, { grade, events }: GradedRun): ReplayControls | undefined {
  const { clock } = useServices();
  const playback = useSoundPlayback();
  const [session, setSession] = useState<ReplaySession>();
  const motion = playback.isPlaying ? session?.motion : undefined;

  function startSession(next: ReplaySession): void {
    const { program, startMs, fromMs, untilMs } = cutReplay(
      next.replay,
      next.source,
      next.startPassIndex,
      next.lastPassIndex,
    );
    const { startTimeMs } = playback.play(program, () =>
      setSession({ ...next, startPassIndex: next.firstPassIndex }),
    );
    setSession({ ...next, motion: { kind: 'moving', originMs: startTimeMs - startMs, fromMs, untilMs } });
  }

  function getCurrentPassIndex({ replay, startPassIndex, lastPassIndex }: ReplaySession): number {
    if (!motion) return startPassIndex;
    return clampValue(
      findPlayedBarIndex(replay.timeline, clock.getTimeMs() - motion.originMs),
      startPassIndex,
      lastPassIndex,
    );
  }

  if (!isTimedRun(grade)) return undefined;
  return {
    state: session && {
      source: session.source,
      isPlaying: playback.isPlaying,
      cursor: {
        playedBars: session.replay.timeline.bars,
        motion: motion ?? {
          kind: 'resting',
          timeMs: session.replay.timeline.bars[session.startPassIndex].startMs,
        },
        getClockTimeMs: clock.getTimeMs,
      },
    },
    open(barIndex) {
      const firstPassIndex = barIndex === undefined ? 0 : findWeakestPassIndex(grade, barIndex);
      const lastPassIndex = barIndex === undefined ? grade.passes.length - 1 : firstPassIndex;
      const replay = buildReplay(score, grade, events);
      startSession({
        replay,
        source: 'played',
        firstPassIndex,
        lastPassIndex,
        startPassIndex: firstPassIndex,
      });
    },
    play(source) {
      if (session) startSession({ ...session, source, startPassIndex: getCurrentPassIndex(session) });
    },
    pause() {
      if (session) setSession({ ...session, startPassIndex: getCurrentPassIndex(session) });
      playback.stop();
    },
    close() {
      playback.stop();
      setSession(undefined);
    },
  };
}
