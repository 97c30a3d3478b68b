import {
  connect,
  HostLost,
  type AnswerMessage,
  type CallMessage,
  type Connection,
  type Engine,
  type EngineMethods,
  type Port,
} from '@/engine/protocol';

export interface EngineHost extends Port<CallMessage, AnswerMessage> {
  stop(): void;
}

export type StartHost = (onDeath: () => void) => EngineHost;

export interface SupervisedEngine extends Engine {
  /** Replaces a host that no longer answers, as one that the system killed in the background may not say so. */
  checkAlive(): Promise<void>;
}

const PING_MILLISECONDS = 10_000;

/** An engine that starts its host on the first call, and again on the first call after it dies. */
export function superviseEngine(startHost: StartHost): SupervisedEngine {
  let running: { connection: Connection<EngineMethods>; end(): void } | undefined;
  let threads: number | undefined;

  function start(): NonNullable<typeof running> {
    const end = (): void => {
      if (running !== started) return;
      running = undefined;
      host.stop();
      started.connection.close(new HostLost('The render engine stopped.'));
    };
    const host = startHost(end);
    const started = { connection: connect<EngineMethods>(host), end };
    // If this fails, so does the call that is about to follow it.
    started.connection.call('configure', { threads }).catch(() => {});
    return started;
  }

  return {
    call(method, request, options) {
      if (method === 'configure') threads = (request as EngineMethods['configure']['request']).threads ?? threads;
      running ??= start();
      return running.connection.call(method, request, options);
    },
    async checkAlive() {
      if (!running) return;
      const timer = setTimeout(running.end, PING_MILLISECONDS);
      await running.connection.call('configure', {}).catch(running.end);
      clearTimeout(timer);
    },
  };
}
