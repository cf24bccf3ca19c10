import {
  findUnitProgress,
  getUnitStatus,
  passChapter,
  passUnit,
  recordPractice,
  skipToUnit,
  summarizePath,
} from './progress';

const CHAPTERS = [
  [1, 2],
  [3, 4],
  [5, 6],
].map((unitIds) => ({ units: unitIds.map((id) => ({ id })) }));

function listStatuses(progress) {
  return [1, 2, 3, 4, 5, 6].map((unitId) => getUnitStatus(progress, unitId)).join(' ');
}

function getCurrentUnitId(progress) {
  return summarizePath(CHAPTERS, progress).currentUnit?.id;
}

describe('a new path', () => {
  it('opens only the first unit', () => {
    expect(listStatuses(undefined)).toBe('open locked locked locked locked locked');
  });

  it('is summarised as not started', () => {
    expect(summarizePath(CHAPTERS, undefined)).toEqual({
      isStarted: false,
      isFinished: false,
      passedCount: 0,
      unitCount: 6,
      currentUnit: { id: 1 },
    });
  });
});

describe('recordPractice', () => {
  it('starts the path without passing a unit', () => {
    expect(summarizePath(CHAPTERS, recordPractice(undefined, 1))).toMatchObject({
      isStarted: true,
      passedCount: 0,
    });
  });

  it('leaves a passed unit passed', () => {
    expect(getUnitStatus(recordPractice(passUnit(undefined, 1, 90), 1), 1)).toBe('passed');
  });

  it('keeps the current unit when a skipped one is practised', () => {
    expect(getCurrentUnitId(recordPractice(skipToUnit(undefined, 5), 2))).toBe(5);
  });
});

describe('passUnit', () => {
  it('opens the next unit', () => {
    expect(listStatuses(passUnit(undefined, 1, 90))).toBe('passed open locked locked locked locked');
  });

  it('keeps the higher of two scores', () => {
    expect(findUnitProgress(passUnit(passUnit(undefined, 1, 90), 1, 75), 1).bestScore).toBe(90);
  });

  it('passes a skipped unit', () => {
    expect(listStatuses(passUnit(skipToUnit(undefined, 4), 2, 90))).toBe(
      'skipped passed skipped open locked locked',
    );
  });

  it('finishes the path with its last remaining unit', () => {
    expect(summarizePath(CHAPTERS, passUnit(skipToUnit(undefined, 6), 6, 90))).toMatchObject({
      isFinished: true,
      passedCount: 1,
      currentUnit: undefined,
    });
  });
});

describe('skipToUnit', () => {
  it('marks the earlier units skipped, except the passed ones', () => {
    expect(listStatuses(skipToUnit(passUnit(undefined, 1, 90), 4))).toBe(
      'passed skipped skipped open locked locked',
    );
  });

  it('makes its unit the current one', () => {
    expect(getCurrentUnitId(skipToUnit(undefined, 4))).toBe(4);
  });
});

describe('passChapter', () => {
  it('passes the units of that chapter only', () => {
    expect(listStatuses(passChapter(undefined, CHAPTERS[1]))).toBe('open locked passed passed open locked');
  });

  it('keeps the best score of a unit that was played', () => {
    expect(findUnitProgress(passChapter(passUnit(undefined, 1, 72), CHAPTERS[0]), 1).bestScore).toBe(72);
  });

  it('continues the path after the chapter', () => {
    expect(getCurrentUnitId(passChapter(undefined, CHAPTERS[1]))).toBe(5);
  });

  it('returns to the first remaining unit after the last chapter', () => {
    expect(getCurrentUnitId(passChapter(undefined, CHAPTERS[2]))).toBe(1);
  });
});
