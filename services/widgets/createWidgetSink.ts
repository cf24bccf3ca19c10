import { Platform } from 'react-native';

import { addConfigurationListener } from '@/modules/android-configuration';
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

  let lastSummary: WidgetSummary | undefined;
  let lastWrite = Promise.resolve();

  function writeSummary(summary: WidgetSummary): Promise<void> {
    lastSummary = summary;
    lastWrite = lastWrite
      .then(() => showWidgets(summary))
      .catch(() => reportSink.send({ area: 'widgets', code: 'update_failed' }));
    return lastWrite;
  }

  // An Android widget is a bitmap sized for the current orientation. One that is drawn while this landscape
  // app is in front would be cropped on a portrait home screen.
  addConfigurationListener(() => {
    if (lastSummary) void writeSummary(lastSummary);
  });

  return { writeSummary };
}
