import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Colors } from '@/constants/colors';
import { Radius } from '@/constants/layout';
import type { KeyFingering } from '@/types/scoreView';

import { getBadgeDiameter } from './keyAnnotations';

interface FingerBadgeProps extends KeyFingering {
  keyWidth: number;
}

/** A finger number: a filled circle for the right hand and an outlined one for the left. */
export const FingerBadge = memo(function FingerBadge({
  finger,
  hand,
  keyWidth,
}: FingerBadgeProps): ReactElement {
  const diameter = getBadgeDiameter(keyWidth);
  const isFilled = hand === 'R';
  return (
    <View style={[styles.badge, isFilled && styles.filledBadge, { width: diameter, height: diameter }]}>
      <AppText
        variant="captionStrong"
        color={isFilled ? Colors.inverseText : Colors.primary}
        maxScale={1}
        style={styles.number}
      >
        {finger}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.round,
    borderWidth: 1.5,
    borderColor: Colors.primary,
    backgroundColor: Colors.whiteKey,
  },
  // The ring separates the badge from a pressed key of the same colour.
  filledBadge: { borderWidth: 1, borderColor: Colors.whiteKey, backgroundColor: Colors.primary },
  number: { lineHeight: 15, userSelect: 'none' },
});
