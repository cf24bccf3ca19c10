import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ScorePreview } from '@/components/score/ScorePreview';
import { Card } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { ScoreExcerpt } from '@/types/score';

interface PlayerLoadingViewProps {
  title: string;
  openingBars: ScoreExcerpt | undefined;
  onBack(): void;
}

/** Shows the opening bars, which load in the same time at any length, while the rest of the piece loads. */
export function PlayerLoadingView({ title, openingBars, onBack }: PlayerLoadingViewProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} onBack={onBack} />}>
      {openingBars && (
        <Card variant="score" style={styles.score}>
          <ScorePreview score={openingBars} accessibilityLabel="Opening bars" />
        </Card>
      )}
      <LoadingState label="Opening the piece" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  score: { flex: 3 },
});
