import type { Cues } from './accents';
import { type Anchor, POSITIONS_PER_BEAT, type RhythmModel } from './decodeRhythm';

/** The cost of an onset off the beat: on a pulse, or on a half, third or quarter of one. */
const DIVISION_COSTS = { pulse: 0.3, halfPulse: 1.1, thirdPulse: 2.6, quarterPulse: 2.8, crossRhythm: 2.8 };
/** The reward for each standard deviation of accent on a beat. */
const ACCENT_REWARDS = { downbeat: 0.9, middleBeat: 0.6, weakBeat: 0.2 };
const PATTERN_WEIGHTS = { cueMatch: 0.3, frequency: 0.5 };
/** Each position counts as if this many average onsets had also fallen on it. */
const PRIOR_ONSET_COUNT = 4;

interface BeatStructure {
  beatMs: number;
  beatCount: number;
  /** How many of the most common interval make one beat. */
  pulsesPerBeat: number;
}

function getDivisionCost(position: number, pulsesPerBeat: number): number {
  if (position === 0) return 0;
  if (position % 2 !== 0 && position % 3 !== 0) return Infinity;
  const isMultipleOf = (partsPerPulse: number): boolean =>
    (position * pulsesPerBeat * partsPerPulse) % POSITIONS_PER_BEAT === 0;
  if (isMultipleOf(1)) return DIVISION_COSTS.pulse;
  if (isMultipleOf(2)) return DIVISION_COSTS.halfPulse;
  if (isMultipleOf(3)) return DIVISION_COSTS.thirdPulse;
  return isMultipleOf(4)
    ? DIVISION_COSTS.quarterPulse
    : DIVISION_COSTS.thirdPulse + DIVISION_COSTS.crossRhythm;
}

function getAccentReward(phase: number, beatCount: number): number {
  if (phase % POSITIONS_PER_BEAT !== 0) return 0;
  if (phase === 0 && beatCount > 1) return ACCENT_REWARDS.downbeat;
  return 2 * phase === beatCount * POSITIONS_PER_BEAT ? ACCENT_REWARDS.middleBeat : ACCENT_REWARDS.weakBeat;
}

/** What holds for most music: simple divisions are common, and accents fall on strong beats. */
export function createAccentModel(
  { beatMs, beatCount, pulsesPerBeat }: BeatStructure,
  accents: number[],
): RhythmModel {
  const divisionCosts = Array.from({ length: POSITIONS_PER_BEAT }, (_, position) =>
    getDivisionCost(position, pulsesPerBeat),
  );
  return {
    beatMs,
    beatCount,
    getOnsetCost: (onsetIndex, phase) =>
      divisionCosts[phase % POSITIONS_PER_BEAT] - accents[onsetIndex] * getAccentReward(phase, beatCount),
  };
}

/**
 * Adds what a first decoding shows of this piece: which positions of its bar have onsets, and of what kind.
 * The typical bar then corrects the bars in which the first decoding gained or lost a note.
 */
export function adaptModel(model: RhythmModel, anchors: Anchor[], cues: Cues): RhythmModel {
  const barLength = POSITIONS_PER_BEAT * model.beatCount;
  const cueSeries = Object.values(cues);
  const onsetIndexesByPhase = Array.from({ length: barLength }, (): number[] => []);
  for (const { onsetIndex, position } of anchors) onsetIndexesByPhase[position % barLength].push(onsetIndex);
  const highestCount = Math.max(...onsetIndexesByPhase.map((onsetIndexes) => onsetIndexes.length));
  const patterns = onsetIndexesByPhase.map((onsetIndexes) => {
    const count = onsetIndexes.length + PRIOR_ONSET_COUNT;
    return {
      frequencyCost: PATTERN_WEIGHTS.frequency * Math.log((highestCount + PRIOR_ONSET_COUNT) / count),
      cueMeans: cueSeries.map(
        (series) => onsetIndexes.reduce((sum, index) => sum + series[index], 0) / count,
      ),
    };
  });
  return {
    ...model,
    getOnsetCost: (onsetIndex, phase) => {
      const { frequencyCost, cueMeans } = patterns[phase];
      // The log-likelihood ratio of a unit normal distribution at `mean` to one at 0.
      const cueMatch = cueMeans.reduce(
        (sum, mean, cueIndex) => sum + mean * (cueSeries[cueIndex][onsetIndex] - mean / 2),
        0,
      );
      return model.getOnsetCost(onsetIndex, phase) + frequencyCost - PATTERN_WEIGHTS.cueMatch * cueMatch;
    },
  };
}
