import type { PlayedAnswer, Question } from '@/types/trainers';

export const EMPTY_ANSWER: PlayedAnswer = { stepIndex: 0, stepPitches: [] };

export function isAnswerComplete({ steps }: Question, { stepIndex }: PlayedAnswer): boolean {
  return stepIndex === steps.length;
}

/** A wrong key does not undo the right ones, so the player goes on from where the mistake was. */
export function addAnswerKey(question: Question, answer: PlayedAnswer, pitch: number): PlayedAnswer {
  if (isAnswerComplete(question, answer)) return answer;
  const { stepIndex } = answer;
  const { notes } = question.steps[stepIndex];
  const isSameNote = (first: number, second: number): boolean =>
    question.item.isOctaveFree ? first % 12 === second % 12 : first === second;

  if (!notes.some((note) => isSameNote(note.pitch, pitch))) {
    return { ...answer, miss: answer.miss ?? { stepIndex, pitch } };
  }
  const stepPitches = [...answer.stepPitches, pitch];
  if (!notes.every((note) => stepPitches.some((played) => isSameNote(note.pitch, played)))) {
    return { ...answer, stepPitches };
  }
  const bassPitch = Math.min(...stepPitches);
  if (question.item.isOctaveFree && !isSameNote(notes[0].pitch, bassPitch)) {
    return { stepIndex, stepPitches: [], miss: answer.miss ?? { stepIndex, pitch: bassPitch } };
  }
  const isLastStep = stepIndex === question.steps.length - 1;
  return { ...answer, stepIndex: stepIndex + 1, stepPitches: isLastStep ? stepPitches : [] };
}

export function addAnswerChoice(question: Question, answer: PlayedAnswer, choice: string): PlayedAnswer {
  if (isAnswerComplete(question, answer)) return answer;
  if (choice !== question.item.rightChoice) {
    return { ...answer, miss: answer.miss ?? { stepIndex: answer.stepIndex, choice } };
  }
  const stepPitches = question.steps.flatMap(({ notes }) => notes.map(({ pitch }) => pitch));
  return { ...answer, stepIndex: question.steps.length, stepPitches };
}
