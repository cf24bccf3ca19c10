import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconWell } from '@/components/ui/IconWell';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { type CalibrationResult, MEASURED_BEAT_COUNT } from '@/engine/calibration/calibration';

import { describeResult, formatLatency, READY_TEXT, RUNNING_TEXT } from './calibrationText';
import { PlayedBeats } from './PlayedBeats';

export interface AttemptProps {
  isRunning: boolean;
  playedBeatIndexes: number[];
  result: CalibrationResult | undefined;
  onStart(): void;
  onStop(): void;
  onBack(): void;
}

function ResultIcon({ result }: Pick<AttemptProps, 'result'>): ReactElement {
  if (!result) return <IconWell icon="metronome" tone="hero" size={44} />;
  if (result.kind === 'measured') return <IconWell icon="check" tone="success" size={44} />;
  return <IconWell icon="alert" tone="danger" size={44} />;
}

function AttemptActions({ isRunning, result, onStart, onStop, onBack }: AttemptProps): ReactElement {
  if (isRunning)
    return (
      <Button variant="heroSecondary" icon="stop" label="Stop" onPress={onStop} style={styles.mainAction} />
    );
  if (result?.kind !== 'measured') {
    return (
      <Button
        variant="hero"
        icon={result ? 'restart' : 'play'}
        label={result ? 'Try again' : 'Start'}
        onPress={onStart}
        style={styles.mainAction}
      />
    );
  }
  return (
    <>
      <Button variant="heroSecondary" label="Measure again" onPress={onStart} />
      <Button variant="hero" label="Done" onPress={onBack} style={styles.mainAction} />
    </>
  );
}

interface AttemptCardProps extends AttemptProps {
  /** Whether there is room for the count of clicks played, or the measured delay, in large type. */
  hasFigure: boolean;
  style: StyleProp<ViewStyle>;
}

export function AttemptCard({ hasFigure, style, ...attempt }: AttemptCardProps): ReactElement {
  const { isTablet, isLargePhoneText } = useLayout();
  const { isRunning, playedBeatIndexes, result } = attempt;
  const playedBeats = new Set(isRunning || result ? playedBeatIndexes : []);
  const promptText = isRunning ? RUNNING_TEXT : READY_TEXT;
  const { title, message } = result ? describeResult(result) : promptText;
  const isCompact = isLargePhoneText;
  // A compact card has no height for the message once the on-screen keys appear below it.
  const hasMessage = !(isCompact && isRunning);
  useAnnouncement(result && `${title}. ${message}`);
  return (
    <HeroCard style={[styles.card, isTablet && styles.tabletCard, style]}>
      <View style={styles.heading}>
        {!isCompact && <ResultIcon result={result} />}
        <View style={styles.text}>
          <AppText role="heading" variant={isTablet ? 'title' : 'heading'} color={Colors.inverseText}>
            {title}
          </AppText>
          {hasMessage && <AppText color={Colors.heroSecondaryText}>{message}</AppText>}
        </View>
      </View>
      <View style={styles.progress}>
        {hasFigure && (
          <AppText
            aria-hidden
            variant={isTablet ? 'display' : 'figure'}
            color={Colors.inverseText}
            isCentered
            style={styles.figure}
          >
            {result?.kind === 'measured'
              ? formatLatency(result.latencyMs)
              : `${playedBeats.size} of ${MEASURED_BEAT_COUNT}`}
          </AppText>
        )}
        <PlayedBeats playedBeats={playedBeats} />
      </View>
      <View style={styles.actions}>
        <AttemptActions {...attempt} />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', gap: 10 },
  tabletCard: { padding: Spacing.xl, gap: Spacing.xl },
  heading: { flexDirection: 'row', gap: Spacing.md },
  text: { flex: 1, gap: 2 },
  // The variant's negative spacing would close the gaps between the words.
  figure: { letterSpacing: 0 },
  progress: { gap: Spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  mainAction: { flexGrow: 1 },
});
