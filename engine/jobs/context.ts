import type { Platform } from '../platform';
import type { PoolKeeper } from '../render/pool-keeper';
import type { Renderer } from '../renderer';

export interface JobContext {
  platform: Platform;
  keeper: PoolKeeper;
  /** For pictures that the user is waiting to see. */
  renderer: Renderer;
  /** For exports: it gives way to previews and to `renderer`. */
  exportRenderer: Renderer;
}
