import { createEmitter } from '@/engine/store/createEmitter';
import type { AudioOutput, SoundEvent, SoundProgram } from '@/types/audio';
import type { Clock } from '@/types/clock';

interface RecordedPlayback {
  program: SoundProgram;
  startTimeMs: number;
  /** Set once the playback was stopped, replaced or interrupted. */
  stopTimeMs?: number;
}

interface FakeAudioOutput extends AudioOutput {
  playbacks: RecordedPlayback[];
  startedNotes: { pitch: number; velocity: number }[];
  stoppedPitches: number[];
  preloadedPitches: number[];
  /** The events of every playback that have sounded so far, with `timeMs` on `Clock`. */
  getHeardEvents(): SoundEvent[];
  emitFailure(): void;
  emitInterruption(): void;
}

/** Records what would sound. A program starts at the moment of `play`. */
export function createFakeAudioOutput(clock: Clock): FakeAudioOutput {
  const failures = createEmitter();
  const interruptions = createEmitter();

  function stopPlayback(playback: RecordedPlayback | undefined): void {
    if (playback) playback.stopTimeMs ??= clock.getTimeMs();
  }

  const output: FakeAudioOutput = {
    playbacks: [],
    startedNotes: [],
    stoppedPitches: [],
    preloadedPitches: [],
    play(program) {
      stopPlayback(output.playbacks.at(-1));
      const playback = { program, startTimeMs: clock.getTimeMs() };
      output.playbacks.push(playback);
      return { startTimeMs: playback.startTimeMs, stop: () => stopPlayback(playback) };
    },
    preloadPitches: (pitches) => void output.preloadedPitches.push(...pitches),
    startNote: (pitch, velocity) => void output.startedNotes.push({ pitch, velocity }),
    stopNote: (pitch) => void output.stoppedPitches.push(pitch),
    onFailure: failures.subscribe,
    onInterruption: interruptions.subscribe,
    getHeardEvents: () =>
      output.playbacks.flatMap(({ program, startTimeMs, stopTimeMs = clock.getTimeMs() }) =>
        program
          .getEvents(0, Math.min(program.durationMs, stopTimeMs - startTimeMs))
          .map((event) => ({ ...event, timeMs: startTimeMs + event.timeMs })),
      ),
    emitFailure: failures.emit,
    emitInterruption() {
      stopPlayback(output.playbacks.at(-1));
      interruptions.emit();
    },
  };
  return output;
}
