import type { IconName } from '@/components/ui/Icon';
import type { TrainerId } from '@/types/trainers';

export const TRAINER_ICONS: Record<TrainerId, IconName> = {
  notes: 'note',
  chords: 'chord',
  scales: 'stairs',
  rhythm: 'rhythm',
  intervals: 'interval',
  chord_hearing: 'speaker',
  echo: 'loop',
};
