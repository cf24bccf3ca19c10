import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { KeyboardDiagram } from '@/components/keyboard/KeyboardDiagram';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';
import { MIDDLE_C_PITCH } from '@/engine/theory/pitch';
import type { KeyState } from '@/types/scoreView';

import { HeroHeading } from './HeroHeading';

const DIAGRAM_RANGE = { lowestPitch: MIDDLE_C_PITCH - 12, highestPitch: MIDDLE_C_PITCH + 12 };
const DIAGRAM_KEY_STATES = new Map<number, KeyState>([[MIDDLE_C_PITCH, { highlight: 'next' }]]);

interface StartCardProps {
  hasPractised: boolean;
  isPathFinished: boolean;
  onStartPath(): void;
  onOpenLibrary(): void;
  onImport(): void;
  style?: StyleProp<ViewStyle>;
}

/** Shown in place of `NextStepCard` when there is no step. */
export function StartCard(props: StartCardProps): ReactElement {
  const { hasPractised, isPathFinished, onStartPath, onOpenLibrary, onImport, style } = props;
  const { isTablet, isTallTablet, isLargeText, isLargePhoneText } = useLayout();
  const tabletDiagramHeight = isTallTablet && !isLargeText ? 270 : 180;
  const mainAction = isPathFinished
    ? ({ label: 'Choose a piece', icon: 'library', onPress: onOpenLibrary } as const)
    : ({ label: 'Start the path', icon: 'stairs', onPress: onStartPath } as const);
  return (
    <HeroCard style={[isTablet ? styles.tabletCard : styles.card, style]}>
      <HeroHeading
        label={hasPractised ? 'Next step' : 'First step'}
        title={hasPractised ? 'What will you learn next?' : 'It all starts at middle C'}
        detail={
          isPathFinished ? 'Choose a piece, and Coach will plan it.' : 'Start the path or import a piece.'
        }
      />
      {!isLargePhoneText && (
        <View style={styles.diagram}>
          <KeyboardDiagram
            range={DIAGRAM_RANGE}
            keyStates={DIAGRAM_KEY_STATES}
            height={isTablet ? tabletDiagramHeight : 112}
            accessibilityLabel="A keyboard with middle C marked"
          />
        </View>
      )}
      <View style={styles.actions}>
        <Button {...mainAction} variant="hero" style={styles.action} />
        <Button label="Import a piece" variant="heroSecondary" onPress={onImport} style={styles.action} />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.md },
  tabletCard: { padding: Spacing.xl, gap: Spacing.xl },
  diagram: { flexGrow: 1, justifyContent: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: Spacing.md },
});
