import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DEFAULT_METRONOME_SETTINGS } from '@/engine/metronome/settings';
import { advanceTime, pressControl, renderApp } from '@/test/harness/renderApp';
import { getLastAnnouncement, setAppState } from '@/test/harness/system';

async function openMetronome(settings = {}) {
  const app = await renderApp({
    prepare: ({ storage }) =>
      storage.updateRecord({ name: 'metronomeSettings' }, () => ({
        ...DEFAULT_METRONOME_SETTINGS,
        bpm: 60,
        ...settings,
      })),
  });
  await app.navigateTo('Metronome');
  return app;
}

function getClickIntervalsMs({ services }) {
  const timesMs = services.audioOutput.getHeardEvents().map(({ timeMs }) => timeMs);
  return timesMs.slice(1).map((timeMs, index) => Math.round(timeMs - timesMs[index]));
}

const getSlider = () => screen.getByRole('slider', { name: 'Tempo' });

it('clicks at the set tempo until it is stopped', async () => {
  const app = await openMetronome();
  await pressControl('Start');
  await advanceTime(3200);
  await pressControl('Stop');
  await advanceTime(2000);
  expect(getClickIntervalsMs(app)).toEqual([1000, 1000, 1000]);
});

it('shows the beat that is being heard', async () => {
  await openMetronome();
  await pressControl('Start');
  await advanceTime(5200);
  expect(screen.getByRole('img', { name: 'Beat 2 of 4' })).toBeOnTheScreen();
  expect(screen.getByText('Bar 2')).toBeOnTheScreen();
});

it('changes tempo on a beat without restarting the sound', async () => {
  const app = await openMetronome();
  await pressControl('Start');
  await advanceTime(1200);
  await pressControl('Increase tempo');
  await advanceTime(3000);
  expect(getClickIntervalsMs(app)).toEqual([1000, 1000, 984, 984]);
  expect(app.services.audioOutput.playbacks).toHaveLength(1);
});

it('shows the tempo that the trainer has reached', async () => {
  await openMetronome();
  await pressControl('Tempo trainer', 'switch');
  await pressControl('Start');
  await advanceTime(16_200);
  expect(screen.getByText('64')).toBeOnTheScreen();
  expect(screen.getByText('Bar 5 · next speed-up in 4 bars')).toBeOnTheScreen();
});

it('returns to the set tempo from one step of the trainer', async () => {
  await openMetronome({ tempoTrainer: { isEnabled: true, stepBpm: 1, intervalBarCount: 4 } });
  await pressControl('Start');
  await advanceTime(16_200);
  await pressControl('Decrease tempo');
  await advanceTime(1000);
  expect(getSlider()).toHaveAccessibilityValue({ now: 60 });
});

it.each([
  ['Increase tempo', '61 beats per minute'],
  ['Increase meter', '5/4'],
])('announces the value after "%s"', async (name, expectedText) => {
  await openMetronome();
  await pressControl(name);
  expect(getLastAnnouncement()).toBe(expectedText);
});

it('hides the beat in a silent bar', async () => {
  await openMetronome({ silentBars: { isEnabled: true, playedBarCount: 1, silentBarCount: 1 } });
  await pressControl('Start');
  await advanceTime(4200);
  expect(screen.getByText('Bar 2 · silent')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: '4 in a bar' })).toBeOnTheScreen();
});

it('takes the tempo from taps', async () => {
  await openMetronome();
  for (let tapIndex = 0; tapIndex < 3; tapIndex++) {
    await pressControl('Tap tempo');
    await advanceTime(450);
  }
  expect(getSlider()).toHaveAccessibilityValue({ now: 120 });
});

it('follows a drag of the slider', async () => {
  await openMetronome();
  fireEvent(getSlider().children[0], 'layout', { nativeEvent: { layout: { width: 242, height: 6 } } });
  await advanceTime();
  act(() =>
    fireGestureHandler(getByGestureTestId('tempo-drag'), [{ state: State.ACTIVE, x: 51 }, { x: 111 }]),
  );
  expect(getSlider()).toHaveAccessibilityValue({ now: 120 });
});

it('lets a screen reader adjust the slider', async () => {
  await openMetronome();
  fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(getSlider()).toHaveAccessibilityValue({ now: 55 });
});

it('regroups an odd meter', async () => {
  const app = await openMetronome({ meter: { beatCount: 7, beatValue: 8 }, beatGroups: [2, 2, 3] });
  await pressControl('Increase grouping');
  await pressControl('Start');
  await advanceTime(3600);
  expect(getClickIntervalsMs(app)).toEqual([1000, 1500, 1000]);
});

it('offers every meter at once on a tablet', async () => {
  const app = await renderApp({ deviceName: 'tablet' });
  await app.navigateTo('Metronome');
  await pressControl('12/8', 'radio');
  expect(screen.getByText('12/8 · dotted crotchet beat')).toBeOnTheScreen();
});

it('remembers the settings after a relaunch', async () => {
  const app = await openMetronome();
  await pressControl('Decrease meter');
  await pressControl('Edit silent bars');
  await pressControl('Increase bars silent');
  await pressControl('Done');
  await pressControl('Back');
  await (await app.relaunchApp()).navigateTo('Metronome');
  expect(screen.getByText('3/4')).toBeOnTheScreen();
  expect(screen.getByText('3 played, 2 silent')).toBeOnTheScreen();
});

it('says when the settings could not be saved', async () => {
  const app = await openMetronome();
  app.stores.faults.failWrites({});
  await pressControl('Increase tempo');
  await advanceTime(500);
  expect(screen.getByText(/These settings were not saved/)).toBeOnTheScreen();
});

it('keeps the screen awake only while it runs', async () => {
  const { keepAwake } = (await openMetronome()).services.screenLock;
  await pressControl('Start');
  await pressControl('Stop');
  expect(keepAwake).toHaveBeenCalledTimes(1);
  expect(keepAwake.mock.results[0].value).toHaveBeenCalledTimes(1);
});

it.each([
  ['an interruption', ({ services }) => act(() => services.audioOutput.emitInterruption())],
  ['another screen', (app) => app.navigateTo('Calibration')],
  ['the background', () => setAppState('background')],
])('stops for %s', async (_, triggerEvent) => {
  const app = await openMetronome();
  await pressControl('Start');
  await triggerEvent(app);
  expect(app.services.audioOutput.playbacks[0].stopTimeMs).toBeDefined();
  expect(screen.queryByText('Stop', { includeHiddenElements: true })).toBeNull();
});
