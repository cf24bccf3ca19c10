import { getValueTicks, TICKS_PER_QUARTER } from '@/engine/score/ticks';

import { ImportError } from '../importError';
import type {
  AttributesEvent,
  BarEvent,
  BarlineEvent,
  DirectionEvent,
  NoteEvent,
  Transposition,
} from './events';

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
  transposition?: Transposition;
}

/** What carries over from one bar of a part to the next. */
export interface PartState {
  ticksPerDivision: number;
  transposition?: Transposition;
}

const MAX_BAR_TICKS = 4_096 * TICKS_PER_QUARTER;
const ROUNDING_TOLERANCE_RATIO = 0.03;

/** A tuplet that the divisions cannot express is rounded in the file, so its written length is used. Not rounded. */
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
    const snappedTick = Math.round(tick / gridTicks) * gridTicks;
    if (Math.abs(snappedTick - tick) <= toleranceTicks) return snappedTick;
  }
  return tick;
}

/** Follows the position through notes, `<backup>` and `<forward>`. Updates `state`. */
export function timeEvents(events: BarEvent[], state: PartState): PartBar {
  const bar: PartBar = { notes: [], directions: [], attributes: [], barlines: [], forwardEndTick: 0 };
  let position = 0;
  let chordPosition = 0;
  let roundingErrorTicks = 0;
  for (const event of events) {
    if (event.kind === 'note') {
      const exactTicks = getExactTicks(event, state.ticksPerDivision);
      if (!event.isChordMember) {
        chordPosition = position;
        position += exactTicks;
        if (event.chordDetails.tuplet && event.duration) {
          roundingErrorTicks += Math.abs(exactTicks - event.duration * state.ticksPerDivision);
        }
      }
      const tick = Math.round(chordPosition);
      const endTick = Math.round(chordPosition + exactTicks);
      if (!(endTick <= MAX_BAR_TICKS)) {
        throw new ImportError('damaged', `note endTick ${endTick} exceeds MAX_BAR_TICKS ${MAX_BAR_TICKS}`);
      }
      bar.notes.push({ event, tick, durationTicks: endTick - tick });
    } else if (event.kind === 'move') {
      position = Math.max(0, position + event.duration * state.ticksPerDivision);
      if (roundingErrorTicks > 0) position = snapTick(position, roundingErrorTicks + 1);
      if (event.duration > 0) bar.forwardEndTick = Math.max(bar.forwardEndTick, Math.round(position));
    } else if (event.kind === 'direction') {
      const printedTick = Math.max(0, Math.round(position + event.offset * state.ticksPerDivision));
      bar.directions.push({ event, tick: Math.round(position), printedTick });
    } else if (event.kind === 'attributes') {
      if (event.divisions) state.ticksPerDivision = TICKS_PER_QUARTER / event.divisions;
      state.transposition = event.transposition ?? state.transposition;
      bar.attributes.push({ event, tick: Math.round(position) });
    } else {
      bar.barlines.push(event);
    }
  }
  bar.transposition = state.transposition;
  return bar;
}

/** A part with its bars read. */
export interface TimedPart {
  staffCount: number;
  bars: PartBar[];
}
