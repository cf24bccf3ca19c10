import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { Poppins_800ExtraBold } from '@expo-google-fonts/poppins/800ExtraBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppStatusBar } from '@/components/ui/AppStatusBar';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { Colors } from '@/constants/colors';
import { Fonts } from '@/constants/typography';
import { DeviceProvider } from '@/context/DeviceContext';
import { InputProvider } from '@/context/InputContext';
import { RunProvider } from '@/context/RunContext';
import { ServicesProvider } from '@/context/ServicesContext';
import { SettingsProvider } from '@/context/SettingsContext';
import { ToastProvider } from '@/context/ToastContext';
import { createStorageQueryClient } from '@/hooks/storage/queryClient';
import { useIncomingLink } from '@/hooks/widgets/useIncomingLink';
import type { Services } from '@/types/services';

import { Navigation, type NavigationRef } from './navigation/Navigation';
import { WidgetUpdater } from './WidgetUpdater';

const FONT_SOURCES = {
  [Fonts.regular]: Poppins_400Regular,
  [Fonts.semiBold]: Poppins_600SemiBold,
  [Fonts.bold]: Poppins_700Bold,
  [Fonts.extraBold]: Poppins_800ExtraBold,
  [Fonts.accidentals]: require('@/assets/generated/accidentals.otf'),
};

interface AppProps {
  services: Services;
  navigationRef?: NavigationRef;
  /** Called when there is a screen to show, even one that reports an error. */
  onReady?(): void;
}

/** The root component. The entry point renders it inside a safe-area provider. */
export function App({ services, navigationRef, onReady }: AppProps): ReactElement {
  const { storage, reportSink } = services;
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [queryClient] = useState(() => createStorageQueryClient(storage));
  // Above the error boundary, so that a retry does not open the launch link again.
  const link = useIncomingLink(reportSink);

  useEffect(() => {
    void storage.recoverOnLaunch();
    return () => queryClient.clear();
  }, [storage, queryClient]);

  function handleRenderError(): void {
    reportSink.send({ area: 'render', code: 'uncaught_error' });
    onReady?.();
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <AppStatusBar />
      {(areFontsLoaded || fontError) && (
        <ServicesProvider services={services}>
          <QueryClientProvider client={queryClient}>
            <ToastProvider>
              <SettingsProvider onReadFailure={onReady}>
                <DeviceProvider>
                  <InputProvider>
                    <ErrorBoundary onError={handleRenderError}>
                      <RunProvider>
                        <Navigation ref={navigationRef} link={link} onReady={onReady} />
                      </RunProvider>
                      <WidgetUpdater />
                    </ErrorBoundary>
                  </InputProvider>
                </DeviceProvider>
              </SettingsProvider>
            </ToastProvider>
          </QueryClientProvider>
        </ServicesProvider>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: Colors.background },
});
