import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useFontScale } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';

import { MarkPath } from './MarkPath';
import { getMarkShape, MARK_COLORS, type MarkKind } from './markShapes';

/** `left` and `width` frame the symbol in engraving units. */
const ENTRIES: { kind: MarkKind; label: string; left: number; width: number }[] = [
  { kind: 'right', label: 'Right', left: -65, width: 130 },
  { kind: 'early', label: 'Early', left: -145, width: 210 },
  { kind: 'late', label: 'Late', left: -65, width: 210 },
  { kind: 'missed', label: 'Missed', left: -115, width: 230 },
  { kind: 'wrong', label: 'Wrong', left: -60, width: 120 },
];

const SYMBOL_HEIGHT = 230;
const SYMBOL_SCALE = 0.07;

/** `isTimed` is false in wait mode, which marks no note as early or late. */
export function ResultLegend({ isTimed = true }: { isTimed?: boolean }): ReactElement {
  const scale = SYMBOL_SCALE * useFontScale();
  const entries = ENTRIES.filter(({ kind }) => isTimed || (kind !== 'early' && kind !== 'late'));
  return (
    <View style={styles.legend}>
      {entries.map(({ kind, label, left, width }) => (
        <View key={kind} style={styles.entry}>
          <Svg
            aria-hidden
            width={width * scale}
            height={SYMBOL_HEIGHT * scale}
            viewBox={`${left} ${-SYMBOL_HEIGHT / 2} ${width} ${SYMBOL_HEIGHT}`}
          >
            {kind !== 'wrong' && <Ellipse rx={62} ry={45} transform="rotate(-22)" fill={MARK_COLORS[kind]} />}
            <MarkPath kind={kind} shapes={getMarkShape(kind, 0, 0)} />
          </Svg>
          <AppText variant="small" color={Colors.mutedText}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: Spacing.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: Spacing.xs },
});
