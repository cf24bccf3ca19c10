import type { SoundEvent } from '@/types/audio';

import { getClickSample } from './clicks';
import { createLimiter } from './createLimiter';
import { convertToFrames } from './pcm';
import { getVelocityGain } from './piano';
import { createVoice, mixVoices, stealVoice, type Voice } from './voices';

interface Mixer {
  /** `events` must not start before the frames rendered so far. A pitch without a sample is silent. */
  addEvents(events: readonly SoundEvent[]): void;
  /** Writes the next `output.length` frames into the zero-filled `output`. */
  renderFrames(output: Int16Array): void;
  /** The frame at which every added event has fallen silent. */
  getEndFrame(): number;
}

/** Beyond this the oldest notes are released early, which bounds the work per frame. */
const MAX_POLYPHONY = 12;

/** Mixes events to PCM from `initialFrame` on. A negative `initialFrame` puts silence before time 0. */
export function createMixer(pianoSamples: ReadonlyMap<number, Int16Array>, initialFrame: number = 0): Mixer {
  const limiter = createLimiter();
  let voices: Voice[] = [];
  let heldNotes: Voice[] = [];
  let nextFrame = initialFrame;
  let endFrame = 0;

  function addVoice(voice: Voice): void {
    voices.push(voice);
    endFrame = Math.max(endFrame, voice.endFrame);
  }

  function addNote(note: Voice): void {
    addVoice(note);
    heldNotes = heldNotes.filter((other) => other.releaseFrame > note.startFrame).concat(note);
    if (heldNotes.length <= MAX_POLYPHONY) return;
    const [oldestNote] = heldNotes.splice(0, 1);
    stealVoice(oldestNote, note.startFrame);
  }

  function addEvent(event: SoundEvent): void {
    const startFrame = convertToFrames(event.timeMs);
    if (event.kind === 'click') {
      addVoice(createVoice(getClickSample(event.accent), 1, startFrame, Infinity));
      return;
    }
    const sample = pianoSamples.get(event.pitch);
    if (!sample) return;
    addNote(
      createVoice(sample, getVelocityGain(event.velocity), startFrame, convertToFrames(event.durationMs)),
    );
  }

  return {
    addEvents: (events) => events.forEach(addEvent),
    getEndFrame: () => endFrame,
    renderFrames(output) {
      const firstFrame = nextFrame;
      nextFrame += output.length;
      voices = voices.filter((voice) => voice.endFrame > firstFrame);
      const soundingVoices = voices.filter((voice) => voice.startFrame < nextFrame);
      if (soundingVoices.length === 0) limiter.skipFrames(output.length);
      else limiter.limitFrames(mixVoices(soundingVoices, firstFrame, output.length), output);
    },
  };
}
