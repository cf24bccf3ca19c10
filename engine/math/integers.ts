/** From `first` to `last`, inclusive. Empty when `last` is less than `first`. */
export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
