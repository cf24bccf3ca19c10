import { computeMean } from '@/engine/math/statistics';
import type { ImportTask } from '@/types/importing';

import type { GridChord } from '../types';
import type { OrnamentedOnset } from './graceNotes';
import type { FindEndTick } from './noteEnds';

const ONSETS_PER_SLICE = 128;

/** The upper voice, which holds every chord that needs no other, and the lower voice. */
export type StaffVoices = [GridChord[], GridChord[]];

interface GridNote {
  pitch: number;
  endTick: number;
}

/** One note for each key, in ascending pitch. Notes released by the next onset end together. */
function getGridNotes(onsets: OrnamentedOnset[], onsetIndex: number, findEndTick: FindEndTick): GridNote[] {
  const nextTick = onsets[onsetIndex + 1]?.tick ?? Infinity;
  const endTicksByPitch = new Map<number, number>();
  let sharedEndTick = 0;
  for (const note of onsets[onsetIndex].notes) {
    const endTick = findEndTick(note, onsetIndex);
    endTicksByPitch.set(note.pitch, Math.max(endTick, endTicksByPitch.get(note.pitch) ?? 0));
    if (endTick <= nextTick) sharedEndTick = Math.max(sharedEndTick, endTick);
  }
  return [...endTicksByPitch]
    .map(([pitch, endTick]) => ({ pitch, endTick: Math.max(endTick, sharedEndTick) }))
    .sort((first, second) => first.pitch - second.pitch);
}

function createChord(startTick: number, notes: GridNote[]): GridChord {
  const endTick = Math.min(...notes.map((note) => note.endTick));
  return { startTick, endTick, pitches: notes.map((note) => note.pitch), gracePitches: [] };
}

/** One chord, or an upper and a lower one where the shortest notes end before the others. */
function splitByLength(startTick: number, notes: GridNote[]): GridChord[] {
  const whole = createChord(startTick, notes);
  const longNotes = notes.filter((note) => note.endTick > whole.endTick);
  if (longNotes.length === 0) return [whole];
  const shortNotes = notes.filter((note) => note.endTick === whole.endTick);
  return [createChord(startTick, shortNotes), createChord(startTick, longNotes)].sort(
    (first, second) => computeMean(second.pitches) - computeMean(first.pitches),
  );
}

function getSoundingChord(voice: GridChord[], tick: number): GridChord | undefined {
  const chord = voice[voice.length - 1];
  return chord?.endTick > tick ? chord : undefined;
}

/** 0 for the upper voice and 1 for the lower. */
function chooseVoiceIndex(voices: StaffVoices, chord: GridChord, next: OrnamentedOnset | undefined): number {
  const pitch = computeMean(chord.pitches);
  const [upper, lower] = voices.map((voice) => getSoundingChord(voice, chord.startTick));
  if (upper && lower) return pitch >= computeMean([...upper.pitches, ...lower.pitches]) ? 0 : 1;
  if (upper || lower) return upper ? 1 : 0;
  const isHeldBelowNext =
    next && chord.endTick > next.tick && pitch < computeMean(next.notes.map((note) => note.pitch));
  return isHeldBelowNext ? 1 : 0;
}

/** A chord that is still sounding in `voice` is cut short. */
function appendChord(voice: GridChord[], chord: GridChord): void {
  const soundingChord = getSoundingChord(voice, chord.startTick);
  if (soundingChord) soundingChord.endTick = chord.startTick;
  voice.push(chord);
}

/** Writes one hand as a single voice, and uses a second only while a note is held under or over others. */
export function* separateVoices(
  onsets: OrnamentedOnset[],
  findEndTick: FindEndTick,
): ImportTask<StaffVoices> {
  const voices: StaffVoices = [[], []];
  for (const [onsetIndex, { tick, gracePitches }] of onsets.entries()) {
    const notes = getGridNotes(onsets, onsetIndex, findEndTick);
    const isOneVoiceFree = voices.filter((voice) => getSoundingChord(voice, tick)).length === 1;
    const chords = isOneVoiceFree ? [createChord(tick, notes)] : splitByLength(tick, notes);
    chords[0].gracePitches = gracePitches;
    if (chords.length === 2) chords.forEach((chord, voiceIndex) => appendChord(voices[voiceIndex], chord));
    else appendChord(voices[chooseVoiceIndex(voices, chords[0], onsets[onsetIndex + 1])], chords[0]);
    if (onsetIndex % ONSETS_PER_SLICE === 0) yield onsetIndex / onsets.length;
  }
  return voices;
}
