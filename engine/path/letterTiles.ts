import { createFingerLookup } from '@/engine/fingering/createFingerLookup';
import { buildTimeline } from '@/engine/playback/buildTimeline';
import { getNoteKey } from '@/engine/score/noteKey';
import { convertTicksToMs, TICKS_PER_QUARTER } from '@/engine/score/ticks';
import { formatNoteName, spellPitch } from '@/engine/theory/pitch';
import type { Exercise, LetterTile } from '@/types/path';
import type { WrongKeyMark } from '@/types/scoreView';

export type TileMusic = Pick<Exercise, 'getScore'> & Partial<Pick<Exercise, 'hands'>>;

/** The learner's notes in `rowCount` rows of equal length. The music has one note at a time and no rests. */
export function createTileRows({ getScore, hands }: TileMusic, rowCount: number): LetterTile[][] {
  const score = getScore();
  const findFinger = createFingerLookup(score);
  const beatMs = convertTicksToMs(TICKS_PER_QUARTER, score.bars[0].quarterBpm);
  const tiles = buildTimeline(score)
    .notes.filter((note) => hands?.includes(note.hand) ?? true)
    .map((note) => ({
      letter: formatNoteName(note.spelling),
      hand: note.hand,
      finger: findFinger(note),
      barIndex: note.barIndex,
      tick: note.tick,
      noteKey: getNoteKey(note.tick, note.pitch),
      beatCount: Math.round(note.durationMs / beatMs),
    }));
  const rowBarCount = score.bars.length / rowCount;
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    tiles.filter(({ barIndex }) => Math.floor(barIndex / rowBarCount) === rowIndex),
  );
}

/** The name of the first of a bar's `wrongKeys` that was pressed during `tile`. */
export function findWrongLetter(tile: LetterTile, wrongKeys: readonly WrongKeyMark[]): string | undefined {
  const endTick = tile.tick + tile.beatCount * TICKS_PER_QUARTER;
  const wrongKey = wrongKeys.find(({ tick }) => tick >= tile.tick && tick < endTick);
  return wrongKey && formatNoteName(spellPitch(wrongKey.pitch));
}
