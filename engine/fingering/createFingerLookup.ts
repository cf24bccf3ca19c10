import type { Finger, Score } from '@/types/score';
import type { ExpectedNote } from '@/types/timeline';

import { createHandFingering } from './createHandFingering';

type NoteAddress = Pick<ExpectedNote, 'barIndex' | 'tick' | 'pitch' | 'hand' | 'role'>;

/**
 * Returns the function that gives a note's written finger, or else the suggested one. A call optimises only
 * the few bars around its note, once.
 */
export function createFingerLookup({ bars }: Score): (note: NoteAddress) => Finger | undefined {
  const fingeringsByHand = { L: createHandFingering(bars, 'L'), R: createHandFingering(bars, 'R') };
  return ({ barIndex, tick, pitch, hand, role }) => {
    const steps = fingeringsByHand[hand](barIndex).filter(
      ({ step }) => step.tick === tick && step.notes.some((note) => note.pitch === pitch),
    );
    // Grace steps come before the principal step of their tick.
    const match = role === 'grace' ? steps[0] : steps.at(-1);
    return match?.fingers[match.step.notes.findIndex((note) => note.pitch === pitch)];
  };
}
