import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PianoKeyboard } from '@/components/keyboard/PianoKeyboard';
import { Screen } from '@/components/ui/Screen';
import { FontScaleContext, useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';
import type { Round } from '@/types/trainers';

import { RoundPanel } from './RoundPanel';

interface RoundViewProps {
  round: Round;
  header: ReactNode;
  keyboard: Omit<ComponentProps<typeof PianoKeyboard>, 'height'>;
  /** The question. */
  children: ReactNode;
}

const PHONE_KEYS_HEIGHT = 140;
const TABLET_KEYS_HEIGHT = 190;
/** The question must stay in view beside the keys, so on a phone its text grows less. */
const MAX_PHONE_FONT_SCALE = 1.3;

export function RoundView({ round, header, keyboard, children }: RoundViewProps): ReactElement {
  const { isTablet, isPortrait, fontScale } = useLayout();
  return (
    <Screen
      header={header}
      footer={<PianoKeyboard {...keyboard} height={isTablet ? TABLET_KEYS_HEIGHT : PHONE_KEYS_HEIGHT} />}
    >
      <FontScaleContext value={isTablet ? fontScale : Math.min(fontScale, MAX_PHONE_FONT_SCALE)}>
        <View
          style={[styles.content, isTablet && styles.tabletContent, isPortrait && styles.portraitContent]}
        >
          {children}
          <RoundPanel round={round} />
        </View>
      </FontScaleContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', gap: 10 },
  tabletContent: { gap: Spacing.lg, paddingBottom: 6 },
  portraitContent: { flexDirection: 'column-reverse' },
});
