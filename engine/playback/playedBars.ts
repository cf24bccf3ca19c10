import { convertTicksToMs } from '@/engine/score/ticks';
import type { Bar } from '@/types/score';
import type { PlayedBar } from '@/types/timeline';

import { getFermataHolds } from './beats';

function getQuarterBpm(bar: Bar, tick: number): number {
  let quarterBpm = bar.quarterBpm;
  for (const change of bar.tempoChanges ?? []) {
    if (change.tick <= tick) quarterBpm = change.quarterBpm;
  }
  return quarterBpm;
}

function buildPlayedBar(bar: Bar, startMs: number): PlayedBar {
  const holds = getFermataHolds(bar);
  const breakTicks = new Set([
    ...(bar.tempoChanges ?? []).map((change) => change.tick),
    ...holds.flatMap((hold) => [hold.startTick, hold.endTick]),
  ]);
  const endTicks = [...breakTicks]
    .filter((tick) => tick > 0 && tick < bar.durationTicks)
    .sort((first, second) => first - second)
    .concat(bar.durationTicks);

  const timePoints = [{ tick: 0, timeMs: startMs }];
  for (const endTick of endTicks) {
    const { tick, timeMs } = timePoints[timePoints.length - 1];
    const holdTicks = holds.find((hold) => hold.endTick === endTick)?.beat.durationTicks ?? 0;
    const quarterBpm = getQuarterBpm(bar, tick);
    timePoints.push({
      tick: endTick,
      timeMs: timeMs + convertTicksToMs(endTick - tick + holdTicks, quarterBpm),
    });
  }
  const durationMs = timePoints[timePoints.length - 1].timeMs - startMs;
  return { barIndex: bar.index, startMs, durationMs, timePoints };
}

export function buildPlayedBars(bars: Bar[], barOrder: number[]): PlayedBar[] {
  let startMs = 0;
  return barOrder.map((barIndex) => {
    const playedBar = buildPlayedBar(bars[barIndex], startMs);
    startMs = playedBar.timePoints[playedBar.timePoints.length - 1].timeMs;
    return playedBar;
  });
}
