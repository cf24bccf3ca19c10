import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Colors } from '@/constants/colors';
import type { KeyFrame } from '@/engine/keyboard/keyLayout';
import { formatPitch, spellPitch } from '@/engine/theory/pitch';
import type { KeyHighlight, KeyLabels, KeyState } from '@/types/scoreView';

import { FingerBadge } from './FingerBadge';

interface KeyFaceProps extends ViewProps, KeyState {
  frame: KeyFrame;
  labels: KeyLabels;
  /** The strip at the bottom of a white key that stays clear of labels, for the home indicator. */
  bottomInset: number;
}

const HIGHLIGHT_COLORS: Record<KeyHighlight, string> = {
  pressed: Colors.primary,
  next: Colors.primaryBorder,
  right: Colors.right,
  early: Colors.early,
  late: Colors.late,
  missed: Colors.missed,
  wrong: Colors.wrong,
};

/** The narrowest white key that holds a letter and an octave number. */
const MIN_FULL_LABEL_WIDTH = 18;

function getKeyLabel({ pitch, isBlack, width }: KeyFrame, labels: KeyLabels): string | undefined {
  if (isBlack) return undefined;
  const { step } = spellPitch(pitch);
  if (step === 'C' && width >= MIN_FULL_LABEL_WIDTH) return formatPitch(pitch);
  return step === 'C' || labels === 'all' ? step : undefined;
}

function getLabelColor(highlight: KeyHighlight | undefined): string {
  if (!highlight) return Colors.mutedText;
  return highlight === 'next' ? Colors.hero : Colors.inverseText;
}

export function KeyFace({
  frame,
  labels,
  bottomInset,
  highlight,
  fingering,
  ...viewProps
}: KeyFaceProps): ReactElement {
  const label = getKeyLabel(frame, labels);
  return (
    <View
      {...viewProps}
      style={[
        styles.key,
        frame.isBlack ? styles.blackKey : [styles.whiteKey, { paddingBottom: Math.max(bottomInset, 6) }],
        { left: frame.x, width: frame.width, height: frame.height },
        highlight && frame.isBlack && styles.litBlackKey,
        highlight && { backgroundColor: HIGHLIGHT_COLORS[highlight] },
      ]}
    >
      {fingering && <FingerBadge {...fingering} keyWidth={frame.width} />}
      {!fingering && label && (
        <AppText variant="smallStrong" color={getLabelColor(highlight)} maxScale={1.2} style={styles.label}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { position: 'absolute', top: 0, alignItems: 'center', justifyContent: 'flex-end' },
  whiteKey: {
    backgroundColor: Colors.whiteKey,
    borderColor: Colors.whiteKeyBorder,
    borderLeftWidth: 0.5,
    borderRightWidth: 0.5,
    borderBottomLeftRadius: 5,
    borderBottomRightRadius: 5,
  },
  blackKey: {
    zIndex: 1,
    paddingBottom: 3,
    backgroundColor: Colors.blackKey,
    borderColor: Colors.blackKeyEdge,
    borderBottomWidth: 4,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
  },
  // Separates the key from a white neighbour of the same colour.
  litBlackKey: { borderLeftWidth: 1.5, borderRightWidth: 1.5 },
  label: { userSelect: 'none' },
});
