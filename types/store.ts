export type Unsubscribe = () => void;

/** Values with one subscription per key, so that a change re-renders only the view of that key. */
export interface ReadonlyKeyedStore<Value> {
  get(key: number): Value | undefined;
  subscribe(key: number, listener: () => void): Unsubscribe;
}

export interface KeyedStore<Value> extends ReadonlyKeyedStore<Value> {
  /** `undefined` removes the key. */
  set(key: number, value: Value | undefined): void;
  clear(): void;
}
