import { getOrCreate } from '@/engine/collections/getOrCreate';
import { getDiatonicIndex, getPitch, isInRange, PIANO_RANGE, STEPS } from '@/engine/theory/pitch';
import type { Bar, Chord, ChordPosition, Finger, ScoreNote, Spelling, Voice } from '@/types/score';

import { ImportError } from '../importError';
import type { NoteEvent, SpanEnd, Transposition } from './events';
import { inferNoteValue } from './noteValues';
import type { TimedNote } from './partBar';
import { getStaffTarget, type MappedPart, type StaffTarget } from './staffLayout';

/** One voice in one bar, with what is needed to choose its hand. */
export interface VoiceDraft {
  voice: Voice;
  barIndex: number;
  voiceNumber: number;
  endTick: number;
  /** Chords, rests included, on staves of each hand. */
  leftChordCount: number;
  rightChordCount: number;
  /** Chords whose fingers are all written on one note. */
  stackedFingers: { chord: Chord; fingers: Finger[] }[];
}

/** What the bars of one part add up to. */
export interface PartVoices {
  drafts: VoiceDraft[];
  chordSpanEnds: { spanEnd: SpanEnd; position: ChordPosition; isGrace: boolean }[];
  outOfRangeNoteCount: number;
}

/** A voice id is `part * PART_ID_STRIDE + layer * LAYER_ID_STRIDE + voiceNumber`. */
const LAYER_ID_STRIDE = 100;
const PART_ID_STRIDE = 10_000;
const MAX_LAYER_COUNT = 32;

function transposeSpelling(spelling: Spelling, { stepCount, semitoneCount }: Transposition): Spelling {
  const diatonicIndex = getDiatonicIndex(spelling) + stepCount;
  const octave = Math.floor(diatonicIndex / 7);
  const natural = { step: STEPS[diatonicIndex - octave * 7], alter: 0, octave };
  return { ...natural, alter: getPitch(spelling) + semitoneCount - getPitch(natural) };
}

function createNote(
  { spelling, noteDetails }: NoteEvent,
  transposition?: Transposition,
): ScoreNote | undefined {
  if (!spelling) return undefined;
  if (!transposition) return { pitch: getPitch(spelling), spelling, ...noteDetails };
  const { accidental, ...details } = noteDetails;
  const soundingSpelling = transposeSpelling(spelling, transposition);
  return { pitch: getPitch(soundingSpelling), spelling: soundingSpelling, ...details };
}

function createChord({ event, tick, durationTicks }: TimedNote, target: StaffTarget, bar: Bar): Chord {
  const chord: Chord = {
    tick,
    durationTicks,
    value: event.value ?? 8,
    staff: target.staff,
    notes: [],
    ...event.chordDetails,
  };
  const fillsBar =
    tick === 0 && durationTicks === bar.durationTicks && (event.value ?? 1) === 1 && !chord.dotCount;
  if (!event.spelling && (chord.isBarRest || fillsBar)) {
    return { ...chord, tick: 0, durationTicks: bar.durationTicks, value: 1, isBarRest: true };
  }
  if (!event.value && !chord.grace) Object.assign(chord, inferNoteValue(durationTicks));
  return chord;
}

/** Notes of one voice that overlap, as when both staves use voice 1, go to further layers of that voice. */
function findDraft(drafts: Map<number, VoiceDraft>, firstId: number, note: TimedNote, bar: Bar): VoiceDraft {
  const { voiceNumber } = note.event;
  for (let layer = 0; layer < MAX_LAYER_COUNT; layer++) {
    const id = firstId + layer * LAYER_ID_STRIDE + voiceNumber;
    const draft = getOrCreate(drafts, id, (): VoiceDraft => ({
      voice: { id, hand: 'R', chords: [] },
      barIndex: bar.index,
      voiceNumber,
      endTick: 0,
      leftChordCount: 0,
      rightChordCount: 0,
      stackedFingers: [],
    }));
    if (draft.endTick <= note.tick) return draft;
  }
  throw new ImportError(
    'damaged',
    `voice ${voiceNumber} overlaps more than MAX_LAYER_COUNT ${MAX_LAYER_COUNT} times`,
  );
}

function canJoinChord(chord: Chord, { event, durationTicks }: TimedNote): boolean {
  const { isCue, grace } = event.chordDetails;
  return (
    event.isChordMember &&
    chord.durationTicks === durationTicks &&
    chord.isCue === isCue &&
    !chord.grace === !grace
  );
}

/** Exporters may write a chord's marks on any of its notes. The first note's take precedence. */
function mergeChordDetails(chord: Chord, { chordDetails }: NoteEvent): void {
  for (const name in chordDetails) {
    if (!(name in chord)) Object.assign(chord, { [name]: chordDetails[name as keyof typeof chordDetails] });
  }
}

function finishChord(chord: Chord): void {
  if (chord.notes.length > 1) chord.notes.sort((first, second) => first.pitch - second.pitch);
  if (chord.notes.length > 0 && chord.notes.every((note) => note.isHidden)) chord.isHidden = true;
}

/** Groups one part's notes of `bar` into chords and voices, and adds those to `bar` and `result`. */
export function addVoices(bar: Bar, part: MappedPart, partIndex: number, result: PartVoices): void {
  const { notes, transposition } = part.bars[bar.index];
  const drafts = new Map<number, VoiceDraft>();
  let draft: VoiceDraft | undefined;
  let chord: Chord | undefined;
  for (const timedNote of notes) {
    const { event } = timedNote;
    const target = getStaffTarget(part, event.staff);
    let note = createNote(event, transposition);
    if (note && !isInRange(note.pitch, PIANO_RANGE)) {
      if (!note.isTieStop) result.outOfRangeNoteCount++;
      note = undefined;
    }
    const isSilent = !note && (event.isChordMember || timedNote.durationTicks === 0 || !target.isPrimary);
    if (isSilent || (timedNote.durationTicks === 0 && !event.chordDetails.grace)) {
      if (!event.isChordMember) chord = undefined;
      continue;
    }
    if (draft && chord && canJoinChord(chord, timedNote)) {
      mergeChordDetails(chord, event);
    } else {
      chord = createChord(timedNote, target, bar);
      if (!event.spelling && event.noteDetails.isHidden) chord.isHidden = true;
      draft = findDraft(
        drafts,
        partIndex * PART_ID_STRIDE,
        chord.isBarRest ? { ...timedNote, tick: 0 } : timedNote,
        bar,
      );
      draft.voice.chords.push(chord);
      draft.endTick = chord.tick + chord.durationTicks;
      if (target.isLeftHand) draft.leftChordCount++;
      else draft.rightChordCount++;
    }
    if (note) chord.notes.push(target.staff === chord.staff ? note : { ...note, staff: target.staff });
    if (event.fingers.length > 1) draft.stackedFingers.push({ chord, fingers: event.fingers });
    for (const spanEnd of event.spanEnds) {
      const { id: voiceId, chords } = draft.voice;
      const position = { barIndex: bar.index, tick: chord.tick, voiceId, chordIndex: chords.length - 1 };
      result.chordSpanEnds.push({ spanEnd, position, isGrace: chord.grace !== undefined });
    }
  }
  for (const finishedDraft of [...drafts.values()].sort(
    (first, second) => first.voice.id - second.voice.id,
  )) {
    finishedDraft.voice.chords.forEach(finishChord);
    bar.voices.push(finishedDraft.voice);
    result.drafts.push(finishedDraft);
  }
}
