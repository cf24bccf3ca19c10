import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import type { PathChapter } from '@/types/path';

import type { MapUnitsProps } from './mapModel';
import { formatChapterTitle } from './pathText';
import { UnitList } from './UnitList';
import { UnitTrail } from './UnitTrail';

interface ChapterCardProps extends MapUnitsProps {
  chapter: PathChapter;
  onSkip(): void;
  onTestOut(): void;
}

/** Larger labels would overlap, so the units are then listed in rows. */
const MAX_TRAIL_FONT_SCALE = 1.15;

export function ChapterCard({ chapter, onSkip, onTestOut, ...unitsProps }: ChapterCardProps): ReactElement {
  const { isTablet, isTallTablet, isPortrait, isLargeText, fontScale } = useLayout();
  const hasTrail = fontScale <= MAX_TRAIL_FONT_SCALE;
  const statuses = unitsProps.mapUnits.map(({ status }) => status);
  return (
    <Card style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, isTablet && styles.tabletContent]}
      >
        <View style={styles.heading}>
          <View style={[styles.titles, isLargeText && styles.ownRow]}>
            <AppText role="heading" variant="section">
              {formatChapterTitle(chapter)}
            </AppText>
            <AppText variant="caption" color={Colors.mutedText}>
              {chapter.summary}
            </AppText>
          </View>
          {statuses.includes('locked') && <Button label="Skip to…" variant="text" onPress={onSkip} />}
          {statuses.every((status) => status === 'passed') ? (
            <Pill label="Chapter passed" tone="success" icon="check" isLarge />
          ) : (
            <Button label="Test out" icon="award" variant="secondary" onPress={onTestOut} />
          )}
        </View>
        {hasTrail && (
          <View
            style={[isTablet ? styles.tabletTrail : styles.trail, isTallTablet && styles.tallTabletTrail]}
          >
            <UnitTrail {...unitsProps} />
          </View>
        )}
        {(isTablet || !hasTrail) && <UnitList {...unitsProps} hasTwoColumns={!isLargeText && !isPortrait} />}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
  content: { flexGrow: 1, paddingHorizontal: Spacing.lg, paddingTop: Spacing.md, paddingBottom: Spacing.xs },
  tabletContent: { paddingHorizontal: Spacing.xl, paddingTop: 20 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: Spacing.sm },
  titles: { flexGrow: 1, flexBasis: 0 },
  ownRow: { flexBasis: '100%' },
  trail: { flexGrow: 1, justifyContent: 'center' },
  tabletTrail: { paddingTop: Spacing.lg },
  tallTabletTrail: { paddingTop: 36, paddingBottom: 36 },
});
