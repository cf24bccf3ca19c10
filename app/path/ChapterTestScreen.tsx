import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { MissingUnitView } from '@/components/path/MissingUnitView';
import { describeTestResult } from '@/components/path/pathText';
import type { ReportAction } from '@/components/report/SummaryCard';
import { PATH_CHAPTERS } from '@/content/path';
import { CHAPTER_TEST_PASS_SCORE } from '@/engine/path/judgeAttempt';
import { EMPTY_PROGRESS, passChapter } from '@/engine/path/progress';
import type { AttemptVerdict } from '@/types/path';

import { ExerciseSession } from './ExerciseSession';

export function ChapterTestScreen({ navigation, route }: StackScreenProps<'ChapterTest'>): ReactElement {
  const { chapterIndex } = route.params;
  const chapter = PATH_CHAPTERS.find(({ index }) => index === chapterIndex);
  const nextUnitId = PATH_CHAPTERS.at(chapterIndex + 1)?.units[0].id;
  const openPath = (): void => navigation.popTo('PathMap');
  if (!chapter) return <MissingUnitView onOpenPath={openPath} />;

  function getNextAction(verdict: AttemptVerdict): ReportAction {
    return verdict === 'passed' && nextUnitId !== undefined
      ? {
          label: 'Next chapter',
          icon: 'play',
          onPress: () => navigation.replace('Unit', { unitId: nextUnitId }),
        }
      : { label: 'Back to the path', icon: 'route', onPress: openPath };
  }

  return (
    <ExerciseSession
      key={chapterIndex}
      exercise={chapter.test}
      passScore={CHAPTER_TEST_PASS_SCORE}
      modeLabel="Chapter test"
      updateProgress={(progress = EMPTY_PROGRESS, passingScore) =>
        passingScore === undefined ? progress : passChapter(progress, chapter)
      }
      describeResult={(verdict, score) => describeTestResult(verdict, score, chapter)}
      getNextAction={getNextAction}
      onCalibrate={() => navigation.navigate('Calibration')}
      onLeave={navigation.goBack}
    />
  );
}
