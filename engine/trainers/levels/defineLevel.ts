import { getNamedPitch, type NoteName } from '@/engine/theory/noteNames';
import type { PitchRange } from '@/types/input';
import type { TrainerItem, TrainerLevel } from '@/types/trainers';

/** A level whose items are created on first use. */
export function defineLevel(summary: string, createItems: () => TrainerItem[]): TrainerLevel {
  let items: TrainerItem[] | undefined;
  return { summary, listItems: () => (items ??= createItems()) };
}

export function createKeyRange(lowestNote: NoteName, highestNote: NoteName): PitchRange {
  return { lowestPitch: getNamedPitch(lowestNote), highestPitch: getNamedPitch(highestNote) };
}

export const TREBLE_KEYS = createKeyRange('G3', 'C6');
