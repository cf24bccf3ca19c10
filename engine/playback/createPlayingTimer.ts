/** A longer silence between two keys is a break, not playing. */
const MAX_GAP_MS = 6000;

interface PlayingTimer {
  addKeyEvent(timeMs: number): void;
  /** Leaves out the time until the next key. */
  suspend(): void;
  /** The total since the last call. */
  takePlayingMs(): number;
}

/** Adds up the time between key events, so that a Player left running counts for nothing. */
export function createPlayingTimer(): PlayingTimer {
  let playingMs = 0;
  let lastKeyMs = -Infinity;
  return {
    addKeyEvent(timeMs) {
      if (timeMs <= lastKeyMs) return;
      if (timeMs - lastKeyMs <= MAX_GAP_MS) playingMs += timeMs - lastKeyMs;
      lastKeyMs = timeMs;
    },
    suspend() {
      lastKeyMs = -Infinity;
    },
    takePlayingMs() {
      const totalMs = Math.round(playingMs);
      playingMs = 0;
      return totalMs;
    },
  };
}
