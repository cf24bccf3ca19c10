import { computeSum } from '@/engine/math/statistics';
import { computePlayOrder } from '@/engine/score/playOrder';
import { TICKS_PER_QUARTER } from '@/engine/score/ticks';
import type { ImportResult, ImportTask } from '@/types/importing';
import type { Bar, Score } from '@/types/score';

import { scaleProgress } from '../importTask';
import { checkLimit } from '../limits';
import { addMarks } from './addMarks';
import { addNavigation } from './addNavigation';
import { addRepeats } from './addRepeats';
import { addSpans } from './addSpans';
import { addTempo } from './addTempo';
import { addVoices, type PartVoices } from './addVoices';
import { assignHands } from './assignHands';
import { createBars } from './createBars';
import { createEventReader } from './eventReader';
import type { PartState, TimedPart } from './partBar';
import type { DescribedPart } from './parts';
import { alignStaves, timeBar } from './repairLengths';
import { mapStaves, type MappedPart } from './staffLayout';

const PARSING_PROGRESS_FRACTION = 0.85;
const CONTEXT_ELEMENT = /<(direction|sound|barline|divisions)/;

/** Of a part that is not played, only bars that may hold a tempo or a repeat are parsed. */
function* readParts(
  parts: DescribedPart[],
  contextParts: DescribedPart[],
  barCount: number,
): ImportTask<TimedPart[]> {
  const readEvents = createEventReader();
  const allParts = [...parts, ...contextParts];
  const timedParts: TimedPart[] = [];
  for (const part of allParts) {
    const isContext = contextParts.includes(part);
    const state: PartState = { ticksPerDivision: TICKS_PER_QUARTER };
    const timedPart: TimedPart = { staffCount: part.staffCount, bars: [] };
    for (let barIndex = 0; barIndex < barCount; barIndex++) {
      const content = part.bars[barIndex]?.content ?? '';
      timedPart.bars.push(
        timeBar(isContext && !CONTEXT_ELEMENT.test(content) ? [] : readEvents(content), state),
      );
      yield (timedParts.length + barIndex / barCount) / allParts.length;
    }
    alignStaves(timedPart);
    timedParts.push(timedPart);
  }
  return timedParts;
}

/** Returns the number of notes that were left out because a piano does not have them. */
function* addNotes(bars: Bar[], parts: MappedPart[]): ImportTask<number> {
  let outOfRangeNoteCount = 0;
  for (const [partIndex, part] of parts.entries()) {
    const partVoices: PartVoices = { drafts: [], chordSpanEnds: [], outOfRangeNoteCount: 0 };
    for (const bar of bars) {
      addVoices(bar, part, partIndex, partVoices);
      yield (partIndex + bar.index / bars.length) / parts.length;
    }
    assignHands(partVoices.drafts, part);
    addSpans(bars, part, partVoices);
    outOfRangeNoteCount += partVoices.outOfRangeNoteCount;
  }
  return outOfRangeNoteCount;
}

/** Converts `parts` to one score. `topPart` supplies tempo and repeats, which exporters often write only there. */
export function* convertParts(
  parts: DescribedPart[],
  topPart: DescribedPart,
  credits: Pick<Score, 'title' | 'composer'>,
): ImportTask<ImportResult> {
  checkLimit('noteCount', computeSum(parts.map(({ noteCount }) => noteCount)));
  // A rest takes as much memory as a note.
  checkLimit('noteCount', computeSum(parts.map(({ restCount }) => restCount)));
  const outlineBars = parts.reduce((longest, part) =>
    part.bars.length > longest.bars.length ? part : longest,
  ).bars;
  const readingTask = readParts(parts, parts.includes(topPart) ? [] : [topPart], outlineBars.length);
  const timedParts = yield* scaleProgress(readingTask, 0, PARSING_PROGRESS_FRACTION);
  const mappedParts = mapStaves(timedParts.slice(0, parts.length));
  const contextParts = timedParts.slice(parts.length);
  const staffCount = parts.length === 1 && parts[0].staffCount === 1 ? 1 : 2;
  const bars = createBars(mappedParts, outlineBars, staffCount);
  const omittedNoteCount = yield* scaleProgress(addNotes(bars, mappedParts), PARSING_PROGRESS_FRACTION, 1);
  for (const bar of bars) addMarks(bar, mappedParts, contextParts);
  yield 1;
  addRepeats(bars, timedParts);
  addNavigation(bars, timedParts);
  const tempoSource = addTempo(bars, timedParts);
  return {
    score: { ...credits, staffCount, bars, tempoSource, playOrder: computePlayOrder(bars) },
    notices: omittedNoteCount > 0 ? [{ kind: 'notes_out_of_range', noteCount: omittedNoteCount }] : [],
  };
}
