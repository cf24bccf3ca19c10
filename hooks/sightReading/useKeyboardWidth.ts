import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useInput } from '@/context/InputContext';

/** The width that generated music must fit, in points: that of the on-screen keys, or no limit with a keyboard. */
export function useKeyboardWidth(): number {
  const { inputKind } = useInput();
  const { width } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  return inputKind === 'screen' ? width - insets.left - insets.right : Infinity;
}
