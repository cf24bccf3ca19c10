import { type ReactElement, useState } from 'react';

import { SteadyOffsetBanner } from '@/components/report/ReportBanners';
import { Banner } from '@/components/ui/Banner';
import type { AttemptVerdict } from '@/types/path';

import type { ResultNotice } from './pathText';

interface ResultBannerProps {
  verdict: AttemptVerdict;
  notice: ResultNotice;
  steadyOffsetMs?: number;
  onCalibrate(): void;
}

/** When input latency may have caused a failed attempt, the offer to calibrate comes before `notice`. */
export function ResultBanner({
  verdict,
  notice,
  steadyOffsetMs,
  onCalibrate,
}: ResultBannerProps): ReactElement {
  const [isOfferDismissed, setIsOfferDismissed] = useState(false);
  if (verdict === 'below_pass_score' && steadyOffsetMs !== undefined && !isOfferDismissed) {
    return (
      <SteadyOffsetBanner
        offsetMs={steadyOffsetMs}
        onCalibrate={() => {
          setIsOfferDismissed(true);
          onCalibrate();
        }}
        onDismiss={() => setIsOfferDismissed(true)}
      />
    );
  }
  const isPassed = verdict === 'passed';
  return <Banner icon={isPassed ? 'check' : 'info'} tone={isPassed ? 'success' : 'primary'} {...notice} />;
}
