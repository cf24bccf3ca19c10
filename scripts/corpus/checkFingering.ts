/** Usage: tsx scripts/corpus/checkFingering.ts CORPUS_DIRECTORY. Exits with 1 when agreement is too low. */
import { computeSum } from '@/engine/math/statistics';

import { type FingerAgreement, measureFingerAgreement, readFingeredScores } from './fingeredScores';

const MIN_AGREEMENT = 0.65;

/** Prints and returns the share of written fingers that were suggested. */
function printAgreement(label: string, agreements: FingerAgreement[]): number {
  const writtenCount = computeSum(agreements.map((agreement) => agreement.writtenCount));
  const share = computeSum(agreements.map((agreement) => agreement.agreedCount)) / writtenCount;
  console.log(`${(100 * share).toFixed(1)}% of ${writtenCount} fingers: ${label}`);
  return share;
}

function checkFingering(corpusDirectory: string): boolean {
  const results = readFingeredScores(corpusDirectory).map(({ fileName, score, isHeldOut }) => {
    const agreement = measureFingerAgreement(score);
    printAgreement(isHeldOut ? `${fileName} (held out)` : fileName, [agreement]);
    return { ...agreement, isHeldOut };
  });
  printAgreement(
    'fitted files',
    results.filter(({ isHeldOut }) => !isHeldOut),
  );
  printAgreement(
    'held-out files',
    results.filter(({ isHeldOut }) => isHeldOut),
  );
  return printAgreement('all files', results) >= MIN_AGREEMENT;
}

const [corpusDirectory] = process.argv.slice(2);
if (!corpusDirectory) throw new Error('argument CORPUS_DIRECTORY is missing');
process.exitCode = checkFingering(corpusDirectory) ? 0 : 1;
