import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Colors } from '@/constants/colors';
import { BOTH_HANDS } from '@/engine/score/hands';
import type { EngravedBar } from '@/types/engraving';
import type { Hand } from '@/types/score';
import type { ScoreViewProps } from '@/types/scoreView';

import { BarNoteheads } from './BarNoteheads';
import { MARK_PADDING } from './markShapes';
import { NotationCanvas } from './NotationCanvas';
import { WrongKeyCrosses } from './WrongKeyCrosses';

interface BarNotationProps extends Pick<ScoreViewProps, 'marks' | 'dimmedHand'> {
  bar: EngravedBar;
  x: number;
  y: number;
  scale: number;
  isFaded?: boolean;
}

/** The notation of one bar. */
export function BarNotation({
  bar,
  marks,
  dimmedHand,
  isFaded,
  ...placement
}: BarNotationProps): ReactElement {
  const getHandPath = (hand: Hand): string => bar.handPaths[hand] + bar.fingeringPaths[hand];
  const activeHands = BOTH_HANDS.filter((hand) => hand !== dimmedHand);
  return (
    <>
      <NotationCanvas {...placement} bounds={bar.bounds} padding={MARK_PADDING} isFaded={isFaded}>
        {dimmedHand && <Path d={getHandPath(dimmedHand)} fill={Colors.notationDimmed} />}
        <Path d={bar.staffPath + activeHands.map(getHandPath).join('')} fill={Colors.notation} />
        {bar.barNumberPath !== '' && <Path d={bar.barNumberPath} fill={Colors.mutedText} />}
        <BarNoteheads bar={bar} marks={marks} dimmedHand={dimmedHand} />
      </NotationCanvas>
      <WrongKeyCrosses {...placement} bar={bar} marks={marks} />
    </>
  );
}
