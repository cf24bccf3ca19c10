import {
  validateScoreCacheHeader,
  validateScoreCacheSegment,
  type Validator,
} from '@/assets/generated/validators';
import { parseJson } from '@/engine/store/parseJson';
import type { ScoreCacheHeader, ScoreCacheSegment } from '@/types/pieces';
import type { Score } from '@/types/score';

/** Raise this when `Score` changes, or the bars that an importer writes, so that every cache is rebuilt. */
const SCORE_CACHE_VERSION = 1;
const BARS_PER_SEGMENT = 16;

export interface EncodedScore {
  header: string;
  segments: string[];
}

export function encodeScore({ bars, ...score }: Score): EncodedScore {
  const version = SCORE_CACHE_VERSION;
  const segmentCount = Math.ceil(bars.length / BARS_PER_SEGMENT);
  const segments = Array.from({ length: segmentCount }, (_, segmentIndex): ScoreCacheSegment => ({
    version,
    segmentCount,
    staffCount: score.staffCount,
    bars: bars.slice(segmentIndex * BARS_PER_SEGMENT, (segmentIndex + 1) * BARS_PER_SEGMENT),
  }));
  const header: ScoreCacheHeader = { version, segmentCount, score };
  return { header: JSON.stringify(header), segments: segments.map((segment) => JSON.stringify(segment)) };
}

function decodeCurrentVersion<Value extends { version: number }>(
  text: string | undefined,
  validate: Validator<Value>,
): Value | undefined {
  const value = text === undefined ? undefined : parseJson(text, validate);
  return value?.version === SCORE_CACHE_VERSION ? value : undefined;
}

/** `undefined` when `text` is missing, damaged or of another version. */
export function decodeHeader(text: string | undefined): ScoreCacheHeader | undefined {
  return decodeCurrentVersion(text, validateScoreCacheHeader);
}

/** `undefined` when `text` is missing, damaged or of another version. */
export function decodeSegment(text: string | undefined): ScoreCacheSegment | undefined {
  return decodeCurrentVersion(text, validateScoreCacheSegment);
}

export function getSegmentIndex(barIndex: number): number {
  return Math.floor(barIndex / BARS_PER_SEGMENT);
}
