/** The native modules that index.ts needs and jest-expo does not fake. Import this before any library. */
import { NativeModules } from 'react-native';

import { bleNativeModule } from './bleNativeModule';
import { createFakeUsbMidi } from './usbMidi';

const WIDGET_SIZE = { widgetId: 1, width: 160, height: 160 };
const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 844, height: 390 },
  insets: { top: 0, right: 47, bottom: 21, left: 47 },
};

export const usbMidi = createFakeUsbMidi();
export const splashScreen = { isVisible: true };
/** Keyed by widget name: the first timeline entry's props on iOS, and the view tree on Android. */
export const contentByWidget = new Map();

class Widget {
  constructor(name) {
    this.name = name;
  }
  updateTimeline([{ props }]) {
    contentByWidget.set(this.name, props);
  }
}

/** expo-audio wraps these methods when it is imported. */
class AudioObject extends globalThis.expo.SharedObject {
  replace() {}
  setPlaybackRate() {}
  prepareToRecordAsync() {}
}

Object.assign(globalThis.expo.modules, {
  UsbMidi: usbMidi,
  ExpoAudio: {
    AudioPlayer: AudioObject,
    AudioRecorder: AudioObject,
    setAudioModeAsync: async () => undefined,
  },
  ExpoSplashScreen: {
    preventAutoHideAsync: async () => true,
    hide: () => void (splashScreen.isVisible = false),
  },
  ExpoWidgets: { Widget },
});

jest
  .spyOn(NativeModules, 'RNCSafeAreaContext', 'get')
  .mockReturnValue({ getConstants: () => ({ initialWindowMetrics: WINDOW_METRICS }) });

Object.assign(NativeModules, {
  BlePlx: bleNativeModule,
  AndroidWidget: {
    getWidgetInfo: async (widgetName) => [{ ...WIDGET_SIZE, widgetName }],
    drawWidgetById: ({ light }, widgetName) => contentByWidget.set(widgetName, light),
  },
});
