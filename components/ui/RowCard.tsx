import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Radius } from '@/constants/layout';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconWell } from './IconWell';
import { ListRow } from './ListRow';

interface RowCardProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isSelected?: boolean;
  onPress(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A pressable card that holds one row. */
export function RowCard({
  icon,
  title,
  subtitle,
  trailing,
  isSelected,
  style,
  ...pressProps
}: RowCardProps): ReactElement {
  return (
    <Card {...pressProps} isSelected={isSelected} style={[styles.card, style]}>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<IconWell icon={icon} tone={isSelected ? 'solid' : 'primary'} />}
        trailing={trailing}
        hasChevron={!trailing}
        isSingleLine
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', paddingVertical: 0, paddingLeft: 10, borderRadius: Radius.row },
});
