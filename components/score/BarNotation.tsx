import { Fragment, memo, type ReactElement, useMemo } from 'react';
import { Path } from 'react-native-svg';

import { useStoreValue } from '@/components/ui/useStoreValue';
import { Colors } from '@/constants/colors';
import type { EngravedBar, EngravedNotehead } from '@/types/engraving';
import type { Hand } from '@/types/score';
import type { BarMarks, NoteMark, ScoreViewProps } from '@/types/scoreView';

import { MarkPath } from './MarkPath';
import { getMarkShape, MARK_COLORS, MARK_PADDING } from './markShapes';
import { NotationCanvas } from './NotationCanvas';
import { WrongKeyCrosses } from './WrongKeyCrosses';

interface BarNotationProps extends Pick<ScoreViewProps, 'marks' | 'dimmedHand' | 'isFingeringVisible'> {
  bar: EngravedBar;
  x: number;
  y: number;
  scale: number;
  isFaded?: boolean;
}

type NoteheadStyle = NoteMark | 'plain' | 'dimmed';

const HANDS: Hand[] = ['L', 'R'];

/** In drawing order, so that a mark covers the other notehead of a unison. */
const NOTEHEAD_STYLES: NoteheadStyle[] = ['dimmed', 'plain', 'next', 'right', 'early', 'late', 'missed'];
const NOTEHEAD_COLORS = { ...MARK_COLORS, plain: Colors.notation, dimmed: Colors.notationDimmed };

function getNoteheadStyle(notehead: EngravedNotehead, barMarks?: BarMarks, dimmedHand?: Hand): NoteheadStyle {
  if (notehead.hand === dimmedHand) return 'dimmed';
  return (notehead.isSmall ? undefined : barMarks?.notes.get(notehead.noteKey)) ?? 'plain';
}

/** One path per colour, because each SVG element is a native view. */
function renderNoteheads(noteheads: EngravedNotehead[], style: NoteheadStyle): ReactElement | null {
  if (noteheads.length === 0) return null;
  return (
    <Fragment key={style}>
      <Path d={noteheads.map((notehead) => notehead.path).join('')} fill={NOTEHEAD_COLORS[style]} />
      {style !== 'plain' && style !== 'dimmed' && (
        <MarkPath
          kind={style}
          shapes={noteheads.map(({ centerX, centerY }) => getMarkShape(style, centerX, centerY)).join('')}
        />
      )}
    </Fragment>
  );
}

/** The ink of one bar. It subscribes to its own marks, so a key press re-renders no other bar. */
export const BarNotation = memo(function BarNotation({
  bar,
  marks,
  dimmedHand,
  isFingeringVisible = true,
  isFaded,
  ...placement
}: BarNotationProps): ReactElement {
  const barMarks = useStoreValue(marks, bar.barIndex);

  const unmarkedInk = useMemo(() => {
    const getHandPath = (hand: Hand): string =>
      bar.handPaths[hand] + (isFingeringVisible ? bar.fingeringPaths[hand] : '');
    const activeHands = HANDS.filter((hand) => hand !== dimmedHand);
    return (
      <>
        {dimmedHand && <Path d={getHandPath(dimmedHand)} fill={Colors.notationDimmed} />}
        <Path d={bar.staffPath + activeHands.map(getHandPath).join('')} fill={Colors.notation} />
      </>
    );
  }, [bar, dimmedHand, isFingeringVisible]);

  return (
    <>
      <NotationCanvas {...placement} bounds={bar.bounds} padding={MARK_PADDING} isFaded={isFaded}>
        {unmarkedInk}
        {NOTEHEAD_STYLES.map((style) =>
          renderNoteheads(
            bar.noteheads.filter((notehead) => getNoteheadStyle(notehead, barMarks, dimmedHand) === style),
            style,
          ),
        )}
      </NotationCanvas>
      {barMarks?.wrongKeys && barMarks.wrongKeys.length > 0 && (
        <WrongKeyCrosses {...placement} bar={bar} wrongKeys={barMarks.wrongKeys} />
      )}
    </>
  );
});
