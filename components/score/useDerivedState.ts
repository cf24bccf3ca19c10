import { useState } from 'react';

/**
 * State that depends on props and on its own previous value. `derive` runs on every render and must return
 * `previous` itself when nothing has changed.
 */
export function useDerivedState<State>(derive: (previous?: State) => State): [State, (state: State) => void] {
  const [storedState, setState] = useState(() => derive());
  const state = derive(storedState);
  if (state !== storedState) setState(state);
  return [state, setState];
}
