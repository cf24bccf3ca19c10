import type { KeyMatch, NoteOutcome } from '@/types/grading';
import type { InputEvent } from '@/types/input';

import { listAwaitedChords } from './awaitedChords';
import { createSelfPacedTransport } from './createSelfPacedTransport';
import type { Pacer, PacerOptions } from './pacer';
import type { Recording } from './recording';

type NoteOn = Extract<InputEvent, { type: 'noteOn' }>;

/** Stops at each chord until every one of its keys has been pressed anew. */
export function createWaitPacer(options: PacerOptions, startTimeMs: number): Pacer {
  const { pass, playedBarIndex, marks } = options;
  const { notes, bars } = pass.timeline;
  const { startMs } = bars[playedBarIndex];
  const chords = listAwaitedChords(pass, startMs);
  const transport = createSelfPacedTransport(options);
  const recording: Recording = [];
  let chordIndex = 0;
  let pendingIndexes: number[] = [];

  function awaitChord(playedMs: number, nowMs: number): void {
    pendingIndexes = chords[chordIndex]?.noteIndexes ?? [];
    transport.moveTo(playedMs, chords[chordIndex]?.onsetMs, nowMs);
  }

  /** An ornament may begin on any of its pitches. */
  function findPendingIndex(pitch: number): number | undefined {
    return (
      pendingIndexes.find((noteIndex) => notes[noteIndex].pitch === pitch) ??
      pendingIndexes.find((noteIndex) => notes[noteIndex].ornamentPitches?.includes(pitch))
    );
  }

  function recordKey({ pitch, velocity }: NoteOn, kind: KeyMatch['kind'], noteIndex: number): void {
    const key = { pitch, velocity, timeMs: notes[noteIndex].onsetMs };
    recording.push({ event: { type: 'noteOn', ...key }, match: { ...key, kind, noteIndex, offsetMs: 0 } });
  }

  function handleKey(event: NoteOn, nowMs: number): NoteOutcome | undefined {
    const chord = chords[chordIndex];
    if (!chord) return undefined;
    const noteIndex = findPendingIndex(event.pitch);
    if (noteIndex === undefined) {
      if (chord.noteIndexes.some((index) => notes[index].pitch === event.pitch)) return 'right';
      if (chord.allowedPitches.has(event.pitch)) return undefined;
      recordKey(event, 'wrong', pendingIndexes[0]);
      marks.addWrongKey(notes[pendingIndexes[0]], event.pitch);
      return 'wrong';
    }
    recordKey(event, 'matched', noteIndex);
    marks.setMark(notes[noteIndex], 'right');
    pendingIndexes = pendingIndexes.filter((index) => index !== noteIndex);
    if (pendingIndexes.length === 0) {
      chordIndex++;
      awaitChord(chord.onsetMs, nowMs);
    }
    return 'right';
  }

  awaitChord(startMs, startTimeMs);
  return {
    expectation: {
      kind: 'untimed',
      chords: chords.map((chord) => chord.noteIndexes.map((noteIndex) => notes[noteIndex].pitch)),
    },
    isFirstKey: (pitch) => findPendingIndex(pitch) !== undefined,
    isExhausted: () => chordIndex === chords.length,
    handleEvent: (event, nowMs) => (event.type === 'noteOn' ? handleKey(event, nowMs) : undefined),
    advance: transport.advance,
    stop() {
      transport.stop();
      return recording;
    },
  };
}
