import { getOrCreate } from '@/engine/collections/getOrCreate';
import { addSpan } from '@/engine/score/spans';
import type { Bar, BarPosition, ChordPosition, Span, StaffIndex } from '@/types/score';

import type { PartVoices } from './addVoices';
import type { SpanEnd } from './events';
import { getStaffTarget, type MappedPart } from './staffLayout';

interface PositionedEnd<Position extends BarPosition> {
  spanEnd: SpanEnd;
  position: Position;
  /** The voice or staff, which tells apart open spans that share a number. */
  ownerId: number;
}

type DirectionEnd = PositionedEnd<BarPosition> & { staff: StaffIndex };

/** A longer slur or hairpin comes from a stop that the exporter lost. */
const MAX_SPAN_BAR_COUNT = 32;
const MAX_UNSTOPPED_BAR_COUNT = 4;

function comparePositions(first: BarPosition, second: BarPosition): number {
  return first.barIndex - second.barIndex || first.tick - second.tick;
}

/** `ends` is in time order. An end without a partner is dropped, but a hairpin may be ended by the next one. */
function pairEnds<End extends PositionedEnd<BarPosition>>(ends: End[]): [start: End, stop: End][] {
  const pairs: [End, End][] = [];
  const openStarts = new Map<string, Map<number, End>>();
  for (const end of ends) {
    const key = end.spanEnd.group + end.spanEnd.number;
    const startsByOwner = getOrCreate(openStarts, key, () => new Map<number, End>());
    const { isStart, group } = end.spanEnd;
    const ownStart = startsByOwner.get(end.ownerId);
    const start = isStart ? ownStart : (ownStart ?? [...startsByOwner.values()].pop());
    if (start) startsByOwner.delete(start.ownerId);
    if (isStart) startsByOwner.set(end.ownerId, end);
    if (!start || (isStart && (group !== 'hairpin' || comparePositions(start.position, end.position) === 0)))
      continue;
    const barCount = end.position.barIndex - start.position.barIndex;
    if (barCount <= (isStart ? MAX_UNSTOPPED_BAR_COUNT : MAX_SPAN_BAR_COUNT) || group === 'ottava')
      pairs.push([start, end]);
  }
  return pairs;
}

function listChordSpans(ends: PartVoices['chordSpanEnds']): Span[] {
  const sortedEnds = [...ends].sort(
    (first, second) =>
      comparePositions(first.position, second.position) ||
      Number(second.isGrace) - Number(first.isGrace) ||
      (first.isGrace ? first.position.chordIndex - second.position.chordIndex : 0) ||
      Number(first.spanEnd.isStart) - Number(second.spanEnd.isStart),
  );
  const positionedEnds = sortedEnds.map<PositionedEnd<ChordPosition>>(({ spanEnd, position }) => ({
    spanEnd,
    position,
    ownerId: position.voiceId,
  }));
  return pairEnds(positionedEnds).map(([{ spanEnd, position }, stop]) => ({
    kind: spanEnd.group === 'slur' ? 'slur' : 'glissando',
    start: position,
    end: stop.position,
    ...(spanEnd.placement && { placement: spanEnd.placement }),
  }));
}

function listDirectionEnds(bars: Bar[], part: MappedPart): DirectionEnd[] {
  const ends: DirectionEnd[] = [];
  for (const { index: barIndex, durationTicks } of bars) {
    for (const { event, tick, printedTick } of part.bars[barIndex].directions) {
      const { staff, isPrimary } = getStaffTarget(part, event.staff);
      for (const spanEnd of event.spanEnds) {
        if (spanEnd.group === 'ottava' && !isPrimary) continue;
        // An ottava's offset only moves its sign: the notes that it covers follow from document order.
        const position = {
          barIndex,
          tick: Math.min(spanEnd.group === 'ottava' ? tick : printedTick, durationTicks),
        };
        const isAtNextBar = spanEnd.isStart && position.tick === durationTicks && barIndex + 1 < bars.length;
        ends.push({
          spanEnd,
          position: isAtNextBar ? { barIndex: barIndex + 1, tick: 0 } : position,
          staff,
          ownerId: staff,
        });
      }
    }
  }
  return ends.sort(
    (first, second) =>
      comparePositions(first.position, second.position) ||
      Number(first.spanEnd.isStart) - Number(second.spanEnd.isStart),
  );
}

function listStaffSpans(ends: DirectionEnd[]): Span[] {
  return pairEnds(ends).map(([{ spanEnd, position: start, staff }, { position: end }]) => {
    const { octaveShift, isDiminuendo, placement } = spanEnd;
    if (octaveShift) return { kind: 'ottava', start, end, staff, octaveShift };
    return {
      kind: isDiminuendo ? 'diminuendo' : 'crescendo',
      start,
      end,
      staff,
      ...(placement && { placement }),
    };
  });
}

/** A press lasts until its release. Without one, it lasts until a press that soon follows, else to the end of its bar. */
function listPedalSpans(bars: Bar[], ends: DirectionEnd[]): Span[] {
  return ends.flatMap<Span>(({ spanEnd, position: start }, index) => {
    if (!spanEnd.isStart) return [];
    const next = ends.at(index + 1);
    const maxBarCount = next?.spanEnd.isStart && !next.spanEnd.isChange ? 1 : MAX_SPAN_BAR_COUNT;
    const barEnd = { barIndex: start.barIndex, tick: bars[start.barIndex].durationTicks };
    const end = next && next.position.barIndex - start.barIndex <= maxBarCount ? next.position : barEnd;
    if (comparePositions(start, end) === 0) return [];
    return [{ kind: 'pedal', start, end, style: spanEnd.isLine ? 'line' : 'sign' }];
  });
}

/** Adds one part's slurs, glissandi, hairpins, ottavas and pedal marks to `bars`. */
export function addSpans(bars: Bar[], part: MappedPart, { chordSpanEnds }: PartVoices): void {
  const directionEnds = listDirectionEnds(bars, part);
  const spans = [
    ...listChordSpans(chordSpanEnds),
    ...listStaffSpans(directionEnds.filter(({ spanEnd }) => spanEnd.group !== 'pedal')),
    ...listPedalSpans(
      bars,
      directionEnds.filter(({ spanEnd }) => spanEnd.group === 'pedal'),
    ),
  ];
  for (const span of spans) addSpan(bars, span);
}
