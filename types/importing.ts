import type { Score } from './score';
import type { Task } from './task';

export type ScoreFormat = 'musicxml' | 'midi';

/** Yields its progress, from 0 to 1. */
export type ImportTask<Result> = Task<Result, number>;

export interface ScorePart {
  id: string;
  name: string;
  noteCount: number;
}

/** Something that the user should know about a piece that was imported. */
export type ImportNotice = { kind: 'no_notes' } | { kind: 'notes_out_of_range'; noteCount: number };

export interface ImportResult {
  score: Score;
  notices: ImportNotice[];
}

/** A file that has been recognised and whose parts are known. */
export interface ScoreSource {
  format: ScoreFormat;
  parts: ScorePart[];
  preselectedPartIds: string[];
  /** Set when the preselection is a guess that the user should confirm. */
  needsPartChoice: boolean;
  convert(partIds: string[]): ImportTask<ImportResult>;
}

export type ImportErrorReason =
  | 'empty'
  | 'too_large'
  | 'too_large_unzipped'
  | 'too_many_bars'
  | 'too_many_notes'
  | 'too_many_played_bars'
  | 'inaccessible'
  | 'truncated'
  | 'damaged'
  | 'unsupported_encoding'
  | 'not_a_score'
  | 'archive'
  | 'pdf'
  | 'image'
  | 'audio'
  | 'musescore_project';

/** What the Library shows while a file is being imported. */
export type ImportState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string; progress: number }
  | { status: 'choosing_parts'; parts: ScorePart[]; preselectedPartIds: string[] }
  | { status: 'saving'; fileName: string }
  | { status: 'imported_with_notices'; title: string; notices: ImportNotice[] }
  | { status: 'failed'; title: string; detail: string };
