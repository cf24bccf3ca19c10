import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';

/** The side of the smallest well that holds two digits of unscaled text. */
const UNSCALED_TEXT_SIZE = 24;

interface IconWellProps {
  /** The well shows `icon`, or else a short `text` such as a number. */
  icon?: IconName;
  text?: string;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconWell({ icon, text, tone = 'primary', size = 40, isRound }: IconWellProps): ReactElement {
  const { fill, foreground } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: isRound ? Radius.round : size * 0.33 };
  return (
    <View style={[styles.well, shape, { backgroundColor: fill }]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size / 2)} color={foreground} />
      ) : (
        <AppText variant="label" color={foreground} maxScale={size / UNSCALED_TEXT_SIZE}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center' },
});
