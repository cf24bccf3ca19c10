import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResultLegend } from '@/components/score/ResultLegend';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import type { IconName } from '@/components/ui/Icon';
import { IconWell } from '@/components/ui/IconWell';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { COMPONENT_NAMES } from '@/engine/grading/componentNames';
import type { ComponentName } from '@/types/grading';

import { COMPONENT_TEXT } from './componentText';

const COMPONENT_ICONS: Record<ComponentName, IconName> = {
  notes: 'note',
  timing: 'metronome',
  length: 'hourglass',
  dynamics: 'speaker',
  chords: 'chord',
  evenness: 'rhythm',
  pedal: 'pedal',
};

const RULES: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'trend',
    title: 'Like for like',
    text: 'Your best score and trend use whole Grade runs with the same tempo, the same parts measured and the same notes within your keyboard’s reach.',
  },
  {
    icon: 'stop',
    title: 'Stopping early',
    text: 'You get a full report on the bars you reached. It stays in your history, but not in your best score or trend.',
  },
  {
    icon: 'loop',
    title: 'Bars to practise',
    text: 'Your lowest bar, with any weak neighbours, up to four bars. A bar of 85 or more is good, and below 70 is weak.',
  },
  {
    icon: 'star',
    title: 'Ornaments are yours',
    text: 'Grace notes are optional, and trills, turns and rolled chords get extra time. Their extra keys are never wrong.',
  },
];

export function ScoringGuideView({ onBack }: { onBack(): void }): ReactElement {
  return (
    <Screen isScrollable header={<ScreenHeader title="How scoring works" onBack={onBack} />}>
      <View style={styles.page}>
        <View style={styles.grid}>
          <GridCell>
            <HeroCard style={styles.introduction}>
              <AppText role="heading" variant="section" color={Colors.inverseText}>
                One score, up to seven parts
              </AppText>
              <AppText color={Colors.heroSecondaryText}>
                Your score is the average of the parts below. A part is left out when the music does not ask
                for it or your keyboard cannot send it. Missed notes and wrong keys lower every part of their
                bar, so there is nothing to gain by leaving out the hard notes.
              </AppText>
            </HeroCard>
          </GridCell>
          <GridCell>
            <Card style={styles.introduction}>
              <AppText role="heading" variant="section">
                Every note gets a mark
              </AppText>
              <AppText color={Colors.secondaryText}>
                A note is right within 50 ms of the beat, and early or late within 200 ms. Beyond that it is
                missed. A key that belongs to no note is wrong, and is drawn as a cross at the pitch you
                played.
              </AppText>
              <ResultLegend />
            </Card>
          </GridCell>
        </View>
        <AppText role="heading" variant="section">
          The seven parts
        </AppText>
        <View style={styles.grid}>
          {COMPONENT_NAMES.map((name) => (
            <Topic
              key={name}
              icon={COMPONENT_ICONS[name]}
              title={COMPONENT_TEXT[name].label}
              text={COMPONENT_TEXT[name].rule}
            />
          ))}
        </View>
        <AppText role="heading" variant="section">
          What counts
        </AppText>
        <View style={styles.grid}>
          {RULES.map((rule) => (
            <Topic key={rule.title} {...rule} />
          ))}
        </View>
      </View>
    </Screen>
  );
}

function GridCell({ children }: { children: ReactNode }): ReactElement {
  const { isLargeText, isTablet, isPortrait } = useLayout();
  const isFullWidth = isLargeText && (!isTablet || isPortrait);
  return <View style={[styles.cell, isFullWidth && styles.fullWidthCell]}>{children}</View>;
}

function Topic({ icon, title, text }: { icon: IconName; title: string; text: string }): ReactElement {
  return (
    <GridCell>
      <Card style={styles.topic}>
        <IconWell icon={icon} />
        <View style={styles.topicText}>
          <AppText variant="label">{title}</AppText>
          <AppText color={Colors.secondaryText}>{text}</AppText>
        </View>
      </Card>
    </GridCell>
  );
}

const CELL_PADDING = 5;

const styles = StyleSheet.create({
  page: { gap: Spacing.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { flexGrow: 1, width: '50%', padding: CELL_PADDING },
  fullWidthCell: { width: '100%' },
  introduction: { flexGrow: 1, padding: Spacing.lg, gap: 6 },
  topic: { flexGrow: 1, flexDirection: 'row', gap: Spacing.md },
  topicText: { flex: 1 },
});
