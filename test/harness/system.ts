/** Events that the operating system sends to the app. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, BackHandler, Modal } from 'react-native';

const backListeners = new Set();
const appStateListeners = new Set();

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

// Jest resolves modules as iOS does, where BackHandler ignores its listeners.
BackHandler.addEventListener = (_eventName, listener) => addListener(backListeners, listener);
jest
  .mocked(AppState.addEventListener)
  .mockImplementation((_eventName, listener) => addListener(appStateListeners, listener));

/** As on Android, the top modal gets the press, or else the newest listener. Resolves to false if the app would close. */
export async function pressAndroidBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  let isHandled = modal !== undefined;
  if (modal) fireEvent(modal, 'requestClose');
  else act(() => void (isHandled = [...backListeners].reverse().some((listener) => listener())));
  await act(() => jest.advanceTimersByTimeAsync(50));
  return isHandled;
}

export function setAppState(appState) {
  act(() => [...appStateListeners].forEach((listener) => listener(appState)));
}

export function getLastAnnouncement() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.lastCall?.[0];
}
