import { getRunStatus } from './runStatus';

it('mentions the wrong keys of a run in which every note was right', () => {
  const noteResults = [{ result: 'right' }, { result: 'wrong' }, { result: 'right' }];
  expect(getRunStatus({ passes: [{ noteResults }] }, [], undefined).detail).toBe(
    'Every note, plus 1 wrong key',
  );
});
