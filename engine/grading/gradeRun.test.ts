import { gradeNotation, listOutcomes } from '@/test/fixtures/gradingFixture';

const THREE_BARS = 'R: C4/4 D E F | G A B C5 | D E F G |';

function playUntil(stopMs) {
  return gradeNotation(THREE_BARS, ({ timeMs }) => timeMs > stopMs && [], { stopMs });
}

describe('the whole run', () => {
  it('has no grade when no key was heard', () => {
    expect(gradeNotation(THREE_BARS, () => [])).toBeNull();
  });

  it('has no grade when the only key came during the count-in', () => {
    expect(gradeNotation('R: C4/1 |', () => ({ timeMs: -2000 }))).toBeNull();
  });

  it('takes overall as the mean of the included components', () => {
    const grade = gradeNotation('R: C4/1 |', () => ({ timeMs: 100 }));
    expect(grade).toMatchObject({
      components: { notes: 0, timing: 50, length: 100, chords: null },
      overall: 50,
    });
  });

  it('weights bars by their item count', () => {
    expect(gradeNotation('R: C4/4 D E F | G/1 |', (_, index) => index === 4 && []).components.notes).toBe(80);
  });

  it('scores only the hands that are on', () => {
    expect(listOutcomes(gradeNotation('R: C5/1 |\nL: C3/2 D |', undefined, { hands: ['R'] }))).toEqual([
      'right',
    ]);
  });

  it('records its conditions', () => {
    const capabilities = { pitchRange: { lowestPitch: 48, highestPitch: 72 } };
    expect(gradeNotation(THREE_BARS, undefined, { capabilities }).conditions).toEqual({
      measuredComponents: ['notes', 'timing', 'length', 'evenness'],
      baseQuarterBpm: 60,
      outOfRangeNoteCount: 4,
    });
  });

  it('does not score bars before the start', () => {
    const grade = gradeNotation(THREE_BARS, ({ timeMs }) => timeMs < 4000 && [], { startMs: 4000 });
    expect(grade).toMatchObject({
      barScores: [null, 100, 100],
      barRange: { firstBarIndex: 1, lastBarIndex: 2 },
    });
  });

  it('lists a wrong key at the pitch that was played', () => {
    const { noteResults } = gradeNotation('R: C4/1 |', () => ({ pitch: 61, timeMs: 30 })).passes[0];
    expect(noteResults).toMatchObject([
      { result: 'missed', pitch: 60 },
      { result: 'wrong', pitch: 61, offsetMs: 30 },
    ]);
  });
});

describe('bar scores', () => {
  it('gives a bar of rests no score', () => {
    expect(gradeNotation('R: C4/1 | R | D |').barScores).toEqual([100, null, 100]);
  });

  it('gives a repeated bar the mean of its passes', () => {
    const grade = gradeNotation('R: |: C4/1 :|', (_, index) => index === 1 && []);
    expect(grade).toMatchObject({ barScores: [50], passes: [{ score: 100 }, { score: 0 }] });
  });
});

describe('Stop', () => {
  it('records the bar of an early Stop and leaves later bars without a score', () => {
    expect(playUntil(5500)).toMatchObject({ stoppedAtBarIndex: 1, barScores: [100, 100, null] });
  });

  it('scores the whole first bar after one note', () => {
    expect(listOutcomes(playUntil(500))).toEqual(['right', 'missed', 'missed', 'missed']);
  });

  it('takes a Stop in the last bar as a whole run whose remaining notes are missed', () => {
    expect(playUntil(9500)).toMatchObject({ stoppedAtBarIndex: undefined, components: { notes: 83 } });
  });
});

describe('wait mode', () => {
  it('measures only Notes, as matched over scored notes', () => {
    const key = { timeMs: 0, velocity: 64, offsetMs: 0 };
    const waitMatches = [
      { ...key, kind: 'matched', noteIndex: 0, pitch: 60 },
      { ...key, kind: 'wrong', noteIndex: 1, pitch: 64 },
      { ...key, kind: 'matched', noteIndex: 1, pitch: 62 },
    ];
    expect(gradeNotation('R: C4/2 D |', undefined, { waitMatches })).toMatchObject({
      overall: 67,
      conditions: { measuredComponents: ['notes'] },
      exclusions: { timing: 'wait_mode' },
    });
  });
});

describe('a steady offset', () => {
  it('is reported when every note is late by the same amount', () => {
    expect(gradeNotation(THREE_BARS, ({ timeMs }) => ({ timeMs: timeMs + 90 })).steadyOffsetMs).toBe(90);
  });

  it('is not reported for a run that is on the beat', () => {
    expect(gradeNotation(THREE_BARS).steadyOffsetMs).toBeUndefined();
  });

  it('is not reported when only some bars are late', () => {
    const grade = gradeNotation(THREE_BARS, ({ timeMs }) => timeMs >= 4000 && { timeMs: timeMs + 90 });
    expect(grade.steadyOffsetMs).toBeUndefined();
  });
});
