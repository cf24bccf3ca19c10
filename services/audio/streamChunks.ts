import { type Chunk, createChunkRenderer } from '@/engine/audio/createChunkRenderer';
import type { SoundProgram } from '@/types/audio';

import type { PianoSamples } from './pianoSamples';
import { waitForTimeout } from './waitForTimeout';

interface ChunkStreamOptions {
  program: SoundProgram;
  pianoSamples: PianoSamples;
  leadInMs: number;
  /** The program time that is being heard. */
  getPositionMs(): number;
  isStopped(): boolean;
  onChunk(chunk: Chunk): void;
}

const LOOKAHEAD_MS = 3000;
/** Android's player reads up to 750 ms ahead, and must not find the end of the playlist there. */
const LIVE_LOOKAHEAD_MS = 900;
/** The longest that mixing holds the JavaScript thread, one slice aside. */
const TIME_SLICE_MS = 4;

/** Renders `program` a little ahead of the position. Resolves after the last chunk, or once stopped. */
export async function streamChunks(options: ChunkStreamOptions): Promise<void> {
  const { program, pianoSamples, leadInMs, getPositionMs, isStopped, onChunk } = options;
  const renderer = createChunkRenderer(program, pianoSamples.loadedSamples, leadInMs);
  const lookaheadMs = program.isLive ? LIVE_LOOKAHEAD_MS : LOOKAHEAD_MS;

  async function renderChunk(chunk: Chunk): Promise<void> {
    await pianoSamples.loadPitches(chunk.pitches);
    const slices = chunk.renderSlices();
    let deadlineMs = performance.now() + TIME_SLICE_MS;
    while (!isStopped() && !slices.next().done) {
      if (performance.now() < deadlineMs) continue;
      await waitForTimeout(0);
      deadlineMs = performance.now() + TIME_SLICE_MS;
    }
  }

  while (!isStopped()) {
    const chunk = renderer.readChunk();
    if (!chunk) return;
    await renderChunk(chunk);
    if (isStopped()) return;
    onChunk(chunk);
    // Even a timeout of 0 takes a frame, in which the player can read to the end of a short first chunk.
    const delayMs = chunk.endMs - lookaheadMs - getPositionMs();
    if (delayMs > 0) await waitForTimeout(delayMs);
  }
}
