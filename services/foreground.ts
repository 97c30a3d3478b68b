import { AppState } from 'react-native';

/** iOS is also "inactive" under a permission prompt or the app switcher, where work may go on. */
export const isInForeground = (): boolean => AppState.currentState !== 'background';

/** Calls back whenever the app gains or loses the screen. Returns the function that stops it. */
export function onActiveChange(listener: (active: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

/** Resolves when the app next gains the screen, or when the signal aborts. */
export function untilReturn(signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const stopListening = onActiveChange((active) => active && end());
    function end(): void {
      stopListening();
      signal?.removeEventListener('abort', end);
      resolve();
    }
    signal?.addEventListener('abort', end);
  });
}

/** On a phone, file calls finish without ever yielding, so a long run of them must pause here. */
export const letScreenDraw = (): Promise<void> => new Promise((resume) => setTimeout(resume));
