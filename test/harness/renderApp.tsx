import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { createFakeMidi } from '@/dev/fakeMidi';
import { RETURNING_USER_SETTINGS } from '@/dev/returningUser';
import { createSimulatedPianist } from '@/dev/simulatedPianist';
import { createStorageServices } from '@/services/storage/createStorageServices';
import { createFakeAudioOutput } from '@/test/fakes/audioOutput';
import { createFakeClock } from '@/test/fakes/clock';
import { createFakeReportSink } from '@/test/fakes/reportSink';
import { createMemoryStores } from '@/test/fakes/stores';

import { renderComponent } from './renderComponent';

/** A Wednesday evening in local time. */
const DEFAULT_DATE = new Date(2027, 0, 13, 18);
const TIME_STEP_MS = 250;

/** Moves the fake clock in steps, so that React renders and promises settle along the way. */
export async function advanceTime(durationMs = 50) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, TIME_STEP_MS)));
  }
}

/** Moves the fake clock until `isDone` returns a truthy value. */
export async function advanceUntil(isDone, timeoutMs = 600_000) {
  for (let elapsedMs = 0; !isDone(); elapsedMs += TIME_STEP_MS) {
    if (elapsedMs >= timeoutMs) throw new Error(`the condition was still false after timeoutMs ${timeoutMs}`);
    await advanceTime(TIME_STEP_MS);
  }
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

/** Renders the real app over fakes, under fake timers, as a returning user unless `isFreshInstall` is set. */
export async function renderApp(options = {}) {
  const {
    isFreshInstall,
    hasKeyboard,
    playingStyle = 'silent',
    deviceName = 'phone',
    date = DEFAULT_DATE,
  } = options;
  const stores = options.stores ?? createMemoryStores();
  jest.useFakeTimers({ now: date, doNotFake: ['nextTick', 'queueMicrotask'] });

  const clock = createFakeClock();
  const midi = createFakeMidi(clock);
  const pianist = createSimulatedPianist(midi, clock);
  const downstreamSink = options.downstreamSink ?? createFakeReportSink();
  const pickedFiles = [];
  const services = {
    clock,
    midiInput: midi,
    audioOutput: createFakeAudioOutput(clock),
    ...createStorageServices({ ...stores, clock, downstreamSink }),
    filePicker: { pickFile: async () => pickedFiles.shift() },
    widgetSink: { writeSummary: jest.fn(async () => undefined) },
    haptics: { notifySuccess: jest.fn(), notifyFailure: jest.fn() },
    screenLock: { keepAwake: jest.fn(() => jest.fn()) },
    onExpectationChange: pianist.handleExpectation,
  };
  pianist.setStyle(playingStyle);
  if (hasKeyboard) midi.plugIn();
  if (!isFreshInstall && !options.stores) {
    await services.storage.updateRecord({ name: 'settings' }, () => ({
      ...RETURNING_USER_SETTINGS,
      ...options.settings,
    }));
  }
  await options.prepare?.(services);

  const navigation = createNavigationContainerRef();
  const view = renderComponent(
    <App services={services} navigationRef={navigation} onReady={options.onReady} />,
    { deviceName, fontScale: options.fontScale },
  );
  await advanceTime();
  await advanceTime();

  return {
    services,
    stores,
    midi,
    pianist,
    downstreamSink,
    getRouteName: () => navigation.getCurrentRoute()?.name,
    async navigateTo(name, params) {
      act(() => navigation.navigate(name, params));
      await advanceTime();
      await advanceTime();
    },
    /** Makes the next use of the file picker return this file. */
    queuePickedFile(name, bytes) {
      const file = {
        name,
        byteLength: bytes.length,
        readBytes: async () => bytes,
        discard: jest.fn(async () => undefined),
      };
      pickedFiles.push(file);
      return file;
    },
    /** Closes the app and opens it again on the same stores. */
    async relaunchApp(nextOptions = {}) {
      await advanceTime();
      view.unmount();
      return renderApp({
        hasKeyboard,
        playingStyle,
        deviceName,
        downstreamSink,
        date: new Date(),
        ...nextOptions,
        stores,
      });
    },
  };
}
