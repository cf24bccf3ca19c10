import { getMeterTicks, TICKS_PER_QUARTER } from '@/engine/score/ticks';
import type { ImportTask } from '@/types/importing';
import type { Meter } from '@/types/score';

import { groupOnsets } from '../onsets';
import type { HandNote, MeterEvent, MetricalPiece } from '../types';
import { computeAccents, computeCues } from './accents';
import { createPeriodicityMeasure, type PulseOnset } from './periodicity';

const COMMON_TIME: Meter = { beatCount: 4, beatValue: 4 };
const TRIPLE_TIME: Meter = { beatCount: 3, beatValue: 4 };
const PULSE_TICKS = TICKS_PER_QUARTER / 4;
const COMMON_BAR_PULSES = getMeterTicks(COMMON_TIME) / PULSE_TICKS;
const TRIPLE_BAR_PULSES = getMeterTicks(TRIPLE_TIME) / PULSE_TICKS;
const MAX_ANALYZED_NOTE_COUNT = 1000;
/** Shorter pieces keep the file's bar lines, since their accents prove little. */
const MIN_ANALYZED_BAR_COUNT = 7;
const TRIPLE_TIME_MARGIN = 0.02;
/** The mean accent by which another position must exceed the file's downbeat to replace it. */
const DOWNBEAT_MARGINS = { leftHandEntersLater: 0.5, leftHandEntersFirst: 1 };
/** Of positions this close in mean accent, the one that gives the shortest pickup is the downbeat. */
const DOWNBEAT_TOLERANCE = 0.45;

function* getPulseOnsets(notes: HandNote[]): ImportTask<PulseOnset[]> {
  const onsets = groupOnsets(notes.slice(0, MAX_ANALYZED_NOTE_COUNT));
  const accents = computeAccents(yield* computeCues(onsets));
  return onsets.map((onset, index) => ({
    pulse: Math.round(onset.notes[0].startTick / PULSE_TICKS),
    onset,
    accent: accents[index],
  }));
}

function inferMeter(pulseOnsets: PulseOnset[]): Meter {
  const firstPulse = pulseOnsets[0].pulse;
  if (pulseOnsets[pulseOnsets.length - 1].pulse - firstPulse < MIN_ANALYZED_BAR_COUNT * TRIPLE_BAR_PULSES)
    return COMMON_TIME;
  const measurePeriodicity = createPeriodicityMeasure(
    pulseOnsets.map((pulseOnset) => ({ ...pulseOnset, pulse: pulseOnset.pulse - firstPulse })),
  );
  const measureBars = (barPulses: number): number => measurePeriodicity([barPulses, 2 * barPulses]);
  const isTriple = measureBars(TRIPLE_BAR_PULSES) > measureBars(COMMON_BAR_PULSES) + TRIPLE_TIME_MARGIN;
  return isTriple ? TRIPLE_TIME : COMMON_TIME;
}

/** The length of a pickup that the file starts at tick 0 without declaring, or 0. */
function findPickupTicks(pulseOnsets: PulseOnset[], meter: Meter): number {
  const pulsesPerBar = Math.ceil(getMeterTicks(meter) / PULSE_TICKS);
  const barCount = pulseOnsets[pulseOnsets.length - 1].pulse / pulsesPerBar;
  if (barCount < MIN_ANALYZED_BAR_COUNT) return 0;
  const strengths = new Array<number>(pulsesPerBar).fill(0);
  // A position without an onset counts as an accent of -1.
  for (const { pulse, accent } of pulseOnsets) strengths[pulse % pulsesPerBar] += (accent + 1) / barCount;
  const highestStrength = Math.max(...strengths);
  const leftEntryIndex = pulseOnsets.findIndex(({ onset }) => onset.notes.some((note) => note.hand === 'L'));
  // A melody alone has too few cues to overrule the file.
  if (leftEntryIndex < 0) return 0;
  const margin =
    leftEntryIndex > 0 ? DOWNBEAT_MARGINS.leftHandEntersLater : DOWNBEAT_MARGINS.leftHandEntersFirst;
  if (highestStrength < strengths[0] + margin) return 0;
  return PULSE_TICKS * strengths.findIndex((strength) => strength > highestStrength - DOWNBEAT_TOLERANCE);
}

/** Delays everything after tick 0, so that the first bar is full and begins with silence. */
function delayPiece(piece: MetricalPiece, delayTicks: number, meters: MeterEvent[]): MetricalPiece {
  const delayEvent = <Event extends { tick: number }>(event: Event): Event =>
    event.tick === 0 ? event : { ...event, tick: event.tick + delayTicks };
  return {
    notes: piece.notes.map((note) => ({
      ...note,
      startTick: note.startTick + delayTicks,
      endTick: note.endTick + delayTicks,
    })),
    tempos: piece.tempos.map(delayEvent),
    meters: meters.map(delayEvent),
    keys: piece.keys.map(delayEvent),
    isPerformed: piece.isPerformed,
    hasPickup: true,
  };
}

/** Notation programs write a pickup as one short bar with a meter of its own. */
function isDeclaredPickup([first, second]: MeterEvent[]): boolean {
  return (
    second !== undefined &&
    second.tick <= getMeterTicks(first.meter) &&
    second.tick < getMeterTicks(second.meter)
  );
}

/** The last event at each tick, starting from tick 0. */
function normalizeMeters(meters: MeterEvent[]): MeterEvent[] {
  return [{ tick: 0, meter: COMMON_TIME }, ...meters].filter(
    (event, index, events) => event.tick !== events[index + 1]?.tick,
  );
}

/** Supplies a missing meter and completes a pickup bar, for a file whose ticks are already metrical. */
export function* alignBarLines(piece: MetricalPiece): ImportTask<MetricalPiece> {
  const meters = normalizeMeters(piece.meters);
  if (isDeclaredPickup(meters)) {
    const { tick, meter } = meters[1];
    return delayPiece(piece, getMeterTicks(meter) - tick, [{ tick: 0, meter }, ...meters.slice(2)]);
  }
  const openingNotes = piece.notes.filter((note) => note.startTick < (meters[1]?.tick ?? Infinity));
  if (openingNotes.length === 0) return { ...piece, meters };

  const pulseOnsets = yield* getPulseOnsets(openingNotes);
  if (piece.meters.length === 0) meters[0] = { tick: 0, meter: inferMeter(pulseOnsets) };
  const [{ meter }] = meters;
  const pickupTicks = pulseOnsets[0].pulse === 0 ? findPickupTicks(pulseOnsets, meter) : 0;
  return pickupTicks > 0
    ? delayPiece(piece, getMeterTicks(meter) - pickupTicks, meters)
    : { ...piece, meters };
}
