import fc from 'fast-check';

import { listPitches } from '@/engine/keyboard/keyboardRange';
import { getNoteKey } from '@/engine/score/noteKey';
import { isInRange, PIANO_RANGE } from '@/engine/theory/pitch';
import { createPlayerFixture, MIDI_INPUT, SCREEN_INPUT } from '@/test/fixtures/playerFixture';

const NOTATION = `
R: G4/4 |: [C5 E]/4 C C D/8+grace C/4~ | C/2 D+trill | !volta=1 R :| !volta=2 E/4 E+fermata r/2 | C6/2. |
L: r/4  |: C3/2 G2                     | C3/8 D E F G/2 | C2/1      :| R                           | C3/2. |`;
const SMALL_KEYBOARD = { ...MIDI_INPUT, capabilities: { pitchRange: { lowestPitch: 48, highestPitch: 76 } } };
const PROPERTY_OPTIONS = { seed: 6, numRuns: 300 };

const barIndexArbitrary = fc.integer({ min: 0, max: 5 });
const pitchArbitrary = fc.constantFrom(36, 43, 48, 50, 52, 61, 67, 72, 74, 76, 84);
const toolChangesArbitrary = fc.record(
  {
    pacing: fc.constantFrom('timed', 'wait', 'follow'),
    loop: fc.option(fc.record({ firstBarIndex: barIndexArbitrary, lastBarIndex: barIndexArbitrary }), {
      nil: undefined,
    }),
    isAdaptive: fc.boolean(),
    hands: fc.constantFrom(['L'], ['R'], ['L', 'R']),
    tempoPct: fc.integer({ min: 20, max: 140 }),
    isClickOn: fc.boolean(),
  },
  { requiredKeys: [] },
);
const actionArbitrary = fc.oneof(
  fc.tuple(fc.constantFrom('pressKey', 'pressKey', 'releaseKey'), pitchArbitrary),
  fc.tuple(fc.constant('advanceBy'), fc.integer({ min: 1, max: 6000 })),
  fc.tuple(fc.constant('changeTools'), toolChangesArbitrary),
  fc.tuple(fc.constant('seekToBar'), barIndexArbitrary),
  fc.tuple(fc.constant('setPedal'), fc.constantFrom(0, 127)),
  fc.tuple(fc.constant('setInput'), fc.constantFrom(MIDI_INPUT, SCREEN_INPUT, SMALL_KEYBOARD)),
  fc.tuple(fc.constantFrom('start', 'start', 'pause', 'restart', 'playNextKeys')),
);
const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 40, size: 'max' });

function createDriver() {
  const fixture = createPlayerFixture(NOTATION);
  const { player } = fixture;
  const listKeys = (isListed) =>
    listPitches(PIANO_RANGE).filter((key) => isListed(player.keyStates.get(key)?.highlight));
  const driver = {
    ...fixture,
    input: MIDI_INPUT,
    pause: player.pause,
    restart: player.restart,
    setInput(input) {
      driver.input = input;
      player.setInput(input);
    },
    releaseAllKeys: () => listPitches(PIANO_RANGE).forEach(fixture.releaseKey),
    listHeldKeys: () => listKeys((highlight) => highlight && highlight !== 'next'),
    listNextKeys: () => listKeys((highlight) => highlight === 'next'),
    playNextKeys: () => fixture.tapKeys(...driver.listNextKeys()),
    runAction: ([name, argument]) => driver[name](argument),
  };
  return driver;
}

function expectCursorSynchronized(driver) {
  const { status, timeline, playedBarIndex, motion, tools } = driver.getState();

  const { startMs, durationMs } = timeline.bars[playedBarIndex];
  const cursorMs =
    motion.kind === 'resting'
      ? motion.timeMs
      : Math.min(motion.untilMs, Math.max(motion.fromMs, driver.getNowMs() - motion.originMs));
  expect(cursorMs).toBeGreaterThanOrEqual(startMs - 0.01);
  expect(cursorMs).toBeLessThanOrEqual(startMs + durationMs + 0.01);

  // After a pause or the end, a new input's range applies only when playing resumes.
  if (status === 'paused' || status === 'ended') return;
  const { pitchRange } = driver.input.capabilities;
  const upcomingNotes = timeline.notes.filter(
    (note) =>
      note.role === 'required' &&
      note.onsetMs >= cursorMs - 50.01 &&
      tools.hands.includes(note.hand) &&
      isInRange(note.pitch, pitchRange),
  );
  // A self-paced cursor that has just left a chord is still within its tolerance.
  const onsets = [...new Set(upcomingNotes.map((note) => note.onsetMs))].slice(0, 2);
  const nextChordNotes = upcomingNotes.filter((note) => onsets.includes(note.onsetMs));
  expect(nextChordNotes.map((note) => note.pitch)).toEqual(expect.arrayContaining(driver.listNextKeys()));
  const nextNoteKeys = nextChordNotes.map((note) => `${note.barIndex}:${getNoteKey(note.tick, note.pitch)}`);
  const markedNoteKeys = [0, 1, 2, 3, 4, 5].flatMap((index) =>
    [...(driver.player.marks.get(index)?.notes ?? [])].flatMap(([key, mark]) =>
      mark === 'next' ? [`${index}:${key}`] : [],
    ),
  );
  expect(nextNoteKeys).toEqual(expect.arrayContaining(markedNoteKeys));
}

describe('under random tool changes, seeks and keys', () => {
  it('keeps the cursor synchronised with the expected notes', () => {
    const property = fc.property(actionsArbitrary, (sequence) => {
      const driver = createDriver();
      for (const step of sequence) {
        driver.runAction(step);
        expectCursorSynchronized(driver);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('leaves no key highlighted once every key is up', () => {
    const property = fc.property(actionsArbitrary, (sequence) => {
      const driver = createDriver();
      sequence.forEach(driver.runAction);
      driver.releaseAllKeys();
      expect(driver.listHeldKeys()).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('leaves nothing sounding after Stop', () => {
    const property = fc.property(actionsArbitrary, (sequence) => {
      const driver = createDriver();
      const soundingPitches = new Set();
      driver.audioOutput.startNote = (key) => soundingPitches.add(key);
      driver.audioOutput.stopNote = (key) => soundingPitches.delete(key);
      sequence.forEach(driver.runAction);
      driver.player.stop();
      const runningPlaybacks = driver.audioOutput.playbacks.filter(
        (playback) => playback.stopTimeMs === undefined,
      );
      expect([...soundingPitches, ...runningPlaybacks]).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reaches the end in wait mode when the highlighted keys are played', () => {
    const property = fc.property(actionsArbitrary, (sequence) => {
      const driver = createDriver();
      sequence.forEach(driver.runAction);
      driver.changeTools({ pacing: 'wait', loop: undefined });
      driver.start();
      driver.releaseAllKeys();
      for (let count = 0; count < 60 && driver.listNextKeys().length > 0; count++) driver.playNextKeys();
      driver.advanceBy(120_000);
      expect(driver.getState().status).toBe('ended');
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 100 });
  });
});
