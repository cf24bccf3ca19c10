import { DefaultTheme, NavigationContainer, type NavigationContainerRef } from '@react-navigation/native';
import type { ReactElement, Ref } from 'react';

import { Colors } from '@/constants/colors';
import { useAudioFailureNotice } from '@/hooks/audio/useAudioFailureNotice';

import { RootNavigator } from './RootNavigator';
import type { StackParamList } from './routes';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: Colors.primary, background: Colors.background },
};

export type NavigationRef = Ref<NavigationContainerRef<StackParamList>>;

export function Navigation({ ref }: { ref?: NavigationRef }): ReactElement {
  useAudioFailureNotice();
  return (
    <NavigationContainer ref={ref} theme={THEME} documentTitle={{ enabled: false }}>
      <RootNavigator />
    </NavigationContainer>
  );
}
