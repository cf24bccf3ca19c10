import { compileNotation } from '@/engine/notation/compileNotation';

import { createPage } from './page';

const SIZE = { width: 1180, height: 560 };

function createPageOfBars(barCount) {
  return createPage(compileNotation(`R: ${'C4/4 D E F | '.repeat(barCount)}`), SIZE, { isCompact: false });
}

it('gives the whole height to a score of one system', () => {
  expect(createPageOfBars(4)).toMatchObject({ visibleRowCount: 1, rowHeight: 560 });
});

it('draws a short score larger than a long one', () => {
  expect(createPageOfBars(4).layout.getSystem(0).scale).toBeGreaterThan(
    createPageOfBars(40).layout.getSystem(0).scale,
  );
});

it('draws a short score as large in a compact page as in a full one', () => {
  const score = compileNotation('R: C4/4 D E F |');
  const [compactScale, fullScale] = [true, false].map(
    (isCompact) => createPage(score, SIZE, { isCompact }).layout.scale,
  );
  expect(compactScale).toBe(fullScale);
});
