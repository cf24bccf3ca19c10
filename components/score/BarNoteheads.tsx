import type { ReactElement } from 'react';

import { useStoreValue } from '@/components/ui/useStoreValue';
import type { EngravedBar, EngravedNotehead } from '@/types/engraving';
import type { ScoreViewProps } from '@/types/scoreView';

import { NoteheadGroup, type NoteheadStyle } from './NoteheadGroup';

interface BarNoteheadsProps extends Pick<ScoreViewProps, 'marks' | 'dimmedHand'> {
  bar: EngravedBar;
}

/** In drawing order, so that a mark covers the other notehead of a unison. */
const NOTEHEAD_STYLES: NoteheadStyle[] = ['dimmed', 'plain', 'next', 'right', 'early', 'late', 'missed'];

/** Subscribes to the marks of its bar, so that a key press re-renders nothing else. */
export function BarNoteheads({ bar, marks, dimmedHand }: BarNoteheadsProps): ReactElement {
  const noteMarks = useStoreValue(marks, bar.barIndex)?.notes;

  function getNoteheadStyle({ hand, isSmall, noteKey }: EngravedNotehead): NoteheadStyle {
    if (hand === dimmedHand) return 'dimmed';
    return (isSmall ? undefined : noteMarks?.get(noteKey)) ?? 'plain';
  }

  const styles = bar.noteheads.map(getNoteheadStyle);
  return (
    <>
      {NOTEHEAD_STYLES.filter((style) => styles.includes(style)).map((style) => (
        <NoteheadGroup
          key={style}
          noteheadStyle={style}
          noteheads={bar.noteheads.filter((_, index) => styles[index] === style)}
        />
      ))}
    </>
  );
}
