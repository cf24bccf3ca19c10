import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Size, useMeasuredSize } from '@/components/ui/useMeasuredSize';
import { STAFF_SPACE } from '@/engine/engraving/units';
import { engravePreview } from '@/engine/engraving/wrappedLayout';
import type { EngravedSystem, EngravingOptions } from '@/types/engraving';
import type { ScoreExcerpt } from '@/types/score';
import type { ScoreViewProps } from '@/types/scoreView';

import { PositionedBars } from './PositionedBars';
import { positionSystem } from './positionSystem';
import { BASE_STAFF_SPACE, fitSystem, getMaxNotationHeight, type PositionedBar } from './scoreGeometry';

interface ScorePreviewProps extends Pick<ScoreViewProps, 'score' | 'marks' | 'isFingeringVisible'> {
  /** Also hides the bar number, as for a flash card. */
  isMeterHidden?: boolean;
  /** The largest distance between two staff lines, in points. */
  maxStaffSpace?: number;
  accessibilityLabel?: string;
}

/** A preview of one bar is no wider than this many staff spaces, plus some for each chord. */
const SINGLE_BAR_BASE_WIDTH = 10;
const SINGLE_BAR_CHORD_WIDTH = 4;

function getMaxWidth({ bars }: ScoreExcerpt, staffSpace: number): number {
  if (bars.length > 1) return Infinity;
  const chordCount = Math.max(1, ...bars[0].voices.map((voice) => voice.chords.length));
  const signatureWidth = Math.abs(bars[0].key.fifths);
  return (SINGLE_BAR_BASE_WIDTH + signatureWidth + chordCount * SINGLE_BAR_CHORD_WIDTH) * staffSpace;
}

function positionPreview(score: ScoreExcerpt, size: Size, options: EngravingOptions): PositionedBar[] {
  const engraveSystem = (changes: Partial<EngravingOptions>): EngravedSystem => {
    const width = Math.min(size.width, getMaxWidth(score, changes.staffSpace ?? options.staffSpace));
    return engravePreview(score, width, { ...options, ...changes });
  };

  // The height of the notation is known only after engraving. At the smaller size that fits, more bars may fit too.
  const draft = engraveSystem({});
  const { scale } = fitSystem(draft.bounds, draft.staffTops, draft.scale, size.height);
  const system =
    scale < draft.scale
      ? engraveSystem({ staffSpace: scale * STAFF_SPACE, maxSystemHeight: getMaxNotationHeight(size.height) })
      : draft;
  const left = (size.width - system.width * system.scale) / 2;
  return positionSystem(system, { ...size, left, top: 0 }, 'preview');
}

/** As many of the first bars as fit the parent, as a static picture. */
export function ScorePreview({
  score,
  marks,
  isFingeringVisible = false,
  isMeterHidden,
  maxStaffSpace = BASE_STAFF_SPACE,
  accessibilityLabel = 'Music preview',
}: ScorePreviewProps): ReactElement {
  const [size, measurementProps] = useMeasuredSize();
  const positionedBars = useMemo(() => {
    if (!size || score.bars.length === 0) return [];
    return positionPreview(score, size, {
      staffSpace: maxStaffSpace,
      isMeterHidden,
      areBarNumbersHidden: isMeterHidden,
      isFingeringHidden: !isFingeringVisible,
    });
  }, [score, size, maxStaffSpace, isMeterHidden, isFingeringVisible]);
  return (
    <View {...measurementProps} accessible role="img" aria-label={accessibilityLabel} style={styles.preview}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <PositionedBars positionedBars={positionedBars} score={score} marks={marks} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, alignSelf: 'stretch', pointerEvents: 'none' },
});
