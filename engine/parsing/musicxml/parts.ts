import type { ScorePart } from '@/types/importing';

import { normalizeDisplayText } from '../displayText';
import type { OutlineBar, OutlinePart } from './outline';
import { findChild, getChildNumber, getChildText } from './xmlElement';

export interface DescribedPart extends ScorePart, OutlinePart {
  restCount: number;
  staffCount: number;
  hasKeyboardName: boolean;
  hasKeyboardSound: boolean;
}

const KEYBOARD_NAME =
  /pian|klavier|clavi|clave[cs]|cembalo|harpsichord|keyboard|fl[üu]gel|zongora|фортеп|ピアノ|钢琴|鋼琴|피아노|\b(pno|pf|pfte|[rl]\.?h)\b|(right|left) hand/i;
const UNNAMED_PART = /^(|musicxml part|part ?\d*|staff ?\d*|p\d+)$/i;
const LAST_KEYBOARD_MIDI_PROGRAM = 8;
const MAX_STAFF_COUNT = 8;

function countOccurrences(bars: OutlineBar[], search: string): number {
  let count = 0;
  for (const { content } of bars) {
    for (let index = content.indexOf(search); index >= 0; index = content.indexOf(search, index + 1)) count++;
  }
  return count;
}

function countStaves({ bars }: OutlinePart): number {
  const staffCounts = bars
    .filter(({ content }) => content.includes('staves'))
    .map(({ content }) => Number(/<staves\s*>\s*(\d+)/.exec(content)?.[1] ?? 1));
  const hasSecondStaff = bars.some(({ content }) => content.includes('<staff>2'));
  return Math.min(MAX_STAFF_COUNT, Math.max(hasSecondStaff ? 2 : 1, ...staffCounts));
}

export function describePart(part: OutlinePart, partIndex: number): DescribedPart {
  const { definition, bars } = part;
  const partName = getChildText(definition, 'part-name').replace(/\s+/g, ' ');
  const instrumentName = getChildText(findChild(definition, 'score-instrument'), 'instrument-name');
  const name = UNNAMED_PART.test(partName) ? instrumentName : partName;
  const midiProgram = getChildNumber(findChild(definition, 'midi-instrument'), 'midi-program');
  return {
    ...part,
    name: normalizeDisplayText(name) || `Part ${partIndex + 1}`,
    noteCount: countOccurrences(bars, '</pitch'),
    restCount: countOccurrences(bars, '<rest'),
    staffCount: countStaves(part),
    hasKeyboardName: KEYBOARD_NAME.test(name),
    hasKeyboardSound:
      !bars.some(({ content }) => content.includes('lyric')) &&
      (midiProgram === undefined ? name === '' : midiProgram <= LAST_KEYBOARD_MIDI_PROGRAM),
  };
}

/** Finds the piano: one part on two or more staves, or two parts on one staff each. */
export function preselectParts(allParts: DescribedPart[]): { parts: DescribedPart[]; isAmbiguous: boolean } {
  const soundingParts = allParts.filter(({ noteCount }) => noteCount > 0);
  const parts = soundingParts.length > 0 ? soundingParts : allParts.slice(0, 1);
  if (parts.length <= 1) return { parts, isAmbiguous: false };

  const namedParts = parts.filter(({ hasKeyboardName }) => hasKeyboardName);
  const candidateGroups = [
    namedParts.filter(({ staffCount }) => staffCount > 1),
    parts.filter(({ staffCount }) => staffCount > 1),
    namedParts,
    parts.filter(({ hasKeyboardSound }) => hasKeyboardSound),
  ];
  const candidates = candidateGroups.find((group) => group.length > 0);
  if (!candidates) return { parts: parts.slice(0, parts.length === 2 ? 2 : 1), isAmbiguous: true };
  if (candidates[0].staffCount === 1)
    return { parts: candidates.slice(0, 2), isAmbiguous: candidates.length !== 2 };
  const largestPart = candidates.reduce((best, part) => (part.noteCount > best.noteCount ? part : best));
  return { parts: [largestPart], isAmbiguous: candidates.length > 1 || namedParts.length > 1 };
}
