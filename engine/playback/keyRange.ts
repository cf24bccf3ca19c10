import { getPitchRange, isRangePlayable } from '@/engine/keyboard/keyboardRange';
import { BOTH_HANDS } from '@/engine/score/hands';
import { MIDDLE_C_PITCH } from '@/engine/theory/pitch';
import type { PitchRange } from '@/types/input';
import type { PlayerTools, ToolName } from '@/types/player';
import type { Bar, BarRange, Hand } from '@/types/score';

import { createLoopAt } from './tools';

const MIDDLE_C_RANGE: PitchRange = { lowestPitch: MIDDLE_C_PITCH, highestPitch: MIDDLE_C_PITCH };

function listHandPitches(bars: Bar[], range: BarRange, hands: Hand[]): number[] {
  const pitches = new Set<number>();
  for (const bar of bars.slice(range.firstBarIndex, range.lastBarIndex + 1)) {
    for (const voice of bar.voices) {
      if (!hands.includes(voice.hand)) continue;
      for (const chord of voice.chords) chord.notes.forEach((note) => pitches.add(note.pitch));
    }
  }
  return [...pitches];
}

/** The hands that have notes in `range`. */
export function listUsedHands(bars: Bar[], range: BarRange): Hand[] {
  return BOTH_HANDS.filter((hand) => listHandPitches(bars, range, [hand]).length > 0);
}

/** The keys that `hands` need in `range`. */
export function getKeyRange(bars: Bar[], range: BarRange, hands: Hand[]): PitchRange {
  return getPitchRange(listHandPitches(bars, range, hands)) ?? MIDDLE_C_RANGE;
}

/** What would make the on-screen keys wide enough to play. */
export type RangeSuggestion =
  { kind: 'hand'; hand: Hand } | { kind: 'loop'; loop: BarRange } | { kind: 'keyboard' };

interface RangeContext {
  bars: Bar[];
  passage: BarRange;
  /** The bar at the cursor. */
  barIndex: number;
  tools: Pick<PlayerTools, 'hands' | 'loop'>;
  lockedTools: readonly ToolName[];
  keyboardWidth: number;
}

/** `undefined` when the keys are wide enough already. */
export function findRangeSuggestion(context: RangeContext): RangeSuggestion | undefined {
  const { bars, passage, barIndex, tools, lockedTools, keyboardWidth } = context;
  const isPlayable = (range: BarRange, hands: Hand[]): boolean =>
    isRangePlayable(getKeyRange(bars, range, hands), keyboardWidth);
  const currentRange = tools.loop ?? passage;
  if (isPlayable(currentRange, tools.hands)) return undefined;

  const canDisableHand = tools.hands.length > 1 && !lockedTools.includes('hands');
  const usedHands = canDisableHand ? listUsedHands(bars, currentRange).reverse() : [];
  const hand = usedHands.find((candidate) => isPlayable(currentRange, [candidate]));
  if (hand) return { kind: 'hand', hand };
  const loop = createLoopAt(barIndex, currentRange);
  return !lockedTools.includes('loop') && isPlayable(loop, tools.hands)
    ? { kind: 'loop', loop }
    : { kind: 'keyboard' };
}
