import { accessSync, constants, existsSync, statSync } from 'node:fs';

import { IMPORT_ERROR_TITLE, ImportError } from '@/engine/parsing/importError';

/** A file that a command cannot use. `message` names the cause. */
export class InvalidFileError extends Error {}

export const MISSING_FILE_RESULT = {
  error: IMPORT_ERROR_TITLE,
  errorDetail: 'There is no file at this path.',
};

function checkReadable(filePath: string): void {
  if (!statSync(filePath).isFile())
    throw new InvalidFileError('This path is a directory or a device, not a file.');
  try {
    accessSync(filePath, constants.R_OK);
  } catch {
    throw new InvalidFileError('There is no permission to read it.');
  }
}

function getFileResult(filePath: string, describeFile: (filePath: string) => object): object {
  if (!existsSync(filePath)) return MISSING_FILE_RESULT;
  try {
    checkReadable(filePath);
    return describeFile(filePath);
  } catch (error) {
    if (error instanceof InvalidFileError) return { error: IMPORT_ERROR_TITLE, errorDetail: error.message };
    if (!(error instanceof ImportError)) throw error;
    return { error: IMPORT_ERROR_TITLE, errorDetail: error.detail, errorMessage: error.message };
  }
}

/** Prints one JSON line per path: the description of its file, or the reason that it was rejected. */
export function printFileResults(filePaths: string[], describeFile: (filePath: string) => object): void {
  for (const filePath of filePaths) {
    console.log(JSON.stringify({ file: filePath, ...getFileResult(filePath, describeFile) }));
  }
}
