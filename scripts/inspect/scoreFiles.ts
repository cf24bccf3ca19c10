import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { checkLimit } from '@/engine/parsing/limits';
import { readScore } from '@/engine/parsing/readScore';
import type { ImportResult } from '@/types/importing';
import type { Score } from '@/types/score';

import { printFileResults } from './fileResults';

/** Reads the preselected parts. Throws `ImportError` when the file is rejected. */
export function readScoreFile(filePath: string): ImportResult {
  checkLimit('byteLength', statSync(filePath).size);
  return readScore(readFileSync(filePath), path.basename(filePath));
}

export function printScoreLines(
  filePaths: string[],
  describeScore: (score: Score, filePath: string) => object,
): void {
  printFileResults(filePaths, (filePath) => {
    const { score, notices } = readScoreFile(filePath);
    return { ...describeScore(score, filePath), notices };
  });
}
