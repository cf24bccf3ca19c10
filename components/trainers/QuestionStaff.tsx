import { type ReactElement, useEffect, useState } from 'react';

import { ScorePreview } from '@/components/score/ScorePreview';
import { useLayout } from '@/components/ui/useLayout';
import { createKeyedStore } from '@/engine/store/createKeyedStore';
import type { BarMarks } from '@/types/scoreView';
import type { Question } from '@/types/trainers';

interface QuestionStaffProps {
  question: Question;
  marks: BarMarks;
}

const STAFF_SPACES = {
  flashCard: { narrow: 16, phone: 17, tablet: 26 },
  bar: { narrow: 9, phone: 11, tablet: 18 },
};

export function QuestionStaff({ question: { item, score, steps }, marks }: QuestionStaffProps): ReactElement {
  const { isTablet, isNarrow } = useLayout();
  const [markStore] = useState(() => createKeyedStore<BarMarks>());
  useEffect(() => markStore.set(0, marks), [markStore, marks]);
  const sizeName = isTablet ? 'tablet' : isNarrow ? 'narrow' : 'phone';
  const isRhythm = item.toleranceMs !== undefined;
  return (
    <ScorePreview
      score={score}
      marks={markStore}
      isFingeringVisible
      isMeterHidden={!isRhythm}
      maxStaffSpace={STAFF_SPACES[isRhythm || steps.length > 1 ? 'bar' : 'flashCard'][sizeName]}
      accessibilityLabel={`On the staff: ${item.name}`}
    />
  );
}
