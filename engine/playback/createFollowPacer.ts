import { createFollower, type FollowedKey } from '@/engine/following/createFollower';
import { findLowerBound } from '@/engine/math/search';
import type { KeyPress, NoteOutcome } from '@/types/grading';

import { createUntimedExpectation, listAwaitedChords } from './awaitedChords';
import { createSelfPacedTransport } from './createSelfPacedTransport';
import type { Pacer, PacerOptions } from './pacer';
import { createUntimedEntry, type Recording, truncateRecording } from './recording';
import { findPlayedBarIndex } from './timeConversion';

/** Moves to wherever the player is, at the player's own tempo. */
export function createFollowPacer(options: PacerOptions, startTimeMs: number): Pacer {
  const { pass, playedBarIndex, marks } = options;
  const { timeline, scope, playerNotes } = pass;
  const { notes } = timeline;
  const { startMs } = timeline.bars[playedBarIndex];
  const chords = listAwaitedChords(pass, startMs);
  const follower = createFollower({ ...scope, timeline, startMs });
  const transport = createSelfPacedTransport(options);
  const findNoteIndex = (timeMs: number): number =>
    findLowerBound(playerNotes, timeMs, (note) => note.onsetMs);
  let recording: Recording = [];
  let playedMs: number | undefined;
  let nextMs = startMs;
  /** For the wrong keys since the last match. */
  let wrongKeyRemovers: (() => void)[] = [];

  function markMissedNotes(fromMs: number, untilMs: number): void {
    for (const note of playerNotes.slice(findNoteIndex(fromMs), findNoteIndex(untilMs))) {
      if (marks.getMark(note) !== 'right') marks.setMark(note, 'missed');
    }
  }

  function moveToFollowedKey(key: FollowedKey, nowMs: number): void {
    const reachedPlayedBarIndex = findPlayedBarIndex(timeline, key.playedMs);
    // A skip is recognised only after a few keys, which seemed wrong until now.
    if (reachedPlayedBarIndex > findPlayedBarIndex(timeline, nextMs))
      wrongKeyRemovers.forEach((remove) => remove());
    if (key.isRestart) {
      marks.clearFrom(reachedPlayedBarIndex);
      recording = truncateRecording(recording, notes, key.playedMs);
    } else {
      markMissedNotes(playedMs ?? startMs, key.playedMs);
    }
    playedMs = key.playedMs;
    nextMs = key.nextMs ?? timeline.durationMs;
    transport.moveTo(key.playedMs, key.nextMs, nowMs, key.tempoRatio);
  }

  function handleKey(event: KeyPress, nowMs: number): NoteOutcome | undefined {
    const key = follower.addKey(event);
    if (key.kind === 'ignored') return undefined;
    // Until a note has been matched, the first chord is still to come.
    if (key.playedMs !== playedMs && (playedMs !== undefined || key.kind === 'matched'))
      moveToFollowedKey(key, nowMs);
    if (key.kind === 'optional') return undefined;
    recording.push(createUntimedEntry(event, key, notes));
    if (key.kind === 'wrong') {
      wrongKeyRemovers.push(marks.addWrongKey(notes[key.noteIndex], event.pitch));
      return 'wrong';
    }
    wrongKeyRemovers = [];
    marks.setMark(notes[key.noteIndex], 'right');
    return 'right';
  }

  transport.moveTo(startMs, chords[0]?.onsetMs, startTimeMs);
  return {
    expectation: createUntimedExpectation(chords, notes),
    isFirstKey: follower.isFirstKey,
    isExhausted: () =>
      (chords.at(-1)?.noteIndexes ?? []).every((noteIndex) => marks.getMark(notes[noteIndex]) === 'right'),
    handleEvent: (event, nowMs) => (event.type === 'noteOn' ? handleKey(event, nowMs) : undefined),
    advance: transport.advance,
    stop() {
      transport.stop();
      return recording;
    },
  };
}
