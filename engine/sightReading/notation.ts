import type { NoteName } from '@/engine/theory/noteNames';
import type { Hand } from '@/types/score';
import type { RhythmSlot } from '@/types/sightReading';

import { BAR_COUNT } from './harmony';

/** A slot with its notes, which are none for a rest. */
export interface WrittenSlot extends Pick<RhythmSlot, 'barIndex' | 'values'> {
  hand: Hand;
  notes: NoteName[];
  finger?: number;
  isTiedToNext?: boolean;
}

function formatSlot({ notes, values, finger, isTiedToNext }: WrittenSlot): string {
  if (notes.length === 0) return `r/${values[0]}`;
  return values
    .map((value, index) => {
      const fingerText = finger && index === 0 ? `-${finger}` : '';
      const chord = notes.length > 1 ? `[${notes.join(' ')}]` : notes[0] + fingerText;
      return `${chord}/${value}${isTiedToNext || index < values.length - 1 ? '~' : ''}`;
    })
    .join(' ');
}

/** One hand's line of text notation. */
export function formatHandLine(hand: Hand, slots: WrittenSlot[]): string {
  const bars = Array.from({ length: BAR_COUNT }, (_, barIndex) =>
    slots.filter((slot) => slot.hand === hand && slot.barIndex === barIndex).map(formatSlot),
  );
  return `${hand}: ${bars.map((tokens) => tokens.join(' ') || 'R').join(' | ')}`;
}
