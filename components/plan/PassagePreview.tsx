import { type ReactElement, useMemo } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { ScorePreview } from '@/components/score/ScorePreview';
import { Card } from '@/components/ui/Card';
import { useLayout } from '@/components/ui/useLayout';
import { Radius, Spacing } from '@/constants/layout';
import { getPreviewRange } from '@/engine/planning/exercises';
import { describePassageBars } from '@/engine/progress/progressText';
import { sliceExcerpt } from '@/engine/score/barRange';
import type { Passage } from '@/types/plan';
import type { Score } from '@/types/score';

interface PassagePreviewProps {
  score: Score;
  passage: Passage;
  style?: StyleProp<ViewStyle>;
}

export function PassagePreview({ score, passage, style }: PassagePreviewProps): ReactElement {
  const { isTablet } = useLayout();
  const excerpt = useMemo(() => sliceExcerpt(score, getPreviewRange(passage)), [score, passage]);
  return (
    <Card variant="score" style={[styles.card, style]}>
      <ScorePreview
        score={excerpt}
        maxStaffSpace={isTablet ? 9 : undefined}
        accessibilityLabel={`The music of ${describePassageBars(passage, score.bars)}`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: Spacing.xs, paddingHorizontal: Spacing.sm, borderRadius: Radius.control },
});
