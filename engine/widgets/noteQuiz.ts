import { createRandom, type Random, shuffleItems } from '@/engine/math/random';
import { STEPS } from '@/engine/theory/pitch';
import type { NoteQuestion, StaffNote } from '@/types/widgets';

const TOP_LINE_STEPS = { treble: 'F', bass: 'A' } as const;
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];
const BOTTOM_LINE_POSITION = 8;
const WRONG_CHOICE_COUNT = 2;

/** The staff and one ledger line on each side of it. */
const POSITIONS = [-2, -1, 0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

export const QUIZ_NOTES: StaffNote[] = (['treble', 'bass'] as const).flatMap((clef) =>
  POSITIONS.map((position) => ({ clef, position })),
);

function getNoteName({ clef, position }: StaffNote): string {
  return STEPS[(STEPS.indexOf(TOP_LINE_STEPS[clef]) - position + 2 * STEPS.length) % STEPS.length];
}

function describePosition(position: number): string {
  const isOnLine = position % 2 === 0;
  if (position < 0) return `${isOnLine ? 'first ledger line' : 'just'} above the staff`;
  if (position > BOTTOM_LINE_POSITION) return `${isOnLine ? 'first ledger line' : 'just'} below the staff`;
  return `${ORDINALS[Math.floor((BOTTOM_LINE_POSITION - position) / 2)]} ${isOnLine ? 'line' : 'space'}`;
}

function createQuestion(note: StaffNote, random: Random): NoteQuestion {
  const answer = getNoteName(note);
  const wrongNames = shuffleItems(
    random,
    STEPS.filter((step) => step !== answer),
  ).slice(0, WRONG_CHOICE_COUNT);
  return {
    ...note,
    accessibilityText: `A note in the ${note.clef} clef, ${describePosition(note.position)}`,
    choices: [answer, ...wrongNames].sort().map((name) => ({
      name,
      isRight: name === answer,
      feedback: name === answer ? `Right, it’s ${answer}` : `Not ${name}. It’s ${answer}`,
    })),
  };
}

/** One question for each of `QUIZ_NOTES`, in an order that `seed` decides. */
export function createNoteQuestions(seed: number): NoteQuestion[] {
  const random = createRandom(seed);
  return shuffleItems(random, QUIZ_NOTES).map((note) => createQuestion(note, random));
}
