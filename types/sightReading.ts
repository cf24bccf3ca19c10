import type { Hand, Score } from './score';

/** Bars of note values, such as "4. 8 r4 4~8 8": "r" marks a rest and "~" joins tied values. */
export interface MeterRhythms {
  /** Bars 1 and 3. */
  motifs: string[];
  /** Bar 2. */
  answers: string[];
  /** Bar 4, whose last note is the tonic. */
  cadences: string[];
}

export type MeterName = '2/4' | '3/4' | '4/4' | '3/8' | '6/8';

/** The rules of one level. Its texts are in the user's words. */
export interface SightReadingLevel {
  title: string;
  summary: string;
  /** As in the text notation: "G" or "Dm". */
  keys: string[];
  /** A meter that is listed twice is twice as likely. */
  meters: MeterName[];
  rhythms: Partial<Record<MeterName, MeterRhythms>>;
  hands: 'single' | 'alternating' | 'together';
  range: 'tonic' | 'fiveFinger' | 'shifting' | 'wide';
  quarterBpm: number;
  hasChords?: boolean;
  hasChromaticNotes?: boolean;
}

/** A note or rest of one hand. Ticks count from the start of the piece. */
export interface RhythmSlot {
  tick: number;
  durationTicks: number;
  barIndex: number;
  /** More than one when they are tied. */
  values: string[];
  isRest: boolean;
}

/** A stretch of one chord, whose root is `rootDegree` scale steps above the tonic. */
export interface HarmonySpan {
  tick: number;
  durationTicks: number;
  rootDegree: number;
}

/** Scale steps above the tonic, inclusive. */
export interface DegreeRange {
  lowestDegree: number;
  highestDegree: number;
}

export interface SightReadingPiece {
  score: Score;
  /** Such as "B♭ major". */
  keyName: string;
  hands: Hand[];
}
