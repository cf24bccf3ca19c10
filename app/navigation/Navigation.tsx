import { DefaultTheme, NavigationContainer, type NavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, type Ref, useState } from 'react';

import { Colors } from '@/constants/colors';
import { useSettings } from '@/context/SettingsContext';
import { useAudioFailureNotice } from '@/hooks/audio/useAudioFailureNotice';
import type { IncomingLink } from '@/hooks/widgets/useIncomingLink';

import { LinkOpener } from './LinkOpener';
import { RootNavigator } from './RootNavigator';
import type { StackParamList } from './routes';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: Colors.primary, background: Colors.background },
};

export type NavigationRef = Ref<NavigationContainerRef<StackParamList>>;

interface NavigationProps {
  ref?: NavigationRef;
  /** Opened once the first session is complete. */
  link: IncomingLink;
  onReady?(): void;
}

export function Navigation({ ref, link, onReady }: NavigationProps): ReactElement {
  const { isFirstSessionComplete } = useSettings().settings;
  const [isReady, setIsReady] = useState(false);
  useAudioFailureNotice();

  function handleReady(): void {
    setIsReady(true);
    onReady?.();
  }

  return (
    <NavigationContainer ref={ref} theme={THEME} documentTitle={{ enabled: false }} onReady={handleReady}>
      <RootNavigator />
      {isReady && isFirstSessionComplete && link.url && <LinkOpener url={link.url} onOpened={link.clear} />}
    </NavigationContainer>
  );
}
