import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { findCollisions } from '@/engine/engraving/collisions';
import { createWrappedLayout } from '@/engine/engraving/wrappedLayout';
import { computeSum } from '@/engine/math/statistics';

import { formatScoreSvg } from '../formatScoreSvg';
import { printScoreLines } from '../scoreFiles';

/** A tablet in landscape. */
const WIDTH_PT = 1140;
const STAFF_SPACE_PT = 8;

export function runCommand(args: string[]): void {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { 'output-directory': { type: 'string' } },
  });
  const outputDirectory = values['output-directory'];
  if (outputDirectory) mkdirSync(outputDirectory, { recursive: true });

  printScoreLines(positionals, (score, filePath) => {
    const layout = createWrappedLayout(score, WIDTH_PT, { staffSpace: STAFF_SPACE_PT });
    const systems = layout.systemRanges.map((_, systemIndex) => layout.getSystem(systemIndex));
    if (outputDirectory) {
      writeFileSync(
        path.join(outputDirectory, `${path.basename(filePath)}.svg`),
        formatScoreSvg(systems, WIDTH_PT),
      );
    }
    const bars = systems.flatMap((system) => system.bars.map(({ bar }) => bar));
    const collisions = systems.flatMap((system) => findCollisions(system.bars));
    return {
      barCount: bars.length,
      failedBarCount: bars.filter((bar) => bar.isFallback).length,
      noteheadCount: computeSum(bars.map((bar) => bar.noteheads.length)),
      collisionCount: collisions.length,
      collisions: collisions.map(({ barIndex, first, second }) => ({
        barIndex,
        kinds: [first.kind, second.kind],
      })),
    };
  });
}
