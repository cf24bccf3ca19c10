import { useCallback, useSyncExternalStore } from 'react';

import type { ReadonlyKeyedStore } from '@/types/store';

/** The value at `key`. The component re-renders only when that value changes. */
export function useStoreValue<Value>(
  store: ReadonlyKeyedStore<Value> | undefined,
  key: number,
): Value | undefined {
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribe = store?.subscribe(key, listener);
      return () => unsubscribe?.();
    },
    [store, key],
  );
  return useSyncExternalStore(subscribe, () => store?.get(key));
}
