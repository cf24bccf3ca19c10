import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScorePreview } from '@/components/score/ScorePreview';
import { WrappedScore } from '@/components/score/WrappedScore';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';
import type { Score } from '@/types/score';

/** The window holds this many staff spaces, which is room for the two densest bars of any level. */
const STAFF_SPACES_PER_WINDOW = 84;
const BARS_PER_LINE = 2;

/** All four bars. A tablet has room for them on two large lines. */
export function PreviewScore({ score }: { score: Score }): ReactElement {
  const { isTablet, width } = useLayout();
  const lines = useMemo(
    () =>
      [score.bars.slice(0, BARS_PER_LINE), score.bars.slice(BARS_PER_LINE)].map((bars) => ({
        staffCount: score.staffCount,
        bars,
      })),
    [score],
  );
  if (!isTablet) return <WrappedScore score={score} notationSize="small" isFingeringVisible />;
  return (
    <>
      {lines.map((line, index) => (
        <View key={index} style={styles.line}>
          <ScorePreview
            score={line}
            isFingeringVisible
            isMeterHidden={index > 0}
            maxStaffSpace={width / STAFF_SPACES_PER_WINDOW}
            accessibilityLabel={`Bars ${line.bars.map(({ number }) => number).join(' and ')}`}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, maxHeight: 300, paddingVertical: Spacing.sm },
});
