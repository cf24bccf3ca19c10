import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { ScorePill } from '@/components/ui/Pill';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Spacing } from '@/constants/layout';
import { capitalize, formatDay } from '@/engine/progress/progressText';
import type { RecentScore } from '@/types/runs';

const ROW_COUNTS = { phone: 3, tablet: 7 };

export interface RecentScoresProps {
  scores: (RecentScore & { title: string })[];
  currentDate: Date;
  onOpenRun(pieceId: string, runId: string): void;
}

export function RecentScoresCard({ scores, currentDate, onOpenRun }: RecentScoresProps): ReactElement {
  const { isTablet } = useLayout();
  const shownScores = scores.slice(0, ROW_COUNTS[isTablet ? 'tablet' : 'phone']);
  return (
    <Card style={[styles.card, isTablet && styles.tabletCard]}>
      <AppText role="heading" variant={isTablet ? 'section' : 'label'}>
        Recent scores
      </AppText>
      {shownScores.map(({ runId, pieceId, title, mode, startedAt, overall }, index) => {
        const subtitle = `${capitalize(mode)} · ${formatDay(new Date(startedAt), currentDate)}`;
        return (
          <ListRow
            key={runId}
            title={title}
            subtitle={subtitle}
            leading={isTablet && <IconWell icon={mode === 'grade' ? 'award' : 'route'} size={36} />}
            trailing={<ScorePill score={overall} />}
            hasDivider={index > 0}
            isSingleLine
            accessibilityLabel={`${title}, ${subtitle}, score ${overall}`}
            onPress={() => onOpenRun(pieceId, runId)}
            style={!isTablet && styles.row}
          />
        );
      })}
      {shownScores.length === 0 && (
        <View style={styles.empty}>
          <IconWell icon="award" size={44} isRound />
          <AppText variant="caption" color={Colors.secondaryText} isCentered>
            Play a piece in Coach or Grade, and its score appears here.
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: 14, paddingTop: 10, paddingBottom: 2 },
  tabletCard: { paddingHorizontal: Spacing.lg, paddingTop: Spacing.lg, paddingBottom: Spacing.xs },
  row: { minHeight: MIN_TARGET_SIZE + 2, paddingVertical: 2 },
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    paddingVertical: Spacing.md,
  },
});
