/** "1 chapter", "2 chapters". */
export function formatCount(count: number, noun: string, pluralNoun: string = `${noun}s`): string {
  return `${count} ${count === 1 ? noun : pluralNoun}`;
}
