import type { ScoreSource } from '@/types/importing';

import { normalizeDisplayText } from '../displayText';
import type { MidiPart } from './types';

const PROGRAMS_PER_FAMILY = 8;
/** The General MIDI instrument families, in program order. */
const FAMILY_NAMES = [
  'Piano',
  'Tuned percussion',
  'Organ',
  'Guitar',
  'Bass',
  'Strings',
  'Ensemble',
  'Brass',
  'Reed',
  'Pipe',
  'Synth lead',
  'Synth pad',
  'Synth effects',
  'Folk instrument',
  'Percussion',
  'Sound effects',
];

const PIANO_NAME_PATTERN = /piano|klavier|clavier|keyboard/i;
const OTHER_INSTRUMENT_NAME_PATTERN = /\b(vocals?|violin|viola|cello|flute|guitar|strings|sax|trumpet)/i;

function getFamilyIndex(part: MidiPart): number {
  return Math.floor(part.program / PROGRAMS_PER_FAMILY);
}

/** Program 0 is also what a track has when the file sets none, so the name is consulted too. */
function isPianoPart(part: MidiPart): boolean {
  if (PIANO_NAME_PATTERN.test(part.trackName)) return true;
  return getFamilyIndex(part) === 0 && !OTHER_INSTRUMENT_NAME_PATTERN.test(part.trackName);
}

function getPartName(part: MidiPart, isTrackShared: boolean): string {
  const familyName = FAMILY_NAMES[getFamilyIndex(part)];
  if (isTrackShared) return `${familyName} (channel ${part.channel + 1})`;
  return normalizeDisplayText(part.trackName) || `${familyName} (track ${part.trackIndex + 1})`;
}

/** Without a piano, the first part (usually the tune) and any others on the same instrument. */
function preselectParts(parts: MidiPart[]): MidiPart[] {
  const pianoParts = parts.filter(isPianoPart);
  return pianoParts.length > 0 ? pianoParts : parts.filter((part) => part.program === parts[0].program);
}

/** `parts` is in track order. */
export function describeParts(
  parts: MidiPart[],
): Pick<ScoreSource, 'parts' | 'preselectedPartIds' | 'needsPartChoice'> {
  const preselectedPartIds = preselectParts(parts).map((part) => part.id);
  return {
    parts: parts.map((part, index) => {
      const neighbors = [parts[index - 1], parts[index + 1]];
      const isTrackShared = neighbors.some((neighbor) => neighbor?.trackIndex === part.trackIndex);
      return { id: part.id, name: getPartName(part, isTrackShared), noteCount: part.notes.length };
    }),
    preselectedPartIds,
    needsPartChoice: preselectedPartIds.length < parts.length,
  };
}
