import { createPlayerFixture } from '@/test/fixtures/playerFixture';

const THREE_BARS = 'R: C4/2 D | E F | G A |';

function startPlaying(notation = THREE_BARS) {
  const fixture = createPlayerFixture(notation);
  fixture.start();
  return fixture;
}

describe('live colours', () => {
  it.each([
    [0, 'right'],
    [-100, 'early'],
    [100, 'late'],
  ])('marks a key at an offset of %i ms as %s', (offsetMs, mark) => {
    const { advanceToPosition, pressKey, getMark } = startPlaying();
    advanceToPosition(2000 + offsetMs);
    pressKey(62);
    expect(getMark(0, 2, 62)).toBe(mark);
  });

  it('marks a note that is not played as missed', () => {
    const { advanceToPosition, getMark } = startPlaying();
    advanceToPosition(300);
    expect(getMark(0, 0, 60)).toBe('missed');
  });

  it('marks the coming note as next', () => {
    const { advanceToPosition, getMark } = startPlaying();
    advanceToPosition(300);
    expect(getMark(0, 2, 62)).toBe('next');
  });

  it('shows a wrong key at the pitch played', () => {
    const { player, advanceToPosition, pressKey } = startPlaying();
    advanceToPosition(0);
    pressKey(61);
    expect(player.marks.get(0).wrongKeys).toEqual([{ tick: 0, pitch: 61 }]);
  });

  it('colours both noteheads of a tie', () => {
    const { advanceToPosition, pressKey, getMark } = startPlaying('R: C4/1~ | C |');
    advanceToPosition(0);
    pressKey(60);
    expect(getMark(1, 0, 60)).toBe('right');
  });

  it('clears a section when its repeat begins', () => {
    const { advanceToPosition, getMark } = startPlaying('R: |: C4/1 | D | E | F | G :|');
    advanceToPosition(20_020);
    expect(getMark(4, 0, 67)).toBeUndefined();
  });

  it('notifies only the bar and the key of a key press', () => {
    const { player, advanceToPosition, pressKey } = startPlaying();
    advanceToPosition(4000);
    const notifications = [];
    [0, 1, 2].forEach((barIndex) =>
      player.marks.subscribe(barIndex, () => notifications.push(`bar ${barIndex}`)),
    );
    [62, 64, 65].forEach((pitch) =>
      player.keyStates.subscribe(pitch, () => notifications.push(`key ${pitch}`)),
    );
    player.subscribe(() => notifications.push('state'));
    pressKey(64);
    expect(notifications).toEqual(['bar 1', 'key 64']);
  });

  it("puts each hand's next finger on its key", () => {
    const { player } = createPlayerFixture('R: C4/1 |\nL: r/2 G3 |');
    player.setFingerLookup(() => 1);
    expect([60, 55].map(player.keyStates.get)).toEqual([
      { highlight: 'next', fingering: { finger: 1, hand: 'R' } },
      { fingering: { finger: 1, hand: 'L' } },
    ]);
  });
});
