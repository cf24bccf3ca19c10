import type { InputKind } from '@/types/input';
import type { Player, PlayerControls, PracticeMode, ToolName } from '@/types/player';
import type { BarRange, Score } from '@/types/score';

/** What every part of the Player's screen works from. The parts subscribe to `player` for what changes. */
export interface SessionModel {
  player: Player;
  controls: PlayerControls;
  score: Score;
  passage: BarRange;
  mode: PracticeMode;
  lockedTools: readonly ToolName[];
  inputKind: InputKind;
}
