import type { RunConditions } from './grading';
import type { ImportNotice, ScoreFormat } from './importing';
import type { Passage } from './plan';
import type { Bar, Score, TempoSource } from './score';

export type PlanStatus = 'none' | 'ready' | 'failed' | 'locked';

/** What built-in and imported pieces have in common. */
interface PieceDescription {
  id: string;
  title: string;
  composer?: string;
  barCount: number;
  /** The opening meter, such as "3/4". */
  meter: string;
}

export interface ImportedPiece extends PieceDescription {
  source: 'imported';
  format: ScoreFormat;
  /** Relative to the root of the `FileStore`. */
  filePath: string;
  importedAt: string;
  /** The parts that were read, so that the cache can be rebuilt. */
  partIds?: string[];
  notices: ImportNotice[];
  /** The user's tempo for the first bar divided by the file's. It scales every tempo of the piece. */
  tempoRatio?: number;
}

export type Piece = ImportedPiece | (PieceDescription & { source: 'builtin' });

export interface NewPiece {
  /** The file as picked. */
  bytes: Uint8Array;
  format: ScoreFormat;
  score: Score;
  partIds?: string[];
  notices: ImportNotice[];
}

/** A tempo that the file does not state, in felt beats per minute. */
export interface InferredTempo {
  source: Exclude<TempoSource, 'marked'>;
  /** The user's choice, or else `inferredBpm`. */
  bpm: number;
  inferredBpm: number;
}

export interface PlanSummary {
  status: PlanStatus;
  passageCount: number;
  passedCount: number;
  /** Absent when every passage is passed. */
  nextPassage?: Passage;
  /** The `as_written` passage that was passed longest ago, which is the first to be offered for review. */
  oldestPass?: Passage;
}

/** The whole Grade runs of a piece under one set of conditions. */
export interface GradeSeries {
  conditions: RunConditions;
  best: number;
  /** The last ten scores, oldest first. */
  trend: number[];
}

/** The index record of a piece, which can be rebuilt from its runs and its plan. */
export interface PieceSummary {
  /** The series of the latest run is first. */
  gradeSeries: GradeSeries[];
  plan: PlanSummary;
  lastPlayedAt?: string;
}

export interface LibraryEntry {
  piece: Piece;
  summary: PieceSummary;
}

/** The part of a cached `Score` that is not in a segment. */
export interface ScoreCacheHeader {
  version: number;
  segmentCount: number;
  score: Omit<Score, 'bars'>;
}

/** Consecutive bars of a cached `Score`, readable without the header. */
export interface ScoreCacheSegment {
  version: number;
  segmentCount: number;
  staffCount: Score['staffCount'];
  bars: Bar[];
}
