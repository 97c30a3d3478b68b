import { createContext, engineHandlers } from '../../jobs';
import { serve, type EngineSources } from '../../protocol';
import { portOf, type MessageTarget } from '../port';
import { webPlatform } from './platform';

// A browser's engine Worker. Its first message holds the other bundles.
self.addEventListener(
  'message',
  ({ data }: MessageEvent<EngineSources>) =>
    serve(portOf(self as unknown as MessageTarget), engineHandlers(createContext(webPlatform(data, true)))),
  { once: true },
);
