import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScorePreview } from '@/components/score/ScorePreview';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useLayout } from '@/components/ui/useLayout';
import { useMeasuredSize } from '@/components/ui/useMeasuredSize';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import type { ImportNotice } from '@/types/importing';
import type { GradeSeries } from '@/types/pieces';
import type { ScoreExcerpt } from '@/types/score';

import { BestGradeCard } from './BestGradeCard';
import { ModeCards, type ModeActions, type ModeState } from './ModeCards';
import { describeNotice } from './pieceText';

/** Below this width, at the normal text size, three mode cards do not fit side by side. */
const MIN_COLUMNS_WIDTH = 620;
/** In points. A larger card shows more bars rather than larger notes. */
const PREVIEW_STAFF_SPACE = 7;

interface PieceOverviewProps {
  /** `undefined` while it loads. */
  openingBars: ScoreExcerpt | undefined;
  gradeSeries: GradeSeries[];
  notices: ImportNotice[];
  modes: ModeState & ModeActions;
  /** Shown below the modes, on a tablet. */
  footer?: ReactNode;
}

/** A phone's preview is short, and directions above and below the staves would shrink the notes. */
function removeDirections({ staffCount, bars }: ScoreExcerpt): ScoreExcerpt {
  return {
    staffCount,
    bars: bars.map((bar) => ({
      ...bar,
      marks: undefined,
      spans: bar.spans?.filter(({ kind }) => kind === 'ottava'),
    })),
  };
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
  const previewBars = useMemo(
    () => (openingBars && !isTablet ? removeDirections(openingBars) : openingBars),
    [openingBars, isTablet],
  );
  const gap = isTablet ? Spacing.lg : 10;
  const gapStyle = { gap };
  // As wide as the mode card below it.
  const columnStyle = { width: (contentWidth - 2 * gap) / 3 };

  return (
    <View {...measurementProps} style={[styles.overview, gapStyle]}>
      <View style={[gapStyle, !isStacked && styles.row, !isTablet && styles.growing]}>
        <Card
          variant="score"
          style={[styles.preview, isTablet && styles.tallPreview, !isStacked && styles.widePreview]}
        >
          <View style={styles.notation}>
            {previewBars && (
              <ScorePreview
                score={previewBars}
                maxStaffSpace={PREVIEW_STAFF_SPACE}
                accessibilityLabel="Opening bars"
              />
            )}
          </View>
          {notices.map((notice) => (
            <View key={notice.kind} style={styles.notice}>
              <Icon name="info" size={14} color={Colors.secondaryText} />
              <AppText variant="small" color={Colors.secondaryText} style={styles.noticeText}>
                {describeNotice(notice)}
              </AppText>
            </View>
          ))}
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
  notation: { flexGrow: 1, minHeight: 88 },
  preview: { minHeight: 112, paddingHorizontal: Spacing.sm, paddingVertical: Spacing.xs },
  tallPreview: { minHeight: 176, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.sm },
  notice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: Spacing.xs },
  noticeText: { flexShrink: 1 },
  widePreview: { flex: 1 },
});
