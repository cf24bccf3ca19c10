import { PIANO_RANGE } from '@/engine/theory/pitch';
import { gradeNotation } from '@/test/fixtures/gradingFixture';

const SCALE = 'R: C4/4 D E F |';

describe('Notes and Timing', () => {
  it('counts a late note against Notes', () => {
    expect(gradeNotation(SCALE, (_, index) => index === 1 && { timeMs: 1080 }).components.notes).toBe(75);
  });

  it('counts a wrong key as a scored note', () => {
    expect(gradeNotation(SCALE, (_, index) => index === 1 && [{}, { pitch: 70 }]).components.notes).toBe(80);
  });

  it('takes a point of Timing for each 2 ms', () => {
    expect(gradeNotation(SCALE, ({ timeMs }) => ({ timeMs: timeMs + 40 })).components.timing).toBe(80);
  });

  it('counts a missed note as 200 ms', () => {
    expect(gradeNotation(SCALE, (_, index) => index === 1 && []).components.timing).toBe(75);
  });
});

describe('Length', () => {
  it.each([
    [750, 100],
    [500, 50],
    [250, 0],
    [1250, 100],
    [1500, 50],
  ])('scores a quarter note of 1000 ms held for %d ms as %d', (durationMs, expected) => {
    expect(gradeNotation('R: C4/4 r r/2 |', () => ({ durationMs })).components.length).toBe(expected);
  });

  it.each([
    [750, 100],
    [760, 0],
  ])('scores a staccato quarter note held for %d ms as %d', (durationMs, expected) => {
    expect(gradeNotation("R: C4/4' r r/2 |", () => ({ durationMs })).components.length).toBe(expected);
  });

  it('lets the pedal hold a short key', () => {
    const pedals = [{ pressMs: 0, releaseMs: 4000 }];
    expect(gradeNotation(SCALE, () => ({ durationMs: 100 }), { pedals }).components.length).toBe(100);
  });

  it('gives no credit for a pedal press of more than 8 s', () => {
    const pedals = [{ pressMs: 0, releaseMs: 12_000 }];
    expect(
      gradeNotation('R: C4/1 | D | E |', () => ({ durationMs: 100 }), { pedals }).components.length,
    ).toBe(0);
  });

  it('passes the shorter length of a unison', () => {
    expect(gradeNotation('R: C4/1 |\nR2: C4/4 r r/2 |', () => ({ durationMs: 1000 })).components.length).toBe(
      100,
    );
  });

  it('does not measure a note with a fermata', () => {
    expect(gradeNotation('R: C4/1+fermata |').exclusions.length).toBe('not_in_music');
  });

  it('passes a last note that is still held when the run ends', () => {
    const events = [{ type: 'noteOn', timeMs: 0, pitch: 60, velocity: 64 }];
    expect(gradeNotation('R: C4/1 |', undefined, { events }).components.length).toBe(100);
  });
});

describe('Chords', () => {
  it.each([
    [30, 100],
    [60, 50],
    [90, 0],
  ])('scores a spread of %d ms as %d', (timeMs, expected) => {
    expect(gradeNotation('R: [C4 E G]/1 |', (_, index) => index === 2 && { timeMs }).components.chords).toBe(
      expected,
    );
  });

  it('does not take notes of two hands as a chord', () => {
    expect(gradeNotation('R: C5/1 |\nL: C3/1 |').exclusions.chords).toBe('not_in_music');
  });

  it('does not measure an arpeggiated chord', () => {
    expect(gradeNotation('R: [C4 E G]/1+arpeggio |').exclusions.chords).toBe('not_in_music');
  });
});

describe('Evenness', () => {
  it('compares intervals with their written lengths', () => {
    expect(gradeNotation('R: C4/4. D/8 E/4. F/8 |').components.evenness).toBe(100);
  });

  it('scores a coefficient of variation of 0.25 as 50', () => {
    const edit = ({ timeMs }, index) => index % 2 === 1 && { timeMs: timeMs + 125 };
    expect(gradeNotation('R: C4/8 D E F G/2 |', edit).components.evenness).toBe(50);
  });

  it('needs three intervals in a bar', () => {
    expect(gradeNotation('R: C4/4 D E/2 |').exclusions.evenness).toBe('not_in_music');
  });
});

describe('Dynamics', () => {
  const PIANO_THEN_FORTE = 'R: !p C4/1 | D | !f E |';

  it.each([
    [56, 100],
    [55, 67],
  ])('scores forte at velocity %d after piano at 50 as %d', (velocity, expected) => {
    const grade = gradeNotation(PIANO_THEN_FORTE, (_, index) => ({ velocity: index === 2 ? velocity : 50 }));
    expect(grade.components.dynamics).toBe(expected);
  });

  it('fails a bar of the reference mark that is more than 15 from its median', () => {
    const grade = gradeNotation('R: !p C4/1 | D | E | !f F |', (_, index) => index === 1 && { velocity: 66 });
    expect(grade.componentBarScores.dynamics).toEqual([100, 0, 100, 100]);
  });

  it('needs two distinct marks', () => {
    expect(gradeNotation('R: !p C4/1 | D |').exclusions.dynamics).toBe('not_in_music');
  });

  it('is excluded when every key has the same velocity', () => {
    expect(gradeNotation(PIANO_THEN_FORTE, () => ({ velocity: 80 })).exclusions.dynamics).toBe(
      'not_on_keyboard',
    );
  });

  it('is measured at one velocity when the settings say that the keyboard is touch sensitive', () => {
    const capabilities = { pitchRange: PIANO_RANGE, hasTouchSensitivity: true };
    expect(
      gradeNotation(PIANO_THEN_FORTE, () => ({ velocity: 80 }), { capabilities }).components.dynamics,
    ).toBe(67);
  });

  it('is excluded for on-screen keys', () => {
    expect(gradeNotation(PIANO_THEN_FORTE, undefined, { inputKind: 'screen' }).exclusions.dynamics).toBe(
      'screen_input',
    );
  });
});

describe('Pedal', () => {
  const PEDALLED = 'R: !ped C4/2 D/4 !lift E |';

  function gradePedal(...spans) {
    const pedals = spans.map(([pressMs, releaseMs]) => ({ pressMs, releaseMs }));
    return gradeNotation(PEDALLED, undefined, { pedals });
  }

  it('passes a press and a release within half a second', () => {
    expect(gradePedal([400, 3500]).components.pedal).toBe(100);
  });

  it('fails a press that is 300 ms early', () => {
    expect(gradePedal([-340, 3000]).components.pedal).toBe(50);
  });

  it('adds a zero for a further press inside the span', () => {
    expect(gradePedal([0, 1000], [1500, 3000]).components.pedal).toBe(67);
  });

  it('is excluded when the keyboard sent no pedal', () => {
    expect(gradePedal().exclusions.pedal).toBe('not_on_keyboard');
  });
});

describe('Pedal after an early Stop', () => {
  const CHANGE_IN_SECOND_BAR = 'R: !ped C4/1 | D/4 !ped E F !lift G | C/1 |';

  /** Plays the keys until `stopMs`. The pedal is pressed on its first mark and lifted at `releaseMs`. */
  function gradePedalUntil(stopMs, releaseMs) {
    const pedals = [{ pressMs: 0, releaseMs }];
    return gradeNotation(CHANGE_IN_SECOND_BAR, ({ timeMs }) => timeMs > stopMs && [], { pedals, stopMs })
      .components.pedal;
  }

  it('leaves out a press whose window is still open', () => {
    expect(gradePedalUntil(5500, 5000)).toBe(100);
  });

  it('fails a press whose window has closed', () => {
    expect(gradePedalUntil(5501, 5000)).toBe(67);
  });

  it('leaves out a release whose window is still open', () => {
    expect(gradePedalUntil(5500, 3000)).toBe(100);
  });
});

describe('the match ratio of a bar', () => {
  it('scales the other components by matched minus wrong', () => {
    expect(gradeNotation(SCALE, (_, index) => index === 1 && { pitch: 70 }).components.length).toBe(50);
  });

  it('is 0 when one hand plays nothing', () => {
    expect(
      gradeNotation(`${SCALE}\nL: C3/1 |`, ({ note }) => note.hand === 'L' && []).components.length,
    ).toBe(0);
  });
});
