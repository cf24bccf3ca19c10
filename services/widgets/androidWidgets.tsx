import type { ReactElement } from 'react';
import { requestWidgetUpdate, type WidgetInfo, type WidgetTaskHandler } from 'react-native-android-widget';

import { validateWidgetSummary } from '@/assets/generated/validators';
import { parseJson } from '@/engine/store/parseJson';
import { getNextStepContent, getWeekContent, listQuickActions } from '@/engine/widgets/content';
import type { KeyValueStore } from '@/types/storage';
import type { WidgetSummary } from '@/types/widgets';
import { NextStepWidget } from '@/widgets/android/NextStepWidget';
import { NoteQuizWidget, type QuizState } from '@/widgets/android/NoteQuizWidget';
import { QuickStartWidget } from '@/widgets/android/QuickStartWidget';
import { WeekWidget } from '@/widgets/android/WeekWidget';

const SUMMARY_KEY = 'widgets:v1:summary';
const QUIZ_WIDGET_NAME = 'NoteQuizWidget';

type SummaryRenderer = (summary: WidgetSummary | undefined, info: WidgetInfo, date: Date) => ReactElement;

/** Keyed by the names of app.json. */
const SUMMARY_RENDERERS: Record<string, SummaryRenderer> = {
  WeekWidget: (summary, info, date) => <WeekWidget week={getWeekContent(summary, date)} size={info} />,
  NextStepWidget: (summary, info) => <NextStepWidget step={getNextStepContent(summary)} size={info} />,
  QuickStartWidget: (summary) => <QuickStartWidget actions={listQuickActions(summary)} />,
};

export async function showAndroidWidgets(
  summary: WidgetSummary,
  date: Date,
  store: KeyValueStore,
): Promise<void> {
  await store.setValue(SUMMARY_KEY, JSON.stringify(summary));
  for (const [widgetName, render] of Object.entries(SUMMARY_RENDERERS)) {
    await requestWidgetUpdate({ widgetName, renderWidget: (info) => render(summary, info, date) });
  }
}

/** Draws a widget when the launcher asks, which may be while the app is closed. */
export function createWidgetTaskHandler(store: KeyValueStore, getDate: () => Date): WidgetTaskHandler {
  return async ({ widgetInfo, widgetAction, clickActionData, renderWidget }) => {
    const date = getDate();
    if (widgetInfo.widgetName === QUIZ_WIDGET_NAME) {
      const firstState = { seed: date.getTime(), questionIndex: 0 };
      const state = widgetAction === 'WIDGET_CLICK' ? (clickActionData as QuizState) : firstState;
      renderWidget(<NoteQuizWidget state={state} size={widgetInfo} />);
      return;
    }
    const [text] = await store.getValues([SUMMARY_KEY]);
    const summary = text === null ? undefined : parseJson(text, validateWidgetSummary);
    renderWidget(SUMMARY_RENDERERS[widgetInfo.widgetName](summary, widgetInfo, date));
  };
}
