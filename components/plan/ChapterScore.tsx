import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { WrappedScore } from '@/components/score/WrappedScore';
import { Card } from '@/components/ui/Card';
import { Radius, Spacing } from '@/constants/layout';
import { getExerciseRange } from '@/engine/planning/exercises';
import { sliceExcerpt } from '@/engine/score/barRange';
import type { Passage } from '@/types/plan';
import type { Score } from '@/types/score';

/** Every bar of a passage, in the remaining height of its parent. */
export function ChapterScore({ score, passage }: { score: Score; passage: Passage }): ReactElement {
  const excerpt = useMemo(() => sliceExcerpt(score, getExerciseRange(passage)), [score, passage]);
  return (
    <Card variant="score" style={styles.card}>
      <WrappedScore score={excerpt} isFingeringVisible={false} isCompact />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, marginBottom: Spacing.lg, borderRadius: Radius.control },
});
