import { findLowerBound } from '@/engine/math/search';
import { clampValue } from '@/engine/math/statistics';
import { getBeatDurations } from '@/engine/score/meter';
import { convertTicksToMs, getMeterTicks } from '@/engine/score/ticks';
import type { ImportTask } from '@/types/importing';

import { scaleProgress } from '../../importTask';
import { groupOnsets, mergeSpreadChords } from '../onsets';
import type { HandNote, MetricalPiece, Onset } from '../types';
import { computeAccents, computeCues } from './accents';
import { type Anchor, decodeRhythm, POSITIONS_PER_BEAT } from './decodeRhythm';
import { estimateMeter } from './estimateMeter';
import { adaptModel } from './rhythmModels';

/** A silence this long may separate two movements, each with its own meter and tempo. */
const MOVEMENT_SILENCE_MS = 2800;
const MIN_MOVEMENT_ONSET_COUNT = 48;

type Movement = Onset<HandNote>[];

function splitMovements(onsets: Onset<HandNote>[]): Movement[] {
  const movements: Movement[] = [[]];
  let soundEndMs = 0;
  onsets.forEach((onset, index) => {
    const shorterSideCount = Math.min(movements[movements.length - 1].length, onsets.length - index);
    if (onset.timeMs - soundEndMs > MOVEMENT_SILENCE_MS && shorterSideCount >= MIN_MOVEMENT_ONSET_COUNT) {
      movements.push([]);
    }
    movements[movements.length - 1].push(onset);
    for (const note of onset.notes) soundEndMs = Math.max(soundEndMs, note.endMs);
  });
  return movements;
}

/** Interpolates between anchors, and continues at `beatMs` after the last. */
function getPosition(anchors: Anchor[], beatMs: number, timeMs: number): number {
  const nextIndex = findLowerBound(anchors, timeMs, (anchor) => anchor.timeMs);
  const previous = anchors[clampValue(nextIndex - 1, 0, anchors.length - 1)];
  const next = anchors[Math.max(1, nextIndex)];
  const positionsPerMs = next
    ? (next.position - previous.position) / (next.timeMs - previous.timeMs)
    : POSITIONS_PER_BEAT / beatMs;
  return previous.position + (timeMs - previous.timeMs) * positionsPerMs;
}

/** Appends `movement` to `piece` at `startTick`, and returns the bar line after it. */
function* appendMovement(piece: MetricalPiece, movement: Movement, startTick: number): ImportTask<number> {
  const cues = yield* scaleProgress(computeCues(movement), 0, 0.1);
  const { meter, model } = yield* scaleProgress(estimateMeter(movement, computeAccents(cues)), 0.1, 0.2);
  const timesMs = movement.map((onset) => onset.timeMs);
  const draftAnchors = yield* scaleProgress(decodeRhythm(timesMs, model), 0.2, 0.6);
  const anchors = yield* scaleProgress(decodeRhythm(timesMs, adaptModel(model, draftAnchors, cues)), 0.6, 1);
  const ticksPerPosition = getBeatDurations(meter)[0] / POSITIONS_PER_BEAT;
  const getTick = (timeMs: number): number =>
    startTick + ticksPerPosition * getPosition(anchors, model.beatMs, timeMs);

  piece.meters.push({ tick: startTick, meter });
  anchors.forEach((anchor, index) => {
    const next = anchors[index + 1] ?? {
      position: anchor.position + POSITIONS_PER_BEAT,
      timeMs: anchor.timeMs + model.beatMs,
    };
    const quarterBpm =
      convertTicksToMs((next.position - anchor.position) * ticksPerPosition, 1) /
      (next.timeMs - anchor.timeMs);
    piece.tempos.push({ tick: index === 0 ? startTick : getTick(anchor.timeMs), quarterBpm });
  });
  let endTick = startTick;
  for (const { timeMs, notes } of movement) {
    for (const note of notes) {
      piece.notes.push({ ...note, startTick: getTick(timeMs), endTick: getTick(note.endMs) });
      endTick = Math.max(endTick, getTick(note.endMs));
    }
    yield 1;
  }
  const barTicks = getMeterTicks(meter);
  return startTick + barTicks * (Math.floor((endTick - startTick) / barTicks) + 1);
}

/** Gives a freely played recording new ticks, meters and tempos, so that bar lines fall with the music. */
export function* trackBeats(notes: HandNote[]): ImportTask<MetricalPiece> {
  const piece: MetricalPiece = { notes: [], tempos: [], meters: [], keys: [], isPerformed: true };
  const onsets = groupOnsets(notes);
  yield 0;
  const movements = splitMovements(mergeSpreadChords(onsets));
  let startTick = 0;
  for (const [index, movement] of movements.entries()) {
    const task = appendMovement(piece, movement, startTick);
    startTick = yield* scaleProgress(task, index / movements.length, (index + 1) / movements.length);
  }
  return piece;
}
