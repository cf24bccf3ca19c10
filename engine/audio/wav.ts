import { SAMPLE_RATE } from './pcm';

const HEADER_BYTE_COUNT = 44;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const BYTES_PER_FRAME = 2;
const PCM_FORMAT_CODE = 1;
const CHANNEL_COUNT = 1;

export function encodeWav(pcm: Int16Array): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + pcm.byteLength);
  const header = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string): void => bytes.set(new TextEncoder().encode(tag), offset);

  writeTag(0, 'RIFF');
  header.setUint32(4, bytes.length - 8, true);
  writeTag(8, 'WAVE');
  writeTag(12, 'fmt ');
  header.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true);
  header.setUint16(20, PCM_FORMAT_CODE, true);
  header.setUint16(22, CHANNEL_COUNT, true);
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, SAMPLE_RATE * BYTES_PER_FRAME, true);
  header.setUint16(32, BYTES_PER_FRAME, true);
  header.setUint16(34, BYTES_PER_FRAME * 8, true);
  writeTag(36, 'data');
  header.setUint32(40, pcm.byteLength, true);
  new Int16Array(bytes.buffer, HEADER_BYTE_COUNT).set(pcm);
  return bytes;
}

/** Reads only the layout that `encodeWav` writes. */
export function decodeWav(bytes: Uint8Array): Int16Array {
  return new Int16Array(new Uint8Array(bytes.subarray(HEADER_BYTE_COUNT)).buffer);
}
