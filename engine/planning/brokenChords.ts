import { computeSum } from '@/engine/math/statistics';
import { getBeats } from '@/engine/playback/beats';
import { getValueTicks } from '@/engine/score/ticks';
import type { Bar, Chord, Hand, NoteValue, ScoreNote } from '@/types/score';

import { listHandChords } from './onsets';

const OCTAVE_SEMITONES = 12;
const MAX_CHORD_NOTE_COUNT = 5;
const BLOCK_VALUES: NoteValue[] = [1, 2, 4, 8];

interface TickWindow {
  tick: number;
  durationTicks: number;
}

export interface BrokenChord {
  /** The chords and rests that `block` replaces. */
  sources: Chord[];
  /** The same pitches as one chord that lasts as long as the figure. */
  block: Chord;
}

/** The ways to divide a bar, finest first: beats, halves and the whole bar. */
function listDivisions(bar: Bar): TickWindow[][] {
  const beats = getBeats(bar).filter(({ tick }) => tick >= 0);
  const halfTicks = bar.durationTicks / 2;
  const halves = [0, halfTicks].map((tick) => ({ tick, durationTicks: halfTicks }));
  const hasHalves = beats.length >= 4 && beats.length % 2 === 0;
  return [beats, ...(hasHalves ? [halves] : []), [{ tick: 0, durationTicks: bar.durationTicks }]];
}

function findWrittenValue(durationTicks: number): Pick<Chord, 'value' | 'dotCount'> | undefined {
  for (const value of BLOCK_VALUES) {
    if (getValueTicks(value) === durationTicks) return { value };
    if (getValueTicks(value, 1) === durationTicks) return { value, dotCount: 1 };
  }
  return undefined;
}

function listDistinctNotes(chords: Chord[]): ScoreNote[] {
  const notes = new Map<number, ScoreNote>();
  for (const { pitch, spelling } of chords.flatMap((chord) => chord.notes))
    notes.set(pitch, { pitch, spelling });
  return [...notes.values()].sort((first, second) => first.pitch - second.pitch);
}

/** A scale fragment is not a chord, in any inversion: at most one interval is a second, and none a semitone. */
function isChordShape(notes: ScoreNote[]): boolean {
  const gaps = notes.slice(1).map(({ pitch }, index) => pitch - notes[index].pitch);
  const octaveGap = OCTAVE_SEMITONES - computeSum(gaps);
  const secondCount = [...gaps, octaveGap].filter((gap) => gap === 1 || gap === 2).length;
  return notes.length >= 3 && !gaps.includes(1) && secondCount <= 1;
}

/** Two notes that enter one after the other and are held together, as in a prelude's left hand. */
function isHeldPair(notes: ScoreNote[], chords: Chord[], { tick, durationTicks }: TickWindow): boolean {
  const isHeld = (chord: Chord): boolean =>
    chord.tick + chord.durationTicks === tick + durationTicks || chord.notes[0].isTieStart === true;
  return notes.length === 2 && chords.every(isHeld);
}

/** False when replacing `chords` would cut a tie or a tuplet, or lose an ornament. */
function isSelfContained(chords: Chord[]): boolean {
  const notes = chords.flatMap((chord) => chord.notes);
  const tieBalance = computeSum(notes.map((note) => Number(!!note.isTieStart) - Number(!!note.isTieStop)));
  const tupletBalance = computeSum(
    chords.map(({ tuplet }) => Number(!!tuplet?.isStart) - Number(!!tuplet?.isStop)),
  );
  const isUnornamented = chords.every(
    ({ grace, ornament, tremolo, isCue }) => !(grace ?? ornament ?? tremolo ?? isCue),
  );
  return isUnornamented && tieBalance === 0 && tupletBalance === 0;
}

function findInWindow(chords: Chord[], window: TickWindow, beatTicks: number): BrokenChord | undefined {
  const endTick = window.tick + window.durationTicks;
  const overlapping = chords.filter(
    ({ tick, durationTicks }) => tick < endTick && tick + Math.max(durationTicks, 1) > window.tick,
  );
  const sources = overlapping.filter(
    ({ tick, durationTicks }) => tick >= window.tick && tick + durationTicks <= endTick,
  );
  const sounding = sources.filter(({ notes }) => notes.length > 0);
  const onsetTicks = [...new Set(sounding.map(({ tick }) => tick))].sort((first, second) => first - second);
  const hasSubdividedBeat = onsetTicks.some(
    (tick, index) => index > 0 && tick - onsetTicks[index - 1] < beatTicks,
  );
  const writtenValue = findWrittenValue(window.durationTicks);
  if (!hasSubdividedBeat || !writtenValue) return undefined;

  const notes = listDistinctNotes(sounding);
  const heldNotes = listDistinctNotes(overlapping);
  const span = heldNotes[heldNotes.length - 1].pitch - heldNotes[0].pitch;
  if (span > OCTAVE_SEMITONES || heldNotes.length > MAX_CHORD_NOTE_COUNT) return undefined;
  const isMostlySingleNotes = sounding.filter((chord) => chord.notes.length > 1).length * 2 < sounding.length;
  const isFigure = onsetTicks.length >= 3 && isMostlySingleNotes && isChordShape(notes);
  if (!(isFigure || isHeldPair(notes, sounding, window)) || !isSelfContained(sources)) return undefined;
  const { tick, durationTicks } = window;
  return { sources, block: { tick, durationTicks, ...writtenValue, staff: sounding[0].staff, notes } };
}

export function countCoveredChords(brokenChords: BrokenChord[]): number {
  return brokenChords.flatMap(({ sources }) => sources).filter(({ notes }) => notes.length > 0).length;
}

/** The broken chords of one hand that fit within an octave, by the division of the bar that covers most notes. */
export function findBrokenChords(bar: Bar, hand: Hand): BrokenChord[] {
  const chords = listHandChords(bar, hand);
  const beatTicks = getBeats(bar)[0]?.durationTicks ?? 0;
  return listDivisions(bar)
    .map((windows) => windows.flatMap((window) => findInWindow(chords, window, beatTicks) ?? []))
    .reduce((best, found) => (countCoveredChords(found) > countCoveredChords(best) ? found : best));
}
