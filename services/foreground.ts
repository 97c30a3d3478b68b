import { AppState } from 'react-native';

/** iOS is also "inactive" under a permission prompt or the app switcher, where work may go on. */
export const isInForeground = (): boolean => AppState.currentState !== 'background';

/** Calls back whenever the app gains or loses the screen. Returns the function that stops it. */
export function onActiveChange(listener: (active: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
