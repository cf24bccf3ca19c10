/** Approximations that read a bar's notes once, for decisions that concern many bars. */
import { clampValue } from '@/engine/math/statistics';
import { getKeyAlter } from '@/engine/theory/pitch';
import type { Bar, Chord } from '@/types/score';

import { getStaffPosition } from '../staffPositions';
import { BOTTOM_POSITION, POSITION_HEIGHT } from '../units';
import { BAR_START_SPACE, getDurationSpace } from './springs';

const HEAD_WIDTH = 160;
const ACCIDENTAL_WIDTH = 105;
const GRACE_WIDTH = 150;
const CLEF_WIDTH = 200;

const MINIMUM_STAFF_GAP = 600;
const MAXIMUM_ESTIMATED_GAP = 1200;
const STEM_POSITIONS = 6;
const INK_CLEARANCE = 170;
const DYNAMIC_HEIGHT = 200;

function hasAccidental({ notes }: Chord, fifths: number): boolean {
  for (const { spelling, accidental } of notes) {
    if (accidental || spelling.alter !== getKeyAlter(spelling.step, fifths)) return true;
  }
  return false;
}

/** The width of the bar's notes at their natural spacing. */
export function estimateBarWidth(bar: Bar): number {
  const extraWidthsByTick = new Map<number, number>([[0, 0]]);
  let width = BAR_START_SPACE + (bar.clefChanges?.length ?? 0) * CLEF_WIDTH;
  for (const voice of bar.voices) {
    for (const chord of voice.chords) {
      if (chord.isHidden) continue;
      if (chord.grace) width += GRACE_WIDTH;
      if (extraWidthsByTick.get(chord.tick)) continue;
      extraWidthsByTick.set(chord.tick, hasAccidental(chord, bar.key.fifths) ? ACCIDENTAL_WIDTH : 0);
    }
  }
  const ticks = Float64Array.from(extraWidthsByTick.keys()).sort();
  for (let index = 0; index < ticks.length; index++) {
    const nextTick = ticks[index + 1] ?? bar.durationTicks;
    const inkWidth = HEAD_WIDTH + (extraWidthsByTick.get(nextTick) ?? 0);
    width += Math.max(inkWidth, getDurationSpace(Math.max(0, nextTick - ticks[index])) || 0);
  }
  return width;
}

function estimateBarGap(bar: Bar): number {
  // The positions by which each staff's notes reach into the gap.
  const overhangs = [0, 0];
  for (const voice of bar.voices) {
    for (const { notes, staff, tick, stem, isHidden } of voice.chords) {
      const note = staff === 0 ? notes[0] : notes[notes.length - 1];
      if (!note || isHidden || note.staff !== undefined) continue;
      const position = getStaffPosition(bar, staff, tick, note.spelling);
      const hasInwardStem = stem ? stem === (staff === 0 ? 'down' : 'up') : bar.voices.length > 2;
      const overhang =
        (staff === 0 ? position - BOTTOM_POSITION : -position) + (hasInwardStem ? STEM_POSITIONS : 1);
      if (overhang > overhangs[staff]) overhangs[staff] = overhang;
    }
  }
  const hasDynamics =
    bar.marks?.some(({ kind }) => kind !== 'tempo') ||
    bar.spans?.some(({ kind }) => kind === 'crescendo' || kind === 'diminuendo');
  return (overhangs[0] + overhangs[1]) * POSITION_HEIGHT + INK_CLEARANCE + (hasDynamics ? DYNAMIC_HEIGHT : 0);
}

/** The distance between the staves that leaves room for the notes and dynamics of `bars`. */
export function estimateStaffGap(bars: readonly Bar[]): number {
  return clampValue(Math.max(...bars.map(estimateBarGap)), MINIMUM_STAFF_GAP, MAXIMUM_ESTIMATED_GAP);
}
