import type { Unsubscribe } from '@/types/store';

export interface Emitter<Arguments extends unknown[]> {
  emit(...args: Arguments): void;
  subscribe(listener: (...args: Arguments) => void): Unsubscribe;
}

export function createEmitter<Arguments extends unknown[] = []>(): Emitter<Arguments> {
  // Replaced rather than mutated, so that a listener can subscribe or unsubscribe during `emit`.
  let listeners: ((...args: Arguments) => void)[] = [];
  return {
    emit: (...args) => listeners.forEach((listener) => listener(...args)),
    subscribe(listener) {
      listeners = [...listeners, listener];
      return () => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
  };
}
