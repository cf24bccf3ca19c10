import { createEventProgram } from '@/engine/audio/createEventProgram';
import { buildTimeline } from '@/engine/playback/buildTimeline';
import { getNoteEvents } from '@/engine/playback/noteEvents';
import { useSoundPlayback } from '@/hooks/audio/useSoundPlayback';
import type { Score } from '@/types/score';

interface ListeningState {
  isListening: boolean;
  toggleListening(): void;
  stopListening(): void;
}

/** Plays the whole piece, with its repeats, at full tempo. `score` is `undefined` while it loads. */
export function useListening(score: Score | undefined): ListeningState {
  const { isPlaying, play, stop } = useSoundPlayback();

  function startListening(): void {
    if (!score) return;
    const { notes, pedals } = buildTimeline(score);
    play(createEventProgram(getNoteEvents(notes, pedals)));
  }

  return { isListening: isPlaying, toggleListening: isPlaying ? stop : startListening, stopListening: stop };
}
