import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';
import type { MetronomeBeat, MetronomeSettings } from '@/types/metronome';

import { describeStatus } from './metronomeText';
import { PracticeAidRows } from './PracticeAidRows';
import { RhythmRows } from './RhythmRows';
import { TempoCard } from './TempoCard';

interface MetronomeViewProps {
  settings: MetronomeSettings;
  isRunning: boolean;
  beat: MetronomeBeat | undefined;
  bpm: number;
  onChange(settings: MetronomeSettings): void;
  onChangeBpm(bpm: number): void;
  onToggleRunning(): void;
  onTap(): void;
  onBack(): void;
}

export function MetronomeView({
  settings,
  beat,
  onChange,
  onBack,
  ...tempoProps
}: MetronomeViewProps): ReactElement {
  const { isTablet, isPortrait, isLargePhoneText } = useLayout();
  // Held here, because the rows remount when the layout changes.
  const [editedTitle, setEditedTitle] = useState<string>();
  const isStacked = isPortrait || isLargePhoneText;
  const columnStyle = isStacked ? styles.stackedColumn : styles.column;
  const gapStyle = { gap: isTablet ? Spacing.lg : 10 };
  const rhythmRows = <RhythmRows settings={settings} onChange={onChange} />;
  const practiceAids = (
    <PracticeAidRows
      settings={settings}
      editedTitle={editedTitle}
      onChange={onChange}
      onEdit={setEditedTitle}
    />
  );
  // On a tablet each practice aid is a card of its own.
  const cards = (
    <>
      <Card style={styles.settingsCard}>
        {rhythmRows}
        {!isTablet && practiceAids}
      </Card>
      {isTablet && practiceAids}
    </>
  );

  return (
    <Screen
      isScrollable={isStacked}
      header={<ScreenHeader title="Metronome" subtitle={describeStatus(settings, beat)} onBack={onBack} />}
    >
      <View style={[isStacked ? styles.stack : styles.columns, gapStyle]}>
        <TempoCard
          {...tempoProps}
          beatGroups={(beat?.settings ?? settings).beatGroups}
          beat={beat}
          style={columnStyle}
        />
        {isStacked ? (
          cards
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.settingsColumn}
            contentContainerStyle={[styles.stack, gapStyle]}
          >
            {cards}
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  stack: { flexGrow: 1 },
  column: { width: '44%' },
  stackedColumn: { flexGrow: 1 },
  settingsCard: { flexGrow: 1, paddingVertical: 0, paddingHorizontal: Spacing.lg },
  settingsColumn: { flex: 1 },
});
