/** Path data. Every outline runs anticlockwise, as the fonts' do, so that overlapping shapes leave no holes. */
import type { Glyph } from '@/types/engraving';

/** A path with a non-finite number cannot be drawn, so its bar falls back instead. */
export function roundCoordinate(coordinate: number): number {
  if (!Number.isFinite(coordinate)) throw new RangeError(`coordinate ${coordinate} is not finite`);
  return Math.round(coordinate);
}

export function formatGlyph(glyph: Glyph, x: number, y: number): string {
  return `M${roundCoordinate(x)} ${roundCoordinate(y)}${glyph.path}`;
}

export function formatRectangle(left: number, top: number, width: number, height: number): string {
  return `M${roundCoordinate(left)} ${roundCoordinate(top)}v${roundCoordinate(height)}h${roundCoordinate(width)}v${-roundCoordinate(height)}z`;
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
  return `M${roundCoordinate(startX)} ${roundCoordinate(startY - halfThickness)}v${thickness}L${roundCoordinate(endX)} ${roundCoordinate(endY + halfThickness)}v${-thickness}z`;
}
