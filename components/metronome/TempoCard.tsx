import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconButton } from '@/components/ui/IconButton';
import { useChangeAnnouncement } from '@/components/ui/useAnnouncement';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { MAX_BPM, MIN_BPM } from '@/engine/metronome/settings';
import { getTempoMarking } from '@/engine/metronome/tempo';
import type { MetronomeBeat } from '@/types/metronome';

import { BeatIndicator } from './BeatIndicator';
import { TempoMarkings } from './TempoMarkings';
import { TempoSlider } from './TempoSlider';

interface TempoCardProps {
  bpm: number;
  beatGroups: number[];
  beat: MetronomeBeat | undefined;
  isRunning: boolean;
  onChangeBpm(bpm: number): void;
  onToggleRunning(): void;
  onTap(): void;
  style: StyleProp<ViewStyle>;
}

export function TempoCard({
  bpm,
  beatGroups,
  beat,
  isRunning,
  onChangeBpm,
  onToggleRunning,
  onTap,
  style,
}: TempoCardProps): ReactElement {
  const { isTablet, isTallTablet, isPortrait, isLargeText, isLargePhoneText } = useLayout();
  useChangeAnnouncement(`${bpm} beats per minute`);
  return (
    <HeroCard style={[styles.card, isTablet && styles.tabletCard, style]}>
      <BeatIndicator beatGroups={beatGroups} beat={beat} />
      <View style={styles.tempoRow}>
        <IconButton
          variant="hero"
          icon="minus"
          label="Decrease tempo"
          isDisabled={bpm <= MIN_BPM}
          onPress={() => onChangeBpm(bpm - 1)}
        />
        <View style={[styles.tempo, isLargePhoneText && styles.inlineTempo]}>
          <AppText
            variant={isTablet && !isPortrait ? 'poster' : 'display'}
            color={Colors.inverseText}
            isCentered
          >
            {bpm}
          </AppText>
          <AppText variant={isTablet ? 'section' : 'caption'} color={Colors.heroSecondaryText} isCentered>
            {`bpm · ${getTempoMarking(bpm)}`}
          </AppText>
        </View>
        <IconButton
          variant="hero"
          icon="plus"
          label="Increase tempo"
          isDisabled={bpm >= MAX_BPM}
          onPress={() => onChangeBpm(bpm + 1)}
        />
      </View>
      <View style={isTablet && styles.tabletControls}>
        <TempoSlider bpm={bpm} onChange={onChangeBpm} />
        {isTallTablet && !isPortrait && !isLargeText && <TempoMarkings bpm={bpm} onChange={onChangeBpm} />}
        <View style={styles.actions}>
          <Button variant="heroSecondary" label="Tap tempo" onPress={onTap} />
          <Button
            variant="hero"
            icon={isRunning ? 'stop' : 'play'}
            label={isRunning ? 'Stop' : 'Start'}
            onPress={onToggleRunning}
            style={styles.primaryAction}
          />
        </View>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between' },
  tabletCard: { padding: Spacing.xl, gap: Spacing.lg },
  tempoRow: { flexDirection: 'row', alignItems: 'center' },
  tempo: { flex: 1 },
  inlineTempo: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: Spacing.md },
  tabletControls: { gap: Spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: Spacing.md },
  primaryAction: { flexGrow: 1 },
});
