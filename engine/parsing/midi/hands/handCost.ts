import { MIDDLE_C_PITCH } from '@/engine/theory/pitch';
import type { Hand } from '@/types/score';

import type { TimedNote } from '../types';

/** The cost of each difficulty, per semitone where it has a size. See docs/midi-import.md. */
const WEIGHTS = {
  wideSpan: 3,
  span: 0.1,
  extraNote: 6,
  chordNote: 0.3,
  unequalRelease: 1.5,
  overlap: 0.7,
  leap: 0.1,
  fastLeap: 0.2,
  drift: 0.1,
  register: 0.05,
  entry: 0.7,
  rhythmChange: 0.3,
  chordSizeChange: 0.3,
  octave: 0.7,
  crossing: 0.3,
  proximity: 0.3,
  handover: 0.5,
  velocityChange: 0.01,
};

const OCTAVE_SEMITONES = 12;
const FINGER_COUNT = 5;
/** A note that ends within this time of the next onset is legato, not held. */
const LEGATO_OVERLAP_MS = 90;
/** The time constant with which a hand's mean position follows its notes. */
const POSITION_DECAY_MS = 1500;
const FAST_INTERVAL_MS = 200;
const ENTRY_SILENCE_MS = 300;
/** Hands rarely play within this many semitones of each other. */
const HAND_CLEARANCE = 5;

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

function getCentrePitch(notes: TimedNote[]): number {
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

function getShapeCost(state: HandState, notes: TimedNote[]): number {
  let lowestPitch = notes[0].pitch;
  let highestPitch = notes[notes.length - 1].pitch;
  let cost =
    WEIGHTS.chordNote * (notes.length - 1) + WEIGHTS.extraNote * Math.max(0, notes.length - FINGER_COUNT + 1);
  if (highestPitch - lowestPitch === OCTAVE_SEMITONES) cost -= WEIGHTS.octave;
  for (let index = 1; index < notes.length; index++) {
    cost += WEIGHTS.unequalRelease * getLengthDifference(notes[index - 1], notes[index]);
  }
  for (const heldNote of state.heldNotes) {
    if (!isHeldAt(heldNote, notes[0].startMs)) continue;
    lowestPitch = Math.min(lowestPitch, heldNote.pitch);
    highestPitch = Math.max(highestPitch, heldNote.pitch);
    cost += WEIGHTS.overlap;
  }
  const span = highestPitch - lowestPitch;
  return cost + WEIGHTS.span * span + WEIGHTS.wideSpan * Math.sqrt(Math.max(0, span - OCTAVE_SEMITONES));
}

function getContinuityCost(state: HandState, notes: TimedNote[]): number {
  const centrePitch = getCentrePitch(notes);
  const wrongSideDistance = (state.hand === 'R' ? 1 : -1) * (MIDDLE_C_PITCH - centrePitch);
  const positionCost =
    WEIGHTS.register * Math.max(0, wrongSideDistance) +
    WEIGHTS.drift * Math.abs(centrePitch - state.meanPitch);
  if (state.notes.length === 0) return positionCost + WEIGHTS.entry;

  const [previousNote] = state.notes;
  const [note] = notes;
  const leap = Math.abs(centrePitch - getCentrePitch(state.notes));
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
  return notes.length === 0 ? 0 : getShapeCost(state, notes) + getContinuityCost(state, notes);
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
export function getHandoverCost(idle: HandState, timeMs: number): number {
  const isReleasing = idle.notes.length > 0 && Math.abs(idle.notes[0].endMs - timeMs) < LEGATO_OVERLAP_MS;
  return isReleasing ? WEIGHTS.handover : 0;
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
    meanPitch: state.meanPitch + gain * (getCentrePitch(notes) - state.meanPitch),
  };
}
