import type { Unsubscribe } from '@/types/store';

import { createEmitter } from './createEmitter';

export interface StateStore<State> {
  getState(): State;
  /** Keeps the current object, and notifies nobody, when every property is the same. */
  setState(state: State): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createStateStore<State extends object>(initialState: State): StateStore<State> {
  const changes = createEmitter();
  let currentState = initialState;
  return {
    getState: () => currentState,
    setState(state) {
      const names = Object.keys({ ...currentState, ...state }) as (keyof State)[];
      if (names.every((name) => state[name] === currentState[name])) return;
      currentState = state;
      changes.emit();
    },
    subscribe: changes.subscribe,
  };
}
