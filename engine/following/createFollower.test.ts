import { compileNotation } from '@/engine/notation/compileNotation';
import { buildTimeline } from '@/engine/playback/buildTimeline';
import { PIANO_RANGE } from '@/engine/theory/pitch';
import type { Hand } from '@/types/score';

import { createFollower } from './createFollower';

/** 24 notes, one a second. */
const MELODY = 'R: C4/4 D E F | G E C G | A B C5 A4 | F D B3 D4 | E5 D C B4 | A G F# G |';

function setUpFollower(text: string, { hands = ['L', 'R'] as Hand[], startMs = 0 } = {}) {
  const timeline = buildTimeline(compileNotation(`tempo: 60\n${text}`));
  const follower = createFollower({ timeline, hands, pitchRange: PIANO_RANGE, startMs });
  let timeMs = 50_000;
  const pressKey = (pitch: number, delayMs = 1000) => follower.addKey({ pitch, timeMs: (timeMs += delayMs) });
  /** Plays the notes from `startIndex` up to `endIndex`, `intervalMs` apart. */
  const playNotes = (startIndex: number, endIndex: number, intervalMs = 1000) =>
    timeline.notes.slice(startIndex, endIndex).map(({ pitch }) => pressKey(pitch, intervalMs));
  return { follower, pressKey, playNotes };
}

const listNoteIndexes = (keys: { noteIndex: number }[]) => keys.map((key) => key.noteIndex);

describe('tempo', () => {
  it.each([300, 1000, 3000])('matches every note of a player who takes %i ms a beat', (intervalMs) => {
    const keys = setUpFollower(MELODY).playNotes(0, 24, intervalMs);
    expect(listNoteIndexes(keys)).toEqual([...Array(24).keys()]);
  });

  it('reports a player at double speed as a tempo ratio of 2', () => {
    expect(setUpFollower(MELODY).playNotes(0, 24, 500)[23].tempoRatio).toBeCloseTo(2, 1);
  });

  it('continues at the next note after a hesitation', () => {
    const { pressKey, playNotes } = setUpFollower(MELODY);
    playNotes(0, 4);
    expect(pressKey(67, 8000)).toMatchObject({ kind: 'matched', noteIndex: 4, playedMs: 4000, nextMs: 5000 });
  });

  it('returns to the tempo soon after a hesitation', () => {
    const { pressKey, playNotes } = setUpFollower(MELODY);
    playNotes(0, 4);
    pressKey(67, 8000);
    expect(playNotes(5, 9)[3].tempoRatio).toBeCloseTo(1, 1);
  });

  it('matches repeated notes one by one through hesitations', () => {
    const { pressKey } = setUpFollower('R: C4/4 C C C | C C C C |');
    const keys = [1000, 1000, 2000, 1000, 3000, 1000, 2000, 1000].map((delayMs) => pressKey(60, delayMs));
    expect(listNoteIndexes(keys)).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  });
});

describe('mistakes', () => {
  it('reports a wrong note at the note that was due', () => {
    const { pressKey, playNotes } = setUpFollower(MELODY);
    playNotes(0, 2);
    expect(pressKey(63)).toMatchObject({ kind: 'wrong', noteIndex: 2 });
  });

  it('continues after a wrong note that is not corrected', () => {
    const { pressKey, playNotes } = setUpFollower(MELODY);
    playNotes(0, 2);
    pressKey(63);
    expect(listNoteIndexes(playNotes(3, 6))).toEqual([3, 4, 5]);
  });

  it('accepts the correction of a wrong note', () => {
    const { pressKey, playNotes } = setUpFollower(MELODY);
    playNotes(0, 2);
    pressKey(63);
    expect(listNoteIndexes(playNotes(2, 5))).toEqual([2, 3, 4]);
  });

  it('matches again from the third note after a skipped bar', () => {
    const { playNotes } = setUpFollower(MELODY);
    playNotes(0, 8);
    expect(listNoteIndexes(playNotes(12, 18)).slice(2)).toEqual([14, 15, 16, 17]);
  });
});

describe('restarts', () => {
  it('matches again from the third note after a restart from an earlier bar', () => {
    const { playNotes } = setUpFollower(MELODY);
    playNotes(0, 20);
    expect(listNoteIndexes(playNotes(8, 14)).slice(2)).toEqual([10, 11, 12, 13]);
  });

  it('reports a restart once', () => {
    const { playNotes } = setUpFollower(MELODY);
    const keys = [...playNotes(0, 20), ...playNotes(8, 24)];
    expect(keys.filter((key) => key.isRestart)).toHaveLength(1);
  });

  it('follows a restart to a bar before startMs', () => {
    const { playNotes } = setUpFollower(MELODY, { startMs: 16_000 });
    playNotes(16, 20);
    expect(playNotes(0, 6)[5].noteIndex).toBe(5);
  });

  it('follows a restart to the first bar from the end of a long piece', () => {
    const { playNotes } = setUpFollower(`R: C4/4 F# A# C#5 | ${'C4 D E G | '.repeat(400)}`);
    playNotes(0, 1600);
    expect(playNotes(0, 4)[3].noteIndex).toBe(3);
  });
});

describe('chords and ornaments', () => {
  it('matches the keys of a chord in any order', () => {
    const { pressKey } = setUpFollower('R: [C4 E G]/2 [C F A] |');
    const keys = [
      pressKey(67),
      pressKey(60, 20),
      pressKey(64, 20),
      pressKey(69, 2000),
      pressKey(65, 10),
      pressKey(60, 10),
    ];
    expect(listNoteIndexes(keys)).toEqual([2, 0, 1, 5, 4, 3]);
  });

  it('matches the keys of a chord that a beginner finds one at a time', () => {
    const { pressKey } = setUpFollower('R: [C4 E G]/2 [D F A] | [C E G]/1 |');
    const keys = [60, 64, 67, 62, 65, 69].map((pitch) => pressKey(pitch, 1500));
    expect(keys.map(({ kind, noteIndex }) => `${kind} ${noteIndex}`)).toEqual(
      [0, 1, 2, 3, 4, 5].map((index) => `matched ${index}`),
    );
  });

  it('matches a hand that arrives late', () => {
    const { pressKey } = setUpFollower('R: E5/4 F G A |\nL: C3/2 D |');
    pressKey(76);
    expect(pressKey(48, 900)).toMatchObject({ kind: 'matched', noteIndex: 0 });
  });

  it('stays on a trill until its length is over', () => {
    const { pressKey } = setUpFollower('R: C5/2+trill D/2 |');
    const keys = [72, 74, 72, 74, 72, 74, 72].map((pitch) => pressKey(pitch, 90));
    expect(keys.map((key) => key.playedMs)).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });

  it('allows a grace note', () => {
    const { pressKey } = setUpFollower('R: C4/2 A/8+grace G/2 |');
    pressKey(60);
    expect(pressKey(69, 1900).kind).toBe('optional');
  });
});

describe('scope', () => {
  it('allows a note of the hand that is off', () => {
    const { pressKey } = setUpFollower('R: E5/2 F |\nL: C3/1 |', { hands: ['R'] });
    pressKey(76);
    expect(pressKey(48, 10).kind).toBe('optional');
  });

  it('starts at startMs', () => {
    expect(setUpFollower(MELODY, { startMs: 4000 }).pressKey(67).noteIndex).toBe(4);
  });

  it('recognises the keys of the first chord', () => {
    const { follower } = setUpFollower(MELODY, { startMs: 4000 });
    expect([follower.isFirstKey(67), follower.isFirstKey(60)]).toEqual([true, false]);
  });

  it('has no next onset at the last chord', () => {
    expect(setUpFollower(MELODY).playNotes(0, 24)[23].nextMs).toBeUndefined();
  });

  it('ignores keys when there is nothing to play', () => {
    expect(setUpFollower(MELODY, { hands: ['L'] }).pressKey(60).kind).toBe('ignored');
  });
});
