import type { ReactNode } from 'react';
import { WEB_SOURCES } from '@/build/web-sources';
import type { StartHost } from './supervisor';

let engineUrl: string | undefined;

export const startHost: StartHost = (onDeath) => {
  const { engine, ...otherSources } = WEB_SOURCES;
  engineUrl ??= URL.createObjectURL(new Blob([engine], { type: 'text/javascript' }));
  const worker = new Worker(engineUrl, { name: 'engine' });
  worker.addEventListener('error', onDeath);
  worker.postMessage(otherSources);
  return {
    send: (message) => worker.postMessage(message),
    listen: (receive) => worker.addEventListener('message', ({ data }) => receive(data)),
    stop: () => worker.terminate(),
  };
};

/** A browser's engine needs no view. */
export const EngineHostView = (): ReactNode => null;
