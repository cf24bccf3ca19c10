import { act, fireEvent, screen } from '@testing-library/react-native';

import { PATH_UNITS } from '@/content/path';
import { advanceTime, advanceUntil, renderApp } from '@/test/harness/renderApp';

const MAX_ATTEMPT_COUNT = 5;
const MAX_ATTEMPT_MS = 120_000;
const TEST_TIMEOUT_MS = 900_000;
/** Long steps let React batch the frames of an exercise. The learner's keys keep their own times. */
const PLAYING_STEP_MS = 10_000;

/** A query by text is much quicker than one by role, which matters over 51 units. */
async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await advanceTime();
}

async function waitForResult({ pianist }) {
  await advanceUntil(() => pianist.getExpectation().kind !== 'ready');
  for (
    let elapsedMs = 0;
    elapsedMs < MAX_ATTEMPT_MS && pianist.getExpectation().kind !== 'none';
    elapsedMs += PLAYING_STEP_MS
  ) {
    await act(async () => jest.advanceTimersByTime(PLAYING_STEP_MS));
  }
  await advanceTime();
}

async function passUnit(app, unitId) {
  await pressText('Play to pass');
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    await waitForResult(app);
    if (screen.queryByText(`Unit ${unitId} passed`)) return;
    await pressText('Try again');
  }
  throw new Error(`unitId ${unitId} was not passed in ${MAX_ATTEMPT_COUNT} attempts`);
}

it(
  'takes a simulated learner through all 51 units to the finish',
  async () => {
    const app = await renderApp({ hasKeyboard: true, playingStyle: 'learner' });
    await app.navigateTo('PathMap');
    await pressText('Start');
    for (const { id } of PATH_UNITS) {
      await passUnit(app, id);
      await pressText(id === PATH_UNITS.length ? 'Finish' : 'Next unit');
    }
    expect(screen.getByText('51 of 51 units passed')).toBeOnTheScreen();
    expect(screen.getByText('You have finished the path')).toBeOnTheScreen();
  },
  TEST_TIMEOUT_MS,
);
