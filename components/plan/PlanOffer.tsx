import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { FontScaleContext, useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { listChapters } from '@/engine/planning/planProgress';
import { formatCount } from '@/engine/text/formatCount';
import type { Plan } from '@/types/plan';
import type { Score } from '@/types/score';

import { JobSummary } from './JobSummary';
import { PassagePreview } from './PassagePreview';
import { describeChapter, RENEWAL_DATE_FORMAT } from './planText';

const MAX_BUTTON_FONT_SCALE = 1.3;

interface PlanOfferProps {
  draft: Plan;
  score: Score;
  renewalDate: Date;
  isSaving: boolean;
  onAccept(): void;
}

/** Shows what the plan would hold, and what it costs, before the week's plan is spent. */
export function PlanOffer({ draft, score, renewalDate, isSaving, onAccept }: PlanOfferProps): ReactElement {
  const { isTablet, isPortrait, isLargeText, fontScale } = useLayout();
  const hasRoomForDetail = isTablet || !isLargeText;
  const chapters = listChapters(draft);
  const shownChapters = chapters.slice(0, isTablet ? 8 : 3);
  const hiddenCount = chapters.length - shownChapters.length;
  return (
    <View style={[styles.fill, !isPortrait && styles.row, { gap: isTablet ? Spacing.lg : 10 }]}>
      <View style={[styles.fill, { gap: Spacing.lg }]}>
        <HeroCard style={[styles.fill, styles.hero, isTablet && styles.tabletHero]}>
          <ScrollView alwaysBounceVertical={false} tabIndex={0} contentContainerStyle={styles.heroContent}>
            <Pill label="One new plan a week" icon="calendar" tone="hero" style={styles.pill} />
            <AppText role="heading" variant="title" color={Colors.inverseText}>
              {`${formatCount(chapters.length, 'chapter')}, ${formatCount(draft.passages.length, 'passage')}`}
            </AppText>
            <AppText color={Colors.heroSecondaryText}>
              {`This uses your one new plan for the week. The next comes on ${format(renewalDate, RENEWAL_DATE_FORMAT)}.`}
            </AppText>
            {hasRoomForDetail && (
              <PassagePreview score={score} passage={chapters[0].finalPassage} style={styles.preview} />
            )}
          </ScrollView>
          <FontScaleContext value={Math.min(fontScale, MAX_BUTTON_FONT_SCALE)}>
            <Button label="Make this plan" icon="route" variant="hero" isBusy={isSaving} onPress={onAccept} />
          </FontScaleContext>
        </HeroCard>
        {isTablet && !isPortrait && !isLargeText && <JobSummary passages={draft.passages} />}
      </View>
      {hasRoomForDetail && (
        <Card style={[styles.fill, styles.outline]}>
          <ScrollView
            alwaysBounceVertical={false}
            tabIndex={0}
            contentContainerStyle={isTablet ? styles.tabletOutlineContent : styles.outlineContent}
          >
            <AppText role="heading" variant="section">
              How it starts
            </AppText>
            {shownChapters.map((chapter, index) => (
              <ListRow
                key={chapter.number}
                title={describeChapter(chapter, score.bars)}
                subtitle={chapter.passages[0].reason}
                leading={<IconWell text={String(chapter.number)} />}
                hasDivider={index > 0}
                style={isTablet && styles.tabletRow}
              />
            ))}
            {hiddenCount > 0 && (
              <AppText variant="caption" color={Colors.mutedText}>
                {`Then ${formatCount(hiddenCount, 'more chapter')}, up to the whole piece.`}
              </AppText>
            )}
          </ScrollView>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  hero: { gap: 10 },
  tabletHero: { padding: Spacing.xl, gap: Spacing.lg },
  heroContent: { flexGrow: 1, gap: Spacing.xs },
  pill: { alignSelf: 'flex-start' },
  preview: { flexGrow: 1, minHeight: 96, marginTop: Spacing.xs },
  outline: { padding: 0, overflow: 'hidden' },
  outlineContent: { paddingHorizontal: Spacing.lg, paddingVertical: Spacing.md },
  tabletOutlineContent: { padding: Spacing.xl },
  tabletRow: { minHeight: 72 },
});
