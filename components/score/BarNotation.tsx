import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Colors } from '@/constants/colors';
import { BOTH_HANDS } from '@/engine/score/hands';
import type { EngravedBar } from '@/types/engraving';
import type { Hand } from '@/types/score';
import type { ScoreViewProps } from '@/types/scoreView';

import { MarkedNoteheads } from './MarkedNoteheads';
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

function getHandPath({ handPaths, fingeringPaths, noteheads }: EngravedBar, hand: Hand): string {
  const noteheadPaths = noteheads.filter((notehead) => notehead.hand === hand).map(({ path }) => path);
  return handPaths[hand] + fingeringPaths[hand] + noteheadPaths.join('');
}

/** The notation of one bar. Its marks have their own canvas, because any change redraws a whole canvas. */
export function BarNotation({
  bar,
  marks,
  dimmedHand,
  isFaded,
  ...placement
}: BarNotationProps): ReactElement {
  const activeHands = BOTH_HANDS.filter((hand) => hand !== dimmedHand);
  return (
    <>
      <NotationCanvas {...placement} bounds={bar.bounds} isFaded={isFaded}>
        {dimmedHand && <Path d={getHandPath(bar, dimmedHand)} fill={Colors.notationDimmed} />}
        <Path
          d={bar.staffPath + activeHands.map((hand) => getHandPath(bar, hand)).join('')}
          fill={Colors.notation}
        />
        {bar.barNumberPath !== '' && <Path d={bar.barNumberPath} fill={Colors.mutedText} />}
      </NotationCanvas>
      {marks && (
        <>
          <NotationCanvas {...placement} bounds={bar.bounds} padding={MARK_PADDING} isFaded={isFaded}>
            <MarkedNoteheads bar={bar} marks={marks} dimmedHand={dimmedHand} />
          </NotationCanvas>
          <WrongKeyCrosses {...placement} bar={bar} marks={marks} />
        </>
      )}
    </>
  );
}
