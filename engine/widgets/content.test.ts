import {
  createSummary,
  getNextStepContent,
  getWeekContent,
  listQuickActions,
  listWeekChangeDates,
} from './content';
import { resolveLink } from './links';

const FRIDAY = new Date(2027, 0, 15, 18);
const WEEK = {
  weekStart: '2027-01-11',
  dailyPlayingMs: [20, 1, 0, 40, 10, 0, 0].map((minutes) => minutes * 60_000),
};
const STEP = {
  title: 'Minuet in G',
  detail: 'Bars 5–8, slowly',
  progress: { fraction: 0.25 },
  route: { name: 'CoachPlayer', params: { pieceId: 'minuet', passageId: '1/2' } },
};
const SUMMARY = createSummary(WEEK, STEP);

describe('getWeekContent', () => {
  it('totals the minutes of the current week', () => {
    expect(getWeekContent(SUMMARY, FRIDAY).minutesText).toBe('71 min');
  });

  it('scales the bars to the longest day, and keeps a short day visible', () => {
    expect(getWeekContent(SUMMARY, FRIDAY).days.map(({ fraction }) => fraction)).toEqual([
      0.5, 0.25, 0, 1, 0.25, 0, 0,
    ]);
  });

  it('marks today', () => {
    expect(getWeekContent(SUMMARY, FRIDAY).days.findIndex(({ isToday }) => isToday)).toBe(4);
  });

  it.each([
    ['the last minute of Sunday', new Date(2027, 0, 17, 23, 59), '71 min'],
    ['the first minute of Monday', new Date(2027, 0, 18), '0 min'],
  ])('at %s shows the minutes of that week', (_title, date, expected) => {
    expect(getWeekContent(SUMMARY, date).minutesText).toBe(expected);
  });

  it('is empty before a summary is written', () => {
    expect(getWeekContent(undefined, FRIDAY).minutesText).toBe('0 min');
  });
});

it('lists each midnight up to next Monday as a change of the week', () => {
  expect(listWeekChangeDates(FRIDAY)).toEqual([
    FRIDAY,
    new Date(2027, 0, 16),
    new Date(2027, 0, 17),
    new Date(2027, 0, 18),
  ]);
});

describe('the next step', () => {
  it('has the text, progress and link of the step', () => {
    expect(getNextStepContent(SUMMARY)).toEqual({
      title: 'Minuet in G',
      detail: 'Bars 5–8, slowly',
      progressFraction: 0.25,
      url: 'clefstep://coachplayer/1%2F2/minuet',
    });
  });

  it('invites a first step when there is none', () => {
    expect(getNextStepContent(createSummary(WEEK, undefined))).toMatchObject({
      detail: 'Start the path or import a piece.',
      url: 'clefstep://today',
    });
  });
});

describe('resolveLink', () => {
  it('resolves each quick action to its screen', () => {
    expect(listQuickActions(SUMMARY).map(({ url }) => resolveLink(url, [STEP.route]))).toEqual([
      STEP.route,
      { name: 'Metronome' },
      { name: 'SightReading' },
      { name: 'Trainer', params: { trainerId: 'notes' } },
    ]);
  });

  it.each([
    'clefstep://today',
    'clefstep://',
    'clefstep://%',
    'clefstep://unit/99',
    'clefstep://coachplayer/1/deleted',
  ])('resolves %s to Today', (url) => {
    expect(resolveLink(url, [STEP.route])).toBeUndefined();
  });
});
