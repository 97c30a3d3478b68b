import { fromByteArray, toByteArray } from 'base64-js';
import type { Port } from './channel';

/** The engine's bundles by name, its JavaScript kernels, and its WebAssembly kernels in base64. */
export type EngineSources = Record<string, string>;

/** The first thing that the phone's page says. */
export const PAGE_READY = 'ready';

const PIECE_LENGTH = 768 * 1024;
/** The first character of each string. */
const MARK = { more: '+', last: '.', received: '!' };

const BYTES_KEY = '$bytes';
const encode = (message: unknown): string =>
  JSON.stringify(message, (_, value) =>
    ArrayBuffer.isView(value) ? { [BYTES_KEY]: fromByteArray(value as Uint8Array) } : value,
  );
const decode = (text: string): unknown =>
  JSON.parse(text, (_, value) => (typeof value?.[BYTES_KEY] === 'string' ? toByteArray(value[BYTES_KEY]) : value));

const startsSurrogatePair = (text: string, index: number): boolean => (text.charCodeAt(index) & 0xfc00) === 0xd800;

/** Either end of a channel that carries only strings. A long message goes in pieces, each awaiting its receipt. */
export class StringBridge<Sent, Received> implements Port<Sent, Received> {
  private readonly outgoing: string[] = [];
  private awaitsReceipt = false;
  private incoming = '';
  private deliver?: (message: Received) => void;

  constructor(private readonly post: (text: string) => void) {}

  send(message: Sent): void {
    const text = encode(message);
    for (let start = 0, end; start < text.length; start = end) {
      end = start + PIECE_LENGTH;
      if (startsSurrogatePair(text, end - 1)) end--;
      this.outgoing.push((end < text.length ? MARK.more : MARK.last) + text.slice(start, end));
    }
    this.flush();
  }

  listen(deliver: (message: Received) => void): void {
    this.deliver = deliver;
  }

  /** Takes each string that the other end posts. */
  receive(text: string): void {
    if (text === MARK.received) {
      this.awaitsReceipt = false;
      return this.flush();
    }
    this.incoming += text.slice(1);
    if (text[0] === MARK.more) return this.post(MARK.received);
    const whole = this.incoming;
    this.incoming = '';
    this.deliver?.(decode(whole) as Received);
  }

  private flush(): void {
    while (!this.awaitsReceipt && this.outgoing.length > 0) {
      const piece = this.outgoing.shift()!;
      this.awaitsReceipt = piece[0] === MARK.more;
      this.post(piece);
    }
  }
}
