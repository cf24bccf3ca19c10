import type { Hand } from './score';
import type { Timeline } from './timeline';

/** What the screen is asking the player to play. */
export type Expectation =
  | { kind: 'none' }
  /** Any key or pedal press starts the count-in. */
  | { kind: 'ready' }
  /** Each note of `hands` is due at `originMs + onsetMs` on `Clock`, from `fromMs` of the timeline on. */
  | { kind: 'timed'; timeline: Timeline; hands: Hand[]; originMs: number; fromMs: number }
  /** The chords to press, in order and in the player's own time. */
  | { kind: 'untimed'; chords: number[][] };
