import type { MidiMessage } from '@/types/midi';

import { createDelayEstimator } from './createDelayEstimator';
import { createMidiParser } from './createMidiParser';
import { decodeBlePacket } from './decodeBlePacket';

export interface BleReader {
  readPacket(packet: ArrayLike<number>, arrivalMs: number): void;
}

/** Reads the packets of one BLE MIDI connection. Message times are on the clock of `arrivalMs` and never decrease. */
export function createBleReader(onMessage: (message: MidiMessage) => void): BleReader {
  const parser = createMidiParser(onMessage);
  const delayEstimator = createDelayEstimator();
  let timeMs = -Infinity;

  return {
    readPacket(packet, arrivalMs) {
      const { continuationBytes, segments } = decodeBlePacket(packet);
      parser.pushBytes(continuationBytes, timeMs);
      if (segments.length === 0) return;

      const lastTimestampMs = segments[segments.length - 1].timestampMs;
      const delayMs = delayEstimator.estimateDelayMs(lastTimestampMs, arrivalMs);
      for (const { timestampMs, bytes } of segments) {
        const ageMs = delayMs === undefined ? 0 : delayMs + lastTimestampMs - timestampMs;
        timeMs = Math.max(timeMs, arrivalMs - ageMs);
        parser.pushBytes(bytes, timeMs);
      }
    },
  };
}
