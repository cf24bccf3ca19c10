import type { MidiMessage } from '@/types/midi';

/** Shorter than the fastest repetition of one key. */
const MAX_LAYER_DELAY_MS = 30;

/**
 * A keyboard with two layered voices sends each key on two channels. The returned predicate accepts only
 * the first copy, since the second would be graded as a wrong key.
 */
export function createLayerFilter(): (message: MidiMessage) => boolean {
  const lastPresses = new Map<number, { channel: number; timeMs: number }>();
  return (message) => {
    if (message.type === 'controlChange') return true;
    const lastPress = lastPresses.get(message.pitch);
    const isOtherChannel = lastPress !== undefined && lastPress.channel !== message.channel;
    if (message.type === 'noteOff') return !isOtherChannel;
    if (isOtherChannel && message.timeMs - lastPress.timeMs <= MAX_LAYER_DELAY_MS) return false;
    lastPresses.set(message.pitch, message);
    return true;
  };
}
