import { PIANO_ASSETS } from '@/assets/generated/pianoAssets';
import { decodeWav } from '@/engine/audio/wav';

export interface PianoSamples {
  loadedSamples: ReadonlyMap<number, Int16Array>;
  /** Pitches outside the piano's range are ignored. */
  loadPitches(pitches: readonly number[]): Promise<void>;
}

/** Loads each pitch's sample when it is first needed, and keeps it. */
export function createPianoSamples(readAsset: (assetId: number) => Promise<Uint8Array>): PianoSamples {
  const loadedSamples = new Map<number, Int16Array>();

  async function loadPitch(pitch: number): Promise<void> {
    if (loadedSamples.has(pitch) || !(pitch in PIANO_ASSETS)) return;
    loadedSamples.set(pitch, decodeWav(await readAsset(PIANO_ASSETS[pitch])));
  }

  return {
    loadedSamples,
    async loadPitches(pitches) {
      await Promise.all(pitches.map(loadPitch));
    },
  };
}
