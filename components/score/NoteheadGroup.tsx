import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Colors } from '@/constants/colors';
import type { EngravedNotehead } from '@/types/engraving';
import type { NoteMark } from '@/types/scoreView';

import { MarkPath } from './MarkPath';
import { getMarkShape, MARK_COLORS } from './markShapes';

export type NoteheadStyle = NoteMark | 'plain' | 'dimmed';

interface NoteheadGroupProps {
  noteheads: readonly EngravedNotehead[];
  noteheadStyle: NoteheadStyle;
}

const NOTEHEAD_COLORS = { ...MARK_COLORS, plain: Colors.notation, dimmed: Colors.notationDimmed };

function isSameGroup(previous: NoteheadGroupProps, next: NoteheadGroupProps): boolean {
  return (
    previous.noteheadStyle === next.noteheadStyle &&
    previous.noteheads.length === next.noteheads.length &&
    previous.noteheads.every((notehead, index) => notehead === next.noteheads[index])
  );
}

/** The noteheads of one colour as one path, because each SVG element is a native view. */
export const NoteheadGroup = memo(function NoteheadGroup({
  noteheads,
  noteheadStyle,
}: NoteheadGroupProps): ReactElement {
  return (
    <>
      <Path d={noteheads.map((notehead) => notehead.path).join('')} fill={NOTEHEAD_COLORS[noteheadStyle]} />
      {noteheadStyle !== 'plain' && noteheadStyle !== 'dimmed' && (
        <MarkPath
          kind={noteheadStyle}
          shapes={noteheads
            .map(({ centerX, centerY }) => getMarkShape(noteheadStyle, centerX, centerY))
            .join('')}
        />
      )}
    </>
  );
}, isSameGroup);
