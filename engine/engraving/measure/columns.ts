import { SMALL_CLEF_GLYPHS } from '@/assets/generated/noteGlyphs';
import { getOrCreate } from '@/engine/collections/getOrCreate';
import type { Bar } from '@/types/score';

import { getFlagGlyph } from '../noteGlyphs';
import { needsLedgerLines } from '../staffPositions';
import { LEDGER_EXTENSION } from '../units';
import { type AccidentalState, assignAccidentals, stackAccidentals } from './accidentals';
import { hasFlag } from './chordLayouts';
import { assignDots, DOT_ADVANCE, DOT_GAP } from './dots';
import type { ChordLayout, Column } from './model';
import { assignVoiceOffsets } from './voiceOffsets';
import type { ShapeCache } from '../vexflow/shapeCache';

const GRACE_GAP = 42;
const CLEF_GAP = 55;
const ARPEGGIO_WIDTH = 85;
/** The rest of a ledger line may reach into the gap between columns. */
const LEDGER_OVERHANG = LEDGER_EXTENSION * 0.75;

type Extents = Pick<Column, 'leftExtents' | 'rightExtents'>;

function createExtents(): Extents {
  return { leftExtents: [-Infinity, -Infinity], rightExtents: [-Infinity, -Infinity] };
}

function createColumn(tick: number): Column {
  const { leftExtents, rightExtents } = createExtents();
  return { tick, chords: [], clefs: [], arpeggios: [], leftExtents, rightExtents };
}

function extendByChord({ leftExtents, rightExtents }: Extents, layout: ChordLayout): void {
  const { chord, heads, headWidth, offsetX } = layout;
  if (chord.isBarRest) return;
  let right = headWidth;
  if (chord.dotCount)
    right = (layout.dotX || headWidth + DOT_GAP) + chord.dotCount * DOT_ADVANCE - DOT_GAP / 2;
  if (hasFlag(layout)) {
    right = Math.max(
      right,
      layout.shape.stemX + getFlagGlyph(chord.value, layout.direction, layout.isSmall).right,
    );
  }
  if (heads.length === 0) {
    leftExtents[chord.staff] = Math.max(leftExtents[chord.staff], 0);
    rightExtents[chord.staff] = Math.max(rightExtents[chord.staff], right);
  }
  for (const head of heads) {
    const overhang = needsLedgerLines(head.position) ? LEDGER_OVERHANG : 0;
    const headLeft = head.accidental ? head.accidentalX : head.offsetX - overhang;
    const headRight = Math.max(right, head.offsetX + headWidth + overhang);
    leftExtents[head.staff] = Math.max(leftExtents[head.staff], -offsetX - headLeft);
    rightExtents[head.staff] = Math.max(rightExtents[head.staff], offsetX + headRight);
  }
}

/** Arranges chords that are drawn at one x, and adds their widths to `extents`. */
function arrangeChords(layouts: ChordLayout[], extents: Extents, shapes: ShapeCache): void {
  const noteLayouts = layouts.filter((layout) => layout.heads.length > 0);
  assignVoiceOffsets(noteLayouts);
  stackAccidentals(noteLayouts, shapes);
  assignDots(noteLayouts, shapes);
  for (const layout of layouts) extendByChord(extents, layout);
}

/** Groups grace chords by their distance from the principal chord, nearest first. */
function groupGraceSlots(graces: ChordLayout[]): ChordLayout[][] {
  const slots: ChordLayout[][] = [];
  let slotIndex = 0;
  for (let index = graces.length - 1; index >= 0; index--) {
    slotIndex = graces[index + 1]?.voiceId === graces[index].voiceId ? slotIndex + 1 : 0;
    (slots[slotIndex] ??= []).push(graces[index]);
  }
  return slots;
}

function prependGraceSlot(column: Column, slot: ChordLayout[], shapes: ShapeCache): void {
  const extents = createExtents();
  arrangeChords(slot, extents, shapes);
  const staves = [0, 1].filter((staff) => extents.rightExtents[staff] > -Infinity);
  const earlierLeft = column.chords.reduce(
    (left, { chord, offsetX, voiceId }) =>
      chord.grace && voiceId === slot[0].voiceId ? Math.max(left, -offsetX) : left,
    0,
  );
  const distances = staves.map(
    (staff) => Math.max(earlierLeft, column.leftExtents[staff]) + extents.rightExtents[staff],
  );
  const distance = Math.max(0, ...distances) + GRACE_GAP;
  for (const layout of slot) layout.offsetX -= distance;
  for (const staff of staves) {
    column.leftExtents[staff] = distance + extents.leftExtents[staff];
    column.rightExtents[staff] = Math.max(0, column.rightExtents[staff]);
  }
}

/** One sign per hand. */
function prependArpeggios(column: Column, layouts: ChordLayout[]): void {
  for (const hand of ['R', 'L'] as const) {
    const heads = layouts.filter((layout) => layout.hand === hand).flatMap((layout) => layout.heads);
    if (heads.length === 0) continue;
    const extent = Math.max(...heads.map(({ staff }) => column.leftExtents[staff])) + ARPEGGIO_WIDTH;
    for (const { staff } of heads) column.leftExtents[staff] = extent;
    column.arpeggios.push({
      heads: heads.sort((first, second) => first.rank - second.rank),
      hand,
      offsetX: -extent,
    });
  }
}

function arrangeColumn(bar: Bar, column: Column, accidentalState: AccidentalState, shapes: ShapeCache): void {
  const principals = column.chords.filter(({ chord }) => !chord.grace);
  const hasGraces = principals.length < column.chords.length;
  const graceSlots = hasGraces ? groupGraceSlots(column.chords.filter(({ chord }) => chord.grace)) : [];
  for (let index = graceSlots.length - 1; index >= 0; index--) {
    assignAccidentals(bar, graceSlots[index], accidentalState);
  }
  assignAccidentals(bar, principals, accidentalState);

  arrangeChords(principals, column, shapes);
  const arpeggiated = principals.filter(({ chord }) => chord.isArpeggiated);
  if (arpeggiated.length > 0) prependArpeggios(column, arpeggiated);
  for (const slot of graceSlots) prependGraceSlot(column, slot, shapes);
  for (const clef of column.clefs) {
    const { staff } = clef.change;
    column.leftExtents[staff] =
      Math.max(0, column.leftExtents[staff]) + CLEF_GAP + SMALL_CLEF_GLYPHS[clef.change.clef].right;
    column.rightExtents[staff] = Math.max(0, column.rightExtents[staff]);
    clef.offsetX = -column.leftExtents[staff];
  }
}

/** The columns of a bar in ascending tick. There is always one at tick 0. */
export function createColumns(bar: Bar, layouts: ChordLayout[], shapes: ShapeCache): Column[] {
  const columnsByTick = new Map<number, Column>();
  function getColumn(tick: number): Column {
    return getOrCreate(columnsByTick, tick, createColumn);
  }

  getColumn(0);
  for (const layout of layouts) getColumn(layout.chord.tick).chords.push(layout);
  for (const change of bar.clefChanges ?? []) getColumn(change.tick).clefs.push({ change, offsetX: 0 });

  const columns = [...columnsByTick.values()].sort((first, second) => first.tick - second.tick);
  const accidentalState: AccidentalState = new Map();
  columns.forEach((column, columnIndex) => {
    for (const layout of column.chords) layout.columnIndex = columnIndex;
    arrangeColumn(bar, column, accidentalState, shapes);
  });
  return columns;
}
