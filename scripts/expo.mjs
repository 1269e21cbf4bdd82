// Runs Expo's CLI in the app's folder, without telemetry or calls to Expo's servers.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const { status } = spawnSync(process.execPath, [cli, ...process.argv.slice(2)], {
  cwd: fileURLToPath(new URL('../apps/mobile', import.meta.url)),
  env: { EXPO_OFFLINE: '1', ...process.env, EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});
process.exit(status ?? 1);
