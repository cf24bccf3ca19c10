export const TIMESTAMP_PERIOD_MS = 8192;

/** The MIDI bytes that follow one timestamp byte. */
interface BleSegment {
  /** On the device's clock. It exceeds `TIMESTAMP_PERIOD_MS` when the timestamp wraps inside the packet. */
  timestampMs: number;
  bytes: number[];
}

export interface BlePacket {
  /** The bytes before the first timestamp, which continue a message from the previous packet. */
  continuationBytes: number[];
  segments: BleSegment[];
}

/** Separates the timestamps of a BLE MIDI packet from its MIDI bytes. A packet without a header is empty. */
export function decodeBlePacket(packet: ArrayLike<number>): BlePacket {
  const continuationBytes: number[] = [];
  const segments: BleSegment[] = [];
  if (!(packet[0] & 0x80)) return { continuationBytes, segments };

  let highBits = packet[0] & 0x3f;
  let lowBits = 0;
  let bytes = continuationBytes;
  let isAfterTimestamp = false;
  for (let index = 1; index < packet.length; index++) {
    const byte = packet[index];
    // Status and timestamp bytes both have the top bit set: a status is the one that follows a timestamp.
    isAfterTimestamp = byte >= 0x80 && !isAfterTimestamp;
    if (!isAfterTimestamp) {
      bytes.push(byte);
      continue;
    }
    if ((byte & 0x7f) < lowBits) highBits++;
    lowBits = byte & 0x7f;
    bytes = [];
    segments.push({ timestampMs: highBits * 128 + lowBits, bytes });
  }
  return { continuationBytes, segments };
}
