import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { onActiveChange } from './foreground';

/** Keeps the screen on until `work` ends. Where that is refused, as in a battery saver, the work still goes on. */
export async function keepingAwake<Result>(tag: string, work: () => Promise<Result>): Promise<Result> {
  const activate = () => activateKeepAwakeAsync(tag).catch(() => {});
  // A browser drops the lock whenever the page is hidden.
  const stopRenewing = onActiveChange((active) => active && void activate());
  await activate();
  try {
    return await work();
  } finally {
    stopRenewing();
    await deactivateKeepAwake(tag).catch(() => {});
  }
}
