import type { ReactElement } from 'react';

import { ScorePreview } from '@/components/score/ScorePreview';
import type { PathUnit } from '@/types/path';

import { LetterTiles } from './LetterTiles';

/** The start of a unit's exercise as a static picture. It fills its parent. */
export function UnitPreview({ unit: { exercise } }: { unit: PathUnit }): ReactElement {
  if (!exercise.isNotated) return <LetterTiles music={exercise} />;
  return <ScorePreview score={exercise.getScore()} accessibilityLabel={`The start of ${exercise.title}`} />;
}
