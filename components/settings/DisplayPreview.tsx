import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeyboardDiagram } from '@/components/keyboard/KeyboardDiagram';
import { BASE_STAFF_SPACE } from '@/components/score/scoreGeometry';
import { ScorePreview } from '@/components/score/ScorePreview';
import { Card } from '@/components/ui/Card';
import { Spacing } from '@/constants/layout';
import { NOTATION_SCALES } from '@/constants/settings';
import { compileNotation } from '@/engine/notation/compileNotation';
import type { KeyState } from '@/types/scoreView';
import type { Settings } from '@/types/settings';

const NOTATION = `
  R: E4-3/4 E F-4 G-5 | G F E D-2 | C-1 C D E-3 | E/4. D/8 D/2 |
  L: C3-5/1 | G-1 | E-3 | G-1 |
`;
const KEY_RANGE = { lowestPitch: 48, highestPitch: 72 };
/** The first chord of `NOTATION`. */
const FIRST_KEYS = [
  { pitch: 48, fingering: { finger: 5, hand: 'L' } },
  { pitch: 64, fingering: { finger: 3, hand: 'R' } },
] as const;

/** A few bars and their keys, drawn as the Player would draw them with `settings`. */
export function DisplayPreview({ settings }: { settings: Settings }): ReactElement {
  const { keyLabels, showFingering, notationSize } = settings;
  const [score] = useState(() => compileNotation(NOTATION));
  const keyStates = new Map<number, KeyState>(
    FIRST_KEYS.map(({ pitch, fingering }) => [
      pitch,
      { highlight: 'next', ...(showFingering && { fingering }) },
    ]),
  );
  return (
    <Card variant="score" style={styles.card}>
      <View style={styles.notation}>
        <ScorePreview
          score={score}
          isFingeringVisible={showFingering}
          maxStaffSpace={BASE_STAFF_SPACE * NOTATION_SCALES[notationSize]}
          accessibilityLabel={`Example of ${notationSize} notation`}
        />
      </View>
      <KeyboardDiagram
        range={KEY_RANGE}
        keyStates={keyStates}
        height={132}
        labels={keyLabels ? 'all' : 'octaves'}
        accessibilityLabel={`Example keys ${showFingering ? 'with' : 'without'} finger numbers`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 20, gap: Spacing.sm, marginTop: Spacing.xs, marginBottom: Spacing.md },
  notation: { flexGrow: 1, minHeight: 220 },
});
