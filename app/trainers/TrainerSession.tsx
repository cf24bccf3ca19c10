import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { LevelList } from '@/components/trainers/LevelList';
import { RoundSummary } from '@/components/trainers/RoundSummary';
import { RoundView } from '@/components/trainers/RoundView';
import { LEVEL_RULE_TEXT } from '@/components/trainers/summaryText';
import { TrainerHeader } from '@/components/trainers/TrainerHeader';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { useInput } from '@/context/InputContext';
import { useSettings } from '@/context/SettingsContext';
import { createKeyedStore } from '@/engine/store/createKeyedStore';
import { useTrainerRound } from '@/hooks/trainers/useTrainerRound';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import type { KeyState } from '@/types/scoreView';
import type { Trainer, TrainerProgress } from '@/types/trainers';

import { AskedItem } from './AskedItem';

interface TrainerSessionProps {
  trainer: Trainer;
  /** Read once. */
  initialProgress: TrainerProgress;
  isReview: boolean;
  onBack(): void;
}

/** One round after another of a trainer, each followed by its summary. */
export function TrainerSession({
  trainer,
  initialProgress,
  isReview,
  onBack,
}: TrainerSessionProps): ReactElement {
  const { settings } = useSettings();
  const { pressScreenKey, releaseScreenKey } = useInput();
  const { round, listeners, startNewRound } = useTrainerRound(trainer, initialProgress, isReview);
  const [keyStates] = useState(() => createKeyedStore<KeyState>());
  const [isChoosingLevel, setIsChoosingLevel] = useState(false);
  const isItemMissed = round.results[round.itemIndex] === false;
  useKeepAwake(round.item !== undefined);

  function startLevel(level: number): void {
    setIsChoosingLevel(false);
    startNewRound({ level, isReview: false });
  }

  const header = (
    <TrainerHeader round={round} onOpenLevels={() => setIsChoosingLevel(true)} onBack={onBack} />
  );
  return (
    <>
      {round.item ? (
        <RoundView
          round={round}
          header={header}
          keyboard={{
            range: round.item.keyRange,
            keyStates,
            labels: settings.keyLabels || isItemMissed ? 'all' : 'octaves',
            onKeyDown: pressScreenKey,
            onKeyUp: releaseScreenKey,
          }}
        >
          <AskedItem
            key={`${round.seed} ${round.itemIndex}`}
            item={round.item}
            isFirstItem={round.itemIndex === 0}
            keyStates={keyStates}
            listeners={listeners}
          />
        </RoundView>
      ) : (
        <Screen isScrollable header={header}>
          <RoundSummary
            round={round}
            onStartRound={startLevel}
            onStartReview={() => startNewRound({ level: round.progress.level, isReview: true })}
            onDone={onBack}
          />
        </Screen>
      )}
      <Sheet isVisible={isChoosingLevel} title="Levels" onClose={() => setIsChoosingLevel(false)}>
        <AppText variant="caption" color={Colors.secondaryText} style={styles.levelRule}>
          {LEVEL_RULE_TEXT}
        </AppText>
        <LevelList round={round} selectedLevel={round.level} onChoose={startLevel} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  levelRule: { paddingTop: Spacing.sm, paddingBottom: Spacing.xs },
});
