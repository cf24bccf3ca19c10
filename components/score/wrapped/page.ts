import type { Size } from '@/components/ui/useMeasuredSize';
import { Spacing } from '@/constants/layout';
import { createWrappedLayout } from '@/engine/engraving/wrappedLayout';
import { clampValue } from '@/engine/math/statistics';
import type { WrappedLayout } from '@/types/engraving';
import type { ScoreExcerpt } from '@/types/score';
import type { ScoreViewProps } from '@/types/scoreView';

import { placeSystem } from '../placeSystem';
import { getMaxNotationHeight, getStaffSpace, type PlacedBar, TYPICAL_SYSTEM_HEIGHT } from '../scoreGeometry';

/** Rows of equal height, each of which holds one system, so that any row has a position without a layout. */
export interface Page {
  layout: WrappedLayout;
  width: number;
  rowHeight: number;
  visibleRowCount: number;
}

interface PageOptions extends Pick<ScoreViewProps, 'notationSize' | 'isFingeringVisible'> {
  isCompact: boolean;
}

const SIDE_MARGIN = Spacing.md;
/** In staff spaces, with the gap between two systems. */
const ROW_HEIGHT = TYPICAL_SYSTEM_HEIGHT + 3;
const COMPACT_SCALE = 0.82;
/** How far the staves grow into the height that a whole number of rows leaves over. */
const MAX_ENLARGEMENT = 1.1;
const SHORT_SCORE_SCALE = 1.3;

function layOutPage(
  score: ScoreExcerpt,
  size: Size,
  minStaffSpace: number,
  isFingeringHidden: boolean,
): Page {
  const visibleRowCount = Math.max(1, Math.floor(size.height / (ROW_HEIGHT * minStaffSpace)));
  const rowHeight = size.height / visibleRowCount;
  const staffSpace = clampValue(rowHeight / ROW_HEIGHT, minStaffSpace, minStaffSpace * MAX_ENLARGEMENT);
  const width = size.width - 2 * SIDE_MARGIN;
  const layout = createWrappedLayout(score, width, {
    staffSpace,
    isFingeringHidden,
    maxSystemHeight: getMaxNotationHeight(rowHeight),
  });
  return { layout, width, rowHeight, visibleRowCount };
}

function countEmptyRows({ layout, visibleRowCount }: Page): number {
  return visibleRowCount - layout.systemRanges.length;
}

export function createPage(
  score: ScoreExcerpt,
  size: Size,
  { notationSize, isFingeringVisible = true, isCompact }: PageOptions,
): Page {
  const minStaffSpace = getStaffSpace(notationSize, size.height) * (isCompact ? COMPACT_SCALE : 1);
  const page = layOutPage(score, size, minStaffSpace, !isFingeringVisible);
  if (countEmptyRows(page) <= 0) return page;

  // A short score is enlarged if all of it then stays in view, and its systems share the whole height.
  const largerPage = layOutPage(score, size, minStaffSpace * SHORT_SCORE_SCALE, !isFingeringVisible);
  const { layout, width } = countEmptyRows(largerPage) >= 0 ? largerPage : page;
  const visibleRowCount = Math.max(1, layout.systemRanges.length);
  return { layout, width, rowHeight: size.height / visibleRowCount, visibleRowCount };
}

export function placeRow(
  { layout, width, rowHeight }: Page,
  rowIndex: number,
  systemIndex: number,
): PlacedBar[] {
  const frame = { left: SIDE_MARGIN, top: rowIndex * rowHeight, width, height: rowHeight };
  return placeSystem(layout.getSystem(systemIndex), frame, `row ${rowIndex}`);
}
