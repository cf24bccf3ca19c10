import { generatePiece } from '@/engine/sightReading/generatePiece';
import { SIGHT_READING_LEVELS } from '@/engine/sightReading/levels';

import { describeScore } from '../describeScore';

/** The seeds are 1 to COUNT, so the output is the same on every run. */
export function runCommand(args: string[]): void {
  const [level, count] = args.map(Number);
  if (!SIGHT_READING_LEVELS[level - 1] || !Number.isInteger(count) || count < 1) {
    console.error(
      `Usage: npm run -s inspect -- sight-reading <LEVEL 1-${SIGHT_READING_LEVELS.length}> <COUNT>`,
    );
    process.exitCode = 2;
    return;
  }
  for (let seed = 1; seed <= count; seed++) {
    const { score, keyName } = generatePiece(level, seed);
    console.log(JSON.stringify({ level, seed, key: keyName, ...describeScore(score) }));
  }
}
