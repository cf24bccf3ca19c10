import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Radius, Spacing } from '@/constants/layout';

interface ChoiceTilesProps {
  choices: string[];
  /** Set once the question has been answered. */
  rightChoice?: string;
  wrongChoice?: string;
  onChoose(choice: string): void;
}

const TILE_STYLES = {
  open: {
    fill: Colors.card,
    border: Colors.primaryBorder,
    foreground: Colors.text,
    icon: undefined,
    suffix: '',
  },
  unused: {
    fill: Colors.card,
    border: Colors.border,
    foreground: Colors.mutedText,
    icon: undefined,
    suffix: '',
  },
  right: {
    fill: Colors.rightTint,
    border: Colors.right,
    foreground: Colors.rightText,
    icon: 'check',
    suffix: ', right answer',
  },
  wrong: {
    fill: Colors.missedTint,
    border: Colors.missed,
    foreground: Colors.missedText,
    icon: 'close',
    suffix: ', wrong answer',
  },
} as const;

/** Four choices form a square. Three are too wide for one row on a phone. */
function groupChoices(choices: string[], isTablet: boolean): string[][] {
  if (choices.length === 4) return [choices.slice(0, 2), choices.slice(2)];
  return isTablet || choices.length === 2 ? [choices] : choices.map((choice) => [choice]);
}

export function ChoiceTiles({ choices, rightChoice, wrongChoice, onChoose }: ChoiceTilesProps): ReactElement {
  const { isTablet, isNarrow, isLargeText, isLargePhoneText } = useLayout();
  const hasCornerIcon = isLargePhoneText;
  const phoneVariant = isLargeText ? 'captionStrong' : isNarrow ? 'bodyStrong' : 'label';

  function renderTile(choice: string): ReactElement {
    const answeredState = choice === rightChoice ? 'right' : choice === wrongChoice ? 'wrong' : 'unused';
    const { fill, border, foreground, icon, suffix } = TILE_STYLES[rightChoice ? answeredState : 'open'];
    return (
      <Pressable
        key={choice}
        role="button"
        aria-label={choice + suffix}
        onPress={() => onChoose(choice)}
        style={({ pressed }) => [
          styles.tile,
          { backgroundColor: pressed ? Colors.primaryTint : fill, borderColor: border },
        ]}
      >
        {icon && (
          <View style={hasCornerIcon && styles.cornerIcon}>
            <Icon name={icon} size={16} color={foreground} />
          </View>
        )}
        <AppText
          variant={isTablet ? 'section' : phoneVariant}
          color={foreground}
          isCentered
          style={styles.label}
        >
          {choice}
        </AppText>
      </Pressable>
    );
  }

  return (
    <View style={isTablet ? styles.tabletGrid : styles.phoneGrid}>
      {groupChoices(choices, isTablet).map((rowChoices) => (
        <View key={rowChoices[0]} style={[styles.row, isTablet ? styles.tabletRow : styles.phoneRow]}>
          {rowChoices.map(renderTile)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  phoneGrid: { flex: 1, justifyContent: 'center', gap: 6, paddingVertical: Spacing.xs },
  tabletGrid: { gap: Spacing.md },
  row: { flexDirection: 'row' },
  phoneRow: { flex: 1, minHeight: MIN_TARGET_SIZE, maxHeight: 88, gap: 6 },
  tabletRow: { minHeight: 68, gap: Spacing.md },
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
    paddingHorizontal: Spacing.xs,
    borderWidth: 1.5,
    borderRadius: Radius.control,
  },
  cornerIcon: { position: 'absolute', top: 3, left: 3 },
  label: { flexShrink: 1 },
});
