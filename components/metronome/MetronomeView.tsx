import type { ReactElement } from 'react';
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
  const { isTablet, isPortrait, isLargeText } = useLayout();
  const isStacked = isPortrait || (isLargeText && !isTablet);
  const columnStyle = isStacked ? styles.stackedColumn : styles.column;
  const rows = (
    <>
      <RhythmRows settings={settings} onChange={onChange} />
      <PracticeAidRows settings={settings} onChange={onChange} />
    </>
  );
  return (
    <Screen
      isScrollable={isStacked}
      header={<ScreenHeader title="Metronome" subtitle={describeStatus(settings, beat)} onBack={onBack} />}
    >
      <View style={[isStacked ? styles.stack : styles.columns, { gap: isTablet ? Spacing.lg : 10 }]}>
        <TempoCard
          {...tempoProps}
          beatGroups={(beat?.settings ?? settings).beatGroups}
          beat={beat}
          onChangeBpm={(bpm) => onChange({ ...settings, bpm })}
          style={columnStyle}
        />
        <Card style={[styles.settingsCard, !isStacked && styles.settingsColumn]}>
          {isStacked ? (
            <View style={styles.rows}>{rows}</View>
          ) : (
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.rows}>
              {rows}
            </ScrollView>
          )}
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  stack: { flexGrow: 1 },
  column: { width: '44%' },
  stackedColumn: { flexGrow: 1, minHeight: 290 },
  settingsCard: { padding: 0 },
  settingsColumn: { flex: 1 },
  rows: { flexGrow: 1, paddingHorizontal: Spacing.lg },
});
