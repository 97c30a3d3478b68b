import { parentPort } from 'node:worker_threads';
import { constants, deflateRawSync } from 'node:zlib';
import { serve } from '../../protocol/channel';
import { renderWorkerHandlers } from '../../worker/handlers';
import { portOf, type MessageTarget } from '../port';

// Filtered flames hold runs but hardly any other repeats, so searching for them only costs time.
const options = { strategy: constants.Z_RLE, finishFlush: constants.Z_SYNC_FLUSH, chunkSize: 2 ** 18 };

serve(
  portOf(parentPort as unknown as MessageTarget),
  renderWorkerHandlers((bytes) => deflateRawSync(bytes, options)),
);
