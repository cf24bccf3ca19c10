import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Colors } from '@/constants/colors';
import { Radius } from '@/constants/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useChangeAnnouncement } from './useAnnouncement';

interface StepperProps {
  /** Names the quantity in lower case: the buttons read "Decrease tempo" and "Increase tempo". */
  label: string;
  valueText: string;
  /** An undefined handler disables its button. */
  onDecrease?: () => void;
  onIncrease?: () => void;
  /** Shows arrows instead of minus and plus, for options that are not quantities. */
  hasArrows?: boolean;
  maxScale?: number;
}

export function Stepper({
  label,
  valueText,
  onDecrease,
  onIncrease,
  hasArrows,
  maxScale,
}: StepperProps): ReactElement {
  useChangeAnnouncement(valueText);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={hasArrows ? 'back' : 'minus'}
        variant="plain"
        label={`Decrease ${label}`}
        isDisabled={!onDecrease}
        onPress={() => onDecrease?.()}
      />
      <AppText variant="bodyStrong" isCentered maxScale={maxScale} style={styles.value}>
        {valueText}
      </AppText>
      <IconButton
        icon={hasArrows ? 'chevronRight' : 'plus'}
        variant="plain"
        label={`Increase ${label}`}
        isDisabled={!onIncrease}
        onPress={() => onIncrease?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: Radius.control,
    backgroundColor: Colors.subtle,
  },
  // The value may use the empty edges of the two 44 pt buttons.
  value: { minWidth: 36, marginHorizontal: -6, pointerEvents: 'none' },
});
