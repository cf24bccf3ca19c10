import { PIANO_RANGE } from '@/engine/theory/pitch';
import { compileAt60 } from '@/test/fixtures/gradingFixture';

import { createMatcher } from './createMatcher';

function setUpMatcher(notation, options = {}) {
  const listener = { onNoteChange: jest.fn(), onWrongKeyChange: jest.fn() };
  const { timeline } = compileAt60(notation);
  const matcher = createMatcher(
    { timeline, hands: ['L', 'R'], pitchRange: PIANO_RANGE, ...options },
    listener,
  );
  return { matcher, listener, pressKey: (pitch, timeMs) => matcher.addKey({ pitch, timeMs, velocity: 64 }) };
}

describe('matching', () => {
  it('matches a key 200 ms after its note', () => {
    expect(setUpMatcher('R: C4/1 |').pressKey(60, 200)).toMatchObject({ kind: 'matched', offsetMs: 200 });
  });

  it('takes a key 201 ms after its note as wrong', () => {
    expect(setUpMatcher('R: C4/1 |').pressKey(60, 201).kind).toBe('wrong');
  });

  it('ignores a key more than 200 ms before the first onset', () => {
    expect(setUpMatcher('R: C4/1 |').pressKey(65, -201).kind).toBe('ignored');
  });

  it('keeps late repeated notes in order although each key is nearer to the next note', () => {
    const { matcher, pressKey } = setUpMatcher('R: C4/16 C C C r/2. |');
    [150, 400, 650, 900].forEach((timeMs) => pressKey(60, timeMs));
    expect(matcher.getKeys().map(({ noteIndex }) => noteIndex)).toEqual([0, 1, 2, 3]);
  });

  it('gives a note to the nearer of two keys', () => {
    const { matcher, pressKey } = setUpMatcher('R: C4/2 D |');
    pressKey(62, 1850);
    pressKey(62, 2010);
    expect(matcher.getKeys().map(({ kind }) => kind)).toEqual(['wrong', 'matched']);
  });

  it('assigns a wrong key to the note that is nearest in time and then in pitch', () => {
    const { pressKey } = setUpMatcher('R: C5/2 D |\nL: C3/2 D |');
    expect(pressKey(51, 1900)).toMatchObject({ kind: 'wrong', noteIndex: 2, offsetMs: -100 });
  });
});

describe('optional keys', () => {
  it('allows one key for a grace note', () => {
    const { pressKey } = setUpMatcher('R: C4/2 E/8+grace D/2 |');
    expect([pressKey(64, 1700).kind, pressKey(64, 1900).kind]).toEqual(['optional', 'wrong']);
  });

  it('allows the neighbours of a trill until 50 ms after its end', () => {
    const { pressKey } = setUpMatcher('R: C4/2+trill r |');
    const kinds = [100, 1000, 2050, 2051].map((timeMs) => pressKey(62, timeMs).kind);
    expect(kinds).toEqual(['optional', 'optional', 'optional', 'wrong']);
  });

  it('allows the correct key of a hand that is off', () => {
    expect(setUpMatcher('R: C5/1 |\nL: C3/1 |', { hands: ['R'] }).pressKey(48, 20).kind).toBe('optional');
  });

  it('never misses a note outside the range of the keyboard', () => {
    const { matcher, listener } = setUpMatcher('R: C7/1 |', {
      pitchRange: { lowestPitch: 48, highestPitch: 72 },
    });
    matcher.advanceTo(5000);
    expect(listener.onNoteChange).not.toHaveBeenCalled();
  });
});

describe('live changes', () => {
  it('misses a note only once its window has closed', () => {
    const { matcher, listener } = setUpMatcher('R: C4/2 D |');
    matcher.advanceTo(2200);
    expect(listener.onNoteChange.mock.calls).toEqual([[0, 'missed']]);
  });

  it('corrects a missed note when its key is delivered late', () => {
    const { matcher, listener, pressKey } = setUpMatcher('R: C4/1 |');
    matcher.advanceTo(900);
    pressKey(60, 10);
    expect(listener.onNoteChange).toHaveBeenLastCalledWith(0, 'right');
  });

  it('reports the key that a nearer one displaces as wrong', () => {
    const { listener, pressKey } = setUpMatcher('R: C4/1 |');
    pressKey(60, -150);
    pressKey(60, 0);
    expect(listener.onWrongKeyChange.mock.calls).toEqual([[0, expect.objectContaining({ timeMs: -150 })]]);
  });
});
