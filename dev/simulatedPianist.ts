import { simulateLearnerRun } from '@/engine/simulation/simulateLearnerRun';
import { simulatePerfectRun } from '@/engine/simulation/simulatePerfectRun';
import type { Clock } from '@/types/clock';
import type { Expectation } from '@/types/expectation';
import type { InputEvent } from '@/types/input';

import type { FakeMidi } from './fakeMidi';

export type PlayingStyle = 'perfect' | 'learner' | 'silent';

export interface SimulatedPianist {
  setStyle(style: PlayingStyle): void;
  /** Pass this as `Services.onExpectationChange`. */
  handleExpectation(expectation: Expectation): void;
  getExpectation(): Expectation;
}

const REACTION_TIME_MS = 500;
const HOLD_TIME_MS = 200;
const VELOCITY = 74;
/** In untimed practice, the learner tries a neighbouring key before one chord in this many. */
const LEARNER_FAULT_PERIOD = 6;

function createChordEvents(chords: number[][], startMs: number): InputEvent[] {
  return chords.flatMap((pitches, index) => {
    const timeMs = startMs + (index + 1) * REACTION_TIME_MS;
    return [
      ...pitches.map((pitch): InputEvent => ({ type: 'noteOn', pitch, velocity: VELOCITY, timeMs })),
      ...pitches.map((pitch): InputEvent => ({ type: 'noteOff', pitch, timeMs: timeMs + HOLD_TIME_MS })),
    ];
  });
}

/** Plays on the stand-in keyboard whatever the screen asks for. */
export function createSimulatedPianist(midi: FakeMidi, clock: Clock): SimulatedPianist {
  let style: PlayingStyle = 'silent';
  let expectation: Expectation = { kind: 'none' };
  let runCount = 0;
  let chordCount = 0;

  function createEvents(nowMs: number): InputEvent[] {
    if (style === 'silent' || expectation.kind === 'none') return [];
    if (expectation.kind === 'ready') {
      return [
        { type: 'sustain', value: 127, timeMs: nowMs + REACTION_TIME_MS },
        { type: 'sustain', value: 0, timeMs: nowMs + REACTION_TIME_MS + HOLD_TIME_MS },
      ];
    }
    if (expectation.kind === 'untimed') {
      const chords = expectation.chords.flatMap((pitches) =>
        style === 'learner' && ++chordCount % LEARNER_FAULT_PERIOD === 0
          ? [[Math.max(...pitches) + 1], pitches]
          : [pitches],
      );
      return createChordEvents(chords, nowMs);
    }
    const { timeline, hands, originMs, fromMs } = expectation;
    const remainder = { ...timeline, notes: timeline.notes.filter((note) => note.onsetMs >= fromMs) };
    const events =
      style === 'perfect'
        ? simulatePerfectRun(remainder, hands)
        : simulateLearnerRun(remainder, { seed: ++runCount, hands });
    return events
      .map((event) => ({ ...event, timeMs: originMs + event.timeMs }))
      .filter((event) => event.timeMs >= nowMs - HOLD_TIME_MS);
  }

  function startPlaying(): void {
    midi.replayEvents(createEvents(clock.getTimeMs()));
  }

  return {
    setStyle(nextStyle) {
      style = nextStyle;
      startPlaying();
    },
    handleExpectation(nextExpectation) {
      expectation = nextExpectation;
      startPlaying();
    },
    getExpectation: () => expectation,
  };
}
