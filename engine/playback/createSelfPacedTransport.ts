import { formatMeter } from '@/engine/score/meter';
import type { SoundPlayback } from '@/types/audio';
import type { CursorMotion } from '@/types/scoreView';

import { createSteadyClickProgram } from './clickEvents';
import { createAccompanist } from './createAccompanist';
import type { PacerOptions, PacerProgress } from './pacer';
import { findPlayedBarIndex, TIME_EPSILON_MS } from './timeConversion';

/** The least time for which the last chord's result is shown, and the lead-in of the next pass. */
const MIN_END_MS = 700;
/** Exceeds the tolerance with which the accompanist compares times. */
const AWAITED_ONSET_MARGIN_MS = 3 * TIME_EPSILON_MS;

interface SelfPacedTransport {
  /**
   * The player has reached `playedMs`. The music runs on up to `nextMs`, or to the end without it, at `tempoRatio`
   * times the timeline's speed.
   */
  moveTo(playedMs: number, nextMs: number | undefined, nowMs: number, tempoRatio?: number): void;
  advance(nowMs: number): PacerProgress;
  stop(): void;
}

/** The cursor, the app's hand and the click of a pass that the player's keys move forward. */
export function createSelfPacedTransport({
  pass,
  playedBarIndex,
  audioOutput,
}: PacerOptions): SelfPacedTransport {
  const { score, timeline, tools } = pass;
  const accompanist = createAccompanist(pass, audioOutput);
  let clickBar = score.bars[timeline.bars[playedBarIndex].barIndex];
  let click = startClick();
  let anchor = { playedMs: 0, nowMs: 0, tempoRatio: 1 };
  let endMs = Infinity;
  let pendingFromMs = Infinity;
  let motion: CursorMotion = { kind: 'resting', timeMs: 0 };

  function startClick(): SoundPlayback | undefined {
    return tools.isClickOn ? audioOutput.play(createSteadyClickProgram(clickBar, tools.tempoPct)) : undefined;
  }

  function updateClickMeter(playedMs: number): void {
    const bar = score.bars[timeline.bars[findPlayedBarIndex(timeline, playedMs)].barIndex];
    if (formatMeter(bar.meter) === formatMeter(clickBar.meter)) return;
    click?.stop();
    clickBar = bar;
    click = startClick();
  }

  return {
    moveTo(playedMs, nextMs, nowMs, tempoRatio = 1) {
      anchor = { playedMs, nowMs, tempoRatio };
      pendingFromMs = nextMs ?? Infinity;
      endMs =
        nextMs === undefined ? Math.max(timeline.durationMs, playedMs + MIN_END_MS * tempoRatio) : Infinity;
      // A moving cursor keeps the timeline's own speed, so at any other speed it steps from chord to chord.
      const isMoving =
        tempoRatio === 1 && (nextMs === undefined || accompanist.hasNotesBetween(playedMs, nextMs));
      motion = isMoving
        ? {
            kind: 'moving',
            originMs: nowMs - playedMs,
            fromMs: playedMs,
            untilMs: nextMs ?? timeline.durationMs,
          }
        : { kind: 'resting', timeMs: nextMs ?? playedMs };
      accompanist.seekTo(playedMs);
      updateClickMeter(playedMs);
    },
    advance(nowMs) {
      const timeMs = anchor.playedMs + (nowMs - anchor.nowMs) * anchor.tempoRatio;
      // The app's notes on the awaited onset sound only when the player's note arrives.
      accompanist.advanceTo(Math.min(timeMs, pendingFromMs - AWAITED_ONSET_MARGIN_MS));
      const positionMs =
        motion.kind === 'resting' ? motion.timeMs : Math.min(timeMs, pendingFromMs, timeline.durationMs);
      return { positionMs, pendingFromMs, motion, isEnded: timeMs >= endMs };
    },
    stop() {
      accompanist.stop();
      click?.stop();
    },
  };
}
