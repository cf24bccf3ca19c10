import { act, screen } from '@testing-library/react-native';

import { DISK_FULL_MESSAGE } from '@/test/fakes/stores';
import { advanceTime, pressControl, renderApp } from '@/test/harness/renderApp';

async function openSettings(options) {
  const app = await renderApp(options);
  await pressControl('Settings');
  return app;
}

it('keeps a changed setting after a relaunch', async () => {
  const app = await openSettings();
  await pressControl('Key labels', 'switch');

  await app.relaunchApp();
  await pressControl('Settings');

  expect(screen.getByRole('switch', { name: 'Key labels' })).toBeChecked();
});

it("shows a display setting in the tablet's example", async () => {
  const app = await renderApp({ deviceName: 'tablet' });
  await app.navigateTo('Settings');
  await pressControl('Fingering', 'switch');
  expect(screen.getByLabelText('Example keys without finger numbers')).toBeOnTheScreen();
});

it('says when a setting could not be saved', async () => {
  const app = await openSettings();
  app.stores.faults.failWrites({ message: DISK_FULL_MESSAGE });

  await pressControl('Key labels', 'switch');

  expect(screen.getByText(/This setting was not saved/)).toBeOnTheScreen();
});

it('steps the keyboard size down from 88 keys', async () => {
  await openSettings({ hasKeyboard: true });

  await pressControl('Decrease keyboard size');

  expect(screen.getByText('76 keys')).toBeOnTheScreen();
});

it('turns the pedal setting on when the keyboard sends a pedal', async () => {
  const app = await openSettings({ hasKeyboard: true });

  act(() => app.midi.sendEvent({ type: 'sustain', value: 127, timeMs: performance.now() }));
  await advanceTime();

  expect(screen.getByRole('switch', { name: 'Sustain pedal' })).toBeChecked();
});

it('sends no report after anonymous reports are turned off', async () => {
  const app = await openSettings();
  await pressControl('Anonymous reports', 'switch');

  app.services.reportSink.send({ area: 'render', code: 'uncaught_error' });
  await advanceTime();

  expect(app.downstreamSink.events).toEqual([]);
});
