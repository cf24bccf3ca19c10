import { findLowerBound } from '@/engine/math/search';
import { convertToBeatBpm, getBeatGroups } from '@/engine/score/meter';
import { getMeterTicks } from '@/engine/score/ticks';
import type { ImportTask } from '@/types/importing';
import type { Bar, Hand, NoteValue, TempoSource, TextMark } from '@/types/score';

import { scaleProgress } from '../../importTask';
import { checkLimit } from '../../limits';
import { createBarFrames } from '../timing/barFrames';
import { computeSteadyTempos, getTempoSource } from '../timing/steadyTempo';
import type { BarFrame, GridChord, MetricalPiece } from '../types';
import { assignClefs } from './clefs';
import { findBarKeys } from './keys';
import { createEndTickFinder } from './noteEnds';
import { quantizeOnsets } from './quantizeOnsets';
import { separateVoices } from './separateVoices';
import { createNoteSpeller } from './spelling';
import { findEnclosingTuplet } from './tuplets';
import { type GridStaff, writeStaff } from './writeStaff';

const BARS_PER_SLICE = 8;

function* createGridStaff(
  piece: MetricalPiece,
  hand: Hand,
  frames: BarFrame[],
  quarterBpms: number[],
): ImportTask<GridStaff> {
  const notes = piece.notes.filter((note) => note.hand === hand);
  const quantized = yield* scaleProgress(
    quantizeOnsets(notes, frames, quarterBpms, piece.isPerformed),
    0,
    0.6,
  );
  const findEndTick = createEndTickFinder(quantized, frames, piece.isPerformed);
  const voices = yield* scaleProgress(separateVoices(quantized.onsets, findEndTick), 0.6, 1);
  return { hand, voices, tuplets: quantized.tuplets };
}

/** The tick of the first note, or of the tuplet that it is in. */
function getFirstTick(staves: GridStaff[]): number {
  const ticks = staves.flatMap(({ voices, tuplets }) =>
    voices.flatMap(([chord]) =>
      chord ? (findEnclosingTuplet(tuplets, chord.startTick) ?? chord).startTick : [],
    ),
  );
  return ticks.length > 0 ? Math.min(...ticks) : 0;
}

/** Omits the silent bars at both ends. A short last bar, which completes a pickup, keeps the meter. */
function trimFrames(frames: BarFrame[], chords: GridChord[], firstTick: number): BarFrame[] {
  const endTick = chords.reduce((tick, chord) => Math.max(tick, chord.endTick), 1);
  const firstIndex = findLowerBound(frames, firstTick + 1, (frame) => frame.endTick);
  const trimmedFrames = frames.slice(
    firstIndex,
    findLowerBound(frames, endTick, (frame) => frame.startTick),
  );
  const [previousFrame, lastFrame] = trimmedFrames.slice(-2);
  const fullTicks = getMeterTicks(previousFrame.meter);
  if (!lastFrame || getMeterTicks(lastFrame.meter) >= fullTicks) return trimmedFrames;
  const fullFrame = { ...lastFrame, endTick: lastFrame.startTick + fullTicks, meter: previousFrame.meter };
  return [...trimmedFrames.slice(0, -1), fullFrame];
}

function createTempoMark({ meter, quarterBpm }: Bar): TextMark {
  const [unitCount] = getBeatGroups(meter);
  const metronome = {
    value: (unitCount === 1 ? meter.beatValue : meter.beatValue / 2) as NoteValue,
    dotCount: unitCount === 3 ? 1 : 0,
    bpm: Math.round(convertToBeatBpm(quarterBpm, meter)),
  };
  return { kind: 'tempo', tick: 0, staff: 0, placement: 'above', text: '', metronome };
}

/** An inferred tempo is printed only when the piece has several. */
function addTempoMarks(bars: Bar[], tempoSource: TempoSource): void {
  const markedBars = bars.filter((bar, index) => bar.quarterBpm !== bars[index - 1]?.quarterBpm);
  if (tempoSource !== 'marked' && markedBars.length === 1) return;
  for (const bar of markedBars) bar.marks = [createTempoMark(bar)];
}

/** Writes the piece on two staves, as at least one bar. */
export function* writeBars(piece: MetricalPiece): ImportTask<Bar[]> {
  const lastTick = piece.notes.reduce((tick, note) => Math.max(tick, note.startTick, note.endTick), 0);
  const allFrames = createBarFrames(piece.meters, lastTick);
  const allTempos = computeSteadyTempos(piece, allFrames);
  yield 0;
  const staves = [
    yield* scaleProgress(createGridStaff(piece, 'R', allFrames, allTempos), 0, 0.3),
    yield* scaleProgress(createGridStaff(piece, 'L', allFrames, allTempos), 0.3, 0.5),
  ];
  const chords = staves.flatMap((staff) => staff.voices.flat());
  const firstTick = getFirstTick(staves);
  const frames = trimFrames(allFrames, chords, firstTick);
  checkLimit('barCount', frames.length);
  const quarterBpms = computeSteadyTempos(piece, frames);
  yield 0.5;
  const keys = findBarKeys(chords, frames, piece.keys);
  yield 0.5;
  const spellNote = yield* scaleProgress(createNoteSpeller(chords, frames, keys), 0.5, 0.6);

  // A first note early in its bar follows a written rest. A later one is a pickup.
  const isLateEntry = firstTick >= (frames[0].startTick + frames[0].endTick) / 2;
  const hasPickup = frames.length > 1 && firstTick > frames[0].startTick && (isLateEntry || piece.hasPickup);
  const bars: Bar[] = [];
  for (const [index, frame] of frames.entries()) {
    const isPickup = index === 0 && hasPickup;
    const startTick = isPickup ? firstTick : frame.startTick;
    const bar: Bar = {
      index,
      number: hasPickup ? index : index + 1,
      durationTicks: frame.endTick - startTick,
      ...(isPickup && { isPickup }),
      key: keys[index],
      meter: frame.meter,
      clefs: ['treble', 'bass'],
      quarterBpm: quarterBpms[index],
      voices: staves.flatMap((staff) => writeStaff(staff, { frame, startTick, spellNote })),
    };
    bars.push(bar);
    if (index % BARS_PER_SLICE === 0) yield 0.6 + (0.3 * index) / frames.length;
  }
  addTempoMarks(bars, getTempoSource(piece));
  yield* scaleProgress(assignClefs(bars), 0.9, 1);
  bars[bars.length - 1].endBarline = 'final';
  return bars;
}
