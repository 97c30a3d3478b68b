let read = (): number => Date.now();

/** The time that the trial goes by. */
export const clock = {
  now: (): number => read(),
  /** For tests. */
  inject(source: () => number): void {
    read = source;
  },
};
