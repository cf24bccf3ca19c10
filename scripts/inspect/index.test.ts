import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

function spawnInspect(...args) {
  return spawn(process.execPath, ['--import', 'tsx', path.join(__dirname, 'index.ts'), ...args]);
}

it('exits with 0 when the reader has closed the pipe', async () => {
  const child = spawnInspect('sight-reading', '1', '3');
  child.stdout.destroy();
  const [exitCode] = await once(child, 'exit');
  expect(exitCode).toBe(0);
});

it('exits with 2 for an unknown command', async () => {
  const [exitCode] = await once(spawnInspect('scroe'), 'exit');
  expect(exitCode).toBe(2);
});
