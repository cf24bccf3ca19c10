/**
 * Moves apart the chords of different voices that start together. VexFlow's own rule overrides written stem
 * directions, and shifts a voice by a whole notehead wherever two voices cross.
 */
import { DOWN, STEM_THICKNESS, UP } from '../units';
import { getBottomHead, getTopHead, hasFlag } from './chordLayouts';
import type { ChordLayout, HeadLayout } from './model';

/** Lets a stem pass the heads of another voice. */
const STEM_CLEARANCE = 36;
const FLAG_CLEARANCE = 122;
/** The staff positions that a stem reaches beyond its chord. */
const STEM_REACH = 7;

/** As in printed arpeggios, a beamed note may share the head of a half note or a dotted note. */
function canShareHead(upper: ChordLayout, lower: ChordLayout): boolean {
  const upperHead = getBottomHead(upper);
  const lowerHead = getTopHead(lower);
  if (upperHead.rank !== lowerHead.rank || upperHead.note.pitch !== lowerHead.note.pitch) return false;
  if (upper.direction === lower.direction || upper.headWidth !== lower.headWidth) return false;
  if (upper.chord.value < 2 || lower.chord.value < 2) return false;
  if (hasAdjacentHeads(upper, lower, 1)) return false;
  const isSameValue = upperHead.glyph === lowerHead.glyph && upper.chord.dotCount === lower.chord.dotCount;
  return isSameValue || upper.isBeamed || lower.isBeamed;
}

function hasAdjacentHeads(first: ChordLayout, second: ChordLayout, rankDistance: number): boolean {
  return first.heads.some((head) =>
    second.heads.some(({ rank }) => Math.abs(rank - head.rank) === rankDistance),
  );
}

function shareHead(upper: ChordLayout, lower: ChordLayout): void {
  const [longerHead, shorterHead] =
    upper.chord.value <= lower.chord.value
      ? [getBottomHead(upper), getTopHead(lower)]
      : [getTopHead(lower), getBottomHead(upper)];
  shorterHead.glyph = longerHead.glyph;
}

/** The smallest offset of `right` from `left` at which no heads within a second of each other overlap. */
function getHeadClearance(left: ChordLayout, right: ChordLayout): number {
  let clearance = 0;
  for (const leftHead of left.heads) {
    for (const rightHead of right.heads) {
      if (Math.abs(leftHead.rank - rightHead.rank) > 1) continue;
      clearance = Math.max(clearance, leftHead.offsetX + left.headWidth - rightHead.offsetX);
    }
  }
  return clearance;
}

function getRightmostOffset(heads: HeadLayout[]): number {
  return heads.reduce((offset, head) => Math.max(offset, head.offsetX), 0);
}

function getLeftmostOffset(heads: HeadLayout[]): number {
  return heads.reduce((offset, head) => Math.min(offset, head.offsetX), 0);
}

/** The offset that `second` needs from `first`, which has an up stem or is the higher chord. 0 for none. */
function getVoiceOffset(first: ChordLayout, second: ChordLayout): number {
  const rankGap = getTopHead(second).rank - getBottomHead(first).rank;
  if (first.direction === second.direction) {
    const clearance = getHeadClearance(first, second);
    if (clearance > 0) return clearance + STEM_CLEARANCE / 2;
    if (rankGap > STEM_REACH + 1 || !first.hasStem || !second.hasStem) return 0;
    const isFlagInside = first.direction === DOWN && hasFlag(first);
    const displacement = getRightmostOffset(first.heads) - getLeftmostOffset(second.heads);
    return displacement + STEM_CLEARANCE + (isFlagInside ? FLAG_CLEARANCE : 0);
  }
  if (rankGap > 1) return 0;
  if (canShareHead(first, second)) {
    shareHead(first, second);
    return 0;
  }
  if (rankGap === 1) return getHeadClearance(first, second) - (first.hasStem ? STEM_THICKNESS : 0);
  if (rankGap === 0 && !first.chord.dotCount) return getHeadClearance(first, second) + STEM_CLEARANCE / 2;
  if (getTopHead(first).staff > getBottomHead(second).staff) return 0;
  // The voices cross, so the stems go on the outside.
  return -Math.max(getHeadClearance(second, first), hasFlag(second) ? FLAG_CLEARANCE : STEM_CLEARANCE);
}

function isStemThroughHeads(layout: ChordLayout, other: ChordLayout): boolean {
  if (!layout.hasStem) return false;
  const topRank = getTopHead(layout).rank - (layout.direction === UP ? STEM_REACH : 0);
  const bottomRank = getBottomHead(layout).rank + (layout.direction === DOWN ? STEM_REACH : 0);
  const stemX = layout.offsetX + layout.shape.stemX - other.offsetX;
  return other.heads.some(
    ({ rank, offsetX }) =>
      rank >= topRank &&
      rank <= bottomRank &&
      stemX > offsetX &&
      stemX + STEM_THICKNESS < offsetX + other.headWidth,
  );
}

/** `requiredOffset` is 0 for chords that may share one x. */
function isOverlapping(first: ChordLayout, second: ChordLayout, requiredOffset: number): boolean {
  const distance = second.offsetX - first.offsetX;
  if (requiredOffset === 0 && distance === 0) return false;
  if (isStemThroughHeads(first, second) || isStemThroughHeads(second, first)) return true;
  const tolerance = STEM_THICKNESS + 1;
  return (
    distance < getHeadClearance(first, second) - tolerance &&
    -distance < getHeadClearance(second, first) - tolerance
  );
}

/** Sets `offsetX` of the chords. */
export function assignVoiceOffsets(layouts: ChordLayout[]): void {
  if (layouts.length < 2) return;
  const ordered = [...layouts].sort(
    (first, second) => first.direction - second.direction || getTopHead(first).rank - getTopHead(second).rank,
  );
  for (let index = 1; index < ordered.length; index++) {
    const layout = ordered[index];
    const neighbors = ordered
      .slice(0, index)
      .map((other) => ({ other, offset: getVoiceOffset(other, layout) }));
    for (const { other, offset } of neighbors) {
      if (offset > 0) layout.offsetX = Math.max(layout.offsetX, other.offsetX + offset);
      if (offset < 0) layout.offsetX = Math.min(layout.offsetX, other.offsetX + offset);
    }
    // With three or more voices, clearing one neighbour can move the chord onto another.
    while (index > 1 && neighbors.some(({ other, offset }) => isOverlapping(other, layout, offset))) {
      layout.offsetX += STEM_CLEARANCE;
    }
  }
  for (const staff of [0, 1]) {
    const staffLayouts = layouts.filter((layout) => getTopHead(layout).staff === staff);
    const leftmostOffset = Math.min(0, ...staffLayouts.map((layout) => layout.offsetX));
    for (const layout of staffLayouts) layout.offsetX -= leftmostOffset;
  }
}
