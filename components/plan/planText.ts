import { getPassScore, type UnmetCondition } from '@/engine/planning/passRules';
import { WEAK_BARS_CHAPTER } from '@/engine/planning/planProgress';
import { describePassageBars } from '@/engine/progress/progressText';
import { HAND_NAMES } from '@/engine/score/hands';
import { capitalizeText } from '@/engine/text/capitalizeText';
import type { Chapter, Passage } from '@/types/plan';
import type { Bar } from '@/types/score';

export const LOOP_FALLBACK = 'Practise in Play mode with loop.';

function describeChapterBars(finalPassage: Passage, bars: Bar[]): string {
  if (finalPassage.scope === 'whole_piece') return 'the whole piece';
  const barText = describePassageBars(finalPassage, bars);
  return finalPassage.scope === 'joining' ? `${barText} together` : barText;
}

/** "Bars 1–8 together", for the list of chapters. */
export function describeChapter({ number, finalPassage }: Chapter, bars: Bar[]): string {
  const barText = describeChapterBars(finalPassage, bars);
  return number === WEAK_BARS_CHAPTER ? `Weak ${barText}` : capitalizeText(barText);
}

export function describeChapterHeading(chapter: Chapter, bars: Bar[]): string {
  if (chapter.number === WEAK_BARS_CHAPTER) return describeChapter(chapter, bars);
  return `Chapter ${chapter.number} · ${describeChapterBars(chapter.finalPassage, bars)}`;
}

/** "Bars 5–8 · 60% tempo". */
export function describePassageTarget(passage: Passage, bars: Bar[]): string {
  const target =
    passage.job === 'as_written' ? `score ${getPassScore(passage)} to pass` : `${passage.tempoPct}% tempo`;
  return `${capitalizeText(describePassageBars(passage, bars))} · ${target}`;
}

/** A passage without a score was completed by a later one. */
export function describePassedStatus(passage: Passage): string {
  const statusText = passage.job === 'as_written' ? 'Passed' : 'Done';
  const { bestScore = 0 } = passage;
  return bestScore >= getPassScore(passage) ? `${statusText} · ${bestScore}` : statusText;
}

export function describeUnmetCondition(condition: UnmetCondition, passage: Passage): string {
  switch (condition) {
    case 'wait':
      return 'Wait turned off';
    case 'follow':
      return 'Follow turned off';
    case 'loop':
      return 'Loop turned off';
    case 'hands':
      return passage.hand ? `the ${HAND_NAMES[passage.hand]} alone` : 'both hands';
    case 'tempo':
      return `${passage.tempoPct}% tempo or faster`;
    case 'incomplete':
      return 'to play from the first bar to the last';
  }
}
