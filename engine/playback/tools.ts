import { clampValue } from '@/engine/math/statistics';
import { areRangesEqual, isBarInRange } from '@/engine/score/barRange';
import { BOTH_HANDS, getOtherHand } from '@/engine/score/hands';
import type { PlayerTools, ToolName } from '@/types/player';
import type { BarRange, Hand } from '@/types/score';

export const MIN_TEMPO_PCT = 40;
export const MAX_TEMPO_PCT = 120;
export const TEMPO_STEP_PCT = 5;
export const CLEAN_PASS_SCORE = 90;
const WEAK_PASS_SCORE = 70;
const DEFAULT_LOOP_BAR_COUNT = 4;

/** These are also Grade's fixed conditions. */
export const DEFAULT_TOOLS: PlayerTools = {
  pacing: 'timed',
  isAdaptive: false,
  hands: BOTH_HANDS,
  tempoPct: 100,
  isClickOn: true,
};

export const ALL_TOOLS: ToolName[] = ['pacing', 'loop', 'isAdaptive', 'hands', 'tempoPct', 'isClickOn'];

export function clampTempo(tempoPct: number): number {
  return clampValue(tempoPct, MIN_TEMPO_PCT, MAX_TEMPO_PCT);
}

export function adaptTempo(tempoPct: number, passScore: number): number {
  if (passScore >= CLEAN_PASS_SCORE) return clampTempo(tempoPct + TEMPO_STEP_PCT);
  return passScore < WEAK_PASS_SCORE ? clampTempo(tempoPct - TEMPO_STEP_PCT) : tempoPct;
}

/** Turning off the only hand that is on turns the other one on. */
export function toggleHand(hands: Hand[], hand: Hand): Hand[] {
  return hands.includes(hand) ? [getOtherHand(hand)] : BOTH_HANDS;
}

export function createLoopAt(barIndex: number, passage: BarRange): BarRange {
  const lastBarIndex = Math.min(barIndex + DEFAULT_LOOP_BAR_COUNT - 1, passage.lastBarIndex);
  return { firstBarIndex: barIndex, lastBarIndex };
}

export function isNewLoop(tools: PlayerTools, previousTools: PlayerTools): boolean {
  return tools.loop !== undefined && !areRangesEqual(tools.loop, previousTools.loop);
}

/** Whether both sets of tools ask for the same notes in the same way. */
export function areToolsEquivalent(first: PlayerTools, second: PlayerTools): boolean {
  return (
    first.pacing === second.pacing &&
    first.tempoPct === second.tempoPct &&
    areRangesEqual(first.loop, second.loop) &&
    first.hands.length === second.hands.length &&
    first.hands.every((hand) => second.hands.includes(hand))
  );
}

/** Keeps the tempo within its limits and drops a loop that is not inside `passage`. */
export function constrainTools({ loop, ...tools }: PlayerTools, passage: BarRange): PlayerTools {
  const isLoopValid =
    loop &&
    loop.firstBarIndex <= loop.lastBarIndex &&
    isBarInRange(loop.firstBarIndex, passage) &&
    isBarInRange(loop.lastBarIndex, passage);
  return { ...tools, tempoPct: clampTempo(tools.tempoPct), ...(isLoopValid && { loop }) };
}

export function omitTools(tools: Partial<PlayerTools>, names: readonly ToolName[]): Partial<PlayerTools> {
  const remainingTools = { ...tools };
  for (const name of names) delete remainingTools[name];
  return remainingTools;
}
