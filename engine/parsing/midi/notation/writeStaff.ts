import { findLowerBound } from '@/engine/math/search';
import type { Chord, Hand, ScoreNote, Spelling, StaffIndex, Voice } from '@/types/score';

import type { BarFrame, GridChord, TickSpan, TupletSpan } from '../types';
import { writeValues } from './noteValues';
import type { StaffVoices } from './separateVoices';
import { findEnclosingTuplet } from './tuplets';

export interface GridStaff {
  hand: Hand;
  voices: StaffVoices;
  tuplets: TupletSpan[];
}

/** Names the note of `pitch` that starts at `tick`. */
export type SpellNote = (pitch: number, tick: number) => Spelling;

export interface BarContext {
  frame: BarFrame;
  /** After `frame.startTick` in a pickup. */
  startTick: number;
  spellNote: SpellNote;
}

function getStaffIndex(hand: Hand): StaffIndex {
  return hand === 'R' ? 0 : 1;
}

function getChordsInBar(voice: GridChord[], { startTick, endTick }: TickSpan): GridChord[] {
  return voice.slice(
    findLowerBound(voice, startTick + 1, (chord) => chord.endTick),
    findLowerBound(voice, endTick, (chord) => chord.startTick),
  );
}

/** The tuplets inside which one of `chords` starts or ends. */
function getUsedTuplets(chords: GridChord[], tuplets: TupletSpan[], frame: BarFrame): TupletSpan[] {
  const edgeTicks = chords
    .flatMap((chord) => [chord.startTick, chord.endTick])
    .filter((tick) => tick > frame.startTick && tick < frame.endTick);
  return [...new Set(edgeTicks.flatMap((tick) => findEnclosingTuplet(tuplets, tick) ?? []))];
}

function writeGraceChords(chord: GridChord, staff: StaffIndex, context: BarContext): Chord[] {
  const isSingle = chord.gracePitches.length === 1;
  return chord.gracePitches.map((pitches) => ({
    tick: chord.startTick - context.startTick,
    durationTicks: 0,
    value: isSingle ? 8 : 16,
    grace: isSingle ? 'slashed' : 'plain',
    staff,
    notes: pitches.map((pitch) => ({ pitch, spelling: context.spellNote(pitch, chord.startTick) })),
  }));
}

function writeNotes(chord: GridChord, { startTick, endTick }: TickSpan, spellNote: SpellNote): ScoreNote[] {
  return chord.pitches.map((pitch) => {
    const note: ScoreNote = { pitch, spelling: spellNote(pitch, chord.startTick) };
    if (startTick > chord.startTick) note.isTieStop = true;
    if (endTick < chord.endTick) note.isTieStart = true;
    return note;
  });
}

/** Rests fill the gaps of a main voice. Those of a second voice are left empty, except inside a tuplet. */
function writeVoice(
  gridChords: GridChord[],
  gridStaff: GridStaff,
  isMain: boolean,
  context: BarContext,
): Chord[] {
  const { frame, spellNote } = context;
  const staff = getStaffIndex(gridStaff.hand);
  const tuplets = getUsedTuplets(gridChords, gridStaff.tuplets, frame);
  let chords: Chord[] = [];
  let writtenTick = context.startTick;
  const writeUntil = (endTick: number, gridChord?: GridChord): void => {
    if (endTick <= writtenTick) return;
    for (const value of writeValues({ startTick: writtenTick, endTick }, frame, tuplets, !gridChord)) {
      const span = { startTick: value.tick, endTick: value.tick + value.durationTicks };
      const notes = gridChord ? writeNotes(gridChord, span, spellNote) : [];
      if (gridChord || isMain || value.tuplet)
        chords.push({ ...value, tick: value.tick - context.startTick, staff, notes });
    }
    writtenTick = endTick;
  };
  for (const gridChord of gridChords) {
    writeUntil(gridChord.startTick);
    if (gridChord.gracePitches.length > 0 && gridChord.startTick >= frame.startTick) {
      chords = chords.concat(writeGraceChords(gridChord, staff, context));
    }
    writeUntil(Math.min(gridChord.endTick, frame.endTick), gridChord);
  }
  writeUntil(frame.endTick);
  return chords;
}

/** The voices of one hand in one bar. */
export function writeStaff(gridStaff: GridStaff, context: BarContext): Voice[] {
  const { hand } = gridStaff;
  const { frame, startTick } = context;
  const staff = getStaffIndex(hand);
  const firstId = 1 + staff * gridStaff.voices.length;
  const soundingVoices = gridStaff.voices
    .map((voice, voiceIndex) => ({ id: firstId + voiceIndex, gridChords: getChordsInBar(voice, frame) }))
    .filter(({ gridChords }) => gridChords.length > 0);
  if (soundingVoices.length > 0) {
    return soundingVoices.map(({ id, gridChords }, index) => ({
      id,
      hand,
      chords: writeVoice(gridChords, gridStaff, index === 0, context),
    }));
  }
  const barRest: Chord = {
    tick: 0,
    durationTicks: frame.endTick - startTick,
    value: 1,
    staff,
    notes: [],
    isBarRest: true,
  };
  const isPickup = startTick > frame.startTick;
  return [{ id: firstId, hand, chords: isPickup ? writeVoice([], gridStaff, true, context) : [barRest] }];
}
