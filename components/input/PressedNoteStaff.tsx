import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { ScorePreview } from '@/components/score/ScorePreview';
import { Card } from '@/components/ui/Card';
import { compileNotation } from '@/engine/notation/compileNotation';
import { formatPitch, isInRange, MIDDLE_C_PITCH, PIANO_RANGE } from '@/engine/theory/pitch';
import type { KeyPress } from '@/types/inputChoice';

const STAFF_SPACE = 14;
const NOTE_COUNT = 5;

function listShownPitches(presses: readonly KeyPress[]): number[] {
  return presses
    .map(({ pitch }) => pitch)
    .filter((pitch) => isInRange(pitch, PIANO_RANGE))
    .slice(-NOTE_COUNT);
}

/** One staff's part: a semibreve for each pitch that `isOnStaff` accepts, and a spacer in each remaining position. */
function writePart(pitches: number[], isOnStaff: (pitch: number) => boolean): string {
  return Array.from({ length: NOTE_COUNT }, (_, index) => {
    if (index >= pitches.length || !isOnStaff(pitches[index])) return 's/1';
    return `${formatPitch(pitches[index]).replace('♯', '#').replace('♭', 'b')}/1`;
  }).join(' ');
}

function writeNotation(pitches: number[]): string {
  const treblePart = writePart(pitches, (pitch) => pitch >= MIDDLE_C_PITCH);
  const bassPart = writePart(pitches, (pitch) => pitch < MIDDLE_C_PITCH);
  return `meter: ${NOTE_COUNT * 4}/4\nR: ${treblePart} |\nL: ${bassPart} |`;
}

/** A grand staff with the latest keys pressed. Keys beyond a piano's range are left out. */
export function PressedNoteStaff({ presses }: { presses: readonly KeyPress[] }): ReactElement {
  const score = useMemo(() => compileNotation(writeNotation(listShownPitches(presses))), [presses]);
  const pitches = listShownPitches(presses);
  const names = pitches.map((pitch) => formatPitch(pitch)).join(', ');
  return (
    <Card variant="score" style={styles.card}>
      <ScorePreview
        score={score}
        isMeterHidden
        maxStaffSpace={STAFF_SPACE}
        accessibilityLabel={pitches.length === 0 ? 'Empty staff' : `${names} on the staff`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
