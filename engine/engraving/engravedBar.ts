import { spellPitch } from '@/engine/theory/pitch';
import type { EngravedBar, PitchPosition } from '@/types/engraving';
import type { Hand, StaffIndex } from '@/types/score';

import { type BarCanvas, getPositionY } from './draw/canvas';
import { computeBounds } from './draw/header';
import { getSystemBottom } from './draw/staves';
import { getLedgerPositions, getStaffPosition } from './staffPositions';
import { getTickX } from './tickPoints';
import { MIDDLE_POSITION, STAFF_EDGE_MARGIN, STAFF_SPACE } from './units';

/** On the staff of `hand`, or without one on the staff that needs fewer ledger lines. */
function locatePitch(
  { measured, staffTops, tickPoints }: BarCanvas,
  tick: number,
  pitch: number,
  hand?: Hand,
): PitchPosition {
  const { bar } = measured;
  const spelling = spellPitch(pitch, bar.key.fifths);
  const positions = staffTops.map((_, staff) => getStaffPosition(bar, staff as StaffIndex, tick, spelling));
  const isNearerLowerStaff =
    Math.abs(positions[1] - MIDDLE_POSITION) < Math.abs(positions[0] - MIDDLE_POSITION);
  const staff = staffTops.length === 2 && (hand ? hand === 'L' : isNearerLowerStaff) ? 1 : 0;
  return {
    x: getTickX(tickPoints, tick),
    y: getPositionY(staffTops, staff, positions[staff]),
    staff,
    ledgerLineYs: getLedgerPositions(positions[staff]).map((position) =>
      getPositionY(staffTops, staff, position),
    ),
  };
}

export function createEngravedBar(canvas: BarCanvas): EngravedBar {
  const { measured, paths, width, boxes } = canvas;
  const left = measured.bar.isRepeatStart ? -STAFF_SPACE / 2 : 0;
  const bottom = getSystemBottom(canvas.staffTops) + STAFF_EDGE_MARGIN;
  return {
    barIndex: measured.bar.index,
    width,
    bounds: computeBounds(boxes, { left, top: -STAFF_EDGE_MARGIN, right: width, bottom }),
    staffPath: paths.staff,
    barNumberPath: paths.barNumber,
    handPaths: { L: paths.L, R: paths.R },
    fingeringPaths: { L: paths.fingeringL, R: paths.fingeringR },
    noteheads: canvas.noteheads,
    elementBoxes: boxes,
    tickPoints: canvas.tickPoints,
    getPitchPosition: (tick, pitch, hand) => locatePitch(canvas, tick, pitch, hand),
    isFallback: canvas.isFallback,
  };
}
