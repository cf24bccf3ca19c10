import { describeScore } from '../describeScore';
import { printScoreLines } from '../scoreFiles';

export function runCommand(filePaths: string[]): void {
  printScoreLines(filePaths, describeScore);
}
