/** Runs every script in scripts/generate, in name order. Each writes to the git-ignored assets/generated. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';

const scriptDirectory = path.join(__dirname, 'generate');

mkdirSync(path.join(__dirname, '../assets/generated'), { recursive: true });
const fileNames = readdirSync(scriptDirectory).filter((name) => /^\w+\.ts$/.test(name));
for (const fileName of fileNames.sort()) {
  execFileSync(process.execPath, ['--import', 'tsx', path.join(scriptDirectory, fileName)], {
    stdio: 'inherit',
  });
}
