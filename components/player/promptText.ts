import { CLEAN_PASS_SCORE } from '@/engine/playback/tools';
import type { InputKind } from '@/types/input';
import type { Interruption, Pacing, TempoAdaptation } from '@/types/player';

const INTERRUPTION_MESSAGES: Record<Interruption, string> = {
  keyboard_lost: 'The keyboard was disconnected.',
  backgrounded: 'You left the app.',
  audio_interrupted: 'The sound was interrupted.',
};

export function describeInterruption(interruption: Interruption, inputKind: InputKind): string {
  const isKeyboardBack = interruption === 'keyboard_lost' && inputKind === 'midi';
  return isKeyboardBack ? 'The keyboard is connected again.' : INTERRUPTION_MESSAGES[interruption];
}

export function describeStart(pacing: Pacing, inputKind: InputKind): string {
  if (pacing !== 'timed') return 'Play the first note to start';
  return inputKind === 'midi' ? 'Press any key or the pedal to start' : 'Press any key to start';
}

export function describeAdaptation({ passScore, previousTempoPct, tempoPct }: TempoAdaptation): string {
  if (tempoPct > previousTempoPct) return `Clean pass. Tempo up to ${tempoPct}%`;
  if (tempoPct < previousTempoPct) return `A little slower. Tempo down to ${tempoPct}%`;
  return passScore >= CLEAN_PASS_SCORE
    ? `Clean pass at the top tempo, ${tempoPct}%`
    : `Once more at ${tempoPct}%`;
}
