import { computeMedian } from '@/engine/math/statistics';
import { describePassageBars } from '@/engine/progress/progressText';
import { drainTask } from '@/engine/tasks/runTask';
import type { Exercise, PlanOutline } from '@/types/plan';
import type { BarRange, Score } from '@/types/score';
import type { Task } from '@/types/task';

import { analyzeBars, type BarAnalysis } from './analyzeBars';
import { findBoundaries } from './boundaries';
import { chooseDrills, listNewBars } from './drills';
import { createExercise, getExerciseRange } from './exercises';
import { findJoins, type Join } from './joins';
import { findPhrases, sliceBars } from './phrases';
import { isPlayable } from './playability';

const MAX_SHORT_ENDING_BAR_COUNT = 2;

function describeRepetition(score: Score, phrase: BarAnalysis[], bars: BarAnalysis[]): string {
  const sourceIndex = phrase[0].firstOccurrence.both;
  const isOneSource = phrase.every(
    ({ firstOccurrence }, offset) => firstOccurrence.both === bars[sourceIndex + offset].firstOccurrence.both,
  );
  if (!isOneSource) return 'You have played each of these bars already.';
  const source = { startBar: sourceIndex + 1, endBar: sourceIndex + phrase.length };
  return `The same music as ${describePassageBars(source, score.bars)}.`;
}

/** A short last ending is practised from the phrase that leads into it, skipping the earlier ending. */
function isShortEnding(phrase: BarAnalysis[], previousPhrase: BarAnalysis[]): boolean {
  if (previousPhrase[0].bar.volta || !previousPhrase.at(-1)?.bar.volta) return false;
  return phrase.length <= MAX_SHORT_ENDING_BAR_COUNT && phrase.every(({ bar }) => bar.volta);
}

function createPhraseChapter(
  score: Score,
  bars: BarAnalysis[],
  [previousRange, range]: [BarRange | undefined, BarRange],
  typicalDifficulty: number,
): Exercise[] {
  const phrase = sliceBars(bars, range);
  if (previousRange && isShortEnding(phrase, sliceBars(bars, previousRange))) {
    const extendedRange = { ...range, firstBarIndex: previousRange.firstBarIndex };
    const reason = 'The same phrase again, this time with the second ending.';
    return [createExercise(extendedRange, 'as_written', reason)];
  }
  if (listNewBars(phrase, 'both').length === 0) {
    return [createExercise(range, 'as_written', describeRepetition(score, phrase, bars))];
  }
  const drills = chooseDrills(phrase, typicalDifficulty, previousRange === undefined);
  const reason =
    drills.length > 0 ? 'Now play it as written, at full tempo.' : 'No drills needed: play it as written.';
  return [...drills, createExercise(range, 'as_written', reason)];
}

function createJoiningExercise(score: Score, phrases: BarRange[], join: Join): Exercise {
  const { firstPhraseIndex, lastPhraseIndex, isSection } = join;
  const range = { ...phrases[firstPhraseIndex], lastBarIndex: phrases[lastPhraseIndex].lastBarIndex };
  if (lastPhraseIndex - firstPhraseIndex + 1 === phrases.length) {
    const repeats = score.playOrder.length > score.bars.length ? ', with its repeats' : '';
    return createExercise(range, 'as_written', `Perform it from start to finish${repeats}.`, {
      scope: 'whole_piece',
    });
  }
  const joinBar = score.bars[phrases[lastPhraseIndex].firstBarIndex];
  const phraseReason =
    lastPhraseIndex - firstPhraseIndex === 1
      ? `Join the two phrases, with no pause before bar ${joinBar.number}.`
      : 'Join the phrases that you have learned, without stopping.';
  const reason = isSection ? 'Play the whole section without stopping.' : phraseReason;
  return createExercise(range, 'as_written', reason, { scope: 'joining' });
}

/** True when `join` starts where `previousChapter` does, or has only bars that occur earlier in the piece. */
function isRedundantJoin(join: Exercise, previousChapter: Exercise[], bars: BarAnalysis[]): boolean {
  if (join.scope === 'whole_piece') return false;
  const hasNewBars = listNewBars(sliceBars(bars, getExerciseRange(join)), 'both').length > 0;
  return !hasNewBars || join.startBar === previousChapter[previousChapter.length - 1].startBar;
}

/** Reads the whole score and returns the chapters in the order that they are practised. */
export function* preparePlanOutline(score: Score): Task<PlanOutline> {
  const bars = yield* analyzeBars(score.bars);
  const soundingBars = bars.filter(({ hasNotes }) => hasNotes);
  if (soundingBars.length === 0) return { failureReason: 'no_notes' };
  if (!(yield* isPlayable(soundingBars))) return { failureReason: 'too_complex' };

  const typicalDifficulty = computeMedian(soundingBars.map(({ difficulty }) => difficulty.total));
  const boundaries = findBoundaries(bars);
  yield;
  const phrases = findPhrases(bars, boundaries);
  const joins = findJoins(phrases, boundaries);
  const chapters: Exercise[][] = [];
  for (const [phraseIndex, range] of phrases.entries()) {
    yield;
    const chapter = createPhraseChapter(score, bars, [phrases[phraseIndex - 1], range], typicalDifficulty);
    const joiningExercises = joins
      .filter(({ lastPhraseIndex }) => lastPhraseIndex === phraseIndex)
      .map((join) => createJoiningExercise(score, phrases, join))
      .filter((exercise) => !isRedundantJoin(exercise, chapter, bars));
    chapters.push(chapter, ...joiningExercises.map((exercise) => [exercise]));
  }
  return { chapters };
}

export function outlinePlan(score: Score): PlanOutline {
  return drainTask(preparePlanOutline(score));
}
