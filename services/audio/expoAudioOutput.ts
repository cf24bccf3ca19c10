import { Asset } from 'expo-asset';
import { setAudioModeAsync } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';

import { createEmitter } from '@/engine/store/createEmitter';
import type { AudioOutput, SoundPlayback } from '@/types/audio';

import { type ChunkPlaylist, createChunkPlaylist } from './chunkPlaylist';
import type { AdjustableClock } from './clock';
import { createNotePool } from './notePool';
import { createPianoSamples } from './pianoSamples';
import { startPlaylistPlayback } from './playlistPlayback';

const CHUNK_DIRECTORY_NAME = 'audio-chunks';

async function readAsset(assetId: number): Promise<Uint8Array> {
  const asset = await Asset.fromModule(assetId).downloadAsync();
  return new File(asset.localUri ?? asset.uri).bytes();
}

async function prepareSession(): Promise<void> {
  // With `doNotMix` Android grants audio focus, and so pauses playback for a phone call.
  await setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldPlayInBackground: false,
  });
  const staleChunkDirectory = new Directory(Paths.cache, CHUNK_DIRECTORY_NAME);
  if (staleChunkDirectory.exists) staleChunkDirectory.delete();
}

export function createExpoAudioOutput(clock: AdjustableClock): AudioOutput {
  const failures = createEmitter();
  const interruptions = createEmitter();
  const pianoSamples = createPianoSamples(readAsset);
  const notePool = createNotePool(reportFailure);
  const sessionPreparation = prepareSession().catch(reportFailure);
  let playback: SoundPlayback | undefined;
  let playlistCount = 0;

  function reportFailure(error: unknown): void {
    console.warn('Audio output failed', error);
    failures.emit();
  }

  async function openPlaylist(): Promise<ChunkPlaylist> {
    await sessionPreparation;
    return createChunkPlaylist(new Directory(Paths.cache, CHUNK_DIRECTORY_NAME, String(playlistCount++)));
  }

  return {
    play(program) {
      playback?.stop();
      playback = startPlaylistPlayback({
        program,
        clock,
        pianoSamples,
        openPlaylist,
        onFailure: reportFailure,
        onInterruption: interruptions.emit,
      });
      return playback;
    },
    preloadPitches(pitches) {
      try {
        notePool.preloadPitches(pitches);
      } catch (error) {
        reportFailure(error);
      }
    },
    startNote: (pitch, velocity) => void notePool.startNote(pitch, velocity).catch(reportFailure),
    stopNote: notePool.stopNote,
    onFailure: failures.subscribe,
    onInterruption: interruptions.subscribe,
  };
}
