import type { ComponentName, ExclusionReason, GradingInput, KeyMatch, RunGrade } from '@/types/grading';

import { COMPONENT_NAMES } from './componentNames';
import { measureChords } from './components/measureChords';
import { measureDynamics } from './components/measureDynamics';
import { measureEvenness } from './components/measureEvenness';
import { measureLength, type ReleaseData } from './components/measureLength';
import type { Measurement } from './components/measurement';
import { measureNotesAndTiming } from './components/measureNotesAndTiming';
import { measurePedal } from './components/measurePedal';
import { listOnsets } from './components/onsets';
import { getPedalPresses, getReleaseTimes } from './keyReleases';
import type { PerformedBar, PerformedRun } from './performedBars';

export interface MeasuredComponent {
  name: ComponentName;
  /** One per `PerformedBar`. */
  measurements: Measurement[];
}

export interface MeasuredRun {
  components: MeasuredComponent[];
  exclusions: RunGrade['exclusions'];
}

/** The components that depend on one bar only. */
function measurePerformedBar(
  bar: PerformedBar,
  releases: ReleaseData,
): Record<Exclude<ComponentName, 'dynamics' | 'pedal'>, Measurement> {
  const onsets = listOnsets(bar);
  return {
    ...measureNotesAndTiming(bar),
    length: measureLength(bar, releases),
    chords: measureChords(onsets),
    evenness: measureEvenness(onsets),
  };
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
  const barMeasurements = bars.map((bar) => measurePerformedBar(bar, releases));

  function listMeasurements(name: ComponentName): Measurement[] {
    if (name === 'dynamics') return measureDynamics(bars);
    if (name === 'pedal') return measurePedal(performedRun, timeline.pedals, pedalPresses, endMs);
    return barMeasurements.map((measurements) => measurements[name]);
  }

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
    const measurements = listMeasurements(name);
    const exclusion = findExclusion(name, measurements);
    if (exclusion) measuredRun.exclusions[name] = exclusion;
    else measuredRun.components.push({ name, measurements });
  }
  return measuredRun;
}
