import { getSystemErrorMap } from 'node:util';

/** One line on stderr. Text from a file cannot start another, or steer the terminal. */
export function notify(message: string): void {
  process.stderr.write(`${process.stderr.isTTY ? '\r\x1b[K' : ''}${message.replace(/\p{Cc}+/gu, ' ')}\n`);
}

const notes: string[] = [];

/** Held until the run has succeeded, so that a failure prints its cause and nothing else. */
export const noteForLater = (message: string): void => void notes.push(message);
export const printNotes = (): void => notes.splice(0).forEach(notify);

/** The system's own words for a failed file operation. */
export function reasonOf(error: unknown): string {
  const { errno, message } = error as NodeJS.ErrnoException;
  return getSystemErrorMap().get(errno ?? 0)?.[1] ?? message;
}

/** Rewrites one line on a terminal; elsewhere, writes a line for each tenth. */
export function progressPrinter(): (share: number) => void {
  const { isTTY } = process.stderr;
  const step = isTTY ? 1 : 10;
  let printed = 0;
  return (share) => {
    const percent = Math.floor((share * 100) / step) * step;
    if (percent <= printed) return;
    printed = percent;
    process.stderr.write(isTTY ? `\rRendering ${percent}%${percent === 100 ? '\n' : ''}` : `Rendering ${percent}%\n`);
  };
}
