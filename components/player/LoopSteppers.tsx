import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stepper } from '@/components/ui/Stepper';
import type { BarRange } from '@/types/score';

import type { SessionModel } from './sessionModel';

interface LoopSteppersProps {
  session: SessionModel;
  loop: BarRange;
}

/** Moves the ends of the loop without dragging. An end that passes the other end moves it too. */
export function LoopSteppers({
  session: { controls, score, passage },
  loop,
}: LoopSteppersProps): ReactElement {
  const { firstBarIndex, lastBarIndex } = loop;
  const setFirstBar = (barIndex: number): void =>
    controls.setLoop({ firstBarIndex: barIndex, lastBarIndex: Math.max(barIndex, lastBarIndex) });
  const setLastBar = (barIndex: number): void =>
    controls.setLoop({ firstBarIndex: Math.min(barIndex, firstBarIndex), lastBarIndex: barIndex });
  const ends = [
    { label: 'first bar of the loop', prefix: 'From', barIndex: firstBarIndex, setBar: setFirstBar },
    { label: 'last bar of the loop', prefix: 'To', barIndex: lastBarIndex, setBar: setLastBar },
  ];
  return (
    <View style={styles.steppers}>
      {ends.map(({ label, prefix, barIndex, setBar }) => (
        <Stepper
          key={label}
          label={label}
          valueText={`${prefix} ${score.bars[barIndex].number || 'pickup'}`}
          onDecrease={barIndex > passage.firstBarIndex ? () => setBar(barIndex - 1) : undefined}
          onIncrease={barIndex < passage.lastBarIndex ? () => setBar(barIndex + 1) : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steppers: { flexDirection: 'row', gap: 2 },
});
