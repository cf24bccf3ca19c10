import { createFingerLookup } from '@/engine/fingering/createFingerLookup';
import { computeSum } from '@/engine/math/statistics';
import { buildExpectedNotes } from '@/engine/playback/expectedNotes';
import { buildPlayedBars } from '@/engine/playback/playedBars';
import type { Bar, Finger, Hand, Score } from '@/types/score';

interface WrittenNote {
  barIndex: number;
  onsetMs: number;
  durationMs: number;
  pitch: number;
  hand: Hand;
  finger: Finger | null;
}

interface ScoreDescription {
  title: string;
  writtenBarCount: number;
  playedBarNumbers: number[];
  durationMs: number;
  notes: WrittenNote[];
}

function roundMs(timeMs: number): number {
  return Math.round(timeMs * 1000) / 1000;
}

/** Leaves out grace and cue chords, and gives each chord of a tremolo its written length. */
function filterSoundingChords(bar: Bar): Bar {
  const voices = bar.voices.map((voice) => ({
    ...voice,
    chords: voice.chords.filter(({ grace, isCue }) => !grace && !isCue).map(({ tremolo, ...chord }) => chord),
  }));
  return { ...bar, voices };
}

/** The notes in written order, with ties merged and repeats not expanded. */
export function listWrittenNotes(score: Score): WrittenNote[] {
  const bars = score.bars.map(filterSoundingChords);
  const getFinger = createFingerLookup(score);
  const writtenOrder = bars.map(({ index }) => index);
  return buildExpectedNotes(bars, buildPlayedBars(score.bars, writtenOrder)).map((note) => ({
    barIndex: note.barIndex,
    onsetMs: roundMs(note.onsetMs),
    durationMs: roundMs(note.durationMs),
    pitch: note.pitch,
    hand: note.hand,
    finger: getFinger(note) ?? null,
  }));
}

export function describeScore(score: Score): ScoreDescription {
  const playedBars = buildPlayedBars(score.bars, score.playOrder);
  return {
    title: score.title,
    writtenBarCount: score.bars.length,
    playedBarNumbers: score.playOrder.map((barIndex) => score.bars[barIndex].number),
    durationMs: roundMs(computeSum(playedBars.map(({ durationMs }) => durationMs))),
    notes: listWrittenNotes(score),
  };
}
