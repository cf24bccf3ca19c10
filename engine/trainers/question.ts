import { createEventProgram } from '@/engine/audio/createEventProgram';
import { compileNotation } from '@/engine/notation/compileNotation';
import { buildTimeline } from '@/engine/playback/buildTimeline';
import { getNoteEvents } from '@/engine/playback/noteEvents';
import type { SoundProgram } from '@/types/audio';
import type { Bar } from '@/types/score';
import type { AnswerStep, Question, TrainerItem } from '@/types/trainers';

function listNotes({ voices }: Bar): AnswerStep['notes'] {
  return voices
    .flatMap(({ hand, chords }) =>
      chords.flatMap(({ tick, notes }) =>
        notes.map(({ pitch, finger }) => ({ tick, pitch, fingering: finger && { finger, hand } })),
      ),
    )
    .sort((first, second) => first.tick - second.tick || first.pitch - second.pitch);
}

export function createQuestion(item: TrainerItem): Question {
  const score = compileNotation(item.notation);
  // An item is not the end of a piece.
  delete score.bars[0].endBarline;
  const notes = listNotes(score.bars[0]);
  const ticks = [...new Set(notes.map(({ tick }) => tick))];
  // An interval is the same whichever of its notes is played first.
  const steps = item.choices
    ? [{ notes }]
    : ticks.map((stepTick) => ({ notes: notes.filter(({ tick }) => tick === stepTick) }));
  return { item, score, timeline: buildTimeline(score), steps };
}

/** The pitches of each step, with a unison given once. */
export function listStepPitches({ steps }: Question): number[][] {
  return steps.map(({ notes }) => [...new Set(notes.map(({ pitch }) => pitch))]);
}

export function createNotationProgram(notation: string): SoundProgram {
  return createEventProgram(getNoteEvents(buildTimeline(compileNotation(notation)).notes, []));
}
