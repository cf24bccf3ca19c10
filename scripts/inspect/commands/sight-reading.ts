import { generatePiece } from '@/engine/sightReading/generatePiece';
import { SIGHT_READING_LEVELS } from '@/engine/sightReading/levels';

import { UsageError } from '../commandLine';
import { describeScore } from '../describeScore';

/** The seeds are 1 to COUNT, so the output is the same on every run. */
export function runCommand(args: string[]): void {
  if (args.length !== 2) throw new UsageError(`Expected 2 arguments, and got ${args.length}.`);
  const [level, count] = args.map(Number);
  if (!SIGHT_READING_LEVELS[level - 1]) {
    throw new UsageError(`LEVEL "${args[0]}" is not an integer from 1 to ${SIGHT_READING_LEVELS.length}.`);
  }
  if (!Number.isInteger(count) || count < 1)
    throw new UsageError(`COUNT "${args[1]}" is not a positive integer.`);
  for (let seed = 1; seed <= count; seed++) {
    const { score, keyName } = generatePiece(level, seed);
    console.log(JSON.stringify({ level, seed, key: keyName, ...describeScore(score) }));
  }
}
