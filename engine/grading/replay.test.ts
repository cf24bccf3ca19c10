import { compileNotation } from '@/engine/notation/compileNotation';
import { compileAt60, createGradingInput } from '@/test/fixtures/gradingFixture';

import { gradeRun } from './gradeRun';
import { buildReplay, cutReplay, findWeakestPassIndex } from './replay';

const NOTATION = 'R: |: C4/1 | D :|';

function createKeyEvents(pitch, timeMs, durationMs = 3800) {
  return [
    { type: 'noteOn', pitch, timeMs, velocity: 70 },
    { type: 'noteOff', pitch, timeMs: timeMs + durationMs },
  ];
}

function setUpReplay(events, replayedScore) {
  const { score, timeline } = compileAt60(NOTATION);
  const grade = gradeRun(createGradingInput(timeline, events));
  return { grade, replay: buildReplay(replayedScore ?? score, grade, events) };
}

function listNotes({ program, startMs }) {
  return program.getEvents(0, Infinity).map(({ pitch, timeMs }) => [pitch, timeMs + startMs]);
}

it('plays the keys that were pressed, at their own times', () => {
  const { replay } = setUpReplay([...createKeyEvents(60, -80), ...createKeyEvents(63, 4100)]);
  expect(listNotes(cutReplay(replay, 'played', 0, 3))).toEqual([
    [60, -80],
    [63, 4100],
  ]);
});

it('plays the same bar as written', () => {
  const { replay } = setUpReplay(createKeyEvents(63, 4100));
  expect(listNotes(cutReplay(replay, 'written', 1, 1))).toEqual([[62, 4000]]);
});

it('keeps an early key with its own bar', () => {
  const { replay } = setUpReplay([
    ...createKeyEvents(60, 0),
    ...createKeyEvents(62, 3900),
    ...createKeyEvents(60, 7900),
  ]);
  expect(listNotes(cutReplay(replay, 'played', 1, 1))).toEqual([[62, 3900]]);
});

it('sustains a key until the pedal is released', () => {
  const [press, release] = [
    { type: 'sustain', timeMs: -10, value: 127 },
    { type: 'sustain', timeMs: 3000, value: 0 },
  ];
  const { replay } = setUpReplay([press, ...createKeyEvents(60, 0, 100), release]);
  expect(replay.events.played[0].durationMs).toBe(3000);
});

it('keeps the tempo of the run after the tempo of the piece has changed', () => {
  const { replay } = setUpReplay(createKeyEvents(60, 0), compileNotation(`tempo: 120\n${NOTATION}`));
  expect(replay.timeline.durationMs).toBe(16_000);
});

it('finds the weaker pass of a repeated bar', () => {
  const { grade } = setUpReplay(createKeyEvents(60, 0));
  expect(findWeakestPassIndex(grade, 0)).toBe(2);
});
