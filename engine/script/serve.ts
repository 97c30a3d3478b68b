import { serve, type AnswerMessage, type CallMessage, type Port } from '../protocol/channel';
import type { ScriptMethods } from '../protocol/script';
import { runInSandbox } from './sandbox';

/** A running script cannot wait for replies, so its lines are sent without. */
export const serveScripts = (port: Port<AnswerMessage, CallMessage>): void =>
  serve<ScriptMethods>(port, { script: (request, { emit }) => runInSandbox(request, (line) => void emit(line)) });
