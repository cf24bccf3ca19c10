import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLayout } from '@/components/ui/useLayout';
import { getItemCount } from '@/engine/trainers/round';
import type { Round } from '@/types/trainers';

interface TrainerHeaderProps {
  round: Round;
  onOpenLevels(): void;
  onBack(): void;
}

export function TrainerHeader({ round, onOpenLevels, onBack }: TrainerHeaderProps): ReactElement {
  // A tablet's round summary lists the levels itself.
  const hasLevelList = useLayout().isTablet && !round.item && round.results.length > 0;
  const itemCount = getItemCount(round);
  return (
    <ScreenHeader
      title={round.trainer.title}
      subtitle={round.isReview ? 'Review' : `Level ${round.level}`}
      onBack={onBack}
    >
      {round.item && (
        <>
          <ProgressBar fraction={round.results.length / itemCount} style={styles.progress} />
          <AppText variant="label" style={styles.count}>{`${round.itemIndex + 1} of ${itemCount}`}</AppText>
        </>
      )}
      {!hasLevelList && <Button label="Levels" icon="stairs" variant="secondary" onPress={onOpenLevels} />}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  progress: { width: '26%' },
  count: { minWidth: 62 },
});
