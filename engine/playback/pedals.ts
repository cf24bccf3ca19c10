import type { Bar } from '@/types/score';
import type { ExpectedPedal, PlayedBar } from '@/types/timeline';

import { getTimeAtTick } from './timeConversion';

/** A span that playing enters or leaves midway, by a jump or at the edge of a range, is cut at that barline. */
export function buildPedals(bars: Bar[], playedBars: PlayedBar[]): ExpectedPedal[] {
  const pedals: ExpectedPedal[] = [];
  let heldPedal: ExpectedPedal | undefined;
  playedBars.forEach((playedBar, playedBarIndex) => {
    const bar = bars[playedBar.barIndex];
    const isConsecutive = playedBars[playedBarIndex - 1]?.barIndex === bar.index - 1;
    const carriedPedal = isConsecutive ? heldPedal : undefined;
    heldPedal = undefined;
    for (const { kind, start, end } of bar.spans ?? []) {
      if (kind !== 'pedal') continue;
      const isStartedEarlier = start.barIndex < bar.index;
      const pressMs = getTimeAtTick(playedBar, isStartedEarlier ? 0 : start.tick);
      const releaseMs = getTimeAtTick(playedBar, end.barIndex > bar.index ? bar.durationTicks : end.tick);
      if (releaseMs <= pressMs) continue;
      const release = { releaseMs, releasePlayedBarIndex: playedBarIndex };
      const pedal =
        isStartedEarlier && carriedPedal
          ? Object.assign(carriedPedal, release)
          : { pressMs, pressPlayedBarIndex: playedBarIndex, ...release };
      if (pedal !== carriedPedal) pedals.push(pedal);
      if (end.barIndex > bar.index) heldPedal = pedal;
    }
  });
  return pedals.sort((first, second) => first.pressMs - second.pressMs);
}
