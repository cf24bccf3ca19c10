import { drainTask } from '@/engine/tasks/runTask';
import { createMelody, writeMidiFile } from '@/test/fixtures/midiFile';

import { readSequence } from './readSequence';

const END_OF_TRACK = [0, 0xff, 0x2f, 0];
const MIDDLE_C_QUARTER = [0, 0x90, 60, 80, 96, 0x80, 60, 0];

const encodeText = (text) => [...Buffer.from(text)];
const createChunk = (id, data) => [
  ...encodeText(id),
  ...[24, 16, 8, 0].map((shift) => (data.length >> shift) & 0xff),
  ...data,
];
const createHeader = (format, trackCount, division = [0, 96]) =>
  createChunk('MThd', [0, format, 0, trackCount, ...division]);
const createTrack = (events) => createChunk('MTrk', [...events, ...END_OF_TRACK]);
const createFile = (events) => [...createHeader(0, 1), ...createTrack(events)];

const readBytes = (bytes) => drainTask(readSequence(Uint8Array.from(bytes)));
const readNotes = (bytes) =>
  readBytes(bytes).parts.flatMap((part) =>
    part.notes.map(({ pitch, startTick, endTick }) => [pitch, startTick / 20160, endTick / 20160]),
  );
const expectRefusal = (bytes, reason) =>
  expect(() => readBytes(bytes)).toThrow(expect.objectContaining({ reason }));

describe('readSequence', () => {
  it('keeps running status across a meta event', () => {
    const events = [0, 0x90, 60, 80, 0, 0xff, 0x01, 1, 65, 96, 60, 0];
    expect(readNotes(createFile(events))).toEqual([[60, 0, 1]]);
  });

  it('counts the delta times of events that it skips', () => {
    const events = [96, 0xb0, 64, 127, 96, 0xf0, 1, 0xf7, ...MIDDLE_C_QUARTER];
    expect(readNotes(createFile(events))).toEqual([[60, 2, 3]]);
  });

  it('skips an unknown chunk', () => {
    const bytes = [
      ...createHeader(0, 1),
      ...createChunk('Junk', [1, 2, 3]),
      ...createTrack(MIDDLE_C_QUARTER),
    ];
    expect(readNotes(bytes)).toEqual([[60, 0, 1]]);
  });

  it('unwraps an RMID container whose first chunk is padded', () => {
    const file = createFile(MIDDLE_C_QUARTER);
    const paddedChunk = [...encodeText('DISP'), 1, 0, 0, 0, 65, 0];
    const dataChunk = [...encodeText('data'), file.length, 0, 0, 0, ...file];
    const bytes = [...encodeText('RIFF\0\0\0\0RMID'), ...paddedChunk, ...dataChunk];
    expect(readNotes(bytes)).toEqual([[60, 0, 1]]);
  });

  it('plays the tracks of format 2 one after another', () => {
    const bytes = [...createHeader(2, 2), ...createTrack(MIDDLE_C_QUARTER), ...createTrack(MIDDLE_C_QUARTER)];
    expect(readNotes(bytes)).toEqual([
      [60, 0, 1],
      [60, 1, 2],
    ]);
  });

  it('reads one second of SMPTE time as two quarter notes', () => {
    const bytes = [...createHeader(0, 1, [256 - 24, 4]), ...createTrack(MIDDLE_C_QUARTER)];
    expect(readNotes(bytes)).toEqual([[60, 0, 2]]);
  });

  it('drops the drum channel', () => {
    expect(readNotes(writeMidiFile({ tracks: [{ channel: 9, notes: createMelody([36, 38]) }] }))).toEqual([]);
  });

  it('ends a note without a note-off at the end of its track', () => {
    expect(readNotes(createFile([0, 0x90, 60, 80, 96, 0xb0, 7, 100]))).toEqual([[60, 0, 1]]);
  });

  it('keeps both notes when a key is struck again before its note-off', () => {
    const events = [0, 0x90, 60, 80, 96, 60, 80, 0, 60, 0, 96, 60, 0];
    expect(readNotes(createFile(events))).toEqual([
      [60, 0, 1],
      [60, 1, 2],
    ]);
  });

  it('ignores a tempo event of the wrong length', () => {
    expect(readBytes(createFile([0, 0xff, 0x51, 1, 7, ...MIDDLE_C_QUARTER])).tempos).toEqual([]);
  });

  it('decodes a UTF-8 track name', () => {
    const name = encodeText('Für Elise');
    expect(readBytes(createFile([0, 0xff, 0x03, name.length, ...name])).title).toBe('Für Elise');
  });

  it('refuses the overlong length on which midi-file exhausts memory', () => {
    expectRefusal(createFile([0, 0xff, 0x01, 0x8f, 0xff, 0xff, 0xff, 0x78]), 'damaged');
  });

  it('refuses a file with fewer tracks than its header declares', () => {
    expectRefusal([...createHeader(1, 2), ...createTrack(MIDDLE_C_QUARTER)], 'truncated');
  });

  it('refuses a track without an end-of-track event', () => {
    expectRefusal([...createHeader(0, 1), ...createChunk('MTrk', MIDDLE_C_QUARTER)], 'truncated');
  });

  it('refuses running status before any status byte', () => {
    expectRefusal(createFile([0, 60, 80]), 'damaged');
  });

  it('refuses a division of zero', () => {
    expectRefusal([...createHeader(0, 1, [0, 0]), ...createTrack(MIDDLE_C_QUARTER)], 'damaged');
  });

  it('refuses more than 100,000 notes', () => {
    const furtherNotes = new Array(100_000).fill([1, 60, 80]).flat();
    expectRefusal(createFile([0, 0x90, 60, 80].concat(furtherNotes)), 'too_many_notes');
  });
});
