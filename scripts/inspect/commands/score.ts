import { parseFileArguments } from '../commandLine';
import { describeScore } from '../describeScore';
import { printScoreLines } from '../scoreFiles';

export function runCommand(args: string[]): void {
  printScoreLines(parseFileArguments(args, {}).positionals, describeScore);
}
