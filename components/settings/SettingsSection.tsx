import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="captionStrong" color={Colors.primary}>
        {title}
      </AppText>
      {children}
    </Card>
  );
}

interface ToggleRowProps {
  title: string;
  subtitle: string;
  isOn: boolean;
  hasDivider?: boolean;
  onChange(isOn: boolean): void;
}

export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  return (
    <ListRow {...rowProps} trailing={<Toggle label={rowProps.title} isOn={isOn} onChange={onChange} />} />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: Spacing.lg, paddingBottom: Spacing.xs },
});
