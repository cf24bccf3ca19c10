import { engraveBar } from '@/test/harness/engraving';

function getDistances(text: string) {
  const xs = engraveBar(text)
    .noteheads.filter(({ hand }) => hand === 'R')
    .map(({ centerX }) => centerX);
  return xs.slice(1).map((x, index) => x - xs[index]);
}

it('gives a longer note more space', () => {
  expect(getDistances('R: C5/2 C/4 C/8 C/16 C')).toEqual([529, 370, 268, 204]);
});

it('keeps a triplet even against two eighth notes', () => {
  const [first, second] = getDistances('meter: 1/4\nR: 3{ C5/8 D E }\nL: C3/8 D');
  expect(Math.abs(first - second)).toBeLessThanOrEqual(1);
});

it('widens only the distance before an accidental that needs it', () => {
  const [plain, widened] = getDistances('R: C5/16 C C# s s/2.');
  expect(plain).toBe(204);
  expect(widened).toBeGreaterThan(250);
});

it('does not widen one hand for an accidental that fits in the other', () => {
  expect(getDistances('R: C5/16 C C s s/2.\nL: C3/8 C#3 s/2.')).toEqual([204, 204]);
});
