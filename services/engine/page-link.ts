import { PAGE_READY, StringBridge, type AnswerMessage, type CallMessage } from '@/engine/protocol';
import type { EngineHost } from './supervisor';

/** The app's end of the phone bridge, for one loading of the engine page. */
export class PageLink implements EngineHost {
  private readonly bridge = new StringBridge<CallMessage, AnswerMessage>((text) => this.post(text));
  /** What was sent before the page was ready. */
  private held: string[] | undefined = [];

  constructor(
    private readonly postToPage: (text: string) => void,
    readonly onDeath: () => void,
    readonly stop: () => void,
  ) {}

  send(message: CallMessage): void {
    this.bridge.send(message);
  }

  listen(receive: (message: AnswerMessage) => void): void {
    this.bridge.listen(receive);
  }

  /** Takes each string that the page posts. */
  receive(text: string): void {
    if (text !== PAGE_READY) return this.bridge.receive(text);
    // A page that is ready for the second time was reloaded, and has forgotten every job.
    if (!this.held) return this.onDeath();
    this.held.forEach((waiting) => this.postToPage(waiting));
    this.held = undefined;
  }

  private post(text: string): void {
    if (this.held) this.held.push(text);
    else this.postToPage(text);
  }
}
