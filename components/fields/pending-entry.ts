let finish: (() => void) | undefined;

/** On phones, tapping a button leaves the focus where it is, so a field says here how to commit what it holds. */
export function startTyping(finishEntry: () => void): void {
  finish = finishEntry;
}

export function finishTyping(): void {
  const pending = finish;
  finish = undefined;
  pending?.();
}
