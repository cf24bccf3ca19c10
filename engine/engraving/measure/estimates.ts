/** Approximations that read a bar's notes once, for decisions that concern many bars. */
import { clampValue } from '@/engine/math/statistics';
import { TICKS_PER_QUARTER } from '@/engine/score/ticks';
import { getKeyAlter } from '@/engine/theory/pitch';
import type { Bar, Chord, ScoreNote } from '@/types/score';

import { getStaffPosition } from '../staffPositions';
import { BOTTOM_POSITION, POSITION_HEIGHT } from '../units';
import { BAR_START_SPACE, getDurationSpace } from './springs';

const HEAD_WIDTH = 160;
const SYMBOL_WIDTH = 105;
const MAX_ACCIDENTAL_COLUMNS = 2;
const GRACE_WIDTH = 150;
const CLEF_WIDTH = 200;

const MIN_STAFF_GAP = 600;
const MAX_ESTIMATED_GAP = 1200;
/** How far a stem, or a head with its accidental, reaches from the head's centre. */
const STEM_POSITIONS = 7;
const HEAD_POSITIONS = 2;
const ELEMENT_CLEARANCE = 100;
const DYNAMIC_HEIGHT = 200;

/** The width that a chord adds to a plain notehead's. */
function estimateExtraWidth({ notes, dotCount, isArpeggiated }: Chord, fifths: number): number {
  let accidentalCount = 0;
  let hasSecond = false;
  for (let index = 0; index < notes.length; index++) {
    const { spelling, accidental, pitch } = notes[index];
    if (accidental || spelling.alter !== getKeyAlter(spelling.step, fifths)) accidentalCount++;
    if (index > 0 && pitch - notes[index - 1].pitch <= 2) hasSecond = true;
  }
  return (
    (Math.min(MAX_ACCIDENTAL_COLUMNS, accidentalCount) +
      Number(hasSecond) +
      (dotCount || isArpeggiated ? 1 : 0)) *
    SYMBOL_WIDTH
  );
}

/** The width of the bar's notes at their natural spacing. */
export function estimateBarWidth(bar: Bar): number {
  const extraWidthsByTick = new Map<number, number>([[0, 0]]);
  let width = BAR_START_SPACE + (bar.clefChanges?.length ?? 0) * CLEF_WIDTH;
  for (const voice of bar.voices) {
    for (const chord of voice.chords) {
      if (chord.isHidden) continue;
      if (chord.grace) width += GRACE_WIDTH;
      const extraWidth = estimateExtraWidth(chord, bar.key.fifths);
      extraWidthsByTick.set(chord.tick, Math.max(extraWidth, extraWidthsByTick.get(chord.tick) ?? 0));
    }
  }
  const ticks = [...extraWidthsByTick.keys()].sort((first, second) => first - second);
  for (let index = 0; index < ticks.length; index++) {
    const nextTick = ticks[index + 1] ?? bar.durationTicks;
    const symbolWidth = HEAD_WIDTH + (extraWidthsByTick.get(nextTick) ?? 0);
    width += Math.max(symbolWidth, getDurationSpace(Math.max(0, nextTick - ticks[index])) || 0);
  }
  return width;
}

/** The staff positions by which the chord reaches from its staff towards the other one. */
function estimateOverhang(bar: Bar, { notes, staff, tick, stem }: Chord, isSharingStaff: boolean): number {
  const topPosition = getStaffPosition(bar, staff, tick, notes[notes.length - 1].spelling);
  const bottomPosition =
    notes.length === 1 ? topPosition : getStaffPosition(bar, staff, tick, notes[0].spelling);
  const isStemUp = stem ? stem === 'up' : topPosition + bottomPosition > BOTTOM_POSITION;
  const hasInwardStem = isStemUp === (staff === 1) || (!stem && isSharingStaff);
  return (
    (staff === 0 ? bottomPosition - BOTTOM_POSITION : -topPosition) +
    (hasInwardStem ? STEM_POSITIONS : HEAD_POSITIONS)
  );
}

function isCrossStaff(note: ScoreNote): boolean {
  return note.staff !== undefined;
}

function getQuarterIndex(tick: number): number {
  return Math.floor(tick / TICKS_PER_QUARTER);
}

/** The largest distance between the staves that any quarter note of the bar needs. */
function estimateBarGap(bar: Bar): number {
  const overhangsByStaff: number[][] = [[], []];
  for (const voice of bar.voices) {
    const isSharingStaff = bar.voices.some((other) => other !== voice && other.hand === voice.hand);
    for (const chord of voice.chords) {
      if (chord.isHidden || chord.notes.length === 0 || chord.notes.some(isCrossStaff)) continue;
      const overhangs = overhangsByStaff[chord.staff];
      const index = getQuarterIndex(chord.tick);
      overhangs[index] = Math.max(overhangs[index] ?? 0, estimateOverhang(bar, chord, isSharingStaff) || 0);
    }
  }
  const hasHairpin = bar.spans?.some(({ kind }) => kind === 'crescendo' || kind === 'diminuendo');
  const [upperOverhangs, lowerOverhangs] = overhangsByStaff;
  let gap = 0;
  for (let index = 0; index < Math.max(upperOverhangs.length, lowerOverhangs.length); index++) {
    const hasDynamic =
      hasHairpin || bar.marks?.some(({ kind, tick }) => kind !== 'tempo' && getQuarterIndex(tick) === index);
    const overhang = (upperOverhangs[index] ?? 0) + (lowerOverhangs[index] ?? 0);
    gap = Math.max(gap, overhang * POSITION_HEIGHT + ELEMENT_CLEARANCE + (hasDynamic ? DYNAMIC_HEIGHT : 0));
  }
  return gap;
}

/** The distance between the staves that fits the notes and dynamics of `bars`. */
export function estimateStaffGap(bars: readonly Bar[]): number {
  return clampValue(Math.max(...bars.map(estimateBarGap)), MIN_STAFF_GAP, MAX_ESTIMATED_GAP);
}
