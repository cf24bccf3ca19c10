import { describeMiss, getAnswerKeyStates } from './answerDisplay';
import { findItem, TRAINERS_BY_ID } from './catalog';
import { addAnswerChoice, addAnswerKey, EMPTY_ANSWER, isAnswerComplete } from './playedAnswer';
import { createQuestion } from './question';
import { describeTapFaults, judgeTaps } from './rhythmAnswer';

const getQuestion = (trainerId, itemId) =>
  createQuestion(findItem(TRAINERS_BY_ID[trainerId], Infinity, itemId));
const playKeys = (question, pitches) =>
  pitches.reduce((answer, pitch) => addAnswerKey(question, answer, pitch), EMPTY_ANSWER);

describe('a played answer', () => {
  function getOutcome(question, answer) {
    if (answer.miss) return 'missed';
    return isAnswerComplete(question, answer) ? 'right' : 'incomplete';
  }

  it.each([
    ['the written note', 'notes', 'treble C E4', [64], 'right'],
    ['the note in another octave', 'notes', 'treble C E4', [76], 'missed'],
    ['a note that ignores the key signature', 'notes', 'treble G F#4', [65], 'missed'],
    ['a chord in any order and octave', 'chords', 'named C', [55, 48, 52], 'right'],
    ['part of a chord', 'chords', 'named C', [60, 64], 'incomplete'],
    ['a chord in the wrong inversion', 'chords', 'named C/E', [60, 64, 67], 'missed'],
    ['an inversion in open position', 'chords', 'named C/E', [52, 67, 72], 'right'],
    ['a scale with either hand first', 'scales', 'C similar 0', [48, 60, 62, 50, 52, 64], 'right'],
    ['a scale in one hand', 'scales', 'C similar 0', [60, 62], 'missed'],
    ['a unison with one key', 'scales', 'C contrary 0', [60, 62, 59, 64, 57], 'right'],
    ['an interval with its second note first', 'intervals', 'rising C4 5P', [67, 60], 'right'],
    ['an echo out of order', 'echo', 'C4 D4 E4', [60, 64], 'missed'],
  ])('judges %s', (_, trainerId, itemId, pitches, expected) => {
    const question = getQuestion(trainerId, itemId);

    expect(getOutcome(question, playKeys(question, pitches))).toBe(expected);
  });

  it.each([
    ['Perfect 5th', 'right'],
    ['Tritone', 'missed'],
  ])('judges the choice %s of a fifth as %s', (choice, expected) => {
    const question = getQuestion('intervals', 'rising C4 5P');

    expect(getOutcome(question, addAnswerChoice(question, EMPTY_ANSWER, choice))).toBe(expected);
  });

  it('can be completed after a miss', () => {
    const question = getQuestion('echo', 'C4 D4 E4');

    expect(playKeys(question, [60, 65, 62, 64])).toMatchObject({
      stepIndex: 3,
      miss: { stepIndex: 1, pitch: 65 },
    });
  });
});

describe('what is shown', () => {
  const listHighlights = (question, pitches) =>
    [...getAnswerKeyStates(question, playKeys(question, pitches))].map(
      ([pitch, { highlight }]) => `${pitch} ${highlight}`,
    );

  it('marks no key for a note to read', () => {
    expect(listHighlights(getQuestion('notes', 'treble C E4'), [])).toEqual([]);
  });

  it('marks only the first note of a falling interval', () => {
    expect(listHighlights(getQuestion('intervals', 'falling C5 3M'), [])).toEqual(['72 next']);
  });

  it('marks the wrong key and the right one after a miss', () => {
    expect(listHighlights(getQuestion('notes', 'treble C E4'), [65])).toEqual(['65 wrong', '64 next']);
  });

  it('spells a miss in the key of the item', () => {
    expect(describeMiss(getQuestion('notes', 'treble Ab Db5'), { stepIndex: 0, pitch: 68 })).toEqual({
      title: 'This is D♭5',
      message: 'You played A♭4. Now play D♭5.',
    });
  });
});

describe('taps', () => {
  // At 80 bpm the notes fall at 0, 1500 and 2250 ms. The tolerance is 150 ms.
  const question = getQuestion('rhythm', '4/4 2 4 4');

  it.each([
    ['at the edges of the tolerance', [-150, 1650, 2250]],
    ['after tapping along with the count-in', [-1500, -750, 0, 1500, 2250]],
    ['with two keys under one finger', [0, 10, 1500, 2250]],
  ])('are right %s', (_, tapTimesMs) => {
    expect(judgeTaps(question, tapTimesMs).isRight).toBe(true);
  });

  it.each([
    [[0, 1651, 2250], '1 late'],
    [[-151, 1500], '1 early, 1 missed'],
    [[0, 750, 1500, 2250], '1 extra'],
  ])('at %j are %s', (tapTimesMs, expected) => {
    expect(describeTapFaults(judgeTaps(question, tapTimesMs))).toBe(expected);
  });

  it('are wrong on an opening rest', () => {
    expect(judgeTaps(getQuestion('rhythm', '4/4 r4 4 8 8 4'), [0, 750, 1500, 1875, 2250]).isRight).toBe(
      false,
    );
  });
});
