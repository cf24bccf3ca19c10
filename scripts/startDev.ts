/** Serves the dev entry and prints its address. The Expo CLI needs no network for this, so it is told to use none. */
import { spawn } from 'node:child_process';

const port = process.env.PORT ?? '8081';
const environment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  ...process.env,
};

console.log(`\nClefstep preview: http://localhost:${port}\n`);
spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client', '--port', port], {
  stdio: 'inherit',
  env: environment,
}).on('exit', (exitCode) => (process.exitCode = exitCode ?? 1));
