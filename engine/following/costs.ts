import { EMBELLISHMENT_MS } from '@/engine/grading/noteTiming';

/** Each cost is roughly the negative logarithm of a probability. */
export const COSTS = {
  wrongKey: 4.8,
  ornamentKey: 3,
  /** A key of an ornament that directly follows another. */
  continuedOrnamentKey: 2,
  /** A grace note, a cue note or a note of the app's hand. */
  unscoredNote: 1,
  repeatedUnscoredNote: 4,
  missedNote: 1.4,
  /** For leaving out a whole chord, unless a wrong key replaced it. */
  skippedChord: 1.5,
  /** The most that a key costs for coming after the rest of its chord. */
  brokenChord: 3.5,
  /** For each chord, after the first, that has been started since the note was due. */
  lateNote: 0.9,
  hesitation: 2,
  jump: 8,
  jumpInsideBar: 2.5,
  jumpForward: 1,
  jumpWithoutPause: 3.5,
  /** For each factor of e in the number of chords jumped. */
  jumpDistance: 0.3,
} as const;

const CHORD_SPREAD_MS = 75;
const EMBELLISHED_SPREAD_MS = 200;
/** Keeps the ratio of two very short intervals from counting as a change of tempo. */
const ONSET_NOISE_MS = 30;
const TYPICAL_LATENESS = 0.3;
const INTERVAL_WEIGHT = 1.5;
const EMBELLISHED_INTERVAL_WEIGHT = 1.2;

/** The cost of a key that comes `elapsedMs` after the first key of its chord. */
export function computeSpreadCost(elapsedMs: number, isEmbellished: boolean): number {
  const spreadMs = isEmbellished ? EMBELLISHED_SPREAD_MS : CHORD_SPREAD_MS;
  return Math.min(COSTS.brokenChord, Math.log(1 + (elapsedMs / spreadMs) ** 2));
}

/** The logarithm of the ratio of two intervals between chords, positive when the player is late. */
export function computeLateness(elapsedMs: number, expectedMs: number, isEmbellished: boolean): number {
  const noiseMs = isEmbellished ? EMBELLISHMENT_MS : ONSET_NOISE_MS;
  return Math.log((elapsedMs + noiseMs) / (expectedMs + noiseMs));
}

/** The cost of starting a chord early or late. No wait costs more than a hesitation. */
export function computeIntervalCost(lateness: number, isEmbellished: boolean): number {
  const cost = Math.log(1 + (lateness / TYPICAL_LATENESS) ** 2);
  const cappedCost = lateness > 0 ? Math.min(cost, COSTS.hesitation / INTERVAL_WEIGHT) : cost;
  return cappedCost * (isEmbellished ? EMBELLISHED_INTERVAL_WEIGHT : INTERVAL_WEIGHT);
}
