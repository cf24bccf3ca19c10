import { findLowerBound } from '@/engine/math/search';
import type { AudioOutput } from '@/types/audio';
import type { NoteOutcome } from '@/types/grading';
import type { InputEvent } from '@/types/input';
import type { Pacing, PlayerState } from '@/types/player';

import { createFollowPacer } from './createFollowPacer';
import type { NextNoteDisplay } from './createNextNoteDisplay';
import type { ScoreMarks } from './createScoreMarks';
import { createTimedPacer } from './createTimedPacer';
import { createWaitPacer } from './createWaitPacer';
import type { Pacer, PacerOptions } from './pacer';
import type { Pass, PlayedPass } from './pass';
import { type Recording, truncateRecording } from './recording';
import { findPlayedBarIndex } from './timeConversion';

const PRELOADED_NOTE_COUNT = 120;

const PACER_FACTORIES: Record<Pacing, (options: PacerOptions, nowMs: number) => Pacer> = {
  timed: createTimedPacer,
  wait: createWaitPacer,
  follow: createFollowPacer,
};

type TransportView = Pick<PlayerState, 'playedBarIndex' | 'motion' | 'countInBeat'>;

interface TransportOutputs {
  audioOutput: AudioOutput;
  marks: ScoreMarks;
  nextNotes: NextNoteDisplay;
}

export interface Transport {
  getPass(): Pass;
  /** For changes that leave the notes to play as they are. The click changes at the next `start`. */
  updatePass(changes: Partial<Pick<Pass, 'tools' | 'input'>>): void;
  getView(): TransportView;
  /** Defined between `start` and `halt`. */
  getPacer(): Pacer | undefined;
  /** Starts or resumes at the beginning of the current bar. */
  start(nowMs: number): void;
  /** Returns to the beginning of the current bar, and keeps what has been played. */
  halt(): void;
  /** Rests the cursor after the last note. */
  moveToEnd(): void;
  handleEvent(event: InputEvent, nowMs: number): NoteOutcome | undefined;
  /** Returns whether the pass has reached its end. */
  advance(nowMs: number): boolean;
  /** What was played up to the last `halt`. */
  getPlayedPass(): PlayedPass;
}

/** Runs one pass from the bar at `firstPlayedBarIndex` to its end, across any pauses. */
export function createTransport(
  initialPass: Pass,
  firstPlayedBarIndex: number,
  outputs: TransportOutputs,
): Transport {
  const { audioOutput, marks, nextNotes } = outputs;
  const { timeline, tools, input, playerNotes, appNotes } = initialPass;
  const { startMs } = timeline.bars[firstPlayedBarIndex];
  let pass = initialPass;
  let view = createRestingView(firstPlayedBarIndex);
  let pacer: Pacer | undefined;
  let recording: Recording = [];
  let stopMs: number | undefined = startMs;

  function createRestingView(playedBarIndex: number): TransportView {
    return { playedBarIndex, motion: { kind: 'resting', timeMs: timeline.bars[playedBarIndex].startMs } };
  }

  /** On-screen keys and the app's hand outside timed pacing are immediate sounds. */
  function preloadPitches(): void {
    const noteLists = [input.kind === 'screen' ? playerNotes : [], tools.pacing === 'timed' ? [] : appNotes];
    const notes = noteLists.flatMap((list) => {
      const startIndex = findLowerBound(list, startMs, (note) => note.onsetMs);
      return list.slice(startIndex, startIndex + PRELOADED_NOTE_COUNT);
    });
    notes.sort((first, second) => first.onsetMs - second.onsetMs);
    if (notes.length > 0) audioOutput.preloadPitches([...new Set(notes.map((note) => note.pitch))]);
  }

  nextNotes.setNotes(playerNotes);
  nextNotes.showFrom(startMs);
  preloadPitches();

  return {
    getPass: () => pass,
    updatePass(changes) {
      pass = { ...pass, ...changes };
    },
    getView: () => view,
    getPacer: () => pacer,
    start(nowMs) {
      const { playedBarIndex } = view;
      recording = truncateRecording(recording, timeline.notes, timeline.bars[playedBarIndex].startMs);
      nextNotes.showFrom(Infinity);
      marks.clearFrom(playedBarIndex);
      pacer = PACER_FACTORIES[tools.pacing]({ pass, playedBarIndex, audioOutput, marks }, nowMs);
    },
    halt() {
      if (!pacer) return;
      recording = recording.concat(pacer.stop());
      pacer = undefined;
      view = createRestingView(view.playedBarIndex);
      nextNotes.showFrom(timeline.bars[view.playedBarIndex].startMs);
    },
    moveToEnd() {
      view = {
        playedBarIndex: timeline.bars.length - 1,
        motion: { kind: 'resting', timeMs: timeline.durationMs },
      };
      nextNotes.showFrom(Infinity);
    },
    handleEvent: (event, nowMs) => pacer?.handleEvent(event, nowMs),
    advance(nowMs) {
      if (!pacer) return false;
      const { positionMs, pendingFromMs, motion, countInBeat, isEnded } = pacer.advance(nowMs);
      const playedBarIndex = findPlayedBarIndex(timeline, positionMs);
      if (playedBarIndex !== view.playedBarIndex) marks.enterBar(timeline.bars, playedBarIndex);
      nextNotes.showFrom(pendingFromMs);
      view = { playedBarIndex, motion, countInBeat };
      stopMs = isEnded || pacer.isExhausted() ? undefined : positionMs;
      return isEnded;
    },
    getPlayedPass: () => ({ pass, recording, startMs, stopMs }),
  };
}
