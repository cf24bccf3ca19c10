/** Usage: tsx scripts/corpus/fitFingering.ts CORPUS_DIRECTORY. Rewrites engine/fingering/weights.json. */
import { writeFileSync } from 'node:fs';

import weights from '@/engine/fingering/weights.json';

import { readFingeredScores } from './fingeredScores';
import { fitWeights } from './fingeringFit/fitWeights';

const OUTPUT_PATH = 'engine/fingering/weights.json';
/** Costs are stored as integers, in tenths. */
const COST_SCALE = 10;

const [corpusDirectory] = process.argv.slice(2);
if (!corpusDirectory) throw new Error('argument CORPUS_DIRECTORY is missing');
fitWeights(readFingeredScores(corpusDirectory).flatMap(({ score, isHeldOut }) => (isHeldOut ? [] : score)));
writeFileSync(
  OUTPUT_PATH,
  JSON.stringify(weights, (_, value) => (typeof value === 'number' ? Math.round(value * COST_SCALE) : value)),
);
