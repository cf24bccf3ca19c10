import { createPlayerFixture, MIDI_INPUT, SCREEN_INPUT } from '@/test/fixtures/playerFixture';

const THREE_BARS = 'R: C4/2 D | E F | G A |';

function startPlaying(notation = THREE_BARS, setup = {}) {
  const fixture = createPlayerFixture(notation, setup);
  fixture.start();
  return fixture;
}

describe('ready state', () => {
  it('waits for the player', () => {
    const { advanceBy, getState } = createPlayerFixture(THREE_BARS);
    advanceBy(10_000);
    expect(getState()).toMatchObject({ status: 'ready', expectation: { kind: 'ready' } });
  });

  it('starts on a key', () => {
    const { pressKey, getState } = createPlayerFixture(THREE_BARS);
    pressKey(40);
    expect(getState().status).toBe('playing');
  });

  it('starts on the pedal', () => {
    const { setPedal, getState } = createPlayerFixture(THREE_BARS);
    setPedal(127);
    expect(getState().status).toBe('playing');
  });

  it('does not start on a pedal that is coming up', () => {
    const { player, setPedal, getState } = createPlayerFixture(THREE_BARS);
    setPedal(127);
    player.restart();
    setPedal(90);
    expect(getState().status).toBe('ready');
  });

  it('does not score the key that started it', () => {
    const { player, pressKey, attempts } = createPlayerFixture(THREE_BARS, { mode: 'coach' });
    pressKey(40);
    player.stop();
    expect(attempts[0].grade).toBeUndefined();
  });
});

describe('count-in', () => {
  it('shows the beat being counted', () => {
    const { advanceBy, getState } = startPlaying();
    advanceBy(2100);
    expect(getState().countInBeat).toBe(3);
  });

  it('sounds with the click off', () => {
    const { advanceToPosition, countHeardClicks } = startPlaying(THREE_BARS, {
      initialTools: { isClickOn: false },
    });
    advanceToPosition(6000);
    expect(countHeardClicks()).toBe(4);
  });
});

describe('pause', () => {
  it('returns to the start of the bar', () => {
    const { player, advanceToPosition, getState } = startPlaying();
    advanceToPosition(6500);
    player.pause();
    expect(getState()).toMatchObject({ status: 'paused', motion: { kind: 'resting', timeMs: 4000 } });
  });

  it('stops the sound', () => {
    const { player, advanceToPosition, advanceBy, countHeardClicks } = startPlaying();
    advanceToPosition(500);
    player.pause();
    advanceBy(5000);
    expect(countHeardClicks()).toBe(5);
  });

  it('lets the player try keys without resuming', () => {
    const { player, pressKey, getState } = startPlaying();
    player.pause();
    pressKey(60);
    expect(getState().status).toBe('paused');
  });

  it('scores the bars on both sides of it once each', () => {
    const fixture = startPlaying('R: C4/1 | D |', { mode: 'coach' });
    fixture.advanceToPosition(0);
    fixture.pressKey(60);
    fixture.advanceToPosition(4000);
    fixture.releaseKey(60);
    fixture.tapKeys(62, 63);
    fixture.player.pause();
    fixture.start();
    fixture.advanceToPosition(100);
    fixture.tapKeys(60);
    fixture.playPass();
    expect(fixture.attempts).toMatchObject([{ isComplete: true, grade: { notesHeard: 2, overall: 100 } }]);
  });

  it('keeps the earlier bars when the paused bar is tapped', () => {
    const { player, advanceToPosition, seekToBar, start, playPass, attempts } = startPlaying(THREE_BARS, {
      mode: 'coach',
    });
    advanceToPosition(5000);
    player.pause();
    seekToBar(1);
    start();
    playPass();
    expect(attempts).toMatchObject([{ isComplete: true }]);
  });

  it('scores a pedal change on the bar line at which playing resumes', () => {
    const fixture = startPlaying('R: !ped C4/1 | !ped D !lift |', { mode: 'coach' });
    fixture.advanceToPosition(0);
    fixture.pressKey(60);
    fixture.setPedal(127);
    fixture.advanceToPosition(4100);
    fixture.player.pause();
    fixture.setPedal(0);
    fixture.start();
    fixture.playPass([
      { type: 'noteOn', timeMs: 4000, pitch: 62, velocity: 80 },
      { type: 'sustain', timeMs: 4040, value: 127 },
      { type: 'sustain', timeMs: 8000, value: 0 },
    ]);
    expect(fixture.attempts[0].grade.components.pedal).toBe(100);
  });

  it.each(['backgrounded', 'audio_interrupted'])('follows the interruption %s', (interruption) => {
    const { player, getState } = startPlaying();
    player.interrupt(interruption);
    expect(getState()).toMatchObject({ status: 'paused', interruption });
  });

  it('follows the loss of the keyboard', () => {
    const { player, advanceToPosition, getState } = startPlaying();
    advanceToPosition(5000);
    player.setInput(SCREEN_INPUT);
    expect(getState()).toMatchObject({ status: 'paused', interruption: 'keyboard_lost', playedBarIndex: 1 });
  });

  it('keeps a scored attempt when the keyboard comes back', () => {
    const { player, advanceToPosition, start, getState } = startPlaying(THREE_BARS, { mode: 'coach' });
    advanceToPosition(5000);
    player.setInput(SCREEN_INPUT);
    player.setInput(MIDI_INPUT);
    start();
    expect(getState().playedBarIndex).toBe(1);
  });
});

describe('seeking', () => {
  it('restarts in the ready state at the first bar, uncoloured', () => {
    const { player, advanceToPosition, getState, getMark } = startPlaying();
    advanceToPosition(5000);
    player.restart();
    expect([getState().status, getState().playedBarIndex, getMark(1, 0, 64)]).toEqual([
      'ready',
      0,
      undefined,
    ]);
  });

  it('starts at a tapped bar', () => {
    const { seekToBar, start, getState } = createPlayerFixture(THREE_BARS);
    seekToBar(2);
    start();
    expect(getState().expectation).toMatchObject({ kind: 'timed', fromMs: 8000 });
  });

  it('stays on the second pass of a repeat when a bar of it is tapped', () => {
    const { advanceToPosition, seekToBar, getState } = startPlaying('R: |: C4/1 | D | E :|');
    advanceToPosition(17_000);
    seekToBar(0);
    expect(getState().playedBarIndex).toBe(3);
  });

  it('does not count an attempt from a later bar as complete', () => {
    const { seekToBar, playPass, attempts } = startPlaying(THREE_BARS, { mode: 'coach' });
    seekToBar(1);
    playPass();
    expect(attempts).toMatchObject([{ isComplete: false, grade: { overall: 100 } }]);
  });

  it('stays open with its colours at the end of Play', () => {
    const { playPass, getState, getMark, attempts } = startPlaying();
    playPass();
    expect([getState().status, getMark(2, 2, 69), attempts]).toEqual(['ended', 'right', []]);
  });

  it('rests the cursor at the end of Play', () => {
    const { playPass, getState } = startPlaying();
    playPass();
    expect(getState().motion).toEqual({ kind: 'resting', timeMs: 12_000 });
  });

  it('plays again from the first bar', () => {
    const { playPass, start, getState } = startPlaying();
    playPass();
    start();
    expect(getState()).toMatchObject({ status: 'playing', playedBarIndex: 0 });
  });
});

describe('playing time', () => {
  it('is the time between the keys', () => {
    const { player, playPass } = startPlaying();
    playPass();
    expect(player.takePlayingMs()).toBeCloseTo(12_000, -3);
  });

  it('leaves out a long silence', () => {
    const { player, tapKeys, advanceBy } = startPlaying(THREE_BARS, { initialTools: { pacing: 'wait' } });
    tapKeys(60);
    advanceBy(60_000);
    tapKeys(62);
    expect(player.takePlayingMs()).toBe(0);
  });

  it('leaves out keys that are tried during a pause', () => {
    const { player, tapKeys, advanceBy } = startPlaying();
    player.pause();
    tapKeys(60);
    advanceBy(1000);
    tapKeys(62);
    expect(player.takePlayingMs()).toBe(0);
  });
});
