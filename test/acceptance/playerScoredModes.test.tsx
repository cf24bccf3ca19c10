import { act, screen } from '@testing-library/react-native';

import { openNewPlan } from '@/test/harness/coach';
import { openPlayer, PIECE_ID } from '@/test/harness/player';
import { advanceTime, advanceUntil, pressControl } from '@/test/harness/renderApp';
import { pressAndroidBack, setAppState } from '@/test/harness/system';

async function playGradeUntilBar2() {
  const app = await openPlayer({ mode: 'grade' }, { hasKeyboard: true, playingStyle: 'perfect' });
  await advanceUntil(() => screen.queryByText('Bar 2 of 16'));
  return app;
}

describe('Grade', () => {
  it('acceptance check 6: unplugging the keyboard voids the run and saves nothing', async () => {
    const app = await playGradeUntilBar2();
    const storedKeys = [...app.stores.values.keys(), ...app.stores.files.keys()];
    act(() => app.midi.unplug());
    await advanceTime(1000);

    expect(screen.getByText('Keyboard lost—run not counted.')).toBeOnTheScreen();
    expect([...app.stores.values.keys(), ...app.stores.files.keys()]).toEqual(storedKeys);
  });

  it('voids the run when the app leaves the foreground', async () => {
    const app = await playGradeUntilBar2();
    setAppState('background');
    await advanceTime(1000);
    expect([app.getRouteName(), await app.services.storage.listRuns(PIECE_ID)]).toEqual(['Report', []]);
  });

  it('locks the toolbar', async () => {
    await openPlayer({ mode: 'grade' }, { hasKeyboard: true });
    expect(screen.queryAllByRole('switch', { disabled: false })).toEqual([]);
    expect(screen.getByLabelText('Tempo locked at 100%')).toBeOnTheScreen();
  });

  it('asks before the back button discards a run', async () => {
    const app = await playGradeUntilBar2();
    await pressAndroidBack();
    expect(app.getRouteName()).toBe('Player');
    await pressControl('Leave');
    expect(app.getRouteName()).toBe('PieceDetail');
  });

  it('offers calibration before the first run on a keyboard', async () => {
    await openPlayer(
      { mode: 'grade' },
      { hasKeyboard: true, playingStyle: 'perfect', settings: { inputProfiles: {} } },
    );
    await advanceTime(2000);
    expect(screen.getByRole('button', { name: 'Calibrate' })).toBeOnTheScreen();
    expect(screen.queryByText('Count-in')).toBeNull();
  });
});

describe('a scored exercise', () => {
  it('resumes on "Keep playing" after the back button paused it', async () => {
    const { app } = await openNewPlan();
    await pressControl('Continue');
    await pressControl('Start playing');
    await pressAndroidBack();
    await pressControl('Keep playing');
    expect(app.pianist.getExpectation().kind).toBe('timed');
  });

  it('offers to connect a keyboard when nothing was heard from the on-screen keys', async () => {
    await openNewPlan({ hasKeyboard: false });
    await pressControl('Continue');
    await pressControl('Stop');
    await pressControl('Connect a keyboard');
    expect(screen.getByText('Your keyboard')).toBeOnTheScreen();
  });
});
