import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/iconPaths';
import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Spacing } from '@/constants/layout';
import { describePassageJob } from '@/engine/progress/progressText';
import { capitalizeText } from '@/engine/text/capitalizeText';
import type { Passage } from '@/types/plan';
import type { Bar } from '@/types/score';

import { describePassageTarget, describePassedStatus } from './planText';

interface PassageRowProps {
  passage: Passage;
  bars: Bar[];
  isNext: boolean;
  isReviewDue: boolean;
  isReasonVisible: boolean;
  onStart(): void;
  style?: StyleProp<ViewStyle>;
}

function getJobIcon({ job, hand }: Passage): IconName {
  if (job === 'hands_separate') return hand === 'L' ? 'handLeft' : 'handRight';
  return ({ blocked_chords: 'chord', slow: 'metronome', as_written: 'award' } as const)[job];
}

export function PassageRow({
  passage,
  bars,
  isNext,
  isReviewDue,
  isReasonVisible,
  onStart,
  style,
}: PassageRowProps): ReactElement {
  const { status, job, bestScore } = passage;
  const title = capitalizeText(describePassageJob(passage));
  const bestScoreText = status === 'open' && bestScore !== undefined ? ` · best ${bestScore}` : '';
  const targetText = describePassageTarget(passage, bars) + bestScoreText;
  const rowProps = {
    title,
    subtitle: isReasonVisible ? `${targetText}\n${passage.reason}` : targetText,
    hasDivider: true,
    style: [isReasonVisible ? styles.tallRow : styles.row, style],
  };

  function renderButton(label: string): ReactElement {
    const variant = isNext ? 'primary' : 'secondary';
    return (
      <Button label={label} accessibilityLabel={`${label}: ${title}`} variant={variant} onPress={onStart} />
    );
  }

  if (status === 'locked') {
    const leading = <IconWell icon={getJobIcon(passage)} tone="neutral" />;
    return (
      <ListRow
        {...rowProps}
        leading={leading}
        trailing={<Pill label="Locked" icon="lock" tone="neutral" />}
      />
    );
  }
  if (status === 'open') {
    const leading = isNext ? <IconWell icon="play" tone="solid" /> : <IconWell icon={getJobIcon(passage)} />;
    const label = job === 'as_written' && !isNext ? 'Try now' : 'Start';
    return <ListRow {...rowProps} leading={leading} trailing={renderButton(label)} />;
  }
  const leading = <IconWell icon="check" tone="success" />;
  if (isReviewDue) return <ListRow {...rowProps} leading={leading} trailing={renderButton('Review')} />;
  const statusText = describePassedStatus(passage);
  return (
    <ListRow
      {...rowProps}
      leading={leading}
      trailing={<Pill label={statusText} tone="success" />}
      accessibilityLabel={`${title}, ${targetText}, ${statusText}. Play again`}
      onPress={onStart}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 57 },
  tallRow: { paddingVertical: Spacing.sm },
});
