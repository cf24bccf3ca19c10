import type { Size } from '@/components/ui/useMeasuredSize';
import { Spacing } from '@/constants/layout';
import { createWrappedLayout } from '@/engine/engraving/wrappedLayout';
import { clampValue } from '@/engine/math/statistics';
import type { WrappedLayout } from '@/types/engraving';
import type { ScoreExcerpt } from '@/types/score';
import type { ScoreViewProps } from '@/types/scoreView';

import { positionSystem } from '../positionSystem';
import {
  getMaxNotationHeight,
  getStaffSpace,
  type PositionedBar,
  TYPICAL_SYSTEM_HEIGHT,
} from '../scoreGeometry';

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
/** In descending order. */
const SHORT_SCORE_SCALES = [1.6, 1.3, 1];
/** In staff spaces: what a row saves when the score has one staff. */
const LOWER_STAFF_HEIGHT = 10;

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

/** The largest layout that keeps all of a short score in view, with its systems sharing the whole height. */
function enlargePage(
  score: ScoreExcerpt,
  size: Size,
  staffSpace: number,
  isFingeringHidden: boolean,
): Page | undefined {
  const minRowHeight = ROW_HEIGHT - (score.staffCount === 1 ? LOWER_STAFF_HEIGHT : 0);
  for (const scale of SHORT_SCORE_SCALES) {
    const { layout, width } = layOutPage(score, size, staffSpace * scale, isFingeringHidden);
    const visibleRowCount = Math.max(1, layout.systemRanges.length);
    const rowHeight = size.height / visibleRowCount;
    if (rowHeight >= minRowHeight * staffSpace * scale) return { layout, width, rowHeight, visibleRowCount };
  }
  return undefined;
}

export function createPage(
  score: ScoreExcerpt,
  size: Size,
  { notationSize, isFingeringVisible = true, isCompact }: PageOptions,
): Page {
  const staffSpace = getStaffSpace(notationSize, size.height);
  const page = layOutPage(score, size, staffSpace * (isCompact ? COMPACT_SCALE : 1), !isFingeringVisible);
  if (page.layout.systemRanges.length >= page.visibleRowCount) return page;
  return enlargePage(score, size, staffSpace, !isFingeringVisible) ?? page;
}

export function positionRow(
  { layout, width, rowHeight }: Page,
  rowIndex: number,
  systemIndex: number,
): PositionedBar[] {
  const system = layout.getSystem(systemIndex);
  const centeringOffset = layout.systemRanges.length === 1 ? (width - system.width * system.scale) / 2 : 0;
  const frame = { left: SIDE_MARGIN + centeringOffset, top: rowIndex * rowHeight, width, height: rowHeight };
  return positionSystem(system, frame, `row ${rowIndex}`);
}
