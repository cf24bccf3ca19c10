import type { Meter } from './score';

/** The note value of the clicks between beats. `triplet` is three to a simple beat. */
export type Subdivision = 'none' | 'eighth' | 'triplet' | 'sixteenth';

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
  subdivision: Subdivision;
  /** The share of a pair of subdivisions that the first one takes: 50 is straight, 67 is triplet swing. */
  swingPct: number;
  tempoTrainer: TempoTrainerSettings;
  silentBars: SilentBarSettings;
}
