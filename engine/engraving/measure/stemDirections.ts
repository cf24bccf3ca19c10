import { computeMean } from '@/engine/math/statistics';
import type { StaffIndex } from '@/types/score';

import { type Direction, DOWN, MIDDLE_POSITION, UP } from '../units';
import { getBottomHead, getTopHead } from './chordLayouts';
import type { ChordLayout } from './model';

/** Opposed stems on one staff can share a beam only when their heads are this many positions apart. */
const MIN_KNEE_POSITIONS = 11;
/** Ranks a voice by its written stems before its pitch. */
const STEM_RANK_WEIGHT = 20;
/** Beyond the rank of any voice with notes. */
const REST_VOICE_RANK = 1000;

/** Smaller for an upper voice. A voice of rests is the upper voice when it is listed first. */
function getVoiceRank(layouts: ChordLayout[], voiceIndex: number): number {
  const ranks: number[] = [];
  for (const { heads, chord } of layouts) {
    if (heads.length === 0 || chord.grace) continue;
    const stemSign = chord.stem === 'up' ? UP : chord.stem === 'down' ? DOWN : 0;
    ranks.push(heads[0].position + stemSign * STEM_RANK_WEIGHT);
  }
  if (ranks.length > 0) return computeMean(ranks);
  return voiceIndex === 0 ? -REST_VOICE_RANK : REST_VOICE_RANK + voiceIndex;
}

function isSoundingDuring(layouts: ChordLayout[], { chord }: ChordLayout): boolean {
  const endTick = chord.tick + Math.max(1, chord.durationTicks);
  return layouts.some(
    (other) => other.chord.tick < endTick && chord.tick < other.chord.tick + other.chord.durationTicks,
  );
}

function assignStaffSides(voices: ChordLayout[][], staff: StaffIndex): void {
  const staffVoices = voices
    .map((layouts) => layouts.filter(({ chord }) => chord.staff === staff))
    .filter((layouts) => layouts.length > 0);
  if (staffVoices.length < 2) return;
  const rankedVoices = staffVoices
    .map((layouts, voiceIndex) => ({ layouts, rank: getVoiceRank(layouts, voiceIndex) }))
    .sort((first, second) => first.rank - second.rank);
  for (const voice of rankedVoices) {
    for (const layout of voice.layouts) {
      const other = rankedVoices.find(
        (ranked) => ranked !== voice && isSoundingDuring(ranked.layouts, layout),
      );
      if (other) layout.side = rankedVoices.indexOf(other) < rankedVoices.indexOf(voice) ? DOWN : UP;
    }
  }
}

function getWrittenDirection({ chord }: ChordLayout): Direction | undefined {
  if (chord.stem === 'up') return UP;
  return chord.stem === 'down' ? DOWN : undefined;
}

/** The side of the voice, or else away from the head that is furthest from the middle line. */
function getDefaultDirection(group: ChordLayout[]): Direction {
  let topPosition = Infinity;
  let bottomPosition = -Infinity;
  for (const layout of group) {
    if (layout.side) return layout.side;
    topPosition = Math.min(topPosition, getTopHead(layout).position);
    bottomPosition = Math.max(bottomPosition, getBottomHead(layout).position);
  }
  return group[0].chord.grace || topPosition + bottomPosition > 2 * MIDDLE_POSITION ? UP : DOWN;
}

function canUseKneedBeam(group: ChordLayout[]): boolean {
  let lowestDownRank = -Infinity;
  let highestUpRank = Infinity;
  for (const layout of group) {
    if (layout.direction === UP) highestUpRank = Math.min(highestUpRank, getTopHead(layout).rank);
    else lowestDownRank = Math.max(lowestDownRank, getBottomHead(layout).rank);
  }
  return highestUpRank - lowestDownRank >= MIN_KNEE_POSITIONS;
}

function assignGroupDirections(group: ChordLayout[]): void {
  const defaultDirection = getDefaultDirection(group);
  const isCrossStaff = group.some((layout) => getTopHead(layout).staff !== getTopHead(group[0]).staff);
  for (const layout of group) {
    const inwardDirection = getTopHead(layout).staff === 0 ? DOWN : UP;
    layout.direction = getWrittenDirection(layout) ?? (isCrossStaff ? inwardDirection : defaultDirection);
  }
  const isUniform = !canUseKneedBeam(group);
  const isSharingStaff = group.some((layout) => layout.side);
  for (const layout of group) {
    if (isUniform) layout.direction = defaultDirection;
    // The articulations of one beam stay on one side.
    if (isSharingStaff && !isCrossStaff) layout.side ??= layout.direction;
  }
}

/** Sets `side` and `direction`. */
export function assignStemDirections(voices: ChordLayout[][], beamGroups: ChordLayout[][]): void {
  assignStaffSides(voices, 0);
  assignStaffSides(voices, 1);
  beamGroups.forEach(assignGroupDirections);
  for (const layouts of voices) {
    for (const layout of layouts) {
      if (layout.heads.length === 0) continue;
      if (!layout.isBeamed) layout.direction = getWrittenDirection(layout) ?? getDefaultDirection([layout]);
      if (layout.side && layout.hasStem && !layout.chord.grace) layout.side = layout.direction;
    }
  }
}
