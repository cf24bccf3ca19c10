import { getDiatonicIndex, STEPS } from '@/engine/theory/pitch';
import type { Bar, BarPosition, Clef, Spelling, StaffIndex } from '@/types/score';

import { BOTTOM_POSITION } from './units';

/** The diatonic index of the note on the top line. */
export const TOP_LINE_INDEXES: Record<Clef, number> = {
  treble: 38,
  treble_8va: 45,
  treble_8vb: 31,
  alto: 32,
  tenor: 30,
  bass: 26,
  bass_8vb: 19,
  percussion: 38,
};

export function getClefAt(bar: Bar, staff: StaffIndex, tick: number): Clef {
  let clef = bar.clefs[staff];
  if (!bar.clefChanges) return clef;
  for (const change of bar.clefChanges) {
    if (change.staff === staff && change.tick <= tick) clef = change.clef;
  }
  return clef;
}

function isReached(position: BarPosition, barIndex: number, tick: number): boolean {
  return position.barIndex < barIndex || (position.barIndex === barIndex && position.tick <= tick);
}

export function getOctaveShift(bar: Bar, staff: StaffIndex, tick: number): number {
  if (!bar.spans) return 0;
  for (const span of bar.spans) {
    if (span.kind !== 'ottava' || span.staff !== staff) continue;
    if (isReached(span.start, bar.index, tick) && !isReached(span.end, bar.index, tick)) {
      return span.octaveShift;
    }
  }
  return 0;
}

/** The diatonic index at which a note is written, under the ottava in force at `tick`. */
export function getWrittenIndex(bar: Bar, staff: StaffIndex, tick: number, spelling: Spelling): number {
  return getDiatonicIndex(spelling) - STEPS.length * getOctaveShift(bar, staff, tick);
}

/** Half spaces below the top line, under the clef and ottava in force at `tick`. */
export function getStaffPosition(bar: Bar, staff: StaffIndex, tick: number, spelling: Spelling): number {
  return TOP_LINE_INDEXES[getClefAt(bar, staff, tick)] - getWrittenIndex(bar, staff, tick, spelling);
}

export function needsLedgerLines(position: number): boolean {
  return position <= -2 || position >= BOTTOM_POSITION + 2;
}

export function getLedgerPositions(position: number): number[] {
  const positions: number[] = [];
  for (let line = -2; line >= position; line -= 2) positions.push(line);
  for (let line = BOTTOM_POSITION + 2; line <= position; line += 2) positions.push(line);
  return positions;
}
