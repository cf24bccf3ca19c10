import { findDueReview } from './review';
import { formatMissNames } from './reviewText';

const createProgress = (trainerId, missedItems) => ({ trainerId, level: 3, cleanRounds: 0, missedItems });
const NOTE_IDS = ['bass C F3', 'bass C B2', 'treble C D5', 'treble C E4'];

it('is not due at two misses', () => {
  expect(findDueReview([createProgress('notes', NOTE_IDS.slice(0, 2))])).toBeUndefined();
});

it('is due for the trainer with the most misses', () => {
  const records = [
    createProgress('chords', ['named C', 'named Dm', 'named F']),
    createProgress('notes', NOTE_IDS),
  ];

  expect(findDueReview(records)).toEqual({
    trainerId: 'notes',
    trainerTitle: 'Note reading',
    missCount: 4,
    missNames: ['F3', 'B2', 'D5', 'E4'],
  });
});

it.each([
  [['F3'], 'F3'],
  [['F3', 'B2'], 'F3 and B2'],
  [['F3', 'B2', 'D5', 'E4'], 'F3, B2 and 2 more'],
  [['Perfect 5th', 'Major 3rd'], 'Perfect 5th and 1 more'],
])('lists the misses %j as "%s"', (names, expected) => {
  expect(formatMissNames(names)).toBe(expected);
});
