import { act, screen, within } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '@/test/harness/renderApp';

it('acceptance check 1: a fresh install shows the device list and "Use on-screen keys"', async () => {
  await renderApp({ isFreshInstall: true, hasKeyboard: true });

  expect(screen.getByRole('button', { name: /Digital Piano/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use on-screen keys' })).toBeOnTheScreen();
});

it('acceptance check 2: pressing middle C on a keyboard shows "C4"', async () => {
  const app = await renderApp({ isFreshInstall: true, hasKeyboard: true });

  act(() => app.midi.sendEvent({ type: 'noteOn', pitch: 60, velocity: 74, timeMs: performance.now() }));

  const panel = within(screen.getByTestId('key-name-panel'));
  expect(panel.getByText('C4')).toBeOnTheScreen();
  expect(panel.getByText('Velocity 74')).toBeOnTheScreen();
  await advanceTime();
});

it('leads from the on-screen keys to Today', async () => {
  const app = await renderApp({ isFreshInstall: true });

  await pressControl('Use on-screen keys');

  expect(app.getRouteName()).toBe('Today');
});

it('shows the first session only once', async () => {
  const app = await renderApp({ isFreshInstall: true });
  await pressControl('Continue');

  const relaunchedApp = await app.relaunchApp();

  expect(relaunchedApp.getRouteName()).toBe('Today');
});
