/** Runs the Expo CLI with the given arguments, set to need no network, account or desktop browser. */
import { spawnSync } from 'node:child_process';

const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, ...OFFLINE_ENVIRONMENT },
});
process.exitCode = status ?? 1;
