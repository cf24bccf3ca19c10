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

import type { ScoreRow } from './scoreRows';

const ROW_COUNTS = { phone: 3, portraitTablet: 5, tablet: 7 };

interface RecentScoresCardProps {
  rows: ScoreRow[];
  /** Omits the icon of the empty state. */
  isCompact: boolean;
  onOpen(row: ScoreRow): void;
}

export function RecentScoresCard({ rows, isCompact, onOpen }: RecentScoresCardProps): ReactElement {
  const { isTablet, isPortrait, isLargeText } = useLayout();
  const tabletRowCount = isPortrait ? ROW_COUNTS.portraitTablet : ROW_COUNTS.tablet;
  const maxRowCount = isTablet ? tabletRowCount : ROW_COUNTS.phone;
  const isEmpty = rows.length === 0;
  return (
    <Card style={[styles.card, isTablet && styles.tabletCard]}>
      <AppText role="heading" variant={isTablet ? 'section' : 'label'}>
        Recent scores
      </AppText>
      {rows.slice(0, maxRowCount).map((row, index) => (
        <ListRow
          key={index}
          title={row.title}
          subtitle={row.subtitle}
          leading={isTablet && !isLargeText && <IconWell icon={row.icon} size={36} />}
          trailing={<ScorePill score={row.overall} />}
          hasDivider={index > 0}
          isSingleLine
          accessibilityLabel={`${row.title}, ${row.subtitle}, score ${row.overall}`}
          onPress={() => onOpen(row)}
          style={!isTablet && styles.row}
        />
      ))}
      {(isEmpty || (isTablet && rows.length < maxRowCount / 2)) && (
        <View style={[styles.empty, isCompact && styles.compactEmpty]}>
          {!isCompact && <IconWell icon="award" size={44} isRound />}
          <AppText variant="caption" color={Colors.secondaryText} isCentered>
            {isEmpty
              ? 'Your scores from Grade, Coach and the path appear here.'
              : 'More appear here as you play.'}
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
  compactEmpty: { paddingVertical: Spacing.xs },
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    paddingVertical: Spacing.md,
  },
});
