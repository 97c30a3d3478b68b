import type { Platform } from '../platform';
import type { ChooseSource } from '../render/histogram';
import type { PoolKeeper } from '../render/pool-keeper';
import type { Renderer } from '../renderer';

export interface JobContext {
  platform: Platform;
  keeper: PoolKeeper;
  /** For pictures that the user is waiting to see. */
  renderer: Renderer;
  /** For exports: it gives way to previews and to `renderer`. */
  exportRenderer: Renderer;
  /** The sessions that the app holds open. */
  gpuSessions: Map<string, ChooseSource>;
  /** As `exportRenderer`, on a session's GPUs. */
  gpuRenderer(session: string): Renderer;
}
