import type { ComponentName } from '@/types/grading';

/** In the order in which the Report lists them. */
export const COMPONENT_NAMES: readonly ComponentName[] = [
  'notes',
  'timing',
  'length',
  'dynamics',
  'chords',
  'evenness',
  'pedal',
];
