import { drainTask } from '@/engine/tasks/runTask';
import type { Bar, Chord, DynamicLevel, ScoreNote, Voice } from '@/types/score';
import type { Task } from '@/types/task';
import type { ExpectedNote, PlayedBar } from '@/types/timeline';

import { getDynamicLevel, getEntryLevels, isInHairpin } from './dynamics';
import { getOrnamentPitches } from './ornamentPitches';
import { getTimeAtTick } from './timeConversion';

/** A grace note has the onset of its principal note, and its `durationMs` is its lead over that onset. */
export const GRACE_NOTE_MS = 70;

interface Notehead {
  note: ExpectedNote;
  source: ScoreNote;
  voiceId: number;
}

interface BarContext {
  bars: Bar[];
  playedBar: PlayedBar;
  playedBarIndex: number;
  entryLevel?: DynamicLevel;
}

function countGraceChords(chords: Chord[], startIndex: number, step: 1 | -1): number {
  let count = 0;
  while (chords[startIndex + count * step]?.grace) count++;
  return count;
}

function getRole(chord: Chord, source: ScoreNote): ExpectedNote['role'] {
  if (chord.grace) return 'grace';
  const isOptional = chord.isCue || chord.isHidden || source.isHidden || chord.tremolo?.kind === 'stop';
  return isOptional ? 'optional' : 'required';
}

function createNote(context: BarContext, voice: Voice, chordIndex: number, source: ScoreNote): ExpectedNote {
  const { bars, playedBar, playedBarIndex, entryLevel } = context;
  const bar = bars[playedBar.barIndex];
  const chord = voice.chords[chordIndex];
  const onsetMs = getTimeAtTick(playedBar, chord.tick);
  // The first chord of an alternating tremolo recurs until the second one ends.
  const lastChord = (chord.tremolo?.kind === 'start' && voice.chords[chordIndex + 1]) || chord;
  const remainingGraceCount = countGraceChords(voice.chords, chordIndex, 1);
  const note: ExpectedNote = {
    barIndex: bar.index,
    tick: chord.tick,
    playedBarIndex,
    pitch: source.pitch,
    spelling: source.spelling,
    hand: voice.hand,
    onsetMs,
    durationMs: chord.grace
      ? remainingGraceCount * GRACE_NOTE_MS
      : getTimeAtTick(playedBar, lastChord.tick + lastChord.durationTicks) - onsetMs,
    role: getRole(chord, source),
  };

  const graceCount = countGraceChords(voice.chords, chordIndex - 1, -1) + remainingGraceCount;
  const ornamentPitches = getOrnamentPitches(bars, bar, voice, chordIndex, source.pitch);
  const dynamic = getDynamicLevel(bar, chord.tick, entryLevel);
  if (graceCount > 0) note.graceCount = graceCount;
  if (ornamentPitches) note.ornamentPitches = ornamentPitches;
  if (dynamic) note.dynamic = dynamic;
  if (isInHairpin(bar, chord.tick)) note.isInHairpin = true;
  if (chord.articulations?.some((mark) => mark === 'staccato' || mark === 'staccatissimo')) {
    note.isStaccato = true;
  }
  if (chord.isArpeggiated) note.isArpeggiated = true;
  if (chord.hasFermata) note.hasFermata = true;
  return note;
}

function listNoteheads(context: BarContext): Notehead[] {
  const noteheads: Notehead[] = [];
  for (const voice of context.bars[context.playedBar.barIndex].voices) {
    voice.chords.forEach((chord, chordIndex) => {
      for (const source of chord.notes) {
        noteheads.push({ note: createNote(context, voice, chordIndex, source), source, voiceId: voice.id });
      }
    });
  }
  return noteheads.sort((first, second) => first.note.tick - second.note.tick);
}

function extendNote(note: ExpectedNote, continuation: ExpectedNote): void {
  if (note.role === 'grace' && continuation.role !== 'grace') {
    // A grace note tied to its principal note is one press, made around the beat.
    note.isArpeggiated = true;
    note.role = continuation.role;
  }
  if (continuation.role === 'grace') return;
  note.durationMs = continuation.onsetMs + continuation.durationMs - note.onsetMs;
  (note.tiedPositions ??= []).push({ barIndex: continuation.barIndex, tick: continuation.tick });
  if (continuation.hasFermata) note.hasFermata = true;
  if (continuation.ornamentPitches) note.ornamentPitches = continuation.ornamentPitches;
}

/** Removes and returns the open tie that `notehead` continues, preferring one of its own voice. */
function takeOpenTie(openTies: Notehead[], { note, voiceId }: Notehead): Notehead | undefined {
  const candidates = openTies.filter(
    (tie) => tie.note.pitch === note.pitch && (tie.note.onsetMs < note.onsetMs || tie.note.role === 'grace'),
  );
  const tie = candidates.find((candidate) => candidate.voiceId === voiceId) ?? candidates[0];
  if (tie) openTies.splice(openTies.indexOf(tie), 1);
  return tie;
}

/** One note per key press, in ascending onset. A tie whose start is not played just before needs a press. */
export function* collectExpectedNotes(bars: Bar[], playedBars: PlayedBar[]): Task<ExpectedNote[]> {
  const barOrder = playedBars.map((playedBar) => playedBar.barIndex);
  const entryLevels = getEntryLevels(bars, barOrder);
  const notes: ExpectedNote[] = [];
  let openTies: Notehead[] = [];
  for (const [playedBarIndex, playedBar] of playedBars.entries()) {
    yield;
    const carriedTies = openTies.slice();
    const context = { bars, playedBar, playedBarIndex, entryLevel: entryLevels[playedBarIndex] };
    for (const notehead of listNoteheads(context)) {
      const tie = notehead.source.isTieStop ? takeOpenTie(openTies, notehead) : undefined;
      if (tie) extendNote(tie.note, notehead.note);
      else notes.push(notehead.note);
      if (notehead.source.isTieStart) openTies.push({ ...notehead, note: tie?.note ?? notehead.note });
    }
    openTies = openTies.filter((tie) => !carriedTies.includes(tie));
  }
  return notes;
}

export function buildExpectedNotes(bars: Bar[], playedBars: PlayedBar[]): ExpectedNote[] {
  return drainTask(collectExpectedNotes(bars, playedBars));
}
