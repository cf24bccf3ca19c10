import { MIDDLE_C_PITCH } from '@/engine/theory/pitch';
import type { Hand } from '@/types/score';

import type { TimedNote } from '../types';

/** The cost of each difficulty, per semitone where it has a size. See docs/midi-import.md. */
const WEIGHTS = {
  wideSpan: 6.8,
  span: 0.18,
  extraNote: 11,
  chordNote: 0.3,
  unequalRelease: 4.9,
  overlap: 1.3,
  heldSpan: 0.25,
  leftHeldStretch: 7.2,
  rightHeldStretch: 8,
  leap: 0.1,
  fastLeap: 0.13,
  drift: 0.1,
  register: 0.09,
  entry: 1.3,
  rhythmChange: 1,
  chordSizeChange: 1,
  octave: 0.17,
  crossing: 0.17,
  proximity: 0.17,
  handSwitch: 0.38,
  velocityChange: 0.015,
};

const OCTAVE_SEMITONES = 12;
const FINGER_COUNT = 5;
const COMFORTABLE_NOTE_COUNT = 4;
/** A note that ends within this time of the next onset is legato, not held. */
const LEGATO_OVERLAP_MS = 45;
/** The time constant with which a hand's mean position follows its notes. */
const POSITION_DECAY_MS = 1500;
const FAST_INTERVAL_MS = 200;
const ENTRY_SILENCE_MS = 110;
/** Hands rarely play within this many semitones of each other. */
const HAND_CLEARANCE = 4;

export interface HandState {
  hand: Hand;
  /** The latest chord, in ascending pitch. Empty before the hand first plays. */
  notes: TimedNote[];
  /** Every note that was sounding at the latest chord. */
  heldNotes: TimedNote[];
  meanPitch: number;
}

export function createHandState(hand: Hand): HandState {
  return { hand, notes: [], heldNotes: [], meanPitch: MIDDLE_C_PITCH + (hand === 'R' ? 10 : -10) };
}

function getCenterPitch(notes: TimedNote[]): number {
  return (notes[0].pitch + notes[notes.length - 1].pitch) / 2;
}

function isHeldAt(note: TimedNote, timeMs: number): boolean {
  return note.endMs - timeMs > LEGATO_OVERLAP_MS;
}

/** 0 for equal lengths, rising to 1 when one note is at least twice as long as the other. */
function getLengthDifference(first: TimedNote, second: TimedNote): number {
  const ratio =
    (first.endMs - first.startMs + LEGATO_OVERLAP_MS) / (second.endMs - second.startMs + LEGATO_OVERLAP_MS);
  return Math.min(1, Math.abs(Math.log2(ratio)));
}

function getShapeCost(notes: TimedNote[]): number {
  const span = notes[notes.length - 1].pitch - notes[0].pitch;
  let cost =
    WEIGHTS.span * span +
    WEIGHTS.wideSpan * Math.sqrt(Math.max(0, span - OCTAVE_SEMITONES)) +
    WEIGHTS.chordNote * (notes.length - 1) +
    WEIGHTS.extraNote * Math.max(0, notes.length - COMFORTABLE_NOTE_COUNT) -
    (span === OCTAVE_SEMITONES ? WEIGHTS.octave : 0);
  for (let index = 1; index < notes.length; index++) {
    cost += WEIGHTS.unequalRelease * getLengthDifference(notes[index - 1], notes[index]);
  }
  return cost;
}

/** The cost of playing while earlier notes are held. The pedal can hold a bass that is out of reach. */
function getHoldCost({ hand, heldNotes }: HandState, notes: TimedNote[]): number {
  let cost = 0;
  let span = 0;
  for (const heldNote of heldNotes) {
    if (!isHeldAt(heldNote, notes[0].startMs)) continue;
    span = Math.max(span, heldNote.pitch - notes[0].pitch, notes[notes.length - 1].pitch - heldNote.pitch);
    cost += WEIGHTS.overlap;
  }
  const stretchCost = hand === 'L' ? WEIGHTS.leftHeldStretch : WEIGHTS.rightHeldStretch;
  return (
    cost + WEIGHTS.heldSpan * Math.min(span, OCTAVE_SEMITONES) + (span > OCTAVE_SEMITONES ? stretchCost : 0)
  );
}

function getContinuityCost(state: HandState, notes: TimedNote[]): number {
  const centerPitch = getCenterPitch(notes);
  const wrongSideDistance = (state.hand === 'R' ? 1 : -1) * (MIDDLE_C_PITCH - centerPitch);
  const positionCost =
    WEIGHTS.register * Math.max(0, wrongSideDistance) +
    WEIGHTS.drift * Math.abs(centerPitch - state.meanPitch);
  if (state.notes.length === 0) return positionCost + WEIGHTS.entry;

  const [previousNote] = state.notes;
  const [note] = notes;
  const leap = Math.abs(centerPitch - getCenterPitch(state.notes));
  const speed = FAST_INTERVAL_MS / Math.max(FAST_INTERVAL_MS / 2, note.startMs - previousNote.startMs);
  const silenceMs = Math.max(0, note.startMs - previousNote.endMs);
  return (
    positionCost +
    WEIGHTS.leap * leap +
    WEIGHTS.fastLeap * speed * Math.max(0, leap - OCTAVE_SEMITONES / 2) +
    WEIGHTS.entry * Math.min(1, silenceMs / ENTRY_SILENCE_MS) +
    WEIGHTS.rhythmChange * getLengthDifference(previousNote, note) +
    WEIGHTS.chordSizeChange * Math.abs(notes.length - state.notes.length) +
    WEIGHTS.velocityChange * Math.abs(note.velocity - previousNote.velocity)
  );
}

/** The cost of playing `notes`, in ascending pitch, from `state`. */
export function getChordCost(state: HandState, notes: TimedNote[]): number {
  return notes.length === 0
    ? 0
    : getShapeCost(notes) + getHoldCost(state, notes) + getContinuityCost(state, notes);
}

/** The cost of the hands' positions relative to each other at `timeMs`. */
export function getSeparationCost(left: HandState, right: HandState, timeMs: number): number {
  if (left.notes.length === 0 || right.notes.length === 0) return 0;
  const leftNote = left.notes[left.notes.length - 1];
  const [rightNote] = right.notes;
  const idleMs = Math.max(0, timeMs - Math.min(leftNote.endMs, rightNote.endMs));
  const distance = rightNote.pitch - leftNote.pitch;
  const cost =
    WEIGHTS.crossing * Math.max(0, -distance) + (distance < HAND_CLEARANCE ? WEIGHTS.proximity : 0);
  return cost / (1 + idleMs / ENTRY_SILENCE_MS);
}

/** The cost of `idle` releasing its notes just as the other hand plays, which divides a line between hands. */
export function getHandSwitchCost(idle: HandState, timeMs: number): number {
  const isReleasing = idle.notes.length > 0 && Math.abs(idle.notes[0].endMs - timeMs) < LEGATO_OVERLAP_MS;
  return isReleasing ? WEIGHTS.handSwitch : 0;
}

export function advanceHand(state: HandState, notes: TimedNote[]): HandState {
  if (notes.length === 0) return state;
  const timeMs = notes[0].startMs;
  const elapsedMs = state.notes.length === 0 ? Infinity : timeMs - state.notes[0].startMs;
  const gain = Math.min(0.5, elapsedMs / POSITION_DECAY_MS);
  const stillHeldNotes = state.heldNotes.filter((note) => isHeldAt(note, timeMs));
  return {
    hand: state.hand,
    notes,
    heldNotes: stillHeldNotes.length === 0 ? notes : [...stillHeldNotes, ...notes].slice(-FINGER_COUNT),
    meanPitch: state.meanPitch + gain * (getCenterPitch(notes) - state.meanPitch),
  };
}
