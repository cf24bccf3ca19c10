import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PianoKeyboard } from '@/components/keyboard/PianoKeyboard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';
import { MIDDLE_C_PITCH } from '@/engine/theory/pitch';
import type { InputProfile } from '@/types/settings';

import { AttemptCard, type AttemptProps } from './AttemptCard';
import { CalibrationGuideCard } from './CalibrationGuideCard';
import { InputProfileCard } from './InputProfileCard';

const KEY_RANGE = { lowestPitch: MIDDLE_C_PITCH, highestPitch: MIDDLE_C_PITCH + 12 };
const KEYBOARD_HEIGHT_FRACTION = 0.3;
const MAX_KEYBOARD_HEIGHT = 200;

interface CalibrationViewProps extends AttemptProps {
  /** Undefined for the on-screen keys. */
  deviceName: string | undefined;
  profile: InputProfile;
  onChangeProfile(changes: InputProfile): void;
  onKeyDown(pitch: number, systemTimeMs: number): void;
  onKeyUp(pitch: number, systemTimeMs: number): void;
}

export function CalibrationView({
  deviceName,
  profile,
  onChangeProfile,
  onKeyDown,
  onKeyUp,
  ...attempt
}: CalibrationViewProps): ReactElement {
  const { height, isTablet, isTallTablet, isPortrait, isLargeText, isLargePhoneText } = useLayout();
  const isStacked = isPortrait || isLargeText;
  const isKeyboard = deviceName !== undefined;
  // With large text on a phone the keys would cover Start, so they appear with the attempt.
  const areKeysVisible = !isKeyboard && (attempt.isRunning || !isLargePhoneText);
  const keyboardHeight = Math.min(MAX_KEYBOARD_HEIGHT, Math.round(height * KEYBOARD_HEIGHT_FRACTION));
  const hasGuide = isTallTablet || (isTablet && isKeyboard);
  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader
          title="Timing calibration"
          subtitle={deviceName ?? 'On-screen keys'}
          onBack={attempt.onBack}
        />
      }
      footer={
        areKeysVisible && (
          <PianoKeyboard range={KEY_RANGE} height={keyboardHeight} onKeyDown={onKeyDown} onKeyUp={onKeyUp} />
        )
      }
    >
      <View style={[styles.content, !isStacked && styles.columns, { gap: isTablet ? Spacing.lg : 10 }]}>
        <AttemptCard
          {...attempt}
          hasFigure={isTablet || (isKeyboard && !isLargeText)}
          style={isStacked ? styles.content : { flex: isKeyboard ? 1 : 1.6 }}
        />
        <View style={[styles.details, !isStacked && styles.detailsColumn]}>
          <InputProfileCard isKeyboard={isKeyboard} profile={profile} onChange={onChangeProfile} />
          {hasGuide && <CalibrationGuideCard />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  columns: { flexDirection: 'row' },
  details: { gap: Spacing.lg },
  detailsColumn: { flex: 1 },
});
