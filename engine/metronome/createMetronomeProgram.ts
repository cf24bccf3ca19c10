import { findLowerBound } from '@/engine/math/search';
import { MS_PER_MINUTE } from '@/engine/math/time';
import type { ClickAccent, SoundEvent, SoundProgram } from '@/types/audio';
import type { MetronomeBeat, MetronomeSettings } from '@/types/metronome';

import { canSwing, changeMeter, clampBpm, MAX_BPM, STRAIGHT_SWING_PCT } from './settings';

export interface MetronomeProgram extends SoundProgram {
  /** Applies from the first beat that has not been read; a new meter starts on the next bar line. */
  updateSettings(settings: MetronomeSettings): void;
  /** Replaces the tempo that the tempo trainer has reached, from the first beat that has not been read. */
  setBpm(bpm: number): void;
  /** The beat that is under way at `timeMs`, or `undefined` before time 0. */
  getBeat(timeMs: number): MetronomeBeat | undefined;
}

/** The length of beat `beatIndex` relative to the bar's shortest beat, to which the tempo refers. */
function getBeatRatio({ beatGroups }: MetronomeSettings, beatIndex: number): number {
  return beatGroups[beatIndex] / Math.min(...beatGroups);
}

function getClicks({ timeMs, durationMs, beatIndex, settings, isSilent }: MetronomeBeat): SoundEvent[] {
  if (isSilent) return [];
  const clickCount =
    settings.subdivision === 1 ? 1 : Math.round(settings.subdivision * getBeatRatio(settings, beatIndex));
  const swingShift = canSwing(settings) ? settings.swingPct / STRAIGHT_SWING_PCT - 1 : 0;
  const beatAccent: ClickAccent = beatIndex === 0 ? 'downbeat' : 'beat';
  return Array.from({ length: clickCount }, (_, clickIndex) => ({
    kind: 'click',
    timeMs: timeMs + ((clickIndex + (clickIndex % 2) * swingShift) * durationMs) / clickCount,
    accent: clickIndex === 0 ? beatAccent : 'subdivision',
  }));
}

/** An endless click that schedules each beat when it is first read, so that settings can change in play. */
export function createMetronomeProgram(initialSettings: MetronomeSettings): MetronomeProgram {
  const beats: MetronomeBeat[] = [];
  let settings = initialSettings;
  let bpm = settings.bpm;
  let barCountAtTempo = 0;
  let silentCycleBarIndex = 0;
  let nextTimeMs = 0;

  function advanceBar(finishedBeat: MetronomeBeat): void {
    const { tempoTrainer, silentBars } = settings;
    const wasCycling = silentBars.isEnabled && finishedBeat.settings.silentBars.isEnabled;
    silentCycleBarIndex = wasCycling
      ? (silentCycleBarIndex + 1) % (silentBars.playedBarCount + silentBars.silentBarCount)
      : 0;

    barCountAtTempo = tempoTrainer.isEnabled ? barCountAtTempo + 1 : 0;
    if (barCountAtTempo < tempoTrainer.intervalBarCount) return;
    bpm = clampBpm(bpm + tempoTrainer.stepBpm);
    barCountAtTempo = 0;
  }

  function scheduleBeat(): void {
    const previous = beats.at(-1);
    const isMidBar = previous !== undefined && previous.beatIndex + 1 < previous.settings.beatGroups.length;
    if (previous && !isMidBar) advanceBar(previous);

    const beatSettings = isMidBar
      ? changeMeter(settings, previous.settings.meter, previous.settings.beatGroups)
      : settings;
    const beatIndex = isMidBar ? previous.beatIndex + 1 : 0;
    const durationMs = (MS_PER_MINUTE / bpm) * getBeatRatio(beatSettings, beatIndex);
    const { tempoTrainer, silentBars } = settings;
    beats.push({
      timeMs: nextTimeMs,
      durationMs,
      barIndex: previous ? previous.barIndex + (isMidBar ? 0 : 1) : 0,
      beatIndex,
      settings: beatSettings,
      bpm,
      isSilent: silentBars.isEnabled && silentCycleBarIndex >= silentBars.playedBarCount,
      barsUntilSpeedUp:
        tempoTrainer.isEnabled && bpm < MAX_BPM
          ? Math.max(1, tempoTrainer.intervalBarCount - barCountAtTempo)
          : undefined,
    });
    nextTimeMs += durationMs;
  }

  /** Schedules beats as far as `timeMs`, and returns the index of the one that is under way then. */
  function findBeatIndex(timeMs: number): number {
    while (nextTimeMs <= timeMs) scheduleBeat();
    const index = findLowerBound(beats, timeMs, (beat) => beat.timeMs);
    return beats[index]?.timeMs === timeMs ? index : index - 1;
  }

  function setBpm(nextBpm: number): void {
    bpm = nextBpm;
    barCountAtTempo = 0;
  }

  return {
    durationMs: Infinity,
    isLive: true,
    getEvents(fromMs, toMs) {
      const lastIndex = findBeatIndex(toMs);
      return beats
        .slice(Math.max(0, findBeatIndex(fromMs)), lastIndex + 1)
        .flatMap(getClicks)
        .filter(({ timeMs }) => timeMs >= fromMs && timeMs < toMs);
    },
    getBeat: (timeMs) => beats[findBeatIndex(timeMs)],
    setBpm,
    updateSettings(nextSettings) {
      if (nextSettings.bpm !== settings.bpm || !nextSettings.tempoTrainer.isEnabled) setBpm(nextSettings.bpm);
      settings = nextSettings;
    },
  };
}
