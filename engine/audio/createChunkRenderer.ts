import type { SoundEvent, SoundProgram } from '@/types/audio';

import { createMixer } from './createMixer';
import { convertFramesToMs, convertToFrames } from './pcm';

export interface Chunk {
  /** Program time, negative within the lead-in. */
  startMs: number;
  endMs: number;
  /** The pitches whose samples must be loaded before `renderSlices`. */
  pitches: number[];
  /** Complete once `renderSlices` has finished. */
  pcm: Int16Array;
  /** Each step mixes one short slice, so that the caller can yield to input and drawing in between. */
  renderSlices(): Generator<void>;
}

interface ChunkRenderer {
  /** `undefined` once the program and all of its voices have ended. The previous chunk must be rendered first. */
  readChunk(): Chunk | undefined;
}

const SLICE_FRAME_COUNT = 1024;
const LIVE_WINDOW_MS = 500;
const WINDOW_MS = 2000;
/** Clicks alone are cheap to mix, so their chunks are longer and have fewer joins. */
const MAX_CLICK_WINDOW_COUNT = 4;

function getPitches(events: SoundEvent[]): number[] {
  return [...new Set(events.flatMap((event) => (event.kind === 'note' ? [event.pitch] : [])))];
}

/** Cuts `program`, preceded by `leadInMs` of silence, into consecutive chunks of PCM. */
export function createChunkRenderer(
  program: SoundProgram,
  pianoSamples: ReadonlyMap<number, Int16Array>,
  leadInMs: number,
): ChunkRenderer {
  const mixer = createMixer(pianoSamples, convertToFrames(-leadInMs));
  const windowMs = program.isLive ? LIVE_WINDOW_MS : WINDOW_MS;
  const maxWindowCount = program.isLive ? 1 : MAX_CLICK_WINDOW_COUNT;
  let readEndMs = -leadInMs;

  function readWindow(): SoundEvent[] {
    const fromMs = Math.max(0, readEndMs);
    readEndMs += windowMs;
    const toMs = Math.min(readEndMs, program.durationMs);
    return fromMs < toMs ? program.getEvents(fromMs, toMs) : [];
  }

  return {
    readChunk() {
      const startMs = readEndMs;
      if (startMs >= Math.max(program.durationMs, convertFramesToMs(mixer.getEndFrame()))) return undefined;

      const events = readWindow();
      for (let windowCount = 1; windowCount < maxWindowCount; windowCount++) {
        if (readEndMs >= program.durationMs || events.some((event) => event.kind === 'note')) break;
        events.push(...readWindow());
      }

      const pcm = new Int16Array(convertToFrames(readEndMs) - convertToFrames(startMs));
      return {
        startMs,
        endMs: readEndMs,
        pitches: getPitches(events),
        pcm,
        *renderSlices() {
          mixer.addEvents(events);
          for (let offset = 0; offset < pcm.length; offset += SLICE_FRAME_COUNT) {
            mixer.renderFrames(pcm.subarray(offset, offset + SLICE_FRAME_COUNT));
            yield;
          }
        },
      };
    },
  };
}
