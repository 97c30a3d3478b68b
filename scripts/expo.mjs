// Runs Expo's command line with these arguments, after building what the app imports and serves.
import './build-engine.mjs';
import { spawnSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const args = process.argv.slice(2);
const { resolve } = createRequire(import.meta.url);

copyFileSync(resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), 'public/canvaskit.wasm');

// The versions are pinned, so nothing needs Expo's servers.
const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };
if (args[0] === 'export' && args.includes('web')) env.STATIC_SITE = '1';

const { status } = spawnSync(process.execPath, [resolve('expo/bin/cli'), ...args], {
  env,
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
