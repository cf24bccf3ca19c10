import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScorePreview } from '@/components/score/ScorePreview';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { useLayout } from '@/components/ui/useLayout';
import { useMeasuredSize } from '@/components/ui/useMeasuredSize';
import { Spacing } from '@/constants/layout';
import type { ImportNotice } from '@/types/importing';
import type { GradeSeries } from '@/types/pieces';
import type { ScoreExcerpt } from '@/types/score';

import { BestGradeCard } from './BestGradeCard';
import { ModeCards, type ModeActions, type ModeState } from './ModeCards';
import { describeNotice } from './pieceText';

/** Below this width, at the normal text size, three mode cards do not fit side by side. */
const MIN_COLUMNS_WIDTH = 620;

interface PieceOverviewProps {
  /** `undefined` while it loads. */
  openingBars: ScoreExcerpt | undefined;
  gradeSeries: GradeSeries[];
  notices: ImportNotice[];
  modes: ModeState & ModeActions;
  /** Shown below the modes, on a tablet. */
  footer?: ReactNode;
}

export function PieceOverview({
  openingBars,
  gradeSeries,
  notices,
  modes,
  footer,
}: PieceOverviewProps): ReactElement {
  const { width, fontScale, isTablet } = useLayout();
  const [size, measurementProps] = useMeasuredSize();
  const contentWidth = size?.width ?? width;
  const isStacked = contentWidth < MIN_COLUMNS_WIDTH * Math.max(1, fontScale);
  const gap = isTablet ? Spacing.lg : 10;
  const gapStyle = { gap };
  // As wide as the mode card below it.
  const columnStyle = { width: (contentWidth - 2 * gap) / 3 };

  return (
    <View {...measurementProps} style={[styles.overview, gapStyle]}>
      {notices.map((notice) => (
        <Banner key={notice.kind} icon="info" tone="neutral" message={describeNotice(notice)} />
      ))}
      <View style={[gapStyle, !isStacked && styles.row, !isTablet && styles.growing]}>
        <Card
          variant="score"
          style={[styles.preview, isTablet && styles.tallPreview, !isStacked && styles.widePreview]}
        >
          {openingBars && <ScorePreview score={openingBars} accessibilityLabel="Opening bars" />}
        </Card>
        <BestGradeCard gradeSeries={gradeSeries} style={!isStacked && columnStyle} />
      </View>
      <View style={[gapStyle, !isStacked && styles.row]}>
        <ModeCards {...modes} isStacked={isStacked} />
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  growing: { flexGrow: 1 },
  preview: { minHeight: 112, paddingHorizontal: Spacing.sm, paddingVertical: 2 },
  tallPreview: { minHeight: 180, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.sm },
  widePreview: { flex: 1 },
});
