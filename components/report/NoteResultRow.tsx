import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Radius, Spacing } from '@/constants/layout';
import { MATCH_WINDOW_MS, ONSET_TOLERANCE_MS } from '@/engine/grading/noteTiming';
import { HAND_NAMES } from '@/engine/score/hands';
import { capitalizeText } from '@/engine/text/capitalizeText';
import type { NoteOutcome, NoteResult } from '@/types/grading';

const OUTCOMES: Record<NoteOutcome, { label: string; fill: string; foreground: string }> = {
  right: { label: 'Right', fill: Colors.right, foreground: Colors.right },
  early: { label: 'Early', fill: Colors.early, foreground: Colors.early },
  late: { label: 'Late', fill: Colors.late, foreground: Colors.lateText },
  missed: { label: 'Missed', fill: Colors.missed, foreground: Colors.missed },
  wrong: { label: 'Wrong', fill: Colors.wrong, foreground: Colors.wrong },
};
const DOT_SIZE = 10;

interface NoteResultRowProps {
  noteResult: NoteResult;
  pitchName: string;
  /** False in wait mode, which has no offsets. */
  isTimed: boolean;
}

function formatOffset(offsetMs: number): string {
  if (offsetMs === 0) return '0 ms';
  return `${offsetMs < 0 ? '−' : '+'}${Math.abs(offsetMs)} ms`;
}

export function NoteResultRow({ noteResult, pitchName, isTimed }: NoteResultRowProps): ReactElement {
  const { isLargeText, fontScale } = useLayout();
  const { result, offsetMs, hand } = noteResult;
  const { label, fill, foreground } = OUTCOMES[result];
  const hasOffset = isTimed && result !== 'missed';
  const handName = capitalizeText(HAND_NAMES[hand]);
  const handText = result === 'wrong' ? 'Not written' : handName;
  const outcome = hasOffset ? `${label} ${formatOffset(offsetMs)}` : label;
  const isOnScale = hasOffset && Math.abs(offsetMs) <= MATCH_WINDOW_MS;
  return (
    <View accessible role="group" aria-label={`${pitchName}, ${handText}, ${outcome}`} style={styles.row}>
      <AppText variant="label" style={{ width: 40 * fontScale }}>
        {pitchName}
      </AppText>
      <AppText variant="caption" color={Colors.mutedText} style={isLargeText ? styles.wideHand : styles.hand}>
        {handText}
      </AppText>
      {!isLargeText && (
        <View style={styles.scale}>
          {isOnScale && (
            <>
              <View style={styles.axis} />
              <View style={styles.tolerance} />
              <View
                style={[
                  styles.dot,
                  { left: `${50 + (50 * offsetMs) / MATCH_WINDOW_MS}%`, backgroundColor: fill },
                ]}
              />
            </>
          )}
        </View>
      )}
      <AppText variant="captionStrong" color={foreground} style={styles.outcome}>
        {outcome}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: Colors.border,
  },
  hand: { width: 76 },
  wideHand: { flex: 1 },
  scale: { flex: 1, height: DOT_SIZE, justifyContent: 'center' },
  axis: { height: 2, backgroundColor: Colors.border },
  tolerance: {
    position: 'absolute',
    alignSelf: 'center',
    width: `${(100 * ONSET_TOLERANCE_MS) / MATCH_WINDOW_MS}%`,
    height: DOT_SIZE,
    borderRadius: Radius.round,
    backgroundColor: Colors.rightTint,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: Radius.round,
  },
  outcome: { minWidth: 108, textAlign: 'right' },
});
