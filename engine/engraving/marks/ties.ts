import { clampValue } from '@/engine/math/statistics';
import type { InkBox } from '@/types/engraving';

import { type BarCanvas, getHeadY, type Pen, type PlacedChord } from '../draw/canvas';
import { createCurveXs, drawCurve } from '../draw/curves';
import { createRegion, getRegionBoxes, type Region, type StageContext } from '../draw/region';
import { hasFlag } from '../measure/chordLayouts';
import { DOT_ADVANCE } from '../measure/dots';
import type { HeadLayout } from '../measure/model';
import { type Direction, DOWN, reverseDirection, UP } from '../units';

const HEAD_GAP = 16;
const OUTER_OFFSET = 64;
const INNER_OFFSET = 26;
const SHORTEST_TIE = 70;
/** The length of a tie whose other note is not on this system, at its start, or anywhere. */
const INCOMING_TIE_LENGTH = 170;
const LOOSE_TIE_LENGTH = 220;

interface TieEnd {
  placed: PlacedChord;
  head: HeadLayout;
  /** The x of the note's bar in the region. */
  barX: number;
}

function listTieEnds(canvas: BarCanvas, barX: number, property: 'isTieStart' | 'isTieStop'): TieEnd[] {
  const ends: TieEnd[] = [];
  canvas.chords.forEach((placed) => {
    for (const head of placed.layout.heads) {
      if (head.note[property]) ends.push({ placed, head, barX });
    }
  });
  return ends;
}

function getEndX({ placed, barX }: TieEnd): number {
  return barX + placed.x;
}

/** The nearest later note of the same pitch, preferring the same voice. */
function findTieStop(start: TieEnd, stops: TieEnd[]): TieEnd | undefined {
  const { chord } = start.placed.layout;
  const candidates = stops
    .filter((stop) => stop.head.note.pitch === start.head.note.pitch && getEndX(stop) > getEndX(start))
    .filter((stop) => stop.barX > start.barX || chord.grace || stop.placed.layout.chord.tick > chord.tick)
    .sort((first, second) => getEndX(first) - getEndX(second));
  const nearest = candidates.filter(
    ({ placed }) => placed.layout.columnIndex === candidates[0].placed.layout.columnIndex,
  );
  return nearest.find(({ placed }) => placed.voiceId === start.placed.voiceId) ?? candidates[0];
}

function getTieDirection({ placed: { layout }, head }: TieEnd): Direction {
  if (layout.side) return layout.side;
  const offsetFromMiddle = layout.heads.indexOf(head) - (layout.heads.length - 1) / 2;
  if (offsetFromMiddle === 0) return reverseDirection(layout.direction);
  return offsetFromMiddle < 0 ? UP : DOWN;
}

/** Whether the tie can start over the notehead, because no stem, dot or other head is on that side. */
function isOuterEnd({ placed: { layout }, head }: TieEnd, direction: Direction): boolean {
  const isOuterHead = head === layout.heads[direction === UP ? 0 : layout.heads.length - 1];
  return isOuterHead && !(layout.hasStem && layout.direction === direction) && !layout.chord.articulations;
}

function getStartX(end: TieEnd, isOuter: boolean, direction: Direction): number {
  const { layout } = end.placed;
  const { dotPosition, position, offsetX } = end.head;
  const isTowardsDot = dotPosition !== undefined && direction * (dotPosition - position) >= (isOuter ? 1 : 0);
  if (isTowardsDot) return getEndX(end) + layout.dotX + (layout.chord.dotCount ?? 0) * DOT_ADVANCE;
  if (isOuter) return getEndX(end) + offsetX + layout.headWidth * 0.7;
  const flagWidth =
    hasFlag(layout) && layout.direction === UP && direction === UP ? layout.headWidth * 0.6 : 0;
  const rightmostOffset = Math.max(
    ...layout.heads.map((head) => (Math.abs(head.rank - end.head.rank) <= 1 ? head.offsetX : 0)),
  );
  return getEndX(end) + rightmostOffset + layout.headWidth + flagWidth + HEAD_GAP;
}

function getStopX(end: TieEnd, isOuter: boolean): number {
  const { head, placed } = end;
  if (head.accidental) return getEndX(end) + head.accidentalX - HEAD_GAP;
  return getEndX(end) + head.offsetX + (isOuter ? placed.layout.headWidth * 0.3 : -HEAD_GAP);
}

function isObstacle({ kind }: InkBox): boolean {
  return kind === 'notehead' || kind === 'accidental' || kind === 'dot';
}

/** Shortens the tie to pass the heads, dots and accidentals that stand just beside its notes. */
function trimTie(region: Region, left: number, right: number, top: number, bottom: number): [number, number] {
  const reach = Math.min(3 * SHORTEST_TIE, (right - left) / 2);
  const obstacles = getRegionBoxes(region, left, right).filter(
    (box) => isObstacle(box) && box.top < bottom && box.bottom > top,
  );
  const trimmedLeft = Math.max(
    left,
    ...obstacles.filter((box) => box.left < left + reach / 2).map((box) => box.right + HEAD_GAP),
  );
  const trimmedRight = Math.min(
    right,
    ...obstacles.filter((box) => box.right > right - reach).map((box) => box.left - HEAD_GAP),
  );
  return trimmedRight - trimmedLeft >= SHORTEST_TIE ? [trimmedLeft, trimmedRight] : [left, right];
}

/** `start` or `stop` is absent when that note is not in the region. */
function drawTie(
  region: Region,
  start: TieEnd | undefined,
  stop: TieEnd | undefined,
  looseEndX?: number,
): void {
  const anchor = start ?? stop;
  if (!anchor) return;
  const direction = getTieDirection(anchor);
  const isOuter = (!start || isOuterEnd(start, direction)) && (!stop || isOuterEnd(stop, direction));
  const offset = direction * (isOuter ? OUTER_OFFSET : INNER_OFFSET);
  const { canvas } = region.bars[0];
  const startY = getHeadY(canvas, anchor.head) + offset;
  const endY = getHeadY(canvas, (stop ?? anchor).head) + offset;

  const fullLeft = start
    ? getStartX(start, isOuter, direction)
    : getStopX(anchor, isOuter) - INCOMING_TIE_LENGTH;
  const fullRight = stop ? getStopX(stop, isOuter) : (looseEndX ?? fullLeft + LOOSE_TIE_LENGTH);
  const bandYs = [startY, startY + direction * INNER_OFFSET];
  const [left, right] = trimTie(
    region,
    fullLeft,
    Math.max(fullRight, fullLeft + SHORTEST_TIE),
    Math.min(...bandYs),
    Math.max(...bandYs),
  );

  const length = right - left;
  const height = direction * clampValue(30 + length * 0.09, 35, isOuter ? 105 : 75);
  const pen: Pen = { layer: anchor.placed.layer, staff: anchor.head.staff, voiceId: anchor.placed.voiceId };
  drawCurve(region, pen, 'tie', {
    xs: createCurveXs(left, right, length * 0.22),
    ys: [startY, startY + height, endY + height, endY],
  });
}

/** The ties of a bar that it cannot complete alone. */
function splitTies(
  canvas: BarCanvas,
  barX: number,
): { pairs: [TieEnd, TieEnd][]; outgoing: TieEnd[]; incoming: TieEnd[] } {
  let incoming = listTieEnds(canvas, barX, 'isTieStop');
  const pairs: [TieEnd, TieEnd][] = [];
  const outgoing: TieEnd[] = [];
  for (const start of listTieEnds(canvas, barX, 'isTieStart').sort(
    (first, second) => getEndX(second) - getEndX(first),
  )) {
    const stop = findTieStop(start, incoming);
    if (stop) pairs.push([start, stop]);
    else outgoing.push(start);
    incoming = incoming.filter((end) => end !== stop);
  }
  return { pairs, outgoing, incoming };
}

/** Draws the ties across the bar line before `barIndex`. One of the two bars may be on another system. */
function drawTiesAcrossBarline(context: StageContext, barIndex: number): void {
  if (!context.claimMark(`ties ${barIndex}`)) return;
  const region = context.getRegion(barIndex - 1, barIndex);
  const before = region.firstBarIndex < barIndex ? region.bars[0] : undefined;
  const after = region.lastBarIndex === barIndex ? region.bars[region.bars.length - 1] : undefined;
  let incoming = after ? splitTies(after.canvas, after.x).incoming : [];
  for (const start of before ? splitTies(before.canvas, before.x).outgoing : []) {
    const stop = findTieStop(start, incoming);
    incoming = incoming.filter((end) => end !== stop);
    drawTie(region, start, stop, after ? undefined : region.notesRight - HEAD_GAP);
  }
  for (const stop of incoming) drawTie(region, undefined, stop);
}

export function drawTies(context: StageContext): void {
  const { canvas } = context;
  const { pairs, outgoing, incoming } = splitTies(canvas, 0);
  for (const [start, stop] of pairs) drawTie(createRegion([canvas]), start, stop);
  if (incoming.length > 0) drawTiesAcrossBarline(context, canvas.measured.bar.index);
  if (outgoing.length > 0) drawTiesAcrossBarline(context, canvas.measured.bar.index + 1);
}
