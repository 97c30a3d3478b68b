import { Refusal } from '@/flame/refusal';

/** One call: its request, its result, and the events that it may send on the way, each of which gets a reply. */
export interface Method<Request, Result, Event = never, Reply = void> {
  request: Request;
  result: Result;
  event: Event;
  reply: Reply;
}

type AnyMethod = Method<unknown, unknown, unknown, unknown>;
type MethodTable<Methods> = Record<keyof Methods, AnyMethod>;

export type CallMessage =
  | { type: 'call'; id: number; method: string; request: unknown }
  | { type: 'cancel'; id: number }
  | { type: 'reply'; id: number; eventId: number; reply: unknown };

export type AnswerMessage =
  | { type: 'event'; id: number; eventId: number; event: unknown }
  | { type: 'result'; id: number; result: unknown }
  | { type: 'error'; id: number; name: string; message: string };

export interface Port<Sent, Received> {
  send(message: Sent): void;
  listen(receive: (message: Received) => void): void;
}

export interface CallOptions<M extends AnyMethod> {
  /** The job waits for the reply, so a slow or paused listener holds it back. Throwing fails the call. */
  onEvent?(event: M['event']): M['reply'] | Promise<M['reply']>;
  signal?: AbortSignal;
}

export interface CallContext<M extends AnyMethod> {
  emit(event: M['event']): Promise<M['reply']>;
  signal: AbortSignal;
}

export type Handlers<Methods extends MethodTable<Methods>> = {
  [Name in keyof Methods]: (
    request: Methods[Name]['request'],
    context: CallContext<Methods[Name]>,
  ) => Methods[Name]['result'] | Promise<Methods[Name]['result']>;
};

export interface Client<Methods extends MethodTable<Methods>> {
  call<Name extends keyof Methods & string>(
    method: Name,
    request: Methods[Name]['request'],
    options?: CallOptions<Methods[Name]>,
  ): Promise<Methods[Name]['result']>;
}

/** A call whose signal was aborted. */
export class Cancelled extends Error {
  override name = 'Cancelled';
}

/** The other side died. The call itself was sound, and may be made again. */
export class HostLost extends Error {
  override name = 'HostLost';
}

const ERROR_CLASSES: Record<string, new (message: string) => Error> = { Refusal, Cancelled, HostLost };

interface PendingCall {
  onEvent?(event: unknown): unknown;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

export interface Connection<Methods extends MethodTable<Methods>> extends Client<Methods> {
  /** Fails every call, now and later, with this error. */
  close(error: Error): void;
}

export function connect<Methods extends MethodTable<Methods>>(
  port: Port<CallMessage, AnswerMessage>,
): Connection<Methods> {
  const pending = new Map<number, PendingCall>();
  let lastId = 0;
  let closedWith: Error | undefined;

  function abandon(id: number, error: unknown): void {
    if (!pending.has(id)) return;
    pending.get(id)?.reject(error);
    port.send({ type: 'cancel', id });
  }

  port.listen(async (message) => {
    const { id } = message;
    const call = pending.get(id);
    if (!call) return;
    if (message.type === 'result') return call.resolve(message.result);
    if (message.type === 'error') return call.reject(new (ERROR_CLASSES[message.name] ?? Error)(message.message));
    try {
      const reply = await call.onEvent?.(message.event);
      if (pending.has(id)) port.send({ type: 'reply', id, eventId: message.eventId, reply });
    } catch (error) {
      abandon(id, error);
    }
  });

  return {
    call(method, request, { onEvent, signal } = {}) {
      if (closedWith) return Promise.reject(closedWith);
      if (signal?.aborted) return Promise.reject(new Cancelled());
      const id = ++lastId;
      const cancel = (): void => abandon(id, new Cancelled());
      return new Promise((resolve, reject) => {
        const settle = (finish: (value: unknown) => void) => (value: unknown) => {
          pending.delete(id);
          signal?.removeEventListener('abort', cancel);
          finish(value);
        };
        pending.set(id, { onEvent, resolve: settle(resolve), reject: settle(reject) });
        signal?.addEventListener('abort', cancel);
        port.send({ type: 'call', id, method, request });
      });
    },
    close(error) {
      closedWith = error;
      for (const call of [...pending.values()]) call.reject(error);
    },
  };
}

interface RunningCall {
  controller: AbortController;
  awaitedReplies: Map<number, { resolve(reply: unknown): void; reject(error: unknown): void }>;
}

export function serve<Methods extends MethodTable<Methods>>(
  port: Port<AnswerMessage, CallMessage>,
  handlers: Handlers<Methods>,
): void {
  const running = new Map<number, RunningCall>();
  let lastEventId = 0;

  async function run(id: number, method: string, request: unknown): Promise<void> {
    const call: RunningCall = { controller: new AbortController(), awaitedReplies: new Map() };
    const { signal } = call.controller;
    const emit = (event: unknown): Promise<unknown> =>
      new Promise((resolve, reject) => {
        signal.throwIfAborted();
        call.awaitedReplies.set(++lastEventId, { resolve, reject });
        port.send({ type: 'event', id, eventId: lastEventId, event });
      });
    running.set(id, call);
    try {
      port.send({ type: 'result', id, result: await handlers[method as keyof Methods](request, { emit, signal }) });
    } catch (error) {
      const { name, message } = error as Error;
      port.send({ type: 'error', id, name, message: message ?? String(error) });
    } finally {
      running.delete(id);
    }
  }

  port.listen((message) => {
    if (message.type === 'call') return void run(message.id, message.method, message.request);
    const call = running.get(message.id);
    if (message.type === 'reply') {
      call?.awaitedReplies.get(message.eventId)?.resolve(message.reply);
      call?.awaitedReplies.delete(message.eventId);
    } else if (call) {
      call.controller.abort(new Cancelled());
      call.awaitedReplies.forEach(({ reject }) => reject(new Cancelled()));
    }
  });
}
