/** Repairs the bars that exporters write longer than their meter. */
import type { BarEvent } from './events';
import { type PartBar, type PartState, type TimedNote, type TimedPart, timeEvents } from './partBar';

/** The length of a bar in compound time, such as 18/16, relative to the simple time that it stands against. */
const COMPOUND_RATIO = 3 / 2;

/** A bar whose two staves have lengths of exactly 3 to 2, one of which is the meter's. */
interface UnequalBar {
  bar: PartBar;
  /** The staff that does not match the meter. */
  staff: number;
  /** After 0 where the backup to that staff is in its own time, and so falls short. */
  startTick: number;
  isOverfull: boolean;
}

function getEndTick({ notes }: PartBar): number {
  return notes.reduce((endTick, { tick, durationTicks }) => Math.max(endTick, tick + durationTicks), 0);
}

function isHiddenRest({ event }: TimedNote): boolean {
  return !event.spelling && event.noteDetails.isHidden === true;
}

function stretchSilence(event: BarEvent): BarEvent {
  const isSilence = event.kind === 'move' || (event.kind === 'note' && !event.spelling);
  return isSilence && event.duration ? { ...event, duration: event.duration * COMPOUND_RATIO } : event;
}

/**
 * Times the events of one bar and updates `state`. Where each staff has its own meter, MuseScore writes notes in
 * the staff's compound time but rests and moves in the score's simple time. It also pads tuplets with hidden rests.
 */
export function timeBar(events: BarEvent[], state: PartState): PartBar {
  const openingState = { ...state };
  const bar = timeEvents(events, state);
  const { meterTicks = Infinity } = bar;
  if (getEndTick(bar) <= meterTicks) return bar;

  const stretchedBar = timeEvents(events.map(stretchSilence), openingState);
  if (getEndTick(stretchedBar) === meterTicks) return { ...stretchedBar, tempoRatio: COMPOUND_RATIO };
  const isPadding = (note: TimedNote): boolean =>
    isHiddenRest(note) && note.tick + note.durationTicks > meterTicks;
  return { ...bar, notes: bar.notes.filter((note) => !isPadding(note)) };
}

function findUnequalBar(bar: PartBar): UnequalBar | undefined {
  const { meterTicks, forwardEndTick } = bar;
  if (meterTicks === undefined || forwardEndTick > meterTicks) return undefined;
  const startTicks = [Infinity, Infinity];
  const endTicks = [0, 0];
  for (const { event, tick, durationTicks } of bar.notes) {
    if (event.staff > 1 || event.chordDetails.isBarRest) return undefined;
    startTicks[event.staff] = Math.min(startTicks[event.staff], tick);
    endTicks[event.staff] = Math.max(endTicks[event.staff], tick + durationTicks);
  }
  const lengths = endTicks.map((endTick, staff) => endTick - startTicks[staff]);
  if (!lengths.includes(meterTicks) || Math.max(...lengths) !== COMPOUND_RATIO * Math.min(...lengths))
    return undefined;
  const staff = lengths[0] === meterTicks ? 1 : 0;
  return { bar, staff, startTick: startTicks[staff], isOverfull: lengths[staff] > meterTicks };
}

function scaleStaff({ bar, staff, startTick, isOverfull }: UnequalBar): void {
  const tuplet = isOverfull ? { actualCount: 3, normalCount: 2 } : { actualCount: 2, normalCount: 3 };
  if (!isOverfull) bar.tempoRatio = COMPOUND_RATIO;
  const scaleTick = (tick: number): number =>
    Math.round((Math.max(0, tick - startTick) * tuplet.normalCount) / tuplet.actualCount);
  for (const note of bar.notes.filter(({ event }) => event.staff === staff)) {
    note.durationTicks = scaleTick(note.tick + note.durationTicks) - scaleTick(note.tick);
    note.tick = scaleTick(note.tick);
    note.event = { ...note.event, chordDetails: { tuplet, ...note.event.chordDetails } };
  }
  for (const direction of bar.directions.filter(({ event }) => event.staff === staff)) {
    direction.tick = scaleTick(direction.tick);
    direction.printedTick = scaleTick(direction.printedTick);
  }
  for (const change of bar.attributes.filter(({ event }) => event.clefs[0]?.staff === staff)) {
    change.tick = scaleTick(change.tick);
  }
}

/**
 * Fits a staff in compound time against one in simple time, such as 18/16 against 3/4, whose values exporters
 * write unscaled. A short staff may only lack a rest, so none is stretched unless the part has an overfull one.
 */
export function alignStaves({ bars }: TimedPart): void {
  const unequalBars = bars.flatMap((bar) => findUnequalBar(bar) ?? []);
  if (unequalBars.some(({ isOverfull }) => isOverfull)) unequalBars.forEach(scaleStaff);
}
