import { simulateBleLink } from '@/test/fixtures/bleSimulation';

import { createBleReader } from './createBleReader';
import { decodeBlePacket } from './decodeBlePacket';

const parseHex = (text) => Buffer.from(text.replaceAll(' ', ''), 'hex');

function readPackets(...packets) {
  const messages = [];
  const reader = createBleReader(({ type, pitch, controller }) =>
    messages.push(`${type} ${pitch ?? controller}`),
  );
  packets.forEach((packet) => reader.readPacket(parseHex(packet), 0));
  return messages;
}

/** Sends one note per `[timestampMs, arrivalMs]` after ten undelayed ones, and returns their recovered times. */
function recoverTimes(...packets) {
  const timesMs = [];
  const reader = createBleReader(({ timeMs }) => timesMs.push(timeMs));
  const initialPackets = Array.from({ length: 10 }, (_, index) => [index * 100, 5000 + index * 100]);
  for (const [timestampMs, arrivalMs] of [...initialPackets, ...packets]) {
    reader.readPacket(
      [0x80 | ((timestampMs >> 7) & 0x3f), 0x80 | (timestampMs & 0x7f), 0x90, 60, 100],
      arrivalMs,
    );
  }
  return timesMs.slice(initialPackets.length);
}

describe('decodeBlePacket', () => {
  it('groups running-status bytes under their timestamp', () => {
    expect(decodeBlePacket(parseHex('87 E8 90 3C 64 40 50 ED 43 00')).segments).toEqual([
      { timestampMs: 1000, bytes: [0x90, 0x3c, 0x64, 0x40, 0x50] },
      { timestampMs: 1005, bytes: [0x43, 0x00] },
    ]);
  });

  it('carries a timestamp that wraps inside the packet', () => {
    const { segments } = decodeBlePacket(parseHex('BF FE B0 40 7F 83 80 3C 40'));
    expect(segments.map(({ timestampMs }) => timestampMs)).toEqual([8190, 8195]);
  });

  it('reads F7 as a timestamp by its position', () => {
    expect(decodeBlePacket(parseHex('80 F7 90 3C 64')).segments).toEqual([
      { timestampMs: 119, bytes: [0x90, 0x3c, 0x64] },
    ]);
  });
});

describe('createBleReader', () => {
  it('keeps running status across a clock message', () => {
    expect(readPackets('80 8A 90 3C 64 8B F8 8C 40 50')).toEqual(['noteOn 60', 'noteOn 64']);
  });

  it('skips a SysEx that spans packets', () => {
    expect(readPackets('80 89 90 3C 64 8A F0 7E 01', '80 02 03 8B F8 03 04 8C F7 8D 80 3C 40')).toEqual([
      'noteOn 60',
      'noteOff 60',
    ]);
  });

  it('ignores empty and headerless packets', () => {
    expect(readPackets('', '80', '3C 80 90 3C 64')).toEqual([]);
  });

  it('recovers the onsets of notes queued behind a stall of 600 ms', () => {
    expect(recoverTimes([1000, 6600], [1100, 6600], [1200, 6601], [1300, 6601])).toEqual([
      6000, 6100, 6200, 6300,
    ]);
  });

  it('recovers an onset after a silence longer than the timestamp period', () => {
    expect(recoverTimes([9900, 14_950])).toEqual([14_900]);
  });

  it('uses the arrival time of one outlier timestamp, and the timestamp of the next', () => {
    expect(recoverTimes([4000, 6010], [1100, 6140])).toEqual([6010, 6100]);
  });

  it('follows a device clock that restarts', () => {
    const packets = Array.from({ length: 10 }, (_, index) => [index * 100, 8000 + index * 100]);
    expect(recoverTimes(...packets, [1000, 9060]).at(-1)).toBe(9000);
  });
});

describe('a link with a 15 ms connection interval and stalls of up to 100 ms', () => {
  const cases = [-200, -50, 0, 50, 200].flatMap((driftPpm) =>
    [1, 4, 12].map((notesPerSecond) => ({ driftPpm, notesPerSecond })),
  );

  it.each(cases)(
    'has onsets within 5 ms at p95 with $driftPpm ppm of drift at $notesPerSecond notes a second',
    (options) => {
      const errorsMs = [1, 2, 3].map((seed) => simulateBleLink({ ...options, seed }).recoveredErrorMs);
      expect(Math.max(...errorsMs)).toBeLessThanOrEqual(5);
    },
  );

  it.each([
    ['constant', () => 0],
    ['random', (_timeMs, random) => random() * 8192],
    ['half-speed', (timeMs) => timeMs / 2],
  ])('is as accurate as arrival times when timestamps are %s', (_title, getTimestampMs) => {
    const { recoveredErrorMs, arrivalErrorMs } = simulateBleLink({ seed: 1, getTimestampMs });
    expect(recoveredErrorMs).toBeLessThanOrEqual(arrivalErrorMs + 1);
  });
});
