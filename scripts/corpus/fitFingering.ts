/** Rewrites engine/fingering/weights.json from the written fingers of a corpus. */
import { writeFileSync } from 'node:fs';

import weights from '@/engine/fingering/weights.json';

import { getCorpusDirectory } from './corpusFiles';
import { readFingeredScores } from './fingeredScores';
import { fitWeights } from './fingeringFit/fitWeights';

const OUTPUT_PATH = 'engine/fingering/weights.json';
/** Costs are stored as integers, in tenths. */
const COST_SCALE = 10;

fitWeights(
  readFingeredScores(getCorpusDirectory()).flatMap(({ score, isHeldOut }) => (isHeldOut ? [] : score)),
);
writeFileSync(
  OUTPUT_PATH,
  JSON.stringify(weights, (_, value) => (typeof value === 'number' ? Math.round(value * COST_SCALE) : value)),
);
