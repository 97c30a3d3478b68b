import { useFocusEffect } from '@react-navigation/native';
import { redo, undo } from './store';

function handleKey(event: KeyboardEvent): void {
  // A text field has an undo of its own, and a dialog hides what would change.
  const isElsewhere = (event.target as Element).closest('input, textarea') || document.querySelector('[aria-modal]');
  const key = event.key.toLowerCase();
  if (isElsewhere || !(event.ctrlKey || event.metaKey) || event.altKey || (key !== 'z' && key !== 'y')) return;
  event.preventDefault();
  if (key === 'y' || event.shiftKey) redo();
  else undo();
}

function listen(): () => void {
  document.addEventListener('keydown', handleKey);
  return () => document.removeEventListener('keydown', handleKey);
}

/** Ctrl or Cmd with Z undoes; with Shift and Z, or with Y, it redoes. */
export const useUndoKeys = (): void => useFocusEffect(listen);
