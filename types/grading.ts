import type { InputCapabilities, InputEvent, InputKind } from './input';
import type { BarPosition, BarRange, DynamicLevel, Hand } from './score';
import type { Timeline } from './timeline';

export type ComponentName = 'notes' | 'timing' | 'length' | 'dynamics' | 'chords' | 'evenness' | 'pedal';

/** Scores from 0 to 100. `null` is a component that was not measured. */
export type ComponentScores = Record<ComponentName, number | null>;

export type ExclusionReason = 'not_in_music' | 'screen_input' | 'not_on_keyboard' | 'wait_mode';

export type NoteOutcome = 'right' | 'early' | 'late' | 'missed' | 'wrong';

export interface KeyPress {
  timeMs: number;
  pitch: number;
  velocity: number;
}

/** The classification of a key press. */
export interface KeyMatch extends KeyPress {
  /** `optional` is allowed but not scored: a grace note, part of an ornament, or a hand that is off. */
  kind: 'matched' | 'optional' | 'wrong' | 'ignored';
  /** Index into `Timeline.notes`. For a wrong key, the nearest scored note; -1 for an ignored key. */
  noteIndex: number;
  /** Negative when the key was pressed before the note was due. */
  offsetMs: number;
}

export interface GradingInput {
  timeline: Timeline;
  /** In order of arrival, on the timeline's clock, with the input's latency subtracted. */
  events: InputEvent[];
  hands: Hand[];
  inputKind: InputKind;
  capabilities: InputCapabilities;
  /** The tempo of the first bar at 100%. */
  baseQuarterBpm: number;
  /** Notes before this time are not scored. */
  startMs?: number;
  /** When Stop was pressed. Absent for a run that was played to its end. */
  stopMs?: number;
  /** Present in wait mode, in which the player's state machine matches each key. */
  waitMatches?: KeyMatch[];
}

/** A scored note, or a wrong key at the position of the nearest scored note. */
export interface NoteResult {
  /** Index into `Timeline.notes`. */
  noteIndex: number;
  result: NoteOutcome;
  /** 0 for a missed note. */
  offsetMs: number;
  /** 0 for a missed note. */
  velocity: number;
  tick: number;
  /** For a wrong key, the pitch that was played. */
  pitch: number;
  hand: Hand;
  tiedPositions?: BarPosition[];
}

/** One pass through one written bar. */
export interface BarPass {
  barIndex: number;
  /** `null` when the bar has nothing to score. */
  score: number | null;
  /** In the order of the music. */
  noteResults: NoteResult[];
}

/** A fault that the run's data shows. `hand` is absent when both hands have it. */
export type Diagnosis =
  | { kind: 'repeated_wrong_key'; hand: Hand; playedPitch: number; expectedPitch: number }
  | { kind: 'missed_notes'; hand?: Hand; count: number; pitch?: number }
  | { kind: 'wrong_keys'; count: number }
  | { kind: 'rushing' | 'dragging'; hand?: Hand; meanOffsetMs: number }
  | { kind: 'unsteady' | 'split_chords' | 'short_notes' | 'long_notes'; hand?: Hand }
  | { kind: 'ignored_dynamic'; level: DynamicLevel; isTooLoud: boolean }
  | { kind: 'late_pedal' | 'missed_pedal' };

/** Grade runs compare only when these are equal. */
export interface RunConditions {
  measuredComponents: ComponentName[];
  baseQuarterBpm: number;
  outOfRangeNoteCount: number;
}

/** Scores by `barIndex`, up to the last bar played. `null` is a bar without a score. */
export type BarScores = (number | null)[];

/** The full result of grading one run, as plain JSON. With the `Score`, it is all that the Report draws. */
export interface RunGrade {
  notesHeard: number;
  overall: number;
  components: ComponentScores;
  /** Why each `null` component was not measured. */
  exclusions: Partial<Record<ComponentName, ExclusionReason>>;
  conditions: RunConditions;
  /** The written bars that the run covers when it is played to its end. */
  barRange: BarRange;
  barScores: BarScores;
  componentBarScores: Partial<Record<ComponentName, BarScores>>;
  /** The bars reached, in playing order. */
  passes: BarPass[];
  /** The start of the first pass and the end of the last, on the clock of the run's events. */
  startMs: number;
  endMs: number;
  /** Present when the run was stopped before its last bar. */
  stoppedAtBarIndex?: number;
  /** Absent when no bar is weak. */
  practiceRange?: BarRange;
  /** At most two, the costlier first. They describe `practiceRange`, or the whole run without one. */
  diagnoses: Diagnosis[];
  /** Present when the whole run was early or late by a constant amount, as with an uncalibrated input. */
  steadyOffsetMs?: number;
}
