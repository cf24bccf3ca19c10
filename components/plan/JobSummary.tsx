import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Spacing } from '@/constants/layout';
import type { Passage } from '@/types/plan';

const JOBS = [
  {
    job: 'blocked_chords',
    icon: 'chord',
    title: 'Blocked chords',
    subtitle: 'Learn the shapes behind the broken chords',
  },
  {
    job: 'hands_separate',
    icon: 'handRight',
    title: 'Hands separately',
    subtitle: 'The harder hand goes first',
  },
  { job: 'slow', icon: 'metronome', title: 'Slowly', subtitle: 'With time to think ahead' },
  { job: 'as_written', icon: 'award', title: 'As written', subtitle: 'Score 85 to pass the chapter' },
] as const;

/** The passage count of each job. */
export function JobSummary({ passages }: { passages: Passage[] }): ReactElement {
  const rows = JOBS.map((row) => ({ ...row, count: passages.filter(({ job }) => job === row.job).length }));
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="section">
        One job for each passage
      </AppText>
      {rows
        .filter(({ count }) => count > 0)
        .map(({ job, icon, title, subtitle, count }, index) => (
          <ListRow
            key={job}
            title={title}
            subtitle={subtitle}
            leading={<IconWell icon={icon} />}
            trailing={<Pill label={String(count)} tone="neutral" isLarge />}
            hasDivider={index > 0}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: Spacing.xl, paddingTop: Spacing.lg, paddingBottom: Spacing.sm },
});
