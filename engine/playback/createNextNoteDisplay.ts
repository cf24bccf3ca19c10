import { findLowerBound } from '@/engine/math/search';
import { BOTH_HANDS } from '@/engine/score/hands';
import type { FingerLookup } from '@/types/player';
import type { KeyState } from '@/types/scoreView';
import type { ExpectedNote } from '@/types/timeline';

import type { KeyStates } from './createKeyStates';
import type { ScoreMarks } from './createScoreMarks';
import { TIME_EPSILON_MS } from './timeConversion';

export interface NextNoteDisplay {
  /** `notes` are those that the player is to play, in ascending onset. */
  setNotes(notes: ExpectedNote[]): void;
  /** Without a lookup no finger numbers are shown. */
  setFingerLookup(lookup: FingerLookup | undefined): void;
  showFrom(timeMs: number): void;
}

function findChordFrom(notes: ExpectedNote[], timeMs: number): ExpectedNote[] {
  const startIndex = findLowerBound(notes, timeMs - TIME_EPSILON_MS, (note) => note.onsetMs);
  let endIndex = startIndex;
  while (endIndex < notes.length && notes[endIndex].onsetMs === notes[startIndex].onsetMs) endIndex++;
  return notes.slice(startIndex, endIndex);
}

/** Marks the next chord on the score and the keys, and puts each hand's next fingers on their keys. */
export function createNextNoteDisplay(
  marks: ScoreMarks,
  keyStates: KeyStates,
  hasKeyHints: boolean,
): NextNoteDisplay {
  let allNotes: ExpectedNote[] = [];
  let notesByHand: ExpectedNote[][] = [];
  let getFinger: FingerLookup | undefined;
  let shownChord: ExpectedNote[] = [];

  function showKeyHints(): void {
    const hints = new Map<number, KeyState>();
    const [firstNote] = shownChord;
    const isHinted = firstNote !== undefined && (hasKeyHints || firstNote === allNotes[0]);
    const upcomingNotes = isHinted
      ? notesByHand.flatMap((notes) => findChordFrom(notes, firstNote.onsetMs))
      : [];
    for (const note of upcomingNotes) {
      const isDue = note.onsetMs === firstNote.onsetMs;
      if (!isDue && (hints.has(note.pitch) || note.playedBarIndex > firstNote.playedBarIndex + 1)) continue;
      const finger = getFinger?.(note);
      hints.set(note.pitch, {
        highlight: isDue ? 'next' : undefined,
        fingering: finger && { finger, hand: note.hand },
      });
    }
    keyStates.setHints(hints);
  }

  function showChord(chord: ExpectedNote[]): void {
    for (const note of shownChord) if (marks.getMark(note) === 'next') marks.setMark(note, undefined);
    for (const note of chord) if (!marks.getMark(note)) marks.setMark(note, 'next');
    shownChord = chord;
    showKeyHints();
  }

  return {
    setNotes(notes) {
      showChord([]);
      allNotes = notes;
      notesByHand = BOTH_HANDS.map((hand) => notes.filter((note) => note.hand === hand));
    },
    setFingerLookup(lookup) {
      getFinger = lookup;
      showKeyHints();
    },
    showFrom(timeMs) {
      const chord = findChordFrom(allNotes, timeMs);
      if (chord[0] !== shownChord[0]) showChord(chord);
    },
  };
}
