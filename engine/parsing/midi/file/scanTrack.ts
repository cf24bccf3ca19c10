import { ImportError } from '../../importError';

const EVENTS_PER_BATCH = 2048;
const MAX_QUANTITY_LENGTH = 4;
const MAX_TRACK_NAME_LENGTH = 127;

const STATUS = { noteOff: 0x80, noteOn: 0x90, programChange: 0xc0, channelPressure: 0xd0 };
const SYSTEM_STATUS = { exclusive: 0xf0, escape: 0xf7, meta: 0xff };
const META_TYPE = { trackName: 0x03, endOfTrack: 0x2f, tempo: 0x51, meter: 0x58, key: 0x59 };

/** The number of data bytes that the importer reads from each fixed-length meta event. */
const META_DATA_LENGTHS = new Map([
  [META_TYPE.tempo, 3],
  [META_TYPE.meter, 2],
  [META_TYPE.key, 2],
]);

interface EventBatch {
  /** Well-formed events, each with a zero delta time and its own status byte. */
  eventBytes: number[];
  /** The time of each event, in the file's ticks from the start of the track. */
  fileTicks: number[];
  /** The number of the track's bytes that have been scanned. */
  scannedLength: number;
}

interface Cursor {
  data: Uint8Array;
  offset: number;
  runningStatus: number;
  hasEnded: boolean;
}

function skipBytes(cursor: Cursor, length: number): void {
  cursor.offset += length;
  if (cursor.offset > cursor.data.length) {
    throw new ImportError('truncated', `offset ${cursor.offset} exceeds track length ${cursor.data.length}`);
  }
}

function readByte(cursor: Cursor): number {
  skipBytes(cursor, 1);
  return cursor.data[cursor.offset - 1];
}

function readQuantity(cursor: Cursor): number {
  let value = 0;
  for (let length = 1; length <= MAX_QUANTITY_LENGTH; length++) {
    const byte = readByte(cursor);
    value = value * 128 + (byte & 0x7f);
    if (byte < 0x80) return value;
  }
  throw new ImportError(
    'damaged',
    `quantity at offset ${cursor.offset} exceeds ${MAX_QUANTITY_LENGTH} bytes`,
  );
}

function scanMetaEvent(cursor: Cursor): number[] | undefined {
  const type = readByte(cursor);
  const length = readQuantity(cursor);
  const dataOffset = cursor.offset;
  skipBytes(cursor, length);
  if (type === META_TYPE.endOfTrack) {
    cursor.hasEnded = true;
    return [SYSTEM_STATUS.meta, type, 0];
  }
  const usedLength =
    type === META_TYPE.trackName ? Math.min(length, MAX_TRACK_NAME_LENGTH) : META_DATA_LENGTHS.get(type);
  if (usedLength === undefined || usedLength > length) return undefined;
  return [SYSTEM_STATUS.meta, type, usedLength, ...cursor.data.subarray(dataOffset, dataOffset + usedLength)];
}

function scanChannelEvent(cursor: Cursor, firstByte: number): number[] | undefined {
  const hasStatus = firstByte >= 0x80;
  const status = hasStatus ? firstByte : cursor.runningStatus;
  if (status < STATUS.noteOff || status >= SYSTEM_STATUS.exclusive) {
    throw new ImportError('damaged', `status ${status} at offset ${cursor.offset} is not valid in a track`);
  }
  cursor.runningStatus = status;
  const kind = status & 0xf0;
  const firstParameter = hasStatus ? readByte(cursor) : firstByte;
  if (kind === STATUS.programChange) return [status, firstParameter & 0x7f];
  if (kind === STATUS.channelPressure) return undefined;
  const secondParameter = readByte(cursor);
  const isNoteEvent = kind === STATUS.noteOn || kind === STATUS.noteOff;
  return isNoteEvent ? [status, firstParameter, secondParameter] : undefined;
}

/** Returns the event's bytes when the importer uses it. */
function scanEvent(cursor: Cursor): number[] | undefined {
  const firstByte = readByte(cursor);
  if (firstByte === SYSTEM_STATUS.meta) return scanMetaEvent(cursor);
  if (firstByte !== SYSTEM_STATUS.exclusive && firstByte !== SYSTEM_STATUS.escape) {
    return scanChannelEvent(cursor, firstByte);
  }
  skipBytes(cursor, readQuantity(cursor));
  return undefined;
}

/**
 * Checks the framing of a track and yields the events that the importer uses, in small batches.
 * midi-file accepts truncated events, loops on an overlong length and allocates an object per event,
 * so it is never given a track directly.
 */
export function* scanTrack(data: Uint8Array): Generator<EventBatch, void, void> {
  const cursor: Cursor = { data, offset: 0, runningStatus: 0, hasEnded: false };
  let fileTick = 0;
  while (!cursor.hasEnded) {
    const eventBytes: number[] = [];
    const fileTicks: number[] = [];
    for (let eventCount = 0; eventCount < EVENTS_PER_BATCH && !cursor.hasEnded; eventCount++) {
      fileTick += readQuantity(cursor);
      const event = scanEvent(cursor);
      if (!event) continue;
      eventBytes.push(0, ...event);
      fileTicks.push(fileTick);
    }
    yield { eventBytes, fileTicks, scannedLength: cursor.offset };
  }
}
