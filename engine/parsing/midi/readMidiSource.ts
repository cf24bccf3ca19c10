import { computeSum } from '@/engine/math/statistics';
import { isInRange, PIANO_RANGE } from '@/engine/theory/pitch';
import type { ImportResult, ImportTask, ScoreSource } from '@/types/importing';

import { normalizeDisplayText } from '../displayText';
import { scaleProgress } from '../importTask';
import { readSequence } from './file/readSequence';
import { assignHands } from './hands/assignHands';
import { writeBars } from './notation/writeBars';
import { describeParts } from './parts';
import { alignBarLines } from './timing/alignBarLines';
import { classifyFileGrid } from './timing/fileGrid';
import { getTempoSource } from './timing/steadyTempo';
import { createTickConverter } from './timing/tempoMap';
import { trackBeats } from './timing/trackBeats';
import type { HandNote, KeyEvent, MetricalPiece, MidiPart, MidiSequence } from './types';

/** Track names that sequencers supply, or that name a part and not the piece. */
const GENERIC_TITLE_PATTERN =
  /^(untitled|(control|tempo|conductor)( track)?|(track|seq(uence)?|staff|midi)?[ -]?\d*|(\S+ ){0,2}piano( right| left)?)$/i;

/** Empty when the name is generic, so that the file name is used. */
function getTitle(sequence: MidiSequence): string {
  const title = normalizeDisplayText(sequence.title);
  return GENERIC_TITLE_PATTERN.test(title) ? '' : title;
}

function countNotes(parts: MidiPart[]): number {
  return computeSum(parts.map((part) => part.notes.length));
}

/** A transposing instrument has its own signature, so the events of other parts' tracks are ignored. */
function selectKeyEvents(sequence: MidiSequence, parts: MidiPart[]): KeyEvent[] {
  const otherTrackIndexes = new Set(sequence.parts.map((part) => part.trackIndex));
  for (const part of parts) otherTrackIndexes.delete(part.trackIndex);
  return sequence.keys.filter((event) => !otherTrackIndexes.has(event.trackIndex));
}

function* createMetricalPiece(
  sequence: MidiSequence,
  keys: KeyEvent[],
  notes: HandNote[],
): ImportTask<MetricalPiece> {
  yield 0;
  const { kind, delayTicks } = classifyFileGrid(notes);
  yield 0;
  if (kind === 'free') return yield* trackBeats(notes);
  for (const note of notes) {
    note.startTick = Math.max(0, note.startTick - delayTicks);
    note.endTick -= delayTicks;
  }
  const { tempos, meters } = sequence;
  return yield* alignBarLines({ notes, tempos, meters, keys, isPerformed: kind === 'approximate' });
}

function* convertParts(sequence: MidiSequence, partIds: Set<string>): ImportTask<ImportResult> {
  const chosenParts = sequence.parts.filter((part) => partIds.has(part.id));
  const parts = chosenParts
    .map((part) => ({ ...part, notes: part.notes.filter((note) => isInRange(note.pitch, PIANO_RANGE)) }))
    .filter((part) => part.notes.length > 0);
  const omittedCount = countNotes(chosenParts) - countNotes(parts);

  const notes = yield* scaleProgress(assignHands(parts, createTickConverter(sequence.tempos)), 0, 0.4);
  const piece = yield* scaleProgress(
    createMetricalPiece(sequence, selectKeyEvents(sequence, parts), notes),
    0.4,
    0.7,
  );
  const bars = yield* scaleProgress(writeBars(piece), 0.7, 1);
  return {
    score: {
      title: getTitle(sequence),
      staffCount: 2,
      tempoSource: getTempoSource(piece),
      bars,
      playOrder: bars.map((bar) => bar.index),
    },
    notices: omittedCount > 0 ? [{ kind: 'notes_out_of_range', noteCount: omittedCount }] : [],
  };
}

/** Reads a Standard MIDI File or an RMID file. See docs/midi-import.md. */
export function* readMidiSource(bytes: Uint8Array): ImportTask<ScoreSource> {
  const sequence = yield* readSequence(bytes);
  return {
    format: 'midi',
    ...describeParts(sequence.parts),
    convert: (partIds) => convertParts(sequence, new Set(partIds)),
  };
}
