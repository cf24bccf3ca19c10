import { getValueTicks } from '@/engine/score/ticks';
import { getPitch } from '@/engine/theory/pitch';
import type {
  Articulation,
  Chord,
  Finger,
  NoteValue,
  ScoreNote,
  StaffIndex,
  Step,
  Tuplet,
} from '@/types/score';

import { NotationError } from './notationError';
import { parseAccidental } from './parseSettings';

/** What a chord inherits from the earlier tokens of its voice. `parseChord` updates it. */
export interface ChordContext {
  tick: number;
  staff: StaffIndex;
  octave: number;
  value: NoteValue;
  dotCount: number;
  tuplet?: Tuplet;
}

const CHORD_PATTERN = /^(\[[^\]]+\]|[rs]|[A-G][#b\d-]*)(?:\/(\d+)(\.*))?([~'>_]*)((?:\+\w+)*)$/;
const NOTE_PATTERN = /^([A-G])(#{1,2}|b{1,2}|)(\d?)(?:-([1-5]))?(~?)$/;
const NOTE_VALUES: readonly NoteValue[] = [1, 2, 4, 8, 16, 32, 64];

const ARTICULATIONS: Record<string, Articulation> = { "'": 'staccato', '>': 'accent', _: 'tenuto' };

const MODIFIERS: Record<string, Partial<Chord>> = {
  trill: { ornament: 'trill' },
  mordent: { ornament: 'mordent' },
  inverted_mordent: { ornament: 'inverted_mordent' },
  turn: { ornament: 'turn' },
  fermata: { hasFermata: true },
  arpeggio: { isArpeggiated: true },
  grace: { grace: 'plain', durationTicks: 0 },
  slashed: { grace: 'slashed', durationTicks: 0 },
  up: { stem: 'up' },
  down: { stem: 'down' },
  upper: { staff: 0 },
  lower: { staff: 1 },
};

function parseNote(text: string, context: ChordContext): ScoreNote {
  const match = NOTE_PATTERN.exec(text);
  if (!match) throw new NotationError(`"${text}" is not a note`);
  const [, step, accidental, octave, finger, tie] = match;
  if (octave) context.octave = Number(octave);
  const spelling = { step: step as Step, alter: parseAccidental(accidental), octave: context.octave };
  const note: ScoreNote = { pitch: getPitch(spelling), spelling };
  if (finger) note.finger = Number(finger) as Finger;
  if (tie) note.isTieStart = true;
  return note;
}

function parseNotes(text: string, context: ChordContext): ScoreNote[] {
  if (text === 'r' || text === 's') return [];
  const noteTexts = text.startsWith('[') ? text.slice(1, -1).trim().split(/\s+/) : [text];
  return noteTexts
    .map((noteText) => parseNote(noteText, context))
    .sort((first, second) => first.pitch - second.pitch);
}

function parseValue(text: string): NoteValue {
  const value = NOTE_VALUES.find((candidate) => candidate === Number(text));
  if (!value) throw new NotationError(`value ${text} is not one of ${NOTE_VALUES.join(', ')}`);
  return value;
}

/** Parses one note, chord or rest, and advances `context.tick` past it. */
export function parseChord(token: string, context: ChordContext): Chord {
  const match = CHORD_PATTERN.exec(token);
  if (!match) throw new NotationError(`"${token}" is not a note, chord or rest`);
  const [, notesText, valueText, dots, signs, modifiersText] = match;
  if (valueText) {
    context.value = parseValue(valueText);
    context.dotCount = dots.length;
  }

  const { tick, staff, value, dotCount, tuplet } = context;
  const durationTicks = getValueTicks(value, dotCount, tuplet);
  const chord: Chord = { tick, durationTicks, value, staff, notes: parseNotes(notesText, context) };
  if (dotCount > 0) chord.dotCount = dotCount;
  if (notesText === 's') chord.isHidden = true;
  if (tuplet) {
    chord.tuplet = tuplet;
    context.tuplet = { actualCount: tuplet.actualCount, normalCount: tuplet.normalCount };
  }
  for (const sign of signs) {
    if (sign === '~') chord.notes.forEach((note) => (note.isTieStart = true));
    else (chord.articulations ??= []).push(ARTICULATIONS[sign]);
  }
  for (const name of modifiersText.split('+').slice(1)) {
    if (!MODIFIERS[name]) throw new NotationError(`modifier "+${name}" is unknown`);
    Object.assign(chord, MODIFIERS[name]);
  }
  context.tick += chord.durationTicks;
  return chord;
}
