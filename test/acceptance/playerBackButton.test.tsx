import { fireEvent, screen } from '@testing-library/react-native';

import { openNewPlan } from '@/test/harness/coach';
import { openPlayer, PIECE_ID } from '@/test/harness/player';
import { advanceTime, pressControl } from '@/test/harness/renderApp';
import { pressAndroidBack, setAppState } from '@/test/harness/system';

async function openPlayedPiece(mode = 'play') {
  const app = await openPlayer({ mode }, { hasKeyboard: true, playingStyle: 'perfect' });
  await advanceTime(8000);
  return app;
}

async function readLastPlayedAt({ services }) {
  await advanceTime(500);
  return (await services.storage.getPieceSummaries([PIECE_ID]))[0].lastPlayedAt;
}

it('records a Play session that the back button ends', async () => {
  const app = await openPlayedPiece();
  await pressAndroidBack();
  expect(await readLastPlayedAt(app)).toMatch(/^2027-01-13/);
});

it('records a Play session that ends after the app was in the background', async () => {
  const app = await openPlayedPiece();
  await setAppState('background');
  await setAppState('active');
  await pressAndroidBack();
  expect(await readLastPlayedAt(app)).toMatch(/^2027-01-13/);
});

it('leaves a paused attempt paused when leaving is cancelled', async () => {
  await openNewPlan();
  await pressControl('Continue');
  await pressControl('Start playing');
  await pressControl('Pause');
  await pressAndroidBack();
  await pressControl('Keep playing');
  expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
});

describe('a press in the frame after Stop', () => {
  async function stopAndPressBack() {
    fireEvent.press(screen.getByRole('button', { name: 'Stop' }));
    await pressAndroidBack();
  }

  it('keeps a Grade run', async () => {
    const app = await openPlayedPiece('grade');
    await stopAndPressBack();
    await advanceTime(500);
    expect(await app.services.storage.listRuns(PIECE_ID)).toHaveLength(1);
  });

  it('keeps a Play session', async () => {
    const app = await openPlayedPiece();
    await stopAndPressBack();
    expect(await readLastPlayedAt(app)).toMatch(/^2027-01-13/);
  });

  it('leaves only the Player', async () => {
    const app = await openPlayedPiece();
    await stopAndPressBack();
    await advanceTime(500);
    expect(app.getRouteName()).toBe('PieceDetail');
  });
});

it('stores a Grade run once when the app leaves the foreground in the frame after Stop', async () => {
  const app = await openPlayedPiece('grade');
  fireEvent.press(screen.getByRole('button', { name: 'Stop' }));
  setAppState('background');
  await advanceTime(500);
  expect(await app.services.storage.listRuns(PIECE_ID)).toHaveLength(1);
});
