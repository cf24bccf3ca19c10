import { convertTicksToMs } from '@/engine/score/ticks';
import { isBlackKey } from '@/engine/theory/pitch';
import type { Bar, Chord, Finger, Hand, ScoreNote } from '@/types/score';

/** The horizontal position of each pitch class, in half white keys. */
const KEY_POSITIONS = [0, 1, 2, 3, 4, 6, 7, 8, 9, 10, 11, 12];
const OCTAVE_WIDTH = 14;
/** The widest second, in half white keys. */
export const SECOND_WIDTH = 3;

export interface StepNote {
  pitch: number;
  /** In half white keys, increasing towards the little finger, so that both hands share one model. */
  position: number;
  isBlack: boolean;
  isTied: boolean;
  durationMs: number;
  writtenFinger?: Finger;
}

/** The notes that one hand plays at one onset. Each grace chord is a step of its own. */
export interface Step {
  hand: Hand;
  tick: number;
  isGrace: boolean;
  timeMs: number;
  /** In ascending `position`: thumb side first. */
  notes: StepNote[];
}

function addNote(step: Step, { pitch, finger, isTieStop }: ScoreNote, durationMs: number): void {
  const unison = step.notes.find((note) => note.pitch === pitch);
  if (unison) {
    unison.writtenFinger ??= finger;
    return;
  }
  const keyPosition = Math.floor(pitch / 12) * OCTAVE_WIDTH + KEY_POSITIONS[pitch % 12];
  step.notes.push({
    pitch,
    position: step.hand === 'R' ? keyPosition : -keyPosition,
    isBlack: isBlackKey(pitch),
    isTied: isTieStop === true,
    durationMs,
    writtenFinger: finger,
  });
}

function listChords(bar: Bar, hand: Hand): Chord[] {
  return bar.voices
    .flatMap((voice) => (voice.hand === hand ? voice.chords : []))
    .filter((chord) => chord.notes.length > 0)
    .sort((first, second) => first.tick - second.tick || Number(!first.grace) - Number(!second.grace));
}

/** The steps of `hand` in playing order, with `timeMs` counted from the start of `bar`. */
export function listBarSteps(bar: Bar, hand: Hand): Step[] {
  const tickMs = convertTicksToMs(1, bar.quarterBpm);
  const steps: Step[] = [];
  for (const { tick, grace, notes, durationTicks } of listChords(bar, hand)) {
    let step = steps.at(-1);
    if (step?.tick !== tick || step.isGrace) {
      step = { hand, tick, isGrace: grace !== undefined, timeMs: tick * tickMs, notes: [] };
      steps.push(step);
    }
    for (const note of notes) addNote(step, note, durationTicks * tickMs);
  }
  for (const { notes } of steps) notes.sort((first, second) => first.position - second.position);
  return steps;
}

/** Joins the steps of consecutive `bars`, with `timeMs` counted from the start of the first one. */
export function joinBarSteps(bars: Bar[], getBarSteps: (bar: Bar) => Step[]): Step[] {
  const steps: Step[] = [];
  let barStartMs = 0;
  for (const bar of bars) {
    for (const { hand, tick, isGrace, timeMs, notes } of getBarSteps(bar)) {
      steps.push({ hand, tick, isGrace, timeMs: barStartMs + timeMs, notes });
    }
    barStartMs += convertTicksToMs(bar.durationTicks, bar.quarterBpm);
  }
  return steps;
}
