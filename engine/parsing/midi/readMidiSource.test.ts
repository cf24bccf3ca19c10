import { drainTask } from '@/engine/tasks/runTask';
import { createMelody, writeMidiFile } from '@/test/fixtures/midiFile';
import { convertMidiBytes, convertMidiFixture, listStruckPitches } from '@/test/fixtures/midiScore';

import { readMidiSource } from './readMidiSource';

const SCALE = createMelody([60, 62, 64, 65, 67, 69, 71, 72]);
const BASS = createMelody([48, 43], 4);
const FLUTE_PROGRAM = 73;

const readSource = (tracks) => drainTask(readMidiSource(writeMidiFile({ tracks })));

/** A file in 4/4 with a note in its first bar and one in its last. */
function convertBarCount(barCount) {
  const notes = [0, barCount - 1].map((barIndex) => [60, 4 * barIndex, 4]);
  return convertMidiFixture({ meters: [[0, 4, 4]], tracks: [{ notes }] });
}

describe('parts', () => {
  const ensemble = [
    { program: FLUTE_PROGRAM, channel: 1, notes: SCALE },
    { name: 'Accompaniment', notes: BASS },
  ];

  it('names a part after its track, or else its instrument', () => {
    expect(readSource(ensemble).parts.map((part) => part.name)).toEqual(['Pipe (track 2)', 'Accompaniment']);
  });

  it('names a part after its instrument when its track name is not UTF-8', () => {
    expect(readSource([{ name: 'Flügel', notes: SCALE }]).parts[0].name).toBe('Piano (track 2)');
  });

  it('preselects the piano of an ensemble and asks for confirmation', () => {
    expect(readSource(ensemble)).toMatchObject({ preselectedPartIds: ['2:0'], needsPartChoice: true });
  });

  it('needs no choice when every part is a piano', () => {
    expect(readSource([{ notes: SCALE }, { notes: BASS }]).needsPartChoice).toBe(false);
  });

  it('converts only the chosen parts', () => {
    const { score } = drainTask(readSource(ensemble).convert(['1:1']));
    expect(listStruckPitches(score)).toEqual([60, 62, 64, 65, 67, 69, 71, 72]);
  });
});

describe('hands', () => {
  it('follows track names even when the hands are crossed', () => {
    const score = convertMidiFixture({
      tracks: [
        { name: 'Left hand', notes: SCALE },
        { name: 'RH', notes: BASS },
      ],
    });
    expect(listStruckPitches(score, 'R')).toEqual([48, 43]);
  });

  it('gives the lower of two unnamed tracks to the left hand', () => {
    const score = convertMidiFixture({ tracks: [{ notes: BASS }, { notes: SCALE }] });
    expect(listStruckPitches(score, 'L')).toEqual([48, 43]);
  });

  it('keeps a melody that dips below middle C in the right hand', () => {
    const melody = createMelody([64, 62, 60, 59, 57, 59, 60, 64]);
    const score = convertMidiFixture({ tracks: [{ notes: [...melody, ...createMelody([36, 41], 4)] }] });
    expect(listStruckPitches(score, 'L')).toEqual([36, 41]);
  });

  it('gives an unaccompanied melody with wide leaps to one hand', () => {
    const notes = createMelody([55, 76, 57, 77, 55, 79, 60, 72], 0.5);
    expect(listStruckPitches(convertMidiFixture({ tracks: [{ notes }] }), 'L')).toEqual([]);
  });

  it('gives an unaccompanied bass line to the left hand', () => {
    const notes = createMelody([36, 48, 43, 60, 41, 53, 43, 36]);
    expect(listStruckPitches(convertMidiFixture({ tracks: [{ notes }] }), 'R')).toEqual([]);
  });

  it('keeps an accompaniment above middle C in the left hand', () => {
    const accompaniment = createMelody([60, 67, 64, 67, 60, 67, 64, 67], 0.5);
    const score = convertMidiFixture({
      tracks: [{ notes: [...accompaniment, ...createMelody([79, 76], 2)] }],
    });
    expect(listStruckPitches(score, 'R')).toEqual([79, 76]);
  });

  it('divides a chord that one hand cannot span', () => {
    const score = convertMidiFixture({
      tracks: [{ notes: [48, 55, 64, 67, 72].map((pitch) => [pitch, 0, 4]) }],
    });
    expect(listStruckPitches(score, 'L')).toEqual([48, 55]);
  });

  it('splits a track that holds both hands, whatever its name', () => {
    const score = convertMidiFixture({
      tracks: [{ name: 'All Right', notes: [...SCALE, ...createMelody([36, 41], 4)] }],
    });
    expect(listStruckPitches(score, 'L')).toEqual([36, 41]);
  });

  it('writes a track that another track doubles once', () => {
    const score = convertMidiFixture({ tracks: [{ notes: SCALE }, { channel: 1, notes: SCALE }] });
    expect(listStruckPitches(score)).toHaveLength(8);
  });
});

describe('readMidiSource', () => {
  it('takes the title from the first track', () => {
    expect(convertMidiFixture({ title: 'Minuet', tracks: [{ notes: SCALE }] }).title).toBe('Minuet');
  });

  it('removes the padding of a title', () => {
    expect(convertMidiFixture({ title: ' Minuet\0\0', tracks: [{ notes: SCALE }] }).title).toBe('Minuet');
  });

  it("does not take a sequencer's default track name as the title", () => {
    expect(convertMidiFixture({ title: 'control track', tracks: [{ notes: SCALE }] }).title).toBe('');
  });

  it('returns one bar for a file without notes', () => {
    expect(convertMidiFixture({ tracks: [] }).bars).toHaveLength(1);
  });

  it('reports the notes that a piano does not have', () => {
    const { notices } = convertMidiBytes(
      writeMidiFile({ tracks: [{ notes: createMelody([20, 21, 108, 109]) }] }),
    );
    expect(notices).toEqual([{ kind: 'notes_out_of_range', noteCount: 2 }]);
  });

  it('accepts 5,000 bars', () => {
    expect(convertBarCount(5000).bars).toHaveLength(5000);
  });

  it('refuses 5,001 bars', () => {
    expect(() => convertBarCount(5001)).toThrow(expect.objectContaining({ reason: 'too_many_bars' }));
  });

  it('yields progress that never decreases', () => {
    const source = readSource([{ notes: createMelody(new Array(400).fill(60)) }]);
    const progress = [...source.convert(source.preselectedPartIds)];
    expect(progress.length).toBeGreaterThan(20);
    expect(progress).toEqual([...progress].sort((first, second) => first - second));
  });
});
