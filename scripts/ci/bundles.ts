import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, runExpo } from './runCommand';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|scripts)\/|\.test\.tsx?$/;

/** Compiles index.ts to Hermes bytecode for both platforms, and checks that it holds only production code. */
export function checkBundles(outputDirectory: string): void {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory], ROOT_DIRECTORY);

  for (const platform of PLATFORMS) {
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    const sources: string[] = readdirSync(bundleDirectory)
      .filter((name) => name.endsWith('.map'))
      .flatMap((name) => JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')).sources);
    assert(
      sources.includes('/services/midi/createMidiInput.ts'),
      `the ${platform} source map lacks the app's sources`,
    );
    assert.deepEqual(
      sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
      [],
    );
  }
}
