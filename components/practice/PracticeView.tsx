import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/ui/RowCard';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';
import { formatMeter } from '@/engine/score/meter';
import type { MetronomeSettings } from '@/types/metronome';
import type { PathSummary } from '@/types/path';
import type { TrainerId, TrainerProgress, TrainerReview } from '@/types/trainers';

import { PathHero } from './PathHero';
import { ReviewCard } from './ReviewCard';
import { TrainerCard } from './TrainerCard';

interface PracticeViewProps {
  pathSummary: PathSummary;
  metronomeSettings: MetronomeSettings;
  progressRecords: TrainerProgress[];
  review: TrainerReview | undefined;
  onOpenPath(): void;
  onOpenSightReading(): void;
  onOpenMetronome(): void;
  onOpenTrainer(trainerId: TrainerId): void;
  onOpenReview(trainerId: TrainerId): void;
}

export function PracticeView(props: PracticeViewProps): ReactElement {
  const { pathSummary, metronomeSettings, progressRecords, review } = props;
  const { isTallTablet, isNarrow, isPortrait, isLargeText } = useLayout();
  const isStacked = isPortrait || isLargeText;
  const columnCount = isLargeText && !isTallTablet ? 1 : 2;
  const hasToolRow = isStacked && columnCount > 1;
  const spacing = { gap: isTallTablet ? Spacing.lg : Spacing.sm };
  const toolStyle = [isTallTablet && styles.tabletTool, hasToolRow && styles.stackedTool];
  // An empty trailing slot drops the chevron, for which a small phone has no room.
  const toolTrailing = isNarrow && !isStacked ? <View /> : undefined;
  const cards = [
    ...progressRecords.map((progress) => (
      <TrainerCard
        key={progress.trainerId}
        progress={progress}
        onPress={() => props.onOpenTrainer(progress.trainerId)}
      />
    )),
    <ReviewCard key="review" review={review} onOpen={props.onOpenReview} />,
  ];
  const rows = Array.from({ length: cards.length / columnCount }, (_, index) =>
    cards.slice(index * columnCount, (index + 1) * columnCount),
  );

  return (
    <View style={[styles.grow, !isStacked && styles.row, { gap: isTallTablet ? Spacing.lg : Spacing.md }]}>
      <View style={[spacing, !isStacked && styles.sideColumn]}>
        <PathHero summary={pathSummary} onOpen={props.onOpenPath} />
        <View style={[spacing, hasToolRow && styles.row]}>
          <RowCard
            icon="eye"
            title="Sight reading"
            subtitle="Four new bars"
            onPress={props.onOpenSightReading}
            trailing={toolTrailing}
            style={toolStyle}
          />
          <RowCard
            icon="metronome"
            title="Metronome"
            subtitle={`${metronomeSettings.bpm} bpm · ${formatMeter(metronomeSettings.meter)}`}
            onPress={props.onOpenMetronome}
            trailing={toolTrailing}
            style={toolStyle}
          />
        </View>
      </View>
      <View style={[spacing, isStacked ? styles.grow : styles.trainerColumn]}>
        {rows.map((rowCards, index) => (
          <View key={index} style={[styles.grow, styles.row, spacing]}>
            {rowCards}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  sideColumn: { flex: 35 },
  trainerColumn: { flex: 65 },
  tabletTool: { minHeight: 84, paddingLeft: Spacing.lg },
  stackedTool: { flex: 1 },
});
