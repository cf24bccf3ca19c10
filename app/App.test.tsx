import { act, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { createMemoryStores } from '@/test/fakes/stores';
import { advanceTime, pressControl, renderApp } from '@/test/harness/renderApp';

it('is ready once its first screen is shown', async () => {
  const onReady = jest.fn();
  await renderApp({ onReady });
  expect(onReady).toHaveBeenCalledTimes(1);
});

it('is ready when the settings cannot be read, so that the error is visible', async () => {
  const onReady = jest.fn();
  const stores = createMemoryStores();
  stores.faults.failReads();
  await renderApp({ onReady, stores });
  expect(onReady).toHaveBeenCalledTimes(1);
});

it('opens on "Try again" once the settings can be read', async () => {
  const stores = createMemoryStores();
  stores.faults.failReads();
  await renderApp({ stores });
  stores.faults.clear();

  await pressControl('Try again');

  expect(screen.getByText('Welcome to Clefstep')).toBeOnTheScreen();
});

it.each([
  ['phone', true],
  ['tablet', false],
])('sets the status bar of a %s to hidden: %s', async (deviceName, isHidden) => {
  await renderApp({ deviceName });
  expect(screen.UNSAFE_getByType(StatusBar).props.hidden).toBe(isHidden);
});

it('shows a notice when audio fails', async () => {
  const { services } = await renderApp();
  act(() => services.audioOutput.emitFailure());
  expect(screen.getByText(/Sound could not be played/)).toBeOnTheScreen();
});

it('shows no notice for a second audio failure', async () => {
  const { services } = await renderApp();
  act(() => services.audioOutput.emitFailure());
  await advanceTime(7000);

  act(() => services.audioOutput.emitFailure());

  expect(screen.queryByText(/Sound could not be played/)).toBeNull();
});
