/** Runs every script in scripts/generate, each of which writes to the git-ignored assets/generated. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';

const scriptDirectory = path.join(__dirname, 'generate');

mkdirSync(path.join(__dirname, '../assets/generated'), { recursive: true });
for (const fileName of readdirSync(scriptDirectory).filter((name) => /^\w+\.ts$/.test(name))) {
  execFileSync(process.execPath, ['--import', 'tsx', path.join(scriptDirectory, fileName)], {
    stdio: 'inherit',
  });
}
