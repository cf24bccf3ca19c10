import { createEventProgram } from '@/engine/audio/createEventProgram';
import { createMetronomeProgram } from '@/engine/metronome/createMetronomeProgram';
import { DEFAULT_METRONOME_SETTINGS } from '@/engine/metronome/settings';
import { device, resetDevice } from '@/test/fakes/expoAudio';

import { createClock } from './clock';
import { createExpoAudioOutput } from './expoAudioOutput';

jest.mock('expo-audio', () => jest.requireActual('@/test/fakes/expoAudio').expoAudio);
jest.mock('expo-file-system', () => jest.requireActual('@/test/fakes/expoAudio').expoFileSystem);
jest.mock('expo-asset', () => jest.requireActual('@/test/fakes/expoAudio').expoAsset);
// Each asset id is its own pitch.
jest.mock('@/assets/generated/pianoAssets', () => ({
  PIANO_ASSETS: Object.fromEntries(Array.from({ length: 88 }, (_, index) => [21 + index, 21 + index])),
}));

const LEAD_IN_MS = 400;
const MELODY = createEventProgram(
  Array.from({ length: 60 }, (_, index) => ({
    kind: 'note',
    timeMs: index * 1000,
    pitch: 60,
    durationMs: 500,
    velocity: 80,
  })),
);

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

function createOutput() {
  const clock = createClock();
  const output = createExpoAudioOutput(clock);
  const onFailure = jest.fn();
  const onInterruption = jest.fn();
  output.onFailure(onFailure);
  output.onInterruption(onInterruption);
  return { clock, output, onFailure, onInterruption };
}

/** Plays `MELODY`, and samples the clock and the heard position every 10 ms from time 0 on. */
async function tracePlayback(durationMs) {
  const { clock, output } = createOutput();
  const { startTimeMs } = output.play(MELODY);
  const samples = [];
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 10) {
    await advanceTime(10);
    const clockMs = clock.getTimeMs() - startTimeMs;
    if (clockMs >= 0)
      samples.push({ clockMs, errorMs: Math.abs(device.playlists[0].getHeardMs() - LEAD_IN_MS - clockMs) });
  }
  return samples;
}

const getMaxErrorMs = (samples) => Math.max(...samples.map(({ errorMs }) => errorMs));

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  resetDevice();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('session', () => {
  it('plays with the silent switch on and not in the background', () => {
    createOutput();
    expect(device.audioMode).toMatchObject({ playsInSilentMode: true, shouldPlayInBackground: false });
  });

  it('deletes the chunks that an earlier launch left', async () => {
    device.files.set('file:///cache/audio-chunks/0/3.wav', new Uint8Array());
    createOutput();
    await advanceTime(0);
    expect(device.files.size).toBe(0);
  });
});

describe('clock anchoring', () => {
  it.each([0, 130, 300, 1500])(
    'is within 2 ms from the first note after a start delay of %d ms',
    async (startDelayMs) => {
      device.startDelayMs = startDelayMs;
      expect(getMaxErrorMs(await tracePlayback(5000))).toBeLessThan(2);
    },
  );

  it('is within 2 ms from the first note after the position stalls for 300 ms', async () => {
    device.positionStallMs = 300;
    expect(getMaxErrorMs(await tracePlayback(5000))).toBeLessThan(2);
  });

  it('follows audio that runs 0.1% fast', async () => {
    device.playbackSpeed = 1.001;
    expect(getMaxErrorMs(await tracePlayback(30_000))).toBeLessThan(2);
  });

  it('does not accumulate gaps between chunks', async () => {
    device.joinGapMs = 20;
    expect(getMaxErrorMs(await tracePlayback(30_000))).toBeLessThan(22);
  });

  it('changes speed by at most 5% once the first note is due', async () => {
    device.joinGapMs = 20;
    const samples = await tracePlayback(10_000);
    const stepErrorsMs = samples
      .slice(1)
      .map(({ clockMs }, index) => Math.abs(clockMs - samples[index].clockMs - 10));
    expect(Math.max(...stepErrorsMs)).toBeLessThan(0.51);
  });
});

describe('chunks', () => {
  it('puts the first note directly after the lead-in', async () => {
    createOutput().output.play(MELODY);
    await advanceTime(100);
    expect(device.playlists[0].tracks[0].pcm.findIndex((value) => value !== 0)).toBe(8820);
  });

  it('deletes chunks once they are played', async () => {
    createOutput().output.play(MELODY);
    await advanceTime(40_000);
    expect(device.files.size).toBeLessThanOrEqual(4);
  });

  it('queues each chunk of a live program at least 800 ms before it is heard', async () => {
    createOutput().output.play(createMetronomeProgram(DEFAULT_METRONOME_SETTINGS));
    await advanceTime(20_000);
    const [{ tracks, startTimeMs }] = device.playlists;
    const marginsMs = tracks.map(({ addTimeMs }, index) => startTimeMs + index * 500 - addTimeMs);
    expect(Math.min(...marginsMs.slice(2))).toBeGreaterThanOrEqual(800);
  });

  it('queues the first second of a live program without waiting for a timer', async () => {
    createOutput().output.play(createMetronomeProgram(DEFAULT_METRONOME_SETTINGS));
    await new Promise(jest.requireActual('node:timers').setImmediate);
    expect(device.playlists[0].tracks).toHaveLength(2);
  });

  it('releases the player and its files at the end, without a failure', async () => {
    const { output, onFailure, onInterruption } = createOutput();
    output.play(MELODY);
    await advanceTime(63_000);
    expect([device.playlists[0].isReleased, device.files.size]).toEqual([true, 0]);
    expect([...onFailure.mock.calls, ...onInterruption.mock.calls]).toEqual([]);
  });

  it('replaces the program that is playing', async () => {
    const { output } = createOutput();
    output.play(MELODY);
    await advanceTime(1000);
    output.play(MELODY);
    await advanceTime(1000);
    expect(device.playlists.map(({ isReleased }) => isReleased)).toEqual([true, false]);
  });

  it('plays nothing when it is stopped at once', async () => {
    createOutput().output.play(MELODY).stop();
    await advanceTime(1000);
    expect(device.playlists[0]).toMatchObject({ isReleased: true, tracks: [] });
  });
});

describe('failures and interruptions', () => {
  it('reports a full disk and keeps the clock running', async () => {
    device.isDiskFull = true;
    const { clock, output, onFailure } = createOutput();
    const { startTimeMs } = output.play(MELODY);
    await advanceTime(1400);
    expect(onFailure).toHaveBeenCalledTimes(1);
    expect(clock.getTimeMs() - startTimeMs).toBe(1000);
  });

  it('reports a player that never starts and keeps the clock running', async () => {
    device.startDelayMs = Infinity;
    const { clock, output, onFailure } = createOutput();
    const { startTimeMs } = output.play(MELODY);
    await advanceTime(4400);
    expect(onFailure).toHaveBeenCalledTimes(1);
    expect(clock.getTimeMs() - startTimeMs).toBe(1000);
  });

  it('reports a pause by the system as an interruption, and releases the player so that it cannot resume', async () => {
    const { output, onFailure, onInterruption } = createOutput();
    output.play(MELODY);
    await advanceTime(3000);
    device.playlists[0].pause();
    await advanceTime(700);
    expect(onInterruption).toHaveBeenCalledTimes(1);
    expect(onFailure).not.toHaveBeenCalled();
    expect(device.playlists[0].isReleased).toBe(true);
  });

  it('plays again after an interruption', async () => {
    const { output } = createOutput();
    output.play(MELODY);
    await advanceTime(3000);
    device.playlists[0].pause();
    await advanceTime(700);
    output.play(MELODY);
    await advanceTime(3000);
    expect(device.playlists[1].getHeardMs()).toBe(3000);
  });
});

describe('immediate notes', () => {
  const TWELVE_PITCHES = Array.from({ length: 12 }, (_, index) => 60 + index);

  it('plays a preloaded pitch without waiting', () => {
    const { output } = createOutput();
    output.preloadPitches([60]);
    output.startNote(60, 127);
    expect(device.players[0].plays).toEqual([{ source: 60, isAtStart: true, volume: 0.8 }]);
  });

  it('creates at most twelve players', () => {
    const { output } = createOutput();
    for (let pitch = 21; pitch <= 108; pitch++) output.startNote(pitch, 80);
    expect(device.players).toHaveLength(12);
  });

  it('reassigns the least recently used player that is not held', () => {
    const { output } = createOutput();
    output.startNote(60, 80);
    output.preloadPitches(TWELVE_PITCHES);
    output.startNote(80, 80);
    expect(device.players.slice(0, 3).map(({ source }) => source)).toEqual([60, 80, 62]);
  });

  it('stops a released note', async () => {
    const { output } = createOutput();
    output.startNote(60, 80);
    output.stopNote(60);
    await advanceTime(120);
    expect(device.players[0].playing).toBe(false);
  });

  it('restarts a note that is repeated while it fades', async () => {
    const { output } = createOutput();
    output.startNote(60, 127);
    output.stopNote(60);
    await advanceTime(60);
    output.startNote(60, 127);
    await advanceTime(500);
    expect(device.players[0]).toMatchObject({
      playing: true,
      volume: 0.8,
      plays: [{ isAtStart: true }, { isAtStart: true }],
    });
  });

  it('reports a player error', () => {
    const { output, onFailure } = createOutput();
    output.startNote(60, 80);
    device.players[0].emitStatus({ error: 'Source error' });
    expect(onFailure).toHaveBeenCalledTimes(1);
  });
});
