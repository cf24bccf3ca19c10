import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Colors } from '@/constants/colors';
import { Radius } from '@/constants/layout';
import { clampValue } from '@/engine/math/statistics';
import type { Finger, Hand } from '@/types/score';

interface FingerBadgeProps {
  finger: Finger;
  hand: Hand;
  keyWidth: number;
  /** From the front edge of the key, in points. Without it the badge is laid out in its parent's flow. */
  bottom?: number;
  isHidden?: boolean;
}

const MIN_DIAMETER = 16;
const MAX_DIAMETER = 22;

/** A finger number: a filled circle for the right hand and an outlined one for the left. */
export const FingerBadge = memo(function FingerBadge({
  finger,
  hand,
  keyWidth,
  bottom,
  isHidden,
}: FingerBadgeProps): ReactElement {
  const diameter = clampValue(keyWidth - 2, MIN_DIAMETER, MAX_DIAMETER);
  const isFilled = hand === 'R';
  return (
    <View
      aria-hidden={isHidden}
      style={[
        styles.badge,
        isFilled && styles.filledBadge,
        isHidden && styles.hiddenBadge,
        bottom !== undefined && { position: 'absolute', bottom },
        { width: diameter, height: diameter },
      ]}
    >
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
  filledBadge: { backgroundColor: Colors.primary },
  hiddenBadge: { opacity: 0 },
  number: { lineHeight: 15, userSelect: 'none' },
});
