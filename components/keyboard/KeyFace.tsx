import { type ReactElement, useState } from 'react';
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
const BLACK_KEY_PADDING = 3;
const WHITE_KEY_PADDING = 6;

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
  const bottom = frame.isBlack ? BLACK_KEY_PADDING : Math.max(bottomInset, WHITE_KEY_PADDING);
  // The badge stays mounted between notes, because laying out its text at every note costs frames.
  const [lastFingering, setLastFingering] = useState(fingering);
  const isSameFingering =
    fingering?.finger === lastFingering?.finger && fingering?.hand === lastFingering?.hand;
  if (fingering && !isSameFingering) setLastFingering(fingering);
  return (
    <View
      {...viewProps}
      style={[
        styles.key,
        frame.isBlack ? styles.blackKey : styles.whiteKey,
        { left: frame.x, width: frame.width, height: frame.height, paddingBottom: bottom },
        highlight && frame.isBlack && styles.litBlackKey,
        highlight && { backgroundColor: HIGHLIGHT_COLORS[highlight] },
      ]}
    >
      {lastFingering && (
        <FingerBadge {...lastFingering} keyWidth={frame.width} bottom={bottom} isHidden={!fingering} />
      )}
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
