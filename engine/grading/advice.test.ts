import { compileAt60, gradeNotation } from '@/test/fixtures/gradingFixture';

import { getAdvice } from './advice';

const PIECE = `key: G
R: !p G4/4 A B C5 | F#4 G F# A | G4 A B C5 | !f [G4 B D5]/2 [G4 B D5] | !p G4/1 |
L: G2/2 B | D3/4 C B2 A | !ped G2/2 B | !ped G2/2 B | !lift G2/1 |`;

function editBar(barIndex, hand, edit) {
  return (keystroke) =>
    keystroke.note.barIndex === barIndex && (!hand || keystroke.note.hand === hand) && edit(keystroke);
}

function shiftOnsets(offsetMs) {
  return ({ timeMs }) => ({ timeMs: timeMs + offsetMs });
}

function getAdviceFor({ edit, pedals }) {
  return getAdvice(gradeNotation(PIECE, edit, { pedals }), compileAt60(PIECE).score.bars);
}

const FAULTS = [
  {
    name: 'rushing',
    edit: editBar(1, 'R', shiftOnsets(-110)),
    sentence: 'The right hand rushes ahead of the beat.',
  },
  { name: 'dragging', edit: editBar(1, 'L', shiftOnsets(110)), sentence: 'The left hand comes in late.' },
  {
    name: 'dragging in both hands',
    edit: editBar(1, undefined, shiftOnsets(110)),
    sentence: 'You drag behind the beat.',
  },
  {
    name: 'an unsteady hand',
    edit: editBar(1, 'R', ({ timeMs }) => ({ timeMs: timeMs + (timeMs % 2000 === 0 ? 120 : -120) })),
    sentence: 'The right hand does not keep a steady beat.',
  },
  {
    name: 'a repeated wrong key',
    edit: editBar(1, 'R', ({ pitch }) => pitch === 66 && { pitch: 65 }),
    sentence: 'The right hand keeps playing F4 instead of F♯4.',
  },
  {
    name: 'one wrong key',
    edit: editBar(1, 'R', ({ pitch }) => pitch === 69 && { pitch: 71 }),
    sentence: 'You play one wrong key.',
  },
  {
    name: 'a missed note',
    edit: editBar(0, 'L', ({ pitch }) => pitch === 47 && []),
    sentence: 'The left hand misses the B2.',
  },
  {
    name: 'split chords',
    edit: editBar(3, 'R', ({ pitch, timeMs }) => ({ timeMs: timeMs + { 67: -45, 71: 0, 74: 45 }[pitch] })),
    sentence: 'The right hand splits its chords.',
  },
  {
    name: 'short notes',
    edit: editBar(1, 'R', () => ({ durationMs: 150 })),
    sentence: 'The right hand lets go of notes too soon.',
  },
  {
    name: 'long notes in a bar that is still good',
    edit: editBar(1, 'L', () => ({ durationMs: 1900 })),
    sentence: 'Every bar you played scored 85 or more. The left hand holds notes too long.',
  },
  {
    name: 'an ignored dynamic',
    edit: editBar(3, undefined, () => ({ velocity: 51 })),
    sentence: 'The passage marked forte is too soft.',
  },
  {
    name: 'a late pedal',
    pedals: [
      { pressMs: 8700, releaseMs: 12_700 },
      { pressMs: 12_800, releaseMs: 16_000 },
    ],
    sentence: 'The pedal changes late.',
  },
  {
    name: 'a missed pedal',
    pedals: [{ pressMs: 8000, releaseMs: 12_000 }],
    sentence: 'The pedal does not follow the marks.',
  },
];

// Each message is compared whole, so each case also shows that the other faults are absent.
it.each(FAULTS)('names $name and no other fault', (fault) => {
  expect(getAdviceFor(fault).message).toBe(fault.sentence);
});

it('names no fault in a perfect run', () => {
  expect(getAdviceFor({})).toEqual({
    title: 'Nothing to fix',
    message: 'Every note was right, from the first bar to the last.',
  });
});

it('does not mention a first and last bar after a perfect run of one bar', () => {
  const notation = 'R: C4/1 |';
  expect(getAdvice(gradeNotation(notation), compileAt60(notation).score.bars).message).toBe(
    'Every note was right.',
  );
});

it('names the weak bars by their printed numbers', () => {
  const edit = ({ note }) => note.barIndex <= 1 && note.hand === 'L' && [];
  expect(getAdviceFor({ edit })).toEqual({
    title: 'Practise bars 1–2',
    message: 'The left hand misses six notes.',
  });
});

it('says that no bar is weak after one small fault', () => {
  const edit = editBar(1, 'R', ({ pitch, timeMs }) => pitch === 69 && { timeMs: timeMs + 60 });
  expect(getAdviceFor({ edit })).toEqual({
    title: 'No weak bars',
    message: 'Every bar you played scored 85 or more.',
  });
});

it('takes the right key played 300 ms late as late, not as a wrong key', () => {
  expect(getAdviceFor({ edit: editBar(1, 'L', shiftOnsets(300)) }).message).toBe(
    'The left hand comes in late.',
  );
});

it('names two faults, the costlier first', () => {
  const edit = editBar(1, undefined, ({ note, timeMs }) =>
    note.hand === 'L' ? { timeMs: timeMs + 110 } : note.pitch === 69 && [],
  );
  expect(getAdviceFor({ edit }).message).toBe('The left hand comes in late. The right hand misses the A4.');
});

it('names two faults of one hand in one sentence', () => {
  const edit = editBar(1, 'R', ({ pitch, timeMs }) => (pitch === 69 ? [] : { timeMs: timeMs + 110 }));
  expect(getAdviceFor({ edit }).message).toBe('The right hand misses the A4, and comes in late.');
});
