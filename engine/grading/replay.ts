import { createEventProgram } from '@/engine/audio/createEventProgram';
import { findLowerBound } from '@/engine/math/search';
import { buildTimeline } from '@/engine/playback/buildTimeline';
import { getNoteEvents, type NoteEvent } from '@/engine/playback/noteEvents';
import { TIME_EPSILON_MS } from '@/engine/playback/timeConversion';
import { BOTH_HANDS } from '@/engine/score/hands';
import type { SoundProgram } from '@/types/audio';
import type { RunGrade } from '@/types/grading';
import type { InputEvent } from '@/types/input';
import type { ReplaySource } from '@/types/runReport';
import type { Hand, Score } from '@/types/score';
import type { Timeline } from '@/types/timeline';

import { findPedalPress, getPedalPresses, getReleaseTimes } from './keyReleases';
import { MATCH_WINDOW_MS } from './noteTiming';

/** How long a key or pedal that was never released sounds after the last bar. */
const FINAL_HOLD_MS = 500;

/** A run and the same bars as written, on one timeline whose bars are the run's passes. */
export interface Replay {
  timeline: Timeline;
  events: Record<ReplaySource, NoteEvent[]>;
}

/** Times are on the replay's timeline. */
export interface ReplayClip {
  program: SoundProgram;
  /** Time 0 of `program`, which is a little before the first bar. */
  startMs: number;
  fromMs: number;
  untilMs: number;
}

export function getScoredHands({ passes }: RunGrade): Hand[] {
  return BOTH_HANDS.filter((hand) =>
    passes.some(({ noteResults }) => noteResults.some((result) => result.hand === hand)),
  );
}

/** Takes the tempo from the run's own length, since the piece's tempo may have been changed since. */
function rebuildTimeline(score: Score, { passes, startMs, endMs }: RunGrade): Timeline {
  const playedScore = { ...score, playOrder: passes.map(({ barIndex }) => barIndex) };
  const fullSpeedTimeline = buildTimeline(playedScore);
  if (Math.abs(fullSpeedTimeline.durationMs - (endMs - startMs)) < 1) return fullSpeedTimeline;
  return buildTimeline(playedScore, { tempoPct: (100 * fullSpeedTimeline.durationMs) / (endMs - startMs) });
}

function getPlayedEvents(events: InputEvent[], { startMs, endMs }: RunGrade): NoteEvent[] {
  const releaseTimesMs = getReleaseTimes(events);
  const pedalPresses = getPedalPresses(events);
  return events
    .filter((event) => event.type === 'noteOn')
    .map(({ timeMs, pitch, velocity }, keyIndex) => {
      const releaseMs = releaseTimesMs[keyIndex];
      const dampedMs = Math.min(
        findPedalPress(pedalPresses, releaseMs)?.upMs ?? releaseMs,
        endMs + FINAL_HOLD_MS,
      );
      return {
        kind: 'note',
        timeMs: timeMs - startMs,
        pitch,
        velocity,
        durationMs: Math.max(0, dampedMs - timeMs),
      };
    });
}

export function buildReplay(score: Score, grade: RunGrade, events: InputEvent[]): Replay {
  const timeline = rebuildTimeline(score, grade);
  const hands = getScoredHands(grade);
  const writtenNotes = timeline.notes.filter(({ hand }) => hands.includes(hand));
  return {
    timeline,
    events: { played: getPlayedEvents(events, grade), written: getNoteEvents(writtenNotes, timeline.pedals) },
  };
}

/** Halfway from the last onset before `timeMs` to `timeMs`, so that an early key stays with its own bar. */
function getCutTimeMs({ notes }: Timeline, timeMs: number): number {
  const previousNote = notes[findLowerBound(notes, timeMs - TIME_EPSILON_MS, ({ onsetMs }) => onsetMs) - 1];
  return Math.max(timeMs - MATCH_WINDOW_MS, previousNote ? (previousNote.onsetMs + timeMs) / 2 : -Infinity);
}

/** The sound of the passes from `firstPassIndex` to `lastPassIndex`. */
export function cutReplay(
  { timeline, events }: Replay,
  source: ReplaySource,
  firstPassIndex: number,
  lastPassIndex: number,
): ReplayClip {
  const fromMs = timeline.bars[firstPassIndex].startMs;
  const untilMs = timeline.bars[lastPassIndex].startMs + timeline.bars[lastPassIndex].durationMs;
  const startMs = getCutTimeMs(timeline, fromMs);
  const endMs = lastPassIndex === timeline.bars.length - 1 ? untilMs : getCutTimeMs(timeline, untilMs);
  const clipEvents = events[source]
    .filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs)
    .map(({ timeMs, durationMs, ...event }) => ({
      ...event,
      timeMs: timeMs - startMs,
      durationMs: Math.min(durationMs, untilMs + FINAL_HOLD_MS - timeMs),
    }));
  return { program: createEventProgram(clipEvents, untilMs - startMs), startMs, fromMs, untilMs };
}

/** The index in `passes` of the lowest-scoring pass through a bar that the run reached. */
export function findWeakestPassIndex({ passes }: RunGrade, barIndex: number): number {
  const weakestPass = passes
    .filter((pass) => pass.barIndex === barIndex)
    .reduce((weakest, pass) => ((pass.score ?? Infinity) < (weakest.score ?? Infinity) ? pass : weakest));
  return passes.indexOf(weakestPass);
}
