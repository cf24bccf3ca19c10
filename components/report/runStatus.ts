import { isFlawless } from '@/engine/grading/advice';
import { getScoredHands } from '@/engine/grading/replay';
import { countOutcomes, countScoredNotes, isTimedRun } from '@/engine/grading/runOutcomes';
import { convertToBeatBpm } from '@/engine/score/meter';
import { formatBarRange } from '@/engine/text/barText';
import { formatCount } from '@/engine/text/formatCount';
import type { RunGrade } from '@/types/grading';
import type { GradedRun } from '@/types/runReport';
import type { Run } from '@/types/runs';
import type { Bar } from '@/types/score';

export interface RunStatus {
  badge?: string;
  detail?: string;
}

function describeChange(change: number): string {
  if (change === 0) return 'Same as last run';
  return `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)} on last run`;
}

function describeBest(overall: number, previousBest: number): string {
  if (overall === previousBest) return 'Equal best';
  return overall > previousBest ? 'New best' : `Best ${previousBest}`;
}

function describeRightNotes(grade: RunGrade): string {
  const rightCount = countOutcomes(grade, 'right');
  const wrongCount = countOutcomes(grade, 'wrong');
  const noteCount = countScoredNotes(grade);
  // "7 of 7 notes right" beside a score below 100 would look like a mistake.
  if (rightCount === noteCount && wrongCount > 0)
    return `Every note, plus ${formatCount(wrongCount, 'wrong key')}`;
  // An early or late note has the correct pitch, so "right" alone would suggest wrong keys.
  const outcomeText = countOutcomes(grade, 'early') + countOutcomes(grade, 'late') > 0 ? 'on time' : 'right';
  return `${rightCount.toLocaleString('en-GB')} of ${noteCount.toLocaleString('en-GB')} notes ${outcomeText}`;
}

/** The text beside the score. `storedRun` is absent until the run is saved, and for a run that never is. */
export function getRunStatus(grade: RunGrade, bars: Bar[], storedRun: Run | undefined): RunStatus {
  const isGrade = storedRun?.mode === 'grade';
  const barIndex = grade.stoppedAtBarIndex;
  if (barIndex !== undefined) {
    return {
      badge: `Stopped at ${formatBarRange({ firstBarIndex: barIndex, lastBarIndex: barIndex }, bars)}`,
      detail: isGrade ? 'Not in your best or trend' : describeRightNotes(grade),
    };
  }
  const flawlessBadge = isFlawless(grade) ? 'Flawless' : undefined;
  if (!isGrade) return { badge: flawlessBadge, detail: describeRightNotes(grade) };
  const { comparison } = storedRun;
  if (!comparison) return { badge: flawlessBadge ?? 'First score', detail: describeRightNotes(grade) };
  return {
    badge: flawlessBadge ?? describeBest(grade.overall, comparison.previousBest),
    detail: describeChange(grade.overall - comparison.previousOverall),
  };
}

/** Such as "both hands · 108 bpm". */
export function describeRunSettings({ grade, tempoPct }: GradedRun, bars: Bar[]): string {
  const hands = getScoredHands(grade);
  const handText = hands.length > 1 ? 'both hands' : `${hands[0] === 'L' ? 'left' : 'right'} hand`;
  if (!isTimedRun(grade)) return `${handText} · wait mode`;
  const { quarterBpm, meter } = bars[grade.barRange.firstBarIndex];
  // The piece's tempo may have been changed since the run.
  const beatBpm =
    (convertToBeatBpm(quarterBpm, meter) * grade.conditions.baseQuarterBpm) / bars[0].quarterBpm;
  return `${handText} · ${Math.round((beatBpm * tempoPct) / 100)} bpm`;
}
