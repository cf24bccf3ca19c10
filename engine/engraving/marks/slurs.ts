import type { InkBox } from '@/types/engraving';
import type { ChordPosition, ChordSpan, Span } from '@/types/score';

import type { BarSource } from '../barSource';
import { getCenterX, getHeadY, getOuterY, getStaffEdgeY, type Pen, type PlacedChord } from '../draw/canvas';
import { drawCurve, findCrossedSymbols } from '../draw/curves';
import {
  drawRegionSegment,
  findRegionBar,
  getRegionBoxes,
  type Region,
  type StageContext,
} from '../draw/region';
import type { ChordLayout } from '../measure/model';
import { type Direction, DOWN, LINE_THICKNESS, STEM_THICKNESS, UP } from '../units';
import { fitSlur } from './slurFit';
import { claimSpanRegion } from './spanRegions';

const NOTE_GAP = 42;
const SHORTEST_SLUR = 90;
/** How far beyond the staff a slur is when it leaves or enters a system. */
const BREAK_DISTANCE = 90;
const GLISSANDO_GAP = 40;

interface SlurEnd {
  placed: PlacedChord;
  barX: number;
}

interface Point {
  x: number;
  y: number;
}

function isAtPosition(layout: ChordLayout, { voiceId, chordIndex }: ChordPosition): boolean {
  return layout.voiceId === voiceId && layout.chordIndex === chordIndex;
}

function findSlurEnd(region: Region, position: ChordPosition): SlurEnd | undefined {
  const bar = findRegionBar(region, position.barIndex);
  const layout = bar?.canvas.measured.chords.find((candidate) => isAtPosition(candidate, position));
  const placed = layout && bar?.canvas.chords.get(layout);
  return bar && placed && { placed, barX: bar.x };
}

/** The slur's chords in its first and last bar, which are the same whichever system is being drawn. */
function listSlurChords(source: BarSource, { start, end }: ChordSpan): ChordLayout[] {
  const barIndexes = [...new Set([start.barIndex, end.barIndex])].filter((barIndex) =>
    source.findBar(barIndex),
  );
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
  const isGraceSlur = chords[0]?.chord.grace !== undefined && chords.length === 2;
  if (isGraceSlur) return chords[0].direction === UP ? DOWN : UP;
  if (span.placement) return span.placement === 'above' ? UP : DOWN;
  const sharingChords = chords.filter((layout) => layout.side);
  const side = 2 * sharingChords.length >= chords.length ? sharingChords[0]?.side : undefined;
  return side ?? (chords.length > 0 && chords.every((layout) => layout.direction === UP) ? DOWN : UP);
}

/** `inward` is 1 at the start of the slur and -1 at its end. */
function getAnchor(
  region: Region,
  { placed, barX }: SlurEnd,
  other: SlurEnd | undefined,
  direction: Direction,
  inward: number,
): Point {
  const { layout } = placed;
  const y = getOuterY(placed, direction) + direction * NOTE_GAP;
  if (!layout.hasStem || layout.direction !== direction) {
    const isTied = layout.heads.some(({ note }) => (inward > 0 ? note.isTieStart : note.isTieStop));
    return {
      x: barX + getCenterX(placed) + (isTied ? 0 : inward * 12),
      y: y + (isTied ? direction * NOTE_GAP : 0),
    };
  }
  const stemX = barX + placed.stemX + STEM_THICKNESS / 2;
  const isStemFree =
    !layout.isBeamed && !layout.chord.articulations && (inward < 0 || layout.chord.value < 8);
  const isAfterGrace =
    inward < 0 &&
    other?.placed.layout.chord.grace !== undefined &&
    other.placed.layout.columnIndex === layout.columnIndex;
  if (!other || !(isStemFree || isAfterGrace)) return { x: stemX, y };

  // Beside a free stem, the end slides towards the notehead to come level with the other end.
  const outerHead = layout.heads[direction === UP ? 0 : layout.heads.length - 1];
  const headDistance = direction * getHeadY(region.bars[0].canvas, outerHead) + 2 * NOTE_GAP;
  const otherDistance = direction * getOuterY(other.placed, direction) + NOTE_GAP;
  const distance = Math.max(headDistance, Math.min(direction * y, otherDistance));
  return { x: stemX + (distance < direction * y ? inward * NOTE_GAP * 0.75 : 0), y: direction * distance };
}

/** Where a slur meets the edge of the system: just outside the staff, or level with the nearest note. */
function getBreakAnchor(region: Region, x: number, nearest: PlacedChord, direction: Direction): Point {
  const staffDistance =
    direction * getStaffEdgeY(region.staffTops, nearest.staff, direction) + BREAK_DISTANCE;
  return {
    x,
    y: direction * Math.max(staffDistance, direction * getOuterY(nearest, direction) + BREAK_DISTANCE),
  };
}

function findVoiceChord(region: Region, voiceId: number, isLast: boolean): PlacedChord | undefined {
  const { canvas } = region.bars[isLast ? region.bars.length - 1 : 0];
  return [...canvas.chords.values()].filter((placed) => placed.voiceId === voiceId).at(isLast ? -1 : 0);
}

function drawSlur(source: BarSource, region: Region, span: ChordSpan): void {
  const start = findSlurEnd(region, span.start);
  const end = findSlurEnd(region, span.end);
  const isEndHidden =
    (!start && findRegionBar(region, span.start.barIndex)) ||
    (!end && findRegionBar(region, span.end.barIndex));
  const first = start?.placed ?? findVoiceChord(region, span.end.voiceId, false) ?? end?.placed;
  const last = end?.placed ?? findVoiceChord(region, span.start.voiceId, true) ?? first;
  if (isEndHidden || !first || !last || (start && start.placed === end?.placed)) return;

  const chords = listSlurChords(source, span);
  const direction = getSlurDirection(span, chords);
  const from = start
    ? getAnchor(region, start, end, direction, 1)
    : getBreakAnchor(region, region.notesLeft - NOTE_GAP, first, direction);
  const to = end
    ? getAnchor(region, end, start, direction, -1)
    : getBreakAnchor(region, region.notesRight - NOTE_GAP / 2, last, direction);
  const baseline = {
    startX: from.x,
    startY: from.y,
    endX: Math.max(to.x, from.x + SHORTEST_SLUR),
    endY: to.y,
  };

  const isGraceSlur = first.layout.chord.grace !== undefined && chords.length === 2;
  const isCrossStaff =
    first.staff !== last.staff ||
    chords.some(({ heads }) => heads.some(({ staff }) => staff !== first.staff));
  const regionBoxes = getRegionBoxes(region, baseline.startX, baseline.endX);
  const boxes = regionBoxes.filter(({ kind, source: owner }) => {
    if (kind === 'ledgerLine' || (isGraceSlur && kind !== 'notehead' && kind !== 'accidental')) return false;
    if (owner === first || owner === last) return kind !== 'stem' && kind !== 'beam';
    if (owner.voiceId === first.voiceId) return true;
    // A slur may cross the stem of another voice.
    return kind !== 'stem' && (isCrossStaff || owner.staff === first.staff);
  });
  const isRequired = ({ kind, source: owner }: InkBox): boolean =>
    !isGraceSlur &&
    owner.voiceId === first.voiceId &&
    kind !== 'slur' &&
    kind !== 'rest' &&
    kind !== 'tuplet';
  const pen: Pen = {
    layer: first.layer,
    staff: isCrossStaff ? undefined : first.staff,
    voiceId: first.voiceId,
  };
  const curve = fitSlur(baseline, direction, boxes, isRequired);
  drawCurve(region, pen, 'slur', curve, findCrossedSymbols(curve, regionBoxes));
}

function drawGlissando(region: Region, span: ChordSpan): void {
  const start = findSlurEnd(region, span.start);
  const end = findSlurEnd(region, span.end);
  const startHead = (start ?? end)?.placed.layout.heads[0];
  const endHead = (end ?? start)?.placed.layout.heads[0];
  const placed = (start ?? end)?.placed;
  if (!placed || !startHead || !endHead) return;
  const { canvas } = region.bars[0];
  const startX = start
    ? start.barX + start.placed.x + start.placed.layout.headWidth + GLISSANDO_GAP
    : region.notesLeft;
  const endX = end ? end.barX + end.placed.x + endHead.accidentalX - GLISSANDO_GAP : region.notesRight;
  const segment = { startX, startY: getHeadY(canvas, startHead), endX, endY: getHeadY(canvas, endHead) };
  drawRegionSegment(
    region,
    { layer: placed.layer, staff: placed.staff },
    'glissando',
    segment,
    LINE_THICKNESS + 3,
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
