import { clampValue, computeSum } from '@/engine/math/statistics';
import { MAX_FIFTHS } from '@/engine/theory/pitch';
import type { Clef, KeySignature, Meter } from '@/types/score';

import type { AttributesEvent, Transposition } from './events';
import { readStaffIndex } from './readNote';
import {
  findChild,
  findChildren,
  getChildNumber,
  getChildText,
  isPrinted,
  parseNumber,
  type XmlElement,
} from './xmlElement';

export const UNMETERED: Meter = { beatCount: 4, beatValue: 4, isHidden: true };
const MAX_METER_TERM = 256;

/** Keys beyond seven sharps or flats are shown as seven; the notes carry the remaining accidentals. */
export function limitFifths(fifths: number): number {
  return Math.round(clampValue(fifths, -MAX_FIFTHS, MAX_FIFTHS));
}

function readKey(key: XmlElement): KeySignature {
  const fifths = limitFifths(getChildNumber(key, 'fifths') ?? 0);
  const mode = getChildText(key, 'mode');
  return mode === 'major' || mode === 'minor' ? { fifths, mode } : { fifths };
}

/** Composite meters such as 3+2/8 and 2/4 + 3/8 are summed over their smallest beat value. */
function readMeter(time: XmlElement): Meter {
  const beatValues = findChildren(time, 'beat-type').map(({ text }) => parseInt(text, 10));
  const beatValue = Math.max(...beatValues);
  const beatCount = computeSum(
    findChildren(time, 'beats').map(
      ({ text }, index) => (computeSum(text.split('+').map(Number)) * beatValue) / beatValues[index],
    ),
  );
  const isValidTerm = (term: number): boolean => Number.isInteger(term) && term > 0 && term <= MAX_METER_TERM;
  if (!isValidTerm(beatCount) || !isValidTerm(beatValue)) return UNMETERED;
  const { symbol } = time.attributes;
  return {
    beatCount,
    beatValue,
    ...((symbol === 'common' || symbol === 'cut') && { symbol }),
    ...(!isPrinted(time) && { isHidden: true }),
  };
}

function readClef(clef: XmlElement): Clef {
  const octaveChange = getChildNumber(clef, 'clef-octave-change') ?? 0;
  switch (getChildText(clef, 'sign')) {
    case 'F':
      return octaveChange < 0 ? 'bass_8vb' : 'bass';
    case 'C':
      return (getChildNumber(clef, 'line') ?? 3) >= 4 ? 'tenor' : 'alto';
    default:
      if (octaveChange === 0) return 'treble';
      return octaveChange < 0 ? 'treble_8vb' : 'treble_8va';
  }
}

function readTransposition(transpose: XmlElement): Transposition {
  const octaveCount = Math.round(getChildNumber(transpose, 'octave-change') ?? 0);
  const semitoneCount = Math.round(getChildNumber(transpose, 'chromatic') ?? 0);
  const stepCount = Math.round(getChildNumber(transpose, 'diatonic') ?? (semitoneCount * 7) / 12);
  return { stepCount: stepCount + 7 * octaveCount, semitoneCount: semitoneCount + 12 * octaveCount };
}

export function readAttributes(attributes: XmlElement): AttributesEvent {
  const divisions = getChildNumber(attributes, 'divisions') ?? 0;
  const key = findChild(attributes, 'key');
  const time = findChild(attributes, 'time');
  const transpose = findChild(attributes, 'transpose');
  return {
    kind: 'attributes',
    divisions: divisions > 0 ? divisions : undefined,
    key: key && readKey(key),
    meter: time && readMeter(time),
    clefs: findChildren(attributes, 'clef').map((clef) => ({
      staff: readStaffIndex(parseNumber(clef.attributes.number)),
      clef: readClef(clef),
    })),
    transposition: transpose && readTransposition(transpose),
  };
}
