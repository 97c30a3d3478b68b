const REPORT_MILLISECONDS = 100;

/**
 * Counts work and reports its share now and then. Work goes on while one report is unanswered, and waits when the
 * next is due, which is how the app pauses a job.
 */
export function progressReporter(total: number, report: (share: number) => Promise<unknown>) {
  let done = 0;
  let lastTime = performance.now();
  let unanswered: Promise<unknown> | undefined;
  const share = (): number => Math.min(1, done / total);
  return {
    share,
    async add(work: number): Promise<void> {
      done += work;
      const isDue = (): boolean => performance.now() - lastTime >= REPORT_MILLISECONDS;
      if (!isDue()) return;
      await unanswered;
      if (!isDue()) return;
      lastTime = performance.now();
      unanswered = report(share());
      // A failure is raised when the next report is due.
      unanswered.catch(() => {});
    },
  };
}
