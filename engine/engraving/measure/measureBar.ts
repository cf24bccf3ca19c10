import { spellPitch } from '@/engine/theory/pitch';
import type { Bar, Chord } from '@/types/score';

import { createBeamGroups } from './beamGroups';
import { assignChordShape, createChordLayouts } from './chordLayouts';
import { createColumns } from './columns';
import type { MeasuredBar } from './model';
import { createSprings, getTotalLength } from './springs';
import { assignStemDirections } from './stemDirections';
import type { ShapeCache } from '../vexflow/shapeCache';

function measureAsWritten(bar: Bar, shapes: ShapeCache, isFallback: boolean): MeasuredBar {
  const voices = bar.voices.map((voice) => createChordLayouts(bar, voice));
  const beamGroups = createBeamGroups(bar, voices);
  assignStemDirections(voices, beamGroups);
  const chords = voices.flat();
  for (const layout of chords) assignChordShape(layout, shapes);
  const columns = createColumns(bar, chords, shapes);
  const springs = createSprings(bar, columns);
  const width = getTotalLength(springs, 1);
  if (!Number.isFinite(width)) throw new RangeError(`width ${width} of bar ${bar.index} is not finite`);
  return { bar, chords, beamGroups, columns, springs, shapes, isFallback };
}

function simplifyChord(bar: Bar, { tick, staff, notes }: Chord): Chord {
  return {
    tick,
    durationTicks: 0,
    value: 4,
    stem: 'none',
    staff: staff in bar.clefs ? staff : 0,
    notes: notes
      .filter(({ pitch, isHidden }) => Number.isInteger(pitch) && !isHidden)
      .map(({ pitch }) => ({ pitch, spelling: spellPitch(pitch, bar.key.fifths) })),
  };
}

/** Measures the bar as stemless noteheads at their onsets, which needs only each note's tick and pitch. */
export function measureFallbackBar(bar: Bar, shapes: ShapeCache): MeasuredBar {
  const voices = bar.voices.map((voice) => ({
    ...voice,
    chords: voice.chords
      .filter(({ tick, isHidden, grace }) => Number.isFinite(tick) && !isHidden && !grace)
      .map((chord) => simplifyChord(bar, chord))
      .filter(({ notes }) => notes.length > 0),
  }));
  return measureAsWritten({ ...bar, voices, marks: [], spans: [] }, shapes, true);
}

export function measureBar(bar: Bar, shapes: ShapeCache): MeasuredBar {
  try {
    return measureAsWritten(bar, shapes, false);
  } catch {
    return measureFallbackBar(bar, shapes);
  }
}
