import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Spacing } from '@/constants/layout';
import type { Exercise } from '@/types/path';

import { ExerciseHeading } from './ExerciseHeading';

interface UnitActionsProps {
  exercise: Exercise;
  /** Without the heading, the buttons share the full width. */
  hasHeading: boolean;
  /** Until a timed exercise has been played, trying it is the main action. */
  hasPlayed: boolean;
  isListening: boolean;
  onToggleListening(): void;
  onTry(): void;
  onPlayToPass(): void;
}

/** A unit's steps in order. An untimed tile exercise has no trial, which would add neither waiting nor tools. */
export function UnitActions(props: UnitActionsProps): ReactElement {
  const { exercise, hasHeading, hasPlayed, isListening, onToggleListening, onTry, onPlayToPass } = props;
  const isTimed = exercise.pacing === 'timed';
  const isTryFirst = isTimed && !hasPlayed;
  const buttonStyle = !hasHeading && styles.wideButton;
  return (
    <View style={styles.row}>
      {hasHeading && <ExerciseHeading exercise={exercise} style={styles.heading} />}
      <Button
        label={isListening ? 'Stop' : 'Listen'}
        icon={isListening ? 'stop' : 'speaker'}
        variant="secondary"
        onPress={onToggleListening}
        style={buttonStyle}
      />
      {(isTimed || exercise.isNotated) && (
        <Button
          label="Try it"
          icon="hourglass"
          variant={isTryFirst ? 'primary' : 'secondary'}
          onPress={onTry}
          style={buttonStyle}
        />
      )}
      <Button
        label="Play to pass"
        icon="play"
        variant={isTryFirst ? 'secondary' : 'primary'}
        onPress={onPlayToPass}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  heading: { flex: 1 },
  wideButton: { flexGrow: 1 },
});
