import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { ScorePreview } from '@/components/score/ScorePreview';
import { Card } from '@/components/ui/Card';
import { compileNotation } from '@/engine/notation/compileNotation';
import { formatPitch, isInRange, MIDDLE_C_PITCH, PIANO_RANGE } from '@/engine/theory/pitch';

const STAFF_SPACE = 14;
const EMPTY_BAR = 's/1';

function writeNotation(pitch: number | undefined): string {
  if (pitch === undefined) return `R: ${EMPTY_BAR} |\nL: ${EMPTY_BAR} |`;
  const note = `${formatPitch(pitch).replace('♯', '#').replace('♭', 'b')}/1`;
  return pitch >= MIDDLE_C_PITCH ? `R: ${note} |\nL: ${EMPTY_BAR} |` : `R: ${EMPTY_BAR} |\nL: ${note} |`;
}

/** A grand staff with the key that was pressed. It is empty for a key beyond a piano's. */
export function PressedNoteStaff({ pitch }: { pitch: number | undefined }): ReactElement {
  const shownPitch = pitch !== undefined && isInRange(pitch, PIANO_RANGE) ? pitch : undefined;
  const score = useMemo(() => compileNotation(writeNotation(shownPitch)), [shownPitch]);
  return (
    <Card variant="score" style={styles.card}>
      <ScorePreview
        score={score}
        isMeterHidden
        maxStaffSpace={STAFF_SPACE}
        accessibilityLabel={
          shownPitch === undefined ? 'Empty staff' : `${formatPitch(shownPitch)} on the staff`
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
