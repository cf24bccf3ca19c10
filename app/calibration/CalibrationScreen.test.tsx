import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { FAKE_USB_DEVICE } from '@/dev/fakeMidi';
import { advanceTime, pressControl, renderApp } from '@/test/harness/renderApp';
import { tapKeys } from '@/test/harness/screenKeys';
import { getLastAnnouncement, setAppState } from '@/test/harness/system';

async function openCalibration(options = {}) {
  const app = await renderApp({ hasKeyboard: true, settings: { inputProfiles: {} }, ...options });
  await app.navigateTo('Calibration');
  return app;
}

/** Starts an attempt and plays each of the sixteen clicks on the keyboard, late by `getOffsetMs`. */
async function playAttempt(app, getOffsetMs) {
  await pressControl('Start');
  const { startTimeMs } = app.services.audioOutput.playbacks.at(-1);
  app.midi.replayEvents(
    Array.from({ length: 16 }, (_, index) => ({
      type: 'noteOn',
      pitch: 60,
      velocity: 80,
      timeMs: startTimeMs + 2400 + index * 600 + getOffsetMs(index),
    })),
  );
  await advanceTime(12_100);
}

async function readProfiles({ services }) {
  return (await services.storage.getRecord({ name: 'settings' })).inputProfiles;
}

it('stores the offset for the connected keyboard only', async () => {
  const app = await openCalibration();
  await playAttempt(app, () => 85);
  expect(screen.getByText(/85 ms after the click/)).toBeOnTheScreen();
  expect(await readProfiles(app)).toEqual({ [FAKE_USB_DEVICE.id]: { latencyMs: 85 } });
});

it('measures the whole delay again when the input is already calibrated', async () => {
  const app = await openCalibration({
    settings: { inputProfiles: { [FAKE_USB_DEVICE.id]: { latencyMs: 200 } } },
  });
  await playAttempt(app, () => 30);
  expect((await readProfiles(app))[FAKE_USB_DEVICE.id].latencyMs).toBe(30);
});

it('stores nothing after an erratic attempt', async () => {
  const app = await openCalibration();
  await playAttempt(app, (index) => (index % 2) * 200);
  expect(screen.getByText('Too uneven to measure')).toBeOnTheScreen();
  expect(await readProfiles(app)).toEqual({});
});

it('calibrates the on-screen keys', async () => {
  const app = await openCalibration({ hasKeyboard: false });
  await pressControl('Start');
  await advanceTime(2400);
  for (let beatIndex = 0; beatIndex < 16; beatIndex++) {
    tapKeys(60);
    await advanceTime(600);
  }
  expect(await readProfiles(app)).toEqual({ screen: { latencyMs: 50 } });
});

it('publishes the presses that it expects', async () => {
  const app = await openCalibration({ playingStyle: 'perfect' });
  await pressControl('Start');
  await advanceTime(12_100);
  expect((await readProfiles(app))[FAKE_USB_DEVICE.id].latencyMs).toBe(0);
});

it('discards the attempt when the keyboard is unplugged', async () => {
  const app = await openCalibration({ playingStyle: 'perfect' });
  await pressControl('Start');
  await advanceTime(10_500);
  act(() => app.midi.unplug());
  await advanceTime(2000);
  expect(screen.getByText('Play along with the click')).toBeOnTheScreen();
  expect((await readProfiles(app))[FAKE_USB_DEVICE.id]?.latencyMs).toBeUndefined();
});

it('discards the attempt when the app moves to the background', async () => {
  const app = await openCalibration({ playingStyle: 'perfect' });
  await pressControl('Start');
  await advanceTime(10_500);
  setAppState('background');
  await advanceTime(2000);
  expect((await readProfiles(app))[FAKE_USB_DEVICE.id]?.latencyMs).toBeUndefined();
});

it('announces the result', async () => {
  await openCalibration();
  await pressControl('Start');
  await advanceTime(12_100);
  expect(getLastAnnouncement()).toMatch(/^Nothing was heard/);
});

it('stores the answer about the pedal', async () => {
  const app = await openCalibration();
  fireEvent.press(within(screen.getByLabelText('Sustain pedal')).getByRole('radio', { name: 'No' }));
  await advanceTime();
  expect(await readProfiles(app)).toEqual({ [FAKE_USB_DEVICE.id]: { hasPedal: false } });
});
