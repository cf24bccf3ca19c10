import { isBarInRange } from '@/engine/score/barRange';
import type { Bar, BarRange, Chord, Hand, ScoreExcerpt, Voice } from '@/types/score';

import { type BrokenChord, findBrokenChords } from './brokenChords';

/** Each block goes to the voice that has most of its notes. */
function findTargetVoice(voices: Voice[], { sources }: BrokenChord): Voice {
  const countSources = (voice: Voice): number =>
    voice.chords.filter((chord) => sources.includes(chord)).length;
  return voices.reduce((best, voice) => (countSources(voice) > countSources(best) ? voice : best));
}

/** A beam that led into a replaced chord would have no end. */
function removeCutBeams(chords: Chord[], replacedChords: Set<Chord>): Chord[] {
  const groups: Chord[][] = [];
  for (const chord of chords) {
    const isContinued = chord.beams?.[0] === 'continue' || chord.beams?.[0] === 'end';
    if (isContinued && groups.length > 0) groups[groups.length - 1].push(chord);
    else groups.push([chord]);
  }
  return groups.flatMap((group) => {
    const keptChords = group.filter((chord) => !replacedChords.has(chord));
    return keptChords.length === group.length
      ? keptChords
      : keptChords.map((chord) => ({ ...chord, beams: undefined }));
  });
}

function blockBar(bar: Bar, hands: readonly Hand[]): Bar {
  const brokenChords = hands.flatMap((hand) => findBrokenChords(bar, hand));
  const replacedChords = new Set(brokenChords.flatMap(({ sources }) => sources));
  const voices = bar.voices.map((voice) => {
    const blocks = brokenChords
      .filter((brokenChord) => findTargetVoice(bar.voices, brokenChord) === voice)
      .map(({ block }) => block);
    const chords = [...removeCutBeams(voice.chords, replacedChords), ...blocks];
    return { ...voice, chords: chords.sort((first, second) => first.tick - second.tick) };
  });
  return {
    ...bar,
    voices: voices.filter(({ chords }) => chords.length > 0),
    // Slurs and glissandi refer to chords by index, and those chords may be gone.
    spans: bar.spans?.filter(({ kind }) => kind !== 'slur' && kind !== 'glissando'),
  };
}

/** Rewrites each broken chord of `hands` within `range` as one held chord. Other notes are unchanged. */
export function blockChords<Music extends ScoreExcerpt>(
  music: Music,
  range: BarRange,
  hands: readonly Hand[],
): Music {
  return {
    ...music,
    bars: music.bars.map((bar) => (isBarInRange(bar.index, range) ? blockBar(bar, hands) : bar)),
  };
}
