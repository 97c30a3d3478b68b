import type { Platform } from '../platform';
import type { EngineMethods, Handlers } from '../protocol';
import { PRIORITY } from '../render/pool';
import { PoolKeeper } from '../render/pool-keeper';
import { PoolRenderer } from '../render/pool-renderer';
import type { JobContext } from './context';
import { createJobs } from './create';
import { estimateJob } from './estimate';
import { fileJobs } from './files';
import { gpuJobs } from './gpu';
import { previewJobs } from './preview';
import { scriptJob } from './script';
import { stillJob } from './still';
import { thumbnailJob } from './thumbnail';
import { videoJobs } from './video';

export function createContext(platform: Platform): JobContext {
  const keeper = new PoolKeeper(platform);
  const gpuSessions: JobContext['gpuSessions'] = new Map();
  return {
    platform,
    keeper,
    renderer: new PoolRenderer(keeper, PRIORITY.image),
    exportRenderer: new PoolRenderer(keeper, PRIORITY.export),
    gpuSessions,
    gpuRenderer: (session) => new PoolRenderer(keeper, PRIORITY.export, gpuSessions.get(session)),
  };
}

/** The whole engine, the same in every host. */
export function engineHandlers(context: JobContext): Handlers<EngineMethods> {
  const { keeper, platform } = context;
  return {
    async configure({ threads }) {
      if (threads !== undefined) keeper.setThreads(threads);
      keeper.start();
      return { threads: keeper.threads, cores: platform.cores, simd: 'wasm' in (await keeper.code) };
    },
    echo: (bytes) => bytes,
    ...previewJobs(context),
    ...fileJobs(),
    ...videoJobs(context),
    ...gpuJobs(context),
    ...createJobs(context),
    script: scriptJob(context),
    thumbnail: thumbnailJob(context),
    estimateStill: estimateJob(context),
    still: stillJob(context),
  };
}
