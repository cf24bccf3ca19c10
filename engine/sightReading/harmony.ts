import { pickItem, type Random } from '@/engine/math/random';
import { TICKS_PER_QUARTER } from '@/engine/score/ticks';
import type { HarmonySpan, MeterName, RhythmSlot } from '@/types/sightReading';

export const TONIC = 0;
export const SUPERTONIC = 1;
export const MEDIANT = 2;
export const SUBDOMINANT = 3;
export const DOMINANT = 4;
export const SUBMEDIANT = 5;
export const LEADING_NOTE = 6;
export const DEGREES_PER_OCTAVE = 7;
export const BAR_COUNT = 4;

/** The chords of bars 1 to 3. The cadence then overlays the dominant and the tonic. */
const PRIMARY_PLANS = [
  [TONIC, DOMINANT, TONIC],
  [TONIC, DOMINANT, TONIC],
  [TONIC, SUBDOMINANT, TONIC],
  [TONIC, TONIC, SUBDOMINANT],
];
const MAJOR_PLANS = [
  ...PRIMARY_PLANS,
  [TONIC, TONIC, SUPERTONIC],
  [TONIC, SUBDOMINANT, SUPERTONIC],
  [TONIC, SUBMEDIANT, SUBDOMINANT],
  [TONIC, DOMINANT, SUBMEDIANT],
];

/** In quarter notes: the bar, each bass note, and the unit on which the dominant of the cadence may start. */
const METER_LENGTHS: Record<MeterName, { bar: number; pulse: number; cadenceUnit: number }> = {
  '2/4': { bar: 2, pulse: 2, cadenceUnit: 1 },
  '3/4': { bar: 3, pulse: 3, cadenceUnit: 1 },
  '4/4': { bar: 4, pulse: 2, cadenceUnit: 2 },
  '3/8': { bar: 1.5, pulse: 1.5, cadenceUnit: 0.5 },
  '6/8': { bar: 3, pulse: 1.5, cadenceUnit: 1.5 },
};

export function getBarTicks(meter: MeterName): number {
  return METER_LENGTHS[meter].bar * TICKS_PER_QUARTER;
}

/** From 0 to 6, whatever the octave. */
export function reduceDegree(degree: number): number {
  return ((degree % DEGREES_PER_OCTAVE) + DEGREES_PER_OCTAVE) % DEGREES_PER_OCTAVE;
}

/** The dominant includes its seventh. */
export function isChordTone(degree: number, rootDegree: number): boolean {
  const interval = reduceDegree(degree - rootDegree);
  return interval === 0 || interval === 2 || interval === 4 || (interval === 6 && rootDegree === DOMINANT);
}

export function findSpan(harmony: HarmonySpan[], tick: number): HarmonySpan {
  return harmony.find((span) => tick < span.tick + span.durationTicks) ?? harmony[harmony.length - 1];
}

/** One span per bass note, up to the end of `notes`, with the dominant under the penultimate note. */
export function planHarmony(
  random: Random,
  meter: MeterName,
  isMinor: boolean,
  notes: RhythmSlot[],
): HarmonySpan[] {
  const plan = pickItem(random, isMinor ? PRIMARY_PLANS : MAJOR_PLANS);
  const barTicks = getBarTicks(meter);
  const pulseTicks = METER_LENGTHS[meter].pulse * TICKS_PER_QUARTER;
  const unitTicks = METER_LENGTHS[meter].cadenceUnit * TICKS_PER_QUARTER;
  const finalNote = notes[notes.length - 1];
  const dominantTick = Math.floor(notes[notes.length - 2].tick / unitTicks) * unitTicks;
  const pulses = Array.from(
    { length: Math.ceil(dominantTick / pulseTicks) },
    (_, index) => index * pulseTicks,
  );
  const spans = [
    ...pulses.map((tick) => ({ tick, rootDegree: plan[Math.floor(tick / barTicks)] })),
    { tick: dominantTick, rootDegree: DOMINANT },
    { tick: finalNote.tick, rootDegree: TONIC },
  ];
  return spans.map((span, index) => ({
    ...span,
    durationTicks: (spans[index + 1]?.tick ?? finalNote.tick + finalNote.durationTicks) - span.tick,
  }));
}
