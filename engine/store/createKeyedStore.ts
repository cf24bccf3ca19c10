import { getOrCreate } from '@/engine/collections/getOrCreate';
import type { KeyedStore } from '@/types/store';

export function createKeyedStore<Value>(): KeyedStore<Value> {
  const values = new Map<number, Value>();
  const listenersByKey = new Map<number, Set<() => void>>();

  function setValue(key: number, value: Value | undefined): void {
    if (values.get(key) === value) return;
    if (value === undefined) values.delete(key);
    else values.set(key, value);
    listenersByKey.get(key)?.forEach((listener) => listener());
  }

  return {
    get: (key) => values.get(key),
    set: setValue,
    clear: () => [...values.keys()].forEach((key) => setValue(key, undefined)),
    subscribe(key, listener) {
      const listeners = getOrCreate(listenersByKey, key, () => new Set());
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
