import { createPlayerFixture, MIDI_INPUT } from '@/test/fixtures/playerFixture';

function startWaiting(notation, tools = {}, setup = {}) {
  const fixture = createPlayerFixture(notation, { initialTools: { pacing: 'wait', ...tools }, ...setup });
  fixture.start();
  return { ...fixture, getRestingMs: () => fixture.getState().motion.timeMs };
}

describe('wait mode', () => {
  it('stops until the key arrives', () => {
    const { advanceBy, getRestingMs } = startWaiting('R: C4/2 D |');
    advanceBy(30_000);
    expect(getRestingMs()).toBe(0);
  });

  it('counts the key that starts it when that is the first note', () => {
    const { pressKey, getMark } = createPlayerFixture('R: C4/2 D |', { initialTools: { pacing: 'wait' } });
    pressKey(60);
    expect(getMark(0, 0, 60)).toBe('right');
  });

  it('stays on a chord with a key missing', () => {
    const { tapKeys, getRestingMs } = startWaiting('R: [C4 E G]/2 D |');
    tapKeys(60, 64);
    expect(getRestingMs()).toBe(0);
  });

  it('moves on when every key of the chord has been pressed', () => {
    const { tapKeys, getRestingMs } = startWaiting('R: [C4 E G]/2 D |');
    tapKeys(67, 60, 64);
    expect(getRestingMs()).toBe(2000);
  });

  it('stays on a wrong key', () => {
    const { tapKeys, getRestingMs } = startWaiting('R: C4/2 D |');
    tapKeys(62);
    expect(getRestingMs()).toBe(0);
  });

  it('is not satisfied by a key that was already held', () => {
    const { pressKey, advanceBy, getRestingMs } = startWaiting('R: C4/4 D E/2 |');
    pressKey(62);
    pressKey(60);
    advanceBy(5000);
    expect(getRestingMs()).toBe(1000);
  });

  it('needs a new press for a repeated note, even under the pedal', () => {
    const { setPedal, tapKeys, advanceBy, getRestingMs } = startWaiting('R: C4/4 C D/2 |');
    setPedal(127);
    tapKeys(60);
    advanceBy(5000);
    expect(getRestingMs()).toBe(1000);
  });

  it('needs no press for a tied note', () => {
    const { tapKeys, getRestingMs } = startWaiting('R: C4/4~ C D/2 |');
    tapKeys(60);
    expect(getRestingMs()).toBe(2000);
  });

  it('does not wait for a grace note', () => {
    const { tapKeys, getRestingMs } = startWaiting('R: D4/8+grace C/2 E |');
    tapKeys(60);
    expect(getRestingMs()).toBe(2000);
  });

  it('accepts a trill from its upper note', () => {
    const { tapKeys, getRestingMs } = startWaiting('R: C4/2+trill G |');
    tapKeys(62);
    expect(getRestingMs()).toBe(2000);
  });

  it('does not count the keys of a trill as wrong', () => {
    const { player, tapKeys } = startWaiting('R: C4/2+trill G |');
    tapKeys(60, 62, 60, 62);
    expect(player.marks.get(0).wrongKeys).toBeUndefined();
  });

  it("sounds the other hand when the player's note arrives", () => {
    const { audioOutput, advanceBy, tapKeys } = startWaiting('R: C4/2 D |\nL: C3/2 G |', { hands: ['R'] });
    tapKeys(60);
    advanceBy(10_000);
    expect(audioOutput.startedNotes.map((note) => note.pitch)).toEqual([48]);
  });

  it("plays the other hand in tempo between the player's notes", () => {
    const { audioOutput, advanceBy, tapKeys } = startWaiting('R: C4/1 |\nL: C3/4 D E F |', { hands: ['R'] });
    tapKeys(60);
    advanceBy(2100);
    expect(audioOutput.startedNotes.map((note) => note.pitch)).toEqual([48, 50, 52]);
  });

  it('damps the other hand on a pause', () => {
    const { player, audioOutput, tapKeys } = startWaiting('R: C4/2 D |\nL: C3/1 |', { hands: ['R'] });
    tapKeys(60);
    player.pause();
    expect(audioOutput.stoppedPitches).toEqual([48]);
  });

  it("does not wait for a note beyond the keyboard's range", () => {
    const input = { ...MIDI_INPUT, capabilities: { pitchRange: { lowestPitch: 48, highestPitch: 72 } } };
    const { tapKeys, getRestingMs } = startWaiting('R: C4/2 D |\nL: C2/1 |', {}, { input });
    tapKeys(60);
    expect(getRestingMs()).toBe(2000);
  });

  it('turns the click off when it is chosen', () => {
    const { changeTools, getState } = createPlayerFixture('R: C4/1 |');
    changeTools({ pacing: 'wait' });
    expect(getState().tools.isClickOn).toBe(false);
  });

  it('keeps a steady click on request', () => {
    const { advanceBy, countHeardClicks } = startWaiting('R: C4/1 |', { isClickOn: true });
    advanceBy(9500);
    expect(countHeardClicks()).toBe(10);
  });

  it('changes the steady click at a change of meter', () => {
    const { tapKeys, advanceBy, audioOutput } = startWaiting('R: C4/1 | !meter=3/4 D/2 E/4 |', {
      isClickOn: true,
    });
    tapKeys(60, 62);
    advanceBy(3500);
    const accents = audioOutput.getHeardEvents().map(({ accent }) => accent);
    expect(accents.slice(-4)).toEqual(['downbeat', 'beat', 'beat', 'downbeat']);
  });

  it('scores the share of keys that were right', () => {
    const { tapKeys, advanceBy, attempts } = startWaiting('R: C4/4 D E/2 |', {}, { mode: 'coach' });
    tapKeys(60, 61, 62, 64);
    advanceBy(2000);
    expect(attempts).toMatchObject([{ isComplete: true, grade: { overall: 75 } }]);
  });

  it('does not count a second try at a chord as wrong keys', () => {
    const { tapKeys, advanceBy, attempts } = startWaiting('R: [C4 E G]/1 |', {}, { mode: 'coach' });
    tapKeys(60, 64);
    tapKeys(60, 64, 67);
    advanceBy(4000);
    expect(attempts[0].grade.overall).toBe(100);
  });

  it('starts the next pass of a loop on an early first note', () => {
    const loop = { firstBarIndex: 0, lastBarIndex: 0 };
    const { tapKeys, getRestingMs } = startWaiting('R: C4/2 D | E/1 |', { loop });
    tapKeys(60, 62, 60);
    expect(getRestingMs()).toBe(2000);
  });
});
