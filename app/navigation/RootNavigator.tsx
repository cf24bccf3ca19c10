import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CalibrationScreen } from '@/app/calibration/CalibrationScreen';
import { FirstSessionScreen } from '@/app/input/FirstSessionScreen';
import { InputPickerScreen } from '@/app/input/InputPickerScreen';
import { MetronomeScreen } from '@/app/metronome/MetronomeScreen';
import { ChapterTestScreen } from '@/app/path/ChapterTestScreen';
import { PathMapScreen } from '@/app/path/PathMapScreen';
import { UnitPlayerScreen } from '@/app/path/UnitPlayerScreen';
import { UnitScreen } from '@/app/path/UnitScreen';
import { PieceDetailScreen } from '@/app/piece/PieceDetailScreen';
import { CoachPlayerScreen } from '@/app/plan/CoachPlayerScreen';
import { PlanScreen } from '@/app/plan/PlanScreen';
import { PlayerScreen } from '@/app/player/PlayerScreen';
import { ReportScreen } from '@/app/report/ReportScreen';
import { ScoringGuideScreen } from '@/app/report/ScoringGuideScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { SightReadingPlayerScreen } from '@/app/sightReading/SightReadingPlayerScreen';
import { SightReadingScreen } from '@/app/sightReading/SightReadingScreen';
import { TrainerScreen } from '@/app/trainers/TrainerScreen';
import { useSettings } from '@/context/SettingsContext';

import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const { isFirstSessionComplete } = useSettings().settings;
  return (
    // iOS's back swipe would cancel slides on the keys and pans of the score. Every screen has a Back button.
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
        gestureEnabled: false,
      }}
    >
      {isFirstSessionComplete ? (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        <Stack.Screen name="FirstSession" component={FirstSessionScreen} />
      )}
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="InputPicker" component={InputPickerScreen} />
      <Stack.Screen name="Calibration" component={CalibrationScreen} />
      <Stack.Screen name="PieceDetail" component={PieceDetailScreen} />
      <Stack.Screen name="Player" component={PlayerScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="ScoringGuide" component={ScoringGuideScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="CoachPlayer" component={CoachPlayerScreen} />
      <Stack.Screen name="Metronome" component={MetronomeScreen} />
      <Stack.Screen name="PathMap" component={PathMapScreen} />
      <Stack.Screen name="Unit" component={UnitScreen} />
      <Stack.Screen name="UnitPlayer" component={UnitPlayerScreen} />
      <Stack.Screen name="ChapterTest" component={ChapterTestScreen} />
      <Stack.Screen name="Trainer" component={TrainerScreen} />
      <Stack.Screen name="SightReading" component={SightReadingScreen} />
      <Stack.Screen name="SightReadingPlayer" component={SightReadingPlayerScreen} />
    </Stack.Navigator>
  );
}
