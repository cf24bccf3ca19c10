import { getValueTicks, TICKS_PER_QUARTER } from '@/engine/score/ticks';
import type { Placement } from '@/types/score';

import { cleanDirectionText, type Metronome, parseMetronomeText } from './directionText';
import type { DirectionEvent, SpanEnd, UnpositionedMark } from './events';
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

const MIN_QUARTER_BPM = 5;
const MAX_QUARTER_BPM = 1_000;

function readMetronome(metronome: XmlElement | undefined): Metronome | undefined {
  const value = parseNoteValue(getChildText(metronome, 'beat-unit'));
  const bpm = parseNumber(/\d+(\.\d+)?/.exec(getChildText(metronome, 'per-minute'))?.[0]);
  return value && bpm ? { value, dotCount: findChildren(metronome, 'beat-unit-dot').length, bpm } : undefined;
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
      {
        group: 'pedal',
        number: 1,
        isStart: type !== 'stop',
        isLine: line === 'yes' || type === 'change',
        isChange: type === 'change',
      },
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
  const text = cleanDirectionText(rawText);
  const metronomeElement = elements.find(({ name }) => name === 'metronome');
  const metronome = readMetronome(metronomeElement) ?? parseMetronomeText(rawText);
  const quarterBpm = selectQuarterBpm(parseNumber(sound.tempo), metronome);
  const symbolNames = elements.map(({ name, text: symbol }) => (name === 'symbol' ? symbol : name));
  const signs = readNavigation(text, sound, symbolNames);
  const wordBpm = signs.length === 0 ? findTempoWordBpm(text) : undefined;

  const marks: UnpositionedMark[] = elements.flatMap((element) =>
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
