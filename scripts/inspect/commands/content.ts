import { PATH_UNITS } from '@/content/path';
import { BUILT_IN_PIECES } from '@/content/pieces';
import { gradeRun } from '@/engine/grading/gradeRun';
import { buildTimeline } from '@/engine/playback/buildTimeline';
import { BOTH_HANDS } from '@/engine/score/hands';
import { simulatePerfectRun } from '@/engine/simulation/simulatePerfectRun';
import { PIANO_RANGE } from '@/engine/theory/pitch';
import type { Hand, Score } from '@/types/score';

import { UsageError } from '../commandLine';

function measureMusic(score: Score, hands: Hand[]): { noteCount: number; perfectRunScore: number | null } {
  const timeline = buildTimeline(score);
  const grade = gradeRun({
    timeline,
    events: simulatePerfectRun(timeline, hands),
    hands,
    inputKind: 'midi',
    capabilities: { pitchRange: PIANO_RANGE },
    baseQuarterBpm: score.bars[0].quarterBpm,
  });
  const notes = timeline.notes.filter(({ role, hand }) => role === 'required' && hands.includes(hand));
  return { noteCount: notes.length, perfectRunScore: grade?.overall ?? null };
}

export function runCommand(args: string[]): void {
  if (args.length > 0) throw new UsageError(`Argument "${args[0]}" is unexpected.`);
  for (const { id, title, getScore } of BUILT_IN_PIECES) {
    console.log(JSON.stringify({ kind: 'piece', id, title, ...measureMusic(getScore(), BOTH_HANDS) }));
  }
  for (const { id, title, exercise } of PATH_UNITS) {
    console.log(
      JSON.stringify({ kind: 'unit', id, title, ...measureMusic(exercise.getScore(), exercise.hands) }),
    );
  }
}
