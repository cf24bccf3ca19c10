import { compileNotation } from '@/engine/notation/compileNotation';
import { buildTimeline } from '@/engine/playback/buildTimeline';
import { formatPitch } from '@/engine/theory/pitch';

import { blockChords } from './blockChords';

const FIRST_BAR = { firstBarIndex: 0, lastBarIndex: 0 };

/** The expected notes of the blocked form, grouped by onset. */
function listBlockedOnsets(notation, hands = ['L', 'R']) {
  const onsets = new Map();
  for (const { onsetMs, pitch } of buildTimeline(blockChords(compileNotation(notation), FIRST_BAR, hands))
    .notes) {
    onsets.set(onsetMs, [...(onsets.get(onsetMs) ?? []), formatPitch(pitch)]);
  }
  return [...onsets.values()].map((names) => names.join(' '));
}

it('makes one chord of each harmony in an Alberti bass', () => {
  expect(listBlockedOnsets('L: C3/8 G E G C A F A |')).toEqual(['C3 E3 G3', 'C3 F3 A3']);
});

it('gathers a figure that runs through both hands', () => {
  const notation = 'meter: 2/4\nR: r/8 G4/16 C5 E G4 C5 E |\nL: r/16 E4/8.~ E/4 |\nL2: C4/2 |';
  expect(listBlockedOnsets(notation)).toEqual(['C4 E4 G4 C5 E5']);
});

it('leaves a scale as written', () => {
  expect(listBlockedOnsets('meter: 2/4\nR: C4/8 D E F |')).toEqual(['C4', 'D4', 'E4', 'F4']);
});

it('leaves a figure that is wider than an octave as written', () => {
  expect(listBlockedOnsets('meter: 2/4\nL: C2/8 G E3 G2 |')).toEqual(['C2', 'G2', 'E3', 'G2']);
});

it('leaves a figure that is tied into the next bar as written', () => {
  expect(listBlockedOnsets('meter: 2/4\nR: C4/8 E G C5~ | C/2 |')).toEqual(['C4', 'E4', 'G4', 'C5']);
});

it('leaves the other hand as written', () => {
  expect(listBlockedOnsets('meter: 2/4\nR: C5/8 E G E |\nL: C3/8 G E G |', ['L'])).toEqual([
    'C3 E3 G3 C5',
    'E5',
    'G5',
    'E5',
  ]);
});

it('leaves bars outside the range as written', () => {
  expect(listBlockedOnsets('meter: 2/4\nR: C4/8 E G E | D F A F |')).toEqual([
    'C4 E4 G4',
    'D4',
    'F4',
    'A4',
    'F4',
  ]);
});

it('does not change the score that it is given', () => {
  const score = compileNotation('L: (C3/8 G E G C A F A) |');
  const before = JSON.stringify(score);
  blockChords(score, FIRST_BAR, ['L']);
  expect(JSON.stringify(score)).toBe(before);
});

it('leaves a tune that leaps and then steps as written', () => {
  expect(listBlockedOnsets('meter: 3/8\nR: D5/8. F4/16 E5 D |')).toEqual(['D5', 'F4', 'E5', 'D5']);
});

it('blocks a seventh chord', () => {
  expect(listBlockedOnsets('meter: 2/4\nR: G4/8 B D5 F |')).toEqual(['G4 B4 D5 F5']);
});
