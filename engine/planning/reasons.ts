/** Describes difficulty factors in the user's words. */
import { HAND_NAMES } from '@/engine/score/hands';
import { formatNoteName } from '@/engine/theory/pitch';
import type { Bar, Spelling } from '@/types/score';

import type { DifficultyFactor } from './difficultyFactors';

const INTERVAL_NAMES: Record<number, string> = {
  4: 'a fifth',
  5: 'a sixth',
  6: 'a seventh',
  7: 'an octave',
  8: 'a ninth',
  9: 'a tenth',
  10: 'an eleventh',
  11: 'a twelfth',
  14: 'two octaves',
};
const FAST_ONSETS_PER_SECOND = 5;
const MOVING_ONSETS_PER_SECOND = 2.5;
/** Most bars have these factors, so a rarer one of a similar weight makes the better reason. */
const COMMON_KINDS: DifficultyFactor['kind'][] = ['density', 'alignment'];
const COMMON_KIND_PRIORITY_RATIO = 0.35;

function formatInterval(stepCount: number): string {
  return INTERVAL_NAMES[stepCount] ?? (stepCount > 14 ? 'over two octaves' : 'over an octave');
}

function formatAccidental(spelling: Spelling): string {
  return spelling.alter === 0 ? `${spelling.step}♮` : formatNoteName(spelling);
}

function describeDensity(onsetsPerSecond: number, isRepeatedNote: boolean): string {
  if (onsetsPerSecond < MOVING_ONSETS_PER_SECOND) return 'has new notes to find';
  if (isRepeatedNote) return 'has repeated notes';
  return onsetsPerSecond >= FAST_ONSETS_PER_SECOND ? 'has fast notes' : 'has running notes';
}

function describePredicate(factor: DifficultyFactor): string {
  switch (factor.kind) {
    case 'leap':
      return `leaps ${formatInterval(factor.stepCount)}`;
    case 'stretch':
      return `stretches ${formatInterval(factor.stepCount)}`;
    case 'accidentals':
      return factor.spellings.length > 2
        ? 'has several accidentals'
        : `has ${factor.spellings.map(formatAccidental).join(' and ')}`;
    case 'tuplet':
      return factor.actualCount === 3 ? 'has triplets' : `has a group of ${factor.actualCount}`;
    case 'density':
      return describeDensity(factor.onsetsPerSecond, factor.isRepeatedNote);
    case 'chords':
      return 'has chords to find';
    case 'syncopation':
      return 'plays off the beat';
    case 'dotted_rhythm':
      return 'has a dotted rhythm';
    case 'ornament':
      return 'has an ornament';
    case 'held_notes':
      return 'holds one note while playing others';
    case 'cross_rhythm':
      return 'divide the beat differently';
    case 'alternation':
      return 'take turns';
    case 'alignment':
      return 'must land exactly together';
    case 'independence':
      return 'move in different rhythms';
  }
}

/** The factor with the highest priority. `factors` must not be empty. */
export function chooseMainFactor(factors: DifficultyFactor[]): DifficultyFactor {
  const getPriority = ({ kind, weight }: DifficultyFactor): number =>
    weight * (COMMON_KINDS.includes(kind) ? COMMON_KIND_PRIORITY_RATIO : 1);
  return factors.reduce((best, factor) => (getPriority(factor) > getPriority(best) ? factor : best));
}

/** A clause without a full stop: "The left hand leaps an octave in bar 8". */
export function describeFactor(factor: DifficultyFactor, bar: Bar): string {
  const subject = factor.hand ? `The ${HAND_NAMES[factor.hand]}` : 'The hands';
  const location = bar.number === 0 ? 'in the upbeat' : `${factor.isEntry ? 'into' : 'in'} bar ${bar.number}`;
  return `${subject} ${describePredicate(factor)} ${location}`;
}
