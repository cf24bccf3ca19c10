/** Path data. Every outline runs anticlockwise, as the fonts' do, so that overlapping shapes leave no holes. */
import type { Glyph } from '@/types/engraving';

const { round } = Math;

export function formatGlyph(glyph: Glyph, x: number, y: number): string {
  return `M${round(x)} ${round(y)}${glyph.path}`;
}

export function formatRectangle(left: number, top: number, width: number, height: number): string {
  return `M${round(left)} ${round(top)}v${round(height)}h${round(width)}v${-round(height)}z`;
}

/** A line from left to right with vertical ends. `startY` and `endY` are on its centre line. */
export function formatBand(
  startX: number,
  startY: number,
  endX: number,
  endY: number,
  thickness: number,
): string {
  const halfThickness = thickness / 2;
  return `M${round(startX)} ${round(startY - halfThickness)}v${thickness}L${round(endX)} ${round(endY + halfThickness)}v${-thickness}z`;
}
