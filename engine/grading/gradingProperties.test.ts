import fc from 'fast-check';

import { createRandom } from '@/engine/math/random';
import { compileNotation } from '@/engine/notation/compileNotation';
import { buildTimeline } from '@/engine/playback/buildTimeline';
import { addExtraKeys, addOnsetJitter, replaceWithNeighbors } from '@/engine/simulation/faults';
import { convertToEvents, createKeystrokes } from '@/engine/simulation/keystrokes';
import { simulatePerfectRun } from '@/engine/simulation/simulatePerfectRun';
import { PIANO_RANGE } from '@/engine/theory/pitch';
import { createGradingInput } from '@/test/fixtures/gradingFixture';

import { createMatcher } from './createMatcher';
import { gradeRun } from './gradeRun';
import { computeOffsetMs } from './noteTiming';

const SETTINGS = { seed: 7, numRuns: 150 };

// Both hands draw on the same few pitches, so that unisons and fast repeated notes are common.
const pitchArbitrary = fc.constantFrom('B3', 'C4', 'D4', 'E4');
const signArbitrary = fc.constantFrom('', '', '', "'", '+trill', '+fermata');
const beatArbitrary = fc.oneof(
  fc.constant('r/4'),
  fc.tuple(pitchArbitrary, signArbitrary).map(([pitch, sign]) => `${pitch}/4${sign}`),
  fc
    .array(pitchArbitrary, { minLength: 4, maxLength: 4 })
    .map((pitches) => pitches.map((pitch) => `${pitch}/16`).join(' ')),
  fc.tuple(pitchArbitrary, pitchArbitrary).map(([grace, pitch]) => `${grace}/8+grace ${pitch}/4`),
  pitchArbitrary.map((pitch) => `${pitch}/8~ ${pitch}/8`),
  fc.constantFrom('[C4 E4 G4]/4', '[B3 D4]/4+arpeggio'),
);

function createBarArbitrary(directions) {
  return fc
    .tuple(fc.constantFrom('', ...directions), beatArbitrary, beatArbitrary)
    .map((tokens) => `${tokens.join(' ')} |`);
}

const timelineArbitrary = fc
  .record({
    tempo: fc.integer({ min: 40, max: 208 }),
    bars: fc.array(fc.tuple(createBarArbitrary(['!pp', '!mf', '!f']), createBarArbitrary(['!ped'])), {
      minLength: 1,
      maxLength: 6,
    }),
  })
  .map(({ tempo, bars }) => {
    const [right, left] = [0, 1].map((hand) => bars.map((bar) => bar[hand]).join(' '));
    const text = `meter: 2/4\ntempo: ${tempo}\nR: ${right} C5/2 |\nL: !ped ${left} C3/4 !lift r |`;
    return buildTimeline(compileNotation(text));
  });

function simulateFaultyRun(timeline, seed) {
  const random = createRandom(seed);
  const keystrokes = addExtraKeys(replaceWithNeighbors(createKeystrokes(timeline), 0.2, random), 0.2, random);
  return convertToEvents(addOnsetJitter(keystrokes, 90, random), timeline.pedals);
}

/** Feeds the keys to a matcher, each `getDelayMs` after its timestamp, and returns the final colours. */
function collectLiveResults(timeline, events, getDelayMs) {
  const [outcomes, wrongKeys] = [new Map(), new Map()];
  const matcher = createMatcher(
    { timeline, hands: ['L', 'R'], pitchRange: PIANO_RANGE },
    {
      onNoteChange: (noteIndex, outcome) => outcomes.set(noteIndex, outcome),
      onWrongKeyChange: (keyIndex, key) => (key ? wrongKeys.set(keyIndex, key) : wrongKeys.delete(keyIndex)),
    },
  );
  for (const event of events.filter(({ type }) => type === 'noteOn')) {
    matcher.advanceTo(event.timeMs + getDelayMs(event.timeMs));
    matcher.addKey(event);
  }
  matcher.advanceTo(Infinity);
  return [...outcomes, ...[...wrongKeys.values()].map(({ noteIndex }) => [noteIndex, 'wrong'])]
    .map(String)
    .sort();
}

function gradeKeystrokes(timeline, keystrokes) {
  return gradeRun(createGradingInput(timeline, convertToEvents(keystrokes, timeline.pedals)));
}

/** The full dynamic programming table, without a band. */
function computeBestWeight(notes, keys) {
  let row = new Array(notes.length + 1).fill(0);
  for (const key of keys) {
    const nextRow = [0];
    notes.forEach((note, index) => {
      const distanceMs = Math.abs(computeOffsetMs(note, key.timeMs));
      nextRow.push(
        Math.max(nextRow[index], row[index + 1], distanceMs <= 200 ? row[index] + 400 - distanceMs : 0),
      );
    });
    row = nextRow;
  }
  return row[notes.length];
}

it('gives 100 to a perfect run of any score', () => {
  const property = fc.property(timelineArbitrary, (timeline) => {
    const grade = gradeRun(createGradingInput(timeline, simulatePerfectRun(timeline)));
    expect(Object.values(grade.components).filter((score) => score !== null && score !== 100)).toEqual([]);
  });
  fc.assert(property, SETTINGS);
});

it('never raises Notes when one more note is missed', () => {
  const property = fc.property(
    timelineArbitrary,
    fc.array(fc.nat(), { minLength: 1, maxLength: 12 }),
    (timeline, indexes) => {
      const keystrokes = createKeystrokes(timeline);
      const scores = indexes.map((index) => {
        keystrokes.splice(index % keystrokes.length, 1);
        return gradeKeystrokes(timeline, keystrokes)?.components.notes ?? 0;
      });
      expect(scores).toEqual([...scores].sort((first, second) => second - first));
    },
  );
  fc.assert(property, SETTINGS);
});

it('never raises Notes when one more key is wrong', () => {
  const property = fc.property(
    timelineArbitrary,
    fc.nat(),
    fc.array(fc.nat(8000), { minLength: 1 }),
    (timeline, seed, timesMs) => {
      const keystrokes = addOnsetJitter(createKeystrokes(timeline), 40, createRandom(seed));
      const scores = timesMs.map((timeMs) => {
        keystrokes.push({ pitch: 90, timeMs, durationMs: 50, velocity: 64 });
        return gradeKeystrokes(timeline, keystrokes).components.notes;
      });
      expect(scores).toEqual([...scores].sort((first, second) => second - first));
    },
  );
  fc.assert(property, SETTINGS);
});

it('ends with the same live colours as the report', () => {
  const property = fc.property(timelineArbitrary, fc.nat(), (timeline, seed) => {
    const events = simulateFaultyRun(timeline, seed);
    const results = gradeRun(createGradingInput(timeline, events)).passes.flatMap((pass) => pass.noteResults);
    const reported = results.map(({ noteIndex, result }) => `${noteIndex},${result}`).sort();
    expect(collectLiveResults(timeline, events, () => 0)).toEqual(reported);
  });
  fc.assert(property, SETTINGS);
});

it('ends with the same colours when events are delivered late or in batches', () => {
  const property = fc.property(
    timelineArbitrary,
    fc.nat(),
    fc.integer({ min: 1, max: 3000 }),
    (timeline, seed, periodMs) => {
      const events = simulateFaultyRun(timeline, seed);
      const expected = collectLiveResults(timeline, events, () => 0);
      expect(collectLiveResults(timeline, events, () => periodMs)).toEqual(expected);
      expect(
        collectLiveResults(timeline, events, (timeMs) => Math.ceil(timeMs / periodMs) * periodMs - timeMs),
      ).toEqual(expected);
    },
  );
  fc.assert(property, SETTINGS);
});

it('finds an alignment as good as an exhaustive search', () => {
  const property = fc.property(timelineArbitrary, fc.nat(), (timeline, seed) => {
    const keys = simulateFaultyRun(timeline, seed).filter(
      ({ type, pitch }) => type === 'noteOn' && pitch === 60,
    );
    const matcher = createMatcher({ timeline, hands: ['L', 'R'], pitchRange: PIANO_RANGE });
    keys.forEach(matcher.addKey);
    const matches = matcher.getKeys().filter(({ kind }) => kind === 'matched');
    const notes = timeline.notes.filter(({ pitch, role }) => pitch === 60 && role === 'required');
    expect(matches.reduce((sum, { offsetMs }) => sum + 400 - Math.abs(offsetMs), 0)).toBe(
      computeBestWeight(notes, keys),
    );
  });
  fc.assert(property, SETTINGS);
});
