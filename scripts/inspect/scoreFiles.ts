import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { IMPORT_ERROR_TITLE, ImportError } from '@/engine/parsing/importError';
import { checkLimit } from '@/engine/parsing/limits';
import { readScore } from '@/engine/parsing/readScore';
import type { ImportResult } from '@/types/importing';
import type { Score } from '@/types/score';

export const MISSING_FILE_RESULT = {
  error: IMPORT_ERROR_TITLE,
  errorDetail: 'There is no file at this path.',
};

/** Reads the preselected parts. Throws `ImportError` when the file is refused. */
export function readScoreFile(filePath: string): ImportResult {
  checkLimit('byteLength', statSync(filePath).size);
  return readScore(readFileSync(filePath), path.basename(filePath));
}

function describeFile(filePath: string, describeScore: (score: Score, filePath: string) => object): object {
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) return MISSING_FILE_RESULT;
  try {
    const { score, notices } = readScoreFile(filePath);
    return { ...describeScore(score, filePath), notices };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return { error: IMPORT_ERROR_TITLE, errorDetail: error.detail, errorMessage: error.message };
  }
}

/** Prints one JSON line per path: the description of its score, or the reason that it was refused. */
export function printScoreLines(
  filePaths: string[],
  describeScore: (score: Score, filePath: string) => object,
): void {
  for (const filePath of filePaths) {
    console.log(JSON.stringify({ file: filePath, ...describeFile(filePath, describeScore) }));
  }
}
