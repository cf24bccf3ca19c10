import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasuredSize } from '@/components/ui/useMeasuredSize';
import type { ScoreViewProps } from '@/types/scoreView';

import { PageView } from './wrapped/PageView';

/** Justified systems that scroll vertically. A whole number of systems fills the height. */
export function WrappedScore(viewProps: ScoreViewProps): ReactElement {
  const [size, measurementProps] = useMeasuredSize();
  return (
    <View {...measurementProps} role="group" aria-label="Score" style={styles.viewport}>
      {size && <PageView viewProps={viewProps} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
