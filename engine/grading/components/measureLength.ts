import type { ExpectedNote } from '@/types/timeline';

import { findPedalPress, type PedalPress } from '../keyReleases';
import { isEmbellished } from '../noteTiming';
import type { PerformedBar } from '../performedBars';
import {
  addPlayedItem,
  computeRampScore,
  createMeasurement,
  FAULT_SCORE,
  type Measurement,
} from './measurement';

const FULL_SCORE_DEVIATION = 0.25;
const ZERO_SCORE_DEVIATION = 0.75;
const MAX_STACCATO_RATIO = 0.75;
const MAX_PEDAL_PRESS_MS = 8000;

export interface ReleaseData {
  /** By key index. */
  releaseTimesMs: number[];
  pedalPresses: PedalPress[];
  /** The end of the recording. */
  endMs: number;
}

/** The earliest and the latest moment that may count as the release. */
function getReleaseInterval(releaseMs: number, { pedalPresses, endMs }: ReleaseData): [number, number] {
  const press = findPedalPress(pedalPresses, Math.min(releaseMs, endMs));
  if (press && Math.min(press.upMs, endMs) - press.downMs <= MAX_PEDAL_PRESS_MS) {
    return [press.downMs, Math.max(press.upMs, releaseMs)];
  }
  return [releaseMs === Infinity ? endMs : releaseMs, releaseMs];
}

function scoreDeviation(writtenMs: number, shortestMs: number, longestMs: number): number {
  const distanceMs = Math.max(0, shortestMs - writtenMs, writtenMs - longestMs);
  return computeRampScore(distanceMs / writtenMs, FULL_SCORE_DEVIATION, ZERO_SCORE_DEVIATION);
}

function scoreLength(note: ExpectedNote, shortestMs: number, longestMs: number): number {
  const { durationMs, alternativeDurationMs, isStaccato } = note;
  if (isStaccato && shortestMs <= MAX_STACCATO_RATIO * durationMs) return 100;
  if (alternativeDurationMs === undefined)
    return isStaccato ? 0 : scoreDeviation(durationMs, shortestMs, longestMs);
  return Math.max(
    scoreDeviation(durationMs, shortestMs, longestMs),
    scoreDeviation(alternativeDurationMs, shortestMs, longestMs),
  );
}

export function measureLength(bar: PerformedBar, releases: ReleaseData): Measurement {
  const measurement = createMeasurement();
  for (const { note, key, keyIndex } of bar.notes) {
    if (note.hasFermata || note.durationMs <= 0 || isEmbellished(note)) continue;
    if (!key) {
      measurement.itemCount++;
      continue;
    }
    const interval = getReleaseInterval(releases.releaseTimesMs[keyIndex], releases);
    const longestMs = interval[1] - key.timeMs;
    const score = scoreLength(note, interval[0] - key.timeMs, longestMs);
    addPlayedItem(measurement, score);
    if (score >= FAULT_SCORE) continue;
    const kind = !note.isStaccato && longestMs < note.durationMs ? 'short_notes' : 'long_notes';
    measurement.faults.push({ score, diagnosis: { kind, hand: note.hand } });
  }
  return measurement;
}
