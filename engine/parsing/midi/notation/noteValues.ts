import { getBeatDurations } from '@/engine/score/meter';
import { getValueTicks } from '@/engine/score/ticks';
import type { Chord, NoteValue } from '@/types/score';

import type { BarFrame, TickSpan, TupletSpan } from '../types';

type WrittenValue = Pick<Chord, 'tick' | 'durationTicks' | 'value' | 'dotCount' | 'tuplet'>;

interface Candidate {
  value: NoteValue;
  dotCount: number;
  ticks: number;
}

/** A 64th note. */
export const SHORTEST_TICKS = getValueTicks(64);

/** Longest first. Every quantised length is a multiple of the last. */
const CANDIDATES: Candidate[] = ([1, 2, 4, 8, 16, 32, 64] as const)
  .flatMap((value) => [1, 0].map((dotCount) => ({ value, dotCount, ticks: getValueTicks(value, dotCount) })))
  .filter(({ ticks }) => ticks % SHORTEST_TICKS === 0);

export function isDottedLength(ticks: number): boolean {
  return ticks % (3 * SHORTEST_TICKS) === 0;
}

/** The offsets of a bar's beats and of its end. */
function getBeatOffsets(frame: BarFrame): number[] {
  const offsets = [0];
  for (const beatTicks of getBeatDurations(frame.meter))
    offsets.push(offsets[offsets.length - 1] + beatTicks);
  return offsets;
}

function isReadableWithinBeat(
  { value, dotCount, ticks }: Candidate,
  offset: number,
  beatTicks: number,
  isRest: boolean,
): boolean {
  if (ticks === beatTicks) return true;
  const plainTicks = getValueTicks(value);
  if (isRest) return dotCount === 0 && offset % plainTicks === 0 && plainTicks <= beatTicks / 2;
  return offset % (plainTicks / 2) === 0;
}

/** A value that crosses a beat starts on one, and does not hide the middle of a bar of four beats. */
function isReadableAcrossBeats(
  candidate: Candidate,
  offset: number,
  beatOffsets: number[],
  isRest: boolean,
): boolean {
  const beatIndex = beatOffsets.indexOf(offset);
  if (beatIndex < 0) return false;
  const beatCount = beatOffsets.length - 1;
  const endsOnBeat = beatOffsets.includes(offset + candidate.ticks);
  if (isRest)
    return endsOnBeat && candidate.ticks * 2 === beatOffsets[beatCount] && offset % candidate.ticks === 0;
  if (endsOnBeat || isDottedLength(beatOffsets[beatIndex + 1] - offset)) return endsOnBeat;
  return beatCount !== 4 || beatIndex !== 1;
}

function chooseValue(
  offset: number,
  remainingTicks: number,
  beatOffsets: number[],
  isRest: boolean,
): Candidate {
  const nextBeatIndex = beatOffsets.findIndex((beatOffset) => beatOffset > offset);
  const [beatOffset, nextBeatOffset] = [beatOffsets[nextBeatIndex - 1], beatOffsets[nextBeatIndex]];
  const isReadable = (candidate: Candidate): boolean => {
    if (candidate.ticks > remainingTicks) return false;
    if (offset + candidate.ticks > nextBeatOffset)
      return isReadableAcrossBeats(candidate, offset, beatOffsets, isRest);
    const fillsBeat = !isRest && offset + candidate.ticks === nextBeatOffset;
    return (
      fillsBeat || isReadableWithinBeat(candidate, offset - beatOffset, nextBeatOffset - beatOffset, isRest)
    );
  };
  return CANDIDATES.find(isReadable) ?? CANDIDATES[CANDIDATES.length - 1];
}

function createValue(tick: number, durationTicks: number, { value, dotCount }: Candidate): WrittenValue {
  return dotCount > 0 ? { tick, durationTicks, value, dotCount } : { tick, durationTicks, value };
}

function writePlainSpan({ startTick, endTick }: TickSpan, frame: BarFrame, isRest: boolean): WrittenValue[] {
  const beatOffsets = getBeatOffsets(frame);
  const values: WrittenValue[] = [];
  for (let tick = startTick; tick < endTick;) {
    const candidate = chooseValue(tick - frame.startTick, endTick - tick, beatOffsets, isRest);
    values.push(createValue(tick, candidate.ticks, candidate));
    tick += candidate.ticks;
  }
  return values;
}

function writeTupletSpan({ startTick, endTick }: TickSpan, tuplet: TupletSpan): WrittenValue[] {
  const { actualCount, normalCount } = tuplet;
  const values: WrittenValue[] = [];
  let tick = startTick;
  for (const candidate of CANDIDATES) {
    const durationTicks = (candidate.ticks * normalCount) / actualCount;
    if (tick + durationTicks > endTick) continue;
    values.push({
      ...createValue(tick, durationTicks, candidate),
      tuplet: {
        actualCount,
        normalCount,
        ...(tick === tuplet.startTick && { isStart: true }),
        ...(tick + durationTicks === tuplet.endTick && { isStop: true }),
      },
    });
    tick += durationTicks;
  }
  return values;
}

/**
 * Divides a note or a rest within one bar into values that show the beats. `tuplets` are those that its
 * voice uses in the bar. Ticks still count from the start of the piece.
 */
export function writeValues(
  span: TickSpan,
  frame: BarFrame,
  tuplets: TupletSpan[],
  isRest: boolean,
): WrittenValue[] {
  const values: WrittenValue[] = [];
  let startTick = span.startTick;
  for (const tuplet of tuplets) {
    if (tuplet.endTick <= startTick || tuplet.startTick >= span.endTick) continue;
    const overlap = {
      startTick: Math.max(startTick, tuplet.startTick),
      endTick: Math.min(span.endTick, tuplet.endTick),
    };
    values.push(...writePlainSpan({ startTick, endTick: overlap.startTick }, frame, isRest));
    values.push(...writeTupletSpan(overlap, tuplet));
    startTick = overlap.endTick;
  }
  return values.concat(writePlainSpan({ startTick, endTick: span.endTick }, frame, isRest));
}
