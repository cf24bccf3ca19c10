import { compileNotation } from '@/engine/notation/compileNotation';

import { buildTimeline } from './buildTimeline';
import { scaleTimeline } from './scaleTimeline';

const buildTimelineAt60 = (notation) => buildTimeline(compileNotation(`tempo: 60\n${notation}`));

it('doubles the onsets and lengths of notes at 50%', () => {
  const { notes } = scaleTimeline(buildTimelineAt60('R: C4/2 D |'), 50);

  expect(notes.map(({ onsetMs, durationMs }) => [onsetMs, durationMs])).toEqual([
    [0, 4000],
    [4000, 4000],
  ]);
});

it('leaves the timeline that it is given unchanged', () => {
  const timeline = buildTimelineAt60('R: C4/2 D |');

  scaleTimeline(timeline, 50);

  expect(timeline.notes[1].onsetMs).toBe(2000);
});

it('keeps the lead of a grace note', () => {
  const timeline = buildTimelineAt60('R: C4/1 |');
  const graceNote = { ...timeline.notes[0], role: 'grace', durationMs: 70 };

  const { notes } = scaleTimeline({ ...timeline, notes: [graceNote] }, 50);

  expect(notes[0].durationMs).toBe(70);
});
