import { isRangePlayable } from '@/engine/keyboard/keyboardRange';
import { pickItem, type Random } from '@/engine/math/random';
import { getNamedPitch, getScaleNote, getTonic, isMinorKey, type NoteName } from '@/engine/theory/noteNames';
import type { Hand } from '@/types/score';
import type { DegreeRange, SightReadingLevel } from '@/types/sightReading';

interface Register {
  rules: SightReadingLevel;
  key: string;
  tonics: Record<Hand, NoteName>;
}

export const FIVE_FINGER_SPAN = 4;
const POSITION_LOWEST_DEGREES = [0, 0, -1, -2, -3];
const SHIFTING_SPANS = { shifting: 8, wide: 10 };

export function getDegreeNote(key: string, tonic: NoteName, degree: number): NoteName {
  return getScaleNote(tonic, isMinorKey(key) ? 'harmonic minor' : 'major', degree);
}

export function isFiveFinger({ range }: SightReadingLevel): boolean {
  return range === 'tonic' || range === 'fiveFinger';
}

/** From G to B the tonic lies high on the treble staff, and the left hand takes it two octaves lower. */
function hasHighTonic(key: string): boolean {
  return /^[GAB]/.test(key);
}

export function chooseTonics(random: Random, { range }: SightReadingLevel, key: string): Register['tonics'] {
  // A five-finger position in G may start on the dominant, which would lie below the bass staff.
  const isLeftLow = hasHighTonic(key) && !(key === 'G' && range === 'fiveFinger');
  const leftOctaves = isLeftLow ? [2] : range === 'wide' ? [2, 3] : [3];
  return { R: getTonic(key, 4), L: getTonic(key, pickItem(random, leftOctaves)) };
}

/** The degrees that the melody may use. A wide range loses its top notes until both hands fit `keyboardWidth`. */
export function chooseDegreeRange(
  random: Random,
  { rules, key, tonics }: Register,
  keyboardWidth: number,
): DegreeRange {
  if (isFiveFinger(rules)) {
    // Below its tonic a minor key needs the raised seventh, which these levels do not have.
    const lowestDegree =
      rules.range === 'tonic' || isMinorKey(key) ? 0 : pickItem(random, POSITION_LOWEST_DEGREES);
    return { lowestDegree, highestDegree: lowestDegree + FIVE_FINGER_SPAN };
  }
  const lowestDegree = hasHighTonic(key) ? -3 : -1;
  const isPlayableUpTo = (degree: number): boolean =>
    isRangePlayable(
      {
        lowestPitch: getNamedPitch(tonics.L),
        highestPitch: getNamedPitch(getDegreeNote(key, tonics.R, degree)),
      },
      keyboardWidth,
    );
  let highestDegree = lowestDegree + (rules.range === 'wide' ? SHIFTING_SPANS.wide : SHIFTING_SPANS.shifting);
  while (!isPlayableUpTo(highestDegree)) highestDegree--;
  return { lowestDegree, highestDegree };
}
