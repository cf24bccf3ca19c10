import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { formatPitch } from '@/engine/theory/pitch';

import { describeVelocity, type KeyNamePanelProps } from './KeyNamePanel';

/** `KeyNamePanel` in one row, which leaves a phone's full width to the input list when the text is large. */
export function KeyNameBar({ presses, actionLabel, onAction }: KeyNamePanelProps): ReactElement {
  const lastPress = presses.at(-1);
  return (
    <HeroCard style={styles.bar}>
      <View style={styles.text}>
        <AppText variant={lastPress ? 'heading' : 'section'} color={Colors.inverseText}>
          {lastPress ? formatPitch(lastPress.pitch) : 'Press any key'}
        </AppText>
        {lastPress && (
          <AppText variant="caption" color={Colors.heroSecondaryText}>
            {describeVelocity(lastPress)}
          </AppText>
        )}
      </View>
      <Button label={actionLabel} variant="hero" onPress={onAction} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: Spacing.sm, paddingLeft: Spacing.lg },
  text: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: Spacing.lg },
});
