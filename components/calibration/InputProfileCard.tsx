import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import type { InputProfile } from '@/types/settings';

import { formatLatency } from './calibrationText';

const ANSWERS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

interface InputProfileCardProps {
  isKeyboard: boolean;
  profile: InputProfile;
  onChange(changes: InputProfile): void;
  style: StyleProp<ViewStyle>;
}

export function InputProfileCard({
  isKeyboard,
  profile,
  onChange,
  style,
}: InputProfileCardProps): ReactElement {
  const { latencyMs } = profile;
  return (
    <Card style={[styles.card, style]}>
      <ListRow
        title="Delay allowed for"
        trailing={
          latencyMs === undefined ? (
            <Pill tone="neutral" label="Not measured" />
          ) : (
            <Pill label={formatLatency(latencyMs)} />
          )
        }
      />
      <AppText variant="caption" color={Colors.mutedText} style={styles.note}>
        Use the speaker or headphones that you practise with, and measure again when you change them.
      </AppText>
      {isKeyboard && (
        <>
          <ListRow
            hasDivider
            title="Touch-sensitive keys?"
            subtitle="Louder when you press harder"
            style={styles.question}
            trailing={
              <SegmentedControl
                label="Touch-sensitive keys"
                options={ANSWERS}
                value={profile.hasTouchSensitivity ?? profile.hasSentVelocities}
                onChange={(hasTouchSensitivity) => onChange({ hasTouchSensitivity })}
              />
            }
          />
          <ListRow
            hasDivider
            title="Sustain pedal?"
            subtitle="Without one, pedal is not scored"
            style={styles.question}
            trailing={
              <SegmentedControl
                label="Sustain pedal"
                options={ANSWERS}
                value={profile.hasPedal ?? profile.hasSentPedal}
                onChange={(hasPedal) => onChange({ hasPedal })}
              />
            }
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: Spacing.xs, paddingHorizontal: Spacing.lg },
  note: { marginBottom: Spacing.lg },
  question: { flexGrow: 1, minHeight: 72 },
});
