import { createAudioPlaylist } from 'expo-audio';
import { type Directory, File } from 'expo-file-system';

import type { Chunk } from '@/engine/audio/createChunkRenderer';
import { encodeWav } from '@/engine/audio/wav';

export interface PlaylistStatus {
  /** The program time that is being heard. */
  positionMs: number;
  isPaused: boolean;
}

export interface ChunkPlaylist {
  appendChunk(chunk: Chunk): void;
  /** Also deletes the chunks that have been played. `undefined` before the first chunk. */
  pollStatus(): PlaylistStatus | undefined;
  release(): void;
}

/** Status is polled, because an event that waited for the JavaScript thread carries a stale position. */
const STATUS_EVENT_INTERVAL_MS = 60_000;

/** Plays chunks as consecutive WAV files in `directory`, which it creates and finally deletes. */
export function createChunkPlaylist(directory: Directory): ChunkPlaylist {
  directory.create({ intermediates: true });
  const playlist = createAudioPlaylist({ updateInterval: STATUS_EVENT_INTERVAL_MS });
  // Played tracks stay in the playlist, because removing one restarts the current track on iOS.
  const trackStartTimesMs: number[] = [];
  let playedTrackCount = 0;
  let deletedTrackCount = 0;

  const getTrackFile = (trackIndex: number): File => new File(directory, `${trackIndex}.wav`);

  return {
    appendChunk(chunk) {
      const file = getTrackFile(trackStartTimesMs.length);
      file.write(encodeWav(chunk.pcm));
      playlist.add({ uri: file.uri });
      trackStartTimesMs.push(chunk.startMs);
      if (trackStartTimesMs.length === 1) playlist.play();
    },
    pollStatus() {
      if (trackStartTimesMs.length === 0) return undefined;
      // Deleting comes first, so that the position is fresh when it is returned.
      while (deletedTrackCount < playedTrackCount) getTrackFile(deletedTrackCount++).delete();
      const { currentIndex, currentTime, duration, playing, isLoaded, isBuffering } = playlist.currentStatus;
      playedTrackCount = currentIndex;
      return {
        positionMs: trackStartTimesMs[currentIndex] + currentTime * 1000,
        isPaused: isLoaded && !playing && !isBuffering && currentTime < duration,
      };
    },
    release() {
      playlist.pause();
      // `destroy` only unregisters the playlist; `release` frees the native player.
      playlist.destroy();
      playlist.release();
      if (directory.exists) directory.delete();
    },
  };
}
