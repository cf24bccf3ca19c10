import type { BarPosition, DynamicLevel, Hand, Spelling } from './score';

/** A key press that the music asks for or allows. Ties and unisons are merged. */
export interface ExpectedNote extends BarPosition {
  /** Index into `Timeline.bars`. */
  playedBarIndex: number;
  pitch: number;
  spelling: Spelling;
  hand: Hand;
  onsetMs: number;
  durationMs: number;
  /** The other written length of a unison. */
  alternativeDurationMs?: number;
  /** Later noteheads of a tie. */
  tiedPositions?: BarPosition[];
  /** `optional` is a cue or hidden note. A grace note has the onset of its principal note. */
  role: 'required' | 'grace' | 'optional';
  /** On a grace note, the size of its group; on a principal note, the grace chords before it. */
  graceCount?: number;
  /** The pitches that an ornament, tremolo or glissando on this note may use. */
  ornamentPitches?: number[];
  dynamic?: DynamicLevel;
  isInHairpin?: boolean;
  isStaccato?: boolean;
  isArpeggiated?: boolean;
  hasFermata?: boolean;
}

export interface ExpectedPedal {
  pressMs: number;
  releaseMs: number;
  pressPlayedBarIndex: number;
  releasePlayedBarIndex: number;
}

/** One pass through one written bar. */
export interface PlayedBar {
  barIndex: number;
  startMs: number;
  durationMs: number;
  /** Points between which time is linear in ticks, from tick 0 to the end of the bar. */
  timePoints: { tick: number; timeMs: number }[];
}

/** A score or passage in playing order at one tempo. Time 0 is the start of the first bar. */
export interface Timeline {
  bars: PlayedBar[];
  /** In ascending onset, then pitch. */
  notes: ExpectedNote[];
  pedals: ExpectedPedal[];
  durationMs: number;
}
