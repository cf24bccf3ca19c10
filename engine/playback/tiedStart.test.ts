import { createPlayerFixture } from '@/test/fixtures/playerFixture';

const TIED_BASS = 'R: C5/1 | D/2 E |\nL: C3/1~ | C/1 |';

function startAtSecondBar(notation, pacing) {
  const fixture = createPlayerFixture(notation, { initialTools: { pacing } });
  fixture.seekToBar(1);
  fixture.start();
  if (pacing === 'timed') fixture.advanceToPosition(4000);
  return { ...fixture, listWrongKeys: () => fixture.player.marks.get(1)?.wrongKeys ?? [] };
}

describe.each(['timed', 'wait'])('starting at a bar, with %s pacing', (pacing) => {
  it('allows the key of a note that is tied into the bar', () => {
    const { tapKeys, listWrongKeys } = startAtSecondBar(TIED_BASS, pacing);
    tapKeys(74, 48);
    expect(listWrongKeys()).toEqual([]);
  });

  it('takes the key of a note that ended before the bar as wrong', () => {
    const { tapKeys, listWrongKeys } = startAtSecondBar(TIED_BASS, pacing);
    tapKeys(72);
    expect(listWrongKeys()).toEqual([{ tick: 0, pitch: 72 }]);
  });
});

it('does not wait for a note that is tied into the first bar', () => {
  const { tapKeys, getState } = startAtSecondBar(TIED_BASS, 'wait');
  tapKeys(74);
  expect(getState().motion).toEqual({ kind: 'resting', timeMs: 6000 });
});
