import { createWrappedLayout } from '@/engine/engraving/wrappedLayout';
import { getPitchRange, isRangePlayable } from '@/engine/keyboard/keyboardRange';
import { formatMeter } from '@/engine/score/meter';
import { getMeterTicks, TICKS_PER_QUARTER } from '@/engine/score/ticks';
import { formatNoteName, getDiatonicIndex, getKeyAlter } from '@/engine/theory/pitch';

import { generatePiece } from './generatePiece';

const LEVELS = [1, 2, 3, 4, 5];
const generatePieces = (level, count, width) =>
  Array.from({ length: count }, (_, index) => generatePiece(level, index + 1, width));
const PIECES = Object.fromEntries(LEVELS.map((level) => [level, generatePieces(level, 200)]));

const listDistinct = (values) => [...new Set(values)].sort();
const listBarChords = (bar, hand) =>
  bar.voices.flatMap((voice) => (!hand || voice.hand === hand ? voice.chords : []));
const listChords = ({ score }, hand) => score.bars.flatMap((bar) => listBarChords(bar, hand));
const listNotes = (piece, hand) => listChords(piece, hand).flatMap(({ notes }) => notes);
const listPitches = (piece) => listNotes(piece).map(({ pitch }) => pitch);
const isSounding = ({ notes }) => notes.length > 0 && !notes[0].isTieStop;
const countHands = (bar) =>
  ['L', 'R'].filter((hand) => listBarChords(bar, hand).some(({ notes }) => notes.length > 0)).length;

/** The upper sounding part of each bar. */
const listMelodyBars = ({ score }) =>
  score.bars.map((bar) =>
    listBarChords(bar, listBarChords(bar, 'R').some(isSounding) ? 'R' : 'L').filter(isSounding),
  );

function countStaffPositions(piece, hand) {
  const positions = listNotes(piece, hand).map(({ spelling }) => getDiatonicIndex(spelling));
  return Math.max(...positions) - Math.min(...positions) + 1;
}

/** The raised seventh of a minor key is not chromatic. */
function hasChromaticNote(piece) {
  const { fifths, mode } = piece.score.bars[0].key;
  const tonicIndex = getDiatonicIndex(listMelodyBars(piece)[3].at(-1).notes[0].spelling);
  const isSeventh = (spelling) => (getDiatonicIndex(spelling) + 1) % 7 === tonicIndex % 7;
  return listNotes(piece).some(
    ({ spelling }) =>
      spelling.alter !== getKeyAlter(spelling.step, fifths) && !(mode === 'minor' && isSeventh(spelling)),
  );
}

const FEATURES = {
  rests: (piece) => listChords(piece).some(({ notes }) => notes.length === 0),
  ties: (piece) => listNotes(piece).some(({ isTieStart }) => isTieStart),
  positionShifts: (piece) => piece.hands.some((hand) => countStaffPositions(piece, hand) > 5),
  chords: (piece) => listChords(piece).some(({ notes }) => notes.length > 1),
  chromaticNotes: hasChromaticNote,
  syncopation: (piece) =>
    piece.score.bars[0].meter.beatValue === 4 &&
    listChords(piece).some(
      ({ tick, durationTicks }) =>
        (tick % TICKS_PER_QUARTER) + durationTicks > TICKS_PER_QUARTER && tick % TICKS_PER_QUARTER > 0,
    ),
};

const TABLE = [
  { level: 1, keys: 'C major', meters: '2/4 4/4', values: '2 4', features: '', handsPerBar: 1 },
  {
    level: 2,
    keys: 'A minor, F major, G major',
    meters: '2/4 3/4 4/4',
    values: '2 2. 4 8',
    features: 'rests',
    handsPerBar: 1,
  },
  {
    level: 3,
    keys: 'D major, D minor, E minor',
    meters: '2/4 3/4 4/4',
    values: '2 2. 4 4. 8',
    features: 'rests ties',
    handsPerBar: 2,
  },
  {
    level: 4,
    keys: 'A major, B♭ major, G minor',
    meters: '2/4 3/4 3/8 4/4',
    values: '16 2 2. 4 4. 8 8.',
    features: 'rests ties positionShifts chords',
    handsPerBar: 2,
  },
  {
    level: 5,
    keys: 'A major, A minor, B minor, B♭ major, C major, C minor, D major, D minor, E minor, E♭ major, F major, F♯ minor, G major, G minor',
    meters: '2/4 3/4 4/4 6/8',
    values: '16 2 2. 4 4. 8 8.',
    features: 'rests ties positionShifts chords chromaticNotes syncopation',
    handsPerBar: 2,
  },
];

describe.each(TABLE)('level $level', ({ level, keys, meters, values, features, handsPerBar }) => {
  const pieces = PIECES[level];

  it('gives at least 95% distinct pieces in 200', () => {
    const listEvents = (piece) =>
      listChords(piece).map(({ tick, notes }) => [tick, notes.map(({ pitch }) => pitch)]);

    expect(new Set(pieces.map((piece) => JSON.stringify(listEvents(piece)))).size).toBeGreaterThanOrEqual(
      190,
    );
  });

  it('has four full bars', () => {
    const countFullBars = ({ score }) =>
      score.bars.filter((bar) => bar.durationTicks === getMeterTicks(bar.meter)).length;

    expect(listDistinct(pieces.map(countFullBars))).toEqual([4]);
  });

  it('uses its keys', () => {
    expect(listDistinct(pieces.map(({ keyName }) => keyName)).join(', ')).toBe(keys);
  });

  it('uses its meters', () => {
    expect(listDistinct(pieces.map(({ score }) => formatMeter(score.bars[0].meter))).join(' ')).toBe(meters);
  });

  it('uses its note values', () => {
    const chords = pieces.flatMap((piece) => listChords(piece)).filter(({ isBarRest }) => !isBarRest);

    expect(
      listDistinct(chords.map(({ value, dotCount }) => `${value}${dotCount ? '.' : ''}`)).join(' '),
    ).toBe(values);
  });

  it('uses its features and none of a later level', () => {
    expect(
      Object.keys(FEATURES)
        .filter((name) => pieces.some(FEATURES[name]))
        .join(' '),
    ).toBe(features);
  });

  it(`has ${handsPerBar} hand(s) playing in every bar`, () => {
    expect(listDistinct(pieces.flatMap(({ score }) => score.bars.map(countHands)))).toEqual([handsPerBar]);
  });

  it('ends on the tonic', () => {
    const getLastNote = (piece) => formatNoteName(listMelodyBars(piece)[3].at(-1).notes[0].spelling);

    expect(pieces.map(getLastNote)).toEqual(pieces.map(({ keyName }) => keyName.split(' ')[0]));
  });

  it('repeats the rhythm of bar 1 in bar 3', () => {
    const listBarTicks = (barIndex) =>
      pieces.map((piece) => listMelodyBars(piece)[barIndex].map(({ tick }) => tick));

    expect(listBarTicks(2)).toEqual(listBarTicks(0));
  });

  it('moves mostly by step in every piece', () => {
    function getStepFraction(piece) {
      const positions = listMelodyBars(piece)
        .flat()
        .map(({ notes }) => getDiatonicIndex(notes[0].spelling));
      const moves = positions.slice(1).map((position, index) => Math.abs(position - positions[index]) % 7);
      return moves.filter((move) => move === 1 || move === 6).length / moves.length;
    }

    expect(Math.min(...pieces.map(getStepFraction))).toBeGreaterThan(0.5);
  });

  it('fits the on-screen keys of a small phone', () => {
    const ranges = generatePieces(level, 40, 667).map((piece) => getPitchRange(listPitches(piece)));

    expect(ranges.filter((range) => !isRangePlayable(range, 667))).toEqual([]);
  });

  it('engraves without a fallback', () => {
    const bars = pieces
      .slice(0, 20)
      .flatMap(({ score }) => createWrappedLayout(score, 2000, { staffSpace: 8 }).getSystem(0).bars);

    expect(bars.filter(({ bar }) => !bar.isFallback)).toHaveLength(80);
  });
});

it('keeps level 1 from the tonic to the dominant', () => {
  expect(listDistinct(PIECES[1].flatMap(listPitches).map((pitch) => pitch % 12))).toEqual([0, 2, 4, 5, 7]);
});

it('spans C2 to B5 at level 5', () => {
  expect(getPitchRange(PIECES[5].flatMap(listPitches))).toEqual({ lowestPitch: 36, highestPitch: 83 });
});

it('gives the same piece for the same seed', () => {
  expect(generatePiece(4, 12)).toEqual(PIECES[4][11]);
});

it('rejects a level that does not exist', () => {
  expect(() => generatePiece(6, 1)).toThrow('level 6 is not from 1 to 5');
});
