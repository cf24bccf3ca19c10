import { createMetronomeProgram } from '@/engine/metronome/createMetronomeProgram';
import { DEFAULT_METRONOME_SETTINGS } from '@/engine/metronome/settings';
import { readPianoSamples, renderProgram } from '@/scripts/audio/renderProgram';

import { createEventProgram } from './createEventProgram';
import { createMixer } from './createMixer';

const SAMPLE_RATE = 22050;
const pianoSamples = readPianoSamples();

const createNote = (pitch, overrides = {}) => ({
  kind: 'note',
  timeMs: 0,
  pitch,
  durationMs: 900,
  velocity: 80,
  ...overrides,
});
const renderChunks = (events) => renderProgram(createEventProgram(events), pianoSamples);
const renderEvents = (events) => joinChunks(renderChunks(events));
const getPeak = (pcm) => pcm.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
const sliceMs = (pcm, fromMs, toMs) => pcm.subarray(fromMs * 22.05, toMs * 22.05);

function joinChunks(chunks) {
  return new Int16Array(
    new Uint8Array(Buffer.concat(chunks.map((chunk) => new Uint8Array(chunk.buffer)))).buffer,
  );
}

/** The times at which the signal exceeds 1000 after at least 20 ms below it. */
function findOnsetsMs(pcm) {
  const onsetsMs = [];
  let lastLoudFrame = -SAMPLE_RATE;
  for (let frame = 0; frame < pcm.length; frame++) {
    if (pcm[frame] < 1000 && pcm[frame] > -1000) continue;
    if (frame - lastLoudFrame > SAMPLE_RATE / 50) onsetsMs.push((frame * 1000) / SAMPLE_RATE);
    lastLoudFrame = frame;
  }
  return onsetsMs;
}

/** Goertzel's algorithm: the power of `pcm` at `frequencyHz`. */
function measurePower(pcm, frequencyHz) {
  const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE);
  let previous = 0;
  let current = 0;
  for (let frame = 0; frame < pcm.length; frame++) {
    const next = pcm[frame] + coefficient * current - previous;
    previous = current;
    current = next;
  }
  return current ** 2 + previous ** 2 - coefficient * current * previous;
}

/** The pitch within a whole tone of `nearPitch` whose first three partials hold the most power. */
function detectPitch(pcm, nearPitch) {
  let best = { pitch: 0, power: 0 };
  for (let pitch = nearPitch - 2; pitch <= nearPitch + 2; pitch += 0.05) {
    const partialsHz = [1, 2, 3].map((partial) => partial * 440 * 2 ** ((pitch - 69) / 12));
    const power = partialsHz
      .filter((hz) => hz < SAMPLE_RATE / 2)
      .reduce((sum, hz) => sum + measurePower(pcm, hz), 0);
    if (power > best.power) best = { pitch, power };
  }
  return best.pitch;
}

describe('clicks', () => {
  it.each([true, false])('starts every click within 1 ms over ten minutes (isLive: %s)', (isLive) => {
    const metronome = createMetronomeProgram({ ...DEFAULT_METRONOME_SETTINGS, bpm: 97 });
    const program = { ...metronome, durationMs: 599_900, isLive };
    const onsetsMs = findOnsetsMs(joinChunks(renderProgram(program, pianoSamples)));
    const errorsMs = onsetsMs.map((onsetMs, index) => Math.abs(onsetMs - (index * 60_000) / 97));
    expect(onsetsMs).toHaveLength(970);
    expect(Math.max(...errorsMs)).toBeLessThan(1);
  });

  it('makes the downbeat loudest and a subdivision softest', () => {
    const [downbeat, beat, subdivision] = ['downbeat', 'beat', 'subdivision'].map((accent) =>
      getPeak(renderEvents([{ kind: 'click', timeMs: 0, accent }])),
    );
    expect(downbeat).toBeGreaterThan(beat);
    expect(beat).toBeGreaterThan(subdivision);
  });

  it('renders clicks alone in chunks of eight seconds', () => {
    const [firstChunk] = renderChunks([{ kind: 'click', timeMs: 20_000, accent: 'beat' }]);
    expect(firstChunk).toHaveLength(8 * SAMPLE_RATE);
  });
});

describe('piano', () => {
  const pitches = Array.from({ length: 88 }, (_, index) => 21 + index);

  it('sounds every key within half a semitone of its pitch', () => {
    const getError = (pitch) =>
      detectPitch(sliceMs(renderEvents([createNote(pitch)]), 40, 640), pitch) - pitch;
    expect(
      pitches.filter((pitch) => Math.abs(getError(pitch)) >= 0.5).map((pitch) => [pitch, getError(pitch)]),
    ).toEqual([]);
  });

  it('starts every key within 10 ms', () => {
    const getOnsetMs = (pitch) => findOnsetsMs(renderEvents([createNote(pitch, { velocity: 127 })]))[0];
    expect(Math.max(...pitches.map(getOnsetMs))).toBeLessThan(10);
  });

  it('plays a higher velocity louder', () => {
    const [soft, loud] = [40, 100].map((velocity) => getPeak(renderEvents([createNote(60, { velocity })])));
    expect(loud).toBeGreaterThan(3 * soft);
  });

  it('falls silent 120 ms after the release', () => {
    expect(getPeak(sliceMs(renderEvents([createNote(48, { durationMs: 300 })]), 421, 2000))).toBe(0);
  });

  it('is silent for a pitch outside the piano', () => {
    expect(getPeak(renderEvents([createNote(5)]))).toBe(0);
  });

  it('renders the release of the last note past the end of the program', () => {
    expect(renderChunks([createNote(48, { timeMs: 1000, durationMs: 990 })])).toHaveLength(2);
  });
});

describe('mixing', () => {
  const loudChords = [0, 950, 1900, 2850, 3800].flatMap((timeMs) => [
    { kind: 'click', timeMs, accent: 'downbeat' },
    ...[24, 31, 36, 43, 48, 60, 64, 67, 72, 76].map((pitch) =>
      createNote(pitch, { timeMs, velocity: 127, durationMs: 2000 }),
    ),
  ]);

  it('keeps fortissimo chords below full scale', () => {
    expect(getPeak(renderEvents(loudChords))).toBeLessThan(32_000);
  });

  it('limits an overload without wrapping or flattening it', () => {
    const sine = Int16Array.from({ length: SAMPLE_RATE }, (_, frame) => 30_000 * Math.sin(frame / 20));
    const notes = [0, 1, 2].map(() => createNote(60, { velocity: 127 }));
    const [pcm] = renderProgram(createEventProgram(notes), new Map([[60, sine]]));
    const errors = sliceMs(pcm, 100, 800).map(
      (value, index) => value - (sine[index + 2205] * 31_128) / 30_000,
    );
    expect(getPeak(errors)).toBeLessThan(400);
  });

  it('fades out the oldest of thirteen held notes', () => {
    const samples = new Map([
      [36, new Int16Array(SAMPLE_RATE).fill(10_000)],
      [60, new Int16Array(SAMPLE_RATE)],
    ]);
    const laterNotes = Array.from({ length: 12 }, (_, index) => createNote(60, { timeMs: (index + 1) * 20 }));
    const [pcm] = renderProgram(createEventProgram([createNote(36), ...laterNotes]), samples);
    expect(getPeak(sliceMs(pcm, 221, 239))).toBeGreaterThan(3000);
    expect(getPeak(sliceMs(pcm, 266, 900))).toBe(0);
  });

  it('joins chunks into the same signal as one unbroken mix', () => {
    const chunks = renderChunks(loudChords);
    const joined = joinChunks(chunks);
    const unbroken = new Int16Array(joined.length);
    const mixer = createMixer(pianoSamples);
    mixer.addEvents(loudChords);
    mixer.renderFrames(unbroken);
    expect(chunks).toHaveLength(3);
    expect(joined.findIndex((value, frame) => value !== unbroken[frame])).toBe(-1);
  });
});
