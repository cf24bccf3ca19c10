import { useMemo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ScorePreview } from '@/components/score/ScorePreview';
import { WrappedScore } from '@/components/score/WrappedScore';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import type { ImportNotice } from '@/types/importing';
import type { ScoreExcerpt } from '@/types/score';

import { describeNotice } from './pieceText';

/** In points. A larger card shows more bars rather than larger notes. */
const PREVIEW_STAFF_SPACE = 7;

export interface PieceMusic {
  /** Both are `undefined` while they load. */
  openingBars: ScoreExcerpt | undefined;
  score: ScoreExcerpt | undefined;
  notices: ImportNotice[];
}

interface PieceMusicCardProps extends PieceMusic {
  /** Shows the whole score to scroll through, in place of its opening bars. */
  isWholeScore: boolean;
  style: StyleProp<ViewStyle>;
}

/** The preview is short, and directions above and below the staves would shrink the notes. */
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

export function PieceMusicCard({
  openingBars,
  score,
  notices,
  isWholeScore,
  style,
}: PieceMusicCardProps): ReactElement {
  const previewBars = useMemo(() => openingBars && removeDirections(openingBars), [openingBars]);
  return (
    <Card variant="score" style={[styles.card, isWholeScore && styles.wholeCard, style]}>
      <View style={styles.notation}>
        {isWholeScore && score && (
          // Out of the flow, so that the height of the music does not stretch the screen.
          <View style={StyleSheet.absoluteFill}>
            <WrappedScore score={score} notationSize="small" isFingeringVisible={false} isCompact />
          </View>
        )}
        {!isWholeScore && previewBars && (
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
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 112, paddingHorizontal: Spacing.sm, paddingVertical: Spacing.xs },
  wholeCard: { minHeight: 220, paddingHorizontal: 0, paddingVertical: Spacing.sm },
  notation: { flexGrow: 1, minHeight: 88 },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
    paddingHorizontal: Spacing.xs,
  },
  noticeText: { flexShrink: 1 },
});
