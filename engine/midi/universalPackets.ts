import { getDataLength } from './createMidiParser';

const CHANNEL_VOICE_TYPE = 2;
/** The number of 32-bit words in a Universal MIDI Packet, indexed by its message type. */
const WORD_COUNTS = [1, 1, 1, 2, 2, 4, 1, 1, 2, 2, 2, 3, 3, 4, 4, 4];

/** The MIDI 1.0 bytes of the channel messages among Universal MIDI Packet `words`, as CoreMIDI sends them. */
export function convertWordsToBytes(words: readonly number[]): number[] {
  const bytes: number[] = [];
  for (let index = 0; index < words.length; index += WORD_COUNTS[words[index] >>> 28]) {
    const word = words[index];
    if (word >>> 28 !== CHANNEL_VOICE_TYPE) continue;
    const status = (word >>> 16) & 0xff;
    bytes.push(status, (word >>> 8) & 0x7f);
    if (getDataLength(status) === 2) bytes.push(word & 0x7f);
  }
  return bytes;
}
