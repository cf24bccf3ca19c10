import { getPassScore, type UnmetCondition } from '@/engine/planning/passRules';
import { WEAK_BARS_CHAPTER } from '@/engine/planning/planProgress';
import { describePassageBars } from '@/engine/progress/progressText';
import { HAND_NAMES } from '@/engine/score/hands';
import { capitalizeText } from '@/engine/text/capitalizeText';
import type { Chapter, Passage } from '@/types/plan';
import type { Bar } from '@/types/score';

/** "Monday 18 January". */
export const RENEWAL_DATE_FORMAT = 'EEEE d\u00a0MMMM';

/** "Bars 1–8 together", for the list of chapters. */
export function describeChapter({ number, finalPassage }: Chapter, bars: Bar[]): string {
  const barText = describePassageBars(finalPassage, bars);
  if (number === WEAK_BARS_CHAPTER) return `Weak ${barText}`;
  if (finalPassage.scope === 'whole_piece') return 'The whole piece';
  return capitalizeText(finalPassage.scope === 'joining' ? `${barText} together` : barText);
}

export function describeChapterHeading({ number, finalPassage }: Chapter, bars: Bar[]): string {
  const name = number === WEAK_BARS_CHAPTER ? 'From your last grade' : `Chapter ${number}`;
  return `${name} · ${describePassageBars(finalPassage, bars)}`;
}

/** "Bars 5–8 · 60% tempo". */
export function describePassageTerms(passage: Passage, bars: Bar[]): string {
  const terms =
    passage.job === 'as_written' ? `score ${getPassScore(passage)} to pass` : `${passage.tempoPct}% tempo`;
  return `${capitalizeText(describePassageBars(passage, bars))} · ${terms}`;
}

/** A passage without a score was completed by a later one. */
export function describePassedStatus(passage: Passage): string {
  const word = passage.job === 'as_written' ? 'Passed' : 'Done';
  const { bestScore = 0 } = passage;
  return bestScore >= getPassScore(passage) ? `${word} · ${bestScore}` : word;
}

export function describeUnmetCondition(condition: UnmetCondition, passage: Passage): string {
  switch (condition) {
    case 'wait':
      return 'Wait off';
    case 'follow':
      return 'Follow off';
    case 'loop':
      return 'Loop off';
    case 'hands':
      return passage.hand ? `the ${HAND_NAMES[passage.hand]} alone` : 'both hands';
    case 'tempo':
      return `${passage.tempoPct}% tempo or faster`;
    case 'incomplete':
      return 'to play from the first bar to the last';
  }
}
