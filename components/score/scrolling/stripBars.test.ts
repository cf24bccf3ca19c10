import { createScrollingLayout } from '@/engine/engraving/scrollingLayout';
import { compileNotation } from '@/engine/notation/compileNotation';

import { coverRange, createStripBar, getBarRight, getHeaderAt, trimBars } from './stripBars';

const CLEF_CHANGE_NOTATION = 'R: C5/1 | C/2 !clef=bass C3 | C/1 |';

function layOutStrip(notation, barIndexes, anchorOrdinal = 0) {
  const score = compileNotation(notation);
  const layout = createScrollingLayout(score, { staffSpace: 10 });
  const strip = { score, layout, getBarIndex: (ordinal) => barIndexes[ordinal] };
  const anchor = createStripBar(strip, anchorOrdinal, () => 0);
  return { layout, bars: coverRange(strip, [anchor], { left: -5000, right: 5000 }) };
}

it('joins the bars on both sides of the anchor without gaps', () => {
  const { bars } = layOutStrip('R: C5/1 | D/2 E | F/1 |', [0, 1, 2], 1);
  expect([getBarRight(bars[0]) - bars[1].x, getBarRight(bars[1]) - bars[2].x]).toEqual([0, 0]);
});

it('restates the clef after a jump to a bar in another clef', () => {
  const { layout, bars } = layOutStrip(CLEF_CHANGE_NOTATION, [2, 0]);
  expect(bars[1].header).toBe(layout.getHeader(0));
});

it('restates nothing after a jump within one clef and key', () => {
  const { bars } = layOutStrip('R: C5/1 | D |', [1, 0]);
  expect(bars[1].header).toBeUndefined();
});

it('pins the old clef before a clef change', () => {
  const { layout, bars } = layOutStrip(CLEF_CHANGE_NOTATION, [0, 1, 2]);
  expect(getHeaderAt(layout, bars, bars[1].x + 1)).toBe(layout.getHeader(0));
});

it('pins the new clef after a clef change within a bar', () => {
  const { layout, bars } = layOutStrip(CLEF_CHANGE_NOTATION, [0, 1, 2]);
  expect(getHeaderAt(layout, bars, bars[2].x - 1)).toBe(layout.getHeader(2));
});

it('keeps the nearest bar when every bar is out of range', () => {
  const { bars } = layOutStrip('R: C5/1 | D | E |', [0, 1, 2]);
  expect(trimBars(bars, { left: 9000, right: 9800 }).map(({ ordinal }) => ordinal)).toEqual([2]);
});
