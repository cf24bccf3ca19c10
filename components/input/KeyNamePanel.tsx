import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { MAX_VELOCITY } from '@/engine/input/midiValues';
import { formatPitch, MIDDLE_C_PITCH } from '@/engine/theory/pitch';
import type { KeyPress } from '@/types/inputChoice';

import { PressedNoteStaff } from './PressedNoteStaff';

export interface KeyNamePanelProps {
  /** The latest presses, oldest first. */
  presses: readonly KeyPress[];
  isKeyboardConnected: boolean;
  actionLabel: string;
  onAction(): void;
}

function describePitch(pitch: number): string {
  if (pitch === MIDDLE_C_PITCH) return 'Middle C';
  return pitch > MIDDLE_C_PITCH ? 'Above middle C' : 'Below middle C';
}

export function describeVelocity({ velocity }: KeyPress): string {
  return velocity === undefined ? 'On-screen key' : `Velocity ${velocity}`;
}

/** Names each key as it is pressed, which shows that the input works. */
export function KeyNamePanel({
  presses,
  isKeyboardConnected,
  actionLabel,
  onAction,
}: KeyNamePanelProps): ReactElement {
  const { isTablet } = useLayout();
  const textStyle = isTablet ? styles.tabletText : styles.phoneText;
  const lastPress = presses.at(-1);
  return (
    <HeroCard style={[styles.card, isTablet && styles.tabletCard]}>
      <Pill label={lastPress ? 'You played' : 'Try it'} tone="hero" style={styles.pill} />
      {lastPress ? (
        <View testID="key-name-panel" style={[styles.press, textStyle]}>
          <AppText variant="display" color={Colors.inverseText}>
            {formatPitch(lastPress.pitch)}
          </AppText>
          <View style={styles.details}>
            <AppText variant="label" color={Colors.inverseText}>
              {describePitch(lastPress.pitch)}
            </AppText>
            <AppText variant="caption" color={Colors.heroSecondaryText}>
              {describeVelocity(lastPress)}
            </AppText>
            {lastPress.velocity !== undefined && (
              <ProgressBar fraction={lastPress.velocity / MAX_VELOCITY} isOnHero />
            )}
          </View>
        </View>
      ) : (
        <View style={[styles.prompt, textStyle]}>
          <AppText variant="title" color={Colors.inverseText}>
            Press any key
          </AppText>
          <AppText color={Colors.heroSecondaryText}>
            {isKeyboardConnected
              ? 'Play your keyboard to see each note’s name.'
              : 'Touch a key below to see its name.'}
          </AppText>
        </View>
      )}
      {isTablet && <PressedNoteStaff presses={presses} />}
      <Button label={actionLabel} variant="hero" onPress={onAction} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-between' },
  pill: { alignSelf: 'flex-start' },
  tabletCard: { gap: Spacing.md },
  phoneText: { flex: 1 },
  // As tall as a key's name, so that the staff keeps its size at the first press.
  tabletText: { minHeight: 76 },
  press: { flexDirection: 'row', alignItems: 'center', gap: Spacing.lg },
  details: { flex: 1, gap: 3 },
  prompt: { justifyContent: 'center', gap: 2 },
});
