import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import type { StackParamList } from '@/app/navigation/routes';
import { ReportView } from '@/components/report/ReportView';
import type { ReportAction } from '@/components/report/SummaryCard';
import { useSettings } from '@/context/SettingsContext';
import { getPracticeTempo } from '@/engine/grading/practiceRange';
import { useReplay } from '@/hooks/report/useReplay';
import type { GradedRun } from '@/types/runReport';
import type { Run } from '@/types/runs';
import type { BarRange, Score } from '@/types/score';

/** What the owner of a report supplies, whichever mode it is for. */
export interface ReportProps {
  title: string;
  modeLabel: string;
  /** The score that was played. */
  score: Score;
  /** Shown above the music. */
  banner?: ReactNode;
  /** `banner` reports a failed save, so a phone shows it on both tabs. */
  hasSaveError?: boolean;
  /** Takes the main button from "Loop worst bars". */
  primaryAction?: ReportAction;
  /** `tempoPct` is already reduced for practice. Without this callback the report offers no loops. */
  onLoop?(barRange: BarRange, tempoPct: number): void;
  onRetry(): void;
  onBack(): void;
}

interface GradedReportProps extends ReportProps {
  run: GradedRun;
  storedRun?: Run;
}

export function GradedReport({ onLoop, ...props }: GradedReportProps): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();
  const { settings } = useSettings();
  const replay = useReplay(props.score, props.run);

  function loopBars(barRange: BarRange): void {
    // The report is then back on the bars to practise when the loop ends.
    replay?.close();
    onLoop?.(barRange, getPracticeTempo(props.run.tempoPct));
  }

  return (
    <ReportView
      {...props}
      notationSize={settings.notationSize}
      replay={replay}
      onLoop={onLoop && loopBars}
      onOpenGuide={() => navigation.navigate('ScoringGuide')}
    />
  );
}
