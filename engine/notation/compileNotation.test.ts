import { compileNotation } from './compileNotation';

function getChords(text, barIndex = 0) {
  return compileNotation(text).bars[barIndex].voices[0].chords;
}

it('keeps the last octave until another is written', () => {
  expect(getChords('R: C4 F# Bb3 A').map((chord) => chord.notes[0].pitch)).toEqual([60, 66, 58, 57]);
});

it('keeps the last value until another is written', () => {
  expect(getChords('R: C4/4. D E/8 F').map((chord) => chord.tick)).toEqual([0, 30240, 60480, 70560]);
});

it('reads the finger of each note of a chord', () => {
  expect(getChords('R: [C4-1 E G-5]/1')[0].notes.map((note) => note.finger)).toEqual([1, undefined, 5]);
});

it('repeats a chord at the same pitches', () => {
  const chords = getChords('R: [B C5]/2*2');
  expect(chords.map((chord) => chord.notes.map((note) => note.pitch))).toEqual([
    [71, 72],
    [71, 72],
  ]);
});

it('fingers only the first of a repeated chord', () => {
  expect(getChords('R: C4-1/2*2').map((chord) => chord.notes[0].finger)).toEqual([1, undefined]);
});

it('fits a triplet in the time of two notes', () => {
  const chords = getChords('R: 3{ C4/8 D E } F/2.');
  expect(chords.map((chord) => chord.durationTicks)).toEqual([6720, 6720, 6720, 60480]);
});

it('gives a grace note the tick of its principal note', () => {
  expect(getChords('R: C4/2 D/8+slashed E/2').map((chord) => chord.tick)).toEqual([0, 40320, 40320]);
});

it('ends a tie in the next bar', () => {
  expect(getChords('R: C4/1~ | C', 1)[0].notes[0].isTieStop).toBe(true);
});

it('lists a slur in each bar that it crosses', () => {
  const { bars } = compileNotation('R: (C4/1 | D | E) | F');
  expect(bars.map((bar) => bar.spans?.length)).toEqual([1, 1, 1, undefined]);
});

it('ends a hairpin at the next dynamic', () => {
  const [span] = compileNotation('R: !< C4/2 !f D').bars[0].spans;
  expect(span).toMatchObject({ kind: 'crescendo', start: { tick: 0 }, end: { tick: 40320 } });
});

it('numbers a pickup 0 and both halves of a split bar alike', () => {
  const { bars } = compileNotation('R: C4/4 | D/2. :|: E/4 | F/2.');
  expect(bars.map((bar) => bar.number)).toEqual([0, 1, 1, 2]);
});

it('expands repeats and endings', () => {
  expect(compileNotation('R: |: C4/1 | !volta=1 D :| !volta=2 E').playOrder).toEqual([0, 1, 0, 2]);
});

it('counts the tempo of 6/8 in dotted quarters', () => {
  expect(compileNotation('meter: 6/8\ntempo: 60\nR: C4/2.').bars[0].quarterBpm).toBe(90);
});

it('carries a clef change into the next bar', () => {
  expect(compileNotation('L: C3/2 !clef=treble G4 | G/1').bars[1].clefs).toEqual(['treble']);
});

it('starts a second voice at the given bar', () => {
  const { bars } = compileNotation('R: C5/1 | D\nR2@2: F4/1');
  expect(bars.map((bar) => bar.voices.length)).toEqual([1, 2]);
});

it.each([
  ['R: C4/1 | D/2 | E/1', 'bar 2 lasts 40320 ticks, and its meter 80640'],
  ['R: C4/1\nL: C3/2', 'L, bar 1: the voice lasts 40320 ticks, and the first voice 80640'],
  ['R: C4/1 | D\nL: C3/1', 'L, bar 2: the bar is missing'],
  ['R: H4/1', 'R, bar 1: "H4/1" is not a note, chord or rest'],
  ['R: C4/2~ D', 'R, bar 1: the tie from pitch 60 has no next note of that pitch'],
  ['R: C4/2~*2', 'R, bar 1: "C4/2~*2" is not a note, chord or rest'],
  ['R: (C4/1', 'R: a slur has no end'],
  ['R: !loud C4/1', 'R, bar 1: directive "!loud" is unknown'],
])('rejects %j', (text, expectedMessage) => {
  expect(() => compileNotation(text)).toThrow(expectedMessage);
});
