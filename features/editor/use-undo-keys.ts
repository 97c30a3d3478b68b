/** Phones have no keyboard shortcuts. */
export function useUndoKeys(): void {}
