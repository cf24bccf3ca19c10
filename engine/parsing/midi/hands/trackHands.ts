import { computeMean } from '@/engine/math/statistics';
import { getNoteKey } from '@/engine/score/noteKey';
import type { Hand } from '@/types/score';

import type { MidiNote, MidiPart } from '../types';

const HAND_NAME_PATTERNS: Record<Hand, RegExp> = {
  R: /(^|[^a-z])(right|r\.?h|rechts|rechte|droite|destra|derecha|upper|up|treble)([^a-z]|$)/i,
  L: /(^|[^a-z])(left|l\.?h|links|linke|gauche|sinistra|izquierda|lower|down)([^a-z]|$)/i,
};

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
  const isNamedPair = namedHands.includes('R') && namedHands.includes('L');
  if (parts.length !== 2 || isNamedPair || !areConcurrent(parts) || areDoubled(parts)) return namedHands;
  return getMeanPitch(parts[0]) >= getMeanPitch(parts[1]) ? ['R', 'L'] : ['L', 'R'];
}
