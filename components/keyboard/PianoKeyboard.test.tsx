import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Colors } from '@/constants/colors';
import { createKeyedStore } from '@/engine/store/createKeyedStore';
import { createKeyTouch, fireTouches, pressKeys, releaseKeys } from '@/test/harness/screenKeys';

import { PianoKeyboard } from './PianoKeyboard';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 844, height: 390 },
  insets: { top: 0, left: 47, right: 47, bottom: 21 },
};

function renderKeyboard(props = {}) {
  const keyStates = createKeyedStore();
  const onKeyDown = jest.fn();
  const onKeyUp = jest.fn();
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <PianoKeyboard
        range={{ lowestPitch: 60, highestPitch: 72 }}
        height={112}
        {...{ keyStates, onKeyDown, onKeyUp, ...props }}
      />
    </SafeAreaProvider>,
  );
  return { keyStates, onKeyDown, onKeyUp };
}

const listPitches = (listener) => listener.mock.calls.map(([pitch]) => pitch);

const hasTransparentAncestor = ({ parent }) =>
  parent !== null &&
  (StyleSheet.flatten(parent.props.style)?.opacity === 0 || hasTransparentAncestor(parent));

beforeEach(() => jest.useFakeTimers());

it('plays every key of a chord', () => {
  const { onKeyDown } = renderKeyboard();
  pressKeys(60, 63, 67);
  expect(listPitches(onKeyDown)).toEqual([60, 63, 67]);
});

it('releases only the key whose finger lifted', () => {
  const { onKeyUp } = renderKeyboard();
  pressKeys(60, 64);
  releaseKeys(64);
  expect(listPitches(onKeyUp)).toEqual([64]);
});

it('passes the timestamp of the touch', () => {
  const { onKeyDown } = renderKeyboard();
  fireTouches('responderStart', [{ ...createKeyTouch(60), timestamp: 1234.5 }]);
  expect(onKeyDown).toHaveBeenCalledWith(60, 1234.5);
});

it('plays the next key when a finger slides', () => {
  const { onKeyDown } = renderKeyboard();
  fireTouches('responderStart', [createKeyTouch(60, 1)]);
  fireTouches('responderMove', [createKeyTouch(62, 1)]);
  expect(listPitches(onKeyDown)).toEqual([60, 62]);
});

it('locates touches relative to the position of the keyboard on the page', () => {
  const { onKeyDown } = renderKeyboard();
  const touch = createKeyTouch(64);
  const pageTouch = { ...touch, pageX: touch.pageX + 47, pageY: touch.pageY + 280 };
  fireTouches('responderGrant', [pageTouch]);
  fireTouches('responderStart', [pageTouch]);
  expect(listPitches(onKeyDown)).toEqual([64]);
});

it('releases held keys when the system cancels the touches', () => {
  const { onKeyUp } = renderKeyboard();
  pressKeys(60, 64);
  fireTouches('responderTerminate', []);
  expect(listPitches(onKeyUp)).toEqual([60, 64]);
});

it('releases held keys when it unmounts', () => {
  const { onKeyUp } = renderKeyboard();
  pressKeys(60);
  screen.unmount();
  expect(listPitches(onKeyUp)).toEqual([60]);
});

it('presses and releases a key that a screen reader activates', () => {
  const { onKeyUp } = renderKeyboard();
  fireEvent(screen.getByRole('button', { name: 'F♯4' }), 'accessibilityAction');
  act(() => jest.advanceTimersByTime(300));
  expect(listPitches(onKeyUp)).toEqual([66]);
});

it('shows a touched key as pressed', () => {
  renderKeyboard();
  pressKeys(60);
  expect(screen.getByLabelText('C4')).toHaveStyle({ backgroundColor: Colors.primary });
});

it('shows the result of a touched key instead of the pressed colour', () => {
  const { keyStates } = renderKeyboard();
  pressKeys(60);
  act(() => keyStates.set(60, { highlight: 'late' }));
  expect(screen.getByLabelText('C4')).toHaveStyle({ backgroundColor: Colors.late });
});

it('describes the next key and its finger to a screen reader', () => {
  const { keyStates } = renderKeyboard();
  act(() => keyStates.set(62, { highlight: 'next', fingering: { finger: 4, hand: 'L' } }));
  expect(screen.getByHintText('Play next. Left finger 4')).toHaveAccessibleName('D4');
});

describe('finger numbers', () => {
  const countShownNumbers = (finger) =>
    screen
      .getAllByText(finger, { includeHiddenElements: true })
      .filter((text) => !hasTransparentAncestor(text)).length;

  it('shows a finger on each of two keys that it holds', () => {
    const { keyStates } = renderKeyboard();
    act(() => [60, 62].forEach((pitch) => keyStates.set(pitch, { fingering: { finger: 1, hand: 'R' } })));
    expect(countShownNumbers('1')).toBe(2);
  });

  it('keeps the name of a key that has a finger number', () => {
    const { keyStates } = renderKeyboard({ labels: 'all' });
    act(() => keyStates.set(62, { fingering: { finger: 4, hand: 'L' } }));
    expect(screen.getByLabelText('D4')).toHaveTextContent('D');
  });

  it('hides the finger number once its note has passed', () => {
    const { keyStates } = renderKeyboard();
    act(() => keyStates.set(62, { fingering: { finger: 4, hand: 'L' } }));
    act(() => keyStates.set(62, undefined));
    expect(countShownNumbers('4')).toBe(0);
  });
});

it('re-renders only the key whose state changed', () => {
  const { keyStates } = renderKeyboard();
  const getState = jest.spyOn(keyStates, 'get');
  act(() => keyStates.set(64, { highlight: 'right' }));
  expect(new Set(listPitches(getState))).toEqual(new Set([64]));
});

it('labels only the Cs by default', () => {
  renderKeyboard();
  expect(screen.getByLabelText('Piano keys')).toHaveTextContent('C4C5');
});

it('labels every white key on request', () => {
  renderKeyboard({ labels: 'all' });
  expect(screen.getByLabelText('E4')).toHaveTextContent('E');
});
