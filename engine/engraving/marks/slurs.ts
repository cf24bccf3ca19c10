import { listIntegers } from '@/engine/math/integers';
import type { ElementBox } from '@/types/engraving';
import type { ChordSpan, Span } from '@/types/score';

import type { BarSource } from '../barSource';
import { type DrawTarget, getHeadY, type PositionedChord } from '../draw/canvas';
import { type Curve, drawCurve, findCrossedSymbols } from '../draw/curves';
import {
  drawRegionSegment,
  findRegionBar,
  getRegionBoxes,
  type Region,
  type StageContext,
} from '../draw/region';
import type { ChordLayout } from '../measure/model';
import { type Direction, DOWN, LINE_THICKNESS, reverseDirection, UP } from '../units';
import { findSlurEnd, getAnchor, getBreakAnchor, isAtPosition, NOTE_GAP, type SlurEnd } from './slurEnds';
import { fitSlur } from './slurFit';
import { claimSpanRegion, MAX_SPAN_BAR_COUNT } from './spanRegions';

const SHORTEST_SLUR = 90;
const GLISSANDO_GAP = 40;
const GLISSANDO_THICKNESS = LINE_THICKNESS + 3;

/** The slur's chords, which are the same whichever system is being drawn. A very long slur is read in part. */
function listSlurChords(source: BarSource, { start, end }: ChordSpan): ChordLayout[] {
  const leadingCount = Math.min(MAX_SPAN_BAR_COUNT, end.barIndex - start.barIndex);
  const leadingIndexes = listIntegers(start.barIndex, start.barIndex + leadingCount - 1);
  const barIndexes = [...leadingIndexes, end.barIndex].filter((barIndex) => source.findBar(barIndex));
  return barIndexes.flatMap((barIndex) =>
    source.getMeasuredBar(barIndex).chords.filter((layout) => {
      const { tick, grace } = layout.chord;
      if (barIndex === start.barIndex && isAtPosition(layout, start)) return true;
      if (barIndex === end.barIndex && isAtPosition(layout, end)) return true;
      const isInside =
        (barIndex > start.barIndex || tick > start.tick) && (barIndex < end.barIndex || tick < end.tick);
      return isInside && layout.voiceId === start.voiceId && layout.heads.length > 0 && !grace;
    }),
  );
}

/** On the voice's own side, or else at the noteheads, or above when the stems are mixed. */
function getSlurDirection(span: ChordSpan, chords: ChordLayout[]): Direction {
  if (span.placement) return span.placement === 'above' ? UP : DOWN;
  const sharingChords = chords.filter((layout) => layout.side);
  const side = 2 * sharingChords.length >= chords.length ? sharingChords[0]?.side : undefined;
  return side ?? (chords.length > 0 && chords.every((layout) => layout.direction === UP) ? DOWN : UP);
}

function findVoiceChord(region: Region, voiceId: number, isLast: boolean): PositionedChord | undefined {
  const { canvas } = region.bars[isLast ? region.bars.length - 1 : 0];
  return [...canvas.chords.values()]
    .filter((positioned) => positioned.voiceId === voiceId)
    .at(isLast ? -1 : 0);
}

interface Slur {
  region: Region;
  /** Absent when that end is on another system. */
  start: SlurEnd | undefined;
  end: SlurEnd | undefined;
  /** The slur's first and last chord within the region. */
  first: PositionedChord;
  last: PositionedChord;
  isGraceSlur: boolean;
  isCrossStaff: boolean;
}

function isObstacle({ first, last, isGraceSlur, isCrossStaff }: Slur, { kind, source }: ElementBox): boolean {
  if (kind === 'ledgerLine' || (isGraceSlur && kind !== 'notehead' && kind !== 'accidental')) return false;
  if (source === first || source === last) return kind !== 'stem' && kind !== 'beam';
  if (source.voiceId === first.voiceId) return true;
  // A slur may cross the stem of another voice.
  return kind !== 'stem' && (isCrossStaff || source.staff === first.staff);
}

function isUnderSlur({ first, isGraceSlur }: Slur, { kind, source }: ElementBox): boolean {
  return !isGraceSlur && source.voiceId === first.voiceId && kind !== 'slur' && kind !== 'rest';
}

function shapeSlur(slur: Slur, direction: Direction): { curve: Curve; crossedSymbols: ElementBox[] } {
  const { region, start, end, first, last } = slur;
  const from = start
    ? getAnchor(region, start, end, direction, 1)
    : getBreakAnchor(region, region.notesLeft - NOTE_GAP, first, direction);
  const to = end
    ? getAnchor(region, end, start, direction, -1)
    : getBreakAnchor(region, region.notesRight - NOTE_GAP / 2, last, direction);
  const ends = { startX: from.x, startY: from.y, endX: Math.max(to.x, from.x + SHORTEST_SLUR), endY: to.y };
  const boxes = getRegionBoxes(region, ends.startX, ends.endX);
  const curve = fitSlur(
    ends,
    direction,
    boxes.filter((box) => isObstacle(slur, box)),
    (box) => isUnderSlur(slur, box),
  );
  return { curve, crossedSymbols: findCrossedSymbols(curve, boxes) };
}

function drawSlur(source: BarSource, region: Region, span: ChordSpan): void {
  const start = findSlurEnd(region, span.start);
  const end = findSlurEnd(region, span.end);
  const isEndHidden =
    (!start && findRegionBar(region, span.start.barIndex)) ||
    (!end && findRegionBar(region, span.end.barIndex));
  const first = start?.positioned ?? findVoiceChord(region, span.end.voiceId, false) ?? end?.positioned;
  const last = end?.positioned ?? findVoiceChord(region, span.start.voiceId, true) ?? first;
  if (isEndHidden || !first || !last || (start && start.positioned === end?.positioned)) return;

  const chords = listSlurChords(source, span);
  const isGraceSlur = first.layout.chord.grace !== undefined && chords.length === 2;
  const isCrossStaff =
    first.staff !== last.staff ||
    chords.some(({ heads }) => heads.some(({ staff }) => staff !== first.staff));
  const slur = { region, start, end, first, last, isGraceSlur, isCrossStaff };
  const direction = isGraceSlur ? reverseDirection(first.layout.direction) : getSlurDirection(span, chords);
  const { curve, crossedSymbols } = shapeSlur(slur, direction);
  const target: DrawTarget = {
    layer: first.layer,
    staff: isCrossStaff ? undefined : first.staff,
    voiceId: first.voiceId,
  };
  drawCurve(region, target, 'slur', curve, crossedSymbols);
}

function drawGlissando(region: Region, span: ChordSpan): void {
  const start = findSlurEnd(region, span.start);
  const end = findSlurEnd(region, span.end);
  const startHead = (start ?? end)?.positioned.layout.heads[0];
  const endHead = (end ?? start)?.positioned.layout.heads[0];
  const positioned = (start ?? end)?.positioned;
  if (!positioned || !startHead || !endHead) return;
  const { canvas } = region.bars[0];
  const startX = start
    ? start.barX + start.positioned.x + start.positioned.layout.headWidth + GLISSANDO_GAP
    : region.notesLeft;
  const endX = end ? end.barX + end.positioned.x + endHead.accidentalX - GLISSANDO_GAP : region.notesRight;
  const segment = { startX, startY: getHeadY(canvas, startHead), endX, endY: getHeadY(canvas, endHead) };
  drawRegionSegment(
    region,
    { layer: positioned.layer, staff: positioned.staff },
    'glissando',
    segment,
    GLISSANDO_THICKNESS,
  );
}

function isChordSpan(span: Span): span is ChordSpan {
  return span.kind === 'slur' || span.kind === 'glissando';
}

function compareLengths(first: Span, second: Span): number {
  const barDifference =
    first.end.barIndex - first.start.barIndex - (second.end.barIndex - second.start.barIndex);
  return barDifference || first.end.tick - first.start.tick - (second.end.tick - second.start.tick);
}

/** Draws the slurs inside this one first, so that it passes over them. */
function drawChordSpan(context: StageContext, span: ChordSpan, barIndex: number): void {
  const region = claimSpanRegion(context, span, barIndex);
  if (!region) return;
  for (const { canvas } of region.bars) {
    const { index, spans = [] } = canvas.measured.bar;
    for (const inner of spans) {
      const isInside = inner.start.barIndex >= span.start.barIndex && inner.end.barIndex <= span.end.barIndex;
      if (isChordSpan(inner) && isInside && compareLengths(inner, span) < 0)
        drawChordSpan(context, inner, index);
    }
  }
  if (span.kind === 'slur') drawSlur(context.source, region, span);
  else drawGlissando(region, span);
}

export function drawSlurs(context: StageContext): void {
  const { index, spans = [] } = context.canvas.measured.bar;
  for (const span of spans) {
    if (isChordSpan(span)) drawChordSpan(context, span, index);
  }
}
