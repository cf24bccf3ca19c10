import { getWholeRange, isBarInRange } from '@/engine/score/barRange';
import type { AudioOutput } from '@/types/audio';
import type { PlayerInput, PlayerState, PlayerTools, PracticeMode, ToolName } from '@/types/player';
import type { BarRange, Score } from '@/types/score';
import type { Timeline } from '@/types/timeline';

import { findNearestPlayedBarIndex } from './barOrder';
import { ALL_TOOLS, constrainTools, DEFAULT_TOOLS, isNewLoop, omitTools } from './tools';

/** What stays fixed for as long as the Player is open. */
export interface PlayerSetup {
  score: Score;
  /** Without it the whole piece is played, with its repeats. */
  barRange?: BarRange;
  mode: PracticeMode;
  initialTools?: Partial<PlayerTools>;
  lockedTools?: readonly ToolName[];
  /** True by default. When false only the first keys are marked, so that the rest must be read. */
  hasKeyHints?: boolean;
  /** The input at opening. */
  input: PlayerInput;
  audioOutput: AudioOutput;
  startedAt: string;
}

export function getPassageRange({ score, barRange }: Pick<PlayerSetup, 'score' | 'barRange'>): BarRange {
  return barRange ?? getWholeRange(score);
}

export function getLockedTools({
  mode,
  lockedTools = [],
}: Pick<PlayerSetup, 'mode' | 'lockedTools'>): readonly ToolName[] {
  if (mode === 'grade') return ALL_TOOLS;
  return lockedTools.includes('tempoPct') ? [...lockedTools, 'isAdaptive'] : lockedTools;
}

/** A change of pacing also sets the click, unless `changes` does: it suits only music that keeps its own time. */
function mergeTools(tools: PlayerTools, changes: Partial<PlayerTools> = {}): PlayerTools {
  const { pacing = tools.pacing } = changes;
  const isClickOn = pacing === tools.pacing ? tools.isClickOn : pacing === 'timed';
  return { ...tools, isClickOn, ...changes };
}

export function getInitialTools(setup: PlayerSetup): PlayerTools {
  if (setup.mode === 'grade') return DEFAULT_TOOLS;
  return constrainTools(mergeTools(DEFAULT_TOOLS, setup.initialTools), getPassageRange(setup));
}

export function applyToolChanges(
  setup: PlayerSetup,
  tools: PlayerTools,
  changes: Partial<PlayerTools>,
): PlayerTools {
  const allowedChanges = omitTools(changes, getLockedTools(setup));
  if (Object.keys(allowedChanges).length === 0) return tools;
  return constrainTools(mergeTools(tools, allowedChanges), getPassageRange(setup));
}

/** Play continues from the current bar. A scored attempt, a finished piece and a new loop start from their first bar. */
export function findPlayedBarIndexAfterChange(
  { mode }: PlayerSetup,
  state: PlayerState,
  pass: { timeline: Timeline; tools: PlayerTools },
): number {
  if (mode !== 'play' || state.status === 'ended' || isNewLoop(pass.tools, state.tools)) return 0;
  const { barIndex } = state.timeline.bars[state.playedBarIndex];
  return findNearestPlayedBarIndex(pass.timeline, barIndex, state.playedBarIndex) ?? 0;
}

/** The tools with which to start at `barIndex`: a bar outside the loop ends it. Undefined when not allowed. */
export function getToolsForSeek(
  setup: PlayerSetup,
  tools: PlayerTools,
  barIndex: number,
): PlayerTools | undefined {
  if (setup.mode === 'grade' || !isBarInRange(barIndex, getPassageRange(setup))) return undefined;
  if (!tools.loop || isBarInRange(barIndex, tools.loop)) return tools;
  const nextTools = applyToolChanges(setup, tools, { loop: undefined });
  return nextTools.loop ? undefined : nextTools;
}
