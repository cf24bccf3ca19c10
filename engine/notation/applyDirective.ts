import { DYNAMIC_LEVELS } from '@/engine/score/dynamicLevels';
import { convertToBeatBpm } from '@/engine/score/meter';
import type {
  Bar,
  BarPosition,
  HairpinSpan,
  Meter,
  OttavaSpan,
  PedalSpan,
  Span,
  StaffIndex,
} from '@/types/score';

import { NotationError } from './notationError';
import { parseClef, parseKey, parseMeter } from './parseSettings';

type LineSpan = HairpinSpan | OttavaSpan | PedalSpan;
/** A voice has at most one open span of each group. */
type SpanGroup = 'hairpin' | 'ottava' | 'pedal';

/** The spans of one voice: those that are complete, and those still waiting for their end. */
export interface SpanState {
  closedSpans: Span[];
  openSpans: Map<SpanGroup, LineSpan>;
}

const DYNAMIC_ACCENTS = ['sf', 'sfz', 'fz'];

const BAR_DIRECTIVES: Record<string, (value: string) => Partial<Bar>> = {
  key: (value) => ({ key: parseKey(value) }),
  meter: (value) => ({ meter: parseMeter(value) }),
  volta: (value) => ({ volta: { passes: value.split(',').map(Number) } }),
  segno: () => ({ hasSegno: true }),
  coda: () => ({ hasCoda: true }),
  to_coda: () => ({ hasToCoda: true }),
  fine: () => ({ hasFine: true }),
  dc: (value) => ({ jump: { to: 'start', text: value ? `D.C. al ${value}` : 'D.C.' } }),
  ds: (value) => ({ jump: { to: 'segno', text: value ? `D.S. al ${value}` : 'D.S.' } }),
};

export function convertToQuarterBpm(beatBpm: number, meter: Meter): number {
  if (!(beatBpm > 0)) throw new NotationError(`tempo ${beatBpm} is not a positive number`);
  return beatBpm / convertToBeatBpm(1, meter);
}

/** Ends the open span of `group` at `position`, and opens `nextSpan` there if it is given. */
function replaceSpan(state: SpanState, group: SpanGroup, position: BarPosition, nextSpan?: LineSpan): void {
  const openSpan = state.openSpans.get(group);
  if (openSpan) state.closedSpans.push({ ...openSpan, end: position });
  if (nextSpan) state.openSpans.set(group, nextSpan);
  else state.openSpans.delete(group);
}

/** Applies a token such as "!mf" or "!clef=bass" at `tick` of `bar`. */
export function applyDirective(
  token: string,
  bar: Bar,
  tick: number,
  staff: StaffIndex,
  spans: SpanState,
): void {
  const [name, value = ''] = token.slice(1).split('=');
  const position = { barIndex: bar.index, tick };
  const extent = { start: position, end: position };
  const level = DYNAMIC_LEVELS.find((candidate) => candidate === name);

  if (level || DYNAMIC_ACCENTS.includes(name)) {
    (bar.marks ??= []).push({ kind: 'dynamic', tick, staff, text: name, ...(level && { level }) });
    return replaceSpan(spans, 'hairpin', position);
  }
  if (BAR_DIRECTIVES[name]) {
    Object.assign(bar, BAR_DIRECTIVES[name](value));
    return;
  }

  switch (name) {
    case '<':
    case '>':
      return replaceSpan(spans, 'hairpin', position, {
        kind: name === '<' ? 'crescendo' : 'diminuendo',
        ...extent,
        staff,
      });
    case 'end':
      return replaceSpan(spans, 'hairpin', position);
    case 'ped':
      return replaceSpan(spans, 'pedal', position, { kind: 'pedal', ...extent, style: 'line' });
    case 'lift':
      return replaceSpan(spans, 'pedal', position);
    case '8va':
    case '8vb':
      return replaceSpan(spans, 'ottava', position, {
        kind: 'ottava',
        ...extent,
        staff,
        octaveShift: name === '8va' ? 1 : -1,
      });
    case 'loco':
      return replaceSpan(spans, 'ottava', position);
    case 'clef':
      if (tick === 0) bar.clefs[staff] = parseClef(value);
      else (bar.clefChanges ??= []).push({ tick, staff, clef: parseClef(value) });
      return;
    case 'tempo':
      if (tick === 0) bar.quarterBpm = convertToQuarterBpm(Number(value), bar.meter);
      else
        (bar.tempoChanges ??= []).push({ tick, quarterBpm: convertToQuarterBpm(Number(value), bar.meter) });
      return;
    default:
      throw new NotationError(`directive "${token}" is unknown`);
  }
}
