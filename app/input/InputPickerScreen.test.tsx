import { act, screen } from '@testing-library/react-native';

import { FAKE_BLUETOOTH_DEVICE } from '@/dev/fakeMidi';
import { advanceTime, pressControl, renderApp } from '@/test/harness/renderApp';
import { tapKeys } from '@/test/harness/screenKeys';
import { getLastAnnouncement } from '@/test/harness/system';

async function scanWithScenario(scenario) {
  const app = await renderApp();
  app.midi.setBluetoothScenario(scenario);
  await app.navigateTo('InputPicker');
  await pressControl('Find Bluetooth keyboards');
  await advanceTime(1500);
  return app;
}

it.each([
  ['denied', 'Bluetooth was not allowed'],
  ['blocked', 'Bluetooth is blocked for Clefstep'],
  ['powered_off', 'Bluetooth is off'],
  ['unsupported', 'Bluetooth is not available'],
  ['none_found', 'No keyboards found'],
])('explains the scan result %s and offers on-screen keys', async (scenario, expectedTitle) => {
  await scanWithScenario(scenario);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Use on-screen keys' }).at(-1)).toBeEnabled();
});

it('explains a failed connection', async () => {
  await scanWithScenario('connection_fails');

  await pressControl(/Stage Piano/);

  expect(screen.getByText('The keyboard did not connect')).toBeOnTheScreen();
});

it('connects to a Bluetooth keyboard only when it is chosen', async () => {
  await scanWithScenario('found');
  expect(screen.queryByText('Connected')).toBeNull();

  await pressControl(/Stage Piano/);

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

it('reconnects the last keyboard when it reappears after a relaunch', async () => {
  const app = await scanWithScenario('found');
  await pressControl(/Stage Piano/);
  const relaunchedApp = await app.relaunchApp();

  act(() => relaunchedApp.midi.plugIn(FAKE_BLUETOOTH_DEVICE));
  await advanceTime();

  expect(screen.getByRole('button', { name: /Stage Piano, connected/ })).toBeOnTheScreen();
});

it('reconnects a USB keyboard that is plugged in again', async () => {
  const app = await renderApp({ hasKeyboard: true });
  act(() => app.midi.unplug());
  await advanceTime();
  expect(screen.getByRole('button', { name: /On-screen keys/ })).toBeOnTheScreen();

  act(() => app.midi.plugIn());
  await advanceTime();

  expect(screen.getByRole('button', { name: /Digital Piano, connected/ })).toBeOnTheScreen();
});

it('connects a USB keyboard that is plugged in after the on-screen keys were chosen', async () => {
  const app = await renderApp({ isFreshInstall: true });
  await pressControl('Use on-screen keys');

  act(() => app.midi.plugIn());
  await advanceTime();

  expect(screen.getByRole('button', { name: /Digital Piano, connected/ })).toBeOnTheScreen();
});

it('connects a declined keyboard when it is plugged in again', async () => {
  const app = await renderApp({ isFreshInstall: true, hasKeyboard: true });
  await pressControl('Use on-screen keys');

  act(() => app.midi.unplug());
  act(() => app.midi.plugIn());
  await advanceTime();

  expect(screen.getByRole('button', { name: /Digital Piano, connected/ })).toBeOnTheScreen();
});

it('announces a connection', async () => {
  await scanWithScenario('found');

  await pressControl(/Stage Piano/);

  expect(getLastAnnouncement()).toBe('Stage Piano connected');
});

it('names a pressed key on a phone with large text', async () => {
  await renderApp({ isFreshInstall: true, fontScale: 2 });

  tapKeys(62);

  expect(screen.getByText('On-screen key')).toBeOnTheScreen();
  expect(getLastAnnouncement()).toBe('D4');
});

it('stays on the on-screen keys once they are chosen over a plugged-in keyboard', async () => {
  const app = await renderApp({ hasKeyboard: true });
  await app.navigateTo('InputPicker');

  await pressControl('Use on-screen keys');

  expect(screen.getByRole('button', { name: /On-screen keys/ })).toBeOnTheScreen();
});
