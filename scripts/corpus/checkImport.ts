/** Imports every file of a corpus and compares it with the values that independent readers agree on. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { computeSum } from '@/engine/math/statistics';
import { ImportError } from '@/engine/parsing/importError';
import { readScoreSource } from '@/engine/parsing/readScore';
import { drainTask } from '@/engine/tasks/runTask';

import { reportDifference } from './checkResults';
import { getCorpusDirectory, readExpectedValues } from './corpusFiles';
import { EXPLAINED_DIFFERENCES, EXPLAINED_REFUSALS } from './importDifferences';
import { measureMidi } from './measureMidi';
import { listWrittenNotes } from '../inspect/describeScore';

type Values = Record<string, unknown>;

const DIRECTORY_NAMES = ['scores', 'musicxml-suite', 'midi'];
const SCORE_FILE_PATTERN = /\.(musicxml|mxl|xml|midi?|rmi)$/i;
const MIN_MATCH_RATIO = 0.98;

function measureFile(filePath: string): Values {
  const bytes = readFileSync(filePath);
  const source = drainTask(readScoreSource(bytes, path.basename(filePath)));
  const { score } = drainTask(source.convert(source.preselectedPartIds));
  if (source.format === 'midi') return { ...measureMidi(bytes) };
  const notes = listWrittenNotes(score);
  return {
    writtenBarCount: score.bars.length,
    playedBarCount: score.playOrder.length,
    soundingNoteCount: notes.length,
    pitchSum: computeSum(notes.map(({ pitch }) => pitch)),
    pianoPartIds: source.preselectedPartIds,
  };
}

/** Returns whether each expected value of the file matched. */
function checkFile(filePath: string, expectedValues: Values): boolean[] {
  const fileName = path.basename(filePath);
  try {
    return Object.entries(measureFile(filePath))
      .filter(([key]) => key in expectedValues)
      .map(([key, value]) => {
        const [actual, expected] = [JSON.stringify(value), JSON.stringify(expectedValues[key])];
        if (actual === expected) return true;
        const difference = EXPLAINED_DIFFERENCES[fileName];
        const explanation =
          difference && difference.values[key] === value ? difference.explanation : undefined;
        reportDifference(`${fileName} ${key} is ${actual}, expected ${expected}`, explanation);
        return false;
      });
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    reportDifference(`${fileName} is refused (${error.message})`, EXPLAINED_REFUSALS[fileName]);
    return [];
  }
}

function checkDirectory(directory: string): void {
  console.log(path.basename(directory));
  const expected = readExpectedValues<Values>(directory);
  const fileNames = readdirSync(directory).filter((fileName) => SCORE_FILE_PATTERN.test(fileName));
  const matches = fileNames.flatMap((fileName) =>
    checkFile(path.join(directory, fileName), expected[fileName] ?? {}),
  );
  const matchCount = matches.filter(Boolean).length;
  const matchRatio = matchCount / matches.length;
  console.log(
    `  ${fileNames.length} files, ${matchCount} of ${matches.length} values match (${(100 * matchRatio).toFixed(1)}%)`,
  );
  if (!(matchRatio >= MIN_MATCH_RATIO)) process.exitCode = 1;
}

for (const name of DIRECTORY_NAMES) checkDirectory(path.join(getCorpusDirectory(), name));
