import { readFileSync } from 'node:fs';

import { createChunkRenderer } from '@/engine/audio/createChunkRenderer';
import { decodeWav } from '@/engine/audio/wav';
import { PIANO_RANGE } from '@/engine/theory/pitch';
import type { SoundProgram } from '@/types/audio';

/** Reads the generated samples, relative to the project root as the working directory. */
export function readPianoSamples(): Map<number, Int16Array> {
  const samples = new Map<number, Int16Array>();
  for (let pitch = PIANO_RANGE.lowestPitch; pitch <= PIANO_RANGE.highestPitch; pitch++) {
    samples.set(pitch, decodeWav(readFileSync(`assets/generated/piano/${pitch}.wav`)));
  }
  return samples;
}

/** Renders the chunks of a finite `program` as playback would, calling `onSlice` after each slice. */
export function renderProgram(
  program: SoundProgram,
  pianoSamples: ReadonlyMap<number, Int16Array>,
  onSlice?: () => void,
): Int16Array[] {
  const renderer = createChunkRenderer(program, pianoSamples, 0);
  const chunks: Int16Array[] = [];
  for (let chunk = renderer.readChunk(); chunk; chunk = renderer.readChunk()) {
    const slices = chunk.renderSlices();
    while (!slices.next().done) onSlice?.();
    chunks.push(chunk.pcm);
  }
  return chunks;
}
