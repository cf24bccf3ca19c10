import { buildTimeline } from '@/engine/playback/buildTimeline';
import { listNotationFeatures } from '@/test/fixtures/musicFeatures';

import { findUnit, PATH_CHAPTERS, PATH_UNITS } from '.';

/** Each feature, the unit that teaches it, and words from that unit's explanation of it. */
const SYLLABUS = [
  ['key C', 1, 'middle C'],
  ['right hand', 1, 'right thumb'],
  ['key D', 2, 'D sits'],
  ['key E', 2, 'E comes'],
  ['key F', 3, 'is F'],
  ['key G', 3, 'G is'],
  ['key A', 4, 'A and B'],
  ['key B', 4, 'A and B'],
  ['left hand', 5, 'left hand'],
  ['timed', 6, 'the beat'],
  ['treble C4 to G4', 8, 'treble clef'],
  // Unit 8 is untimed and has no time signature, so its crotchets stand only for pitches.
  ['crotchet', 8, 'a note'],
  ['4/4', 9, '4/4'],
  ['minim', 10, 'minim'],
  ['semibreve', 10, 'semibreve'],
  ['bass C3 to G3', 12, 'bass clef'],
  ['rest', 13, 'A rest'],
  ['grand staff', 14, 'grand staff'],
  ['3/4', 15, '3/4'],
  ['dotted minim', 15, 'dotted minim'],
  ['hands together', 16, 'same moment'],
  ['two notes together', 17, 'Two notes stacked'],
  ['chord', 18, 'a chord'],
  ['bass B2', 19, 'to B and D'],
  ['bass A3', 20, 'top line'],
  ['treble A4 and B4', 23, 'middle line'],
  ['treble C5', 24, 'third space'],
  ['bass B3 and C4', 27, 'above the staff'],
  ['quaver', 28, 'quaver'],
  ['bass A2', 30, 'lowest space'],
  ['treble D5 to G5', 31, 'FACE'],
  ['ledger lines', 32, 'ledger line'],
  ['tie', 33, 'a tie'],
  ['dotted crotchet', 34, 'dotted crotchet'],
  ['upbeat', 35, 'upbeat'],
  ['slur', 36, 'slur'],
  ['staccato', 36, 'staccato'],
  ['dynamic', 37, 'Dynamics'],
  ['repeat', 38, 'repeat sign'],
  ['sharp', 39, 'sharp sign'],
  ['key signature 1', 40, 'key signature'],
  ['flat', 41, 'flat sign'],
  ['key signature -1', 42, 'one flat'],
  ['key signature 2', 43, 'two sharps'],
  ['minor key', 44, 'minor key'],
  ['tempo', 46, 'Andante'],
  ['crescendo', 48, 'crescendo'],
  ['diminuendo', 48, 'diminuendo'],
  ['6/8', 49, '6/8'],
];

/** Each exercise with the last unit that its player has been taught. */
const EXERCISES = [
  ...PATH_UNITS.map(({ id, exercise }) => [`unit ${id}`, id, exercise]),
  ...PATH_CHAPTERS.map(({ index, units, test }) => [
    `the test of chapter ${index + 1}`,
    units.at(-1).id,
    test,
  ]),
];

function hasStaff({ view }) {
  return view === 'staff' || view === 'both';
}

function listUntaughtFeatures(features, unitId) {
  return features.filter(
    (feature) => !SYLLABUS.some(([name, firstUnitId]) => name === feature && firstUnitId <= unitId),
  );
}

function listFeatures({ getScore, hands, pacing, isNotated }) {
  const notes = buildTimeline(getScore()).notes.filter(({ hand }) => hands.includes(hand));
  return [
    ...notes.flatMap(({ hand, spelling }) => [
      hand === 'L' ? 'left hand' : 'right hand',
      `key ${spelling.step}`,
    ]),
    ...(pacing === 'timed' ? ['timed'] : []),
    ...(isNotated ? listNotationFeatures(getScore()) : []),
  ];
}

it.each(EXERCISES)('uses only what has been taught in the exercise of %s', (_name, unitId, exercise) => {
  expect(listUntaughtFeatures(listFeatures(exercise), unitId)).toEqual([]);
});

it.each(PATH_UNITS.filter(({ picture }) => hasStaff(picture)))(
  'uses only what has been taught in the picture of unit $id',
  ({ id, picture }) => {
    // A picture's expression text is the counting under its notes.
    const isNotation = (feature) =>
      feature !== 'expression' && (picture.isMeterVisible || !feature.includes('/'));
    expect(listUntaughtFeatures(listNotationFeatures(picture.getScore()).filter(isNotation), id)).toEqual([]);
  },
);

it.each(SYLLABUS)('explains "%s" in unit %i', (_feature, unitId, words) => {
  expect(findUnit(unitId).paragraphs.join(' ')).toContain(words);
});

it.each(SYLLABUS)('practises "%s" in unit %i', (feature, unitId) => {
  expect(listFeatures(findUnit(unitId).exercise)).toContain(feature);
});

it.each([
  ['treble spaces', 'spaces spell FACE'],
  ['treble lines', 'lines are E, G, B, D and F'],
  ['bass spaces', 'spaces are A, C, E and G'],
  ['bass lines', 'lines are G, B, D, F and A'],
])('names the %s as a set in unit 31', (_name, words) => {
  expect(findUnit(31).paragraphs.join(' ')).toContain(words);
});

it('shows the first staff in the first unit of chapter 2', () => {
  const unit = PATH_UNITS.find(({ picture, exercise }) => hasStaff(picture) || exercise.isNotated);
  expect(unit).toBe(PATH_CHAPTERS[1].units[0]);
});
