import { createWidget } from 'expo-widgets';

import { STAFF_IMAGE_URLS } from '@/assets/generated/widgetStaves';
import { Colors } from '@/constants/colors';
import {
  getNextStepContent,
  getWeekContent,
  listQuickActions,
  listWeekChangeDates,
} from '@/engine/widgets/content';
import { formatLink, TOOL_ROUTES } from '@/engine/widgets/links';
import { createNoteQuestions } from '@/engine/widgets/noteQuiz';
import type { WidgetSummary } from '@/types/widgets';
import { NextStepLayout } from '@/widgets/ios/NextStepLayout';
import { NoteQuizLayout } from '@/widgets/ios/NoteQuizLayout';
import { QuickStartLayout } from '@/widgets/ios/QuickStartLayout';
import { WeekLayout } from '@/widgets/ios/WeekLayout';

// The names are those of app.json.
const weekWidget = createWidget('WeekWidget', WeekLayout);
const nextStepWidget = createWidget('NextStepWidget', NextStepLayout);
const quickStartWidget = createWidget('QuickStartWidget', QuickStartLayout);
const noteQuizWidget = createWidget('NoteQuizWidget', NoteQuizLayout);

let isQuizStarted = false;

function startQuiz(seed: number): void {
  const questions = createNoteQuestions(seed).map((question) => ({
    ...question,
    imageUrl: STAFF_IMAGE_URLS[question.clef][question.position],
  }));
  const url = formatLink(TOOL_ROUTES.noteReading);
  noteQuizWidget.updateSnapshot({ colors: Colors, questions, url, questionIndex: 0, choiceIndex: -1 });
  isQuizStarted = true;
}

/** The week's timeline ends in an empty week, so the widget resets on Monday without the app running. */
export function showIosWidgets(summary: WidgetSummary, date: Date): void {
  weekWidget.updateTimeline(
    listWeekChangeDates(date).map((changeDate) => ({
      date: changeDate,
      props: { colors: Colors, week: getWeekContent(summary, changeDate) },
    })),
  );
  nextStepWidget.updateSnapshot({ colors: Colors, step: getNextStepContent(summary) });
  quickStartWidget.updateSnapshot({ colors: Colors, actions: listQuickActions(summary) });
  if (!isQuizStarted) startQuiz(date.getTime());
}
