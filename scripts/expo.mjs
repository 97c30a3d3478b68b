// Runs Expo's command line with these arguments, after building what the app imports and serves.
import './build-engine.mjs';
import { spawnSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

copyFileSync(resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), 'public/canvaskit.wasm');

// The versions are pinned, so nothing needs Expo's servers.
const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };
const { status } = spawnSync(process.execPath, [resolve('expo/bin/cli'), ...process.argv.slice(2)], {
  env,
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
