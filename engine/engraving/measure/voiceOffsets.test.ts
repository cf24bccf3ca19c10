import { engraveBar, listCollisions } from '@/test/harness/engraving';

/** The x of the lower voice's first head from the upper voice's. */
function getOffset(upper: string, lower: string) {
  const [upperHead, lowerHead] = engraveBar(`R: ${upper}\nR2: ${lower}`).noteheads.filter(
    ({ tick }) => tick === 0,
  );
  return lowerHead.centerX - upperHead.centerX;
}

it('aligns voices a third apart', () => {
  expect(getOffset('C5/2 s', 'A4/2 s')).toBe(0);
});

it('moves the lower voice of a second to the right', () => {
  expect(getOffset('C5/2 s', 'B4/2 s')).toBe(106);
});

it('shares the head of a unison', () => {
  expect(getOffset('C5/2 s', 'C5/2 s')).toBe(0);
});

it('separates a unison of a half note and a quarter note', () => {
  expect(getOffset('C5/2 s', 'C5/4 s/2.')).toBeGreaterThanOrEqual(118);
});

it('keeps a half note open where a beamed note shares it', () => {
  const [halfNote, eighthNote] = engraveBar('R: C5/2 s\nR2: C5/8 A4 s/2.').noteheads;
  expect(eighthNote.path).toBe(halfNote.path);
});

it('puts the stems of crossing voices on the outside', () => {
  expect(getOffset('A4/2+up s', 'D5/2+down s')).toBeLessThan(0);
});

it('keeps four close voices apart', () => {
  const bar = engraveBar('R: D5/4. s/8 s/2\nR2: C#5/8 s s/2.\nR3: B4/2 s\nR4: A4/1');
  expect(bar.noteheads).toHaveLength(4);
  expect(listCollisions([bar])).toEqual([]);
});
