import type { Bar, Mark, StaffIndex } from '@/types/score';

import type { UnpositionedMark } from './events';
import type { TimedPart } from './partBar';
import { getStaffTarget, type MappedPart } from './staffLayout';

function getMarkKey(mark: Mark): string {
  return `${mark.kind} ${mark.tick} ${mark.staff} ${mark.text} ${mark.kind === 'tempo' ? mark.metronome?.bpm : ''}`;
}

/** Adds dynamics and text to `bar`. Of `contextParts`, which are not played, only the tempo marks are shown. */
export function addMarks(bar: Bar, parts: MappedPart[], contextParts: TimedPart[]): void {
  const marksByKey = new Map<string, Mark>();
  const addMark = (unpositionedMark: UnpositionedMark, tick: number, staff: StaffIndex): void => {
    const mark = {
      ...unpositionedMark,
      tick: Math.min(tick, bar.durationTicks),
      staff: unpositionedMark.kind === 'tempo' ? 0 : staff,
    };
    marksByKey.set(getMarkKey(mark), mark);
  };
  for (const part of parts) {
    const { directions, notes } = part.bars[bar.index];
    for (const { event, printedTick } of directions) {
      for (const mark of event.marks) addMark(mark, printedTick, getStaffTarget(part, event.staff).staff);
    }
    for (const { event, tick } of notes) {
      event.dynamics?.forEach((mark) => addMark(mark, tick, getStaffTarget(part, event.staff).staff));
    }
  }
  for (const part of contextParts) {
    for (const { event, printedTick } of part.bars[bar.index].directions) {
      for (const mark of event.marks) if (mark.kind === 'tempo') addMark(mark, printedTick, 0);
    }
  }
  if (marksByKey.size > 0)
    bar.marks = [...marksByKey.values()].sort((first, second) => first.tick - second.tick);
}
