import { roundToMultiple } from '@/engine/math/rounding';
import { clampValue } from '@/engine/math/statistics';

import { TIMESTAMP_PERIOD_MS } from './decodeBlePacket';

const MAX_SAMPLE_COUNT = 128;
/** An older sample may be wrong by the drift between the two clocks, so it is penalised at that rate. */
const FULL_WEIGHT_AGE_MS = 10_000;
const MAX_DRIFT_RATE = 500e-6;

/** A connection interval plus a JavaScript stall. */
const MAX_USUAL_DELAY_MS = 150;
/** A longer delay means that the device's clock jumped. */
const MAX_STALL_DELAY_MS = 1000;
/** Packets that arrive this close together were queued behind one stall. */
const MAX_BACKLOG_INTERVAL_MS = 5;
/** Packets with one timestamp that arrive this close together can be one chord. */
const MAX_CHORD_INTERVAL_MS = 40;

const MAX_CONFIDENCE = 12;
const MIN_TRUSTED_CONFIDENCE = 6;
const IMPLAUSIBLE_PENALTY = 2;

interface PacketTime {
  timestampMs: number;
  arrivalMs: number;
}

export interface DelayEstimator {
  /**
   * How much later than the fastest recent packet this one arrived, given its last timestamp.
   * `undefined` when the device's timestamps are implausible, and during its first few packets.
   */
  estimateDelayMs(timestampMs: number, arrivalMs: number): number | undefined;
}

/** The value congruent to `durationMs`, modulo the timestamp period, that is nearest to zero. */
function unwrapDuration(durationMs: number): number {
  return durationMs - roundToMultiple(durationMs, TIMESTAMP_PERIOD_MS);
}

/** The delay of `packet` relative to the sample that was delayed least. */
function measureDelayMs(packet: PacketTime, samples: PacketTime[]): number {
  let delayMs = -Infinity;
  for (const sample of samples) {
    const ageMs = packet.arrivalMs - sample.arrivalMs;
    const driftMs = Math.max(0, ageMs - FULL_WEIGHT_AGE_MS) * MAX_DRIFT_RATE;
    delayMs = Math.max(delayMs, unwrapDuration(ageMs - (packet.timestampMs - sample.timestampMs)) - driftMs);
  }
  return delayMs;
}

function getConfidenceChange(packet: PacketTime, previous: PacketTime, isUsualDelay: boolean): number {
  const intervalMs = packet.arrivalMs - previous.arrivalMs;
  if (intervalMs <= MAX_BACKLOG_INTERVAL_MS) return 0;
  if (packet.timestampMs === previous.timestampMs)
    return intervalMs <= MAX_CHORD_INTERVAL_MS ? 0 : -IMPLAUSIBLE_PENALTY;
  return isUsualDelay ? 1 : -IMPLAUSIBLE_PENALTY;
}

/** Relates the 13-bit timestamps of one BLE MIDI connection to the times at which its packets arrive. */
export function createDelayEstimator(): DelayEstimator {
  let samples: PacketTime[] = [];
  let previous: PacketTime | undefined;
  let confidence = 0;

  return {
    estimateDelayMs(timestampMs, arrivalMs) {
      const packet = { timestampMs, arrivalMs };
      const delayMs = measureDelayMs(packet, samples);
      const isUsualDelay = Math.abs(delayMs) <= MAX_USUAL_DELAY_MS;
      const change = previous ? getConfidenceChange(packet, previous, isUsualDelay) : 0;
      confidence = clampValue(confidence + change, 0, MAX_CONFIDENCE);
      previous = packet;

      if (isUsualDelay) samples.push(packet);
      else if (confidence < MIN_TRUSTED_CONFIDENCE) samples = [packet];
      if (samples.length > MAX_SAMPLE_COUNT) samples.shift();

      const isPlausible = delayMs >= -MAX_USUAL_DELAY_MS && delayMs <= MAX_STALL_DELAY_MS;
      return isPlausible && confidence >= MIN_TRUSTED_CONFIDENCE ? Math.max(0, delayMs) : undefined;
    },
  };
}
