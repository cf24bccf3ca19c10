import { useKeysWidth } from '@/components/keyboard/useKeysWidth';
import { useInput } from '@/context/InputContext';

/** The width that generated music must fit, in points: that of the on-screen keys, or no limit with a keyboard. */
export function useKeyboardWidth(): number {
  const keysWidth = useKeysWidth();
  return useInput().inputKind === 'screen' ? keysWidth : Infinity;
}
