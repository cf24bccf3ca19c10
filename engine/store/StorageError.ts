import type { StorageErrorCode } from '@/types/storage';

const USER_MESSAGES: Record<StorageErrorCode, string> = {
  disk_full: 'This device is out of space. Free some, then try again.',
  write_failed: 'This could not be saved. Please try again.',
  read_failed: 'Your saved data could not be opened. Nothing has been lost.',
  not_found: 'This piece is no longer in your library.',
  unreadable: 'The saved file is missing or damaged.',
};

export class StorageError extends Error {
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'StorageError';
    this.code = code;
  }
}

/** The cause of a failed read or write, in the user's words. */
export function describeStorageError(error: unknown): string {
  return error instanceof StorageError
    ? USER_MESSAGES[error.code]
    : 'Something went wrong. Please try again.';
}
