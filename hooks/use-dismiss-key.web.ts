import { useEffect, useEffectEvent } from 'react';

const listeners: unknown[] = [];

export function useDismissKey(onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => {
      if (event.key === 'Escape' && listeners.at(-1) === listener) dismiss();
    };
    listeners.push(listener);
    // Text inputs stop their key events from bubbling.
    document.addEventListener('keydown', listener, { capture: true });
    return () => {
      listeners.splice(listeners.indexOf(listener), 1);
      document.removeEventListener('keydown', listener, { capture: true });
    };
  }, []);
}
