import { createNoteQuestions } from './noteQuiz';

function findQuestion(clef, position) {
  return createNoteQuestions(1).find((question) => question.clef === clef && question.position === position);
}

it.each([
  ['treble', 10, 'C', 'first ledger line below the staff'],
  ['treble', 8, 'E', 'first line'],
  ['treble', 5, 'A', 'second space'],
  ['treble', -1, 'G', 'just above the staff'],
  ['bass', -2, 'C', 'first ledger line above the staff'],
  ['bass', 2, 'F', 'fourth line'],
  ['bass', 10, 'E', 'first ledger line below the staff'],
])('names %s position %i as %s, spoken as the %s', (clef, position, name, description) => {
  const { choices, accessibilityText } = findQuestion(clef, position);
  expect(choices.filter(({ isRight }) => isRight)).toEqual([
    { name, isRight: true, feedback: `Right, it’s ${name}` },
  ]);
  expect(accessibilityText).toBe(`A note in the ${clef} clef, ${description}`);
});

it('gives the right name after a wrong choice', () => {
  const { name, feedback } = findQuestion('treble', 5).choices.find(({ isRight }) => !isRight);
  expect(feedback).toBe(`Not ${name}. It’s A`);
});

it('offers three different names for every note', () => {
  const nameCounts = createNoteQuestions(2).map(
    ({ choices }) => new Set(choices.map(({ name }) => name)).size,
  );
  expect(nameCounts).toEqual(new Array(26).fill(3));
});

it('orders the notes by the seed', () => {
  expect(createNoteQuestions(1)).toEqual(createNoteQuestions(1));
  expect(createNoteQuestions(1)).not.toEqual(createNoteQuestions(2));
});
