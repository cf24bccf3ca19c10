import { ImportError } from '../../importError';

const CHUNK_HEADER_LENGTH = 8;
const RIFF_HEADER_LENGTH = 12;
const HEADER_DATA_LENGTH = 6;

interface MidiChunks {
  /** The format, track count and division fields. */
  headerData: Uint8Array;
  trackData: Uint8Array[];
}

interface Chunk {
  id: string;
  data: Uint8Array;
  endOffset: number;
}

function readChunkId(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

function readChunk(bytes: Uint8Array, offset: number, isLittleEndian: boolean): Chunk {
  const dataOffset = offset + CHUNK_HEADER_LENGTH;
  if (dataOffset > bytes.length) {
    throw new ImportError('truncated', `chunk header at offset ${offset} exceeds byteLength ${bytes.length}`);
  }
  const dataLength = new DataView(bytes.buffer, bytes.byteOffset).getUint32(offset + 4, isLittleEndian);
  const endOffset = dataOffset + dataLength;
  if (endOffset > bytes.length) {
    throw new ImportError('truncated', `chunk endOffset ${endOffset} exceeds byteLength ${bytes.length}`);
  }
  return { id: readChunkId(bytes, offset), data: bytes.subarray(dataOffset, endOffset), endOffset };
}

/** Returns the Standard MIDI File inside an RMID container. */
function unwrapRiff(bytes: Uint8Array): Uint8Array {
  let chunk = readChunk(bytes, RIFF_HEADER_LENGTH, true);
  // RIFF pads each chunk to an even length.
  while (chunk.id !== 'data') chunk = readChunk(bytes, chunk.endOffset + (chunk.endOffset % 2), true);
  return chunk.data;
}

/** Finds the header and every track that it declares. Unknown chunks and trailing bytes are skipped. */
export function splitChunks(fileBytes: Uint8Array): MidiChunks {
  const bytes = readChunkId(fileBytes, 0) === 'RIFF' ? unwrapRiff(fileBytes) : fileBytes;
  if (readChunkId(bytes, 0) !== 'MThd') throw new ImportError('not_a_score', 'first chunk id is not MThd');

  let chunk = readChunk(bytes, 0, false);
  if (chunk.data.length < HEADER_DATA_LENGTH) {
    throw new ImportError('damaged', `header length ${chunk.data.length} is below ${HEADER_DATA_LENGTH}`);
  }
  const headerData = chunk.data.subarray(0, HEADER_DATA_LENGTH);
  const trackCount = headerData[2] * 256 + headerData[3];
  const trackData: Uint8Array[] = [];
  while (trackData.length < trackCount) {
    chunk = readChunk(bytes, chunk.endOffset, false);
    if (chunk.id === 'MTrk') trackData.push(chunk.data);
  }
  return { headerData, trackData };
}

/** Wraps one run of track events as a file of its own, with the format and division of `headerData`. */
export function joinChunks(headerData: Uint8Array, trackData: number[]): number[] {
  const headerChunk = [0x4d, 0x54, 0x68, 0x64, 0, 0, 0, HEADER_DATA_LENGTH];
  const headerFields = [headerData[0], headerData[1], 0, 1, headerData[4], headerData[5]];
  const trackLength = [24, 16, 8, 0].map((shift) => (trackData.length >>> shift) & 0xff);
  return headerChunk.concat(headerFields, [0x4d, 0x54, 0x72, 0x6b], trackLength, trackData);
}
