import { accessSync, constants, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { findCollisions } from '@/engine/engraving/collisions';
import { createWrappedLayout } from '@/engine/engraving/wrappedLayout';
import { computeSum } from '@/engine/math/statistics';

import { parseFileArguments, UsageError } from '../commandLine';
import { formatScoreSvg } from '../formatScoreSvg';
import { printScoreLines } from '../scoreFiles';

/** A tablet in landscape. */
const WIDTH_PT = 1140;
const STAFF_SPACE_PT = 8;

function createOutputDirectory(outputDirectory: string): void {
  try {
    mkdirSync(outputDirectory, { recursive: true });
    accessSync(outputDirectory, constants.W_OK);
  } catch (error) {
    throw new UsageError(
      `--output-directory "${outputDirectory}" is not writable: ${(error as Error).message}`,
    );
  }
}

export function runCommand(args: string[]): void {
  const { positionals, values } = parseFileArguments(args, { 'output-directory': { type: 'string' } });
  const outputDirectory = values['output-directory'];
  if (outputDirectory !== undefined) createOutputDirectory(outputDirectory);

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
