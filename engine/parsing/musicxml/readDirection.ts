import { getValueTicks, TICKS_PER_QUARTER } from '@/engine/score/ticks';
import type { NoteValue, Placement, TextMark } from '@/types/score';

import type { DirectionEvent, SpanEnd, UnplacedMark } from './events';
import { parseNoteValue } from './noteValues';
import { createDynamicOrText, readDynamics } from './readDynamics';
import { readNavigation } from './readNavigation';
import { readStaffIndex } from './readNote';
import { readPlacement, readSpanEnd } from './readSpanEnd';
import { findTempoWordBpm } from './tempoWords';
import {
  findChild,
  findChildren,
  getChildNumber,
  getChildText,
  isPrinted,
  parseNumber,
  type XmlElement,
} from './xmlElement';

type Metronome = NonNullable<TextMark['metronome']>;

const MIN_QUARTER_BPM = 5;
const MAX_QUARTER_BPM = 1_000;
/** Formatting tags that MuseScore leaks into text, and characters that need a music font. */
const UNPRINTABLE_TEXT = /<sym>\w*<\/sym>|<\/?(?:b|i|u|font)\b[^<>]*>|[\uE000-\uF8FF]/g;
/** A metronome mark typed as text, with the note as a Unicode, SMuFL or legacy music font character. */
const METRONOME_TEXT =
  /\(?(?:^|[\s(]|(?=[^\w]))([♩♪qeh\uECA3\uECA5\uECA7\uE1D3\uE1D5\uE1D7])\s?([.\uECB7\uE1E7])?\s?=\s?(?:ca?\.?\s?)?(\d+)(?:\s?[-–]\s?\d+)?\s?\)?/;
const HALF_NOTE_CHARACTERS = 'h\uECA3\uE1D3';
const EIGHTH_NOTE_CHARACTERS = '♪e\uECA7\uE1D7';

function readMetronome(metronome: XmlElement | undefined): Metronome | undefined {
  const value = parseNoteValue(getChildText(metronome, 'beat-unit'));
  const bpm = parseNumber(/\d+(\.\d+)?/.exec(getChildText(metronome, 'per-minute'))?.[0]);
  return value && bpm ? { value, dotCount: findChildren(metronome, 'beat-unit-dot').length, bpm } : undefined;
}

function parseMetronomeText(text: string): Metronome | undefined {
  const match = METRONOME_TEXT.exec(text);
  if (!match) return undefined;
  const [, character, dot, bpm] = match;
  let value: NoteValue = 4;
  if (HALF_NOTE_CHARACTERS.includes(character)) value = 2;
  if (EIGHTH_NOTE_CHARACTERS.includes(character)) value = 8;
  return { value, dotCount: dot ? 1 : 0, bpm: Number(bpm) };
}

function cleanText(text: string): string {
  return text
    .replace(METRONOME_TEXT, ' ')
    .replace(UNPRINTABLE_TEXT, '')
    .replace(/\s+/g, ' ')
    .replace(/\( ?\)/, '')
    .trim();
}

function selectQuarterBpm(
  soundTempo: number | undefined,
  metronome: Metronome | undefined,
): number | undefined {
  const markedTempo =
    metronome && (metronome.bpm * getValueTicks(metronome.value, metronome.dotCount)) / TICKS_PER_QUARTER;
  return [soundTempo, markedTempo].find((bpm) => bpm && bpm >= MIN_QUARTER_BPM && bpm <= MAX_QUARTER_BPM);
}

function readSpanEnds(element: XmlElement, placement: Placement | undefined): SpanEnd[] {
  const { type, size, line } = element.attributes;
  if (element.name === 'wedge' && type !== 'continue') {
    return [
      { ...readSpanEnd(element, 'hairpin', type !== 'stop'), placement, isDiminuendo: type === 'diminuendo' },
    ];
  }
  if (element.name === 'octave-shift' && type !== 'continue') {
    // The type is the direction in which the notes are drawn from their pitch: "down" is 8va.
    const octaveCount = size === '15' ? 2 : size === '22' ? 3 : 1;
    const octaveShift = type === 'down' ? octaveCount : -octaveCount;
    return [{ ...readSpanEnd(element, 'ottava', type !== 'stop'), octaveShift }];
  }
  if (element.name === 'pedal' && (type === 'start' || type === 'change' || type === 'stop')) {
    return [
      { group: 'pedal', number: 1, isStart: type !== 'stop', isLine: line === 'yes' || type === 'change' },
    ];
  }
  return [];
}

export function readDirection(direction: XmlElement): DirectionEvent {
  const elements = findChildren(direction, 'direction-type').flatMap(({ children }) => children);
  const sound = findChild(direction, 'sound')?.attributes ?? {};
  const placement = readPlacement(direction);
  const words = elements.filter(({ name }) => name === 'words');
  const rawText = words.map(({ text }) => text).join(' ');
  const text = cleanText(rawText);
  const metronomeElement = elements.find(({ name }) => name === 'metronome');
  const metronome = readMetronome(metronomeElement) ?? parseMetronomeText(rawText);
  const quarterBpm = selectQuarterBpm(parseNumber(sound.tempo), metronome);
  const symbolNames = elements.map(({ name, text: symbol }) => (name === 'symbol' ? symbol : name));
  const signs = readNavigation(text, sound, symbolNames);
  const wordBpm = signs.length === 0 ? findTempoWordBpm(text) : undefined;

  const marks: UnplacedMark[] = elements.flatMap((element) =>
    element.name === 'dynamics' ? readDynamics(element, placement) : [],
  );
  const isTextDrawnAsSign = signs.some(({ kind }) => kind !== 'segno' && kind !== 'coda');
  const printedText = words.some(isPrinted) && !isTextDrawnAsSign ? text : '';
  const isMetronomePrinted =
    metronome && (metronomeElement ? isPrinted(metronomeElement) : words.some(isPrinted));
  if (isMetronomePrinted) marks.push({ kind: 'tempo', text: printedText, metronome });
  else if (printedText && (wordBpm || (quarterBpm && /^[A-Z]/.test(text))))
    marks.push({ kind: 'tempo', text });
  else if (printedText) marks.push(createDynamicOrText(text, placement));

  return {
    kind: 'direction',
    staff: readStaffIndex(getChildNumber(direction, 'staff')),
    offset: getChildNumber(direction, 'offset') ?? 0,
    marks,
    quarterBpm,
    wordBpm,
    signs,
    spanEnds: elements.flatMap((element) => readSpanEnds(element, placement)),
  };
}
