import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FontScaleContext, useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import type { Exercise } from '@/types/path';

import { describePassRule } from './pathText';

interface UnitActionsProps {
  exercise: Exercise;
  /** Until a timed exercise has been played, trying it is the main action. */
  hasPlayed: boolean;
  isListening: boolean;
  onToggleListening(): void;
  onTry(): void;
  onPlayToPass(): void;
}

/** The row stays on screen while the lesson scrolls, so its text grows less than the lesson's. */
const MAX_FONT_SCALE = 1.2;

/** Names the exercise, and offers the three steps in the order in which they are taken. */
export function UnitActions(props: UnitActionsProps): ReactElement {
  const { exercise, hasPlayed, isListening, onToggleListening, onTry, onPlayToPass } = props;
  const isTryFirst = !hasPlayed && exercise.pacing === 'timed';
  const { fontScale } = useLayout();
  return (
    <FontScaleContext value={Math.min(fontScale, MAX_FONT_SCALE)}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText role="heading" variant="label" numberOfLines={1}>
            {exercise.title}
          </AppText>
          <AppText variant="caption" color={Colors.mutedText} numberOfLines={1}>
            {describePassRule(exercise)}
          </AppText>
        </View>
        <Button
          label={isListening ? 'Stop' : 'Listen'}
          icon={isListening ? 'stop' : 'speaker'}
          variant="secondary"
          onPress={onToggleListening}
        />
        <Button
          label="Try it"
          icon="hourglass"
          variant={isTryFirst ? 'primary' : 'secondary'}
          onPress={onTry}
        />
        <Button
          label="Play to pass"
          icon="play"
          variant={isTryFirst ? 'secondary' : 'primary'}
          onPress={onPlayToPass}
        />
      </View>
    </FontScaleContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  text: { flex: 1, paddingLeft: Spacing.xs },
});
