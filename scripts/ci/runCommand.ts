import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** Runs a Node script and returns its standard output. Throws when it exits with an error. */
export function runScript(args: string[], workingDirectory: string): string {
  return execFileSync(process.execPath, args, {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

export function runExpo(args: string[], workingDirectory: string): void {
  runScript(['--import', 'tsx', path.join(ROOT_DIRECTORY, 'scripts/runExpo.ts'), ...args], workingDirectory);
}
