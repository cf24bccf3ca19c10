import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/components/ui/useLayout';

/** The width of the keys of `PianoKeyboard`, in points. */
export function useKeysWidth(): number {
  const insets = useSafeAreaInsets();
  return useLayout().width - insets.left - insets.right;
}
