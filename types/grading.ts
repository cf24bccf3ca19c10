export type ComponentName = 'notes' | 'timing' | 'length' | 'dynamics' | 'chords' | 'evenness' | 'pedal';

/** Scores from 0 to 100. `null` is a component that was not measured. */
export type ComponentScores = Record<ComponentName, number | null>;

export type NoteOutcome = 'right' | 'early' | 'late' | 'missed' | 'wrong';

/** Grade runs compare only when these are equal. */
export interface RunConditions {
  measuredComponents: ComponentName[];
  baseQuarterBpm: number;
  outOfRangeNoteCount: number;
}

/** The full result of grading one run, as plain JSON. */
export interface RunGrade {
  notesHeard: number;
  overall: number;
  components: ComponentScores;
}
