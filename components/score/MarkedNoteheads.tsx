import type { ReactElement } from 'react';

import { useStoreValue } from '@/components/ui/useStoreValue';
import type { EngravedBar } from '@/types/engraving';
import type { NoteMark, ScoreViewProps } from '@/types/scoreView';

import { NoteheadGroup } from './NoteheadGroup';

interface MarkedNoteheadsProps extends Pick<ScoreViewProps, 'marks' | 'dimmedHand'> {
  bar: EngravedBar;
}

/** In drawing order. */
const NOTE_MARKS: NoteMark[] = ['next', 'right', 'early', 'late', 'missed'];

/** Covers the printed noteheads that have a mark. It subscribes to its own bar, so a key re-renders nothing else. */
export function MarkedNoteheads({ bar, marks, dimmedHand }: MarkedNoteheadsProps): ReactElement[] {
  const noteMarks = useStoreValue(marks, bar.barIndex)?.notes;
  const markableNoteheads = bar.noteheads.filter(({ hand, isSmall }) => hand !== dimmedHand && !isSmall);
  return NOTE_MARKS.flatMap((mark) => {
    const noteheads = markableNoteheads.filter(({ noteKey }) => noteMarks?.get(noteKey) === mark);
    return noteheads.length > 0 ? <NoteheadGroup key={mark} mark={mark} noteheads={noteheads} /> : [];
  });
}
