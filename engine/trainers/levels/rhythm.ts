import { compileNotation } from '@/engine/notation/compileNotation';
import { TICKS_PER_WHOLE } from '@/engine/score/ticks';
import type { Bar } from '@/types/score';
import type { Trainer, TrainerItem, TrainerLevel } from '@/types/trainers';

import { defineLevel, TREBLE_KEYS } from './defineLevel';

/** The written note of a tap: the middle line of the staff. */
const TAP_NOTE = 'B4';
const BEAT_BPM: Record<string, number> = { '4/4': 80, '3/4': 80, '6/8': 56 };
/** What is counted at each twelfth of a beat. */
const SYLLABLES: Record<number, string> = { 3: 'e', 4: 'trip', 6: '&', 8: 'let', 9: 'a' };

/** The counts on which the taps fall, such as "1 · 2 & · 4". A silent beat before an off-beat tap is in brackets. */
function formatCounts({ meter, voices }: Bar): string {
  const unitTicks = TICKS_PER_WHOLE / meter.beatValue;
  const ticks = voices[0].chords
    .filter(({ notes }) => notes[0] && !notes[0].isTieStop)
    .map(({ tick }) => tick);
  const getCount = (tick: number): number => Math.floor(tick / unitTicks) + 1;
  return ticks
    .map((tick, index) => {
      const syllable = SYLLABLES[((tick % unitTicks) * 12) / unitTicks];
      const separator = index > 0 ? '· ' : '';
      if (!syllable) return `${separator}${getCount(tick)}`;
      const isCountSaid = index > 0 && getCount(ticks[index - 1]) === getCount(tick);
      return isCountSaid ? syllable : `${separator}(${getCount(tick)}) ${syllable}`;
    })
    .join(' ');
}

/** `values` are note values, such as "4. 8 r4 4". A rest starts with "r". */
function createItem(meter: string, values: string, toleranceMs: number): TrainerItem {
  const bar = values.replace(/(r?)(\d+\.?~?)(?![\d{])/g, (_, rest: string, value: string) =>
    rest ? `r/${value}` : `${TAP_NOTE}/${value}+up`,
  );
  const notation = `meter: ${meter}\ntempo: ${BEAT_BPM[meter]}\nclefs: percussion\nR: ${bar}`;
  return {
    id: `${meter} ${values}`,
    name: formatCounts(compileNotation(notation).bars[0]),
    prompt: 'Tap this rhythm',
    instruction: 'On any key.',
    notation,
    keyRange: TREBLE_KEYS,
    toleranceMs,
  };
}

function defineRhythmLevel(
  summary: string,
  toleranceMs: number,
  barsByMeter: Record<string, string[]>,
): TrainerLevel {
  return defineLevel(`${summary}, within ${toleranceMs}\u00a0ms`, () =>
    Object.entries(barsByMeter).flatMap(([meter, bars]) =>
      bars.flatMap((line) => line.split(' | ')).map((values) => createItem(meter, values, toleranceMs)),
    ),
  );
}

export const RHYTHM_TRAINER: Trainer = {
  id: 'rhythm',
  title: 'Rhythm',
  summary: 'Read a bar and tap it in time',
  levels: [
    defineRhythmLevel('Crotchets and long notes', 150, {
      '4/4': ['4 4 4 4 | 2 2 | 2 4 4 | 4 4 2 | 4 2 4 | 1', '4 r4 4 4 | 4 4 r4 4 | 4 4 4 r4 | 4 r4 2'],
    }),
    defineRhythmLevel('Quavers and 3/4', 130, {
      '4/4': [
        '4 8 8 4 4 | 8 8 4 8 8 4 | 4 4 8 8 4 | 2 8 8 4 | 8 8 8 8 2',
        '4 8 8 r4 4 | 8 8 r4 8 8 4 | 2. 8 8 | r4 4 8 8 4',
      ],
      '3/4': ['2 4 | 4 8 8 4 | 8 8 4 4 | 2 8 8 | 4 r4 8 8'],
    }),
    defineRhythmLevel('Dotted notes, ties and quaver rests', 110, {
      '4/4': [
        '4. 8 4 4 | 4 4 4. 8 | 4. 8 4. 8 | 4. 8 2 | 8 8 4 4. 8',
        '4 r8 8 4 4 | 4 4 r8 8 4 | 2~ 8 8 4 | 4 4~ 8 8 8 8',
      ],
      '3/4': ['4. 8 4 | 4 4. 8 | 4. 8 8 8 | 4 r8 8 4 | 2~ 8 8'],
    }),
    defineRhythmLevel('Semiquavers and 6/8', 90, {
      '4/4': [
        '4 16 16 16 16 4 4 | 8 16 16 4 8 8 4 | 16 16 8 4 16 16 8 4 | 4 8. 16 4 4',
        '8. 16 8. 16 2 | 8 8 8 16 16 4 4',
      ],
      '3/4': ['4 8 16 16 4 | 8. 16 4 4 | 16 16 16 16 8 8 4'],
      '6/8': ['4 8 4 8 | 8 8 8 4. | 4. 8 8 8 | 4 8 8 8 8 | 8 8 8 4 8'],
    }),
    defineRhythmLevel('Syncopation and triplets', 70, {
      '4/4': [
        '8 4 8 4 4 | 8 4 8~ 8 4 8 | 4. 8~ 4 4 | r8 8 r8 8 4 4 | 4 16 8 16 4 4',
        '4 3{ 8 8 8 } 4 4 | 3{ 8 8 8 } 4 8 8 4 | 8 8 3{ 8 8 8 } 2 | 8. 16~ 8 8 4 4',
      ],
      '3/4': ['8 4 4 8 | 4 3{ 8 8 8 } 4'],
      '6/8': ['8. 16 8 4 8 | 8 4 8 4 | r8 8 8 8 16 16 8'],
    }),
  ],
};
