import { gradeRun } from '@/engine/grading/gradeRun';
import { getPitchRange, isRangePlayable } from '@/engine/keyboard/keyboardRange';
import { createRandom } from '@/engine/math/random';
import { computeSum } from '@/engine/math/statistics';
import { fitPicture } from '@/engine/path/fitPicture';
import { createTileRows } from '@/engine/path/letterTiles';
import { buildTimeline } from '@/engine/playback/buildTimeline';
import { getMeterTicks } from '@/engine/score/ticks';
import { addOnsetJitter } from '@/engine/simulation/faults';
import { convertToEvents, createKeystrokes } from '@/engine/simulation/keystrokes';
import { simulatePerfectRun } from '@/engine/simulation/simulatePerfectRun';
import { createGradingInput } from '@/test/fixtures/gradingFixture';
import { engraveBars } from '@/test/harness/engraving';

import { PATH_CHAPTERS, PATH_UNITS } from '.';

const SMALL_PHONE_WIDTH = 667;
const SMALL_PHONE_PICTURE_WIDTH = 290;

const EXERCISES = [
  ...PATH_UNITS.map(({ id, exercise }) => [`unit ${id}`, exercise]),
  ...PATH_CHAPTERS.map(({ index, test }) => [`the test of chapter ${index + 1}`, test]),
];

function listLearnerNotes({ getScore, hands }) {
  return buildTimeline(getScore()).notes.filter(({ hand }) => hands.includes(hand));
}

function gradeEvents({ getScore, hands }, createEvents, inputKind) {
  const timeline = buildTimeline(getScore());
  return gradeRun(createGradingInput(timeline, createEvents(timeline), { hands, inputKind })).overall;
}

describe('the path', () => {
  it('has seven chapters of 7, 9, 8, 6, 8, 6 and 7 units', () => {
    expect(PATH_CHAPTERS.map(({ units }) => units.length)).toEqual([7, 9, 8, 6, 8, 6, 7]);
  });

  it('numbers its units from 1 in order', () => {
    expect(PATH_UNITS.map(({ id }) => id)).toEqual(Array.from({ length: 51 }, (_, index) => index + 1));
  });

  it('uses no sentence twice', () => {
    const sentences = PATH_UNITS.flatMap(({ paragraphs }) => paragraphs.join(' ').split('. '));
    expect(new Set(sentences).size).toBe(sentences.length);
  });

  it('gives every unit and test its own music', () => {
    const pitchLists = EXERCISES.map(([, exercise]) =>
      listLearnerNotes(exercise)
        .map(({ pitch }) => pitch)
        .join(),
    );
    expect(new Set(pitchLists).size).toBe(58);
  });
});

describe.each(EXERCISES)('the exercise of %s', (_name, exercise) => {
  const { getScore, hands } = exercise;

  it('fills every bar of every hand, with an upbeat completed by the last bar', () => {
    const { bars, staffCount } = getScore();
    const chords = bars.flatMap(({ voices }) => voices.flatMap((voice) => voice.chords));
    const expectedTicks = staffCount * bars.at(-1).number * getMeterTicks(bars[0].meter);
    expect(computeSum(chords.map(({ durationTicks }) => durationTicks))).toBe(expectedTicks);
  });

  it('engraves without a fallback', () => {
    expect(engraveBars(getScore()).filter(({ isFallback }) => isFallback)).toEqual([]);
  });

  it('writes a finger where each hand first uses a key', () => {
    const unfingeredPitches = hands.flatMap((hand) => {
      const voices = getScore().bars.flatMap((bar) => bar.voices.filter((voice) => voice.hand === hand));
      const notes = voices.flatMap(({ chords }) => chords.flatMap((chord) => chord.notes));
      const firstUses = notes.filter((note) => notes.find(({ pitch }) => pitch === note.pitch) === note);
      return firstUses.filter(({ finger }) => !finger).map(({ pitch }) => pitch);
    });
    expect(unfingeredPitches).toEqual([]);
  });

  it("fits a small phone's keys", () => {
    const range = getPitchRange(listLearnerNotes(exercise).map(({ pitch }) => pitch));
    expect(isRangePlayable(range, SMALL_PHONE_WIDTH)).toBe(true);
  });

  it('needs at most five touches at once', () => {
    const notes = listLearnerNotes(exercise);
    const touchCounts = notes.map(
      ({ onsetMs }) =>
        notes.filter((note) => note.onsetMs <= onsetMs && onsetMs + 1 < note.onsetMs + note.durationMs)
          .length,
    );
    expect(Math.max(...touchCounts)).toBeLessThanOrEqual(5);
  });

  it('scores 100 on a perfect run', () => {
    expect(gradeEvents(exercise, (timeline) => simulatePerfectRun(timeline, hands), 'midi')).toBe(100);
  });

  it('scores 85 or more on on-screen keys with 25 ms of onset jitter', () => {
    const createEvents = (timeline) =>
      convertToEvents(addOnsetJitter(createKeystrokes(timeline, hands), 25, createRandom(1)), []);
    expect(gradeEvents(exercise, createEvents, 'screen')).toBeGreaterThanOrEqual(85);
  });
});

describe.each(EXERCISES.filter(([, { isNotated }]) => !isNotated))('the tiles of %s', (_name, exercise) => {
  it.each([2, 4])('fill %i rows, beat for beat', (rowCount) => {
    const rowBeatCount = (exercise.getScore().bars.length * 4) / rowCount;
    const beatCounts = createTileRows(exercise, rowCount).map((row) =>
      computeSum(row.map(({ beatCount }) => beatCount)),
    );
    expect(beatCounts).toEqual(Array(rowCount).fill(rowBeatCount));
  });
});

describe.each(PATH_UNITS.filter(({ picture }) => ['staff', 'both'].includes(picture.view)))(
  'the staff picture of unit $id',
  ({ picture }) => {
    it('fits a small phone whole at a legible size', () => {
      expect(fitPicture(picture, SMALL_PHONE_PICTURE_WIDTH, 10)).toBeGreaterThanOrEqual(7);
    });
  },
);
