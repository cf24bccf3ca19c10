import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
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
}

export function InputProfileCard({ isKeyboard, profile, onChange }: InputProfileCardProps): ReactElement {
  const { latencyMs } = profile;
  return (
    <Card style={styles.card}>
      <View style={styles.delay}>
        <AppText variant="captionStrong" color={Colors.secondaryText}>
          Saved delay
        </AppText>
        <AppText variant="heading">
          {latencyMs === undefined ? 'Not measured yet' : formatLatency(latencyMs)}
        </AppText>
        <AppText variant="caption" color={Colors.mutedText}>
          Use the speaker or headphones that you practise with, and measure again when you change them.
        </AppText>
      </View>
      {isKeyboard && (
        <>
          <ListRow
            hasDivider
            title="Touch-sensitive?"
            subtitle="Harder means louder"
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
            subtitle="Needed to score pedalling"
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
  card: { flexGrow: 1, paddingVertical: Spacing.xs, paddingHorizontal: Spacing.lg },
  delay: { flexGrow: 1, justifyContent: 'center', gap: Spacing.xs, paddingVertical: Spacing.md },
  question: { flexGrow: 1, minHeight: 64 },
});
