import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { formatPitch } from '@/engine/theory/pitch';

const getSurface = () => screen.getByLabelText('Piano keys');

function getKeyAreaStyle(element) {
  const style = StyleSheet.flatten(element.props.style);
  return style?.left === undefined ? getKeyAreaStyle(element.parent) : style;
}

/** A touch near the front of the key for `pitch`, where no other key covers it. */
export function createKeyTouch(pitch, identifier = pitch) {
  const key = within(getSurface()).getByLabelText(formatPitch(pitch));
  const { left, width, height } = getKeyAreaStyle(key);
  const x = left + width / 2;
  const y = height - 2;
  return { identifier, pageX: x, pageY: y, locationX: x, locationY: y, timestamp: performance.now() };
}

export function fireTouches(eventName, changedTouches) {
  fireEvent(getSurface(), eventName, { nativeEvent: { ...changedTouches[0], changedTouches } });
}

export function pressKeys(...pitches) {
  const touches = pitches.map((pitch) => createKeyTouch(pitch));
  fireTouches('responderGrant', touches);
  fireTouches('responderStart', touches);
}

export function releaseKeys(...pitches) {
  fireTouches(
    'responderEnd',
    pitches.map((pitch) => createKeyTouch(pitch)),
  );
}

/** Presses the keys together and releases them, unless the press has removed the keyboard. */
export function tapKeys(...pitches) {
  pressKeys(...pitches);
  if (screen.queryByLabelText('Piano keys')) releaseKeys(...pitches);
}
