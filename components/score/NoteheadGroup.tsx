import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { EngravedNotehead } from '@/types/engraving';
import type { NoteMark } from '@/types/scoreView';

import { MarkPath } from './MarkPath';
import { getMarkShape, MARK_COLORS } from './markShapes';

interface NoteheadGroupProps {
  noteheads: readonly EngravedNotehead[];
  mark: NoteMark;
}

function isSameGroup(previous: NoteheadGroupProps, next: NoteheadGroupProps): boolean {
  return (
    previous.mark === next.mark &&
    previous.noteheads.length === next.noteheads.length &&
    previous.noteheads.every((notehead, index) => notehead === next.noteheads[index])
  );
}

/** The noteheads of one mark as one path, because each SVG element is a native view. */
export const NoteheadGroup = memo(function NoteheadGroup({
  noteheads,
  mark,
}: NoteheadGroupProps): ReactElement {
  const shapes = noteheads.map(({ centerX, centerY }) => getMarkShape(mark, centerX, centerY));
  return (
    <>
      <Path d={noteheads.map(({ path }) => path).join('')} fill={MARK_COLORS[mark]} />
      <MarkPath kind={mark} shapes={shapes.join('')} />
    </>
  );
}, isSameGroup);
