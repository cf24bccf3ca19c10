import { adaptTempo } from '@/engine/playback/tools';
import type { Attempt, PlayerTools } from '@/types/player';

/** The tools of `attempt`, with adaptive tempo applied. A loop is not complete, and has adapted on each pass. */
export function getRetryTools({ tools, grade, isComplete }: Attempt): PlayerTools {
  if (!tools.isAdaptive || !grade || !isComplete) return tools;
  return { ...tools, tempoPct: adaptTempo(tools.tempoPct, grade.overall) };
}
