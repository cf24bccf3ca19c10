import type { Validator } from '@/assets/generated/validators';
import { StorageError } from '@/engine/store/StorageError';

/** Refuses a value that would fail validation when it is read back, so that it never replaces a good one. */
export function serializeJson<Value>(description: string, value: Value, validate: Validator<Value>): string {
  const text = JSON.stringify(value);
  if (validate(JSON.parse(text))) return text;
  const [firstError] = validate.errors ?? [];
  throw new StorageError('write_failed', `${description}${firstError.instancePath} ${firstError.message}`);
}
