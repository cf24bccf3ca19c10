import type { ComponentName, ComponentScores } from '@/types/grading';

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

export const UNMEASURED_COMPONENTS: Readonly<ComponentScores> = {
  notes: null,
  timing: null,
  length: null,
  dynamics: null,
  chords: null,
  evenness: null,
  pedal: null,
};
