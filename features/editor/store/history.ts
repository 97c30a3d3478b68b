const UNDO_STEPS = 100;

export interface History<State> {
  past: readonly State[];
  present: State;
  /** The next step to redo comes first. */
  future: readonly State[];
}

export const startHistory = <State>(present: State): History<State> => ({ past: [], present, future: [] });

export function withStep<State>({ past, present }: History<State>, next: State): History<State> {
  return { past: [...past, present].slice(-UNDO_STEPS), present: next, future: [] };
}

export function undone<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  if (past.length === 0) return history;
  return { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redone<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  if (future.length === 0) return history;
  return { past: [...past, present], present: future[0], future: future.slice(1) };
}
