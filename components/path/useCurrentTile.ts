import { useCallback, useSyncExternalStore } from 'react';

import { readCursorTimeMs } from '@/components/score/cursorPosition';
import { getPositionAtTime } from '@/engine/playback/timeConversion';
import type { LetterTile } from '@/types/path';
import type { ScoreCursor } from '@/types/scoreView';

const POLL_INTERVAL_MS = 20;
/** Keeps a cursor that rests on an onset from rounding down to the note before. */
const ROUNDING_MARGIN_MS = 1;

function findTile(rows: LetterTile[][], cursor: ScoreCursor): LetterTile | undefined {
  const timeMs = readCursorTimeMs(cursor) + ROUNDING_MARGIN_MS;
  const { barIndex, tick } = getPositionAtTime({ bars: cursor.playedBars }, timeMs);
  return rows
    .flat()
    .filter((tile) => tile.barIndex === barIndex && tile.tick <= tick)
    .at(-1);
}

/** The tile under the cursor. The component re-renders only when the cursor reaches another tile. */
export function useCurrentTile(
  rows: LetterTile[][],
  cursor: ScoreCursor | undefined,
): LetterTile | undefined {
  const isMoving = cursor?.motion.kind === 'moving';
  const subscribe = useCallback(
    (listener: () => void) => {
      const interval = isMoving ? setInterval(listener, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(interval);
    },
    [isMoving],
  );
  return useSyncExternalStore(subscribe, () => cursor && findTile(rows, cursor));
}
