import { clampValue } from '@/engine/math/statistics';
import type { MetronomeSettings } from '@/types/metronome';
import type { Meter } from '@/types/score';

import { getSubdivisions, hasUnequalBeats } from './meters';

export const MIN_BPM = 20;
export const MAX_BPM = 240;
/** The first click of a pair takes half of its time. */
export const STRAIGHT_SWING_PCT = 50;
export const SWING_OPTIONS_PCT: readonly number[] = [STRAIGHT_SWING_PCT, 54, 58, 62, 67, 71, 75];

export const DEFAULT_METRONOME_SETTINGS: MetronomeSettings = {
  bpm: 96,
  meter: { beatCount: 4, beatValue: 4 },
  beatGroups: [1, 1, 1, 1],
  subdivision: 1,
  swingPct: STRAIGHT_SWING_PCT,
  tempoTrainer: { isEnabled: false, stepBpm: 4, intervalBarCount: 4 },
  silentBars: { isEnabled: false, playedBarCount: 3, silentBarCount: 1 },
};

export function clampBpm(bpm: number): number {
  return clampValue(Math.round(bpm), MIN_BPM, MAX_BPM);
}

/** Keeps the subdivision only where the new beats allow it. */
export function changeMeter(
  settings: MetronomeSettings,
  meter: Meter,
  beatGroups: number[],
): MetronomeSettings {
  const subdivision = getSubdivisions(beatGroups).includes(settings.subdivision) ? settings.subdivision : 1;
  return { ...settings, meter, beatGroups, subdivision };
}

/** Swing needs the clicks of every beat to come in pairs. */
export function canSwing({ beatGroups, subdivision }: MetronomeSettings): boolean {
  return subdivision % (hasUnequalBeats(beatGroups) ? 4 : 2) === 0;
}
