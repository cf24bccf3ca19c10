import type { ElementBox, ElementKind, EngravingOptions, Glyph } from '@/types/engraving';
import type { BarRange } from '@/types/score';

import type { BarSource } from '../barSource';
import {
  type BarCanvas,
  createGlyphBox,
  drawGlyph,
  drawRectangle,
  drawSegment,
  type DrawTarget,
  getSegmentY,
  type Segment,
} from './canvas';

/** Consecutive bars of one system, with x = 0 at the left edge of the first. Each bar keeps its own elements. */
export interface Region extends BarRange {
  bars: { canvas: BarCanvas; x: number }[];
  staffTops: number[];
  /** The ends of the space for notes. */
  notesLeft: number;
  notesRight: number;
}

/** The argument of each drawing stage. */
export interface StageContext {
  canvas: BarCanvas;
  source: BarSource;
  /** The bars of the system. */
  range: BarRange;
  isScrolling: boolean;
  options: EngravingOptions;
  /** The bars of the system that lie within the indexes, with every earlier stage drawn. */
  getRegion(firstBarIndex: number, lastBarIndex: number): Region;
  /** True only the first time: the bar that first reaches a mark draws it in every bar that it touches. */
  claimMark(key: string): boolean;
}

export function createRegion(canvases: BarCanvas[]): Region {
  let nextX = 0;
  const bars = canvases.map((canvas) => {
    const x = nextX;
    nextX += canvas.width;
    return { canvas, x };
  });
  const last = bars[bars.length - 1];
  return {
    firstBarIndex: canvases[0].measured.bar.index,
    lastBarIndex: last.canvas.measured.bar.index,
    bars,
    staffTops: last.canvas.staffTops,
    notesLeft: canvases[0].frame.leadingWidth,
    notesRight: last.x + last.canvas.notesRight,
  };
}

export function findRegionBar(region: Region, barIndex: number): Region['bars'][number] | undefined {
  return region.bars[barIndex - region.firstBarIndex];
}

function shiftBox({ kind, source, left, top, right, bottom }: ElementBox, offsetX: number): ElementBox {
  return { kind, source, left: left + offsetX, top, right: right + offsetX, bottom };
}

/** The boxes that overlap `left` to `right`, in the region's coordinates. */
export function getRegionBoxes(region: Region, left: number, right: number): ElementBox[] {
  const boxes: ElementBox[] = [];
  for (const { canvas, x } of region.bars) {
    if (x >= right + canvas.width || x + 2 * canvas.width <= left) continue;
    for (const box of canvas.boxes) {
      if (box.right + x > left && box.left + x < right) boxes.push(x === 0 ? box : shiftBox(box, x));
    }
  }
  return boxes;
}

function getBarAtX(region: Region, x: number): Region['bars'][number] {
  return region.bars.find((bar) => x < bar.x + bar.canvas.width) ?? region.bars[region.bars.length - 1];
}

/** Calls `visit` with the part of `left` to `right` that each bar holds. The outer bars hold any overhang. */
export function forEachRegionPart(
  region: Region,
  left: number,
  right: number,
  visit: (canvas: BarCanvas, barX: number, partLeft: number, partRight: number) => void,
): void {
  region.bars.forEach(({ canvas, x }, index) => {
    const partLeft = index === 0 ? left : Math.max(left, x);
    const partRight = index === region.bars.length - 1 ? right : Math.min(right, x + canvas.width);
    if (partLeft < partRight) visit(canvas, x, partLeft, partRight);
  });
}

/** Draws in `ownerBar`, by default the bar at `x`. Other bars that the glyph reaches record it as an obstacle. */
export function drawRegionGlyph(
  region: Region,
  target: DrawTarget,
  kind: ElementKind,
  glyph: Glyph,
  x: number,
  y: number,
  ownerBar: Region['bars'][number] = getBarAtX(region, x),
): void {
  drawGlyph(ownerBar.canvas, target, kind, glyph, x - ownerBar.x, y);
  if (region.bars.length === 1) return;
  const box = createGlyphBox(target, kind, glyph, x, y);
  forEachRegionPart(region, box.left, box.right, (canvas, barX, left, right) => {
    if (canvas !== ownerBar.canvas) canvas.boxes.push({ ...box, left: left - barX, right: right - barX });
  });
}

export function drawRegionSegment(
  region: Region,
  target: DrawTarget,
  kind: ElementKind,
  segment: Segment,
  thickness: number,
): void {
  forEachRegionPart(region, segment.startX, segment.endX, (canvas, barX, left, right) => {
    const startY = getSegmentY(segment, left);
    const endY = getSegmentY(segment, right);
    drawSegment(canvas, target, kind, { startX: left - barX, startY, endX: right - barX, endY }, thickness);
  });
}

export function drawRegionRectangle(
  region: Region,
  target: DrawTarget,
  kind: ElementKind,
  left: number,
  top: number,
  width: number,
  height: number,
): void {
  forEachRegionPart(region, left, left + width, (canvas, barX, partLeft, partRight) => {
    drawRectangle(canvas, target, kind, partLeft - barX, top, partRight - partLeft, height);
  });
}
