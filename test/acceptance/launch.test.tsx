/** Boots the production entry over fakes of the native modules. jest.config.js runs this file for each platform. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { radio, resetRadio } from '@/test/fakes/bleNativeModule';
import { contentByWidget, splashScreen, usbMidi } from '@/test/fakes/nativeModules';

jest.unmock('expo-font');
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('@/index');
const Root = registerComponent.mock.lastCall[1]();

async function launchApp() {
  render(<Root />);
  // React renders between the steps: the fonts load, then the settings, then the widgets' summary.
  for (let step = 0; step < 3; step++) await advanceTime(500);
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  resetRadio();
  contentByWidget.clear();
  splashScreen.isVisible = true;
  await AsyncStorage.clear();
});

it('opens on the first session', async () => {
  await launchApp();

  expect(screen.getByRole('button', { name: 'Use on-screen keys' })).toBeOnTheScreen();
});

it('hides the splash screen', async () => {
  await launchApp();

  expect(splashScreen.isVisible).toBe(false);
});

it('does not start Bluetooth, which would prompt for permission', async () => {
  await launchApp();

  expect(radio.clientCount).toBe(0);
});

it('gives the widgets their first-run state', async () => {
  await launchApp();

  expect(JSON.stringify(contentByWidget.get('WeekWidget'))).toContain('0 min');
  expect(JSON.stringify(contentByWidget.get('NextStepWidget'))).toContain('Ready to play?');
});

it('names a key that is pressed on a USB keyboard', async () => {
  const handle = usbMidi.plugIn('Stage Piano');
  await launchApp();

  act(() => usbMidi.sendData(handle, [0x90, 60, 74]));

  expect(screen.getByText('Velocity 74')).toBeOnTheScreen();
  act(() => usbMidi.unplug(handle));
  await advanceTime(500);
});
