import { SIGN_GLYPHS } from '@/assets/generated/markGlyphs';
import type { Bounds, EngravedHeader } from '@/types/engraving';
import type { Clef } from '@/types/score';

import { shapeText } from '../glyphRuns';
import { STAFF_EDGE_MARGIN } from '../units';
import { createGlyphBox, getPositionY } from './canvas';
import { formatGlyph } from './shapes';
import { formatBarline, formatStaffLines, getSystemBottom } from './staves';
import { appendClefs, appendKey, createSignatureRun, type SignatureRun } from '../measure/signatures';

const BRACE_WIDTH = 115;
const BRACE_GAP = 25;
const END_GAP = 25;
const BAR_NUMBER_BASELINE = -190;

export function computeBounds(boxes: readonly Bounds[], initial: Bounds): Bounds {
  let { left, top, right, bottom } = initial;
  for (const box of boxes) {
    if (box.left < left) left = box.left;
    if (box.top < top) top = box.top;
    if (box.right > right) right = box.right;
    if (box.bottom > bottom) bottom = box.bottom;
  }
  return { left: Math.floor(left), top: Math.floor(top), right: Math.ceil(right), bottom: Math.ceil(bottom) };
}

/** The font's brace, stretched to `height`. The numbers of its path alternate between x and y. */
function formatBrace(height: number): string {
  const { path, right, top } = SIGN_GLYPHS.brace;
  const scales = [BRACE_WIDTH / right, height / -top];
  let index = 0;
  return `M0 ${height}${path.replace(/ ?(-?\d+)/g, (_, value) => ` ${(value * scales[index++ % 2]).toFixed(1)}`)}`;
}

function getStaffLeft(staffCount: number): number {
  return staffCount === 2 ? BRACE_WIDTH + BRACE_GAP : 0;
}

function createHeaderRun(clefs: Clef[], fifths: number): SignatureRun {
  const run = createSignatureRun();
  appendClefs(run, clefs, false);
  appendKey(run, clefs, fifths);
  return run;
}

export function getHeaderWidth(clefs: Clef[], fifths: number): number {
  return getStaffLeft(clefs.length) + createHeaderRun(clefs, fifths).width + END_GAP;
}

export function engraveHeader(
  clefs: Clef[],
  fifths: number,
  staffTops: number[],
  barNumber?: number,
): EngravedHeader {
  const staffLeft = getStaffLeft(clefs.length);
  const width = getHeaderWidth(clefs, fifths);
  const bottom = getSystemBottom(staffTops);
  const glyphs = createHeaderRun(clefs, fifths).glyphs.map(({ kind, glyph, staff, position, x }) => ({
    kind,
    glyph,
    x: staffLeft + x,
    y: getPositionY(staffTops, staff, position),
  }));
  if (barNumber !== undefined) {
    const glyph = shapeText(String(barNumber), 'barNumber');
    glyphs.push({ kind: 'barNumber', glyph, x: staffLeft, y: BAR_NUMBER_BASELINE });
  }

  let path = formatStaffLines(staffTops, staffLeft, width - staffLeft);
  if (clefs.length === 2) path += formatBrace(bottom) + formatBarline(staffTops, staffLeft);
  for (const { glyph, x, y } of glyphs) path += formatGlyph(glyph, x, y);
  const boxes = glyphs.map(({ kind, glyph, x, y }) => createGlyphBox({}, kind, glyph, x, y));
  return {
    width,
    path,
    bounds: computeBounds(boxes, {
      left: 0,
      top: -STAFF_EDGE_MARGIN,
      right: width,
      bottom: bottom + STAFF_EDGE_MARGIN,
    }),
  };
}
