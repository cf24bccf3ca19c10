import { computeMean, computeSum } from '@/engine/math/statistics';
import { countBars, isBarInRange } from '@/engine/score/barRange';
import { getOtherHand, HAND_NAMES } from '@/engine/score/hands';
import type { Exercise } from '@/types/plan';
import type { BarRange, Hand } from '@/types/score';

import type { BarAnalysis } from './analyzeBars';
import { countCoveredChords, findBrokenChords } from './brokenChords';
import type { DifficultyFactor } from './difficultyFactors';
import { createExercise, getExerciseRange } from './exercises';
import { HANDS_RIGHT_FIRST, listHandChords } from './onsets';
import { getBarRange } from './phrases';
import { chooseMainFactor, describeFactor } from './reasons';

const MIN_HAND_DIFFICULTY = 0.85;
const MIN_SLOW_DIFFICULTY = 1.1;
/** Scales the thresholds for the opening phrase, so that a beginner's piece also gets drills. */
const OPENING_THRESHOLD_RATIO = 0.55;
/** A phrase below this fraction of the piece's median difficulty gets no drills. */
const EASY_RATIO = 0.5;
/** A hand's bar below this difficulty is left off either end of its drill. */
const TRIVIAL_BAR_DIFFICULTY = 0.45;
const MIN_BROKEN_CHORD_RATIO = 0.7;
const MIN_BROKEN_CHORD_COUNT = 3;
const BLOCKED_TEMPO_PCT = 80;
const SEPARATE_TEMPO_GAIN_PCT = 10;

type DifficultyKey = Hand | 'total';

/** The average of the mean and the maximum difficulty of `bars`. */
function measureDifficulty(bars: BarAnalysis[], part: DifficultyKey): number {
  const values = bars.map(({ difficulty }) => difficulty[part]);
  return values.length === 0 ? 0 : (computeMean(values) + Math.max(...values)) / 2;
}

function chooseSlowTempo(difficulty: number): number {
  if (difficulty >= 7) return 50;
  return difficulty >= 3 ? 60 : 70;
}

/** The bars in which `part` plays something that no earlier phrase has. */
export function listNewBars(phrase: BarAnalysis[], part: Hand | 'both'): BarAnalysis[] {
  return phrase.filter(({ onsets, firstOccurrence }) => {
    const hasOnsets = part === 'both' ? onsets.R.length + onsets.L.length > 0 : onsets[part].length > 0;
    return hasOnsets && firstOccurrence[part] >= phrase[0].bar.index;
  });
}

/** From the first to the last of `focusBars`. A single bar gets a neighbour, so that it is played in context. */
function chooseDrillRange(phrase: BarAnalysis[], focusBars: BarAnalysis[]): BarRange {
  const limits = getBarRange(phrase);
  let { firstBarIndex, lastBarIndex } = getBarRange(focusBars);
  if (firstBarIndex === lastBarIndex) {
    if (firstBarIndex > limits.firstBarIndex) firstBarIndex--;
    else lastBarIndex = Math.min(lastBarIndex + 1, limits.lastBarIndex);
  }
  // Leaving out one bar of a phrase saves little and loses its shape.
  const omittedBarCount = phrase.length - countBars({ firstBarIndex, lastBarIndex });
  return omittedBarCount <= 1 ? limits : { firstBarIndex, lastBarIndex };
}

/** Leaves out what a hand has played before, and a leap from a bar outside `range`. */
function listFactors(phrase: BarAnalysis[], range: BarRange): DifficultyFactor[] {
  return phrase
    .filter(({ bar }) => isBarInRange(bar.index, range))
    .flatMap(({ factors, firstOccurrence }) =>
      factors.filter(({ hand }) => firstOccurrence[hand ?? 'both'] >= phrase[0].bar.index),
    )
    .filter(({ isEntry, barIndex }) => !(isEntry && barIndex === range.firstBarIndex));
}

function describeMainFactor(phrase: BarAnalysis[], factors: DifficultyFactor[]): string {
  const factor = chooseMainFactor(factors);
  return describeFactor(factor, phrase[factor.barIndex - phrase[0].bar.index].bar);
}

function hasBrokenChords(phrase: BarAnalysis[], hand: Hand): boolean {
  const brokenChords = phrase.flatMap(({ bar }) => findBrokenChords(bar, hand));
  const chordCount = computeSum(
    phrase.map(({ bar }) => listHandChords(bar, hand).filter(({ notes }) => notes.length > 0).length),
  );
  return (
    brokenChords.length >= MIN_BROKEN_CHORD_COUNT &&
    countCoveredChords(brokenChords) >= chordCount * MIN_BROKEN_CHORD_RATIO
  );
}

function createBlockedDrill(phrase: BarAnalysis[], hands: Hand[]): Exercise {
  const hand = hands.length === 1 ? hands[0] : undefined;
  const accidentals = listFactors(phrase, getBarRange(phrase)).filter(({ kind }) => kind === 'accidentals');
  const instruction = `Play ${hand ? `the ${HAND_NAMES[hand]}’s broken chords` : 'the broken chords'} as blocks`;
  const reason =
    !hand && accidentals.length > 0
      ? `${instruction}. ${describeMainFactor(phrase, accidentals)}.`
      : `${instruction}, to learn their shapes.`;
  return createExercise(getBarRange(phrase), 'blocked_chords', reason, { hand, tempoPct: BLOCKED_TEMPO_PCT });
}

/** One drill for each of `hands` that has enough to learn, the harder hand first. */
function createHandDrills(
  phrase: BarAnalysis[],
  hands: Hand[],
  tempoPct: number,
  minDifficulty: number,
): Exercise[] {
  const drilledHands = hands
    .map((hand) => ({ hand, newBars: listNewBars(phrase, hand) }))
    .map((entry) => ({ ...entry, difficulty: measureDifficulty(entry.newBars, entry.hand) }))
    .filter(({ difficulty }) => difficulty >= minDifficulty)
    .sort((first, second) => second.difficulty - first.difficulty);
  return drilledHands.map(({ hand, newBars }, index) => {
    const focusBars = newBars.filter(({ difficulty }) => difficulty[hand] >= TRIVIAL_BAR_DIFFICULTY);
    const range = chooseDrillRange(phrase, focusBars);
    const factors = listFactors(phrase, range).filter((factor) => factor.hand === hand);
    const ending = index === 0 && drilledHands.length > 1 ? ', so it goes first.' : '.';
    return createExercise(range, 'hands_separate', describeMainFactor(phrase, factors) + ending, {
      hand,
      tempoPct,
    });
  });
}

function describeSlowDrill(
  phrase: BarAnalysis[],
  range: BarRange,
  earlierDrills: Exercise[],
  soloHand?: Hand,
): string {
  if (earlierDrills.some(({ job, hand }) => job === 'blocked_chords' && hand === soloHand)) {
    return 'Spread the chords out again, keeping every note even.';
  }
  const factors = listFactors(phrase, range).filter(
    ({ hand, kind }) => earlierDrills.length === 0 || (!hand && kind !== 'alignment'),
  );
  if (factors.length > 0) return `${describeMainFactor(phrase, factors)}, so take it slowly.`;
  const previousHand = earlierDrills.length === 1 ? earlierDrills[0].hand : undefined;
  const action = previousHand
    ? `Add the ${HAND_NAMES[getOtherHand(previousHand)]}`
    : 'Put the hands together';
  return `${action}, with time to think ahead.`;
}

/** It covers every new bar and every bar of the drills before it. */
function chooseSlowRange(phrase: BarAnalysis[], earlierDrills: Exercise[]): BarRange {
  const newBars = listNewBars(phrase, 'both');
  const drillRanges = earlierDrills.map(getExerciseRange);
  const focusBars = phrase.filter(
    (analysis) =>
      newBars.includes(analysis) || drillRanges.some((range) => isBarInRange(analysis.bar.index, range)),
  );
  return chooseDrillRange(phrase, focusBars);
}

/** The drills that prepare a phrase, in order. `typicalDifficulty` is that of the piece's median bar. */
export function chooseDrills(
  phrase: BarAnalysis[],
  typicalDifficulty: number,
  isOpening: boolean,
): Exercise[] {
  const thresholdRatio = isOpening ? OPENING_THRESHOLD_RATIO : 1;
  const difficulty = measureDifficulty(listNewBars(phrase, 'both'), 'total');
  if (difficulty < Math.max(MIN_SLOW_DIFFICULTY * thresholdRatio, typicalDifficulty * EASY_RATIO)) return [];

  const playingHands = HANDS_RIGHT_FIRST.filter((hand) =>
    phrase.some(({ onsets }) => onsets[hand].length > 0),
  );
  const blockedHands = playingHands.filter((hand) => hasBrokenChords(phrase, hand));
  const hasNewChords = blockedHands.some((hand) => listNewBars(phrase, hand).length > 0);
  const drills = hasNewChords ? [createBlockedDrill(phrase, blockedHands)] : [];
  // When one figure fills the texture and its rhythm is known, only the chords are new.
  const isRhythmKnown = phrase.every(
    ({ firstRhythmOccurrence }) => firstRhythmOccurrence < phrase[0].bar.index,
  );
  if (blockedHands.length === playingHands.length && isRhythmKnown) return drills;

  const tempoPct = chooseSlowTempo(difficulty);
  const soloHand = playingHands.length === 1 ? playingHands[0] : undefined;
  const separateHands = soloHand ? [] : playingHands.filter((hand) => !blockedHands.includes(hand));
  drills.push(
    ...createHandDrills(
      phrase,
      separateHands,
      tempoPct + SEPARATE_TEMPO_GAIN_PCT,
      MIN_HAND_DIFFICULTY * thresholdRatio,
    ),
  );
  const range = chooseSlowRange(phrase, drills);
  const reason = describeSlowDrill(phrase, range, drills, soloHand);
  return [...drills, createExercise(range, 'slow', reason, { hand: soloHand, tempoPct })];
}
