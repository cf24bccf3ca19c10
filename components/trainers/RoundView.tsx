import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PianoKeyboard } from '@/components/keyboard/PianoKeyboard';
import { Screen } from '@/components/ui/Screen';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';
import type { Round } from '@/types/trainers';

import { RoundPanel } from './RoundPanel';
import { RoundStrip } from './RoundStrip';

interface RoundViewProps {
  round: Round;
  header: ReactNode;
  keyboard: Omit<ComponentProps<typeof PianoKeyboard>, 'height'>;
  /** The question. */
  children: ReactNode;
}

const KEYS_HEIGHTS = { largeTextPhone: 100, phone: 140, tablet: 190 };

/** With large text on a phone, a strip replaces the side panel so that the question takes the full width. */
export function RoundView({ round, header, keyboard, children }: RoundViewProps): ReactElement {
  const { isTablet, isTallTablet, isPortrait, isLargePhoneText } = useLayout();
  const hasStrip = isLargePhoneText;
  const keysHeight = KEYS_HEIGHTS[isTallTablet ? 'tablet' : hasStrip ? 'largeTextPhone' : 'phone'];
  return (
    <Screen header={header} footer={<PianoKeyboard {...keyboard} height={keysHeight} />}>
      <View
        style={[
          styles.content,
          hasStrip && styles.stripContent,
          isTablet && styles.tabletContent,
          isPortrait && styles.portraitContent,
        ]}
      >
        {children}
        {hasStrip ? <RoundStrip round={round} /> : <RoundPanel round={round} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', gap: 10 },
  stripContent: { flexDirection: 'column', gap: Spacing.xs, marginBottom: -Spacing.xs },
  tabletContent: { gap: Spacing.lg, paddingBottom: 6 },
  portraitContent: { flexDirection: 'column-reverse' },
});
