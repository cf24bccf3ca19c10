/** Prints the results of a corpus check. A miss sets the exit code to 1. */
import { computeSum } from '@/engine/math/statistics';

/** How many of a file's labels, such as its written fingers, the engine reproduces. */
export interface Agreement {
  labelCount: number;
  matchCount: number;
}

export interface FileAgreement extends Agreement {
  fileName: string;
  /** Set when the file is excluded from fitting the weights. */
  isHeldOut: boolean;
}

export function printCheck(isPassing: boolean, text: string): void {
  console.log(`${isPassing ? 'ok  ' : 'MISS'} ${text}`);
  if (!isPassing) process.exitCode = 1;
}

/** A difference without an `explanation` is a miss. */
export function reportDifference(description: string, explanation?: string): void {
  console.log(`  ${description}: ${explanation ?? 'UNEXPLAINED'}`);
  if (!explanation) process.exitCode = 1;
}

/** Prints the agreement of each file and of each group. Below `minAgreement` over all files is a miss. */
export function checkAgreements(files: FileAgreement[], labelName: string, minAgreement: number): void {
  function printAgreement(groupName: string, agreements: Agreement[]): number {
    const labelCount = computeSum(agreements.map((agreement) => agreement.labelCount));
    const fraction = computeSum(agreements.map((agreement) => agreement.matchCount)) / labelCount;
    console.log(`${(100 * fraction).toFixed(1)}% of ${labelCount} ${labelName}: ${groupName}`);
    return fraction;
  }

  const fittedFiles = files.filter(({ isHeldOut }) => !isHeldOut);
  const heldOutFiles = files.filter(({ isHeldOut }) => isHeldOut);
  for (const file of files) printAgreement(`${file.fileName}${file.isHeldOut ? ' (held out)' : ''}`, [file]);
  printAgreement('fitted files', fittedFiles);
  printAgreement('held-out files', heldOutFiles);
  if (!(printAgreement('all files', files) >= minAgreement)) process.exitCode = 1;
}
