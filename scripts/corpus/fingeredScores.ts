import path from 'node:path';

import { createFingerLookup } from '@/engine/fingering/createFingerLookup';
import type { Score } from '@/types/score';

import type { Agreement } from './checkResults';
import { readExpectedValues } from './corpusFiles';
import { readScoreFile } from '../inspect/scoreFiles';

/** Every third fingered file, in name order, is excluded when the weights are fitted. */
const HELD_OUT_INTERVAL = 3;

export interface FingeredScore {
  fileName: string;
  score: Score;
  isHeldOut: boolean;
}

export function readFingeredScores(corpusDirectory: string): FingeredScore[] {
  const scoresDirectory = path.join(corpusDirectory, 'scores');
  const expectedByFile = readExpectedValues<{ hasFingering?: boolean }>(scoresDirectory);
  return Object.keys(expectedByFile)
    .filter((fileName) => expectedByFile[fileName].hasFingering)
    .sort()
    .map((fileName, index) => ({
      fileName,
      score: readScoreFile(path.join(scoresDirectory, fileName)).score,
      isHeldOut: (index + 1) % HELD_OUT_INTERVAL === 0,
    }));
}

function removeFingers(score: Score): Score {
  return JSON.parse(JSON.stringify(score, (key, value) => (key === 'finger' ? undefined : value)));
}

/** Compares every written finger with the finger that is suggested when none is written. */
export function measureFingerAgreement(score: Score): Agreement {
  const getFinger = createFingerLookup(removeFingers(score));
  const results = score.bars.flatMap(({ index: barIndex, voices }) =>
    voices.flatMap(({ hand, chords }) =>
      chords.flatMap(({ tick, grace, notes }) =>
        notes
          .filter(({ finger }) => finger)
          .map(
            ({ pitch, finger }) =>
              finger === getFinger({ barIndex, tick, pitch, hand, role: grace ? 'grace' : 'required' }),
          ),
      ),
    ),
  );
  return { labelCount: results.length, matchCount: results.filter(Boolean).length };
}
