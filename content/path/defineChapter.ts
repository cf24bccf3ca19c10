import { compileNotation } from '@/engine/notation/compileNotation';
import { BOTH_HANDS } from '@/engine/score/hands';
import type { Exercise, PathChapter, PathUnit, UnitPicture } from '@/types/path';
import type { Bar, Hand, Score } from '@/types/score';

interface ExerciseSource extends Pick<Exercise, 'title' | 'hint'> {
  /** `timed` by default. */
  pacing?: Exercise['pacing'];
  /** Makes the exercise a duet, in which the app plays the other hand. */
  learnerHand?: Hand;
  /** Hides the time signature before it is taught. */
  isMeterHidden?: boolean;
  notation: string;
}

interface PictureSource extends Pick<UnitPicture, 'view' | 'caption'> {
  isMeterVisible?: boolean;
  notation: string;
}

interface UnitSource extends Pick<PathUnit, 'id' | 'title' | 'summary' | 'paragraphs'> {
  picture: PictureSource;
  exercise: ExerciseSource;
}

interface ChapterSource extends Pick<PathChapter, 'index' | 'title' | 'summary'> {
  /** True by default. */
  isNotated?: boolean;
  units: UnitSource[];
  test: ExerciseSource;
}

/** Slow enough to follow each note of a picture by eye. A picture's own `tempo` comes later and replaces it. */
const PICTURE_HEADER = 'tempo: 88';

function hideMeter(bar: Bar): Bar {
  return { ...bar, meter: { ...bar.meter, isHidden: true } };
}

function compileLazily(notation: string, isMeterHidden?: boolean): () => Score {
  let score: Score | undefined;
  function compileScore(): Score {
    const meteredScore = compileNotation(notation);
    return isMeterHidden ? { ...meteredScore, bars: meteredScore.bars.map(hideMeter) } : meteredScore;
  }
  return () => (score ??= compileScore());
}

function defineExercise(source: ExerciseSource, isNotated: boolean): Exercise {
  const { title, hint, pacing = 'timed', learnerHand, isMeterHidden, notation } = source;
  const hands: Hand[] = learnerHand ? [learnerHand] : BOTH_HANDS;
  return { title, hint, pacing, hands, isNotated, getScore: compileLazily(notation, isMeterHidden) };
}

function definePicture({ view, caption, isMeterVisible = false, notation }: PictureSource): UnitPicture {
  return { view, caption, isMeterVisible, getScore: compileLazily(`${PICTURE_HEADER}\n${notation}`) };
}

export function defineChapter({ isNotated = true, units, test, ...heading }: ChapterSource): PathChapter {
  return {
    ...heading,
    units: units.map((unit) => ({
      ...unit,
      chapterIndex: heading.index,
      chapterTitle: heading.title,
      picture: definePicture(unit.picture),
      exercise: defineExercise(unit.exercise, isNotated),
    })),
    test: defineExercise(test, isNotated),
  };
}
