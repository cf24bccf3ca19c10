import type { LastActivity } from './activity';
import type { MetronomeSettings } from './metronome';
import type { PathProgress } from './path';
import type { ImportedPiece, NewPiece, PieceSummary, ScoreCacheHeader, ScoreCacheSegment } from './pieces';
import type { Plan, WeeklyQuota } from './plan';
import type { PlayerTools } from './player';
import type { ReportEvent } from './reports';
import type {
  NewRun,
  NewSession,
  PlayingWeek,
  RecentScore,
  Run,
  RunDetail,
  Session,
  StoredRun,
} from './runs';
import type { BarRange, Score, ScoreExcerpt } from './score';
import type { Settings } from './settings';
import type { Unsubscribe } from './store';
import type { SightReadingProgress, TrainerId, TrainerProgress } from './trainers';
import type { WidgetSummary } from './widgets';

/** Each write is atomic. Nothing is assumed about several writes together. */
export interface KeyValueStore {
  /** One value per key, in order; `null` for a key that is not stored. */
  getValues(keys: string[]): Promise<(string | null)[]>;
  setValue(key: string, value: string): Promise<void>;
  removeValues(keys: string[]): Promise<void>;
  listKeys(): Promise<string[]>;
}

/** Paths are relative and use "/". A write that fails may leave part of the file. */
export interface FileStore {
  /** `undefined` when the file does not exist. */
  readBytes(path: string): Promise<Uint8Array | undefined>;
  readText(path: string): Promise<string | undefined>;
  /** Creates the file and its directories, or replaces the file. */
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  /** The names of the files in a directory; none when it does not exist. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Deleting what does not exist is not an error. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directoryPath: string): Promise<void>;
}

/** The records that features read and update directly. */
export interface FeatureRecords {
  settings: Settings;
  playerTools: PlayerTools;
  plan: Plan;
  weeklyQuota: WeeklyQuota;
  pathProgress: PathProgress;
  trainerProgress: TrainerProgress;
  sightReadingProgress: SightReadingProgress;
  metronomeSettings: MetronomeSettings;
  lastActivity: LastActivity;
  /** The ids of the pieces whose plans changed last, newest first. Writing a plan updates it. */
  recentPlans: string[];
}

/** Files that are being written or deleted. Launch removes what an interrupted operation left. */
export type PendingOperation =
  { kind: 'import' | 'delete'; pieceId: string } | { kind: 'run'; pieceId: string; runId: string };

/** Every record in the `KeyValueStore`. A validator is generated for each property. */
export interface StoredRecords extends FeatureRecords {
  piece: ImportedPiece;
  pieceIds: string[];
  pieceSummary: PieceSummary;
  session: Session;
  run: Run;
  week: PlayingWeek;
  recentScores: RecentScore[];
  pendingOperations: PendingOperation[];
  reportQueue: ReportEvent[];
  /** The writes of a transaction, by storage key. `null` removes the key. */
  journal: Record<string, string | null>;
}

/**
 * Every kind of JSON document that is validated outside the `KeyValueStore`.
 * @public The generated validators import it.
 */
export interface StoredDocuments {
  score: Score;
  scoreCacheHeader: ScoreCacheHeader;
  scoreCacheSegment: ScoreCacheSegment;
  runDetail: RunDetail;
  widgetSummary: WidgetSummary;
}

export type RecordName = keyof StoredRecords;

export interface RecordKey<Name extends RecordName = RecordName> {
  name: Name;
  id?: string;
}

export type FeatureKey =
  /** `id` is a piece id. */
  | { name: 'playerTools' | 'plan'; id: string }
  | { name: 'trainerProgress'; id: TrainerId }
  | { name: Exclude<keyof FeatureRecords, 'playerTools' | 'plan' | 'trainerProgress'>; id?: undefined };

export type FeatureRecord<Key extends FeatureKey> = StoredRecords[Key['name']];

export type RecordUpdate<Key extends FeatureKey> = (
  current: FeatureRecord<Key> | undefined,
) => FeatureRecord<Key>;

export interface FeatureTransaction {
  getRecord<Key extends FeatureKey>(key: Key): Promise<FeatureRecord<Key> | undefined>;
  setRecord<Key extends FeatureKey>(key: Key, record: FeatureRecord<Key>): Promise<void>;
}

export type StorageErrorCode = 'disk_full' | 'write_failed' | 'read_failed' | 'not_found' | 'unreadable';

/** Every method rejects with a `StorageError` on failure, and a write that rejects has changed nothing. */
export interface AppStorage {
  /** Finishes or undoes what the last launch left half done, and retries queued reports. It never rejects. */
  recoverOnLaunch(): Promise<void>;
  /** Called after each write with the records that it changed. */
  onChange(listener: (keys: RecordKey[]) => void): Unsubscribe;

  getRecord<Key extends FeatureKey>(key: Key): Promise<FeatureRecord<Key> | undefined>;
  /** Reads, modifies and writes with no other write in between. */
  updateRecord<Key extends FeatureKey>(key: Key, update: RecordUpdate<Key>): Promise<FeatureRecord<Key>>;
  /** Stores every record that `work` sets, or none. `work` must not call this `AppStorage`. */
  runTransaction<Result>(work: (transaction: FeatureTransaction) => Promise<Result>): Promise<Result>;

  /** Newest first. */
  listImportedPieces(): Promise<ImportedPiece[]>;
  getImportedPiece(pieceId: string): Promise<ImportedPiece | undefined>;
  findPieceByContent(bytes: Uint8Array): Promise<ImportedPiece | undefined>;
  /** Resolves to the existing piece when the same bytes were imported before. */
  importPiece(newPiece: NewPiece): Promise<ImportedPiece>;
  updatePiece(pieceId: string, changes: Partial<Pick<ImportedPiece, 'title' | 'tempoRatio'>>): Promise<void>;
  /** Also deletes the file, cache, tools, plan, sessions and runs of the piece. */
  deletePiece(pieceId: string): Promise<void>;
  /** The score of an imported piece, with the user's title and tempo. */
  getScore(pieceId: string): Promise<Score>;
  /** Reads only the cache segments of `range`, which may reach past the last bar. */
  getExcerpt(pieceId: string, range: BarRange): Promise<ScoreExcerpt>;

  /** One summary per id, in order, for built-in and imported pieces. */
  getPieceSummaries(pieceIds: string[]): Promise<PieceSummary[]>;
  createRunId(): string;
  /** Stores a run with its session and updates every index. `grade.notesHeard` must be above 0. */
  saveRun(newRun: NewRun): Promise<Run>;
  /** Stores a session that has no run, as in Play mode. */
  saveSession(newSession: NewSession): Promise<void>;
  /** Adds to today's playing time for practice that is not on a piece, such as a trainer round. */
  addPlayingTime(playingMs: number): Promise<void>;
  /** Newest first. */
  listRuns(pieceId: string): Promise<Run[]>;
  getRun(pieceId: string, runId: string): Promise<StoredRun | undefined>;
  getWeek(weekStart: string): Promise<PlayingWeek>;
  /** The latest complete Coach and Grade runs that have a timing score, newest first. */
  getRecentScores(): Promise<RecentScore[]>;
}
