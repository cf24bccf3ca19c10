import type { Clef, KeySignature, Meter, Step } from '@/types/score';

import { NotationError } from './notationError';

const MAJOR_KEY_FIFTHS: Record<Step, number> = { F: -1, C: 0, G: 1, D: 2, A: 3, E: 4, B: 5 };
const CLEFS: readonly Clef[] = ['treble', 'bass', 'alto', 'tenor', 'percussion'];

/** Parses "G", "Bb" or "F#m". */
export function parseKey(text: string): KeySignature {
  const match = /^([A-G])([#b]?)(m?)$/.exec(text);
  if (!match) throw new NotationError(`key "${text}" is not a name such as G, Bb or F#m`);
  const [, step, accidental, minorSuffix] = match;
  const majorFifths = MAJOR_KEY_FIFTHS[step as Step] + 7 * parseAccidental(accidental);
  return minorSuffix ? { fifths: majorFifths - 3, mode: 'minor' } : { fifths: majorFifths, mode: 'major' };
}

/** Parses "", "#", "##", "b" or "bb" to semitones. */
export function parseAccidental(text: string): number {
  return text.startsWith('b') ? -text.length : text.length;
}

/** Parses "3/4", "C" or "cut". */
export function parseMeter(text: string): Meter {
  if (text === 'C') return { beatCount: 4, beatValue: 4, symbol: 'common' };
  if (text === 'cut') return { beatCount: 2, beatValue: 2, symbol: 'cut' };
  const match = /^(\d+)\/(\d+)$/.exec(text);
  if (!match) throw new NotationError(`meter "${text}" is not a fraction, C or cut`);
  return { beatCount: Number(match[1]), beatValue: Number(match[2]) };
}

export function parseClef(text: string): Clef {
  const clef = CLEFS.find((name) => name === text);
  if (!clef) throw new NotationError(`clef "${text}" is not one of ${CLEFS.join(', ')}`);
  return clef;
}
