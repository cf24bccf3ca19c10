import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { Appearance } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { loadUsbMidiModule } from '@/modules/usb-midi';
import { createClock } from '@/services/audio/clock';
import { createExpoAudioOutput } from '@/services/audio/expoAudioOutput';
import { deviceHaptics } from '@/services/device/haptics';
import { deviceScreenLock } from '@/services/device/screenLock';
import { deviceFilePicker } from '@/services/files/filePicker';
import { deviceFileStore } from '@/services/files/fileStore';
import { createMidiInput } from '@/services/midi/createMidiInput';
import { asyncKeyValueStore } from '@/services/storage/asyncKeyValueStore';
import { createStorageServices } from '@/services/storage/createStorageServices';
import { createWidgetTaskHandler } from '@/services/widgets/androidWidgets';
import { createWidgetSink } from '@/services/widgets/createWidgetSink';
import type { Services } from '@/types/services';

function createServices(): Services {
  const clock = createClock();
  const { storage, reportSink } = createStorageServices({
    keyValueStore: asyncKeyValueStore,
    fileStore: deviceFileStore,
    clock,
  });
  return {
    clock,
    storage,
    reportSink,
    midiInput: createMidiInput(loadUsbMidiModule(), clock, reportSink),
    audioOutput: createExpoAudioOutput(clock),
    filePicker: deviceFilePicker,
    widgetSink: createWidgetSink(asyncKeyValueStore, clock, reportSink),
    haptics: deviceHaptics,
    screenLock: deviceScreenLock,
  };
}

let services: Services | undefined;

// Android also runs this file only to draw a widget, so the services wait for the first screen.
function getServices(): Services {
  services ??= createServices();
  return services;
}

function Root(): ReactElement {
  const app = createElement(App, { services: getServices(), onReady: SplashScreen.hide });
  return createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, app);
}

void SplashScreen.preventAutoHideAsync();
// The app has one theme. Android's window and navigation bar would otherwise follow dark mode.
Appearance.setColorScheme('light');
registerWidgetTaskHandler(createWidgetTaskHandler(asyncKeyValueStore, () => new Date()));
registerRootComponent(Root);
