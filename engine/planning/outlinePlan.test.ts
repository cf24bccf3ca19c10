import fc from 'fast-check';

import { compileNotation } from '@/engine/notation/compileNotation';
import { getBarOrder } from '@/engine/playback/barOrder';
import { listChapterExercises, outlineNotation } from '@/test/fixtures/planFixture';

import { getExerciseRange } from './exercises';
import { outlinePlan, preparePlanOutline } from './outlinePlan';

const EASY_RIGHT = 'R: C4/2 D | E F | G F | E/1 |\n';
const EASY_LEFT = 'L: C3/1 | C | D | C |\n';
const RUNNING_RIGHT = 'R: C5/8 D E F G F E D | E F G A B A G F | G A B C6 B5 A G F | E/1 |\n';
const OTHER_RIGHT = 'R: G4/8 A B C5 D C B4 A | B C5 D E F E D C | D E F G F E D B4 | C5/1 |\n';
const LEAPING_LEFT =
  'L: C2/8 E3 D2 F3 E2 G3 F2 A3 | G2 B3 F2 A3 E2 G3 D2 F3 | C2 E3 G2 B3 D2 F3 G2 B3 | C2/1 |\n';
const ALBERTI_LEFT = 'L: C3/8 G E G C G E G | C A F A C A F A | B2 G3 D G B2 G3 D G | C G E G C G E G |\n';

const listAsWritten = (notation) =>
  outlineNotation(notation).filter((text) => /as_written|joining|whole/.test(text));
const getExercises = (notation) => listChapterExercises(compileNotation(notation)).flat();

describe('drills', () => {
  it('gives easy bars only their as-written passage', () => {
    expect(outlineNotation(`tempo: 80\n${EASY_RIGHT}${EASY_LEFT}`)).toEqual(['1-4 as_written']);
  });

  it("drills the opening of a beginner's tune, but not a later phrase like it", () => {
    const right =
      'R: C4/4 C G G | A A G/2 | F/4 F E E | D D C/2 | G/4 G F F | E E D/2 | G/4 F E D | E D C/2 |\n';
    expect(outlineNotation(`tempo: 100\n${right}${EASY_LEFT}${EASY_LEFT}`)).toEqual([
      '1-4 hands_separate R',
      '1-4 slow',
      '1-4 as_written',
      '5-8 as_written',
      '1-8 whole_piece',
    ]);
  });

  it('drills only the hand that has something to learn', () => {
    expect(outlineNotation(RUNNING_RIGHT + EASY_LEFT)).toEqual([
      '1-4 hands_separate R',
      '1-4 slow',
      '1-4 as_written',
    ]);
  });

  it('drills the harder hand first', () => {
    expect(outlineNotation(RUNNING_RIGHT + LEAPING_LEFT).slice(0, 2)).toEqual([
      '1-4 hands_separate L',
      '1-4 hands_separate R',
    ]);
  });

  it('does not separate the hands where only one plays', () => {
    expect(outlineNotation(`tempo: 160\n${RUNNING_RIGHT}`)).toEqual(['1-4 slow R', '1-4 as_written']);
  });

  it('blocks an Alberti bass', () => {
    expect(outlineNotation(EASY_RIGHT + ALBERTI_LEFT)[0]).toBe('1-4 blocked_chords L');
  });

  it('narrows a hand drill to the bars that are hard for that hand', () => {
    const left = 'L: C3/1 | C | C2/8 E3 G2 B3 D2 F3 G2 B3 | C2/4 E3 C2/2 |';
    expect(outlineNotation(EASY_RIGHT + left)[0]).toBe('3-4 hands_separate L');
  });

  it('slows harder music more', () => {
    const getSlowTempo = (notation) => getExercises(notation).find(({ job }) => job === 'slow').tempoPct;
    expect([RUNNING_RIGHT + EASY_LEFT, RUNNING_RIGHT + LEAPING_LEFT].map(getSlowTempo)).toEqual([70, 60]);
  });
});

it.each([
  ['C5/4 C6 B5 A', 'The right hand leaps an octave in bar 2.'],
  ['[C5 E6]/4 [C5 E6] [C5 E6] [C5 E6]', 'The right hand stretches a tenth in bar 2.'],
  ['F#5/4 G G# A', 'The right hand has F♯ and G♯ in bar 2.'],
  ['3{ C5/8 D E } F/4 E D', 'The right hand has triplets in bar 2.'],
  ['C5/8 D/4 E F E/8', 'The right hand plays off the beat in bar 2.'],
  ['C5/4+trill D E D', 'The right hand has an ornament in bar 2.'],
])('explains a drill of "%s" with "%s"', (bar, expected) => {
  const notation = `tempo: 132\nR: C5/4 D E D | ${bar} | D5/4 E F E | D/1 |\n${EASY_LEFT}`;
  expect(getExercises(notation)[0].reason).toBe(expected);
});

it('names a cross-rhythm as the reason to play slowly', () => {
  const notation = 'meter: 2/4\nR: 3{ C5/8 D E } 3{ F E D } | C/2 |\nL: C3/8 D E D | C/2 |';
  expect(getExercises(notation).find(({ job }) => job === 'slow').reason).toBe(
    'The hands divide the beat differently in bar 1, so take it slowly.',
  );
});

describe('chapters', () => {
  it('joins two phrases after learning each', () => {
    expect(listAsWritten(RUNNING_RIGHT + OTHER_RIGHT + EASY_LEFT + EASY_LEFT)).toEqual([
      '1-4 as_written',
      '5-8 as_written',
      '1-8 whole_piece',
    ]);
  });

  it('gives repeated music only its as-written passage, and says which bars it repeats', () => {
    const [, repetition] = listChapterExercises(compileNotation(RUNNING_RIGHT + RUNNING_RIGHT));
    expect(repetition).toMatchObject([
      { startBar: 5, job: 'as_written', reason: 'The same music as bars 1–4.' },
    ]);
  });

  it('cuts at a double bar', () => {
    const notation = 'R: C4/2 D | E F | G A || B C5 | D E | F G | A B |';
    expect(listAsWritten(notation).slice(0, 2)).toEqual(['1-3 as_written', '4-7 as_written']);
  });

  it('keeps a pickup with its phrase', () => {
    expect(listAsWritten(`R: G4/4 |\n${RUNNING_RIGHT}${OTHER_RIGHT}`)[0]).toBe('1-5 as_written');
  });

  it('cuts shorter chapters where the music is harder', () => {
    const bar = (steps) => steps.map((step) => `[${step}#4 ${step}#5]/16 [${step}6 ${step}7]`).join(' ');
    const bars = ['CDFGACDF', 'DFGACDFG', 'FGACDFGA', 'GACDFGAC'].map((steps) => bar([...steps]));
    expect(listAsWritten(`tempo: 60\nR: ${bars.join(' | ')} |`)[0]).toBe('1-2 as_written');
  });

  it('practises a second ending from the phrase that leads into it', () => {
    const notation = 'R: C4/2 D | E F | G F | !volta=1 D/1 :| !volta=2 C/1 |';
    expect(listAsWritten(notation)).toEqual(['1-4 as_written', '1-5 as_written', '1-5 whole_piece']);
  });

  it('leaves out silent bars', () => {
    expect(outlineNotation(`tempo: 60\nR: R | R | R | R |\n${EASY_RIGHT}`)).toEqual(['5-8 as_written']);
  });

  it('ends every chapter as written, and plays every bar with notes in one of them', () => {
    const contents = ['R', 'C4/1', 'C4/4 E G E', 'D5/8 E F G A G F E', '[C4 E G]/2 r', 'F#4/4. G/8 A5/2'];
    const barArbitrary = fc.tuple(fc.constantFrom(...contents), fc.constantFrom('|', '|', '|', '||', ':|'));
    fc.assert(
      fc.property(fc.array(barArbitrary, { minLength: 1, maxLength: 60, size: 'max' }), (bars) => {
        const score = compileNotation(`R: ${bars.flat().join(' ')} G4/1 |`);
        const finalExercises = listChapterExercises(score).map((chapter) => chapter.at(-1));
        const playedIndexes = finalExercises.flatMap((exercise) =>
          exercise.scope ? [] : getBarOrder(score, getExerciseRange(exercise)),
        );
        const soundingIndexes = [...bars, ['G4']].flatMap(([content], index) =>
          content === 'R' ? [] : [index],
        );
        expect(finalExercises.filter(({ job }) => job !== 'as_written')).toEqual([]);
        expect(playedIndexes).toEqual(expect.arrayContaining(soundingIndexes));
      }),
    );
  });
});

describe('failures', () => {
  const WIDE_BAR = '[C2 C4 C6]/1 |';

  it('reports no_notes for a score of rests', () => {
    expect(outlinePlan(compileNotation('R: R | R |'))).toEqual({ failureReason: 'no_notes' });
  });

  it.each([
    ['three registers at once', WIDE_BAR],
    ['eleven keys at once', '[C4 D E F G A B C5 D E F]/1 |'],
  ])('reports too_complex for %s', (_, bar) => {
    expect(outlinePlan(compileNotation(`R: ${bar}`))).toEqual({ failureReason: 'too_complex' });
  });

  it('accepts one unreachable chord in four bars', () => {
    expect(outlinePlan(compileNotation(`R: C4/1 | D | E | ${WIDE_BAR}`)).failureReason).toBeUndefined();
  });

  it('accepts a wide chord that is arpeggiated', () => {
    expect(outlinePlan(compileNotation('R: [C2 C4 C6]/1+arpeggio |')).failureReason).toBeUndefined();
  });
});

it('can be paused at least once for each bar', () => {
  const score = compileNotation(EASY_RIGHT.repeat(25));
  expect([...preparePlanOutline(score)].length).toBeGreaterThanOrEqual(100);
});
