import { ImportError } from '@/engine/parsing/importError';
import { readScore } from '@/engine/parsing/readScore';
import { sliceExcerpt } from '@/engine/score/barRange';
import { decodeHeader, decodeSegment, encodeScore, getSegmentIndex } from '@/engine/score/cacheSegments';
import type { NewPiece, ScoreCacheSegment } from '@/types/pieces';
import type { Bar, BarRange, Score, ScoreExcerpt } from '@/types/score';
import type { FileStore } from '@/types/storage';

import { getCacheDirectory, getScorePath } from './layout';

/** The title of a file that has none inside, once the record with the file's name is lost. */
const RECOVERED_FILE_NAME = 'Recovered piece';

function getCachePath(pieceId: string, name: number | 'header'): string {
  return `${getCacheDirectory(pieceId)}/${name}.json`;
}

/** Parses the stored copy of a piece's file. `undefined` when it is missing or no longer reads as a score. */
export async function parseScoreFile(
  fileStore: FileStore,
  pieceId: string,
  partIds?: string[],
): Promise<NewPiece | undefined> {
  const bytes = await fileStore.readBytes(getScorePath(pieceId));
  if (!bytes) return undefined;
  try {
    return { ...readScore(bytes, RECOVERED_FILE_NAME, partIds), bytes, partIds };
  } catch (error) {
    if (error instanceof ImportError) return undefined;
    throw error;
  }
}

export async function writeCache(fileStore: FileStore, pieceId: string, score: Score): Promise<void> {
  const { header, segments } = encodeScore(score);
  await fileStore.deleteDirectory(getCacheDirectory(pieceId));
  for (const [segmentIndex, segment] of segments.entries()) {
    await fileStore.writeFile(getCachePath(pieceId, segmentIndex), segment);
  }
  await fileStore.writeFile(getCachePath(pieceId, 'header'), header);
}

async function readSegment(
  fileStore: FileStore,
  pieceId: string,
  segmentIndex: number,
): Promise<ScoreCacheSegment | undefined> {
  return decodeSegment(await fileStore.readText(getCachePath(pieceId, segmentIndex)));
}

/** The bars of the segments from `startIndex` up to, but not including, `endIndex`. */
async function readBars(
  fileStore: FileStore,
  pieceId: string,
  startIndex: number,
  endIndex: number,
): Promise<Bar[] | undefined> {
  const segments = await Promise.all(
    Array.from({ length: endIndex - startIndex }, (_, offset) =>
      readSegment(fileStore, pieceId, startIndex + offset),
    ),
  );
  return segments.every((segment) => segment !== undefined)
    ? segments.flatMap(({ bars }) => bars)
    : undefined;
}

/** `undefined` when any part of the cache is missing, damaged or of another version. */
export async function readCachedScore(fileStore: FileStore, pieceId: string): Promise<Score | undefined> {
  const header = decodeHeader(await fileStore.readText(getCachePath(pieceId, 'header')));
  if (!header) return undefined;
  const bars = await readBars(fileStore, pieceId, 0, header.segmentCount);
  return bars && { ...header.score, bars };
}

/** `undefined` when a segment of `range` is missing, damaged or of another version. */
export async function readCachedExcerpt(
  fileStore: FileStore,
  pieceId: string,
  range: BarRange,
): Promise<ScoreExcerpt | undefined> {
  const firstIndex = getSegmentIndex(range.firstBarIndex);
  const firstSegment = await readSegment(fileStore, pieceId, firstIndex);
  if (!firstSegment) return undefined;
  const endIndex = Math.min(getSegmentIndex(range.lastBarIndex) + 1, firstSegment.segmentCount);
  const laterBars = await readBars(fileStore, pieceId, firstIndex + 1, endIndex);
  return laterBars && sliceExcerpt({ ...firstSegment, bars: [...firstSegment.bars, ...laterBars] }, range);
}
