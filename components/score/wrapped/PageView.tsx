import { memo, type ReactElement, useMemo } from 'react';

import type { Size } from '@/components/ui/useMeasuredSize';
import type { ScoreViewProps } from '@/types/scoreView';

import type { AnimatedCursor } from '../useCursorPosition';
import { useTargetBarIndex } from '../useTargetBarIndex';
import { FollowingPage } from './FollowingPage';
import { createPage } from './page';
import { ScrollablePage } from './ScrollablePage';

interface PageViewProps extends Omit<ScoreViewProps, 'cursor'>, AnimatedCursor {
  size: Size;
  isCompact: boolean;
}

/** Its props are flat, so that it does not re-render while the cursor steps through a bar. */
export const PageView = memo(function PageView({
  size,
  isCompact,
  position,
  timeMs,
  ...viewProps
}: PageViewProps): ReactElement {
  const { score, isPlaying, notationSize, isFingeringVisible } = viewProps;
  const page = useMemo(
    () => createPage(score, size, { notationSize, isFingeringVisible, isCompact }),
    [score, size, notationSize, isFingeringVisible, isCompact],
  );
  const targetBarIndex = useTargetBarIndex(viewProps, position);

  if (isPlaying && position) {
    return <FollowingPage viewProps={viewProps} page={page} position={position} timeMs={timeMs} />;
  }
  return (
    <ScrollablePage
      // The scroll offset of another layout means nothing, so a new one opens at the target again.
      key={`${page.layout.systemRanges.length} rows of ${page.rowHeight}`}
      viewProps={viewProps}
      page={page}
      position={position}
      timeMs={timeMs}
      targetBarIndex={targetBarIndex}
    />
  );
});
