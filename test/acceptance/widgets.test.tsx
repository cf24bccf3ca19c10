import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { advanceTime, pressControl, renderApp } from '@/test/harness/renderApp';

async function sendLink(url) {
  act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
  await advanceTime(500);
}

async function launchFromLink(url, options) {
  Linking.getInitialURL.mockResolvedValue(url);
  const app = await renderApp(options);
  await advanceTime(500);
  return app;
}

async function startPath({ storage }) {
  await storage.updateRecord({ name: 'pathProgress' }, () => ({
    units: [{ unitId: 1, status: 'passed' }],
    lastUnitId: 1,
  }));
}

beforeEach(() => {
  Linking.addEventListener.mockClear();
  Linking.getInitialURL.mockResolvedValue(null);
});

describe('the summary', () => {
  it('is written once at launch, and once more when minutes are added', async () => {
    const { services } = await renderApp();
    await advanceTime(1000);
    await act(() => services.storage.addPlayingTime(12 * 60_000));
    await advanceTime(1000);
    expect(services.widgetSink.writeSummary.mock.calls).toEqual([
      [{ weekStart: '2027-01-11', dailyMinutes: [0, 0, 0, 0, 0, 0, 0] }],
      [{ weekStart: '2027-01-11', dailyMinutes: [0, 0, 12, 0, 0, 0, 0] }],
    ]);
  });

  it('has a link that starts the next step', async () => {
    const app = await renderApp({ prepare: startPath });
    await advanceTime(1000);
    await sendLink(app.services.widgetSink.writeSummary.mock.lastCall[0].nextStep.url);
    expect(app.getRouteName()).toBe('Unit');
  });
});

describe('a link', () => {
  it('opens its screen from a cold start, with Today behind it', async () => {
    const app = await launchFromLink('clefstep://metronome');
    expect(app.getRouteName()).toBe('Metronome');
    await pressControl('Back');
    expect(app.getRouteName()).toBe('Today');
  });

  it('opens Today from another screen when it is stale', async () => {
    const app = await renderApp();
    await app.navigateTo('Settings');
    await sendLink('clefstep://coachplayer/1/deleted-piece');
    expect(app.getRouteName()).toBe('Today');
  });

  it('leaves its screen as it is when that is already open', async () => {
    const app = await renderApp();
    await app.navigateTo('Metronome');
    await pressControl('Start');
    await sendLink('clefstep://metronome');
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  it('waits for the first session', async () => {
    const app = await launchFromLink('clefstep://metronome', { isFreshInstall: true, hasKeyboard: true });
    expect(app.getRouteName()).toBe('FirstSession');
    await pressControl('Continue');
    await advanceTime(500);
    expect(app.getRouteName()).toBe('Metronome');
  });
});
