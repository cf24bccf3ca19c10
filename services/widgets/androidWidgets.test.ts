import { AppRegistry, Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { addConfigurationListener } from '@/modules/android-configuration';
import { createFakeReportSink } from '@/test/fakes/reportSink';
import { createMemoryStores } from '@/test/fakes/stores';
import { listNodes, SUMMARY, SUMMARY_DATE } from '@/test/fixtures/widgetSummary';

import { createWidgetTaskHandler } from './androidWidgets';
import { createWidgetSink } from './createWidgetSink';

const SIZE = { widgetId: 1, width: 160, height: 160 };
const mockNodesByWidget = {};
let mockSize;

// Only the native module is replaced, so the library builds each tree as it does on a phone.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (widgetName) => [{ ...mockSize, widgetName }],
    drawWidgetById: ({ light }, widgetName) => (mockNodesByWidget[widgetName] = light),
  },
}));

jest.mock('@/modules/android-configuration');

const listProps = (widgetName) => listNodes(mockNodesByWidget[widgetName]).map(({ props }) => props);
const listTexts = (widgetName) => listProps(widgetName).flatMap(({ text }) => text ?? []);

let stores;
let reportSink;

function writeSummary() {
  return createWidgetSink(stores.keyValueStore, { getDate: () => SUMMARY_DATE }, reportSink).writeSummary(
    SUMMARY,
  );
}

/** Runs the headless task that the launcher starts while the app is closed. */
async function runTask(widgetName, { date = SUMMARY_DATE, ...task } = {}) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTaskHandler(createWidgetTaskHandler(stores.keyValueStore, () => date));
  await registerHeadlessTask.mock.lastCall[1]()({
    ...SIZE,
    widgetName,
    widgetAction: 'WIDGET_UPDATE',
    ...task,
  });
}

function pressQuizButton(label) {
  const { clickActionData } = listProps('NoteQuizWidget').find(
    ({ accessibilityLabel }) => accessibilityLabel === label,
  );
  return runTask('NoteQuizWidget', {
    widgetAction: 'WIDGET_CLICK',
    clickActionData: JSON.stringify(clickActionData),
  });
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockSize = SIZE;
  stores = createMemoryStores();
  reportSink = createFakeReportSink();
});

it('redraws the widgets when a summary is written', async () => {
  await writeSummary();
  expect(listTexts('WeekWidget')).toContain('88 min');
  expect(listTexts('NextStepWidget')).toEqual(['Next step', 'Minuet in G', 'Bars 5–8, slowly']);
});

it('redraws at the portrait size when the screen rotates', async () => {
  mockSize = { ...SIZE, width: 250, height: 110 };
  await writeSummary();

  mockSize = { ...SIZE, width: 150, height: 200 };
  addConfigurationListener.mock.lastCall[0]();
  await new Promise(setImmediate);

  expect(listProps('NextStepWidget').find(({ svgString }) => svgString)).toMatchObject({
    width: 150,
    height: 200,
  });
});

it('links each quick action', async () => {
  await writeSummary();
  expect(listProps('QuickStartWidget').flatMap(({ clickActionData }) => clickActionData?.uri ?? [])).toEqual([
    'clefstep://unit/3',
    'clefstep://metronome',
    'clefstep://sightreading',
    'clefstep://trainer/notes',
  ]);
});

it.each([
  ['later in the week', new Date(2027, 0, 17), '88 min'],
  ['in the next week', new Date(2027, 0, 18), '0 min'],
])('draws from the stored summary %s', async (_title, date, expected) => {
  await writeSummary();
  await runTask('WeekWidget', { date });
  expect(listTexts('WeekWidget')).toContain(expected);
});

it.each([
  ['missing', undefined],
  ['damaged', '{"weekStart":7}'],
])('draws the first-run state when the summary is %s', async (_title, text) => {
  if (text) stores.values.set('widgets:v1:summary', text);
  await runTask('NextStepWidget');
  expect(listTexts('NextStepWidget')).toContain('Start the path or import a piece.');
});

it('reports a failed write instead of rejecting', async () => {
  stores.faults.failWrites({});
  await writeSummary();
  expect(reportSink.events).toEqual([{ area: 'widgets', code: 'update_failed' }]);
});

it('says whether an answer was right, then asks for another note', async () => {
  await runTask('NoteQuizWidget');
  const getStaff = () => listProps('NoteQuizWidget').find(({ svgString }) => svgString).svgString;
  const firstStaff = getStaff();
  await pressQuizButton(listTexts('NoteQuizWidget')[1]);
  expect([listTexts('NoteQuizWidget')[0], getStaff()]).toEqual([
    expect.stringMatching(/t’s [A-G]$/),
    firstStaff,
  ]);
  await pressQuizButton('Next note');
  expect(listTexts('NoteQuizWidget')[0]).toBe('Name the note');
  expect(getStaff()).not.toBe(firstStaff);
});
