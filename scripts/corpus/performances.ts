import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { computeSum } from '@/engine/math/statistics';

import { type Performance, readPerformanceFile } from '../inspect/performanceFiles';

export interface MatchCounts {
  agreedCount: number;
  matchedCount: number;
  labeledCount: number;
}

/** The performances of each piece in `performancesDirectory`, in order of name. */
export function readPerformancesByPiece(performancesDirectory: string): Performance[][] {
  return readdirSync(performancesDirectory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => join(performancesDirectory, name))
    .map((directory) =>
      readdirSync(directory)
        .filter((name) => name.endsWith('.json'))
        .map((name) => readPerformanceFile(join(directory, name))),
    );
}

/** Compares matches with the data set's labels by onset and pitch, since either note of a unison is right. */
export function countMatches(performance: Performance, matchedNoteIds: (string | null)[]): MatchCounts {
  const positionsById = new Map(
    performance.scoreNotes.map((note) => [note.id, `${note.onsetBeat} ${note.pitch}`]),
  );
  const labels = performance.events
    .filter(({ type }) => type === 'noteOn')
    .map(({ scoreNoteId }) => positionsById.get(scoreNoteId ?? ''));
  const matches = matchedNoteIds.map((id) => positionsById.get(id ?? ''));
  return {
    agreedCount: matches.filter((match, index) => match && match === labels[index]).length,
    matchedCount: matches.filter(Boolean).length,
    labeledCount: labels.filter(Boolean).length,
  };
}

/** The F-measure over all keys of all performances. */
export function computeFMeasure(counts: MatchCounts[]): number {
  const sumField = (field: keyof MatchCounts): number => computeSum(counts.map((count) => count[field]));
  return (2 * sumField('agreedCount')) / (sumField('matchedCount') + sumField('labeledCount'));
}
