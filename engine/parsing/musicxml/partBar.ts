import { roundToMultiple } from '@/engine/math/rounding';
import { getMeterTicks, getValueTicks, TICKS_PER_QUARTER } from '@/engine/score/ticks';

import type {
  AttributesEvent,
  BarEvent,
  BarlineEvent,
  DirectionEvent,
  NoteEvent,
  Transposition,
} from './events';
import { UNMETERED } from './readAttributes';

export interface TimedNote {
  event: NoteEvent;
  tick: number;
  durationTicks: number;
}

export interface TimedDirection {
  event: DirectionEvent;
  tick: number;
  /** `tick` moved by the direction's `<offset>`. */
  printedTick: number;
}

/** One part's events of one bar, each at its tick, in document order. */
export interface PartBar {
  notes: TimedNote[];
  directions: TimedDirection[];
  attributes: { event: AttributesEvent; tick: number }[];
  barlines: BarlineEvent[];
  /** The furthest tick that a `<forward>` reaches. */
  forwardEndTick: number;
  /** The length of a full bar. Absent where the file gives no meter. */
  meterTicks?: number;
  /** Set where the bar is written in longer values than those that its tempo counts. */
  tempoRatio?: number;
  transposition?: Transposition;
}

/** What carries over from one bar of a part to the next. */
export interface PartState {
  ticksPerDivision: number;
  meterTicks?: number;
  transposition?: Transposition;
}

const ROUNDING_TOLERANCE_RATIO = 0.03;
const SHORTEST_NOTE_TICKS = getValueTicks(256);

/** May be fractional. A tuplet that the divisions cannot express is rounded in the file, so it takes its written length. */
function getExactTicks({ duration, value, chordDetails }: NoteEvent, ticksPerDivision: number): number {
  const { grace, tuplet, dotCount } = chordDetails;
  if (grace) return 0;
  if (duration === undefined || duration <= 0) return value ? getValueTicks(value, dotCount, tuplet) : 0;
  const statedTicks = duration * ticksPerDivision;
  if (!tuplet || !value) return statedTicks;
  const writtenTicks = (getValueTicks(value, dotCount) * tuplet.normalCount) / tuplet.actualCount;
  const toleranceTicks = Math.max(ticksPerDivision, writtenTicks * ROUNDING_TOLERANCE_RATIO);
  return Math.abs(writtenTicks - statedTicks) < toleranceTicks ? writtenTicks : statedTicks;
}

/** The nearest multiple of a 32nd note or of a triplet 16th within `toleranceTicks`, else `tick`. */
function snapTick(tick: number, toleranceTicks: number): number {
  for (const gridTicks of [TICKS_PER_QUARTER, TICKS_PER_QUARTER / 8, TICKS_PER_QUARTER / 6]) {
    const snappedTick = roundToMultiple(tick, gridTicks);
    if (Math.abs(snappedTick - tick) <= toleranceTicks) return snappedTick;
  }
  return tick;
}

/** Some converters sort a bar's children by name, which leaves every `<backup>` at the end. Each belongs to a change of voice. */
function restoreBackups(events: BarEvent[]): BarEvent[] {
  const firstMoveIndex = events.findIndex(({ kind }) => kind === 'move');
  if (firstMoveIndex < 0 || events.slice(firstMoveIndex).some(({ kind }) => kind === 'note')) return events;
  const backups = events.filter((event) => event.kind === 'move' && event.duration < 0);
  if (backups.length === 0) return events;
  const restoredEvents: BarEvent[] = [];
  let voiceNumber: number | undefined;
  for (const event of events) {
    if (event.kind === 'note' && !event.isChordMember) {
      if (event.voiceNumber !== (voiceNumber ?? event.voiceNumber))
        restoredEvents.push(...backups.splice(0, 1));
      voiceNumber = event.voiceNumber;
    }
    if (event.kind !== 'move') restoredEvents.push(event);
  }
  return restoredEvents;
}

/** Sibelius omits dots and tuplets from the `<duration>` of a chord's further notes, so an equal value decides. */
function timeChordMember(event: NoteEvent, firstNote: TimedNote, ticksPerDivision: number): TimedNote {
  const hasSameValue = event.value !== undefined && event.value === firstNote.event.value;
  const durationTicks = hasSameValue
    ? firstNote.durationTicks
    : Math.round(getExactTicks(event, ticksPerDivision));
  return { event, tick: firstNote.tick, durationTicks };
}

/** After a rounded tuplet, a very short move only corrects the rounding, which exact tuplet lengths do not have. */
function movePosition(position: number, moveTicks: number, roundingErrorTicks: number): number {
  const movedPosition = Math.max(0, position + moveTicks);
  if (roundingErrorTicks === 0) return movedPosition;
  if (Math.abs(moveTicks) <= Math.max(roundingErrorTicks, SHORTEST_NOTE_TICKS)) return position;
  return snapTick(movedPosition, roundingErrorTicks + 1);
}

/** Follows the position through notes, `<backup>` and `<forward>`. Updates `state`. */
export function timeEvents(events: BarEvent[], state: PartState): PartBar {
  const bar: PartBar = { notes: [], directions: [], attributes: [], barlines: [], forwardEndTick: 0 };
  let position = 0;
  let roundingErrorTicks = 0;
  let firstNote: TimedNote | undefined;
  for (const event of restoreBackups(events)) {
    const tick = Math.round(position);
    if (event.kind === 'note' && event.isChordMember && firstNote) {
      bar.notes.push(timeChordMember(event, firstNote, state.ticksPerDivision));
    } else if (event.kind === 'note') {
      const exactTicks = getExactTicks(event, state.ticksPerDivision);
      if (event.chordDetails.tuplet && event.duration) {
        roundingErrorTicks += Math.abs(exactTicks - event.duration * state.ticksPerDivision);
      }
      position += exactTicks;
      firstNote = { event, tick, durationTicks: Math.round(position) - tick };
      bar.notes.push(firstNote);
    } else if (event.kind === 'move') {
      position = movePosition(position, event.duration * state.ticksPerDivision, roundingErrorTicks);
      if (event.duration > 0) bar.forwardEndTick = Math.max(bar.forwardEndTick, Math.round(position));
    } else if (event.kind === 'direction') {
      const printedTick = Math.max(0, Math.round(position + event.offset * state.ticksPerDivision));
      bar.directions.push({ event, tick, printedTick });
    } else if (event.kind === 'attributes') {
      if (event.divisions) state.ticksPerDivision = TICKS_PER_QUARTER / event.divisions;
      state.transposition = event.transposition ?? state.transposition;
      if (event.meter) state.meterTicks = event.meter === UNMETERED ? undefined : getMeterTicks(event.meter);
      bar.attributes.push({ event, tick });
    } else {
      bar.barlines.push(event);
    }
  }
  return { ...bar, meterTicks: state.meterTicks, transposition: state.transposition };
}

/** A part with its bars read. */
export interface TimedPart {
  staffCount: number;
  bars: PartBar[];
}
