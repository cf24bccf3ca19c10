import { mergeUnisons } from './mergeUnisons';

function createNote(onsetMs, durationMs, role = 'required') {
  return { pitch: 60, onsetMs, durationMs, role };
}

it('keeps both lengths of a unison in one note', () => {
  expect(mergeUnisons([createNote(0, 500), createNote(0, 2000)])).toEqual([
    { ...createNote(0, 2000), alternativeDurationMs: 500 },
  ]);
});

it('cuts a length at the next onset of its pitch', () => {
  expect(mergeUnisons([createNote(1000, 500), createNote(0, 4000)])).toEqual([
    createNote(0, 1000),
    createNote(1000, 500),
  ]);
});

it('keeps the required note of a unison with a cue note', () => {
  expect(mergeUnisons([createNote(0, 2000, 'optional'), createNote(0, 500)])).toEqual([createNote(0, 500)]);
});

it('does not merge a grace note with a principal note of its pitch', () => {
  expect(mergeUnisons([createNote(0, 70, 'grace'), createNote(0, 500)])).toHaveLength(2);
});

it('does not cut a length at a cue or hidden note of its pitch', () => {
  expect(mergeUnisons([createNote(0, 4000), createNote(250, 125, 'optional')])[0].durationMs).toBe(4000);
});

it('cuts a length at a required note that follows a hidden one', () => {
  const notes = [createNote(0, 4000), createNote(250, 125, 'optional'), createNote(1000, 500)];
  expect(mergeUnisons(notes)[0].durationMs).toBe(1000);
});
