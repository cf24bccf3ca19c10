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

function KeyName({ press }: { press: KeyPress }): ReactElement {
  return (
    <View testID="key-name-panel" style={styles.press}>
      <AppText variant="display" color={Colors.inverseText}>
        {formatPitch(press.pitch)}
      </AppText>
      <View style={styles.details}>
        <AppText variant="label" color={Colors.inverseText}>
          {describePitch(press.pitch)}
        </AppText>
        <AppText variant="caption" color={Colors.heroSecondaryText}>
          {describeVelocity(press)}
        </AppText>
        {press.velocity !== undefined && <ProgressBar fraction={press.velocity / MAX_VELOCITY} isOnHero />}
      </View>
    </View>
  );
}

function KeyPrompt({ isKeyboardConnected }: { isKeyboardConnected: boolean }): ReactElement {
  return (
    <View style={styles.prompt}>
      <AppText variant="title" color={Colors.inverseText}>
        Press any key
      </AppText>
      <AppText color={Colors.heroSecondaryText}>
        {isKeyboardConnected ? 'Play a note to see its name.' : 'Touch a key below to see its name.'}
      </AppText>
    </View>
  );
}

/** Names each key as it is pressed, which shows that the input works. */
export function KeyNamePanel({
  presses,
  isKeyboardConnected,
  actionLabel,
  onAction,
}: KeyNamePanelProps): ReactElement {
  const { isTablet, isTallTablet, isLargeText } = useLayout();
  const hasStaff = isTallTablet || (isTablet && !isLargeText);
  const lastPress = presses.at(-1);
  return (
    <HeroCard style={[styles.card, hasStaff && styles.staffCard]}>
      {!hasStaff && <Pill label={lastPress ? 'You played' : 'Try it'} tone="hero" style={styles.pill} />}
      <View style={[styles.text, !hasStaff && styles.growingText]}>
        {lastPress ? <KeyName press={lastPress} /> : <KeyPrompt isKeyboardConnected={isKeyboardConnected} />}
      </View>
      {hasStaff && <PressedNoteStaff presses={presses} />}
      <Button label={actionLabel} variant="hero" onPress={onAction} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  staffCard: { gap: Spacing.md },
  pill: { alignSelf: 'flex-start' },
  // As tall as a key's name, so that the staff keeps its size at the first press.
  text: { minHeight: 76, justifyContent: 'center' },
  growingText: { flex: 1 },
  press: { flexDirection: 'row', alignItems: 'center', gap: Spacing.lg },
  details: { flex: 1, gap: 3 },
  prompt: { gap: 2 },
});
