import { act, screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { AccessibilityInfo, AppState, BackHandler } from 'react-native';

import { gradeRun } from '@/engine/grading/gradeRun';
import { readScore } from '@/engine/parsing/readScore';
import { convertToEvents, createKeystrokes } from '@/engine/simulation/keystrokes';
import { PIANO_RANGE } from '@/engine/theory/pitch';
import { STUDY_XML } from '@/test/fixtures/musicXmlFile';
import { openNewPlan } from '@/test/harness/coach';
import { advanceTime, advanceUntil, pressControl, renderApp } from '@/test/harness/renderApp';
import { pressKeys, releaseKeys, tapKeys } from '@/test/harness/screenKeys';

const pieceId = 'ode-to-joy';
const FIRST_BAR = { firstBarIndex: 0, lastBarIndex: 0 };

async function openPlayer(params, options = {}) {
  const app = await renderApp(options);
  await app.navigateTo('PieceDetail', { pieceId });
  await app.navigateTo('Player', { pieceId, ...params });
  await screen.findByRole('button', { name: 'Stop' });
  return app;
}

async function playIntoGrade() {
  const app = await openPlayer({ mode: 'grade' }, { hasKeyboard: true, playingStyle: 'perfect' });
  await advanceUntil(() => screen.queryByText('Bar 2 of 16'));
  return app;
}

async function moveToBackground() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener('background')));
  await advanceTime();
}

async function pressSystemBack(addListenerSpy) {
  act(() => void addListenerSpy.mock.calls.at(-1)[1]());
  await advanceTime();
}

beforeEach(() => jest.clearAllMocks());

describe('Grade', () => {
  it('acceptance check 6: unplugging the keyboard voids the run and saves nothing', async () => {
    const app = await playIntoGrade();
    const storedKeys = [...app.stores.values.keys(), ...app.stores.files.keys()];
    act(() => app.midi.unplug());
    await advanceTime(1000);

    expect(screen.getByText('Keyboard lost—run not counted.')).toBeOnTheScreen();
    expect([...app.stores.values.keys(), ...app.stores.files.keys()]).toEqual(storedKeys);
  });

  it('voids the run when the app leaves the foreground', async () => {
    const app = await playIntoGrade();
    await moveToBackground();
    await advanceTime(1000);
    expect([app.getRouteName(), await app.services.storage.listRuns(pieceId)]).toEqual(['Report', []]);
  });

  it('locks the toolbar', async () => {
    await openPlayer({ mode: 'grade' }, { hasKeyboard: true });
    expect(screen.queryAllByRole('switch', { disabled: false })).toEqual([]);
    expect(screen.getByLabelText('Tempo locked at 100%')).toBeOnTheScreen();
  });

  it('asks before the back button discards a run', async () => {
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    const app = await playIntoGrade();
    await pressSystemBack(addListenerSpy);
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
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    const { app } = await openNewPlan();
    await pressControl('Continue');
    await pressControl('Start playing');
    await pressSystemBack(addListenerSpy);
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

describe('Play', () => {
  it('acceptance check 9: a loop that scores 92 at 80% raises the tempo to 85%', async () => {
    const app = await openPlayer({ mode: 'play', loop: FIRST_BAR, tempoPct: 80 }, { hasKeyboard: true });
    await pressControl('Adaptive tempo', 'switch');
    await pressControl('Start playing');
    const { timeline, hands, originMs } = app.pianist.getExpectation();
    const keystrokes = createKeystrokes(timeline).map((key) =>
      key.note.hand === 'L' ? { ...key, timeMs: key.timeMs + 120 } : key,
    );
    const events = convertToEvents(keystrokes, []);
    const capabilities = { pitchRange: PIANO_RANGE };
    expect(
      gradeRun({ timeline, events, hands, inputKind: 'midi', capabilities, baseQuarterBpm: 100 }).overall,
    ).toBe(92);

    app.midi.replayEvents(events.map((event) => ({ ...event, timeMs: originMs + event.timeMs })));
    await advanceUntil(() => app.pianist.getExpectation().originMs !== originMs);

    expect(screen.getByText('85%')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Clean pass. Tempo up to 85%');
  });

  it('plays on the on-screen keys and returns to Piece Detail on Stop', async () => {
    const app = await openPlayer({ mode: 'play' });
    await pressControl(/^Wait or follow/);
    await pressControl(/^Wait\./, 'radio');
    for (const pitches of [[48, 64], [64], [65], [67]]) {
      tapKeys(...pitches);
      await advanceTime(500);
    }
    expect(screen.getByText('Bar 2 of 16')).toBeOnTheScreen();
    expect(app.services.audioOutput.startedNotes.map((note) => note.pitch)).toEqual([48, 64, 64, 65, 67]);

    await pressControl('Stop');
    expect(app.getRouteName()).toBe('PieceDetail');
  });

  it.each(['Stop', 'the back button'])('adds the time spent playing to the week after %s', async (exit) => {
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    const app = await openPlayer({ mode: 'play' });
    pressKeys(64);
    await advanceTime(3000);
    releaseKeys(64);
    await advanceTime(10_000);
    await (exit === 'Stop' ? pressControl('Stop') : pressSystemBack(addListenerSpy));
    await advanceTime();
    expect((await app.services.storage.getWeek('2027-01-11')).dailyPlayingMs[2]).toBe(3000);
  });

  it("follows the keyboard to the end in the player's own tempo", async () => {
    const app = await openPlayer({ mode: 'play' }, { hasKeyboard: true });
    await pressControl(/^Wait or follow/);
    await pressControl(/^Follow me/, 'radio');
    app.pianist.setStyle('learner');
    await advanceUntil(() => screen.queryByText('You reached the end'), 60_000);
    expect(screen.getByText('Bar 16 of 16')).toBeOnTheScreen();
  });

  it('remembers the tools of a piece after a relaunch', async () => {
    const app = await openPlayer({ mode: 'play' });
    await pressControl('Left hand', 'switch');
    await pressControl('Decrease tempo');
    const relaunchedApp = await app.relaunchApp();
    await relaunchedApp.navigateTo('Player', { pieceId, mode: 'play' });
    expect(await screen.findByRole('switch', { name: 'Left hand' })).not.toBeChecked();
    expect(screen.getByText('95%')).toBeOnTheScreen();
  });

  it('sets a loop without dragging', async () => {
    await openPlayer({ mode: 'play' });
    await pressControl('Loop', 'switch');
    await pressControl('Increase first bar of the loop');
    const labels = screen
      .getAllByLabelText(/, in the loop$/)
      .map((bar) => bar.props['aria-label'] ?? bar.props.accessibilityLabel);
    expect(labels).toEqual(['Bar 2, in the loop', 'Bar 3, in the loop', 'Bar 4, in the loop']);
  });

  it('pauses and says why when the keyboard is unplugged', async () => {
    const app = await openPlayer({ mode: 'play' }, { hasKeyboard: true });
    await pressControl('Start playing');
    act(() => app.midi.unplug());
    await advanceTime();
    expect(screen.getByText('The keyboard was disconnected.')).toBeOnTheScreen();
  });

  it('says when the keyboard is back', async () => {
    const app = await openPlayer({ mode: 'play' }, { hasKeyboard: true });
    await pressControl('Start playing');
    act(() => app.midi.unplug());
    await advanceTime();
    act(() => app.midi.plugIn());
    expect(await screen.findByText('The keyboard is connected again.')).toBeOnTheScreen();
  });

  it('suggests one hand when the on-screen keys are too narrow', async () => {
    await openPlayer({ pieceId: 'minuet-in-g', mode: 'play' }, { deviceName: 'smallPhone' });
    await pressControl('Right hand only');
    expect(screen.queryByText(/Keys too narrow/)).toBeNull();
  });

  it('hides the keys on request while a keyboard is connected', async () => {
    await openPlayer({ mode: 'play' }, { hasKeyboard: true });
    await pressControl('Hide the keys');
    expect(screen.queryByLabelText('Piano keys')).toBeNull();
  });

  it('keeps the screen awake until it is left', async () => {
    const app = await openPlayer({ mode: 'play' });
    const allowSleep = app.services.screenLock.keepAwake.mock.results.at(-1).value;
    expect(allowSleep).not.toHaveBeenCalled();
    await pressControl('Stop');
    expect(allowSleep).toHaveBeenCalled();
  });
});

it('shows the opening bars while the rest of an imported piece loads', async () => {
  const app = await renderApp();
  const { storage } = app.services;
  const bytes = strToU8(STUDY_XML);
  const piece = await storage.importPiece({ bytes, ...readScore(bytes, 'study.xml') });
  jest.spyOn(storage, 'getScore').mockReturnValue(new Promise(() => undefined));

  await app.navigateTo('Player', { pieceId: piece.id, mode: 'play' });

  expect(screen.getByLabelText('Opening bars')).toBeOnTheScreen();
});
