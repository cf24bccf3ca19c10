import type {
  ElementBox,
  ElementKind,
  ElementSource,
  EngravedNotehead,
  Glyph,
  TickPoint,
} from '@/types/engraving';
import type { Hand, StaffIndex } from '@/types/score';

import type { BarFrame } from '../measure/barFrame';
import { getBottomHead, getTopHead } from '../measure/chordLayouts';
import type { ChordLayout, HeadLayout, MeasuredBar } from '../measure/model';
import { getSpringLength } from '../measure/springs';
import { type Direction, NOTEHEAD_HALF_WIDTH, POSITION_HEIGHT, STAFF_HEIGHT, UP } from '../units';
import { formatBand, formatGlyph, formatRectangle } from './shapes';

/** A sloped line is recorded as boxes of about this width. */
export const SLICE_WIDTH = 110;
/** A flatter line needs fewer boxes: at most one for each rise of this height. */
const SLICE_RISE = 20;

export type Layer = 'staff' | 'barNumber' | Hand | `fingering${Hand}`;

/** The path that receives a shape, and the source of its boxes. */
export interface DrawTarget extends ElementSource {
  layer: Layer;
}

export interface PositionedChord extends DrawTarget {
  layout: ChordLayout;
  staff: StaffIndex;
  /** The left edge of the noteheads or the rest. */
  x: number;
  /** The left edge of the stem. */
  stemX: number;
  stemTipY: number;
  /** The vertical extent of the heads, stem and articulations drawn so far. */
  top: number;
  bottom: number;
}

/** A bar that is being drawn, with x = 0 at its left edge. */
export interface BarCanvas {
  measured: MeasuredBar;
  frame: BarFrame;
  width: number;
  staffTops: number[];
  columnXs: number[];
  /** The right end of the space for notes. */
  notesRight: number;
  tickPoints: TickPoint[];
  chords: Map<ChordLayout, PositionedChord>;
  paths: Record<Layer, string>;
  noteheads: EngravedNotehead[];
  boxes: ElementBox[];
  /** How much further apart the staves would need to be for everything between them to fit. */
  missingGap: number;
  isFallback: boolean;
}

export function getPositionY(staffTops: number[], staff: StaffIndex, position: number): number {
  return staffTops[staff] + position * POSITION_HEIGHT;
}

export function getHeadY(canvas: BarCanvas, head: HeadLayout): number {
  return canvas.staffTops[head.staff] + head.position * POSITION_HEIGHT;
}

export function getStaffEdgeY(staffTops: number[], staff: StaffIndex, direction: Direction): number {
  return staffTops[staff] + (direction === UP ? 0 : STAFF_HEIGHT);
}

export function getOuterHead(layout: ChordLayout, direction: Direction): HeadLayout {
  return direction === UP ? getTopHead(layout) : getBottomHead(layout);
}

export function getOuterY(positioned: PositionedChord, direction: Direction): number {
  return direction === UP ? positioned.top : positioned.bottom;
}

export function getCenterX(positioned: PositionedChord): number {
  return positioned.x + positioned.layout.headWidth / 2;
}

export function extendChord(positioned: PositionedChord, y: number): void {
  if (y < positioned.top) positioned.top = y;
  if (y > positioned.bottom) positioned.bottom = y;
}

export function createCanvas(
  measured: MeasuredBar,
  frame: BarFrame,
  staffTops: number[],
  stretch: number,
  width: number,
): BarCanvas {
  const { bar, columns, springs } = measured;
  let columnX = frame.leadingWidth;
  const columnXs = columns.map((_, index) => (columnX += getSpringLength(springs[index], stretch)));

  const tickPoints: TickPoint[] = [];
  columns.forEach(({ tick }, index) => {
    if (tick < bar.durationTicks) tickPoints.push({ tick, x: columnXs[index] + NOTEHEAD_HALF_WIDTH });
  });
  tickPoints.push({ tick: bar.durationTicks, x: width });

  const chords = new Map<ChordLayout, PositionedChord>();
  for (const layout of measured.chords) {
    const x = columnXs[layout.columnIndex] + layout.offsetX;
    chords.set(layout, {
      layout,
      layer: layout.hand,
      staff: layout.heads[0]?.staff ?? layout.chord.staff,
      voiceId: layout.voiceId,
      x,
      stemX: x + layout.shape.stemX,
      stemTipY: 0,
      top: Infinity,
      bottom: -Infinity,
    });
  }

  return {
    measured,
    frame,
    width,
    staffTops,
    columnXs,
    notesRight: width - frame.trailingWidth,
    tickPoints,
    chords,
    paths: { staff: '', barNumber: '', L: '', R: '', fingeringL: '', fingeringR: '' },
    noteheads: [],
    boxes: [],
    missingGap: 0,
    isFallback: measured.isFallback,
  };
}

export function getPositionedChord(canvas: BarCanvas, layout: ChordLayout): PositionedChord {
  const positioned = canvas.chords.get(layout);
  if (!positioned)
    throw new RangeError(`chord at tick ${layout.chord.tick} is not in bar ${canvas.measured.bar.index}`);
  return positioned;
}

export function createGlyphBox(
  source: ElementSource,
  kind: ElementKind,
  glyph: Glyph,
  x: number,
  y: number,
): ElementBox {
  return {
    kind,
    source,
    left: x + glyph.left,
    top: y + glyph.top,
    right: x + glyph.right,
    bottom: y + glyph.bottom,
  };
}

export function drawGlyph(
  canvas: BarCanvas,
  target: DrawTarget,
  kind: ElementKind,
  glyph: Glyph,
  x: number,
  y: number,
): void {
  canvas.paths[target.layer] += formatGlyph(glyph, x, y);
  canvas.boxes.push(createGlyphBox(target, kind, glyph, x, y));
}

export function drawRectangle(
  canvas: BarCanvas,
  target: DrawTarget,
  kind: ElementKind,
  left: number,
  top: number,
  width: number,
  height: number,
): void {
  canvas.paths[target.layer] += formatRectangle(left, top, width, height);
  canvas.boxes.push({ kind, source: target, left, top, right: left + width, bottom: top + height });
}

/** The centre line of a straight stroke, from left to right. */
export interface Segment {
  startX: number;
  startY: number;
  endX: number;
  endY: number;
}

export function getSegmentY({ startX, startY, endX, endY }: Segment, x: number): number {
  return endX === startX ? startY : startY + ((endY - startY) * (x - startX)) / (endX - startX);
}

export function drawSegment(
  canvas: BarCanvas,
  target: DrawTarget,
  kind: ElementKind,
  segment: Segment,
  thickness: number,
): void {
  const { startX, startY, endX, endY } = segment;
  canvas.paths[target.layer] += formatBand(startX, startY, endX, endY, thickness);
  const sliceCount = Math.max(
    1,
    Math.ceil(Math.min((endX - startX) / SLICE_WIDTH, Math.abs(endY - startY) / SLICE_RISE)),
  );
  const sliceWidth = (endX - startX) / sliceCount;
  const sliceRise = (endY - startY) / sliceCount;
  for (let index = 0; index < sliceCount; index++) {
    const left = startX + index * sliceWidth;
    const y = startY + index * sliceRise;
    const top = Math.min(y, y + sliceRise) - thickness / 2;
    canvas.boxes.push({
      kind,
      source: target,
      left,
      top,
      right: left + sliceWidth,
      bottom: top + Math.abs(sliceRise) + thickness,
    });
  }
}
