import { createPlayerFixture, MIDI_INPUT } from '@/test/fixtures/playerFixture';

import { adaptTempo, toggleHand } from './tools';

const FOUR_BARS = 'R: C4/1 | D | E | F |\nL: C3/1 | D | E | F |';
const MIDDLE_BARS = { firstBarIndex: 1, lastBarIndex: 2 };

function startPlaying(initialTools, setup = {}) {
  const fixture = createPlayerFixture(FOUR_BARS, { initialTools, ...setup });
  fixture.start();
  return fixture;
}

describe('loop', () => {
  it('excludes the next downbeat', () => {
    const { getState } = startPlaying({ loop: MIDDLE_BARS, hands: ['R'] });
    expect(getState().timeline.notes.map((note) => note.pitch)).toEqual([50, 62, 52, 64]);
  });

  it('leads in to each pass', () => {
    const { playPass, getState } = startPlaying({ loop: MIDDLE_BARS });
    playPass();
    expect(getState()).toMatchObject({
      status: 'playing',
      playedBarIndex: 0,
      countInBeat: expect.any(Number),
    });
  });

  it('resets the colours for each pass', () => {
    const { playPass, getMark } = startPlaying({ loop: MIDDLE_BARS });
    playPass();
    expect(getMark(2, 0, 64)).toBeUndefined();
  });

  it('waits at the first bar of a new loop', () => {
    const { changeTools, getState } = startPlaying({});
    changeTools({ loop: MIDDLE_BARS });
    expect([getState().status, getState().timeline.bars[0].barIndex]).toEqual(['ready', 1]);
  });

  it('continues from the current bar when it is turned off', () => {
    const { advanceToPosition, changeTools, getState } = startPlaying({ loop: MIDDLE_BARS });
    advanceToPosition(5000);
    changeTools({ loop: undefined });
    expect(getState()).toMatchObject({ status: 'playing', playedBarIndex: 2 });
  });

  it('ends when a bar outside it is tapped', () => {
    const { seekToBar, getState } = startPlaying({ loop: MIDDLE_BARS });
    seekToBar(3);
    expect([getState().tools.loop, getState().playedBarIndex]).toEqual([undefined, 3]);
  });

  it('is dropped when it lies outside the piece', () => {
    const { getState } = startPlaying({ loop: { firstBarIndex: 2, lastBarIndex: 9 } });
    expect(getState().tools.loop).toBeUndefined();
  });

  it.each([
    [5, 'playing'],
    [20, 'ready'],
  ])('after %i minutes without a key, is %s', (minuteCount, expected) => {
    const { advanceBy, getState } = startPlaying({ loop: MIDDLE_BARS });
    advanceBy(minuteCount * 60_000);
    expect(getState().status).toBe(expected);
  });

  it('reports its last whole pass on Stop', () => {
    const { player, playPass, attempts } = startPlaying({ loop: MIDDLE_BARS }, { mode: 'coach' });
    playPass();
    player.stop();
    expect(attempts[0].grade.overall).toBe(100);
  });
});

describe('adaptive tempo', () => {
  it.each([
    [80, 90, 85],
    [80, 89, 80],
    [80, 70, 80],
    [80, 69, 75],
    [120, 100, 120],
    [40, 0, 40],
  ])('takes %i%% and a score of %i to %i%%', (tempoPct, passScore, expectedPct) => {
    expect(adaptTempo(tempoPct, passScore)).toBe(expectedPct);
  });

  it('announces the change after a clean pass', () => {
    const { playPass, getState } = startPlaying({ loop: MIDDLE_BARS, isAdaptive: true, tempoPct: 80 });
    playPass();
    expect(getState().adaptation).toEqual({ passScore: 100, previousTempoPct: 80, tempoPct: 85 });
  });

  it('plays the next pass at the new tempo', () => {
    const { playPass, getState } = startPlaying({ loop: MIDDLE_BARS, isAdaptive: true, tempoPct: 95 });
    playPass();
    expect(getState().timeline.durationMs).toBe(8000);
  });

  it('changes nothing after a pass with nothing heard', () => {
    const { playPass, getState } = startPlaying({ loop: MIDDLE_BARS, isAdaptive: true, tempoPct: 80 });
    playPass([]);
    expect(getState().tools.tempoPct).toBe(80);
  });

  it('changes nothing when it is off', () => {
    const { playPass, getState } = startPlaying({ loop: MIDDLE_BARS, tempoPct: 80 });
    playPass();
    expect(getState().tools.tempoPct).toBe(80);
  });

  it('treats the whole piece as a pass when there is no loop', () => {
    const { playPass, getState } = startPlaying({ isAdaptive: true, tempoPct: 80 });
    playPass();
    expect(getState().tools.tempoPct).toBe(85);
  });
});

describe('hands', () => {
  it('has the app play the hand that is off', () => {
    const { advanceToPosition, listHeardPitches } = startPlaying({ hands: ['R'] });
    advanceToPosition(5000);
    expect(listHeardPitches()).toEqual([48, 50]);
  });

  it('scores only the hand that is on', () => {
    const { playPass, attempts } = startPlaying({ hands: ['R'] }, { mode: 'coach' });
    playPass();
    expect(attempts[0].grade).toMatchObject({ notesHeard: 4, overall: 100 });
  });

  it('swaps hands when the only one is turned off', () => {
    expect(toggleHand(['R'], 'R')).toEqual(['L']);
  });

  it("has the app play notes beyond the keyboard's range", () => {
    const input = { ...MIDI_INPUT, capabilities: { pitchRange: { lowestPitch: 50, highestPitch: 80 } } };
    const { advanceToPosition, listHeardPitches } = startPlaying({}, { input });
    advanceToPosition(5000);
    expect(listHeardPitches()).toEqual([48]);
  });
});

describe('changes mid-piece', () => {
  it('counts in to the current bar at a new tempo in Play', () => {
    const { advanceToPosition, changeTools, getState } = startPlaying({});
    advanceToPosition(9000);
    changeTools({ tempoPct: 50 });
    expect(getState()).toMatchObject({ countInBeat: 1, expectation: { fromMs: 16_000 } });
  });

  it('does not interrupt for adaptive tempo', () => {
    const { advanceToPosition, changeTools, getState } = startPlaying({});
    advanceToPosition(9000);
    changeTools({ isAdaptive: true });
    expect(getState().countInBeat).toBeUndefined();
  });

  it('silences the click', () => {
    const { advanceToPosition, changeTools, countHeardClicks } = startPlaying({});
    advanceToPosition(500);
    changeTools({ isClickOn: false });
    advanceToPosition(9000);
    expect(countHeardClicks()).toBe(9);
  });

  it('starts a scored attempt again from its first bar', () => {
    const { advanceToPosition, changeTools, getState } = startPlaying({}, { mode: 'coach' });
    advanceToPosition(9000);
    changeTools({ hands: ['L'] });
    expect(getState().playedBarIndex).toBe(0);
  });

  it('records the changed tools on the attempt', () => {
    const { changeTools, playPass, attempts } = startPlaying({}, { mode: 'coach' });
    changeTools({ tempoPct: 90 });
    playPass();
    expect(attempts).toMatchObject([{ tools: { tempoPct: 90 } }]);
  });

  it('ignores a locked tool', () => {
    const { changeTools, getState } = startPlaying({}, { mode: 'coach', lockedTools: ['tempoPct'] });
    changeTools({ tempoPct: 90 });
    expect(getState().tools.tempoPct).toBe(100);
  });
});
