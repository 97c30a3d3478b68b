import { Deflate } from 'fflate';
import { concatBytes } from '../../bytes';
import { serve } from '../../protocol/channel';
import { renderWorkerHandlers } from '../../worker/handlers';
import { portOf, type MessageTarget } from '../port';

function deflate(bytes: Uint8Array): Uint8Array {
  const parts: Uint8Array[] = [];
  const stream = new Deflate({ level: 1 }, (part) => parts.push(part));
  stream.push(bytes);
  stream.flush(true);
  return concatBytes(parts);
}

serve(portOf(self as unknown as MessageTarget), renderWorkerHandlers(deflate));
