import { getMeterTicks } from '@/engine/score/ticks';
import type { Bar, Chord, ChordPosition, Span, StaffIndex, Tuplet } from '@/types/score';

import { applyDirective, type SpanState } from './applyDirective';
import { NotationError } from './notationError';
import { type ChordContext, parseChord } from './parseChord';
import type { BarSource, VoiceSource } from './splitSource';

export interface VoiceReader {
  /** Adds the voice's chords and marks to `bar`. */
  readBar(bar: Bar): void;
  /** Returns the voice's spans, after checking that each has an end. */
  finishSpans(): Span[];
}

const VOICES_PER_HAND = 4;
/** A chord and its count, such as "[C E]/8*4". It does not match a chord with a slur or a tie. */
const REPEATED_CHORD_PATTERN = /^([^(~]+)\*([2-9])$/;

function applyBarlines(bar: Bar, { openingBarline, closingBarline }: BarSource): void {
  if (openingBarline?.endsWith(':')) bar.isRepeatStart = true;
  if (closingBarline?.startsWith(':')) bar.repeatCount = 2;
  if (closingBarline === '||') bar.endBarline = 'double';
}

/** A tuplet of `actualCount` notes takes the time of the next lower power of two; a duplet takes three. */
function createTuplet(actualCount: number): Tuplet {
  const normalCount = actualCount === 2 ? 3 : 2 ** Math.floor(Math.log2(actualCount - 1));
  return { actualCount, normalCount, isStart: true };
}

/** Reads one voice bar by bar, carrying its octave, value, ties and spans across bar lines. */
export function createVoiceReader(source: VoiceSource, staff: StaffIndex): VoiceReader {
  const voiceId = (source.hand === 'R' ? 1 : 1 + VOICES_PER_HAND) + source.layerIndex;
  const context: ChordContext = {
    tick: 0,
    staff,
    octave: source.hand === 'R' ? 4 : 3,
    value: 4,
    dotCount: 0,
  };
  const spans: SpanState = { closedSpans: [], openSpans: new Map() };
  const slurStarts: ChordPosition[] = [];
  let tiedPitches: number[] = [];

  function resolveTies(chord: Chord): void {
    for (const pitch of tiedPitches) {
      const note = chord.notes.find((candidate) => candidate.pitch === pitch);
      if (!note) throw new NotationError(`the tie from pitch ${pitch} has no next note of that pitch`);
      note.isTieStop = true;
    }
    tiedPitches = chord.notes.filter((note) => note.isTieStart).map((note) => note.pitch);
  }

  function readChord(token: string, bar: Bar, chordIndex: number): Chord {
    const [, slurOpenings, chordToken, slurClosings] = /^(\(*)(.*?)(\)*)$/.exec(token)!;
    const chord = parseChord(chordToken, context);
    if (!chord.grace) resolveTies(chord);
    const position = { barIndex: bar.index, tick: chord.tick, voiceId, chordIndex };
    for (let count = 0; count < slurClosings.length; count++) {
      const start = slurStarts.pop();
      if (!start) throw new NotationError(`"${token}" ends a slur that has no start`);
      spans.closedSpans.push({ kind: 'slur', start, end: position });
    }
    for (let count = 0; count < slurOpenings.length; count++) slurStarts.push(position);
    return chord;
  }

  /** Only the first of the `count` chords has fingering. */
  function readRepeatedChord(token: string, count: number, bar: Bar, chords: Chord[]): void {
    const { octave } = context;
    chords.push(readChord(token, bar, chords.length));
    for (let index = 1; index < count; index++) {
      context.octave = octave;
      chords.push(readChord(token.replace(/-[1-5]/g, ''), bar, chords.length));
    }
  }

  function readToken(token: string, bar: Bar, chords: Chord[]): void {
    const { tick } = context;
    const repetition = REPEATED_CHORD_PATTERN.exec(token);
    if (token.startsWith('!')) {
      applyDirective(token, bar, tick, staff, spans);
    } else if (token.startsWith('"')) {
      (bar.marks ??= []).push({ kind: 'expression', tick, staff, text: token.slice(1, -1) });
    } else if (/^\d\{$/.test(token)) {
      context.tuplet = createTuplet(Number(token[0]));
    } else if (token === '}') {
      const tuplet = chords.at(-1)?.tuplet;
      if (!tuplet) throw new NotationError('"}" ends a tuplet that has no start');
      tuplet.isStop = true;
      context.tuplet = undefined;
    } else if (token === 'R') {
      context.tick = getMeterTicks(bar.meter);
      chords.push({ tick, durationTicks: context.tick, value: 1, staff, notes: [], isBarRest: true });
    } else if (repetition) {
      readRepeatedChord(repetition[1], Number(repetition[2]), bar, chords);
    } else {
      chords.push(readChord(token, bar, chords.length));
    }
  }

  return {
    readBar(bar) {
      const barSource = source.bars[bar.index];
      if (!barSource?.tokens.length) {
        if (source.layerIndex === 0)
          throw new NotationError(`${source.label}, bar ${bar.index + 1}: the bar is missing`);
        return;
      }
      const chords: Chord[] = [];
      context.tick = 0;
      try {
        barSource.tokens.forEach((token) => readToken(token, bar, chords));
        if (bar.voices.length > 0 && context.tick !== bar.durationTicks) {
          throw new NotationError(
            `the voice lasts ${context.tick} ticks, and the first voice ${bar.durationTicks}`,
          );
        }
      } catch (error) {
        throw new NotationError(`${source.label}, bar ${bar.index + 1}: ${(error as Error).message}`);
      }
      applyBarlines(bar, barSource);
      bar.durationTicks = context.tick;
      bar.voices.push({ id: voiceId, hand: source.hand, chords });
    },

    finishSpans() {
      const [openKind] = [
        ...spans.openSpans.keys(),
        ...slurStarts.map(() => 'slur'),
        ...tiedPitches.map(() => 'tie'),
      ];
      if (openKind) throw new NotationError(`${source.label}: a ${openKind} has no end`);
      return spans.closedSpans;
    },
  };
}
