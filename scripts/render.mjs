// The command, run from a checkout: one process builds what is stale and then renders.
import { createRequire } from 'node:module';
import './build-engine.mjs';

createRequire(import.meta.url)('../build/node/cli.cjs');
