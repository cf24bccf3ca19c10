/** `undefined` when `text` is not JSON or its value fails `validate`. */
export function parseJson<Value>(
  text: string,
  validate: (value: unknown) => value is Value,
): Value | undefined {
  try {
    const value: unknown = JSON.parse(text);
    return validate(value) ? value : undefined;
  } catch {
    return undefined;
  }
}
