import { screen } from '@testing-library/react-native';

import { getWeekStart } from '@/engine/progress/week';
import { TRAINERS, TRAINERS_BY_ID } from '@/engine/trainers/catalog';
import { advanceTime, advanceUntil, pressControl, renderApp } from '@/test/harness/renderApp';
import { tapKeys } from '@/test/harness/screenKeys';
import { getLastAnnouncement } from '@/test/harness/system';

const ROUND_TIMEOUT_MS = 120_000;
const NOTE_MISSES = ['treble C D4', 'treble C A4', 'treble C F4'];

function storeProgress(trainerId, changes) {
  const progress = { trainerId, level: 1, missedItems: [], cleanRounds: 0, ...changes };
  return ({ storage }) => storage.updateRecord({ name: 'trainerProgress', id: trainerId }, () => progress);
}

async function openTrainer(trainerId, options) {
  const app = await renderApp(options);
  await app.navigateTo('Trainer', { trainerId });
  return app;
}

const getProgress = (app, id) => app.services.storage.getRecord({ name: 'trainerProgress', id });
const getAskedPitch = (app) => app.pianist.getExpectation().chords[0][0];
const waitForSummary = () => advanceUntil(() => screen.queryByText(/^of \d+ right$/));

it.each(TRAINERS)(
  'a simulated pianist plays a clean round of $title',
  async ({ id }) => {
    const app = await openTrainer(id, { hasKeyboard: true, playingStyle: 'perfect' });
    await waitForSummary();

    expect(screen.getByLabelText('20 right, 0 missed')).toBeOnTheScreen();
    expect(await getProgress(app, id)).toMatchObject({ cleanRounds: 1, missedItems: [] });
  },
  ROUND_TIMEOUT_MS,
);

it.each([TRAINERS_BY_ID.notes, TRAINERS_BY_ID.rhythm])(
  'a learner reaches the summary of $title with a miss counted',
  async ({ id }) => {
    await openTrainer(id, { hasKeyboard: true, playingStyle: 'learner' });
    await waitForSummary();

    expect(screen.getByLabelText(/^\d+ right, [1-9]\d* missed$/)).toBeOnTheScreen();
  },
  ROUND_TIMEOUT_MS,
);

it(
  'the third clean round opens the next level',
  async () => {
    const prepare = storeProgress('notes', { cleanRounds: 2 });
    await openTrainer('notes', { hasKeyboard: true, playingStyle: 'perfect', prepare });
    await waitForSummary();
    await pressControl('Start level 2');

    expect(screen.getByText('Level 2')).toBeOnTheScreen();
  },
  ROUND_TIMEOUT_MS,
);

it('a right on-screen key adds to the streak', async () => {
  const app = await openTrainer('notes');
  tapKeys(getAskedPitch(app));
  await advanceTime();

  expect(screen.getByLabelText('Streak 1')).toBeOnTheScreen();
});

it('a right answer gives one success haptic', async () => {
  const app = await openTrainer('notes');
  tapKeys(getAskedPitch(app));
  await advanceTime();

  expect(app.services.haptics.notifySuccess).toHaveBeenCalledTimes(1);
});

it('does not name a recurring miss while it is being asked', async () => {
  await openTrainer('notes', { prepare: storeProgress('notes', { missedItems: ['treble C D4'] }) });

  expect(screen.queryByText('D4')).toBeNull();
});

it('a wrong key shows the right answer', async () => {
  await openTrainer('notes', { prepare: storeProgress('notes', { missedItems: ['treble C D4'] }) });
  tapKeys(64);
  await advanceTime();

  expect(screen.getByText('This is D4')).toBeOnTheScreen();
});

it('a miss is announced to a screen reader', async () => {
  await openTrainer('notes', { prepare: storeProgress('notes', { missedItems: ['treble C D4'] }) });
  tapKeys(64);
  await advanceTime();

  expect(getLastAnnouncement()).toBe('This is D4. You played E4. Now play D4.');
});

it('a miss is offered for review after leaving mid-round and relaunching', async () => {
  const app = await openTrainer('notes');
  tapKeys(getAskedPitch(app) + 1);
  await pressControl('Back');
  await (await app.relaunchApp()).navigateTo('Tabs', { screen: 'Practice' });

  expect(await screen.findByRole('button', { name: 'Review 1 miss in Note reading' })).toBeOnTheScreen();
});

it('a review clears the misses', async () => {
  const prepare = storeProgress('notes', { missedItems: NOTE_MISSES });
  const app = await renderApp({ hasKeyboard: true, playingStyle: 'perfect', prepare });
  await app.navigateTo('Tabs', { screen: 'Practice' });
  await pressControl('Review 3 misses in Note reading');
  await waitForSummary();
  await pressControl('Done');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

it('playing time is added to the week on leaving', async () => {
  const app = await openTrainer('notes', { hasKeyboard: true, playingStyle: 'perfect' });
  await advanceTime(4000);
  await pressControl('Back');
  const week = await app.services.storage.getWeek(getWeekStart(new Date()));

  expect(Math.max(...week.dailyPlayingMs)).toBeGreaterThan(2500);
});

it('an interval is answered by tapping its name', async () => {
  await openTrainer('intervals', { prepare: storeProgress('intervals', { missedItems: ['rising C4 5P'] }) });
  await pressControl('Major 3rd');

  expect(screen.getByRole('button', { name: 'Perfect 5th, right answer' })).toBeOnTheScreen();
});

it('an ear item can be heard again', async () => {
  const app = await openTrainer('echo', { prepare: storeProgress('echo', { missedItems: ['C4 D4 E4'] }) });
  await advanceTime(2000);
  await pressControl('Hear again');
  await advanceTime(2000);

  expect(app.services.audioOutput.getHeardEvents().map(({ pitch }) => pitch)).toEqual([
    60, 62, 64, 60, 62, 64,
  ]);
});

it('a rhythm without a tap waits instead of counting a miss', async () => {
  const app = await openTrainer('rhythm');
  await pressControl('Start');
  await advanceTime(7000);

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  expect(await getProgress(app, 'rhythm')).toBeUndefined();
});

it('an earlier level can be replayed', async () => {
  await openTrainer('chords', { prepare: storeProgress('chords', { level: 3 }) });
  await pressControl('Levels');
  await pressControl(/^Level 1,/);

  expect(screen.getByText('Level 1')).toBeOnTheScreen();
});

it('a failed save is shown', async () => {
  const app = await openTrainer('notes');
  app.stores.faults.failWrites();
  tapKeys(getAskedPitch(app));
  await advanceTime();

  expect(screen.getByText(/^Your progress was not saved/)).toBeOnTheScreen();
});
