import type { Trainer, TrainerId, TrainerItem } from '@/types/trainers';

import { CHORD_HEARING_TRAINER } from './levels/chordHearing';
import { CHORDS_TRAINER } from './levels/chords';
import { ECHO_TRAINER } from './levels/echo';
import { INTERVALS_TRAINER } from './levels/intervals';
import { NOTES_TRAINER } from './levels/notes';
import { RHYTHM_TRAINER } from './levels/rhythm';
import { SCALES_TRAINER } from './levels/scales';

export const TRAINERS_BY_ID: Record<TrainerId, Trainer> = {
  notes: NOTES_TRAINER,
  chords: CHORDS_TRAINER,
  scales: SCALES_TRAINER,
  rhythm: RHYTHM_TRAINER,
  intervals: INTERVALS_TRAINER,
  chord_hearing: CHORD_HEARING_TRAINER,
  echo: ECHO_TRAINER,
};

export const TRAINERS = Object.values(TRAINERS_BY_ID);

/** The item as `level` asks it, or else as the nearest earlier level does. */
export function findItem(trainer: Trainer, level: number, itemId: string): TrainerItem | undefined {
  for (const trainerLevel of trainer.levels.slice(0, level).reverse()) {
    const item = trainerLevel.listItems().find(({ id }) => id === itemId);
    if (item) return item;
  }
  return undefined;
}
