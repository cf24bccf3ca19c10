import fc from 'fast-check';

import { validateScore } from '@/assets/generated/validators';
import { getValueTicks } from '@/engine/score/ticks';
import { createMelody, writeMidiFile } from '@/test/fixtures/midiFile';
import { convertMidiBytes, convertMidiFixture, listStruckPitches } from '@/test/fixtures/midiScore';

import { ImportError } from '../importError';

const SETTINGS = { seed: 20, numRuns: 100 };
const FILE_BYTES = writeMidiFile({
  title: 'Study',
  tempos: [
    [0, 96],
    [8, 120],
  ],
  meters: [
    [0, 1, 4],
    [1, 3, 4],
  ],
  keys: [[0, 1]],
  tracks: [
    { notes: [...createMelody([67, 69, 71, 72, 74, 76], 1 / 3), ...createMelody([79, 78, 76, 74], 1.5, 2)] },
    { channel: 1, notes: createMelody([43, 50, 55, 43], 2) },
  ],
});

/** Random notes, each of its own pitch, on a grid of `stepsPerQuarter`. 480 is a free recording. */
const fixtureArbitrary = fc.constantFrom(4, 12, 480).chain((stepsPerQuarter) => {
  const createTimeArbitrary = (maximum) =>
    fc.nat(maximum * stepsPerQuarter).map((step) => step / stepsPerQuarter);
  return fc.record({
    tempos: fc.tuple(fc.tuple(fc.constant(0), fc.integer({ min: 30, max: 240 }))),
    meters: fc.array(
      fc.tuple(createTimeArbitrary(4), fc.integer({ min: 1, max: 12 }), fc.constantFrom(2, 4, 8, 16)),
      { maxLength: 3 },
    ),
    tracks: fc.tuple(
      fc.record({
        notes: fc.uniqueArray(
          fc.tuple(fc.integer({ min: 21, max: 108 }), createTimeArbitrary(12), createTimeArbitrary(3)),
          {
            selector: ([pitch]) => pitch,
            size: 'medium',
            maxLength: 60,
          },
        ),
      }),
    ),
  });
});

function isScoreOrImportError(bytes) {
  try {
    return validateScore(convertMidiBytes(bytes).score);
  } catch (error) {
    if (error instanceof ImportError) return true;
    throw error;
  }
}

function assertForEachVoice(checkVoice) {
  const checkFixture = (fixture) => {
    for (const bar of convertMidiFixture(fixture).bars)
      for (const voice of bar.voices) checkVoice(voice, bar);
  };
  fc.assert(fc.property(fixtureArbitrary, checkFixture), SETTINGS);
}

describe('damaged files', () => {
  it('refuses every truncation as truncated', () => {
    for (let byteLength = 4; byteLength < FILE_BYTES.length; byteLength++) {
      expect(() => convertMidiBytes(FILE_BYTES.subarray(0, byteLength))).toThrow(
        expect.objectContaining({ reason: 'truncated' }),
      );
    }
  });

  it('gives a score or an ImportError for any mutation', () => {
    const mutationsArbitrary = fc.array(fc.tuple(fc.nat(FILE_BYTES.length - 1), fc.nat(255)), {
      minLength: 1,
      maxLength: 4,
    });
    const checkMutations = (mutations) => {
      const bytes = FILE_BYTES.slice();
      for (const [offset, value] of mutations) bytes[offset] = value;
      expect(isScoreOrImportError(bytes)).toBe(true);
    };
    fc.assert(fc.property(mutationsArbitrary, checkMutations), { ...SETTINGS, numRuns: 400 });
  });
});

describe('any notes', () => {
  it('writes each note exactly once', () => {
    const checkFixture = (fixture) => {
      const expectedPitches = fixture.tracks[0].notes.map(([pitch]) => pitch);
      expect(listStruckPitches(convertMidiFixture(fixture)).sort()).toEqual(expectedPitches.sort());
    };
    fc.assert(fc.property(fixtureArbitrary, checkFixture), SETTINGS);
  });

  it('keeps the chords of a voice in order and inside the bar', () => {
    assertForEachVoice(({ chords }, bar) => {
      const ticks = [
        0,
        ...chords.flatMap((chord) => [chord.tick, chord.tick + chord.durationTicks]),
        bar.durationTicks,
      ];
      expect(ticks).toEqual([...ticks].sort((first, second) => first - second));
    });
  });

  it('writes values that equal the sounding lengths', () => {
    assertForEachVoice(({ chords }) => {
      const measuredChords = chords.filter((chord) => !chord.grace && !chord.isBarRest);
      expect(measuredChords.map((chord) => chord.durationTicks)).toEqual(
        measuredChords.map((chord) => getValueTicks(chord.value, chord.dotCount, chord.tuplet)),
      );
    });
  });

  it('closes every tuplet that it opens', () => {
    assertForEachVoice(({ chords }) => {
      const countEdges = (edge) => chords.filter((chord) => chord.tuplet?.[edge]).length;
      expect(countEdges('isStop')).toBe(countEdges('isStart'));
    });
  });
});
