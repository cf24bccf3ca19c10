import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** Runs a Node script and returns its standard output. When it fails, the error holds all that it printed. */
export function runScript(args: string[], workingDirectory: string): string {
  const { status, signal, error, stdout, stderr } = spawnSync(process.execPath, args, {
    cwd: workingDirectory,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status === 0) return stdout;
  throw new Error(
    `node ${args.join(' ')} ended with ${error ?? signal ?? `status ${status}`}\n${stdout}${stderr}`,
  );
}

export function runExpo(args: string[], workingDirectory: string): void {
  runScript(['--import', 'tsx', path.join(ROOT_DIRECTORY, 'scripts/runExpo.ts'), ...args], workingDirectory);
}
