import { getPitchRange, isRangePlayable } from '@/engine/keyboard/keyboardRange';
import { createRandom, pickItem, type Random } from '@/engine/math/random';
import { compileNotation } from '@/engine/notation/compileNotation';
import { parseMeter } from '@/engine/notation/parseSettings';
import { convertToBeatBpm } from '@/engine/score/meter';
import { formatKey, getNamedPitch, getTonic, isMinorKey } from '@/engine/theory/noteNames';
import { isInRange } from '@/engine/theory/pitch';
import type { PitchRange } from '@/types/input';
import type { Hand } from '@/types/score';
import type { SightReadingPiece } from '@/types/sightReading';

import { arrangeComposition, type Composition } from './arrangement';
import { DEGREES_PER_OCTAVE, planHarmony } from './harmony';
import { SIGHT_READING_LEVELS } from './levels';
import { composeMelody } from './melody';
import { formatHandLine, type WrittenSlot } from './notation';
import { chooseDegreeRange, chooseTonics, FIVE_FINGER_SPAN, getDegreeNote, isFiveFinger } from './register';
import { createRhythm } from './rhythm';

/** C2 to C6. */
const WIDEST_RANGE: PitchRange = { lowestPitch: 36, highestPitch: 84 };
/** The smallest supported phone, in points. Every key of every level has pieces that fit it. */
const MIN_KEYBOARD_WIDTH = 667;
const INVERSION_PROBABILITY = 0.3;
const MAX_ATTEMPT_COUNT = 5000;
const HANDS: Hand[] = ['R', 'L'];

type PieceSettings = Pick<Composition, 'rules' | 'key' | 'meter'>;

function listScaleSemitones(key: string): number[] {
  const tonic = getTonic(key, 4);
  return Array.from(
    { length: DEGREES_PER_OCTAVE },
    (_, degree) => getNamedPitch(getDegreeNote(key, tonic, degree)) - getNamedPitch(tonic),
  );
}

function createComposition(
  random: Random,
  { rules, key, meter }: PieceSettings,
  keyboardWidth: number,
): Composition | undefined {
  const rhythms = rules.rhythms[meter];
  if (!rhythms) throw new Error(`level "${rules.title}" lists meter ${meter} but has no rhythms for it`);
  const rhythm = createRhythm(random, rhythms);
  const notes = rhythm.filter(({ isRest }) => !isRest);
  const tonics = chooseTonics(random, rules, key);
  const plan = {
    ...chooseDegreeRange(random, { rules, key, tonics }, keyboardWidth),
    notes,
    harmony: planHarmony(random, meter, isMinorKey(key), notes),
    scaleSemitones: listScaleSemitones(key),
    hasLeadingNote: !isMinorKey(key) || !isFiveFinger(rules),
    isMotifInverted: random() < INVERSION_PROBABILITY,
  };
  const melody = composeMelody(random, plan);
  if (!melody) return undefined;
  const isShifting = Math.max(...melody) - Math.min(...melody) > FIVE_FINGER_SPAN;
  return isShifting || isFiveFinger(rules) ? { rules, key, meter, tonics, rhythm, plan, melody } : undefined;
}

function areSlotsPlayable(slots: WrittenSlot[], keyboardWidth: number): boolean {
  const pitches = slots.flatMap(({ notes }) => notes.map(getNamedPitch));
  const range = getPitchRange(pitches) ?? WIDEST_RANGE;
  return pitches.every((pitch) => isInRange(pitch, WIDEST_RANGE)) && isRangePlayable(range, keyboardWidth);
}

function compilePiece({ rules, key, meter }: Composition, slots: WrittenSlot[]): SightReadingPiece {
  const hands = HANDS.filter((hand) => slots.some((slot) => slot.hand === hand));
  const keyName = formatKey(key);
  const header = [
    `title: Four bars in ${keyName}`,
    `key: ${key}`,
    `meter: ${meter}`,
    `tempo: ${convertToBeatBpm(rules.quarterBpm, parseMeter(meter))}`,
  ];
  const score = compileNotation([...header, ...hands.map((hand) => formatHandLine(hand, slots))].join('\n'));
  return { score, keyName, hands };
}

/** A four-bar piece at `level`, from 1. `keyboardWidth` is that of the on-screen keys, in points, when they are the input. */
export function generatePiece(
  level: number,
  seed: number,
  keyboardWidth: number = Infinity,
): SightReadingPiece {
  const rules = SIGHT_READING_LEVELS[level - 1];
  if (!rules) throw new RangeError(`level ${level} is not from 1 to ${SIGHT_READING_LEVELS.length}`);
  const random = createRandom(seed);
  const key = pickItem(random, rules.keys);
  const meter = pickItem(random, rules.meters);
  const width = Math.max(keyboardWidth, MIN_KEYBOARD_WIDTH);
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const composition = createComposition(random, { rules, key, meter }, width);
    const slots = composition && arrangeComposition(random, composition);
    if (composition && slots && areSlotsPlayable(slots, width)) return compilePiece(composition, slots);
  }
  throw new Error(
    `no piece in ${key} and ${meter} at level ${level} with seed ${seed} in ${MAX_ATTEMPT_COUNT} attempts`,
  );
}
