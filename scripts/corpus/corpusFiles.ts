import { readFileSync } from 'node:fs';
import path from 'node:path';

import { USAGE_EXIT_CODE } from '../inspect/commandLine';

/** The script's first argument. Without one, it prints the usage and ends the process. */
export function getCorpusDirectory(): string {
  const [, scriptPath, corpusDirectory] = process.argv;
  if (corpusDirectory) return corpusDirectory;
  console.error(`Usage: npx tsx ${path.relative('.', scriptPath)} CORPUS_DIRECTORY`);
  process.exit(USAGE_EXIT_CODE);
}

/** The contents of expected.json in `directory`, by file name. */
export function readExpectedValues<Values>(directory: string): Record<string, Values> {
  return JSON.parse(readFileSync(path.join(directory, 'expected.json'), 'utf8'));
}
