import type { SoundPlayback, SoundProgram } from '@/types/audio';

import type { ChunkPlaylist, PlaylistStatus } from './chunkPlaylist';
import type { AdjustableClock } from './clock';
import { createClockAnchor } from './clockAnchor';
import type { PianoSamples } from './pianoSamples';
import { streamChunks } from './streamChunks';

interface PlaylistPlaybackOptions {
  program: SoundProgram;
  clock: AdjustableClock;
  pianoSamples: PianoSamples;
  openPlaylist(): Promise<ChunkPlaylist>;
  onFailure(error: unknown): void;
  onInterruption(): void;
}

/** Silence before time 0, in which the player's start-up stall of up to 300 ms passes and the clock anchors. */
const LEAD_IN_MS = 400;
const LEAD_IN_POLL_INTERVAL_MS = 25;
const POLL_INTERVAL_MS = 200;
const START_TIMEOUT_MS = 3000;
const STALL_TIMEOUT_MS = 350;
/** Audio this far from the clock was paused and resumed by the system between two polls. */
const MAX_ANCHOR_ERROR_MS = 400;

/** Streams `program` through a playlist and keeps the clock anchored to it. After a failure the clock runs unanchored. */
export function startPlaylistPlayback(options: PlaylistPlaybackOptions): SoundPlayback {
  const { program, clock, pianoSamples, openPlaylist, onFailure, onInterruption } = options;
  const startTimeMs = clock.getTimeMs() + LEAD_IN_MS;
  const anchor = createClockAnchor(clock, startTimeMs);
  const getClockPositionMs = (): number => clock.getTimeMs() - startTimeMs;

  let playlist: ChunkPlaylist | undefined;
  let isStopped = false;
  let pollTimer = setTimeout(pollPlaylist, LEAD_IN_POLL_INTERVAL_MS);
  let lastAdvance = { positionMs: -LEAD_IN_MS, systemTimeMs: performance.now() };

  function stopPlayback(): void {
    if (isStopped) return;
    isStopped = true;
    clearTimeout(pollTimer);
    anchor.releaseClock();
    try {
      playlist?.release();
    } catch (error) {
      onFailure(error);
    }
  }

  function failPlayback(error: unknown): void {
    if (isStopped) return;
    stopPlayback();
    onFailure(error);
  }

  function interruptPlayback(): void {
    stopPlayback();
    onInterruption();
  }

  function handleAdvance(positionMs: number): void {
    lastAdvance = { positionMs, systemTimeMs: performance.now() };
    const errorMs = anchor.followPosition(positionMs);
    if (getClockPositionMs() >= 0 && Math.abs(errorMs) > MAX_ANCHOR_ERROR_MS) interruptPlayback();
  }

  function handleStall(status: PlaylistStatus | undefined): void {
    const isLeadIn = getClockPositionMs() < 0;
    const stallDurationMs = performance.now() - lastAdvance.systemTimeMs;
    if (isLeadIn && stallDurationMs < START_TIMEOUT_MS) anchor.pauseClock(START_TIMEOUT_MS);
    else if (stallDurationMs < STALL_TIMEOUT_MS) return;
    else if (getClockPositionMs() >= program.durationMs) stopPlayback();
    else if (status?.isPaused && !isLeadIn) interruptPlayback();
    else failPlayback(new Error(`positionMs ${lastAdvance.positionMs} stalled for ${stallDurationMs} ms`));
  }

  function pollPlaylist(): void {
    try {
      const status = playlist?.pollStatus();
      if (status && status.positionMs > lastAdvance.positionMs) handleAdvance(status.positionMs);
      else handleStall(status);
    } catch (error) {
      failPlayback(error);
    }
    if (isStopped) return;
    pollTimer = setTimeout(
      pollPlaylist,
      getClockPositionMs() < 0 ? LEAD_IN_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
    );
  }

  async function streamProgram(): Promise<void> {
    const openedPlaylist = await openPlaylist();
    if (isStopped) {
      openedPlaylist.release();
      return;
    }
    playlist = openedPlaylist;
    await streamChunks({
      program,
      pianoSamples,
      leadInMs: LEAD_IN_MS,
      getPositionMs: getClockPositionMs,
      isStopped: () => isStopped,
      onChunk: openedPlaylist.appendChunk,
    });
  }

  anchor.pauseClock(START_TIMEOUT_MS);
  streamProgram().catch(failPlayback);
  return { startTimeMs, stop: stopPlayback };
}
