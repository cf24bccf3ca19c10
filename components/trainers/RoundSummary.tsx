import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroCard } from '@/components/ui/HeroCard';
import { Pill } from '@/components/ui/Pill';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { countRightAnswers, getBestStreak } from '@/engine/trainers/round';
import type { Round } from '@/types/trainers';

import { LevelList } from './LevelList';
import { LevelProgress } from './LevelProgress';
import { MissList } from './MissList';
import { ResultGrid } from './ResultGrid';
import { describeRound, LEVEL_RULE_TEXT } from './summaryText';

interface RoundSummaryProps {
  round: Round;
  onStartRound(level: number): void;
  onStartReview(): void;
  onDone(): void;
}

export function RoundSummary({
  round,
  onStartRound,
  onStartReview,
  onDone,
}: RoundSummaryProps): ReactElement {
  const { isTablet, isNarrow, isPortrait, isLargeText } = useLayout();
  const { results, progress, hasOpenedLevel, isReview } = round;
  const nextLevel = hasOpenedLevel ? progress.level : round.level;
  const { title, message } = describeRound(round);
  useAnnouncement(
    results.length > 0 ? `${countRightAnswers(round)} of ${results.length} right. ${title}` : undefined,
  );
  if (results.length === 0) {
    return (
      <EmptyState
        icon="check"
        tone="success"
        title="Nothing to review"
        message="Every miss has been answered right twice."
      >
        <Button label="Start a round" onPress={() => onStartRound(nextLevel)} />
      </EmptyState>
    );
  }

  const isStacked = isPortrait || isLargeText;
  const spacing = { gap: isTablet ? Spacing.lg : 10 };
  const nextLabel = hasOpenedLevel ? `Start level ${nextLevel}` : isReview ? 'Start a round' : 'Next round';
  const cardStyle = [styles.card, isTablet && styles.tabletCard];
  const hero = (
    <HeroCard style={[cardStyle, styles.grow]}>
      <Pill label={`Best streak ${getBestStreak(round)}`} tone="hero" icon="trend" style={styles.pill} />
      <View role="status">
        <View style={styles.score}>
          <AppText variant={isTablet && !isStacked ? 'poster' : 'display'} color={Colors.inverseText}>
            {countRightAnswers(round)}
          </AppText>
          <AppText variant="section" color={Colors.heroSecondaryText}>{`of ${results.length} right`}</AppText>
        </View>
        <AppText role="heading" variant="title" color={Colors.inverseText}>
          {title}
        </AppText>
        <AppText color={Colors.heroSecondaryText}>{message}</AppText>
      </View>
      <View style={styles.actions}>
        <Button
          label={nextLabel}
          icon="play"
          variant="hero"
          onPress={() => onStartRound(nextLevel)}
          style={styles.grow}
        />
        <Button label="Done" variant="heroSecondary" onPress={onDone} />
      </View>
    </HeroCard>
  );
  const answers = (
    <Card style={[cardStyle, !isTablet && styles.grow]}>
      <View style={styles.results}>
        <AppText variant="caption" color={Colors.mutedText}>
          Your answers
        </AppText>
        <ResultGrid round={round} size={isTablet ? 44 : isNarrow ? 27 : 32} />
      </View>
      <View style={styles.misses}>
        <View style={styles.missList}>
          <MissList round={round} />
        </View>
        {progress.missedItems.length > 0 && (
          <Button label="Review misses" variant="secondary" onPress={onStartReview} />
        )}
      </View>
      {!isTablet && (
        <View style={styles.level}>
          <LevelProgress round={round} />
        </View>
      )}
    </Card>
  );
  const levels = (
    <Card style={[cardStyle, styles.grow, { gap: Spacing.sm }]}>
      <View>
        <AppText role="heading" variant="section">
          Levels
        </AppText>
        <AppText variant="caption" color={Colors.mutedText}>
          {LEVEL_RULE_TEXT}
        </AppText>
      </View>
      <View style={styles.grow}>
        <LevelList round={round} selectedLevel={nextLevel} onChoose={onStartRound} />
      </View>
    </Card>
  );

  return (
    <View style={[styles.grow, spacing, !isStacked && styles.row]}>
      <View style={[spacing, !isStacked && styles.heroColumn]}>
        {hero}
        {isTablet && answers}
      </View>
      <View style={isStacked ? styles.grow : isTablet ? styles.heroColumn : styles.detailColumn}>
        {isTablet ? levels : answers}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  heroColumn: { flex: 45 },
  detailColumn: { flex: 55 },
  card: { justifyContent: 'space-between', gap: Spacing.md, padding: Spacing.lg },
  tabletCard: { gap: Spacing.xl, padding: Spacing.xl },
  pill: { alignSelf: 'flex-start' },
  score: { flexDirection: 'row', alignItems: 'baseline', gap: Spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  level: { paddingTop: Spacing.md, borderTopWidth: 1, borderTopColor: Colors.border },
  results: { gap: 6 },
  misses: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: Spacing.sm },
  missList: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
