import { Platform } from 'react-native';

import type { Clock } from '@/types/clock';
import type { ReportSink } from '@/types/reports';
import type { KeyValueStore } from '@/types/storage';
import type { WidgetSink, WidgetSummary } from '@/types/widgets';

import { showAndroidWidgets } from './androidWidgets';

export function createWidgetSink(store: KeyValueStore, clock: Clock, reportSink: ReportSink): WidgetSink {
  async function showWidgets(summary: WidgetSummary): Promise<void> {
    if (Platform.OS === 'android') return showAndroidWidgets(summary, clock.getDate(), store);
    // Loading this calls native modules that Android does not link, and a failure must not stop the launch.
    const { showIosWidgets } = await import('./iosWidgets');
    showIosWidgets(summary, clock.getDate());
  }

  let lastWrite = Promise.resolve();
  return {
    writeSummary(summary) {
      lastWrite = lastWrite
        .then(() => showWidgets(summary))
        .catch(() => reportSink.send({ area: 'widgets', code: 'update_failed' }));
      return lastWrite;
    },
  };
}
