import type { FingerLookup } from '@/types/player';
import type { Score } from '@/types/score';

export function createFingerLookup(score: Score): FingerLookup {
  return ({ barIndex, tick, pitch, hand }) =>
    score.bars[barIndex].voices
      .filter((voice) => voice.hand === hand)
      .flatMap((voice) => voice.chords.filter((chord) => chord.tick === tick && !chord.grace))
      .flatMap((chord) => chord.notes)
      .find((note) => note.pitch === pitch && note.finger)?.finger;
}
