import { pickItem, type Random } from '@/engine/math/random';
import { getNamedPitch, hasDoubleAccidental, type NoteName, transposeNote } from '@/engine/theory/noteNames';
import type { Hand } from '@/types/score';
import type { MeterName, RhythmSlot, SightReadingLevel } from '@/types/sightReading';

import { composeBass } from './bass';
import { BAR_COUNT, getBarTicks } from './harmony';
import { isInHarmony, type MelodyPlan } from './melody';
import type { WrittenSlot } from './notation';
import { getDegreeNote, isFiveFinger } from './register';
import { formatValue } from './rhythm';

/** A melody and the parameters that it was composed from. */
export interface Composition {
  rules: SightReadingLevel;
  key: string;
  meter: MeterName;
  tonics: Record<Hand, NoteName>;
  rhythm: RhythmSlot[];
  plan: MelodyPlan;
  melody: number[];
}

/** The hand that has the melody in each bar. */
const HAND_ORDERS: Record<SightReadingLevel['hands'], string[]> = {
  single: ['RRRR', 'LLLL'],
  alternating: ['RRLL', 'LLRR'],
  together: ['RRRR'],
};
const CHORDS_PROBABILITY = 0.7;
const HIGHEST_FINGER = 5;

/** The finger for `degree` in the five-finger position that starts on `lowestDegree`. */
function getPositionFinger(hand: Hand, degree: number, lowestDegree: number): number {
  return hand === 'R' ? degree - lowestDegree + 1 : HIGHEST_FINGER - (degree - lowestDegree);
}

/** A lower neighbour note a tone away is raised by a semitone. */
function spellMelodyNote(
  { rules, key, plan, melody }: Composition,
  tonic: NoteName,
  index: number,
): NoteName {
  const degree = melody[index];
  const note = getDegreeNote(key, tonic, degree);
  const isNeighbor = melody[index - 1] === degree + 1 && melody[index + 1] === degree + 1;
  if (!rules.hasChromaticNotes || !isNeighbor || isInHarmony(plan, index, degree)) return note;
  const raisedNote = transposeNote(note, '1A');
  const isToneAway = getNamedPitch(getDegreeNote(key, tonic, degree + 1)) - getNamedPitch(note) === 2;
  return isToneAway && !hasDoubleAccidental(raisedNote) ? raisedNote : note;
}

function writeMelody(random: Random, composition: Composition): WrittenSlot[] {
  const { rules, tonics, rhythm, plan, melody } = composition;
  const handOrder = pickItem(random, HAND_ORDERS[rules.hands]);
  return rhythm.map((slot) => {
    const hand = handOrder[slot.barIndex] as Hand;
    if (slot.isRest) return { ...slot, hand, notes: [] };
    const index = plan.notes.indexOf(slot);
    const isHandStart = plan.notes.find(({ barIndex }) => handOrder[barIndex] === hand) === slot;
    const finger =
      isHandStart && isFiveFinger(rules)
        ? getPositionFinger(hand, melody[index], plan.lowestDegree)
        : undefined;
    return { ...slot, hand, notes: [spellMelodyNote(composition, tonics[hand], index)], finger };
  });
}

function writeBass(
  { rules, key, meter, tonics, rhythm, plan }: Composition,
  chords: number[][],
): WrittenSlot[] {
  const getBarIndex = (spanIndex: number): number =>
    Math.floor(plan.harmony[spanIndex].tick / getBarTicks(meter));
  const isRepeated = (index: number): boolean => chords[index + 1]?.join() === chords[index]?.join();
  const slots = chords.map((degrees, index): WrittenSlot => ({
    hand: 'L',
    barIndex: getBarIndex(index),
    values: [formatValue(plan.harmony[index].durationTicks)],
    notes: degrees.map((degree) => getDegreeNote(key, tonics.L, degree)),
    finger: index === 0 && isFiveFinger(rules) ? getPositionFinger('L', degrees[0], 0) : undefined,
    isTiedToNext: isRepeated(index) && getBarIndex(index) !== getBarIndex(index + 1),
  }));
  const finalRests = rhythm.filter(({ isRest, barIndex }) => isRest && barIndex === BAR_COUNT - 1);
  return [...slots, ...finalRests.map((slot): WrittenSlot => ({ ...slot, hand: 'L', notes: [] }))];
}

/** The notes of both hands, or `undefined` when no bass fits the melody. */
export function arrangeComposition(random: Random, composition: Composition): WrittenSlot[] | undefined {
  const melodySlots = writeMelody(random, composition);
  if (composition.rules.hands !== 'together') return melodySlots;
  const hasChords = composition.rules.hasChords === true && random() < CHORDS_PROBABILITY;
  const chords = composeBass(random, composition.plan, composition.melody, hasChords);
  return chords && [...melodySlots, ...writeBass(composition, chords)];
}
