import type { Meter } from './score';

export interface TempoTrainerSettings {
  isEnabled: boolean;
  stepBpm: number;
  intervalBarCount: number;
}

export interface SilentBarSettings {
  isEnabled: boolean;
  playedBarCount: number;
  silentBarCount: number;
}

export interface MetronomeSettings {
  bpm: number;
  meter: Meter;
  /** The number of `meter.beatValue` units in each beat, such as [2, 2, 3] for 7/8. */
  beatGroups: number[];
  /** Clicks per beat. Where beats are unequal, it counts the clicks of the short beat. */
  subdivision: number;
  /** The share of a pair of subdivisions that the first one takes: 50 is straight, 67 is triplet swing. */
  swingPct: number;
  tempoTrainer: TempoTrainerSettings;
  silentBars: SilentBarSettings;
}

export interface MetronomeBeat {
  timeMs: number;
  durationMs: number;
  barIndex: number;
  beatIndex: number;
  /** The settings that were in force when the beat was scheduled. */
  settings: MetronomeSettings;
  /** `settings.bpm` plus what the tempo trainer has added. */
  bpm: number;
  isSilent: boolean;
  /** Including this bar. Undefined when the tempo will not rise. */
  barsUntilSpeedUp?: number;
}
