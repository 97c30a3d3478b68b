import { constants } from 'node:os';
import { startLocalEngine } from '@/engine/hosts/node/engine';
import { nodePlatform } from '@/engine/hosts/node/platform';
import { HELP, parseOptions } from './options';
import { render } from './render';
import { notify, printNotes } from './report';

async function main(): Promise<void> {
  const options = parseOptions(process.argv.slice(2));
  if (!options) return console.log(HELP);
  const local = startLocalEngine(nodePlatform(__dirname));
  // The workers start up while the input is read.
  await local.engine.call('configure', { threads: options.threads });
  await render(local, options);
  printNotes();
}

// A signal's default action would skip the exit hook that removes a partial file.
for (const signal of ['SIGINT', 'SIGTERM'] as const)
  process.on(signal, () => process.exit(128 + constants.signals[signal]));

main().then(
  () => process.exit(0),
  (error: Error) => {
    notify(error.message);
    process.exit(1);
  },
);
