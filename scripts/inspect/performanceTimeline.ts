import { createFollower } from '@/engine/following/createFollower';
import { getKeyMatches } from '@/engine/grading/gradeRun';
import { mergeUnisons } from '@/engine/grading/mergeUnisons';
import { findLowerBound } from '@/engine/math/search';
import { MS_PER_MINUTE } from '@/engine/math/time';
import { listOrnamentPitches } from '@/engine/playback/ornamentPitches';
import { BOTH_HANDS } from '@/engine/score/hands';
import { TICKS_PER_QUARTER } from '@/engine/score/ticks';
import { PIANO_RANGE, spellPitch } from '@/engine/theory/pitch';
import type { GradingInput, KeyMatch } from '@/types/grading';
import type { InputEvent } from '@/types/input';
import type { ExpectedNote, PlayedBar, Timeline } from '@/types/timeline';

import type { Performance, PerformanceNote } from './performanceFiles';

export interface PerformanceTimeline extends Timeline {
  notes: (ExpectedNote & { id: string })[];
}

function buildBars({ barStartBeats, scoreNotes }: Performance, beatMs: number): PlayedBar[] {
  const endBeat = scoreNotes.reduce(
    (latest, note) => Math.max(latest, note.onsetBeat + note.durationBeats),
    0,
  );
  return barStartBeats.map((startBeat, barIndex) => {
    const beatCount = Math.max(0, (barStartBeats[barIndex + 1] ?? endBeat) - startBeat);
    const [startMs, durationMs] = [startBeat * beatMs, beatCount * beatMs];
    const endPoint = { tick: Math.round(beatCount * TICKS_PER_QUARTER), timeMs: startMs + durationMs };
    return { barIndex, startMs, durationMs, timePoints: [{ tick: 0, timeMs: startMs }, endPoint] };
  });
}

function buildNotes(
  { scoreNotes, barStartBeats }: Performance,
  beatMs: number,
): PerformanceTimeline['notes'] {
  const getGroupKey = (note: PerformanceNote): string => `${note.staff} ${note.onsetBeat}`;
  const graceCounts = new Map<string, number>();
  for (const note of scoreNotes.filter(({ isGrace }) => isGrace)) {
    graceCounts.set(getGroupKey(note), (graceCounts.get(getGroupKey(note)) ?? 0) + 1);
  }
  return scoreNotes.map((note) => ({
    id: note.id,
    barIndex: note.bar - 1,
    playedBarIndex: note.bar - 1,
    tick: Math.round((note.onsetBeat - barStartBeats[note.bar - 1]) * TICKS_PER_QUARTER),
    pitch: note.pitch,
    spelling: spellPitch(note.pitch),
    hand: note.staff === 1 ? 'R' : 'L',
    onsetMs: note.onsetBeat * beatMs,
    durationMs: note.durationBeats * beatMs,
    role: note.isGrace ? 'grace' : 'required',
    graceCount: graceCounts.get(getGroupKey(note)),
    ornamentPitches: note.hasOrnament ? listOrnamentPitches(note.pitch) : undefined,
    dynamic: note.dynamic,
    isInHairpin: note.inHairpin,
    isStaccato: note.isStaccato,
    isArpeggiated: note.isArpeggiated,
    hasFermata: note.hasFermata,
  }));
}

/** The score of a performance at its constant tempo. Each played bar counts as its own written bar. */
export function buildPerformanceTimeline(performance: Performance): PerformanceTimeline {
  const beatMs = MS_PER_MINUTE / performance.tempoBpm;
  const bars = buildBars(performance, beatMs);
  const findBarBefore = (beat: number): number =>
    Math.max(0, findLowerBound(performance.barStartBeats, beat, (startBeat) => startBeat) - 1);
  const lastBar = bars[bars.length - 1];
  return {
    bars,
    notes: mergeUnisons(buildNotes(performance, beatMs)),
    pedals: (performance.pedalMarks ?? []).map(({ startBeat, endBeat }) => ({
      pressMs: startBeat * beatMs,
      releaseMs: endBeat * beatMs,
      pressPlayedBarIndex: findBarBefore(startBeat + 1 / TICKS_PER_QUARTER),
      releasePlayedBarIndex: findBarBefore(endBeat),
    })),
    durationMs: lastBar.startMs + lastBar.durationMs,
  };
}

/** The performance on `metronomicTimeMs`, from a keyboard whose capabilities are inferred from its events. */
export function createGradingInput(performance: Performance, timeline: Timeline): GradingInput {
  return {
    timeline,
    events: performance.events.map((event) => ({ ...event, timeMs: event.metronomicTimeMs })),
    hands: BOTH_HANDS,
    inputKind: 'midi',
    capabilities: { pitchRange: PIANO_RANGE },
    baseQuarterBpm: performance.tempoBpm,
  };
}

/** The other keys of an ornament have no score note. */
function getNoteId(
  { kind, noteIndex }: Pick<KeyMatch, 'kind' | 'noteIndex'>,
  timeline: PerformanceTimeline,
): string | null {
  const note = timeline.notes[noteIndex];
  return kind === 'matched' || (kind === 'optional' && note.role === 'grace') ? note.id : null;
}

/** The score note of each `noteOn` event. */
export function getMatchedNoteIds(input: GradingInput, timeline: PerformanceTimeline): (string | null)[] {
  return getKeyMatches(input).map((match) => getNoteId(match, timeline));
}

/** The score note that the follower reports for each `noteOn` event as it arrives, on the recorded `timeMs`. */
export function getFollowedNoteIds(events: InputEvent[], timeline: PerformanceTimeline): (string | null)[] {
  const follower = createFollower({ timeline, hands: BOTH_HANDS, pitchRange: PIANO_RANGE });
  return events
    .filter((event) => event.type === 'noteOn')
    .map((event) => getNoteId(follower.addKey(event), timeline));
}
