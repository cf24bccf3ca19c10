import type { KeyPress, NoteOutcome } from '@/types/grading';

import { createUntimedExpectation, listAwaitedChords } from './awaitedChords';
import { createSelfPacedTransport } from './createSelfPacedTransport';
import type { Pacer, PacerOptions } from './pacer';
import { createUntimedEntry, type Recording } from './recording';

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

  function handleKey(event: KeyPress, nowMs: number): NoteOutcome | undefined {
    const chord = chords[chordIndex];
    if (!chord) return undefined;
    const noteIndex = findPendingIndex(event.pitch);
    if (noteIndex === undefined) {
      if (chord.noteIndexes.some((index) => notes[index].pitch === event.pitch)) return 'right';
      if (chord.allowedPitches.has(event.pitch)) return undefined;
      recording.push(createUntimedEntry(event, { kind: 'wrong', noteIndex: pendingIndexes[0] }, notes));
      marks.addWrongKey(notes[pendingIndexes[0]], event.pitch);
      return 'wrong';
    }
    recording.push(createUntimedEntry(event, { kind: 'matched', noteIndex }, notes));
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
    expectation: createUntimedExpectation(chords, notes),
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
