import type { NextStepRoute } from './activity';

/** Everything that the home-screen widgets show of the user's progress. */
export interface WidgetSummary {
  /** The local date of the week's Monday, as YYYY-MM-DD. */
  weekStart: string;
  /**
   * Monday first.
   * @minItems 7
   * @maxItems 7
   */
  dailyMinutes: number[];
  /** Absent until the user has started the path or a plan. */
  nextStep?: { title: string; detail: string; url: string; progressFraction?: number };
}

export interface WidgetSink {
  /** Never rejects: a widget failure does not affect the app. */
  writeSummary(summary: WidgetSummary): Promise<void>;
}

/** A screen that a widget opens above Today. */
export type LinkRoute =
  | NextStepRoute
  | { name: 'Metronome' | 'SightReading'; params?: undefined }
  | { name: 'Trainer'; params: { trainerId: 'notes' } };

export interface WeekContent {
  minutesText: string;
  /** `fraction` is the height of the day's bar, from 0 to 1. */
  days: { initial: string; fraction: number; isToday: boolean }[];
  accessibilityText: string;
  url: string;
}

export interface NextStepContent {
  title: string;
  detail: string;
  url: string;
  progressFraction?: number;
}

export interface QuickAction {
  label: string;
  icon: 'play' | 'metronome' | 'eye' | 'note';
  url: string;
  isPrimary: boolean;
}

export interface StaffNote {
  clef: 'treble' | 'bass';
  /** Lines and spaces counted down from the top line, which is 0. */
  position: number;
}

export interface NoteQuestion extends StaffNote {
  accessibilityText: string;
  choices: { name: string; isRight: boolean; feedback: string }[];
}
