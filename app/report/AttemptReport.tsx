import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import type { StackParamList } from '@/app/navigation/routes';
import { SaveErrorBanner, SteadyOffsetBanner } from '@/components/report/ReportBanners';
import { UnscoredView } from '@/components/report/UnscoredView';
import { useSubmittedRuns } from '@/context/RunContext';
import type { Attempt } from '@/types/player';

import { GradedReport, type ReportProps } from './GradedReport';

interface AttemptReportProps extends ReportProps {
  attempt: Attempt;
  /** From `submitRun`. Absent for an attempt that is not stored as a run. */
  runId?: string;
}

/** The whole screen that follows a scored attempt, in any mode. */
export function AttemptReport({ attempt, runId, banner, ...props }: AttemptReportProps): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();
  const { submittedRuns, retrySave } = useSubmittedRuns();
  const [isOffsetDismissed, setIsOffsetDismissed] = useState(false);
  const submittedRun = submittedRuns.find(({ id }) => id === runId);
  const run = useMemo(
    () => attempt.grade && { grade: attempt.grade, events: attempt.events, tempoPct: attempt.tools.tempoPct },
    [attempt],
  );

  if (!run) {
    return (
      <UnscoredView
        title={props.title}
        modeLabel={props.modeLabel}
        ending={attempt.ending}
        inputKind={attempt.input}
        hasTrend={submittedRun?.mode === 'grade'}
        onRetry={props.onRetry}
        onCheckKeyboard={() => navigation.navigate('InputPicker')}
        onBack={props.onBack}
      />
    );
  }

  /** A phone has room for one banner, so the most urgent is shown. */
  function chooseBanner(offsetMs: number | undefined): ReactNode {
    if (submittedRun?.saveError)
      return <SaveErrorBanner message={submittedRun.saveError} onRetry={retrySave} />;
    if (banner || offsetMs === undefined || isOffsetDismissed) return banner;
    return (
      <SteadyOffsetBanner
        offsetMs={offsetMs}
        onCalibrate={() => {
          setIsOffsetDismissed(true);
          navigation.navigate('Calibration');
        }}
        onDismiss={() => setIsOffsetDismissed(true)}
      />
    );
  }

  return (
    <GradedReport
      {...props}
      run={run}
      storedRun={submittedRun?.savedRun}
      banner={chooseBanner(run.grade.steadyOffsetMs)}
      hasSaveError={props.hasSaveError || Boolean(submittedRun?.saveError)}
    />
  );
}
