const IMPORTED_ID_PREFIX = 'file-';
const TIME_DIGIT_COUNT = 9;

/** The id of an imported piece is its length and a 64-bit hash of its bytes, so equal files have equal ids. */
export function computePieceId(bytes: Uint8Array): string {
  let low = 0x811c9dc5;
  let high = 0x9e3779b9;
  // Whole words, padded with zeros, take a quarter of the time of single bytes. Every phone is little-endian.
  const words = new Int32Array(Math.ceil(bytes.length / Int32Array.BYTES_PER_ELEMENT));
  new Uint8Array(words.buffer).set(bytes);
  for (let index = 0; index < words.length; index++) {
    low = Math.imul(low ^ (low >>> 16) ^ words[index], 0xcc9e2d51);
    high = Math.imul(high ^ (high >>> 15) ^ low, 0x85ebca6b);
  }
  return IMPORTED_ID_PREFIX + [bytes.length, high, low].map((word) => (word >>> 0).toString(36)).join('-');
}

export function isImportedId(pieceId: string): boolean {
  return pieceId.startsWith(IMPORTED_ID_PREFIX);
}

/** Returns a generator of distinct ids that sort in the order of their creation. */
export function createIdSequence(getDate: () => Date): () => string {
  let lastTimeMs = 0;
  return () => {
    lastTimeMs = Math.max(getDate().getTime(), lastTimeMs + 1);
    const randomSuffix = Math.random().toString(36).slice(2, 6);
    return `${lastTimeMs.toString(36).padStart(TIME_DIGIT_COUNT, '0')}-${randomSuffix}`;
  };
}
