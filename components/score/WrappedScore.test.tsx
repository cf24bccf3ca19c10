import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  advanceFrames,
  createMovingCursor,
  createScaleScore,
  fireGesture,
  getBarFrame,
  listMountedBarNumbers,
  listPaths,
} from '@/test/harness/scoreViews';

import { WrappedScore } from './WrappedScore';

const ROW_HEIGHT = 222;

function getBarCenter(barNumber) {
  const { left, top, width, height } = getBarFrame(barNumber);
  return { x: left + width / 2, y: top + height / 2 };
}

function dragBetweenBars(startBarNumber, endBarNumber) {
  fireGesture('loop-selection', getBarCenter(endBarNumber), getBarCenter(startBarNumber));
}

beforeEach(() => jest.useFakeTimers());

describe('virtualisation', () => {
  it('mounts as many paths for 2,000 bars as for 40', () => {
    const pathCounts = [40, 2000].map((barCount) => {
      render(<WrappedScore score={createScaleScore(barCount)} />);
      advanceFrames(500);
      return listPaths().length;
    });
    expect(pathCounts[1]).toBe(pathCounts[0]);
  });

  it('opens at the focus bar', () => {
    render(<WrappedScore score={createScaleScore(200)} focusBarIndex={149} />);
    expect(listMountedBarNumbers()).toContain(150);
  });

  it('moves to a new focus bar', () => {
    const score = createScaleScore(200);
    render(<WrappedScore score={score} />);
    screen.rerender(<WrappedScore score={score} focusBarIndex={149} />);
    expect(listMountedBarNumbers()).toContain(150);
  });

  it('mounts the system that the user scrolls to', () => {
    render(<WrappedScore score={createScaleScore(200)} />);
    fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
      nativeEvent: { contentOffset: { y: 10 * ROW_HEIGHT } },
    });
    expect(Math.floor(getBarFrame(listMountedBarNumbers()[0]).top / ROW_HEIGHT)).toBe(10);
  });

  it('follows the cursor into later systems', () => {
    const score = createScaleScore(60);
    render(<WrappedScore score={score} cursor={createMovingCursor(score)} isPlaying />);
    advanceFrames(27_000);
    expect(listMountedBarNumbers()).toContain(14);
  });
});

it('names the tint of a bar', () => {
  render(
    <WrappedScore
      score={createScaleScore(4)}
      getBarTint={(barIndex) => (barIndex === 1 ? 'weak' : undefined)}
    />,
  );
  expect(screen.getByLabelText(/weak/)).toHaveAccessibleName('Bar 2, weak');
});

it('reports the bar that is tapped', () => {
  const onBarPress = jest.fn();
  render(<WrappedScore score={createScaleScore(8)} onBarPress={onBarPress} />);
  fireGesture('bar-tap', getBarCenter(3));
  expect(onBarPress).toHaveBeenCalledWith(2);
});

describe('loop', () => {
  function renderLoop(props = {}) {
    const onLoopChange = jest.fn();
    const loop = { firstBarIndex: 1, lastBarIndex: 1 };
    render(<WrappedScore score={createScaleScore(12)} loop={loop} onLoopChange={onLoopChange} {...props} />);
    return onLoopChange;
  }

  it('is selected by a drag across bars', () => {
    const onLoopChange = renderLoop();
    dragBetweenBars(2, 4);
    expect(onLoopChange.mock.calls).toEqual([[{ firstBarIndex: 1, lastBarIndex: 3 }]]);
  });

  it('is the same for a drag from right to left', () => {
    const onLoopChange = renderLoop();
    dragBetweenBars(4, 2);
    expect(onLoopChange.mock.calls).toEqual([[{ firstBarIndex: 1, lastBarIndex: 3 }]]);
  });

  it('is lengthened by dragging its end handle', () => {
    const onLoopChange = renderLoop();
    fireGesture('loop-handle-lastBarIndex', { translationX: getBarFrame(3).width, translationY: 0 });
    expect(onLoopChange).toHaveBeenCalledWith({ firstBarIndex: 1, lastBarIndex: 2 });
  });

  it('keeps one bar when its start handle is dragged past its end', () => {
    const onLoopChange = renderLoop();
    fireGesture('loop-handle-firstBarIndex', { translationX: 500, translationY: 0 });
    expect(onLoopChange).toHaveBeenCalledWith({ firstBarIndex: 1, lastBarIndex: 1 });
  });

  it('is adjusted by a screen reader', () => {
    const onLoopChange = renderLoop();
    fireEvent(screen.getByRole('slider', { name: 'Loop start' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    expect(onLoopChange).toHaveBeenCalledWith({ firstBarIndex: 0, lastBarIndex: 1 });
  });

  it('has no handles while playing', () => {
    renderLoop({ isPlaying: true });
    expect(screen.queryByRole('slider')).toBeNull();
  });
});
