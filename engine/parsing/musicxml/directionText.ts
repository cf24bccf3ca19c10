import type { NoteValue, TextMark } from '@/types/score';

export type Metronome = NonNullable<TextMark['metronome']>;

/** A note typed as a Unicode, SMuFL or legacy music font character. The eighth contains the quarter, so it is first. */
const NOTE_CHARACTERS: readonly [value: NoteValue, pattern: string][] = [
  [8, '\u{1D158}\u{1D165}\u{1D16E}|\u{1D160}|[♪\uECA7\uE1D7]|\\be'],
  [4, '\u{1D158}\u{1D165}|\u{1D15F}|[♩\uECA5\uE1D5]|\\bq'],
  [2, '\u{1D157}\u{1D165}|\u{1D15E}|[\uECA3\uE1D3]|\\bh'],
];

/** Captures one group for each of `NOTE_CHARACTERS`, then the dot and the beats per minute. */
const METRONOME_TEXT = new RegExp(
  `(?:M\\.? ?M\\.? ?)?(?:${NOTE_CHARACTERS.map(([, pattern]) => `(${pattern})`).join('|')})` +
    ' ?(\u{1D16D}|[.\uECB7\uE1E7])? ?= ?(?:ca?\\.? ?)?(\\d+)(?: ?[-–] ?\\d+)?',
);

/** The SMuFL dynamic letters, in code point order. */
const DYNAMIC_LETTERS = 'pmfrsz';
const FIRST_DYNAMIC_CODE_POINT = 0xe520;
/** Formatting tags that MuseScore leaks into text, and characters that need a music font. */
const UNPRINTABLE_TEXT = /<sym>\w*<\/sym>|<\/?(?:b|i|u|font)\b[^<>]*>|[\uE000-\uF8FF]|\uD834[\uDD00-\uDDFF]/g;

/** Reads a metronome mark that is typed as text, such as "♩ = 120". */
export function parseMetronomeText(text: string): Metronome | undefined {
  const groups = METRONOME_TEXT.exec(text)?.slice(1);
  if (!groups) return undefined;
  const [value] = NOTE_CHARACTERS[groups.findIndex(Boolean)];
  const [dot, bpm] = groups.slice(NOTE_CHARACTERS.length);
  return { value, dotCount: dot ? 1 : 0, bpm: Number(bpm) };
}

/** The words of `text`, without a typed metronome mark. Empty when there is no word, as in a hidden tempo figure. */
export function cleanDirectionText(text: string): string {
  const words = text
    .replace(METRONOME_TEXT, ' ')
    .replace(/[\uE520-\uE525]/g, (glyph) => DYNAMIC_LETTERS[glyph.charCodeAt(0) - FIRST_DYNAMIC_CODE_POINT])
    .replace(UNPRINTABLE_TEXT, '')
    .replace(/\s+/g, ' ')
    .replace(/\( ?\)|\[ ?\]/, '')
    .trim();
  const letters = words.replace(/[ -@[-`♯♭♮]/g, '');
  return letters.length > 1 || letters === 'p' || letters === 'f' ? words : '';
}
