import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Spacing } from '@/constants/layout';
import type { ReplayControls, ReplaySource, ReplayState } from '@/types/runReport';

const SOURCE_OPTIONS: { value: ReplaySource; label: string }[] = [
  { value: 'played', label: 'My run' },
  { value: 'written', label: 'As written' },
];

export function ReplayBar({
  state,
  controls,
}: {
  state: ReplayState;
  controls: ReplayControls;
}): ReactElement {
  return (
    <View style={styles.bar}>
      {state.isPlaying ? (
        <IconButton icon="pause" label="Pause" variant="tint" onPress={controls.pause} />
      ) : (
        <IconButton icon="play" label="Play" variant="tint" onPress={() => controls.play(state.source)} />
      )}
      <SegmentedControl
        label="What to hear"
        options={SOURCE_OPTIONS}
        value={state.source}
        onChange={controls.play}
      />
      <IconButton icon="close" label="Stop listening" variant="plain" onPress={controls.close} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: Spacing.xs,
  },
});
