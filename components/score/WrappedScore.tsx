import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasuredSize } from '@/components/ui/useMeasuredSize';
import type { ScoreViewProps } from '@/types/scoreView';

import { useCursorPosition } from './useCursorPosition';
import { PageView } from './wrapped/PageView';

interface WrappedScoreProps extends ScoreViewProps {
  /** Smaller staves and more systems, for reviewing rather than for playing from. */
  isCompact?: boolean;
}

/** Justified systems that scroll vertically. A whole number of systems fills the height. */
export function WrappedScore({ isCompact = false, cursor, ...viewProps }: WrappedScoreProps): ReactElement {
  const [size, measurementProps] = useMeasuredSize();
  const animatedCursor = useCursorPosition(cursor);
  return (
    <View {...measurementProps} role="group" aria-label="Score" style={styles.viewport}>
      {size && <PageView {...viewProps} {...animatedCursor} size={size} isCompact={isCompact} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
