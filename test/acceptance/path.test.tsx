import { screen } from '@testing-library/react-native';

import { findUnit } from '@/content/path';
import { createMemoryStores } from '@/test/fakes/stores';
import { advanceTime, advanceUntil, pressControl, renderApp } from '@/test/harness/renderApp';
import { pressKeys, releaseKeys, tapKeys } from '@/test/harness/screenKeys';

const MIDDLE_C = 60;

async function openUnit(unitId, options) {
  const app = await renderApp(options);
  await app.navigateTo('PathMap');
  await app.navigateTo('Unit', { unitId });
  return app;
}

async function waitForResult() {
  await advanceUntil(() => screen.queryByText('Try again'));
  await advanceTime();
}

/** Plays unit 1, which has fourteen middle Cs, after `wrongKeyCount` wrong keys. */
async function playFirstUnit(wrongKeyCount = 0) {
  await pressControl('Play to pass');
  for (const pitch of [MIDDLE_C, ...Array(wrongKeyCount).fill(MIDDLE_C + 2), ...Array(13).fill(MIDDLE_C)]) {
    tapKeys(pitch);
    await advanceTime(400);
  }
  await waitForResult();
}

/** Plays the learner's notes of a timed unit, each `offsetMs` after its onset. */
async function playTimedUnit(app, offsetMs = 0) {
  await pressControl('Play to pass');
  await pressControl('Start playing');
  const { timeline, hands, originMs } = app.pianist.getExpectation();
  for (const { pitch, onsetMs, durationMs } of timeline.notes.filter(({ hand }) => hands.includes(hand))) {
    await advanceTime(originMs + onsetMs + offsetMs - app.services.clock.getTimeMs());
    pressKeys(pitch);
    await advanceTime(durationMs * 0.8);
    releaseKeys(pitch);
  }
  await waitForResult();
}

function readProgress(app) {
  return app.services.storage.getRecord({ name: 'pathProgress' });
}

describe('a unit on on-screen keys', () => {
  it('is announced as passed in wait mode', async () => {
    await openUnit(1);
    await playFirstUnit();
    expect(screen.getByText('Unit 1 passed')).toBeOnTheScreen();
  });

  it('gives one success haptic when it is passed', async () => {
    const app = await openUnit(1);
    await playFirstUnit();
    expect(app.services.haptics.notifySuccess).toHaveBeenCalledTimes(1);
  });

  it('stays passed after a relaunch', async () => {
    const app = await openUnit(1);
    await playFirstUnit();
    await (await app.relaunchApp()).navigateTo('PathMap');
    expect(screen.getByRole('button', { name: 'Unit 1, Middle C, passed' })).toBeOnTheScreen();
  });

  it('is passed in time with the beat', async () => {
    const app = await openUnit(9);
    await playTimedUnit(app);
    expect((await readProgress(app)).units).toEqual([{ unitId: 9, status: 'passed', bestScore: 100 }]);
  });

  it('offers calibration when every tile was steadily late', async () => {
    await playTimedUnit(await openUnit(6), 140);
    expect(screen.getByRole('button', { name: 'Calibrate' })).toBeOnTheScreen();
  });

  it('names a wrong key on the tile that was due', async () => {
    await openUnit(1);
    await playFirstUnit(1);
    expect(screen.getByLabelText('C, right hand finger 1, right, wrong key D')).toBeOnTheScreen();
  });

  it('is not passed at 82 in wait mode', async () => {
    const app = await openUnit(1);
    await playFirstUnit(3);
    expect(screen.getByText('Score 85 to pass. Most units take a few tries.')).toBeOnTheScreen();
    expect((await readProgress(app)).units).toEqual([{ unitId: 1, status: 'open' }]);
  });

  it('becomes the last activity', async () => {
    const { services } = await openUnit(1);
    await playFirstUnit();
    expect(await services.storage.getRecord({ name: 'lastActivity' })).toEqual({ kind: 'path' });
  });

  it('adds its playing time to the week', async () => {
    const { services } = await openUnit(1);
    const addPlayingTime = jest.spyOn(services.storage, 'addPlayingTime');
    await playFirstUnit();
    expect(Math.max(...addPlayingTime.mock.calls.flat())).toBeGreaterThan(5000);
  });

  it('keeps the pass for a retry after a failed save', async () => {
    const app = await openUnit(1);
    app.stores.faults.failWrites();
    await playFirstUnit();
    app.stores.faults.clear();
    await pressControl('Save this run');
    expect((await readProgress(app)).units).toEqual([{ unitId: 1, status: 'passed', bestScore: 100 }]);
  });

  it('offers the next unit only once the pass is saved', async () => {
    const app = await openUnit(1);
    app.stores.faults.failWrites();
    await playFirstUnit();
    expect(screen.queryByRole('button', { name: 'Next unit' })).toBeNull();

    app.stores.faults.clear();
    await pressControl('Save my pass');
    expect(await screen.findByRole('button', { name: 'Next unit' })).toBeOnTheScreen();
  });
});

describe('the lesson', () => {
  it('counts no bars in the Player before bars are taught', async () => {
    await openUnit(7);
    await pressControl('Try it');
    expect(screen.getByRole('heading', { name: 'Au clair de la lune, Try it' })).toBeOnTheScreen();
  });

  it('offers the practice tools in Try it of an untimed unit with notation', async () => {
    await openUnit(31);
    await pressControl('Try it');
    expect(screen.getByRole('switch', { name: 'Loop' })).toBeEnabled();
  });

  it('has no Try it in an untimed unit of tiles', async () => {
    await openUnit(1);
    expect(screen.queryByRole('button', { name: 'Try it' })).toBeNull();
  });

  it('leads to the next unit once it is passed', async () => {
    await openUnit(1);
    await playFirstUnit();
    await pressControl('Back');
    await pressControl('Next unit');
    expect(screen.getByRole('heading', { name: 'D and E' })).toBeOnTheScreen();
  });

  it('sounds the picture', async () => {
    const { services } = await openUnit(2);
    await pressControl('Hear the example');
    await advanceTime(3000);
    expect(services.audioOutput.getHeardEvents().map(({ pitch }) => pitch)).toEqual([60, 62, 64]);
  });

  it('sounds the exercise on Listen', async () => {
    const { services } = await openUnit(9);
    await pressControl('Listen');
    await advanceTime(3500);
    expect(services.audioOutput.getHeardEvents().map(({ pitch }) => pitch)).toEqual([64, 64, 64, 62, 60]);
  });

  it('counts Try it on a timed unit as practice', async () => {
    await openUnit(9, { hasKeyboard: true, playingStyle: 'perfect' });
    await pressControl('Try it');
    await waitForResult();
    expect(screen.getByText('Good practice')).toBeOnTheScreen();
  });

  it('offers the timed exercise after Try it', async () => {
    const app = await openUnit(9, { hasKeyboard: true, playingStyle: 'perfect' });
    await pressControl('Try it');
    await waitForResult();
    await pressControl('Play to pass');
    await waitForResult();
    expect((await readProgress(app)).units).toEqual([{ unitId: 9, status: 'passed', bestScore: 100 }]);
  });

  it('explains a link to a unit that does not exist', async () => {
    await openUnit(52);
    expect(screen.getByText('This lesson was not found')).toBeOnTheScreen();
  });
});

describe('the map', () => {
  it('offers a retry when the progress cannot be read', async () => {
    const stores = createMemoryStores();
    const { getValues } = stores.keyValueStore;
    stores.keyValueStore.getValues = (keys) =>
      keys.join().includes('pathProgress') ? Promise.reject(new Error('read failed')) : getValues(keys);
    await (await renderApp({ stores })).navigateTo('PathMap');
    expect(screen.getByText('Your path could not be opened')).toBeOnTheScreen();
  });

  it('marks the earlier units skipped on Skip to, and opens the chosen one', async () => {
    const app = await renderApp();
    await app.navigateTo('PathMap');
    await pressControl('Unit 3, F and G, locked');
    await pressControl('Skip ahead');
    expect(screen.getByText(findUnit(3).paragraphs[0])).toBeOnTheScreen();
    expect((await readProgress(app)).units).toEqual([
      { unitId: 1, status: 'skipped' },
      { unitId: 2, status: 'skipped' },
    ]);
  });

  it('passes every unit of a chapter on Test out', async () => {
    const app = await renderApp({ hasKeyboard: true, playingStyle: 'perfect' });
    await app.navigateTo('PathMap');
    await pressControl('Chords', 'tab');
    await pressControl('Test out');
    await pressControl('Start the test');
    await waitForResult();
    const passedUnits = [17, 18, 19, 20, 21, 22, 23, 24].map((unitId) => ({ unitId, status: 'passed' }));
    expect((await readProgress(app)).units).toEqual(passedUnits);
  });

  it('passes nothing when a chapter test scores below 85', async () => {
    const app = await renderApp();
    await app.navigateTo('ChapterTest', { chapterIndex: 0 });
    await pressControl('Start playing');
    await advanceTime(5000);
    tapKeys(MIDDLE_C);
    await waitForResult();
    expect(screen.getByText('Not there yet')).toBeOnTheScreen();
    expect((await readProgress(app)).units).toEqual([]);
  });
});
