import { computeMean } from '@/engine/math/statistics';
import { getNoteKey } from '@/engine/score/noteKey';
import { TICKS_PER_QUARTER } from '@/engine/score/ticks';
import type { Hand } from '@/types/score';

import type { MidiNote, MidiPart } from '../types';

const HAND_NAME_PATTERNS: Record<Hand, RegExp> = {
  R: /(^|[^a-z])(right|r\.?h|rechts|rechte|droite|destra|derecha|upper|treble)([^a-z]|$)/i,
  L: /(^|[^a-z])(left|l\.?h|links|linke|gauche|sinistra|izquierda|lower)([^a-z]|$)/i,
};

/** A part needs two hands when over this fraction of its onsets span more than a tenth. */
const MAX_WIDE_ONSET_FRACTION = 0.15;
const MAX_HAND_SPAN = 16;
const CHORD_SPREAD_TICKS = TICKS_PER_QUARTER / 12;

function isPlayableByOneHand({ notes }: MidiPart): boolean {
  let firstNote = notes[0];
  const spans = [0];
  for (const note of notes) {
    if (note.startTick - firstNote.startTick > CHORD_SPREAD_TICKS) {
      firstNote = note;
      spans.push(0);
    }
    spans[spans.length - 1] = Math.max(spans[spans.length - 1], Math.abs(note.pitch - firstNote.pitch));
  }
  return spans.filter((span) => span > MAX_HAND_SPAN).length <= MAX_WIDE_ONSET_FRACTION * spans.length;
}

function getNamedHand({ trackName }: MidiPart): Hand | undefined {
  const isRight = HAND_NAME_PATTERNS.R.test(trackName);
  if (isRight === HAND_NAME_PATTERNS.L.test(trackName)) return undefined;
  return isRight ? 'R' : 'L';
}

function getMeanPitch(part: MidiPart): number {
  return computeMean(part.notes.map((note) => note.pitch));
}

/** True for two staves of one piece, and false for two pieces in succession. */
function areConcurrent([first, second]: MidiPart[]): boolean {
  const getEndTick = ({ notes }: MidiPart): number => notes[notes.length - 1].endTick;
  return first.notes[0].startTick < getEndTick(second) && second.notes[0].startTick < getEndTick(first);
}

/** True when the parts are one line played by two instruments. */
function areDoubled([first, second]: MidiPart[]): boolean {
  const getKey = (note: MidiNote): number => getNoteKey(Math.round(note.startTick), note.pitch);
  const firstKeys = new Set(first.notes.map(getKey));
  return second.notes.filter((note) => firstKeys.has(getKey(note))).length > second.notes.length / 2;
}

/** The hand of each part, where its track name or a pair of tracks gives one. */
export function getTrackHands(parts: MidiPart[]): (Hand | undefined)[] {
  const namedHands = parts.map(getNamedHand);
  if (namedHands.includes('R') && namedHands.includes('L')) return namedHands;
  const isPair =
    parts.length === 2 && areConcurrent(parts) && !areDoubled(parts) && parts.every(isPlayableByOneHand);
  // A lone name may be a title, such as "All Right", on a track that holds both hands.
  if (!isPair) return namedHands.map((hand, index) => (isPlayableByOneHand(parts[index]) ? hand : undefined));
  return getMeanPitch(parts[0]) >= getMeanPitch(parts[1]) ? ['R', 'L'] : ['L', 'R'];
}
