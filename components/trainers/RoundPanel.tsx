import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { listMissLabels } from '@/engine/trainers/reviewText';
import { getStreak } from '@/engine/trainers/round';
import type { Round } from '@/types/trainers';

import { LevelProgress } from './LevelProgress';
import { MissList } from './MissList';
import { ResultGrid } from './ResultGrid';

const PANEL_WIDTHS = { narrow: 156, phone: 190, tablet: 300 };
const LARGE_TEXT_WIDTH_FACTOR = 1.25;
/** With more misses than this, a phone puts the streak on one line to make room for them. */
const MAX_MISS_COUNT_BELOW_STREAK = 2;

/** The streak and the recurring misses. A tablet adds every result and the level. */
export function RoundPanel({ round }: { round: Round }): ReactElement {
  const { isTablet, isTallTablet, isNarrow, isPortrait, isLargeText } = useLayout();
  const width =
    PANEL_WIDTHS[isTablet ? 'tablet' : isNarrow ? 'narrow' : 'phone'] *
    (isLargeText ? LARGE_TEXT_WIDTH_FACTOR : 1);
  const streak = getStreak(round);
  const isStreakInline = !isTablet && listMissLabels(round).length > MAX_MISS_COUNT_BELOW_STREAK;
  const sectionStyle = isPortrait && styles.portraitSection;
  return (
    <Card style={[styles.card, isPortrait ? styles.portraitCard : { width }]}>
      <ScrollView
        alwaysBounceVertical={false}
        tabIndex={0}
        contentContainerStyle={[
          styles.content,
          isTablet ? styles.tabletContent : styles.phoneContent,
          isTablet && (isLargeText || !isTallTablet) && styles.compactContent,
          isPortrait && styles.portraitContent,
        ]}
      >
        <View
          accessible
          aria-label={`Streak ${streak}`}
          role="img"
          style={isStreakInline ? styles.inlineStreak : sectionStyle}
        >
          <AppText variant="caption" color={Colors.mutedText}>
            Streak
          </AppText>
          <AppText variant={isTablet ? 'display' : 'figure'} color={Colors.primary}>
            {streak}
          </AppText>
        </View>
        {isTablet && !isLargeText && (
          <View style={[styles.results, sectionStyle]}>
            <AppText variant="caption" color={Colors.mutedText}>
              This round
            </AppText>
            <ResultGrid round={round} size={21} />
          </View>
        )}
        <View style={sectionStyle}>
          <MissList round={round} />
        </View>
        {isTablet && !round.isReview && (
          <View style={isPortrait ? styles.portraitSection : styles.level}>
            <LevelProgress round={round} />
          </View>
        )}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  portraitCard: { maxHeight: '35%' },
  content: { flexGrow: 1 },
  phoneContent: {
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingTop: Spacing.md,
    paddingBottom: 10,
  },
  inlineStreak: {
    marginTop: -Spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  tabletContent: { gap: Spacing.xl, padding: Spacing.xl },
  compactContent: { gap: Spacing.md, padding: Spacing.lg },
  portraitContent: { flexDirection: 'row', flexWrap: 'wrap' },
  portraitSection: { width: '47%' },
  results: { gap: Spacing.sm },
  level: { marginTop: 'auto', paddingTop: Spacing.lg, borderTopWidth: 1, borderTopColor: Colors.border },
});
