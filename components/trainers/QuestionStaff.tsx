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

const STAFF_SPACES = { flashCard: { phone: 17, tablet: 26 }, bar: { phone: 12, tablet: 18 } };

export function QuestionStaff({ question: { item, score, steps }, marks }: QuestionStaffProps): ReactElement {
  const { isTablet } = useLayout();
  const [markStore] = useState(() => createKeyedStore<BarMarks>());
  useEffect(() => markStore.set(0, marks), [markStore, marks]);
  const isRhythm = item.toleranceMs !== undefined;
  return (
    <ScorePreview
      score={score}
      marks={markStore}
      isFingeringVisible
      isMeterHidden={!isRhythm}
      maxStaffSpace={
        STAFF_SPACES[isRhythm || steps.length > 1 ? 'bar' : 'flashCard'][isTablet ? 'tablet' : 'phone']
      }
      accessibilityLabel={`On the staff: ${item.name}`}
    />
  );
}
