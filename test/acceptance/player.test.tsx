import { act, screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { gradeRun } from '@/engine/grading/gradeRun';
import { readScore } from '@/engine/parsing/readScore';
import { convertToEvents, createKeystrokes } from '@/engine/simulation/keystrokes';
import { PIANO_RANGE } from '@/engine/theory/pitch';
import { STUDY_XML } from '@/test/fixtures/musicXmlFile';
import { openPlayer, PIECE_ID } from '@/test/harness/player';
import { advanceTime, advanceUntil, pressControl, renderApp } from '@/test/harness/renderApp';
import { pressKeys, releaseKeys, tapKeys } from '@/test/harness/screenKeys';
import { pressAndroidBack } from '@/test/harness/system';

const FIRST_BAR = { firstBarIndex: 0, lastBarIndex: 0 };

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
    expect(screen.getByText('Clean pass. Tempo up to 85%')).toBeOnTheScreen();
  });

  it('waits for each chord on the on-screen keys, and sounds it', async () => {
    const app = await openPlayer({ mode: 'play' });
    await pressControl(/^Wait or follow/);
    await pressControl(/^Wait\./, 'radio');
    for (const pitches of [[48, 64], [64], [65], [67]]) {
      tapKeys(...pitches);
      await advanceTime(500);
    }
    expect(screen.getByText('Bar 2 of 16')).toBeOnTheScreen();
    expect(app.services.audioOutput.startedNotes.map((note) => note.pitch)).toEqual([48, 64, 64, 65, 67]);
  });

  it('returns to Piece Detail on Stop', async () => {
    const app = await openPlayer({ mode: 'play' });
    await pressControl('Stop');
    expect(app.getRouteName()).toBe('PieceDetail');
  });

  it.each(['Stop', 'the back button'])('adds the time spent playing to the week after %s', async (exit) => {
    const app = await openPlayer({ mode: 'play' });
    pressKeys(64);
    await advanceTime(3000);
    releaseKeys(64);
    await advanceTime(10_000);
    await (exit === 'Stop' ? pressControl('Stop') : pressAndroidBack());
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
    await relaunchedApp.navigateTo('Player', { pieceId: PIECE_ID, mode: 'play' });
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

  it('names the pickup as an end of the loop', async () => {
    await openPlayer({ pieceId: 'fur-elise', mode: 'play', loop: { firstBarIndex: 0, lastBarIndex: 2 } });
    expect(screen.getByText('From pickup')).toBeOnTheScreen();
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
