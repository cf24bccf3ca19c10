import { createPlayerFixture } from '@/test/fixtures/playerFixture';

const MELODY = 'R: C4/4 D E F | G A B C5 | D5 E F G | A5 B C6 D |';
const PITCHES = [60, 62, 64, 65, 67, 69, 71, 72, 74, 76, 77, 79, 81, 83, 84, 86];

function startFollowing(notation = MELODY, tools = {}) {
  const fixture = createPlayerFixture(notation, { initialTools: { pacing: 'follow', ...tools } });
  function playKeys(pitches, intervalMs = 1000) {
    for (const pitch of pitches) {
      fixture.tapKeys(pitch);
      fixture.advanceBy(intervalMs);
    }
  }
  return { ...fixture, playKeys };
}

describe('Follow me', () => {
  it('holds its position while no key is pressed', () => {
    const { playKeys, advanceBy, getState } = startFollowing();
    playKeys(PITCHES.slice(0, 5));
    advanceBy(30_000);
    expect(getState().motion).toEqual({ kind: 'resting', timeMs: 5000 });
  });

  it('continues past a wrong note, and marks the written one as missed', () => {
    const { playKeys, getMark } = startFollowing();
    playKeys([60, 62, 63, 65, 67]);
    expect([getMark(0, 2, 64), getMark(1, 0, 67)]).toEqual(['missed', 'right']);
  });

  it('finds the player after a skipped bar', () => {
    const { playKeys, getState } = startFollowing();
    playKeys([...PITCHES.slice(0, 4), ...PITCHES.slice(8, 13)]);
    expect(getState().playedBarIndex).toBe(3);
  });

  it('removes the wrong-key marks of the keys that identified a skip', () => {
    const { player, playKeys } = startFollowing();
    playKeys([...PITCHES.slice(0, 4), ...PITCHES.slice(8, 13)]);
    expect([0, 1, 2, 3].flatMap((barIndex) => player.marks.get(barIndex)?.wrongKeys ?? [])).toEqual([]);
  });

  it('goes back with a restart, and clears the later colours', () => {
    const { playKeys, getState, getMark } = startFollowing();
    playKeys([...PITCHES.slice(0, 11), ...PITCHES.slice(0, 5)]);
    expect([getState().playedBarIndex, getMark(2, 0, 74)]).toEqual([1, undefined]);
  });

  it("plays the other hand at the player's tempo", () => {
    const notation = 'R: C4/4 D E F | G A B C5 | D5/1 |\nL: R | R | C3/4 D E F |';
    const { playKeys, advanceBy, audioOutput } = startFollowing(notation, { hands: ['R'] });
    playKeys(PITCHES.slice(0, 9), 500);
    advanceBy(1400);
    expect(audioOutput.startedNotes.map((note) => note.pitch)).toEqual([48, 50, 52, 53]);
  });

  it('ends after the last note', () => {
    const { playKeys, advanceBy, getState } = startFollowing();
    playKeys(PITCHES);
    advanceBy(1000);
    expect(getState().status).toBe('ended');
  });

  it('starts the next pass of a loop on its first note', () => {
    const { playKeys, getState } = startFollowing(MELODY, { loop: { firstBarIndex: 0, lastBarIndex: 0 } });
    playKeys([60, 62, 64, 65, 60], 300);
    expect(getState().motion).toEqual({ kind: 'resting', timeMs: 1000 });
  });
});
