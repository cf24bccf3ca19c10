import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Colors } from '@/constants/colors';
import { Radius } from '@/constants/layout';

interface WrongKeyBadgeProps {
  /** The name of the key that was pressed. */
  letter: string;
  style?: StyleProp<ViewStyle>;
}

export function WrongKeyBadge({ letter, style }: WrongKeyBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="smallStrong" color={Colors.inverseText} maxScale={1}>
        {letter}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: Radius.round,
    borderWidth: 1.5,
    borderColor: Colors.card,
    backgroundColor: Colors.wrong,
  },
});
