import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ScrollingScore } from '@/components/score/ScrollingScore';
import { Card } from '@/components/ui/Card';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';
import type { Demonstration, Exercise } from '@/types/path';

import { LetterTiles } from './LetterTiles';
import { ScoreKeys } from './ScoreKeys';

interface ExerciseCardProps {
  exercise: Exercise;
  /** Present while the exercise sounds. */
  demonstration?: Demonstration;
  style?: StyleProp<ViewStyle>;
}

const PHONE_KEYS_HEIGHT = 72;
const TABLET_KEYS_HEIGHT = 88;

/** The exercise's music above its keys. Both follow a demonstration. */
export function ExerciseCard({ exercise, demonstration, style }: ExerciseCardProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <Card variant="score" style={[styles.card, style]}>
      {exercise.isNotated ? (
        <ScrollingScore
          score={exercise.getScore()}
          cursor={demonstration?.cursor}
          isPlaying={demonstration !== undefined}
          isFingeringVisible
          notationSize={isTablet ? 'large' : undefined}
        />
      ) : (
        <View style={styles.tiles}>
          <LetterTiles music={exercise} cursor={demonstration?.cursor} />
        </View>
      )}
      <ScoreKeys
        score={exercise.getScore()}
        hands={exercise.hands}
        soundingNotes={demonstration?.soundingNotes}
        height={isTablet ? TABLET_KEYS_HEIGHT : PHONE_KEYS_HEIGHT}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: Spacing.sm, paddingTop: 0 },
  tiles: { flex: 1, paddingVertical: Spacing.md },
});
