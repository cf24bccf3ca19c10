import { createEventProgram } from '@/engine/audio/createEventProgram';
import { createMatcher, type MatchListener } from '@/engine/grading/createMatcher';
import { getMatchOutcome, ONSET_TOLERANCE_MS } from '@/engine/grading/noteTiming';
import { clampValue } from '@/engine/math/statistics';
import type { SoundProgram } from '@/types/audio';
import type { KeyMatch } from '@/types/grading';
import type { InputEvent } from '@/types/input';
import type { CursorMotion } from '@/types/scoreView';
import type { ExpectedNote } from '@/types/timeline';

import { type CountInClick, getClickEvents, getCountIn } from './clickEvents';
import type { ScoreMarks } from './createScoreMarks';
import { getNoteEvents } from './noteEvents';
import type { Pacer, PacerOptions } from './pacer';

/** Lets the last keys and the pedal come up before the pass is scored. */
const END_MARGIN_MS = 500;
/** Keeps a key that is delivered late from showing as missed for a moment. */
const DELIVERY_MARGIN_MS = 50;

function createProgram({ pass, playedBarIndex }: PacerOptions, countIn: CountInClick[]): SoundProgram {
  const { score, timeline, tools, appNotes } = pass;
  const remainingNotes = appNotes.filter((note) => note.playedBarIndex >= playedBarIndex);
  const events = [
    ...countIn,
    ...(tools.isClickOn ? getClickEvents(score.bars, timeline.bars.slice(playedBarIndex)) : []),
    ...getNoteEvents(remainingNotes, timeline.pedals),
  ];
  return createEventProgram(events.map((event) => ({ ...event, timeMs: event.timeMs - countIn[0].timeMs })));
}

function createMarkingListener(notes: ExpectedNote[], marks: ScoreMarks): MatchListener {
  const wrongKeyRemovers = new Map<number, () => void>();
  return {
    onNoteChange: (noteIndex, outcome) =>
      marks.setMark(notes[noteIndex], outcome === 'wrong' ? undefined : outcome),
    onWrongKeyChange(keyIndex, key) {
      wrongKeyRemovers.get(keyIndex)?.();
      if (key) wrongKeyRemovers.set(keyIndex, marks.addWrongKey(notes[key.noteIndex], key.pitch));
      else wrongKeyRemovers.delete(keyIndex);
    },
  };
}

/** Counts in, then moves with the clock. */
export function createTimedPacer(options: PacerOptions): Pacer {
  const { pass, playedBarIndex, audioOutput, marks } = options;
  const { score, timeline, tools, scope } = pass;
  const { latencyMs } = pass.input;
  const { barIndex, startMs } = timeline.bars[playedBarIndex];
  const matcher = createMatcher(
    { ...scope, timeline, startMs },
    createMarkingListener(timeline.notes, marks),
  );
  const countIn = getCountIn(score.bars[barIndex], startMs, tools.tempoPct);
  const playback = audioOutput.play(createProgram(options, countIn));
  const originMs = playback.startTimeMs - countIn[0].timeMs;
  const motion: CursorMotion = { kind: 'moving', originMs, fromMs: startMs, untilMs: timeline.durationMs };
  const events: InputEvent[] = [];

  function getCountInBeat(timeMs: number): number | undefined {
    if (timeMs >= startMs) return undefined;
    return countIn.filter((click) => click.timeMs <= timeMs).at(-1)?.beatNumber ?? 0;
  }

  /** False for a key pressed during the count-in. */
  function isCounted(match: KeyMatch): boolean {
    return match.kind !== 'ignored' && timeline.notes[match.noteIndex].onsetMs >= startMs;
  }

  return {
    expectation: { kind: 'timed', timeline, hands: tools.hands, originMs, fromMs: startMs },
    isFirstKey: () => false,
    isExhausted: () => false,
    handleEvent(clockEvent) {
      const event = { ...clockEvent, timeMs: clockEvent.timeMs - originMs };
      events.push(event);
      return event.type === 'noteOn' ? getMatchOutcome(matcher.addKey(event)) : undefined;
    },
    advance(nowMs) {
      const timeMs = nowMs - originMs;
      matcher.advanceTo(timeMs - latencyMs - DELIVERY_MARGIN_MS);
      return {
        positionMs: clampValue(timeMs, startMs, timeline.durationMs),
        pendingFromMs: Math.max(startMs, timeMs - ONSET_TOLERANCE_MS),
        motion,
        countInBeat: getCountInBeat(timeMs),
        isEnded: timeMs - latencyMs >= timeline.durationMs + END_MARGIN_MS,
      };
    },
    stop() {
      playback.stop();
      const matches = matcher.getKeys();
      let keyIndex = 0;
      return events
        .map((event) => ({ event, match: event.type === 'noteOn' ? matches[keyIndex++] : undefined }))
        .filter(({ match }) => !match || isCounted(match));
    },
  };
}
