import { getNoteKey } from '@/engine/score/noteKey';
import { formatNoteName, formatPitch, formatSpelling } from '@/engine/theory/pitch';
import type { BarMarks, KeyState, NoteMark } from '@/types/scoreView';
import type { AnswerStep, PlayedAnswer, Question } from '@/types/trainers';

/** The hinted keys: the answer after a miss, and otherwise where an ear item or a scale starts. */
function listHintedNotes({ item, steps }: Question, { stepIndex, miss }: PlayedAnswer): AnswerStep['notes'] {
  const notes = steps[stepIndex]?.notes ?? [];
  if (miss) return notes;
  if (stepIndex > 0) return [];
  return item.soundNotation ? notes.slice(0, 1) : notes.filter(({ fingering }) => fingering);
}

export function getAnswerKeyStates(question: Question, answer: PlayedAnswer): Map<number, KeyState> {
  const states = new Map<number, KeyState>();
  const { miss } = answer;
  if (miss?.pitch !== undefined && miss.stepIndex === answer.stepIndex)
    states.set(miss.pitch, { highlight: 'wrong' });
  for (const { pitch, fingering } of listHintedNotes(question, answer)) {
    states.set(pitch, { highlight: 'next', fingering });
  }
  answer.stepPitches.forEach((pitch) => states.set(pitch, { highlight: 'right' }));
  return states;
}

export function getAnswerMarks({ item, steps }: Question, { stepIndex, miss }: PlayedAnswer): BarMarks {
  const notes = new Map<number, NoteMark>();
  steps.slice(0, stepIndex).forEach((step, index) => {
    const mark = index === miss?.stepIndex ? 'missed' : 'right';
    step.notes.forEach(({ tick, pitch }) => notes.set(getNoteKey(tick, pitch), mark));
  });
  if (steps.length > 1)
    steps[stepIndex]?.notes.forEach(({ tick, pitch }) => notes.set(getNoteKey(tick, pitch), 'next'));
  if (miss?.pitch === undefined || item.isOctaveFree || item.choices) return { notes };
  const [{ tick, pitch }] = steps[miss.stepIndex].notes;
  // A semitone away the cross could hide the note itself.
  return Math.abs(miss.pitch - pitch) > 1 ? { notes, wrongKeys: [{ tick, pitch: miss.pitch }] } : { notes };
}

/** The notes of a step as they are spelled, such as "F♯4" or "C–E♭–G". */
export function formatStep({ item, steps, timeline }: Question, stepIndex: number): string {
  const formatName = item.isOctaveFree || item.soundNotation ? formatNoteName : formatSpelling;
  const names = steps[stepIndex].notes.flatMap(({ tick, pitch }) => {
    const note = timeline.notes.find((other) => other.tick === tick && other.pitch === pitch);
    return note ? formatName(note.spelling) : [];
  });
  return [...new Set(names)].join('–');
}

/** What went wrong and what to do now, in the user's words. */
export function describeMiss(
  question: Question,
  { stepIndex, pitch }: NonNullable<PlayedAnswer['miss']>,
): { title: string; message: string } {
  const { item, score, steps } = question;
  const notesText = formatStep(question, stepIndex);
  if (item.rightChoice) return { title: 'Not quite', message: `${item.rightChoice}: ${notesText}.` };
  if (item.isOctaveFree)
    return { title: 'Not quite', message: `${item.name} is ${notesText}, from the bottom up.` };
  if (steps.length > 1 || pitch === undefined) {
    return {
      title: 'Not quite',
      message: `Note ${stepIndex + 1} is ${notesText.replace('–', ' and ')}. Carry on from there.`,
    };
  }
  return {
    title: `This is ${notesText}`,
    message: `You played ${formatPitch(pitch, score.bars[0].key.fifths)}. Now play ${notesText}.`,
  };
}
