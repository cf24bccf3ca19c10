import { pickItem, type Random } from '@/engine/math/random';
import { computeSum } from '@/engine/math/statistics';
import { getValueTicks } from '@/engine/score/ticks';
import type { NoteValue } from '@/types/score';
import type { MeterRhythms, RhythmSlot } from '@/types/sightReading';

const VALUES = ['2.', '2', '4.', '4', '8.', '8', '16'];

function parseValueTicks(value: string): number {
  return getValueTicks(parseInt(value, 10) as NoteValue, value.endsWith('.') ? 1 : 0);
}

/** The written value that lasts `durationTicks`, such as "4.". */
export function formatValue(durationTicks: number): string {
  const value = VALUES.find((candidate) => parseValueTicks(candidate) === durationTicks);
  if (!value) throw new Error(`durationTicks ${durationTicks} is not one of the values ${VALUES.join(', ')}`);
  return value;
}

/** The melody's rhythm: a motif, an answer, the motif again and a cadence. */
export function createRhythm(random: Random, { motifs, answers, cadences }: MeterRhythms): RhythmSlot[] {
  const motif = pickItem(random, motifs);
  let tick = 0;
  return [motif, pickItem(random, answers), motif, pickItem(random, cadences)].flatMap((bar, barIndex) =>
    bar.split(' ').map((token) => {
      const values = token.replace('r', '').split('~');
      const durationTicks = computeSum(values.map(parseValueTicks));
      tick += durationTicks;
      return { tick: tick - durationTicks, durationTicks, barIndex, values, isRest: token.startsWith('r') };
    }),
  );
}
