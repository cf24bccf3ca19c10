import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { Pill } from '@/components/ui/Pill';
import { useScreenPadding } from '@/components/ui/Screen';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { listChapters } from '@/engine/planning/planProgress';
import { formatCount } from '@/engine/text/formatCount';
import type { Plan } from '@/types/plan';
import type { Score } from '@/types/score';

import { ChapterOutline } from './ChapterOutline';
import { JobSummary } from './JobSummary';
import { PassagePreview } from './PassagePreview';
import { LOOP_FALLBACK } from './planText';

/** "Monday 18 January". */
const RENEWAL_DATE_FORMAT = 'EEEE d\u00a0MMMM';

interface PlanDraftViewProps {
  draft: Plan;
  score: Score;
  /** The weekly quota is consumed, so the draft cannot be stored before `renewalDate`. */
  isLocked: boolean;
  renewalDate: Date;
  isSaving: boolean;
  onSave(): void;
  onPlayWithLoop(): void;
}

/** A plan that is not stored yet, with its effect on the weekly quota. */
export function PlanDraftView(props: PlanDraftViewProps): ReactElement {
  const { draft, score, isLocked, renewalDate, isSaving, onSave, onPlayWithLoop } = props;
  const { isTablet, isPortrait, isLargePhoneText } = useLayout();
  const { bottom } = useScreenPadding();
  const gap = isTablet ? Spacing.lg : 10;
  const chapters = listChapters(draft);
  const dateText = format(renewalDate, RENEWAL_DATE_FORMAT);
  const sizeText = [formatCount(chapters.length, 'chapter'), formatCount(draft.passages.length, 'passage')]
    .map((text) => text.replace(' ', '\u00a0'))
    .join(', ');
  const isSingleColumn = isPortrait || isLargePhoneText;

  const hero = (
    <HeroCard style={[styles.hero, isTablet && styles.tabletHero]}>
      <View style={styles.heading}>
        <Pill label={isLocked ? 'One new plan a week' : 'Plan preview'} tone="hero" style={styles.pill} />
        <AppText role="heading" variant="title" color={Colors.inverseText}>
          {isLocked ? 'This week’s plan is used' : sizeText}
        </AppText>
        <AppText color={Colors.heroSecondaryText}>
          {isLocked
            ? `You can make this one on ${dateText}. ${LOOP_FALLBACK}`
            : `This uses your one new plan for the week. The next comes on ${dateText}.`}
        </AppText>
      </View>
      {!isLargePhoneText && (
        <PassagePreview
          score={score}
          passage={chapters[0].finalPassage}
          style={[styles.preview, isTablet && styles.tabletPreview]}
        />
      )}
      {isLocked ? (
        <Button label="Play with loop" icon="loop" variant="hero" onPress={onPlayWithLoop} />
      ) : (
        <Button label="Make this plan" icon="route" variant="hero" isBusy={isSaving} onPress={onSave} />
      )}
    </HeroCard>
  );
  const jobSummary = <JobSummary passages={draft.passages} />;
  const outline = <ChapterOutline chapters={chapters} bars={score.bars} />;
  const mainColumn = (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.fill}
      contentContainerStyle={[styles.column, { gap, paddingBottom: bottom }]}
    >
      {hero}
      {isTablet && jobSummary}
      {isSingleColumn && <Card style={styles.outlineCard}>{outline}</Card>}
    </ScrollView>
  );
  if (isSingleColumn) return mainColumn;
  return (
    <View style={[styles.fill, styles.row, { gap }]}>
      {mainColumn}
      <Card style={[styles.fill, styles.outlineCard, { marginBottom: bottom }]}>
        <ScrollView alwaysBounceVertical={false} tabIndex={0}>
          {outline}
        </ScrollView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  column: { flexGrow: 1 },
  hero: { flexGrow: 1, justifyContent: 'space-between', gap: Spacing.sm, boxShadow: 'none' },
  tabletHero: { padding: Spacing.xl, gap: Spacing.lg },
  heading: { gap: Spacing.xs },
  pill: { alignSelf: 'flex-start' },
  preview: { flexGrow: 1, minHeight: 96 },
  tabletPreview: { minHeight: 190 },
  outlineCard: { padding: 0, overflow: 'hidden' },
});
