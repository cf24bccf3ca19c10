export type TrainerId = 'notes' | 'chords' | 'scales' | 'rhythm' | 'intervals' | 'chord_hearing' | 'echo';

export interface TrainerProgress {
  trainerId: TrainerId;
  level: number;
  missedItems: string[];
  cleanRounds: number;
}

export interface SightReadingProgress {
  level: number;
}
