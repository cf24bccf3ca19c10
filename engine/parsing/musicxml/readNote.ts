import { clampValue } from '@/engine/math/statistics';
import { STEPS } from '@/engine/theory/pitch';
import type { BeamState, Spelling } from '@/types/score';

import { ImportError } from '../importError';
import type { ChordDetails, NoteEvent } from './events';
import { parseNoteValue } from './noteValues';
import { readNotations } from './readNotations';
import {
  findChild,
  findChildren,
  getChildNumber,
  getChildText,
  isPrinted,
  parseNumber,
  type XmlElement,
} from './xmlElement';

const BEAM_STATES: readonly BeamState[] = ['begin', 'continue', 'end', 'forward_hook', 'backward_hook'];
const MAX_VOICE_NUMBER = 99;
const MAX_DOT_COUNT = 4;

function readSpelling(pitch: XmlElement): Spelling {
  const stepText = getChildText(pitch, 'step');
  const step = STEPS.find((candidate) => candidate === stepText.toUpperCase());
  const octave = getChildNumber(pitch, 'octave');
  if (!step || octave === undefined) {
    throw new ImportError('damaged', `<pitch> has step "${stepText}" and octave ${octave}`);
  }
  // A piano has no microtones, so the alteration is rounded towards the natural.
  return { step, alter: Math.trunc(getChildNumber(pitch, 'alter') ?? 0) || 0, octave: Math.round(octave) };
}

function readBeams(note: XmlElement): BeamState[] {
  const getLevel = (beam: XmlElement): number => parseNumber(beam.attributes.number) ?? 1;
  return findChildren(note, 'beam')
    .sort((first, second) => getLevel(first) - getLevel(second))
    .flatMap((beam) => BEAM_STATES.filter((state) => state === beam.text.replace(' ', '_')));
}

function readChordDetails(note: XmlElement): ChordDetails {
  const details: ChordDetails = {};
  const dotCount = findChildren(note, 'dot').length;
  if (dotCount > 0) details.dotCount = Math.min(dotCount, MAX_DOT_COUNT);
  const grace = findChild(note, 'grace');
  if (grace) details.grace = grace.attributes.slash === 'yes' ? 'slashed' : 'plain';
  if (findChild(note, 'cue')) details.isCue = true;
  if (findChild(note, 'rest')?.attributes.measure === 'yes') details.isBarRest = true;
  const stem = getChildText(note, 'stem');
  if (stem === 'up' || stem === 'down' || stem === 'none') details.stem = stem;
  const beams = readBeams(note);
  if (beams.length > 0) details.beams = beams;
  const timeModification = findChild(note, 'time-modification');
  const actualCount = Math.round(getChildNumber(timeModification, 'actual-notes') ?? 0);
  const normalCount = Math.round(getChildNumber(timeModification, 'normal-notes') ?? 0);
  if (actualCount > 0 && normalCount > 0) details.tuplet = { actualCount, normalCount };
  return details;
}

function readNoteDetails(note: XmlElement): NoteEvent['noteDetails'] {
  const details: NoteEvent['noteDetails'] = {};
  for (const { attributes } of findChildren(note, 'tie')) {
    if (attributes.type === 'start') details.isTieStart = true;
    if (attributes.type === 'stop') details.isTieStop = true;
  }
  const accidental = findChild(note, 'accidental')?.attributes;
  if (accidental) {
    details.accidental =
      accidental.parentheses === 'yes' || accidental.bracket === 'yes' ? 'parenthesized' : 'plain';
  }
  if (!isPrinted(note) || findChild(note, 'unpitched') || getChildText(note, 'notehead') === 'none')
    details.isHidden = true;
  return details;
}

export function readStaffIndex(staffNumber: number | undefined): number {
  return Math.max(0, Math.round(staffNumber ?? 1) - 1);
}

export function readNote(note: XmlElement): NoteEvent {
  const pitch = findChild(note, 'pitch');
  const event: NoteEvent = {
    kind: 'note',
    duration: getChildNumber(note, 'duration'),
    voiceNumber: Math.round(clampValue(getChildNumber(note, 'voice') ?? 1, 0, MAX_VOICE_NUMBER)),
    staff: readStaffIndex(getChildNumber(note, 'staff')),
    isChordMember: findChild(note, 'chord') !== undefined,
    spelling: pitch && readSpelling(pitch),
    value: parseNoteValue(getChildText(note, 'type')),
    chordDetails: readChordDetails(note),
    noteDetails: readNoteDetails(note),
    fingers: [],
    spanEnds: [],
  };
  for (const notations of findChildren(note, 'notations')) readNotations(notations, event);
  if (event.fingers.length > 0) event.noteDetails.finger = event.fingers[0];
  return event;
}
