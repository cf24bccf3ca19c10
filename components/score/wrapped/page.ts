import type { Size } from '@/components/ui/useMeasuredSize';
import { Spacing } from '@/constants/layout';
import { createWrappedLayout } from '@/engine/engraving/wrappedLayout';
import type { WrappedLayout } from '@/types/engraving';
import type { ScoreExcerpt } from '@/types/score';
import type { NotationSize } from '@/types/settings';

import { placeSystem } from '../placeSystem';
import { getStaffSpace, type PlacedBar, TYPICAL_SYSTEM_HEIGHT } from '../scoreGeometry';

/** Rows of equal height, each of which holds one system, so that any row has a position without a layout. */
export interface Page {
  layout: WrappedLayout;
  width: number;
  rowHeight: number;
  visibleRowCount: number;
}

const SIDE_MARGIN = Spacing.md;
/** In staff spaces. */
const SYSTEM_GAP = 3;

export function createPage(score: ScoreExcerpt, size: Size, notationSize?: NotationSize): Page {
  const staffSpace = getStaffSpace(notationSize, size.height);
  const minRowHeight = (TYPICAL_SYSTEM_HEIGHT + SYSTEM_GAP) * staffSpace;
  const visibleRowCount = Math.max(1, Math.floor(size.height / minRowHeight));
  const width = size.width - 2 * SIDE_MARGIN;
  const layout = createWrappedLayout(score, width, { staffSpace });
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
