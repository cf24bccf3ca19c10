import type { Finger, Score } from '@/types/score';
import type { Task } from '@/types/task';
import type { ExpectedNote } from '@/types/timeline';

import { createHandFingering } from './createHandFingering';

type NoteAddress = Pick<ExpectedNote, 'barIndex' | 'tick' | 'pitch' | 'hand' | 'role'>;

interface Fingering {
  /** A note's written finger, or else the suggested one. It optimises only the few bars around the note, once. */
  findFinger(note: NoteAddress): Finger | undefined;
  /** Optimises the bar in steps that are short enough to run between frames. */
  prepareBar(barIndex: number): Task;
}

export function createFingering({ bars }: Score): Fingering {
  const fingeringsByHand = { L: createHandFingering(bars, 'L'), R: createHandFingering(bars, 'R') };
  return {
    findFinger({ barIndex, tick, pitch, hand, role }) {
      const steps = fingeringsByHand[hand]
        .getFingeredSteps(barIndex)
        .filter(({ step }) => step.tick === tick && step.notes.some((note) => note.pitch === pitch));
      // Grace steps come before the principal step of their tick.
      const match = role === 'grace' ? steps[0] : steps.at(-1);
      return match?.fingers[match.step.notes.findIndex((note) => note.pitch === pitch)];
    },
    *prepareBar(barIndex) {
      yield* fingeringsByHand.R.prepareBar(barIndex);
      yield* fingeringsByHand.L.prepareBar(barIndex);
    },
  };
}

/** For a caller that does not prepare bars ahead. */
export function createFingerLookup(score: Score): Fingering['findFinger'] {
  return createFingering(score).findFinger;
}
