import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { Spacing } from '@/constants/layout';

const TIPS: { icon: IconName; title: string; subtitle: string }[] = [
  {
    icon: 'usb',
    title: 'By cable',
    subtitle: 'Use the keyboard’s “USB to Host” socket. It connects by itself.',
  },
  {
    icon: 'bluetooth',
    title: 'By Bluetooth',
    subtitle: 'Switch on Bluetooth MIDI on the keyboard, not Bluetooth audio.',
  },
  {
    icon: 'keyboard',
    title: 'Without a keyboard',
    subtitle: 'Everything but Grade works on the on-screen keys.',
  },
];

export function InputTips(): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="section">
        Ways to play
      </AppText>
      {TIPS.map(({ icon, ...text }) => (
        <ListRow key={icon} {...text} leading={<IconWell icon={icon} tone="neutral" />} style={styles.tip} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, marginTop: Spacing.sm, paddingHorizontal: Spacing.lg, paddingBottom: Spacing.xs },
  tip: { flexGrow: 1 },
});
