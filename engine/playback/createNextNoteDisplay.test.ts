import { createPlayerFixture } from '@/test/fixtures/playerFixture';

const NOTATION = 'R: C4/4 D E F |';

function getHighlightAtSecondNote(setup) {
  const { player, start, advanceToPosition } = createPlayerFixture(NOTATION, setup);
  start();
  advanceToPosition(900);
  return player.keyStates.get(62)?.highlight;
}

it('marks the next key by default', () => {
  expect(getHighlightAtSecondNote()).toBe('next');
});

describe('without key hints', () => {
  it('marks the first key', () => {
    const { player } = createPlayerFixture(NOTATION, { hasKeyHints: false });
    expect(player.keyStates.get(60)?.highlight).toBe('next');
  });

  it('leaves a later key unmarked', () => {
    expect(getHighlightAtSecondNote({ hasKeyHints: false })).toBeUndefined();
  });
});
