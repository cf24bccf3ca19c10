import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { getStreak } from '@/engine/trainers/round';
import type { Round } from '@/types/trainers';

import { LevelProgress } from './LevelProgress';
import { MissList } from './MissList';
import { ResultGrid } from './ResultGrid';

const PANEL_WIDTHS = { narrow: 156, phone: 190, tablet: 300 };
const LARGE_TEXT_WIDTH_FACTOR = 1.25;

/** The streak and the recurring misses. A tablet adds every result and the level. */
export function RoundPanel({ round }: { round: Round }): ReactElement {
  const { isTablet, isTallTablet, isNarrow, isPortrait, isLargeText } = useLayout();
  const width =
    PANEL_WIDTHS[isTablet ? 'tablet' : isNarrow ? 'narrow' : 'phone'] *
    (isLargeText ? LARGE_TEXT_WIDTH_FACTOR : 1);
  const streak = getStreak(round);
  const sectionStyle = isPortrait && styles.portraitSection;
  return (
    <Card style={[styles.card, isPortrait ? styles.portraitCard : { width }]}>
      <ScrollView
        alwaysBounceVertical={false}
        tabIndex={0}
        contentContainerStyle={[
          styles.content,
          isTablet && styles.tabletContent,
          isTablet && (isLargeText || !isTallTablet) && styles.compactContent,
          isPortrait && styles.portraitContent,
        ]}
      >
        <View accessible aria-label={`Streak ${streak}`} role="img" style={sectionStyle}>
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
  content: { flexGrow: 1, justifyContent: 'space-between', padding: 14 },
  tabletContent: { justifyContent: 'flex-start', gap: Spacing.xl, padding: Spacing.xl },
  compactContent: { gap: Spacing.md, padding: Spacing.lg },
  portraitContent: { flexDirection: 'row', flexWrap: 'wrap' },
  portraitSection: { width: '47%' },
  results: { gap: Spacing.sm },
  level: { marginTop: 'auto', paddingTop: Spacing.lg, borderTopWidth: 1, borderTopColor: Colors.border },
});
