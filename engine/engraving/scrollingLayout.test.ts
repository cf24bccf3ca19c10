import { compileNotation } from '@/engine/notation/compileNotation';
import { drainTask } from '@/engine/tasks/runTask';
import { compileWithChord, engraveBar, engraveBars, getBoxes, OPTIONS } from '@/test/harness/engraving';
import type { ScoreExcerpt } from '@/types/score';

import { createScrollingLayout } from './scrollingLayout';
import { getTickX } from './tickPoints';

const createLayout = (text: string) => createScrollingLayout(compileNotation(text), OPTIONS);

/** The returned set receives the index of each bar whose notes are read from now on. */
function recordBarReads({ bars }: ScoreExcerpt) {
  const readIndexes = new Set<number>();
  for (const bar of bars) {
    const { voices } = bar;
    Object.defineProperty(bar, 'voices', { get: () => readIndexes.add(bar.index) && voices });
  }
  return readIndexes;
}

/** The number of bars whose notes are read to draw one bar in the middle of `barCount`. */
function countBarsRead(barCount: number) {
  const score = compileNotation(`R: ${'(C5/4 D E F) | '.repeat(barCount - 1)} C/1`);
  const readIndexes = recordBarReads(score);
  createScrollingLayout(score, OPTIONS).getBar(barCount / 2);
  return readIndexes.size;
}

it('reads no more bars of a long piece than of a short one', () => {
  expect(countBarsRead(960)).toBe(countBarsRead(48));
});

it('converts the staff size to a scale', () => {
  expect(createScrollingLayout(compileNotation('R: C5/1'), { staffSpace: 8 }).scale).toBe(0.08);
});

it('returns the same bar on each request', () => {
  const layout = createLayout('R: C5/1');
  expect(layout.getBar(0)).toBe(layout.getBar(0));
});

it('gives the width of a bar before drawing it', () => {
  const layout = createLayout('R: C5/4 D# E F :|');
  expect(layout.getBarWidth(0)).toBe(layout.getBar(0).width);
});

it('draws marks across bars the same from either end', () => {
  const text = 'R: !< (C5/2 D~ | D E | F) !f G\nL: !ped C3/1 | C/1 | C/2 !lift C';
  const layout = createLayout(text);
  const reversedBars = [2, 1, 0].map(layout.getBar).reverse();
  expect(reversedBars.map(({ staffPath, handPaths }) => [staffPath, handPaths])).toEqual(
    engraveBars(text).map(({ staffPath, handPaths }) => [staffPath, handPaths]),
  );
});

it('engraves an excerpt that starts inside a slur', () => {
  const score = compileNotation('R: (C5/1 | D/1 | E/1)');
  const [bar] = engraveBars({ staffCount: 1, bars: score.bars.slice(1) });
  expect(bar).toMatchObject({ barIndex: 1, isFallback: false });
  expect(getBoxes(bar, 'slur')).not.toEqual([]);
});

it('names a bar index that is outside the excerpt', () => {
  expect(() => createLayout('R: C5/1').getBar(3)).toThrow('barIndex 3 is outside 0 to 0');
});

it('moves the staves apart for notes on ledger lines between them', () => {
  expect(createLayout('R: C5/1\nL: C3/1').staffTops).toEqual([0, 1000]);
  expect(createLayout('R: F3/1\nL: G4/1').staffTops).toEqual([0, 1300]);
});

it('keeps each hand’s elements in its own path', () => {
  expect(engraveBar('R: C5/1\nL: C3/2 D').handPaths).toEqual({ R: '', L: expect.stringMatching(/^M/) });
});

describe('minWidth', () => {
  function measureWidth(text: string, minWidth?: number) {
    const score = compileNotation(text);
    const layout = createScrollingLayout(score, { ...OPTIONS, minWidth });
    const width = score.bars.reduce(
      (sum, { index }) => sum + layout.getBar(index).width,
      layout.getHeader(0).width,
    );
    return width * layout.scale;
  }

  it('stretches a narrower excerpt to fill it', () => {
    expect(measureWidth('R: C5/4 D E F | G F E D', 700)).toBeCloseTo(700, 0);
  });

  it('leaves a wider excerpt at its natural spacing', () => {
    expect(measureWidth('R: C5/4 D E F | G F E D', 200)).toBe(measureWidth('R: C5/4 D E F | G F E D'));
  });

  it('stretches the distance between two quarter notes to at most 1,850 units', () => {
    const [first, second] = engraveBar('R: C5/4 D E F', { minWidth: 5000 }).noteheads;
    expect(second.centerX - first.centerX).toBe(1850);
  });
});

describe('header', () => {
  it('is shared by bars with the same clefs and key', () => {
    const layout = createLayout('R: C5/1 | C/1');
    expect(layout.getHeader(0)).toBe(layout.getHeader(1));
  });

  it('widens for a key signature', () => {
    const layout = createLayout('R: C5/1 | !key=E E5/1');
    expect(layout.getHeader(1).width).toBeGreaterThan(layout.getHeader(0).width + 400);
  });

  it('shows the clef in force at a tick', () => {
    const layout = createLayout('R: C5/2 !clef=bass C3 | C/1');
    expect(layout.getHeader(0, 40320)).toBe(layout.getHeader(1));
  });
});

describe('cursor', () => {
  const bar = engraveBar('R: C5/2 D');

  it('is on each notehead at its onset', () => {
    expect(getTickX(bar.tickPoints, 40320)).toBe(bar.noteheads[1].centerX);
  });

  it('moves evenly between onsets', () => {
    expect(getTickX(bar.tickPoints, 20160)).toBe((bar.noteheads[0].centerX + bar.noteheads[1].centerX) / 2);
  });

  it('stops at the end of the bar', () => {
    expect(getTickX(bar.tickPoints, 999_999)).toBe(bar.width);
  });
});

describe('getPitchPosition', () => {
  const bar = engraveBar('R: C5/1\nL: C3/1');

  it('uses the nearer staff', () => {
    expect(bar.getPitchPosition(0, 43)).toMatchObject({ staff: 1, y: 1400, ledgerLineYs: [] });
  });

  it('uses the staff of a given hand, with ledger lines', () => {
    expect(bar.getPitchPosition(0, 64, 'L')).toMatchObject({ staff: 1, y: 800, ledgerLineYs: [900, 800] });
  });

  it('follows an ottava', () => {
    expect(engraveBar('R: !8va F6/2 !loco F5').getPitchPosition(0, 89).y).toBe(0);
  });
});

describe('a bar that cannot be laid out', () => {
  const bars = engraveBars(compileWithChord('R: F4/8 r G/4 A/2 | B/1', { value: 4096 as 256 }));

  it('is flagged, and its neighbour is not', () => {
    expect(bars.map(({ isFallback }) => isFallback)).toEqual([true, false]);
  });

  it('still shows every note at its pitch', () => {
    expect(bars[0].noteheads.map(({ centerY }) => centerY)).toEqual([350, 300, 250]);
  });
});

it('engraves a bar in steps exactly as it does at once', () => {
  const text = 'R: (C5/4 D E F | G A B C6) | C5/1';
  const layout = createLayout(text);

  drainTask(layout.prepareBar(0));

  expect(JSON.stringify(layout.getBar(0))).toBe(JSON.stringify(createLayout(text).getBar(0)));
});

it('reads at most one new bar in each step, also for a pedal row of several bars', () => {
  const score = compileNotation(`L: ${'!ped C3/1 | '.repeat(7)} !lift C/1`);
  const layout = createScrollingLayout(score, OPTIONS);
  const readIndexes = recordBarReads(score);

  const readCounts = Array.from(layout.prepareBar(0), () => readIndexes.size);

  expect([...new Set(readCounts)]).toEqual([1, 2, 3, 4, 5]);
});

it('completes a bar whose preparation was abandoned', () => {
  const text = 'R: (C5/4 D E F | G A B C6) | C5/1';
  const layout = createLayout(text);
  const task = layout.prepareBar(0);
  for (let stepIndex = 0; stepIndex < 12; stepIndex++) task.next();

  expect(JSON.stringify(layout.getBar(0))).toBe(JSON.stringify(createLayout(text).getBar(0)));
});
