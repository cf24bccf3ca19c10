import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Colors } from '@/constants/colors';
import type { KeyFrame } from '@/engine/keyboard/keyLayout';
import { formatPitch, spellPitch } from '@/engine/theory/pitch';
import type { KeyHighlight, KeyLabels } from '@/types/scoreView';

import { LABEL_HEIGHT } from './keyAnnotations';

interface KeyFaceProps extends ViewProps {
  frame: KeyFrame;
  labels: KeyLabels;
  /** From the front edge of the key, in points. */
  labelBottom: number;
  isLabelHidden?: boolean;
  highlight?: KeyHighlight;
}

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

/** Fills its `KeyArea`. A change of `highlight` changes colours only, so it needs no layout pass. */
export function KeyFace({
  frame,
  labels,
  labelBottom,
  isLabelHidden,
  highlight,
  ...viewProps
}: KeyFaceProps): ReactElement {
  const label = getKeyLabel(frame, labels);
  return (
    <View
      {...viewProps}
      style={[frame.isBlack ? styles.blackKey : styles.whiteKey, highlight && highlightStyles[highlight]]}
    >
      {label && !isLabelHidden && (
        <AppText
          variant="smallStrong"
          color={getLabelColor(highlight)}
          maxScale={1.2}
          style={[styles.label, { marginBottom: labelBottom }]}
        >
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  whiteKey: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: Colors.whiteKey,
    borderColor: Colors.whiteKeyBorder,
    borderLeftWidth: 0.5,
    borderRightWidth: 0.5,
    borderBottomLeftRadius: 5,
    borderBottomRightRadius: 5,
  },
  blackKey: {
    flex: 1,
    backgroundColor: Colors.blackKey,
    borderColor: Colors.blackKeyEdge,
    // The sides separate a highlighted key from a white neighbour of the same colour.
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderBottomWidth: 4,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
  },
  label: { lineHeight: LABEL_HEIGHT, userSelect: 'none' },
});

const highlightStyles = StyleSheet.create<Record<KeyHighlight, ViewStyle>>({
  pressed: { backgroundColor: Colors.primary },
  next: { backgroundColor: Colors.primaryBorder },
  right: { backgroundColor: Colors.right },
  early: { backgroundColor: Colors.early },
  late: { backgroundColor: Colors.late },
  missed: { backgroundColor: Colors.missed },
  wrong: { backgroundColor: Colors.wrong },
});
