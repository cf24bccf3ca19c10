import { listIntegers } from '@/engine/math/integers';
import type { Bar, Chord, ChordPosition, Voice } from '@/types/score';

const ORNAMENT_RANGE_SEMITONES = 2;

/** The pitches that a trill, turn or mordent on `pitch` may use. */
export function listOrnamentPitches(pitch: number): number[] {
  return listIntegers(pitch - ORNAMENT_RANGE_SEMITONES, pitch + ORNAMENT_RANGE_SEMITONES);
}

function getChordPitches(chord: Chord | undefined): number[] {
  return chord?.notes.map((note) => note.pitch) ?? [];
}

function findChord(bars: Bar[], { barIndex, voiceId, chordIndex }: ChordPosition): Chord | undefined {
  return bars[barIndex].voices.find((voice) => voice.id === voiceId)?.chords[chordIndex];
}

/** The pitches that the ornament, tremolo or glissando of a chord may use for its note of `pitch`. */
export function getOrnamentPitches(
  bars: Bar[],
  bar: Bar,
  voice: Voice,
  chordIndex: number,
  pitch: number,
): number[] | undefined {
  const chord = voice.chords[chordIndex];
  if (chord.ornament) return listOrnamentPitches(pitch);
  if (chord.tremolo?.kind === 'single') return [pitch];
  if (chord.tremolo) {
    const pairedChord = voice.chords[chordIndex + (chord.tremolo.kind === 'start' ? 1 : -1)];
    return [...getChordPitches(chord), ...getChordPitches(pairedChord)];
  }
  for (const span of bar.spans ?? []) {
    if (span.kind !== 'glissando' || findChord(bars, span.start) !== chord) continue;
    const endPitches = getChordPitches(findChord(bars, span.end));
    return listIntegers(Math.min(pitch, ...endPitches), Math.max(pitch, ...endPitches));
  }
  return undefined;
}
