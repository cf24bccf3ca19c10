import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasuredSize } from '@/components/ui/useMeasuredSize';
import { Spacing } from '@/constants/layout';
import type { ScoreViewProps } from '@/types/scoreView';

import { StripView } from './scrolling/StripView';
import { useCursorPosition } from './useCursorPosition';

interface ScrollingScoreProps extends ScoreViewProps {
  /** The safe-area inset that the pinned clefs stay clear of. */
  leftInset?: number;
}

/** One system that scrolls sideways under pinned clefs, on a parent of the score background colour. */
export function ScrollingScore({ leftInset = 0, cursor, ...viewProps }: ScrollingScoreProps): ReactElement {
  const [size, measurementProps] = useMeasuredSize();
  const animatedCursor = useCursorPosition(cursor);
  return (
    <View {...measurementProps} role="group" aria-label="Score" style={styles.viewport}>
      {size && (
        <StripView
          {...viewProps}
          {...animatedCursor}
          size={size}
          leftInset={Math.max(leftInset, Spacing.sm)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
