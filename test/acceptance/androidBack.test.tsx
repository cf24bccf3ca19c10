import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '@/test/harness/renderApp';
import { pressAndroidBack } from '@/test/harness/system';

it('leaves the app from the first session', async () => {
  await renderApp({ isFreshInstall: true });
  expect(await pressAndroidBack()).toBe(false);
});

it('leaves the app from Today, and does not return to the first session', async () => {
  await renderApp({ isFreshInstall: true });
  await pressControl('Continue');
  expect(await pressAndroidBack()).toBe(false);
});

it('returns from another tab to Today', async () => {
  const app = await renderApp();
  await pressControl('Library', 'tab');
  await pressAndroidBack();
  expect(app.getRouteName()).toBe('Today');
});

it.each(
  [
    ['Settings'],
    ['InputPicker'],
    ['Calibration'],
    ['Metronome'],
    ['ScoringGuide'],
    ['PathMap'],
    ['SightReading'],
    ['SightReadingPlayer', { level: 1 }],
    ['Unit', { unitId: 1 }],
    ['Trainer', { trainerId: 'notes' }],
    ['PieceDetail', { pieceId: 'ode-to-joy' }],
    ['Plan', { pieceId: 'ode-to-joy' }],
  ].map(([name, params]) => ({ name, params })),
)('returns from $name', async ({ name, params }) => {
  const app = await renderApp();
  await app.navigateTo(name, params);
  await pressAndroidBack();
  expect(app.getRouteName()).toBe('Today');
});

it('closes a sheet', async () => {
  const app = await renderApp();
  await app.navigateTo('Settings');
  await pressControl('Credits');

  await pressAndroidBack();

  expect(screen.queryByText('Piano sound')).toBeNull();
  expect(app.getRouteName()).toBe('Settings');
});

it('closes a dialog', async () => {
  const app = await renderApp({ isFreshInstall: true });
  app.midi.setBluetoothScenario('denied');
  await pressControl('Find Bluetooth keyboards');

  await pressAndroidBack();

  expect(screen.queryByText('Bluetooth was not allowed')).toBeNull();
  expect(app.getRouteName()).toBe('FirstSession');
});

it('stops the metronome', async () => {
  const app = await renderApp();
  await app.navigateTo('Metronome');
  await pressControl('Start');
  await advanceTime(1000);

  await pressAndroidBack();

  expect(app.services.audioOutput.playbacks[0].stopTimeMs).toBeDefined();
});
