import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { MAX_VELOCITY } from '@/engine/input/midiValues';
import { formatPitch, MIDDLE_C_PITCH } from '@/engine/theory/pitch';
import type { KeyPress } from '@/types/inputChoice';

import { PressedNoteStaff } from './PressedNoteStaff';

interface KeyNamePanelProps {
  lastPress: KeyPress | undefined;
  isKeyboardConnected: boolean;
  actionLabel: string;
  onAction(): void;
}

function describePitch(pitch: number): string {
  if (pitch === MIDDLE_C_PITCH) return 'Middle C';
  return pitch > MIDDLE_C_PITCH ? 'Above middle C' : 'Below middle C';
}

/** Names each key as it is pressed, which shows that the input works. */
export function KeyNamePanel({
  lastPress,
  isKeyboardConnected,
  actionLabel,
  onAction,
}: KeyNamePanelProps): ReactElement {
  const { isLargeText, isTablet } = useLayout();
  const textStyle = isTablet ? styles.tabletText : styles.phoneText;
  useAnnouncement(lastPress && formatPitch(lastPress.pitch));
  return (
    <HeroCard style={[styles.card, isTablet && styles.tabletCard]}>
      {(!isLargeText || isTablet) && (
        <Pill label={lastPress ? 'You played' : 'Try it'} tone="hero" style={styles.pill} />
      )}
      {lastPress ? (
        <View testID="key-name-panel" style={[styles.press, textStyle]}>
          <AppText variant="display" color={Colors.inverseText}>
            {formatPitch(lastPress.pitch)}
          </AppText>
          <View style={styles.details}>
            <AppText variant="label" color={Colors.inverseText} maxScale={1.3}>
              {describePitch(lastPress.pitch)}
            </AppText>
            <AppText variant="caption" color={Colors.heroSecondaryText} maxScale={1.3}>
              {lastPress.velocity === undefined ? 'On-screen key' : `Velocity ${lastPress.velocity}`}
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
          <AppText color={Colors.heroSecondaryText} maxScale={1.4}>
            {isKeyboardConnected
              ? 'Play a note on your keyboard and see its name here.'
              : 'Touch a key below and see its name here.'}
          </AppText>
        </View>
      )}
      {isTablet && <PressedNoteStaff pitch={lastPress?.pitch} />}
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
