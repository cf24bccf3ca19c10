import { useEffect, useRef } from 'react';

import { useServices } from '@/context/ServicesContext';
import { createSummary } from '@/engine/widgets/content';
import { useCurrentWeek } from '@/hooks/storage/useRuns';
import { useNextSteps } from '@/hooks/today/useNextSteps';

/** One save changes several records, whose reads finish at different times. */
const DEBOUNCE_MS = 300;

/** Writes the widgets' summary at launch and whenever it changes. After a failed read they keep the last one. */
export function useWidgetSummary(): void {
  const { widgetSink } = useServices();
  const week = useCurrentWeek().data;
  const { status, steps } = useNextSteps();
  const step = steps.at(0);
  const writtenJsonRef = useRef<string>(undefined);

  useEffect(() => {
    if (!week || status !== 'success') return undefined;
    const summary = createSummary(week, step);
    const json = JSON.stringify(summary);
    if (json === writtenJsonRef.current) return undefined;
    const timeout = setTimeout(() => {
      writtenJsonRef.current = json;
      void widgetSink.writeSummary(summary);
    }, DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [week, status, step, widgetSink]);
}
