import { HostLost, type Engine, type PreviewFrame, type PreviewRequest } from '@/engine/protocol';
import { newId } from '@/flame/defaults';

export type FeedRequest = Omit<PreviewRequest, 'view'>;

export interface FeedListener {
  onFrame(frame: PreviewFrame, request: FeedRequest): void;
  /** The newest request has reached its quality. */
  onFinished(): void;
  onError(error: unknown): void;
}

export interface PreviewFeed {
  /** The newest request replaces any that is still waiting. */
  show(request: FeedRequest): void;
  close(): void;
}

/** A finger that rests this long gets a refined picture without being lifted. */
const REST_MS = 160;
const MOST_HOST_LOSSES = 3;

/** Keeps one request at a time waiting for its first frame, so that a fast drag never builds up a queue. */
export function openPreviewFeed(engine: Engine, listener: FeedListener): PreviewFeed {
  const view = newId();
  const closing = new AbortController();
  let newest: FeedRequest;
  let sent: FeedRequest | undefined;
  let busy = false;
  let hostLosses = 0;
  let restTimer: ReturnType<typeof setTimeout> | undefined;

  function sendNewest(): void {
    if (busy || sent === newest || closing.signal.aborted) return;
    busy = true;
    sent = newest;
    void run(newest);
  }

  async function run(request: FeedRequest): Promise<void> {
    let released = false;
    const release = (): void => {
      if (!released) busy = false;
      released = true;
      sendNewest();
    };
    const onEvent = (frame: PreviewFrame): void => {
      // The engine starts on the next frame while this one is decoded.
      release();
      listener.onFrame(frame, request);
    };
    try {
      await engine.call('preview', { ...request, view }, { onEvent, signal: closing.signal });
      hostLosses = 0;
      if (request === newest) {
        if (request.draft) restTimer = setTimeout(show, REST_MS, { ...request, draft: false });
        else listener.onFinished();
      }
    } catch (error) {
      if (request === sent && !closing.signal.aborted) {
        if (error instanceof HostLost && ++hostLosses < MOST_HOST_LOSSES) newest = { ...newest };
        else listener.onError(error);
      }
    }
    release();
  }

  function show(request: FeedRequest): void {
    clearTimeout(restTimer);
    newest = request;
    sendNewest();
  }

  return {
    show,
    close() {
      clearTimeout(restTimer);
      closing.abort();
      // A host that is gone has already let go of the view.
      engine.call('closePreview', { view }).catch(() => {});
    },
  };
}
