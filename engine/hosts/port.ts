import type { Port } from '../protocol';

/** A worker, or a worker's way to its parent. */
export interface MessageTarget {
  postMessage(message: unknown, transfer: ArrayBuffer[]): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
}

/** The bare ArrayBuffers in a message. They move to the other side; typed arrays are copied. */
export function movedBuffers(value: unknown, found: ArrayBuffer[] = []): ArrayBuffer[] {
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return found;
  if ('byteLength' in value) found.push(value as ArrayBuffer);
  else for (const child of Object.values(value)) movedBuffers(child, found);
  return found;
}

export const portOf = <Sent, Received>(target: MessageTarget): Port<Sent, Received> => ({
  send: (message) => target.postMessage(message, movedBuffers(message)),
  listen: (receive) => target.addEventListener('message', ({ data }) => receive(data as Received)),
});
