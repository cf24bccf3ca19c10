import { computeMedian } from '@/engine/math/statistics';
import { DYNAMIC_LEVELS } from '@/engine/score/dynamicLevels';
import type { DynamicLevel } from '@/types/score';

import type { PerformedBar } from '../performedBars';
import { addPlayedItem, createMeasurement, type Measurement } from './measurement';

const REFERENCE_TOLERANCE = 15;
const VELOCITY_PER_STEP = 2;

/** The top velocities of the played onsets of one mark in one bar. */
interface MarkLevel {
  mark: DynamicLevel;
  velocitySum: number;
  onsetCount: number;
  lastOnsetMs: number;
  lastTopVelocity: number;
}

function getMarkLevels(bar: PerformedBar): MarkLevel[] {
  const levels: MarkLevel[] = [];
  let level: MarkLevel | undefined;
  for (const { note, key } of bar.notes) {
    const mark = note.dynamic;
    if (!mark || note.isInHairpin) continue;
    if (level?.mark !== mark) level = levels.find((other) => other.mark === mark);
    if (!level)
      levels.push((level = { mark, velocitySum: 0, onsetCount: 0, lastOnsetMs: NaN, lastTopVelocity: 0 }));
    if (!key) continue;
    if (note.onsetMs !== level.lastOnsetMs) {
      level.onsetCount++;
      level.lastOnsetMs = note.onsetMs;
      level.lastTopVelocity = 0;
    }
    if (key.velocity > level.lastTopVelocity) {
      level.velocitySum += key.velocity - level.lastTopVelocity;
      level.lastTopVelocity = key.velocity;
    }
  }
  return levels;
}

function getMeanVelocity(level: MarkLevel): number {
  return level.velocitySum / level.onsetCount;
}

function isLevelPassing(stepCount: number, difference: number): boolean {
  if (stepCount === 0) return Math.abs(difference) <= REFERENCE_TOLERANCE;
  return difference * Math.sign(stepCount) >= VELOCITY_PER_STEP * Math.abs(stepCount);
}

/** Levels are relative to the mark that covers most bars, since velocity scales differ between instruments. */
export function measureDynamics(bars: PerformedBar[]): Measurement[] {
  const levelsByBar = bars.map(getMarkLevels);
  const allLevels = levelsByBar.flat();
  const levelsByMark = DYNAMIC_LEVELS.map((mark) => allLevels.filter((level) => level.mark === mark));
  if (levelsByMark.filter((levels) => levels.length > 0).length < 2) return bars.map(createMeasurement);

  const referenceLevels = levelsByMark.reduce((most, levels) =>
    levels.length > most.length ? levels : most,
  );
  const referenceStep = DYNAMIC_LEVELS.indexOf(referenceLevels[0].mark);
  const referenceVelocity = computeMedian(
    referenceLevels.filter((level) => level.onsetCount > 0).map(getMeanVelocity),
  );

  return levelsByBar.map((levels) => {
    const measurement = createMeasurement();
    for (const level of levels) {
      if (level.onsetCount === 0 || Number.isNaN(referenceVelocity)) {
        measurement.itemCount++;
        continue;
      }
      const stepCount = DYNAMIC_LEVELS.indexOf(level.mark) - referenceStep;
      const difference = getMeanVelocity(level) - referenceVelocity;
      const isPassing = isLevelPassing(stepCount, difference);
      addPlayedItem(measurement, isPassing ? 100 : 0);
      if (isPassing) continue;
      const isTooLoud = stepCount === 0 ? difference > 0 : stepCount < 0;
      measurement.faults.push({
        score: 0,
        diagnosis: { kind: 'ignored_dynamic', level: level.mark, isTooLoud },
      });
    }
    return measurement;
  });
}
