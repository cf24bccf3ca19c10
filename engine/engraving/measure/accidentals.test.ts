import { compileNotation } from '@/engine/notation/compileNotation';
import { engraveBar, engraveBars, getBoxes, getExtent, listCollisions } from '@/test/harness/engraving';

const countAccidentals = (text: string) => engraveBars(text).map((bar) => getBoxes(bar, 'accidental').length);

it('omits an accidental that the key supplies', () => {
  expect(countAccidentals('key: G\nR: F#4/1')).toEqual([0]);
});

it('draws a natural against the key', () => {
  expect(countAccidentals('key: G\nR: F4/1')).toEqual([1]);
});

it('holds an accidental until the bar line', () => {
  expect(countAccidentals('R: F#4/2 F# | F#/1')).toEqual([1, 1]);
});

it('holds an accidental across the voices of a staff', () => {
  expect(countAccidentals('R: F#4/2 C5\nR2: C4/2 F#4')).toEqual([1]);
});

it('does not hold an accidental in another octave', () => {
  expect(countAccidentals('R: F#4/2 F#5')).toEqual([2]);
});

it('omits the accidental of a note tied over the bar line', () => {
  expect(countAccidentals('R: F#4/1~ | F#/1')).toEqual([1, 0]);
});

it('restates an accidental after such a tied note', () => {
  expect(countAccidentals('R: F#4/1~ | F#/2 F#')).toEqual([1, 1]);
});

it('draws a forced accidental in parentheses', () => {
  const score = compileNotation('R: F4/1');
  score.bars[0].voices[0].chords[0].notes[0].accidental = 'parenthesized';
  const { left, right } = getExtent(engraveBar(score), 'accidental');
  expect(right - left).toBeGreaterThan(150);
});

it('arranges the accidentals of a chord in columns', () => {
  const bar = engraveBar('R: [C#4 D# F# A#]/1');
  expect(new Set(getBoxes(bar, 'accidental').map(({ left }) => left)).size).toBe(4);
  expect(listCollisions([bar])).toEqual([]);
});

it('aligns the accidentals of an octave', () => {
  const [upper, lower] = getBoxes(engraveBar('R: [F#4 F#5]/1'), 'accidental');
  expect(upper.left).toBe(lower.left);
});
