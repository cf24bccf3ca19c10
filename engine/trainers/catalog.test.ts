import { engravePreview } from '@/engine/engraving/wrappedLayout';
import { isRangePlayable } from '@/engine/keyboard/keyboardRange';
import { formatSpelling, isInRange } from '@/engine/theory/pitch';

import { findItem, TRAINERS, TRAINERS_BY_ID } from './catalog';
import { createNotationProgram, createQuestion, listStepPitches } from './question';

const SMALL_PHONE_WIDTH = 667;

const getItem = (trainerId, itemId) => findItem(TRAINERS_BY_ID[trainerId], Infinity, itemId);
const listIds = (questions) => questions.map(({ item }) => item.id);

function spellHand(item, hand = 'R') {
  const { chords } = createQuestion(item).score.bars[0].voices.find((voice) => voice.hand === hand);
  return chords.flatMap(({ notes }) => notes.map(({ spelling }) => formatSpelling(spelling))).join(' ');
}

describe.each(TRAINERS)('$title', (trainer) => {
  const itemsByLevel = trainer.levels.map((level) => level.listItems());
  const questions = itemsByLevel.flat().map(createQuestion);

  it('has at least five levels', () => {
    expect(trainer.levels.length).toBeGreaterThanOrEqual(5);
  });

  it('adds new items at every level', () => {
    const newItemCounts = itemsByLevel.map(
      (items, index) => items.filter(({ id }) => !findItem(trainer, index, id)).length,
    );

    expect(Math.min(...newItemCounts)).toBeGreaterThanOrEqual(6);
  });

  it('gives the items of a level different ids', () => {
    expect(itemsByLevel.map((items) => new Set(items.map(({ id }) => id)).size)).toEqual(
      itemsByLevel.map((items) => items.length),
    );
  });

  it('keeps every answer on the keys of a small phone', () => {
    const isReachable = ({ item, timeline }) =>
      isRangePlayable(item.keyRange, SMALL_PHONE_WIDTH) &&
      timeline.notes.every(({ pitch }) => isInRange(pitch, item.keyRange));

    expect(listIds(questions.filter((question) => !isReachable(question)))).toEqual([]);
  });

  it('needs at most five touches at once', () => {
    expect(
      Math.max(...questions.flatMap(listStepPitches).map((pitches) => pitches.length)),
    ).toBeLessThanOrEqual(5);
  });

  it('fills exactly one bar with each item', () => {
    expect(listIds(questions.filter(({ score }) => score.bars.length > 1 || score.bars[0].isPickup))).toEqual(
      [],
    );
  });

  it('engraves every item without a fallback', () => {
    const hasFallback = ({ score }) => engravePreview(score, 300, { staffSpace: 10 }).bars[0].bar.isFallback;

    expect(listIds(questions.filter(hasFallback))).toEqual([]);
  });
});

describe.each([TRAINERS_BY_ID.intervals, TRAINERS_BY_ID.chord_hearing, TRAINERS_BY_ID.echo])(
  'the sound of $title',
  ({ levels }) => {
    it('has the pitches of the answer', () => {
      const listPitches = (notes) => [...new Set(notes.map(({ pitch }) => pitch))];
      const items = levels.flatMap((level) => level.listItems());

      expect(
        items.map((item) => listPitches(createNotationProgram(item.soundNotation).getEvents(0, Infinity))),
      ).toEqual(items.map((item) => listPitches(createQuestion(item).timeline.notes)));
    });
  },
);

describe('spelling', () => {
  it.each([
    ['notes', 'treble Ab Db5', 'D♭5'],
    ['chords', 'named F♯', 'F♯4 A♯4 C♯5'],
    ['chords', 'named E♭m', 'E♭4 G♭4 B♭4'],
    ['chords', 'named G♯m/D♯', 'D♯4 G♯4 B4'],
    ['chords', 'named B♭7/A♭', 'A♭4 B♭4 D5 F5'],
    ['intervals', 'rising F4 2m', 'F4 G♭4'],
    ['intervals', 'rising E4 4A', 'E4 A♯4'],
    ['intervals', 'falling C5 3M', 'C5 A♭4'],
    ['scales', 'F# similar 1', 'B4 C♯5 D♯5 E♯5 F♯5'],
    ['scales', 'C#m similar 1', 'A4 B♯4 C♯5'],
    ['scales', 'Gm similar 2', 'G4 F♯4 E♭4 D4 C4'],
  ])('spells the %s item "%s" as %s', (trainerId, itemId, expected) => {
    expect(spellHand(getItem(trainerId, itemId))).toBe(expected);
  });

  it.each([
    ['blocked C4 Eb4 Gb4', 'Diminished'],
    ['blocked E4 G#4 B#4', 'Augmented'],
    ['inversion F4 A4 D5', 'First inversion'],
    ['blocked D4 F4 Ab4 C5', 'Half-diminished'],
  ])('names the heard chord "%s" as %s', (itemId, expected) => {
    expect(getItem('chord_hearing', itemId).rightChoice).toBe(expected);
  });

  it('takes the left hand down from the keynote in contrary motion', () => {
    expect(spellHand(getItem('scales', 'C contrary 0'), 'L')).toBe('C4 B3 A3');
  });

  it('never puts a thumb on a black key in a scale', () => {
    const notations = TRAINERS_BY_ID.scales.levels
      .flatMap((level) => level.listItems())
      .map(({ notation }) => notation);

    expect(notations.filter((notation) => /([CDFGA]#|[DEGAB]b)\d-1/.test(notation))).toEqual([]);
  });

  it.each([
    ['4/4 4 8 8 r4 4', '1 · 2 & · 4'],
    ['4/4 4. 8 2', '1 · (2) & · 3'],
    ['3/4 4 3{ 8 8 8 } 4', '1 · 2 trip let · 3'],
  ])('counts the rhythm "%s" as "%s"', (itemId, expected) => {
    expect(getItem('rhythm', itemId).name).toBe(expected);
  });
});

it('tightens the rhythm tolerance with the level', () => {
  expect(TRAINERS_BY_ID.rhythm.levels.map((level) => level.listItems()[0].toleranceMs)).toEqual([
    150, 130, 110, 90, 70,
  ]);
});
