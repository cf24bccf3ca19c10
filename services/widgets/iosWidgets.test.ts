import * as components from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { runInNewContext } from 'node:vm';

import { expo } from '@/app.json';
import { listNodes, SUMMARY, SUMMARY_DATE } from '@/test/fixtures/widgetSummary';

import { showIosWidgets } from './iosWidgets';

jest.mock('expo-widgets', () => {
  const widgets = {};
  return {
    widgets,
    createWidget(name, layout) {
      widgets[name] = { layout };
      return {
        updateTimeline: (entries) => (widgets[name].entries = entries),
        updateSnapshot: (props) => (widgets[name].entries = [{ props }]),
      };
    },
  };
});
const { widgets } = jest.requireMock('expo-widgets');

/** Evaluates a layout as the widget extension does, with nothing in scope but @expo/ui and a JSX factory. */
function renderLayout(name, props = widgets[name].entries[0].props) {
  const createNode = (type, nodeProps) => ({ type, props: nodeProps });
  const scope = { ...components, ...modifiers, _jsx: createNode, _jsxs: createNode };
  return listNodes(
    runInNewContext(`(${widgets[name].layout})`, scope)(props, { widgetRenderingMode: 'fullColor' }),
  );
}

const listTexts = (nodes) =>
  nodes.filter(({ type }) => type === components.Text).map(({ props }) => props.children);

function hasNullishValue(value) {
  return (
    value === undefined ||
    value === null ||
    (typeof value === 'object' && Object.values(value).some(hasNullishValue))
  );
}

beforeAll(() => showIosWidgets(SUMMARY, SUMMARY_DATE));

it('creates the widgets that app.json declares', () => {
  const [, options] = expo.plugins.find(([name]) => name === 'expo-widgets');
  expect(Object.keys(widgets)).toEqual(options.widgets.map(({ name }) => name));
});

it('writes only values that a property list can hold', () => {
  expect(hasNullishValue(widgets)).toBe(false);
});

it('renders a title for each widget without props', () => {
  expect(Object.keys(widgets).flatMap((name) => listTexts(renderLayout(name, {})))).toEqual([
    'This week',
    'Next step',
    'Quick start',
    'Name the note',
  ]);
});

it('shows the minutes until Sunday ends, and then none', () => {
  const minutesByDay = widgets.WeekWidget.entries.map(({ date, props }) => [
    date.getDate(),
    listTexts(renderLayout('WeekWidget', props))[1],
  ]);
  expect(minutesByDay).toEqual([
    [15, '88 min'],
    [16, '88 min'],
    [17, '88 min'],
    [18, '0 min'],
  ]);
});

it('shows the next step and links to it', () => {
  const nodes = renderLayout('NextStepWidget');
  expect(listTexts(nodes)).toEqual(['Next step', 'Minuet in G', 'Bars 5–8, slowly']);
  expect(nodes[0].props.modifiers).toContainEqual({ $type: 'widgetURL', url: 'clefstep://unit/3' });
});

it('links each quick action', () => {
  expect(renderLayout('QuickStartWidget').flatMap(({ props }) => props.destination ?? [])).toEqual([
    'clefstep://unit/3',
    'clefstep://metronome',
    'clefstep://sightreading',
    'clefstep://trainer/notes',
  ]);
});

describe('name the note', () => {
  function pressButton(props, label) {
    const button = renderLayout('NoteQuizWidget', props).find((node) => node.props.target === label);
    return { ...props, ...button.props.onPress() };
  }

  it.each([true, false])('shows the feedback for a choice with isRight %s', (isRight) => {
    const { props } = widgets.NoteQuizWidget.entries[0];
    const { name, feedback } = props.questions[0].choices.find((choice) => choice.isRight === isRight);
    expect(listTexts(renderLayout('NoteQuizWidget', pressButton(props, name)))).toEqual([
      feedback,
      'Next note',
    ]);
  });

  it('returns to the first staff after the last', () => {
    const { props } = widgets.NoteQuizWidget.entries[0];
    const nodes = renderLayout(
      'NoteQuizWidget',
      pressButton({ ...props, questionIndex: 25, choiceIndex: 0 }, 'Next note'),
    );
    expect(nodes.flatMap((node) => node.props.uiImage ?? [])).toEqual([props.questions[0].imageUrl]);
  });
});
