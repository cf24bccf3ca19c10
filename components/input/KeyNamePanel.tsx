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
import { formatPitch, MIDDLE_C_PITCH } from '@/engine/theory/pitch';
import type { KeyPress } from '@/types/inputChoice';

const MAX_VELOCITY = 127;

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
  return (
    <HeroCard style={styles.card}>
      {(!isLargeText || isTablet) && (
        <Pill label={lastPress ? 'You played' : 'Try it'} tone="hero" style={styles.pill} />
      )}
      {lastPress ? (
        <View testID="key-name-panel" aria-live="polite" style={styles.press}>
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
        <View style={styles.prompt}>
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
      <Button label={actionLabel} variant="hero" onPress={onAction} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-between' },
  pill: { alignSelf: 'flex-start' },
  press: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: Spacing.lg },
  details: { flex: 1, gap: 3 },
  prompt: { flex: 1, justifyContent: 'center', gap: 2 },
});
