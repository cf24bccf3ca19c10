import { type Random, shuffleItems } from '@/engine/math/random';

import { DOMINANT, LEADING_NOTE, reduceDegree, SUBDOMINANT, SUBMEDIANT, SUPERTONIC, TONIC } from './harmony';
import type { MelodyPlan } from './melody';

/** The left hand's choices for each chord, as degrees above its own tonic. Single notes stay in five-finger position. */
const SINGLE_NOTES: Record<number, number[][]> = {
  [TONIC]: [[0], [2]],
  [SUPERTONIC]: [[1], [3]],
  [SUBDOMINANT]: [[3], [0]],
  [DOMINANT]: [[4], [1]],
  [SUBMEDIANT]: [[0]],
};
const TWO_NOTE_CHORDS: Record<number, number[][]> = {
  [TONIC]: [
    [0, 4],
    [0, 2],
    [2, 4],
  ],
  [SUPERTONIC]: [
    [1, 3],
    [3, 5],
  ],
  [SUBDOMINANT]: [
    [0, 3],
    [3, 5],
  ],
  [DOMINANT]: [
    [1, 4],
    [-1, 4],
  ],
  [SUBMEDIANT]: [[0, 5]],
};
/** Unisons and fifths, in scale steps. */
const PERFECT_INTERVALS = [0, 4];
const FOURTH = 3;

/** The left hand's degrees for each span of the harmony, or `undefined` when parallels cannot be avoided. */
export function composeBass(
  random: Random,
  plan: MelodyPlan,
  melody: number[],
  hasChords: boolean,
): number[][] | undefined {
  const { notes, harmony, hasLeadingNote } = plan;
  const melodyDegrees = harmony.map(
    (span) => melody[notes.filter(({ tick }) => tick <= span.tick).length - 1],
  );
  const chords: number[][] = [];
  const getInterval = (index: number, chord: number[]): number =>
    reduceDegree(melodyDegrees[index] - chord[0]);

  function isChordAllowed(index: number, chord: number[]): boolean {
    const interval = getInterval(index, chord);
    const previous = chords[index - 1];
    const isFirstOrLast = index === 0 || index === harmony.length - 1;
    const isCadenceDominant = index === harmony.length - 2;
    if ((isFirstOrLast && chord[0] !== TONIC) || (isCadenceDominant && !chord.includes(DOMINANT)))
      return false;
    if (reduceDegree(chord[0]) === LEADING_NOTE && (!hasLeadingNote || interval === 0)) return false;
    if (chord.length === 1 && interval === FOURTH) return false;
    const isMoving = previous !== undefined && previous[0] !== chord[0];
    return !(
      isMoving &&
      PERFECT_INTERVALS.includes(interval) &&
      interval === getInterval(index - 1, previous)
    );
  }

  for (const [index, { rootDegree }] of harmony.entries()) {
    const choices = (hasChords ? TWO_NOTE_CHORDS : SINGLE_NOTES)[rootDegree];
    // A new chord prefers its first choice, and a continued chord may change position.
    const isNewChord = harmony[index - 1]?.rootDegree !== rootDegree && !hasChords;
    const chord = (isNewChord ? choices : shuffleItems(random, choices)).find((choice) =>
      isChordAllowed(index, choice),
    );
    if (!chord) return undefined;
    chords.push(chord);
  }
  return chords;
}
