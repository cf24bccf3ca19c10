import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { Colors } from '@/constants/colors';
import { countCleanRounds } from '@/engine/trainers/progress';
import type { Round } from '@/types/trainers';

import { CleanRoundPips, formatCleanRounds } from './CleanRoundPips';

interface LevelListProps {
  round: Round;
  selectedLevel: number;
  onChoose(level: number): void;
}

export function LevelList({ round, selectedLevel, onChoose }: LevelListProps): ReactElement {
  const { trainer, progress } = round;
  return (
    <>
      {trainer.levels.map(({ summary }, index) => {
        const level = index + 1;
        const isOpen = level <= progress.level;
        const cleanRounds = countCleanRounds(progress, level);
        const openTone = level === selectedLevel ? 'solid' : 'primary';
        return (
          <ListRow
            key={level}
            title={summary}
            subtitle={isOpen ? formatCleanRounds(cleanRounds) : 'Locked'}
            leading={<IconWell text={String(level)} tone={isOpen ? openTone : 'neutral'} size={36} />}
            trailing={
              isOpen ? (
                <CleanRoundPips cleanRounds={cleanRounds} />
              ) : (
                <Icon name="lock" size={18} color={Colors.mutedText} />
              )
            }
            style={styles.row}
            hasDivider={index > 0}
            onPress={isOpen ? () => onChoose(level) : undefined}
            accessibilityLabel={`Level ${level}, ${summary}, ${formatCleanRounds(cleanRounds)}`}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1 },
});
