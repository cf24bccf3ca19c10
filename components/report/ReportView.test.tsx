import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/Banner';
import { PREVIEW_DEVICES } from '@/dev/panel/previewDevices';
import { compileAt60, gradeNotation } from '@/test/fixtures/gradingFixture';

import { ReportView } from './ReportView';

const NOTATION = 'R: C4/1 | D |';

function renderReport(grade, props = {}) {
  const { width, height, insets } = PREVIEW_DEVICES.phone;
  const run = { grade, events: [], tempoPct: 80 };
  render(
    <SafeAreaProvider initialMetrics={{ frame: { x: 0, y: 0, width, height }, insets }}>
      <ReportView title="Study" modeLabel="Coach" score={compileAt60(NOTATION).score} run={run} {...props} />
    </SafeAreaProvider>,
  );
}

function gradeWithSecondBarMissed() {
  return gradeNotation(NOTATION, (_, index) => index === 1 && []);
}

function gradeInWaitMode() {
  const waitMatches = [{ kind: 'matched', noteIndex: 0, pitch: 60, timeMs: 0, velocity: 64, offsetMs: 0 }];
  return gradeNotation(NOTATION, undefined, { waitMatches });
}

beforeEach(() => jest.useFakeTimers());

it('names the hands and the tempo that were played', () => {
  renderReport(gradeNotation(NOTATION));
  expect(screen.getByText('Coach · right hand · 48 bpm')).toBeOnTheScreen();
});

it('shows the banner that it is given', () => {
  renderReport(gradeNotation(NOTATION), { banner: <Banner icon="check" title="Passage passed" /> });
  expect(screen.getByText('Passage passed')).toBeOnTheScreen();
});

it('gives the height of an ordinary banner to the music on Breakdown', () => {
  renderReport(gradeNotation(NOTATION), { banner: <Banner icon="check" title="Passage passed" /> });
  fireEvent.press(screen.getByRole('tab', { name: 'Breakdown' }));
  expect(screen.queryByText('Passage passed')).toBeNull();
});

it('runs the primary action that it is given', () => {
  const onPress = jest.fn();
  renderReport(gradeWithSecondBarMissed(), { primaryAction: { label: 'Next passage', onPress } });
  fireEvent.press(screen.getByRole('button', { name: 'Next passage' }));
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('still offers the loop beside a primary action', () => {
  const onLoop = jest.fn();
  renderReport(gradeWithSecondBarMissed(), {
    primaryAction: { label: 'Next passage', onPress: jest.fn() },
    onLoop,
  });
  fireEvent.press(screen.getByRole('button', { name: 'Loop worst bars' }));
  expect(onLoop).toHaveBeenCalledWith({ firstBarIndex: 1, lastBarIndex: 1 });
});

it('asks for practice of the worst bars when it offers a loop', () => {
  renderReport(gradeWithSecondBarMissed(), { onLoop: jest.fn() });
  expect(screen.getByRole('heading', { name: 'Practise bar 2' })).toBeOnTheScreen();
});

it('only names the worst bars when it offers no loop', () => {
  renderReport(gradeWithSecondBarMissed());
  expect(screen.getByRole('heading', { name: 'Weakest: bar 2' })).toBeOnTheScreen();
});

it('steps from the sheet of one bar to the next', () => {
  renderReport(gradeWithSecondBarMissed());
  fireEvent.press(screen.getByRole('button', { name: 'Bar 1, score 100' }));
  fireEvent.press(screen.getByRole('button', { name: 'Next bar' }));
  expect(screen.getByLabelText('D4, Right hand, Missed')).toBeOnTheScreen();
});

it('lists no offsets for a run in wait mode', () => {
  renderReport(gradeInWaitMode());
  fireEvent.press(screen.getByRole('button', { name: 'Bar 1, score 100' }));
  expect(screen.getByLabelText('C4, Right hand, Right')).toBeOnTheScreen();
});

it('lists Early and Late in the legend of a timed run', () => {
  renderReport(gradeNotation(NOTATION));
  expect(screen.getAllByText(/^(Early|Late)$/)).toHaveLength(2);
});

it('omits Early and Late from the legend of a run in wait mode', () => {
  renderReport(gradeInWaitMode());
  expect(screen.queryByText(/^(Early|Late)$/)).toBeNull();
});
