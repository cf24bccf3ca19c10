import type { ComponentName, ExclusionReason, GradingInput, KeyMatch, RunGrade } from '@/types/grading';

import { COMPONENT_NAMES } from './componentNames';
import { measureChords } from './components/measureChords';
import { measureDynamics } from './components/measureDynamics';
import { measureEvenness } from './components/measureEvenness';
import { measureLength } from './components/measureLength';
import type { Measurement } from './components/measurement';
import { measureNotes, measureTiming } from './components/measureOnsets';
import { measurePedal } from './components/measurePedal';
import { getPedalPresses, getReleaseTimes } from './keyReleases';
import type { PerformedRun } from './performedBars';

export interface MeasuredComponent {
  name: ComponentName;
  /** One per `PerformedBar`. */
  measurements: Measurement[];
}

export interface MeasuredRun {
  components: MeasuredComponent[];
  exclusions: RunGrade['exclusions'];
}

/** Measures each component that the music has and the input can supply. */
export function measureComponents(
  input: GradingInput,
  performedRun: PerformedRun,
  keys: KeyMatch[],
): MeasuredRun {
  const { bars } = performedRun;
  const { timeline, events, capabilities } = input;
  const endMs = input.stopMs ?? timeline.durationMs;
  const pedalPresses = getPedalPresses(events);
  const releases = { releaseTimesMs: getReleaseTimes(events), pedalPresses, endMs };
  const measures: Record<ComponentName, () => Measurement[]> = {
    notes: () => bars.map(measureNotes),
    timing: () => bars.map(measureTiming),
    length: () => bars.map((bar) => measureLength(bar, releases)),
    dynamics: () => measureDynamics(bars),
    chords: () => bars.map(measureChords),
    evenness: () => bars.map(measureEvenness),
    pedal: () => measurePedal(performedRun, timeline.pedals, pedalPresses, endMs),
  };
  const hasCapability: Partial<Record<ComponentName, boolean>> = {
    dynamics: capabilities.hasTouchSensitivity ?? keys.some(({ velocity }) => velocity !== keys[0].velocity),
    pedal: capabilities.hasPedal ?? pedalPresses.length > 0,
  };

  function findExclusion(name: ComponentName, measurements: Measurement[]): ExclusionReason | undefined {
    if (!measurements.some(({ itemCount }) => itemCount > 0)) return 'not_in_music';
    if (hasCapability[name] === undefined) return undefined;
    if (input.inputKind === 'screen') return 'screen_input';
    return hasCapability[name] ? undefined : 'not_on_keyboard';
  }

  const measuredRun: MeasuredRun = { components: [], exclusions: {} };
  for (const name of COMPONENT_NAMES) {
    if (input.waitMatches && name !== 'notes') {
      measuredRun.exclusions[name] = 'wait_mode';
      continue;
    }
    const measurements = measures[name]();
    const exclusion = findExclusion(name, measurements);
    if (exclusion) measuredRun.exclusions[name] = exclusion;
    else measuredRun.components.push({ name, measurements });
  }
  return measuredRun;
}
