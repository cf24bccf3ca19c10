import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SCORE_BAND_FILLS } from '@/components/ui/scoreBands';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Radius, Spacing } from '@/constants/layout';
import { COMPONENT_NAMES } from '@/engine/grading/componentNames';
import { getScoreBand } from '@/engine/grading/scoreBands';
import type { ComponentName, RunGrade } from '@/types/grading';

import { COMPONENT_TEXT, getExclusionLabel } from './componentText';

/** At the normal text size. */
const LABEL_WIDTH = 92;
const SCORE_WIDTH = 26;

interface BreakdownCardProps {
  grade: RunGrade;
  selectedComponent?: ComponentName;
  onSelect(name: ComponentName): void;
}

export function BreakdownCard({ grade, selectedComponent, onSelect }: BreakdownCardProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <Card style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {isTablet && (
          <AppText role="heading" variant="section" style={styles.heading}>
            Breakdown
          </AppText>
        )}
        <View role="radiogroup" aria-label="Colour the score by" style={styles.rows}>
          {COMPONENT_NAMES.map((name) => (
            <ComponentRow
              key={name}
              grade={grade}
              name={name}
              isSelected={name === selectedComponent}
              onPress={() => onSelect(name)}
            />
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

interface ComponentRowProps {
  grade: RunGrade;
  name: ComponentName;
  isSelected: boolean;
  onPress(): void;
}

function ComponentRow({ grade, name, isSelected, onPress }: ComponentRowProps): ReactElement {
  const { isLargeText, isTablet, isPortrait, fontScale } = useLayout();
  const isStacked = isLargeText && (!isTablet || isPortrait);
  const { label } = COMPONENT_TEXT[name];
  const score = grade.components[name];
  const exclusionLabel = getExclusionLabel(name, grade.exclusions[name]);
  const unselectedColor = score === null ? Colors.mutedText : Colors.text;
  const color = isSelected ? Colors.primary : unselectedColor;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${label}, ${score ?? exclusionLabel}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        isTablet && styles.tabletRow,
        isStacked && styles.stackedRow,
        (pressed || isSelected) && styles.selectedRow,
      ]}
    >
      <AppText variant="captionStrong" color={color} style={!isStacked && { width: LABEL_WIDTH * fontScale }}>
        {label}
      </AppText>
      {score === null ? (
        <AppText variant="caption" color={Colors.mutedText} style={styles.exclusion}>
          {exclusionLabel}
        </AppText>
      ) : (
        <View style={styles.value}>
          <ProgressBar
            fraction={score / 100}
            color={SCORE_BAND_FILLS[getScoreBand(score)]}
            style={styles.bar}
          />
          <AppText
            variant="bodyStrong"
            color={color}
            style={[styles.score, { minWidth: SCORE_WIDTH * fontScale }]}
          >
            {score}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  content: { flexGrow: 1, paddingHorizontal: Spacing.xs, paddingTop: 2 },
  rows: { flexGrow: 1 },
  heading: { paddingHorizontal: Spacing.md, paddingTop: 10, paddingBottom: Spacing.xs },
  row: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.control,
  },
  tabletRow: { paddingHorizontal: Spacing.md },
  selectedRow: { backgroundColor: Colors.primaryTint },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch' },
  value: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: Spacing.xs },
  exclusion: { flexShrink: 1 },
  bar: { flex: 1 },
  score: { textAlign: 'right' },
});
