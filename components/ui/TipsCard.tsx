import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconWell } from './IconWell';
import { ListRow } from './ListRow';

export interface Tip {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** A titled list of advice. Its rows share the height that is left in the parent. */
export function TipsCard({ title, tips }: { title: string; tips: readonly Tip[] }): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {tips.map(({ icon, ...text }, index) => (
        <ListRow
          key={text.title}
          {...text}
          leading={<IconWell icon={icon} tone="neutral" />}
          hasDivider={index > 0}
          style={styles.tip}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: Spacing.lg, paddingBottom: Spacing.xs },
  tip: { flexGrow: 1 },
});
