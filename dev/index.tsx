import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';

import type { StackParamList } from '@/app/navigation/routes';

import { createDevEnvironment } from './createDevEnvironment';
import { DevRoot } from './DevRoot';
import { updatePanelSettings } from './panel/usePanelSettings';
import { loadSampleHistory } from './sampleHistory';

const environment = createDevEnvironment();
const navigationRef = createNavigationContainerRef<StackParamList>();

// For the browser console, the browser tests and the screenshot script.
const devTools = {
  ...environment,
  navigation: navigationRef,
  updatePanelSettings,
  loadSampleHistory: () => loadSampleHistory(environment.services),
};
export type DevTools = typeof devTools;
Object.assign(globalThis, { clefstep: devTools });

registerRootComponent(() => <DevRoot environment={environment} navigationRef={navigationRef} />);
