import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import type { Exercise } from '@/types/path';

import { describePassRule } from './pathText';

interface ExerciseHeadingProps {
  exercise: Exercise;
  style?: StyleProp<ViewStyle>;
}

export function ExerciseHeading({ exercise, style }: ExerciseHeadingProps): ReactElement {
  return (
    <View style={[styles.heading, style]}>
      <AppText role="heading" variant="label" numberOfLines={1}>
        {exercise.title}
      </AppText>
      <AppText variant="caption" color={Colors.mutedText}>
        {describePassRule(exercise)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: Spacing.xs },
});
