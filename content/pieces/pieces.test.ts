import { createWrappedLayout } from '@/engine/engraving/wrappedLayout';
import { gradeRun } from '@/engine/grading/gradeRun';
import { getPitchRange, isRangePlayable } from '@/engine/keyboard/keyboardRange';
import { countPrintedBars } from '@/engine/library/countPrintedBars';
import { buildTimeline } from '@/engine/playback/buildTimeline';
import { formatMeter } from '@/engine/score/meter';
import { simulatePerfectRun } from '@/engine/simulation/simulatePerfectRun';
import { createGradingInput } from '@/test/fixtures/gradingFixture';

import { BUILT_IN_PIECES } from '.';

const SMALL_PHONE_WIDTH = 667;
const ARRANGEMENTS = BUILT_IN_PIECES.filter((piece) => piece.composer === 'Traditional');

/** The chords of one hand that have notes, each with its `barIndex`. */
function listChords(piece, hand) {
  return piece.getScore().bars.flatMap((bar) =>
    bar.voices
      .filter((voice) => voice.hand === hand)
      .flatMap((voice) => voice.chords)
      .filter((chord) => chord.notes.length > 0)
      .map((chord) => ({ ...chord, barIndex: bar.index })),
  );
}

function listKeyPresses(piece, hand) {
  return listChords(piece, hand).flatMap(({ barIndex, tick, notes }) =>
    notes.filter((note) => !note.isTieStop).map(({ pitch }) => `bar ${barIndex}, tick ${tick}, ${pitch}`),
  );
}

/** Finger numbers must rise with pitch in the right hand, and fall with pitch in the left. */
function hasCrossedFingers(chord, hand) {
  const fingers = chord.notes.flatMap((note) => note.finger ?? []);
  if (hand === 'L') fingers.reverse();
  return fingers.some((finger, index) => finger <= fingers[index - 1]);
}

it('has 21 pieces with distinct ids', () => {
  expect(new Set(BUILT_IN_PIECES.map((piece) => piece.id)).size).toBe(21);
});

it('has ten arrangements of traditional tunes', () => {
  expect(ARRANGEMENTS).toHaveLength(10);
});

it.each(ARRANGEMENTS)('$id fits the on-screen keys of a small phone', (piece) => {
  const range = getPitchRange(buildTimeline(piece.getScore()).notes.map((note) => note.pitch));
  expect(isRangePlayable(range, SMALL_PHONE_WIDTH)).toBe(true);
});

describe.each(BUILT_IN_PIECES)('$id', (piece) => {
  it('has its listed bar count', () => {
    expect(countPrintedBars(piece.getScore().bars)).toBe(piece.barCount);
  });

  it('has its listed meter', () => {
    expect(formatMeter(piece.getScore().bars[0].meter)).toBe(piece.meter);
  });

  it.each(['tempo', 'dynamic'])('starts with a %s mark', (kind) => {
    expect(piece.getScore().bars[0].marks).toContainEqual(expect.objectContaining({ kind }));
  });

  it('has slurs', () => {
    const spans = piece.getScore().bars.flatMap((bar) => bar.spans ?? []);
    expect(spans).toContainEqual(expect.objectContaining({ kind: 'slur' }));
  });

  it.each(['R', 'L'])('fingers the first note of hand %s', (hand) => {
    expect(listChords(piece, hand)[0].notes[0].finger).toBeDefined();
  });

  it.each(['R', 'L'])('crosses no fingers in a chord of hand %s', (hand) => {
    expect(listChords(piece, hand).filter((chord) => hasCrossedFingers(chord, hand))).toEqual([]);
  });

  it('never strikes one key with both hands', () => {
    const leftHandPresses = new Set(listKeyPresses(piece, 'L'));
    expect(listKeyPresses(piece, 'R').filter((press) => leftHandPresses.has(press))).toEqual([]);
  });

  it('engraves without fallback', () => {
    const layout = createWrappedLayout(piece.getScore(), 1140, { staffSpace: 8 });
    const bars = layout.systemRanges.flatMap((_, index) => layout.getSystem(index).bars);
    expect(bars.filter(({ bar }) => !bar.isFallback)).toHaveLength(piece.getScore().bars.length);
  });

  it('scores 100 on a perfect run', () => {
    const score = piece.getScore();
    const timeline = buildTimeline(score);
    const input = createGradingInput(timeline, simulatePerfectRun(timeline), {
      baseQuarterBpm: score.bars[0].quarterBpm,
    });
    expect(gradeRun(input).overall).toBe(100);
  });
});
