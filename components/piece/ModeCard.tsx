import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/iconPaths';
import { IconWell } from '@/components/ui/IconWell';
import { Pill } from '@/components/ui/Pill';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';

export interface ModeCardProps {
  icon: IconName;
  title: string;
  description: string;
  isSuggested: boolean;
  isDisabled?: boolean;
  /** The card takes a full row, with its buttons beside the text where they fit. */
  isStacked: boolean;
  /** Buttons. */
  children: ReactNode;
}

export function ModeCard({
  icon,
  title,
  description,
  isSuggested,
  isDisabled,
  isStacked,
  children,
}: ModeCardProps): ReactElement {
  const { isNarrow } = useLayout();
  const enabledTone = isSuggested ? 'solid' : 'primary';
  const descriptionText = <AppText color={Colors.secondaryText}>{description}</AppText>;
  return (
    <Card isSelected={isSuggested} style={[styles.card, isStacked ? styles.stackedCard : styles.columnCard]}>
      <View style={[styles.heading, isStacked && styles.stackedHeading]}>
        <IconWell icon={icon} tone={isDisabled ? 'neutral' : enabledTone} size={isNarrow ? 32 : 40} />
        <View style={styles.text}>
          <View style={[styles.titleRow, !isStacked && styles.spreadRow]}>
            <AppText role="heading" variant="section">
              {title}
            </AppText>
            {isSuggested && <Pill label="Suggested" />}
          </View>
          {isStacked && descriptionText}
        </View>
      </View>
      {!isStacked && <View style={styles.description}>{descriptionText}</View>}
      <View style={[styles.actions, isStacked && styles.stackedActions]}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  columnCard: { flex: 1 },
  stackedCard: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  stackedHeading: { flexGrow: 100, flexShrink: 1, flexBasis: 260 },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: Spacing.sm },
  spreadRow: { justifyContent: 'space-between', columnGap: 0 },
  description: { flexGrow: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.xs },
  stackedActions: { flexGrow: 1, minWidth: 216, maxWidth: '100%' },
});
