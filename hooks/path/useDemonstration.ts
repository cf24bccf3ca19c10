import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { createEventProgram } from '@/engine/audio/createEventProgram';
import { buildTimeline } from '@/engine/playback/buildTimeline';
import { getNoteEvents } from '@/engine/playback/noteEvents';
import { useSoundPlayback } from '@/hooks/audio/useSoundPlayback';
import type { Demonstration } from '@/types/path';
import type { Score } from '@/types/score';
import type { ScoreCursor } from '@/types/scoreView';
import type { ExpectedNote, Timeline } from '@/types/timeline';

const POLL_INTERVAL_MS = 30;
/** A key is shown lifting this early, so that a repeated note can be seen. */
const KEY_LIFT_MS = 90;

interface DemonstrationState {
  /** `undefined` while nothing plays. */
  demonstration: Demonstration | undefined;
  /** Plays `score`, or stops it if it is playing. */
  toggleDemonstration(score: Score): void;
  stopDemonstration(): void;
}

function findSoundingNotes({ notes }: Timeline, timeMs: number): ExpectedNote[] {
  return notes.filter(
    ({ onsetMs, durationMs }) => timeMs >= onsetMs && timeMs < onsetMs + durationMs - KEY_LIFT_MS,
  );
}

function areNotesEqual(first: ExpectedNote[], second: ExpectedNote[]): boolean {
  return first.length === second.length && first.every((note, index) => note === second[index]);
}

export function useDemonstration(): DemonstrationState {
  const { clock } = useServices();
  const { startTimeMs, play, stop } = useSoundPlayback();
  const [music, setMusic] = useState<{ score: Score; timeline: Timeline }>();
  const [soundingNotes, setSoundingNotes] = useState<ExpectedNote[]>([]);

  useEffect(() => {
    if (!music || startTimeMs === undefined) return;
    const interval = setInterval(() => {
      const notes = findSoundingNotes(music.timeline, clock.getTimeMs() - startTimeMs);
      setSoundingNotes((previous) => (areNotesEqual(previous, notes) ? previous : notes));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [music, startTimeMs, clock]);

  const cursor = useMemo((): ScoreCursor | undefined => {
    if (!music || startTimeMs === undefined) return undefined;
    const motion = { kind: 'moving', originMs: startTimeMs } as const;
    return { playedBars: music.timeline.bars, motion, getClockTimeMs: clock.getTimeMs };
  }, [music, startTimeMs, clock]);
  const demonstration = music && cursor && { score: music.score, cursor, soundingNotes };

  function toggleDemonstration(score: Score): void {
    if (demonstration?.score === score) return stop();
    const timeline = buildTimeline(score);
    setMusic({ score, timeline });
    setSoundingNotes([]);
    play(createEventProgram(getNoteEvents(timeline.notes, timeline.pedals)));
  }

  return { demonstration, toggleDemonstration, stopDemonstration: stop };
}
