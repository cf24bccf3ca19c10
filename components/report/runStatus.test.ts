import { getRunStatus } from './runStatus';

it.each([
  ['counts the right notes', ['right', 'missed'], '1 of 2 notes right'],
  ['counts notes on time when some were early or late', ['right', 'late'], '1 of 2 notes on time'],
  [
    'mentions wrong keys when every note was right',
    ['right', 'wrong', 'right'],
    'Every note, plus 1 wrong key',
  ],
])('%s', (_, results, expected) => {
  const noteResults = results.map((result) => ({ result }));
  expect(getRunStatus({ passes: [{ noteResults }] }, [], undefined).detail).toBe(expected);
});
