import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { MissingUnitView } from '@/components/path/MissingUnitView';
import { describeUnitResult } from '@/components/path/pathText';
import type { ReportAction } from '@/components/report/SummaryCard';
import { findUnit } from '@/content/path';
import { getUnitPassScore } from '@/engine/path/judgeAttempt';
import { passUnit, recordPractice } from '@/engine/path/progress';
import type { AttemptVerdict } from '@/types/path';

import { ExerciseSession } from './ExerciseSession';

/** Every key is named up to the end of the five-finger chapter. */
const LAST_LABELLED_CHAPTER_INDEX = 1;

export function UnitPlayerScreen({ navigation, route }: StackScreenProps<'UnitPlayer'>): ReactElement {
  const { unitId, stage } = route.params;
  const unit = findUnit(unitId);
  const nextUnit = findUnit(unitId + 1);
  const openPath = (): void => navigation.popTo('PathMap');
  if (!unit) return <MissingUnitView onOpenPath={openPath} />;

  // A tile exercise has no practice tools, and its keys are already known.
  const isPracticeOffered = unit.exercise.isNotated;

  function getNextAction(verdict: AttemptVerdict): ReportAction | undefined {
    if (verdict === 'passed') {
      return nextUnit
        ? {
            label: 'Next unit',
            icon: 'play',
            onPress: () => navigation.popTo('Unit', { unitId: nextUnit.id }),
          }
        : { label: 'Finish', icon: 'award', onPress: openPath };
    }
    if (stage === 'try') {
      return { label: 'Play to pass', icon: 'play', onPress: () => navigation.setParams({ stage: 'pass' }) };
    }
    return isPracticeOffered
      ? { label: 'Practise it', icon: 'hourglass', onPress: () => navigation.setParams({ stage: 'try' }) }
      : undefined;
  }

  return (
    <ExerciseSession
      key={`${unitId}:${stage}`}
      exercise={unit.exercise}
      passScore={getUnitPassScore(unit.exercise)}
      modeLabel={stage === 'try' ? 'Try it' : `Unit ${unitId}`}
      isPractice={stage === 'try'}
      hasKeyLabels={unit.chapterIndex <= LAST_LABELLED_CHAPTER_INDEX}
      updateProgress={(progress, passingScore) =>
        passingScore === undefined
          ? recordPractice(progress, unitId)
          : passUnit(progress, unitId, passingScore)
      }
      describeResult={(verdict, score) => describeUnitResult(verdict, score, { unit, nextUnit })}
      getNextAction={getNextAction}
      onCalibrate={() => navigation.navigate('Calibration')}
      onLeave={navigation.goBack}
    />
  );
}
