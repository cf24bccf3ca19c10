import { createPlayerFixture, MIDI_INPUT, SCREEN_INPUT } from '@/test/fixtures/playerFixture';

const REPEATED_BARS = 'R: |: C4/1 | D :|\nL: |: C3/1 | D :|';

function startGrade(setup = {}) {
  const fixture = createPlayerFixture(REPEATED_BARS, { mode: 'grade', ...setup });
  fixture.start();
  return fixture;
}

function playFirstChord(fixture) {
  fixture.advanceToPosition(0);
  fixture.tapKeys(48, 60);
  return fixture;
}

describe('Grade', () => {
  it('scores the whole piece with its repeats', () => {
    const { playPass, attempts } = startGrade();
    playPass();
    expect(attempts).toMatchObject([
      { ending: 'completed', isComplete: true, grade: { notesHeard: 8, overall: 100 } },
    ]);
  });

  it('has fixed conditions whatever tools it is given', () => {
    const { getState } = startGrade({ initialTools: { pacing: 'wait', tempoPct: 60, hands: ['R'] } });
    expect(getState().tools).toMatchObject({ pacing: 'timed', tempoPct: 100, hands: ['L', 'R'] });
  });

  it('ignores tool changes', () => {
    const { changeTools, getState } = startGrade();
    const state = getState();
    changeTools({ tempoPct: 60, isClickOn: false });
    expect(getState()).toBe(state);
  });

  it('ignores a tapped bar', () => {
    const { seekToBar, getState } = startGrade();
    seekToBar(1);
    expect(getState().playedBarIndex).toBe(0);
  });

  it('does not start without a keyboard', () => {
    expect(startGrade({ input: SCREEN_INPUT }).getState().status).toBe('ready');
  });

  it('has no pause', () => {
    const { player, getState } = startGrade();
    player.pause();
    expect(getState().status).toBe('playing');
  });

  it('discards the attempt on Restart', () => {
    const { player, attempts } = playFirstChord(startGrade());
    player.restart();
    player.stop();
    expect(attempts[0].events).toEqual([]);
  });

  it("makes no sound but the click, even for notes beyond the keyboard's range", () => {
    const input = { ...MIDI_INPUT, capabilities: { pitchRange: { lowestPitch: 55, highestPitch: 80 } } };
    const { playPass, listHeardPitches } = startGrade({ input });
    playPass([]);
    expect(listHeardPitches()).toEqual([]);
  });

  it('is voided by a disconnect', () => {
    const { player, attempts } = playFirstChord(startGrade());
    player.setInput(SCREEN_INPUT);
    expect(attempts).toMatchObject([{ ending: 'keyboard_lost', grade: undefined }]);
  });

  it('is voided by leaving the foreground', () => {
    const { player, attempts } = playFirstChord(startGrade());
    player.interrupt('backgrounded');
    expect(attempts).toMatchObject([{ ending: 'backgrounded', grade: undefined }]);
  });

  it('is not voided before it has started', () => {
    const { player, attempts } = createPlayerFixture(REPEATED_BARS, { mode: 'grade' });
    player.interrupt('backgrounded');
    expect(attempts).toEqual([]);
  });

  it('continues when the audio is interrupted', () => {
    const { player, getState } = startGrade();
    player.interrupt('audio_interrupted');
    expect(getState().status).toBe('playing');
  });

  it('reports the bars reached after an early Stop', () => {
    const { player, advanceToPosition, attempts } = playFirstChord(startGrade());
    advanceToPosition(1000);
    player.stop();
    expect(attempts).toMatchObject([
      { ending: 'stopped', isComplete: false, grade: { stoppedAtBarIndex: 0 } },
    ]);
  });

  it('finishes once', () => {
    const { player, playPass, attempts } = startGrade();
    playPass();
    player.stop();
    expect(attempts).toHaveLength(1);
  });
});
