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
    icon: 'speaker',
    title: 'Go by ear',
    subtitle: 'Wireless headphones can be a fifth of a second behind the screen.',
  },
  {
    icon: 'finger',
    title: 'Use one finger',
    subtitle: 'Any key will do. A steady beat matters more than a perfect one.',
  },
  {
    icon: 'keyboard',
    title: 'Once for each keyboard',
    subtitle: 'Every keyboard keeps its own delay, and so do the on-screen keys.',
  },
];

export function CalibrationGuideCard(): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="section">
        For a good measurement
      </AppText>
      {TIPS.map(({ icon, title, subtitle }) => (
        <ListRow
          key={title}
          leading={<IconWell icon={icon} />}
          title={title}
          subtitle={subtitle}
          style={styles.tip}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: Spacing.lg },
  tip: { flexGrow: 1 },
});
