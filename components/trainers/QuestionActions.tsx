import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Spacing } from '@/constants/layout';

export interface QuestionAction {
  label: string;
  icon: IconName;
  variant?: 'primary' | 'secondary';
  onPress(): void;
}

interface QuestionActionsProps {
  actions: QuestionAction[];
  /** `row` labels only the first action, and `iconColumn` labels none. */
  layout: 'labelledRow' | 'row' | 'iconColumn';
}

export function QuestionActions({ actions, layout }: QuestionActionsProps): ReactElement | null {
  if (actions.length === 0) return null;
  return (
    <View style={[styles.actions, layout !== 'iconColumn' && styles.row]}>
      {actions.map(({ variant, ...action }, index) =>
        layout === 'labelledRow' || (layout === 'row' && index === 0) ? (
          <Button key={action.label} {...action} variant={variant} />
        ) : (
          <IconButton key={action.label} {...action} variant="tint" />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'center', justifyContent: 'center', gap: Spacing.sm },
  row: { flexDirection: 'row', justifyContent: 'flex-start' },
});
