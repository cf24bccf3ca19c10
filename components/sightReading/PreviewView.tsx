import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLayout } from '@/components/ui/useLayout';
import { Radius, Spacing } from '@/constants/layout';
import { convertToBeatBpm, formatMeter } from '@/engine/score/meter';
import { SIGHT_READING_LEVELS } from '@/engine/sightReading/levels';
import type { SightReadingPiece } from '@/types/sightReading';

import { describeHands } from './pieceText';
import { PreviewScore } from './PreviewScore';

interface PreviewViewProps {
  level: number;
  piece: SightReadingPiece;
  remainingSeconds: number;
  durationSeconds: number;
  onStart(): void;
  onBack(): void;
}

/** The whole piece, with what a reader checks before playing. */
export function PreviewView({
  level,
  piece,
  remainingSeconds,
  durationSeconds,
  onStart,
  onBack,
}: PreviewViewProps): ReactElement {
  const { isTablet, isPortrait, isLargeText } = useLayout();
  // The countdown leaves no time to scroll, so large text gets the checklist as one line.
  const isCompact = isLargeText && (!isTablet || isPortrait);
  const { meter, quarterBpm } = piece.score.bars[0];
  const tempoText = `${Math.round(convertToBeatBpm(quarterBpm, meter))} bpm`;
  const checklistItems = [
    { icon: 'note', title: piece.keyName, subtitle: 'Check the key' },
    { icon: 'metronome', title: `${formatMeter(meter)} · ${tempoText}`, subtitle: 'Count it through' },
    {
      icon: 'finger',
      title: describeHands(SIGHT_READING_LEVELS[level - 1], piece),
      subtitle: 'Find the first notes',
    },
  ] as const;
  const spacing = { gap: isTablet ? Spacing.lg : 10 };
  const header = (
    <ScreenHeader title="Look it through" subtitle={`Sight reading · Level ${level}`} onBack={onBack}>
      <ProgressBar fraction={remainingSeconds / durationSeconds} style={styles.countdown} />
      <AppText variant="label" style={styles.seconds}>{`${remainingSeconds} s`}</AppText>
      <Button label="I’m ready" icon="play" onPress={onStart} />
    </ScreenHeader>
  );
  return (
    <Screen isScrollable header={header}>
      <View style={[styles.grow, spacing]}>
        <Card variant="score" style={styles.score}>
          <PreviewScore score={piece.score} />
        </Card>
        {isCompact ? (
          <AppText variant="bodyStrong" isCentered>
            {checklistItems.map(({ title }) => title).join(' · ')}
          </AppText>
        ) : (
          <View style={[spacing, styles.row]}>
            {checklistItems.map(({ icon, title, subtitle }) => (
              <Card
                key={icon}
                style={[styles.checklistCard, isTablet && styles.tabletChecklistCard, styles.fill]}
              >
                <ListRow title={title} subtitle={subtitle} leading={<IconWell icon={icon} size={36} />} />
              </Card>
            ))}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  countdown: { width: '18%' },
  seconds: { minWidth: 34 },
  score: { flexGrow: 1, justifyContent: 'center', minHeight: 200, paddingVertical: 0 },
  checklistCard: {
    justifyContent: 'center',
    paddingVertical: 0,
    paddingHorizontal: 10,
    borderRadius: Radius.row,
  },
  tabletChecklistCard: { paddingVertical: Spacing.md, paddingHorizontal: Spacing.lg },
});
