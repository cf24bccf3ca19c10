/** Compares suggested fingers with the written fingers of a corpus. */
import { checkAgreements } from './checkResults';
import { getCorpusDirectory } from './corpusFiles';
import { measureFingerAgreement, readFingeredScores } from './fingeredScores';

const MIN_AGREEMENT = 0.65;

const files = readFingeredScores(getCorpusDirectory()).map(({ score, ...file }) => ({
  ...file,
  ...measureFingerAgreement(score),
}));
checkAgreements(files, 'fingers', MIN_AGREEMENT);
