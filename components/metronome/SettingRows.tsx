import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Stepper } from '@/components/ui/Stepper';
import { useLayout } from '@/components/ui/useLayout';

/** A row that shares its card's height with the others. */
export function SettingRow(props: ComponentProps<typeof ListRow>): ReactElement {
  const { isLargeText } = useLayout();
  return <ListRow hasDivider {...props} style={[styles.row, !isLargeText && styles.compactRow]} />;
}

interface StepperRowProps {
  title: string;
  subtitle?: string;
  value: number;
  valueText: string;
  minimum: number;
  maximum: number;
  isDisabled?: boolean;
  hasArrows?: boolean;
  hasDivider?: boolean;
  onChange(value: number): void;
}

export function StepperRow({
  title,
  subtitle,
  value,
  valueText,
  minimum,
  maximum,
  isDisabled,
  hasArrows,
  hasDivider = true,
  onChange,
}: StepperRowProps): ReactElement {
  return (
    <SettingRow
      title={title}
      subtitle={subtitle}
      hasDivider={hasDivider}
      trailing={
        <Stepper
          label={title.toLowerCase()}
          valueText={valueText}
          hasArrows={hasArrows}
          onDecrease={value > minimum && !isDisabled ? () => onChange(value - 1) : undefined}
          onIncrease={value < maximum && !isDisabled ? () => onChange(value + 1) : undefined}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1 },
  // Six of these fit a phone without scrolling.
  compactRow: { minHeight: 48, paddingVertical: 2 },
});
