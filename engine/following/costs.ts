/** Each cost is roughly the negative logarithm of a probability. */
export const COSTS = {
  wrongKey: 6,
  ornamentKey: 2,
  unscoredNote: 1,
  repeatedUnscoredNote: 4,
  missedNote: 2.5,
  /** For each chord that has been started since the note was due. */
  lateNote: 0.5,
  hesitation: 2.5,
  jump: 9,
  jumpInsideBar: 2,
  jumpForward: 1,
  jumpWithoutPause: 2,
  /** For each factor of e in the number of chords jumped. */
  jumpDistance: 0.3,
  CHORD_SPREAD_MS: 60,
  EMBELLISHED_SPREAD_MS: 300,
  SPREAD_WEIGHT: 1,
  ONSET_NOISE_MS: 30,
  INTERVAL_DEVIATION: 0.3,
  INTERVAL_WEIGHT: 1.5,
  TEMPO_MEMORY_MS: 1000,
};

/** The cost of a key that comes `elapsedMs` after the first key of its chord. */
export function computeSpreadCost(elapsedMs: number, isEmbellished: boolean): number {
  return (
    COSTS.SPREAD_WEIGHT *
    Math.log(1 + (elapsedMs / (isEmbellished ? COSTS.EMBELLISHED_SPREAD_MS : COSTS.CHORD_SPREAD_MS)) ** 2)
  );
}

/** The logarithm of the ratio of two intervals between chords, positive when the player is late. */
export function computeLateness(elapsedMs: number, expectedMs: number): number {
  return Math.log((elapsedMs + COSTS.ONSET_NOISE_MS) / (expectedMs + COSTS.ONSET_NOISE_MS));
}

/** The cost of starting a chord early or late. No wait costs more than a hesitation. */
export function computeIntervalCost(lateness: number): number {
  const cost = COSTS.INTERVAL_WEIGHT * Math.log(1 + (lateness / COSTS.INTERVAL_DEVIATION) ** 2);
  return lateness > 0 ? Math.min(cost, COSTS.hesitation) : cost;
}
