import { findLowerBound } from '@/engine/math/search';
import type { ExpectedPedal } from '@/types/timeline';

import { findPedalPress, type PedalPress } from '../keyReleases';
import type { PerformedRun } from '../performedBars';
import { addPlayedItem, createMeasurement, type Measurement } from './measurement';

const PRESS_EARLY_MS = 250;
const PEDAL_WINDOW_MS = 500;

function getTimesBetween(timesMs: number[], fromMs: number, toMs: number): number[] {
  const firstIndex = findLowerBound(timesMs, fromMs, (timeMs) => timeMs);
  let endIndex = firstIndex;
  while (endIndex < timesMs.length && timesMs[endIndex] <= toMs) endIndex++;
  return timesMs.slice(firstIndex, endIndex);
}

/** Gives each mark the first unused time in its window, and returns those times by mark. */
function assignTimes(marksMs: number[], timesMs: number[], earlyMs: number): (number | undefined)[] {
  let index = 0;
  return marksMs.map((markMs) => {
    while (index < timesMs.length && timesMs[index] < markMs - earlyMs) index++;
    return timesMs[index] <= markMs + PEDAL_WINDOW_MS ? timesMs[index++] : undefined;
  });
}

/**
 * `endMs` is the end of the recording. A mark without a pedal change is not an item if it follows `endMs` or,
 * after an early Stop, if its window is still open at `endMs`.
 */
export function measurePedal(
  { bars, isStoppedEarly }: PerformedRun,
  pedals: ExpectedPedal[],
  presses: PedalPress[],
  endMs: number,
): Measurement[] {
  const measurements = bars.map(createMeasurement);
  function addItem(playedBarIndex: number, fault?: 'late_pedal' | 'missed_pedal'): void {
    if (!bars[playedBarIndex]?.notes.length) return;
    addPlayedItem(measurements[playedBarIndex], fault ? 0 : 100);
    if (fault) measurements[playedBarIndex].faults.push({ score: 0, diagnosis: { kind: fault } });
  }

  const downTimesMs = presses.map(({ downMs }) => downMs);
  const upTimesMs = presses.map(({ upMs }) => (upMs === Infinity ? endMs : upMs));
  const pressTimesMs = assignTimes(
    pedals.map(({ pressMs }) => pressMs),
    downTimesMs,
    PRESS_EARLY_MS,
  );
  const releaseTimesMs = assignTimes(
    pedals.map(({ releaseMs }) => releaseMs),
    upTimesMs,
    PEDAL_WINDOW_MS,
  );
  const assignedTimesMs = new Set(pressTimesMs);
  const isPending = (markMs: number): boolean =>
    isStoppedEarly ? markMs + PEDAL_WINDOW_MS >= endMs : markMs > endMs;

  pedals.forEach(({ pressMs, releaseMs, pressPlayedBarIndex, releasePlayedBarIndex }, index) => {
    const isPressed = pressTimesMs[index] !== undefined;
    if (!isPressed && isPending(pressMs)) return;
    const otherTimesMs = getTimesBetween(downTimesMs, pressMs, releaseMs).filter(
      (timeMs) => !assignedTimesMs.has(timeMs),
    );
    if (isPressed) addItem(pressPlayedBarIndex);
    else addItem(pressPlayedBarIndex, otherTimesMs.length > 0 ? 'late_pedal' : 'missed_pedal');
    otherTimesMs.slice(isPressed ? 0 : 1).forEach(() => addItem(pressPlayedBarIndex, 'missed_pedal'));

    if (releaseTimesMs[index] !== undefined) addItem(releasePlayedBarIndex);
    else if (!isPending(releaseMs)) {
      const heldPress = findPedalPress(presses, releaseMs + PEDAL_WINDOW_MS);
      addItem(
        releasePlayedBarIndex,
        heldPress && heldPress.downMs < releaseMs ? 'late_pedal' : 'missed_pedal',
      );
    }
  });
  return measurements;
}
