import { createLayerFilter } from './createLayerFilter';
import { createMidiParser } from './createMidiParser';
import { convertWordsToBytes } from './universalPackets';

/** Parses each hexadecimal chunk 10 ms after the one before it. */
function parseChunks(...chunks) {
  const messages = [];
  const parser = createMidiParser((message) => messages.push(message));
  chunks.forEach((chunk, index) =>
    parser.pushBytes(Buffer.from(chunk.replaceAll(' ', ''), 'hex'), index * 10),
  );
  return messages;
}

function describeMessages(messages) {
  return messages.map(({ type, pitch, controller }) => `${type} ${pitch ?? controller}`);
}

describe('createMidiParser', () => {
  it('reads a note-on with its channel, velocity and time', () => {
    expect(parseChunks('9A 3C 64')).toEqual([
      { type: 'noteOn', channel: 10, pitch: 60, velocity: 100, timeMs: 0 },
    ]);
  });

  it('reads a control change', () => {
    expect(parseChunks('B0 40 7F')).toEqual([
      { type: 'controlChange', channel: 0, controller: 64, value: 127, timeMs: 0 },
    ]);
  });

  it('times a split message by its last chunk', () => {
    expect(parseChunks('90', '3C', '64')).toMatchObject([{ pitch: 60, timeMs: 20 }]);
  });

  it.each([
    ['a note-off', '80 3C 40', ['noteOff 60']],
    ['a note-on with velocity 0 as a note-off', '90 3C 00', ['noteOff 60']],
    ['running status', '90 3C 64 40 50 3C 00', ['noteOn 60', 'noteOn 64', 'noteOff 60']],
    ['a note with real-time bytes inside it', '90 F8 3C FE 64', ['noteOn 60']],
    ['nothing from active sensing and clock', 'FE FE F8 FE', []],
    ['nothing from the data of a SysEx', '90 3C 64 F0 43 3E 64 F8 3F 64 F7', ['noteOn 60']],
    ['a note after an unterminated SysEx', 'F0 43 10 90 3C 64', ['noteOn 60']],
    ['running status after a song position', '90 3C 64 F2 01 02 40 50', ['noteOn 60', 'noteOn 64']],
    ['a note after one-byte messages', 'C0 05 06 D0 30 90 3C 64', ['noteOn 60']],
    ['nothing from pitch bend and key pressure', 'E0 00 40 A0 3C 20', []],
    ['nothing from data before the first status', '3C 64 90 40 50', ['noteOn 64']],
    ['the message that interrupts an incomplete one', '90 3C B0 40 7F', ['controlChange 64']],
  ])('reads %s', (_title, bytes, expected) => {
    expect(describeMessages(parseChunks(bytes))).toEqual(expected);
  });
});

describe('createLayerFilter', () => {
  function filterChunks(...chunks) {
    return describeMessages(parseChunks(...chunks).filter(createLayerFilter()));
  }

  it('accepts one copy of a key that is sent on two channels', () => {
    expect(filterChunks('90 3C 64', '91 3C 64', '80 3C 00 81 3C 00')).toEqual(['noteOn 60', 'noteOff 60']);
  });

  it('accepts the same key later on another channel', () => {
    expect(filterChunks('90 3C 64', '80 3C 00', '', '', '91 3C 64', '81 3C 00')).toEqual([
      'noteOn 60',
      'noteOff 60',
      'noteOn 60',
      'noteOff 60',
    ]);
  });
});

describe('convertWordsToBytes', () => {
  it('converts channel messages of both lengths', () => {
    expect(convertWordsToBytes([0x20903c64, 0x20c00500])).toEqual([0x90, 0x3c, 0x64, 0xc0, 0x05]);
  });

  it('skips every word of other message types', () => {
    const sysExWords = [0x30164310, 0x20903c64];
    expect(convertWordsToBytes([0x10fe0000, ...sysExWords, 0x20b0407f])).toEqual([0xb0, 0x40, 0x7f]);
  });
});
