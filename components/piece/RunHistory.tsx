import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/EmptyState';
import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { ScorePill } from '@/components/ui/Pill';
import { useScreenPadding } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useMeasuredSize } from '@/components/ui/useMeasuredSize';
import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Spacing } from '@/constants/layout';
import { isCountedRun } from '@/engine/progress/gradeSeries';
import { describeConditions, formatDay } from '@/engine/progress/progressText';
import { formatBarNumbers } from '@/engine/text/barText';
import { capitalizeText } from '@/engine/text/capitalizeText';
import type { RunConditions } from '@/types/grading';
import type { Run } from '@/types/runs';

const CARD_ROW_HEIGHT = 56;
const LOAD_ERROR_TITLE = 'Your runs could not be opened';

export interface HistoryProps {
  /** Newest first; `undefined` while loading or after a failure. */
  runs: Run[] | undefined;
  hasFailed: boolean;
  /** The conditions of the trend, from which a run may differ. */
  currentConditions: RunConditions | undefined;
  currentDate: Date;
  onRetry(): void;
  onOpenRun(runId: string): void;
}

function describeOutcome(run: Run, currentConditions: RunConditions | undefined): string {
  if (!run.isComplete) return 'stopped early';
  if (!isCountedRun(run) || !currentConditions) return '';
  const isNewBest = run.comparison && run.overall > run.comparison.previousBest;
  return describeConditions(run.conditions, currentConditions) || (isNewBest ? 'new best' : '');
}

interface RunRowProps {
  run: Run;
  index: number;
  history: HistoryProps;
  /** One line of each text and no icons, for a narrow card. */
  isCompact?: boolean;
}

function RunRow({ run, index, history, isCompact }: RunRowProps): ReactElement {
  const date = new Date(run.startedAt);
  const barsText = run.barNumbers && formatBarNumbers(...run.barNumbers);
  const title = [
    run.mode === 'grade' ? 'Grade' : 'Coach',
    barsText,
    describeOutcome(run, history.currentConditions),
  ]
    .filter(Boolean)
    .join(' · ');
  const day = formatDay(date, history.currentDate);
  const subtitle = `${capitalizeText(day)}, ${format(date, 'HH:mm')}`;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={!isCompact && <IconWell icon={run.mode === 'grade' ? 'award' : 'route'} size={36} />}
      trailing={<ScorePill score={run.overall} />}
      hasChevron={!isCompact}
      isSingleLine={isCompact}
      hasDivider={index > 0}
      accessibilityLabel={`${title}, ${subtitle}, score ${run.overall}`}
      onPress={() => history.onOpenRun(run.id)}
    />
  );
}

/** The error, loading or empty state of the list. */
function HistoryStatus({ runs, hasFailed, onRetry }: HistoryProps): ReactElement {
  useAnnouncement(hasFailed ? LOAD_ERROR_TITLE : undefined);
  if (hasFailed) {
    return (
      <View style={styles.status}>
        <IconWell icon="alert" tone="danger" size={48} isRound />
        <AppText role="status" variant="label" isCentered>
          {LOAD_ERROR_TITLE}
        </AppText>
        <Button label="Try again" onPress={onRetry} style={styles.retryButton} />
      </View>
    );
  }
  if (!runs) return <LoadingState label="Opening your runs" />;
  return (
    <View style={styles.status}>
      <IconWell icon="history" size={48} isRound />
      <AppText variant="label">No runs yet</AppText>
      <AppText color={Colors.secondaryText} isCentered>
        Every Coach and Grade run is kept here with its report.
      </AppText>
    </View>
  );
}

export function HistorySheet({ onClose, ...history }: HistoryProps & { onClose(): void }): ReactElement {
  const { bottom } = useScreenPadding();
  return (
    <Sheet isVisible title="History" isScrollable={false} onClose={onClose}>
      <FlatList
        data={history.runs}
        keyExtractor={(run) => run.id}
        renderItem={({ item, index }) => <RunRow run={item} index={index} history={history} />}
        ListEmptyComponent={<HistoryStatus {...history} />}
        contentContainerStyle={[styles.list, { paddingBottom: bottom }]}
      />
    </Sheet>
  );
}

/** As many of the latest runs as fit, for a tablet. */
export function HistoryCard({ onShowAll, ...history }: HistoryProps & { onShowAll(): void }): ReactElement {
  const runs = history.runs ?? [];
  const [size, measurementProps] = useMeasuredSize();
  const rowCount = Math.floor((size?.height ?? 0) / CARD_ROW_HEIGHT);
  return (
    <Card style={styles.card}>
      <View style={styles.cardHeader}>
        <AppText role="heading" variant="section">
          History
        </AppText>
        {runs.length > rowCount && (
          <Button
            label="See all"
            accessibilityLabel={`See all ${runs.length} runs`}
            variant="text"
            onPress={onShowAll}
          />
        )}
      </View>
      <View {...measurementProps} style={styles.cardRows}>
        <View style={StyleSheet.absoluteFill}>
          {runs.length === 0 && <HistoryStatus {...history} />}
          {runs.slice(0, rowCount).map((run, index) => (
            <RunRow key={run.id} run={run} index={index} history={history} isCompact />
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  retryButton: { marginTop: Spacing.sm },
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
    paddingBottom: Spacing.xl,
  },
  card: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: 2 },
  cardRows: { flexGrow: 1, minHeight: 2 * CARD_ROW_HEIGHT },
  cardHeader: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
