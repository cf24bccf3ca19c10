import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScorePreview } from '@/components/score/ScorePreview';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconWell } from '@/components/ui/IconWell';
import { Pill } from '@/components/ui/Pill';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Radius, Spacing } from '@/constants/layout';
import { SIGHT_READING_LEVELS } from '@/engine/sightReading/levels';
import type { Score } from '@/types/score';

import { describeKeys, HAND_TEXTS } from './pieceText';

interface LevelPickerViewProps {
  level: number;
  /** Pieces of the chosen level. Only a tall tablet shows more than the first. */
  examples: Score[];
  onSelect(level: number): void;
}

export function LevelPickerView({ level, examples, onSelect }: LevelPickerViewProps): ReactElement {
  const { isTablet, isTallTablet, isPortrait, isLargeText, isLargePhoneText } = useLayout();
  const isStacked = isPortrait || isLargePhoneText;
  const hasSummaries = isTallTablet && !isLargeText;
  const rules = SIGHT_READING_LEVELS[level - 1];
  const spacing = { gap: isTablet ? Spacing.lg : Spacing.sm };
  return (
    <View style={[styles.grow, !isStacked && styles.row, { gap: isTablet ? Spacing.lg : Spacing.md }]}>
      <View style={[spacing, !isStacked && styles.listColumn]}>
        {SIGHT_READING_LEVELS.map(({ title, summary }, index) => {
          const isSelected = index + 1 === level;
          return (
            <Card
              key={title}
              isSelected={isSelected}
              accessibilityLabel={`Level ${index + 1}, ${title}${isSelected ? ', selected' : ''}`}
              onPress={() => onSelect(index + 1)}
              style={[styles.levelCard, isTablet && styles.tabletLevelCard]}
            >
              <IconWell
                text={String(index + 1)}
                tone={isSelected ? 'solid' : 'primary'}
                size={isTablet ? 44 : 36}
              />
              <View style={styles.fill}>
                <AppText variant={isTablet ? 'section' : 'label'}>{title}</AppText>
                {(hasSummaries || (isStacked && isSelected)) && (
                  <AppText variant="caption" color={Colors.mutedText}>
                    {summary}
                  </AppText>
                )}
              </View>
            </Card>
          );
        })}
      </View>
      <Card style={[spacing, isStacked ? styles.grow : styles.detailColumn, isTablet && styles.tabletDetail]}>
        <View style={styles.heading}>
          <AppText
            role="heading"
            variant={isTablet ? 'title' : 'section'}
          >{`Level ${level}: ${rules.title}`}</AppText>
          <AppText variant={isTablet ? 'body' : 'caption'} color={Colors.secondaryText}>
            {rules.summary}
          </AppText>
        </View>
        {examples.slice(0, isTallTablet ? undefined : 1).map((example, index) => (
          <Card key={index} variant="score" style={styles.example}>
            <AppText aria-hidden variant="small" color={Colors.mutedText} style={styles.exampleLabel}>
              Example
            </AppText>
            <ScorePreview
              score={example}
              maxStaffSpace={isTablet ? 8 : 7}
              accessibilityLabel={`An example of level ${level}`}
            />
          </Card>
        ))}
        <View style={styles.pills}>
          <Pill label={describeKeys(rules)} tone="neutral" />
          <Pill label={HAND_TEXTS[rules.hands]} tone="neutral" />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  listColumn: { flex: 34 },
  detailColumn: { flex: 66 },
  levelCard: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: Radius.row,
  },
  tabletLevelCard: { gap: Spacing.lg, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.md },
  tabletDetail: { padding: Spacing.xl },
  heading: { paddingHorizontal: Spacing.xs },
  example: { flexGrow: 1, minHeight: 140, paddingVertical: 0, borderRadius: Radius.control },
  exampleLabel: { paddingTop: 6 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.xs },
});
