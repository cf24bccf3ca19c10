import type { ImportTask } from '@/types/importing';

import { groupOnsets } from '../onsets';
import type { HandNote, Onset, TimedNote } from '../types';
import {
  advanceHand,
  createHandState,
  getChordCost,
  getHandSwitchCost,
  getSeparationCost,
  type HandState,
} from './handCost';
import { findSoloHand } from './soloHand';

const BEAM_WIDTH = 8;
/** A path that costs this much more than the best is abandoned. */
const BEAM_MARGIN = 12;
/** Bounds the work on a cluster. Only splits this near its middle are tried. */
const MAX_SPLIT_OFFSET = 6;
const ONSETS_PER_SLICE = 32;

/** The lowest `leftCount` notes of an onset go to the left hand. */
interface Split {
  leftCount: number;
  previous?: Split;
}

interface Path {
  cost: number;
  left: HandState;
  right: HandState;
  split?: Split;
}

function extendPaths(paths: Path[], { notes, timeMs }: Onset): Path[] {
  const middleIndex = Math.floor(notes.length / 2);
  const maxLeftCount = Math.min(notes.length, middleIndex + MAX_SPLIT_OFFSET);
  const candidates: Path[] = [];
  let lowestCost = Infinity;
  for (let leftCount = Math.max(0, middleIndex - MAX_SPLIT_OFFSET); leftCount <= maxLeftCount; leftCount++) {
    const leftNotes = notes.slice(0, leftCount);
    const rightNotes = notes.slice(leftCount);
    for (const path of paths) {
      let cost = path.cost + getChordCost(path.left, leftNotes) + getChordCost(path.right, rightNotes);
      if (cost > lowestCost + BEAM_MARGIN) continue;
      if (leftNotes.length === 0) cost += getHandSwitchCost(path.left, timeMs);
      if (rightNotes.length === 0) cost += getHandSwitchCost(path.right, timeMs);
      const left = advanceHand(path.left, leftNotes);
      const right = advanceHand(path.right, rightNotes);
      cost += getSeparationCost(left, right, timeMs);
      lowestCost = Math.min(lowestCost, cost);
      candidates.push({ cost, left, right, split: { leftCount, previous: path.split } });
    }
  }

  // Paths that agree on each hand's latest chord have nearly the same future, so only the lowest-cost one is kept.
  const retainedPaths: Path[] = [];
  for (const path of candidates.sort((first, second) => first.cost - second.cost)) {
    if (retainedPaths.length === BEAM_WIDTH || path.cost > lowestCost + BEAM_MARGIN) break;
    const isDominated = retainedPaths.some(
      ({ left, right }) => left.notes === path.left.notes && right.notes === path.right.notes,
    );
    if (!isDominated) retainedPaths.push(path);
  }
  return retainedPaths;
}

/** Gives each note a hand, by a beam search for the assignment that is easiest to play. */
export function* splitHands(notes: TimedNote[]): ImportTask<HandNote[]> {
  const onsets = groupOnsets(notes);
  yield 0;
  const soloHand = findSoloHand(onsets);
  if (soloHand) return onsets.flatMap((onset) => onset.notes.map((note) => ({ ...note, hand: soloHand })));

  let paths: Path[] = [{ cost: 0, left: createHandState('L'), right: createHandState('R') }];
  for (const [onsetIndex, onset] of onsets.entries()) {
    paths = extendPaths(paths, onset);
    if (onsetIndex % ONSETS_PER_SLICE === 0) yield onsetIndex / onsets.length;
  }

  const handNotes: HandNote[] = [];
  let onsetIndex = onsets.length;
  for (let split = paths[0].split; split; split = split.previous) {
    const { leftCount } = split;
    onsets[--onsetIndex].notes.forEach((note, noteIndex) => {
      handNotes.push({ ...note, hand: noteIndex < leftCount ? 'L' : 'R' });
    });
    if (onsetIndex % ONSETS_PER_SLICE === 0) yield 1;
  }
  return handNotes.reverse();
}
