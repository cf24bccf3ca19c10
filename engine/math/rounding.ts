export function roundToMultiple(value: number, step: number): number {
  return step * Math.round(value / step);
}
