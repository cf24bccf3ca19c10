import { formatPitch, getKeyAlter, getPitch, spellPitch, STEPS } from './pitch';

it('names the black keys of C major', () => {
  expect([61, 63, 66, 68, 70].map((pitch) => formatPitch(pitch))).toEqual([
    'C♯4',
    'E♭4',
    'F♯4',
    'G♯4',
    'B♭4',
  ]);
});

it('moves C♭ into the next octave', () => {
  expect(formatPitch(71, -6)).toBe('C♭5');
});

it('spells every piano key in every key signature without changing its pitch', () => {
  for (let fifths = -7; fifths <= 7; fifths++) {
    for (let pitch = 21; pitch <= 108; pitch++) expect(getPitch(spellPitch(pitch, fifths))).toBe(pitch);
  }
});

it('flattens E, A and B in three flats', () => {
  expect(STEPS.map((step) => getKeyAlter(step, -3))).toEqual([0, 0, -1, 0, 0, -1, -1]);
});
