import { listIntegers } from '@/engine/math/integers';
import type { Random } from '@/engine/math/random';
import { TICKS_PER_QUARTER } from '@/engine/score/ticks';
import type { DegreeRange, HarmonySpan, RhythmSlot } from '@/types/sightReading';

import {
  DOMINANT,
  findSpan,
  isChordTone,
  LEADING_NOTE,
  MEDIANT,
  reduceDegree,
  SUPERTONIC,
  TONIC,
} from './harmony';

export interface MelodyPlan extends DegreeRange {
  /** Without the rests. */
  notes: RhythmSlot[];
  harmony: HarmonySpan[];
  /** The semitones from the tonic to each degree from 0 to 6. */
  scaleSemitones: number[];
  hasLeadingNote: boolean;
  /** Bar 3 mirrors the contour of bar 1 instead of repeating it. */
  isMotifInverted: boolean;
}

/** How likely a move is, by its size in scale steps. */
const MOVE_WEIGHTS = [0.9, 5, 2, 0.7, 0.4];
/** A step is this much likelier when it keeps the direction of the last. */
const SAME_DIRECTION_FACTOR = 1.6;
const MAX_SEARCH_STEPS = 200;
const MIN_STEP_FRACTION = 0.6;
const MIN_DISTINCT_DEGREES = 4;
const MOTIF_REPEAT_BAR_INDEX = 2;
const TRITONE_SEMITONES = 6;

function getSemitones({ scaleSemitones }: MelodyPlan, degree: number): number {
  return scaleSemitones[reduceDegree(degree)] + 12 * Math.floor(degree / scaleSemitones.length);
}

export function isInHarmony({ notes, harmony }: MelodyPlan, index: number, degree: number): boolean {
  return isChordTone(degree, findSpan(harmony, notes[index].tick).rootDegree);
}

/** Long notes and those that start with a bass note belong to the chord, and the last two make the cadence. */
function isDegreeAllowed(plan: MelodyPlan, index: number, degree: number): boolean {
  const { notes, harmony, hasLeadingNote } = plan;
  const { tick, durationTicks } = notes[index];
  const scaleDegree = reduceDegree(degree);
  if (scaleDegree === LEADING_NOTE && !hasLeadingNote) return false;
  if (index === notes.length - 1) return scaleDegree === TONIC;
  if (index === notes.length - 2) return scaleDegree === SUPERTONIC || scaleDegree === LEADING_NOTE;
  // The mediant may be an appoggiatura over the dominant, as in the cadence 3-2-1.
  if (
    index === notes.length - 3 &&
    scaleDegree === MEDIANT &&
    findSpan(harmony, tick).rootDegree === DOMINANT
  )
    return true;
  const isStressed = durationTicks > TICKS_PER_QUARTER || findSpan(harmony, tick).tick === tick;
  return !isStressed || isInHarmony(plan, index, degree);
}

/** Whether the melody `degrees` may continue with `degree`. */
function isMoveAllowed(plan: MelodyPlan, degrees: number[], degree: number): boolean {
  const { notes } = plan;
  const index = degrees.length;
  const previous = degrees[index - 1];
  const move = degree - previous;
  const previousMove = index > 1 ? previous - degrees[index - 2] : undefined;
  const semitones = Math.abs(getSemitones(plan, degree) - getSemitones(plan, previous));
  const isStep = Math.abs(move) === 1;

  const isAugmented =
    semitones === TRITONE_SEMITONES || (isStep && semitones > 2) || semitones > Math.abs(move) * 2;
  const isTrill = index > 2 && degree === degrees[index - 2] && previous === degrees[index - 3];
  if (isAugmented || isTrill || (move === 0 && previousMove === 0)) return false;

  const isMotifRepeat =
    notes[index - 1].barIndex === MOTIF_REPEAT_BAR_INDEX && notes[index].barIndex === MOTIF_REPEAT_BAR_INDEX;
  if (isMotifRepeat && index < notes.length - 2) {
    const motifIndex = index - notes.findIndex(({ barIndex }) => barIndex === MOTIF_REPEAT_BAR_INDEX);
    const motifMove = degrees[motifIndex] - degrees[motifIndex - 1];
    if (move !== (plan.isMotifInverted ? -motifMove : motifMove)) return false;
  }

  // A leap of a fourth or more is followed by a change of direction.
  if (previousMove !== undefined && Math.abs(previousMove) > 2 && move * previousMove >= 0) return false;
  if (isStep) return true;
  const isAfterShortNote = notes[index - 1].durationTicks < TICKS_PER_QUARTER / 2;
  const isCadence = index === notes.length - 1;
  const isUnresolved = reduceDegree(previous) === LEADING_NOTE && Math.abs(move) > 2;
  return (
    !isAfterShortNote &&
    !isCadence &&
    !isUnresolved &&
    isInHarmony(plan, index - 1, previous) &&
    isInHarmony(plan, index, degree)
  );
}

function getMoveWeight(degrees: number[], degree: number): number {
  if (degrees.length === 0) return 1;
  const [beforePrevious, previous] = [degrees[degrees.length - 2], degrees[degrees.length - 1]];
  const move = degree - previous;
  const isRun = Math.abs(move) === 1 && move === previous - beforePrevious;
  return (MOVE_WEIGHTS[Math.abs(move)] ?? 0) * (isRun ? SAME_DIRECTION_FACTOR : 1);
}

/** The degrees that may follow `degrees`, in a weighted random order. */
function listCandidates(random: Random, plan: MelodyPlan, degrees: number[]): number[] {
  const { lowestDegree, highestDegree } = plan;
  return listIntegers(lowestDegree, highestDegree)
    .filter((degree) => getMoveWeight(degrees, degree) > 0 && isDegreeAllowed(plan, degrees.length, degree))
    .filter((degree) => degrees.length === 0 || isMoveAllowed(plan, degrees, degree))
    .map((degree) => ({ degree, rank: random() ** (1 / getMoveWeight(degrees, degree)) }))
    .sort((first, second) => second.rank - first.rank)
    .map(({ degree }) => degree);
}

function hasMelodicContour(degrees: number[]): boolean {
  const stepCount = degrees.filter((degree, index) => Math.abs(degree - degrees[index - 1]) === 1).length;
  return (
    stepCount / (degrees.length - 1) >= MIN_STEP_FRACTION && new Set(degrees).size >= MIN_DISTINCT_DEGREES
  );
}

/** One scale degree per note, found by backtracking, or `undefined` when none is found within `MAX_SEARCH_STEPS`. */
export function composeMelody(random: Random, plan: MelodyPlan): number[] | undefined {
  let remainingSteps = MAX_SEARCH_STEPS;
  function extendMelody(degrees: number[]): number[] | undefined {
    if (degrees.length === plan.notes.length) return degrees;
    if (remainingSteps-- <= 0) return undefined;
    for (const degree of listCandidates(random, plan, degrees)) {
      const melody = extendMelody([...degrees, degree]);
      if (melody) return melody;
    }
    return undefined;
  }
  const melody = extendMelody([]);
  return melody && hasMelodicContour(melody) ? melody : undefined;
}
