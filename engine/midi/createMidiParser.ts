import type { MidiMessage } from '@/types/midi';

const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const CONTROL_CHANGE = 0xb0;
const PROGRAM_CHANGE = 0xc0;
const CHANNEL_PRESSURE = 0xd0;
const FIRST_SYSTEM_STATUS = 0xf0;
const FIRST_REAL_TIME_STATUS = 0xf8;

/** Data bytes after a system status: SysEx (until the next status), time code, song position, song select. */
const SYSTEM_DATA_LENGTHS: Record<number, number> = { 0xf0: Infinity, 0xf1: 1, 0xf2: 2, 0xf3: 1 };

export interface MidiParser {
  /** A message may be split across calls. It takes the `timeMs` of the call that completes it. */
  pushBytes(bytes: ArrayLike<number>, timeMs: number): void;
}

/** The number of data bytes that follow the status byte of a channel message. */
export function getDataLength(status: number): number {
  const command = status & 0xf0;
  return command === PROGRAM_CHANGE || command === CHANNEL_PRESSURE ? 1 : 2;
}

function createMessage(status: number, [first, second]: number[], timeMs: number): MidiMessage | undefined {
  const command = status & 0xf0;
  const channel = status & 0x0f;
  if (command === NOTE_ON && second > 0)
    return { type: 'noteOn', channel, pitch: first, velocity: second, timeMs };
  if (command === NOTE_ON || command === NOTE_OFF) return { type: 'noteOff', channel, pitch: first, timeMs };
  if (command === CONTROL_CHANGE)
    return { type: 'controlChange', channel, controller: first, value: second, timeMs };
  return undefined;
}

/**
 * Parses a MIDI 1.0 byte stream, and emits its notes and control changes. Running status survives system
 * messages, as BLE MIDI requires; a wired sender repeats the status after one, so it is unaffected.
 */
export function createMidiParser(onMessage: (message: MidiMessage) => void): MidiParser {
  let runningStatus: number | undefined;
  let dataBytes: number[] = [];
  let remainingSystemByteCount = 0;

  function readStatusByte(status: number): void {
    if (status >= FIRST_REAL_TIME_STATUS) return;
    dataBytes = [];
    remainingSystemByteCount = SYSTEM_DATA_LENGTHS[status] ?? 0;
    if (status < FIRST_SYSTEM_STATUS) runningStatus = status;
  }

  function readDataByte(byte: number, timeMs: number): void {
    if (remainingSystemByteCount > 0) {
      remainingSystemByteCount--;
      return;
    }
    if (runningStatus === undefined) return;
    dataBytes.push(byte);
    if (dataBytes.length < getDataLength(runningStatus)) return;
    const message = createMessage(runningStatus, dataBytes, timeMs);
    dataBytes = [];
    if (message) onMessage(message);
  }

  return {
    pushBytes(bytes, timeMs) {
      for (let index = 0; index < bytes.length; index++) {
        if (bytes[index] & 0x80) readStatusByte(bytes[index]);
        else readDataByte(bytes[index], timeMs);
      }
    },
  };
}
