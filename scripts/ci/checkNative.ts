/** Checks everything about the iOS and Android builds that needs neither platform's SDK. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './androidProject';
import { checkBundles } from './bundles';
import { checkIosProject } from './iosProject';
import { checkAutolinking, runPrebuild } from './prebuild';
import { checkSwiftSyntax } from './swiftSyntax';

async function runChecks(directory: string): Promise<void> {
  const checks: Record<string, () => void | Promise<void>> = {
    'Swift syntax': checkSwiftSyntax,
    autolinking: checkAutolinking,
    prebuild: () => runPrebuild(directory),
    'Android project': () => checkAndroidProject(path.join(directory, 'android')),
    'iOS project': () => checkIosProject(path.join(directory, 'ios')),
    'Hermes bundles': () => checkBundles(path.join(directory, 'bundles')),
  };
  for (const [name, runCheck] of Object.entries(checks)) {
    console.log(`checking ${name}`);
    await runCheck();
  }
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'clefstep-native-'));
void runChecks(temporaryDirectory).finally(() => rmSync(temporaryDirectory, { recursive: true }));
