import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useStoreValue } from '@/components/ui/useStoreValue';
import { Colors } from '@/constants/colors';
import type { EngravedBar, PitchPosition } from '@/types/engraving';
import type { ScoreViewProps, WrongKeyMark } from '@/types/scoreView';

import { MarkPath } from './MarkPath';
import { getMarkShape, MARK_PADDING } from './markShapes';
import { NotationCanvas } from './NotationCanvas';

interface BarPlacement {
  bar: EngravedBar;
  x: number;
  y: number;
  scale: number;
}

const LEDGER_LINE_LENGTH = 170;
const LEDGER_LINE_THICKNESS = 12;
/** In engraving units. */
const NOTEHEAD_CLEARANCE = 90;
const COLLISION_OFFSET = 175;

/** A cross that would cover a notehead is drawn to the right of it. */
function getCrossPosition(bar: EngravedBar, { tick, pitch }: WrongKeyMark): PitchPosition {
  const position = bar.getPitchPosition(tick, pitch);
  const isCovering = bar.noteheads.some(
    ({ centerX, centerY }) => Math.hypot(centerX - position.x, centerY - position.y) < NOTEHEAD_CLEARANCE,
  );
  return isCovering ? { ...position, x: position.x + COLLISION_OFFSET } : position;
}

/** Has its own canvas, because a wrong key can lie outside the bounds of the bar. */
const CrossCanvas = memo(function CrossCanvas({
  bar,
  wrongKeys,
  ...placement
}: BarPlacement & { wrongKeys: readonly WrongKeyMark[] }): ReactElement {
  const positions = wrongKeys.map((wrongKey) => getCrossPosition(bar, wrongKey));
  const xs = positions.map(({ x }) => x);
  const ys = positions.flatMap(({ y, ledgerLineYs }) => [y, ...ledgerLineYs]);
  const bounds = {
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
  const ledgerLines = positions
    .flatMap(({ x, ledgerLineYs }) =>
      ledgerLineYs.map((y) => `M${x - LEDGER_LINE_LENGTH / 2} ${y}h${LEDGER_LINE_LENGTH}`),
    )
    .join('');
  return (
    <NotationCanvas {...placement} bounds={bounds} padding={MARK_PADDING}>
      {ledgerLines !== '' && (
        <Path d={ledgerLines} stroke={Colors.wrong} strokeWidth={LEDGER_LINE_THICKNESS} />
      )}
      <MarkPath kind="wrong" shapes={positions.map(({ x, y }) => getMarkShape('wrong', x, y)).join('')} />
    </NotationCanvas>
  );
});

export function WrongKeyCrosses({
  marks,
  ...placement
}: BarPlacement & Pick<ScoreViewProps, 'marks'>): ReactElement | null {
  const wrongKeys = useStoreValue(marks, placement.bar.barIndex)?.wrongKeys;
  return wrongKeys?.length ? <CrossCanvas {...placement} wrongKeys={wrongKeys} /> : null;
}
