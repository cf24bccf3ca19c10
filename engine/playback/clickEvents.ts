import { MS_PER_MINUTE } from '@/engine/math/time';
import { createMetronomeProgram } from '@/engine/metronome/createMetronomeProgram';
import { DEFAULT_METRONOME_SETTINGS } from '@/engine/metronome/settings';
import { getBeatDurations, getBeatGroups } from '@/engine/score/meter';
import { convertTicksToMs } from '@/engine/score/ticks';
import type { SoundEvent, SoundProgram } from '@/types/audio';
import type { Bar } from '@/types/score';
import type { PlayedBar } from '@/types/timeline';

import { getBeats, getFermataHolds } from './beats';
import { getTimeAtTick } from './timeConversion';

const MIN_COUNT_IN_MS = 1500;
const MIN_COUNT_IN_BEATS = 2;

type ClickEvent = Extract<SoundEvent, { kind: 'click' }>;

export interface CountInClick extends ClickEvent {
  /** One-based position in the meter. */
  beatNumber: number;
}

function createClick(timeMs: number, beatNumber: number): ClickEvent {
  return { kind: 'click', timeMs, accent: beatNumber === 1 ? 'downbeat' : 'beat' };
}

function getBarClicks(bar: Bar, playedBar: PlayedBar): ClickEvent[] {
  const holds = getFermataHolds(bar);
  const clicks: ClickEvent[] = [];
  for (const { tick, durationTicks, number } of getBeats(bar)) {
    if (tick < 0) continue;
    const timeMs = getTimeAtTick(playedBar, tick);
    clicks.push(createClick(timeMs, number));
    if (holds.some((hold) => hold.beat.tick === tick)) {
      const endMs = getTimeAtTick(playedBar, Math.min(tick + durationTicks, bar.durationTicks));
      clicks.push({ kind: 'click', timeMs: (timeMs + endMs) / 2, accent: 'beat' });
    }
  }
  return clicks;
}

/** One click per felt beat, and one for the extra beat of each fermata, on the time of `playedBars`. */
export function getClickEvents(bars: Bar[], playedBars: PlayedBar[]): ClickEvent[] {
  return playedBars.flatMap((playedBar) => getBarClicks(bars[playedBar.barIndex], playedBar));
}

/** The clicks before a bar that starts at `startMs`: the beats that a pickup lacks, and whole bars as needed. */
export function getCountIn(bar: Bar, startMs: number, tempoPct: number): CountInClick[] {
  const beatDurations = getBeatDurations(bar.meter);
  const convertToTime = (tick: number): number =>
    startMs + convertTicksToMs(tick, (bar.quarterBpm * tempoPct) / 100);
  const beats = getBeats(bar).filter((beat) => beat.tick < 0);
  let tick = beats[0]?.tick ?? 0;
  while (beats.length < MIN_COUNT_IN_BEATS || startMs - convertToTime(tick) < MIN_COUNT_IN_MS) {
    for (let number = beatDurations.length; number >= 1; number--) {
      tick -= beatDurations[number - 1];
      beats.unshift({ tick, durationTicks: beatDurations[number - 1], number });
    }
  }
  return beats.map((beat) => ({
    ...createClick(convertToTime(beat.tick), beat.number),
    beatNumber: beat.number,
  }));
}

/** An endless click in the meter and tempo of `bar`, for pacing in which the music has no fixed time. */
export function createSteadyClickProgram({ meter, quarterBpm }: Bar, tempoPct: number): SoundProgram {
  const beatMs = convertTicksToMs(Math.min(...getBeatDurations(meter)), (quarterBpm * tempoPct) / 100);
  const settings = { meter, beatGroups: getBeatGroups(meter), bpm: MS_PER_MINUTE / beatMs };
  return createMetronomeProgram({ ...DEFAULT_METRONOME_SETTINGS, ...settings });
}
