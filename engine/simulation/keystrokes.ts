import { FULL_PEDAL_VALUE } from '@/engine/input/midiValues';
import { getNoteVelocity } from '@/engine/playback/noteEvents';
import { BOTH_HANDS } from '@/engine/score/hands';
import type { InputEvent } from '@/types/input';
import type { Hand } from '@/types/score';
import type { ExpectedNote, ExpectedPedal, Timeline } from '@/types/timeline';

const LEGATO_RATIO = 0.95;
const STACCATO_RATIO = 0.5;
/** The pedal goes down just after its note, so that a change lifts it first. */
const PEDAL_DELAY_MS = 40;

/** One simulated key, from press to release. */
export interface Keystroke {
  /** The note that the key is meant for. */
  note: ExpectedNote;
  pitch: number;
  timeMs: number;
  durationMs: number;
  velocity: number;
}

/** One exact keystroke for each required note of `hands`. */
export function createKeystrokes(timeline: Timeline, hands: Hand[] = BOTH_HANDS): Keystroke[] {
  return timeline.notes
    .filter((note) => note.role === 'required' && hands.includes(note.hand))
    .map((note) => ({
      note,
      pitch: note.pitch,
      timeMs: note.onsetMs,
      durationMs: note.durationMs * (note.isStaccato ? STACCATO_RATIO : LEGATO_RATIO),
      velocity: getNoteVelocity(note),
    }));
}

function compareTimes(first: { timeMs: number }, second: { timeMs: number }): number {
  return first.timeMs - second.timeMs;
}

function createKeyEvents(keystrokes: Keystroke[]): InputEvent[] {
  const events: InputEvent[] = [];
  const lastReleases = new Map<number, InputEvent>();
  for (const { pitch, timeMs, durationMs, velocity } of [...keystrokes].sort(compareTimes)) {
    // A key comes up before it goes down again.
    const lastRelease = lastReleases.get(pitch);
    if (lastRelease) lastRelease.timeMs = Math.min(lastRelease.timeMs, timeMs);
    const release: InputEvent = { type: 'noteOff', timeMs: timeMs + durationMs, pitch };
    events.push({ type: 'noteOn', timeMs, pitch, velocity }, release);
    lastReleases.set(pitch, release);
  }
  return events;
}

function createPedalEvents(pedals: ExpectedPedal[]): InputEvent[] {
  return pedals.flatMap(({ pressMs, releaseMs }): InputEvent[] => [
    {
      type: 'sustain',
      timeMs: Math.min(pressMs + PEDAL_DELAY_MS, (pressMs + releaseMs) / 2),
      value: FULL_PEDAL_VALUE,
    },
    { type: 'sustain', timeMs: releaseMs, value: 0 },
  ]);
}

/** The events of `keystrokes` and `pedals`, in ascending time. */
export function convertToEvents(keystrokes: Keystroke[], pedals: ExpectedPedal[]): InputEvent[] {
  return [...createKeyEvents(keystrokes), ...createPedalEvents(pedals)].sort(compareTimes);
}
