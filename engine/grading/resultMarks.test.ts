import { getNoteKey } from '@/engine/score/noteKey';
import { gradeNotation } from '@/test/fixtures/gradingFixture';

import { buildResultMarks } from './resultMarks';

it('marks the later notehead of a tie like the first', () => {
  const marks = buildResultMarks(gradeNotation('R: C4/1~ | C |', () => ({ timeMs: 90 })).passes);
  expect(marks.get(1).notes.get(getNoteKey(0, 60))).toBe('late');
});

it('shows the worse result of a note that is played twice', () => {
  const marks = buildResultMarks(gradeNotation('R: |: C4/1 :|', (_, index) => index === 0 && []).passes);
  expect(marks.get(0).notes.get(getNoteKey(0, 60))).toBe('missed');
});

it('marks a wrong key at the pitch that was played', () => {
  const marks = buildResultMarks(gradeNotation('R: C4/1 |', () => ({ pitch: 61 })).passes);
  expect(marks.get(0).wrongKeys).toEqual([{ tick: 0, pitch: 61 }]);
});
