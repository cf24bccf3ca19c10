import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Colors } from '@/constants/colors';
import { compileNotation } from '@/engine/notation/compileNotation';
import { getNoteKey } from '@/engine/score/noteKey';
import { createKeyedStore } from '@/engine/store/createKeyedStore';
import {
  advanceFrames,
  createMovingCursor,
  createScaleScore,
  getBarFrame,
  getCursorX,
  listMountedBarNumbers,
  listPaths,
} from '@/test/harness/scoreViews';

import { ScrollingScore } from './ScrollingScore';

const createMarks = (mark) => ({ notes: new Map([[getNoteKey(0, 72), mark]]) });
const countPaths = (color) => listPaths().filter(({ fill, stroke }) => [fill, stroke].includes(color)).length;

function isCursorInBar(barNumber) {
  const { left, width } = getBarFrame(barNumber);
  return getCursorX() >= left && getCursorX() < left + width;
}

beforeEach(() => jest.useFakeTimers());

describe('virtualisation', () => {
  it('mounts as many paths for 2,000 bars as for 40', () => {
    const pathCounts = [40, 2000].map((barCount) => {
      render(<ScrollingScore score={createScaleScore(barCount)} />);
      advanceFrames(500);
      return listPaths().length;
    });
    expect(pathCounts[1]).toBe(pathCounts[0]);
  });

  it('reads fewer than 50 of 500 bars to open in the middle', () => {
    const score = createScaleScore(500);
    const readIndexes = new Set();
    const bars = new Proxy(score.bars, {
      get(target, property) {
        readIndexes.add(property);
        return target[property];
      },
    });
    render(<ScrollingScore score={{ ...score, bars }} focusBarIndex={300} />);
    expect(readIndexes.size).toBeLessThan(50);
  });

  it('adds the bars beyond the first screen one per task', () => {
    render(<ScrollingScore score={createScaleScore(40)} />);
    const firstScreenBarCount = listMountedBarNumbers().length;
    act(() => jest.advanceTimersByTime(1));
    expect(listMountedBarNumbers()).toHaveLength(firstScreenBarCount + 1);
  });

  it('unmounts the bars that the cursor has left behind', () => {
    const score = createScaleScore(60);
    render(<ScrollingScore score={score} cursor={createMovingCursor(score)} isPlaying />);
    advanceFrames(21_000);
    expect(listMountedBarNumbers()).not.toContain(1);
  });

  it('jumps to a new focus bar', () => {
    const score = createScaleScore(200);
    render(<ScrollingScore score={score} />);
    screen.rerender(<ScrollingScore score={score} focusBarIndex={149} />);
    expect(listMountedBarNumbers()).toContain(150);
  });
});

it('stretches a short score towards the width of the view', () => {
  const [shortWidth, longWidth] = [2, 40].map((barCount) => {
    render(<ScrollingScore score={createScaleScore(barCount)} />);
    return getBarFrame(2).width;
  });
  expect(shortWidth).toBeGreaterThan(1.5 * longWidth);
});

describe('scrolling while stopped', () => {
  const score = createScaleScore(60);

  it('reveals a mounted focus bar beyond the right edge', () => {
    render(<ScrollingScore score={score} />);
    advanceFrames(1000);
    screen.rerender(<ScrollingScore score={score} focusBarIndex={listMountedBarNumbers().at(-1) - 1} />);
    advanceFrames(1000);
    expect(listMountedBarNumbers()).not.toContain(1);
  });

  it('stays at a bar that is chosen after playing', () => {
    const cursor = createMovingCursor(score);
    const createRestingScore = (barIndex) => {
      const motion = { kind: 'resting', timeMs: cursor.playedBars[barIndex].startMs };
      return <ScrollingScore score={score} cursor={{ ...cursor, motion }} />;
    };
    render(createRestingScore(0));
    screen.rerender(<ScrollingScore score={score} cursor={cursor} isPlaying />);
    advanceFrames(31_000);
    screen.rerender(createRestingScore(15));
    advanceFrames(1000);
    screen.rerender(createRestingScore(16));
    advanceFrames(2000);
    expect(listMountedBarNumbers()).toContain(17);
  });
});

describe('playing order', () => {
  const repeatedScore = compileNotation('R: |: C5/1 | D :| E |');

  it('shows a repeat before it is played', () => {
    render(<ScrollingScore score={repeatedScore} cursor={createMovingCursor(repeatedScore)} isPlaying />);
    advanceFrames(200);
    expect(listMountedBarNumbers()).toEqual([1, 2, 1, 2, 3]);
  });

  it('shows each bar once while stopped', () => {
    render(<ScrollingScore score={repeatedScore} cursor={createMovingCursor(repeatedScore)} />);
    advanceFrames(200);
    expect(listMountedBarNumbers()).toEqual([1, 2, 3]);
  });

  it('shows the start of a loop after its end', () => {
    const score = createScaleScore(8);
    const cursor = createMovingCursor(score, { firstBarIndex: 2, lastBarIndex: 3 });
    render(<ScrollingScore score={score} cursor={cursor} isPlaying />);
    expect(listMountedBarNumbers().slice(0, 4)).toEqual([3, 4, 3, 4]);
  });
});

describe('cursor', () => {
  it('is in the bar that the clock gives', () => {
    const score = createScaleScore(12);
    render(<ScrollingScore score={score} cursor={createMovingCursor(score)} isPlaying />);
    advanceFrames(9000);
    expect(isCursorInBar(5)).toBe(true);
  });

  it('stays on the first note during a count-in', () => {
    const score = createScaleScore(12);
    const motion = { kind: 'moving', originMs: performance.now() + 2000 };
    render(<ScrollingScore score={score} cursor={{ ...createMovingCursor(score), motion }} isPlaying />);
    const startX = getCursorX();
    advanceFrames(1900);
    expect(getCursorX()).toBe(startX);
  });

  it('catches up at the next bar when the clock is re-anchored', () => {
    const score = createScaleScore(12);
    let clockOffsetMs = 0;
    const cursor = { ...createMovingCursor(score), getClockTimeMs: () => performance.now() + clockOffsetMs };
    render(<ScrollingScore score={score} cursor={cursor} isPlaying />);
    clockOffsetMs = 2000;
    advanceFrames(2500);
    expect(isCursorInBar(3)).toBe(true);
  });

  it('continues to the right into the next pass of a loop', () => {
    const score = createScaleScore(8);
    const cursor = createMovingCursor(score, { firstBarIndex: 2, lastBarIndex: 3 });
    render(<ScrollingScore score={score} cursor={cursor} isPlaying />);
    advanceFrames(4000);
    const passEndX = getCursorX();
    const motion = { kind: 'moving', originMs: performance.now() };
    screen.rerender(<ScrollingScore score={score} cursor={{ ...cursor, motion }} isPlaying />);
    advanceFrames(500);
    expect(getCursorX()).toBeGreaterThan(passEndX);
  });
});

describe('marks', () => {
  function renderWithMarks(props = {}) {
    const marks = createKeyedStore();
    render(<ScrollingScore score={createScaleScore(8)} marks={marks} {...props} />);
    return marks;
  }

  it('re-renders only the bar whose marks changed', () => {
    const marks = renderWithMarks();
    const getMarks = jest.spyOn(marks, 'get');
    act(() => marks.set(1, createMarks('right')));
    expect(new Set(getMarks.mock.calls.flat())).toEqual(new Set([1]));
  });

  it('only colours a right note', () => {
    const marks = renderWithMarks();
    act(() => marks.set(0, createMarks('right')));
    expect(countPaths(Colors.right)).toBe(1);
  });

  it.each(['early', 'late', 'missed'])('gives a shape as well as a colour to a note marked %s', (mark) => {
    const marks = renderWithMarks();
    act(() => marks.set(0, createMarks(mark)));
    expect(countPaths(Colors[mark])).toBe(2);
  });

  it('draws a cross for a wrong key', () => {
    const marks = renderWithMarks();
    act(() => marks.set(0, { notes: new Map(), wrongKeys: [{ tick: 0, pitch: 71 }] }));
    expect(countPaths(Colors.wrong)).toBe(1);
  });

  it('draws the cross beside a notehead that it would cover', () => {
    const marks = renderWithMarks();
    const getCrossX = (pitch) => {
      act(() => marks.set(0, { notes: new Map(), wrongKeys: [{ tick: 0, pitch }] }));
      return parseFloat(
        listPaths()
          .find(({ stroke }) => stroke === Colors.wrong)
          .d.slice(1),
      );
    };
    expect(getCrossX(73)).toBeGreaterThan(getCrossX(77));
  });

  it('shows the marks of the bars ahead of a playing cursor', () => {
    const score = createScaleScore(8);
    const marks = renderWithMarks({ score, cursor: createMovingCursor(score), isPlaying: true });
    act(() => marks.set(2, createMarks('right')));
    expect(countPaths(Colors.right)).toBe(1);
  });

  it('hides the marks of a bar that is about to be repeated', () => {
    const score = compileNotation('R: |: C5/1 | D :|');
    const marks = renderWithMarks({ score, cursor: createMovingCursor(score), isPlaying: true });
    act(() => marks.set(0, createMarks('right')));
    expect(countPaths(Colors.right)).toBe(1);
  });

  it('does not mark the notes of a dimmed hand', () => {
    const marks = renderWithMarks({ dimmedHand: 'R' });
    act(() => marks.set(0, createMarks('missed')));
    expect(countPaths(Colors.missed)).toBe(0);
  });
});

it('draws shorter paths with fingering off', () => {
  const [withFingering, withoutFingering] = [true, false].map((isFingeringVisible) => {
    render(<ScrollingScore score={createScaleScore(1)} isFingeringVisible={isFingeringVisible} />);
    return listPaths()
      .map(({ d }) => d)
      .join('').length;
  });
  expect(withoutFingering).toBeLessThan(withFingering);
});

it('lets a screen reader activate a bar', () => {
  const onBarPress = jest.fn();
  render(<ScrollingScore score={createScaleScore(8)} onBarPress={onBarPress} />);
  fireEvent(screen.getByRole('button', { name: 'Bar 3' }), 'accessibilityAction');
  expect(onBarPress).toHaveBeenCalledWith(2);
});

describe('a step within a bar', () => {
  function renderAndStep() {
    const score = createScaleScore(4);
    const cursor = createMovingCursor(score);
    const getBarTint = jest.fn();
    const createView = (timeMs) => (
      <ScrollingScore
        score={score}
        getBarTint={getBarTint}
        isPlaying
        cursor={{ ...cursor, motion: { kind: 'resting', timeMs } }}
      />
    );
    render(createView(0));
    advanceFrames(500);
    const initialX = getCursorX();
    getBarTint.mockClear();
    screen.rerender(createView(500));
    advanceFrames(500);
    return { distance: getCursorX() - initialX, getBarTint };
  }

  it('moves the cursor', () => {
    expect(renderAndStep().distance).toBeGreaterThan(10);
  });

  it('renders no bar', () => {
    expect(renderAndStep().getBarTint).not.toHaveBeenCalled();
  });
});
