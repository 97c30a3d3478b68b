import { SCRIPT_LIMITS, type ScriptFailure } from '../protocol/script';

export const SCRIPT_FILE = 'script.js';

export const OUT_OF_TIME: ScriptFailure = { message: `The script was stopped after ${SCRIPT_LIMITS.seconds} seconds.` };
const OUT_OF_MEMORY: ScriptFailure = {
  message: `The script was stopped for using more than ${SCRIPT_LIMITS.megabytes} MB of memory.`,
};
export const TOO_DEEP = 'Calls or brackets are nested too deeply.';

export const shortened = (text: string): string =>
  text.length > SCRIPT_LIMITS.lineLength ? `${text.slice(0, SCRIPT_LIMITS.lineLength - 1)}…` : text;

/** From what a script threw, as QuickJS dumps it. */
export function failureFrom(thrown: unknown): ScriptFailure {
  // With no memory left for an error, QuickJS throws null or an error that says nothing.
  if (thrown === null || thrown === '') return OUT_OF_MEMORY;
  const { name, message, stack } = Object(thrown) as Record<string, unknown>;
  if (typeof message !== 'string') return { message: shortened(`The script threw ${JSON.stringify(thrown)}.`) };
  if (name === 'InternalError' && /^(out of memory|string too long|)$/.test(message)) return OUT_OF_MEMORY;
  const line = String(stack).split(`${SCRIPT_FILE}:`)[1];
  const text =
    message === 'stack overflow'
      ? TOO_DEEP
      : (name === 'Error' || name === 'Refusal') && message
        ? message
        : `${name}: ${message}`;
  return { ...(line && { line: parseInt(line, 10) }), message: shortened(text) };
}
