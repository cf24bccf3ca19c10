import { getValueTicks } from '@/engine/score/ticks';
import type { NoteValue } from '@/types/score';

const VALUES_BY_TYPE = new Map<string, NoteValue>([
  ['maxima', 0.5],
  ['long', 0.5],
  ['breve', 0.5],
  ['whole', 1],
  ['half', 2],
  ['quarter', 4],
  ['eighth', 8],
  ['16th', 16],
  ['32nd', 32],
  ['64th', 64],
  ['128th', 128],
  ['256th', 256],
  ['512th', 256],
  ['1024th', 256],
]);
const DESCENDING_VALUES = [...new Set(VALUES_BY_TYPE.values())];

export function parseNoteValue(typeName: string): NoteValue | undefined {
  return VALUES_BY_TYPE.get(typeName);
}

/** The longest written value that fits in `durationTicks`, for a note without a `<type>`. */
export function inferNoteValue(durationTicks: number): { value: NoteValue; dotCount?: number } {
  const value = DESCENDING_VALUES.find((candidate) => getValueTicks(candidate) <= durationTicks) ?? 256;
  const dotCount = [1, 2].find((count) => getValueTicks(value, count) === durationTicks);
  return dotCount ? { value, dotCount } : { value };
}
