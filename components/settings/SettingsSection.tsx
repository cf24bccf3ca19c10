import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { isTablet } = useLayout();
  return (
    <Card style={[styles.card, isTablet && styles.growing]}>
      <AppText
        role="heading"
        variant={isTablet ? 'section' : 'captionStrong'}
        color={isTablet ? Colors.text : Colors.secondaryText}
      >
        {title}
      </AppText>
      {children}
    </Card>
  );
}

type SettingsRowProps = Omit<ComponentProps<typeof ListRow>, 'leading'> & { icon: IconName };

/** A small phone's two columns are too narrow for an icon beside a control. */
export function SettingsRow({ icon, ...rowProps }: SettingsRowProps): ReactElement {
  const { isTablet, isNarrow, isLargeText } = useLayout();
  return (
    <ListRow
      {...rowProps}
      leading={
        (!isNarrow || isLargeText) && <IconWell icon={icon} size={isTablet || isLargeText ? 40 : 32} />
      }
      style={isTablet && styles.growing}
    />
  );
}

interface ToggleRowProps extends SettingsRowProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  return (
    <SettingsRow {...rowProps} trailing={<Toggle label={rowProps.title} isOn={isOn} onChange={onChange} />} />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: Spacing.lg, paddingBottom: Spacing.xs },
  growing: { flexGrow: 1 },
});
