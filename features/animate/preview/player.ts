import { createStore } from 'zustand';
import { Cancelled, HostLost, type Engine, type PreviewDelivery, type PreviewOrder } from '@/engine/protocol';
import { clamp } from '@/flame/schema';
import type { FrameCache } from './frame-cache';

/** Sound that plays along. While it plays, it is the clock. */
export interface Sound {
  start(seconds: number): void;
  stop(): void;
  /** Undefined while it is silent, seeking or over. */
  time(): number | undefined;
}

export interface PlayerState {
  frame: number;
  playing: boolean;
  /** An image file. After an edit the last one stays until there is a new one. */
  picture?: Uint8Array;
  /** Shares of the cached stretch, from 0 to 1. */
  rough: number;
  sharp: number;
  error?: string;
}

const MOST_DRIFT_SECONDS = 0.04;
const LEAST_LEAD_SECONDS = 0.05;
const HOST_TRIES = 3;

/** Plays at true speed whatever has been drawn, and keeps the engine drawing the rest. */
export class Player {
  readonly state = createStore<PlayerState>(() => ({ frame: 0, playing: false, rough: 0, sharp: 0 }));
  private cache?: FrameCache;
  private sound?: Sound;
  private thrifty = false;
  private anchor = { time: 0, seconds: 0 };
  private ticker = 0;
  private idleWorkers: (() => void)[] = [];

  constructor(private readonly engine: Engine) {}

  /** Draws into this cache until the returned function is called. */
  draw(cache: FrameCache): () => void {
    const leaving = new AbortController();
    const rateChange = cache.animation.fps / (this.cache ?? cache).animation.fps;
    this.cache = cache;
    this.state.setState({ error: undefined, ...cache.coverage() });
    this.show(Math.round(this.state.getState().frame * rateChange));
    void this.feed(cache, leaving.signal);
    return () => {
      leaving.abort();
      this.wakeWorkers();
    };
  }

  setSound(sound?: Sound): void {
    this.sound = sound;
    if (this.state.getState().playing) this.startClock();
  }

  setThrifty(thrifty: boolean): void {
    this.thrifty = thrifty;
    this.wakeWorkers();
  }

  play(): void {
    const { frame, playing } = this.state.getState();
    if (playing) return;
    if (frame + 1 === this.cache?.frames) this.show(0);
    this.state.setState({ playing: true });
    this.startClock();
    this.tick();
  }

  pause(): void {
    cancelAnimationFrame(this.ticker);
    if (this.state.getState().playing) this.sound?.stop();
    this.state.setState({ playing: false });
    this.wakeWorkers();
  }

  seek(frame: number): void {
    this.pause();
    this.show(Math.round(frame));
  }

  private startClock(): void {
    const seconds = this.cache ? this.state.getState().frame / this.cache.animation.fps : 0;
    this.anchor = { time: performance.now(), seconds };
    this.sound?.start(seconds);
  }

  private tick(): void {
    this.ticker = requestAnimationFrame(() => this.tick());
    const time = performance.now();
    if (!this.cache) return void (this.anchor = { time, seconds: 0 });
    const { frames, animation } = this.cache;
    let seconds = this.anchor.seconds + (time - this.anchor.time) / 1000;
    const heard = this.sound?.time();
    if (heard !== undefined && Math.abs(heard - seconds) > MOST_DRIFT_SECONDS)
      this.anchor = { time, seconds: (seconds = heard) };
    const frame = Math.floor(seconds * animation.fps + 1e-6);
    if (frame >= frames && animation.mode === 'sequence') this.seek(frames - 1);
    else this.show(frame % frames);
  }

  private show(wanted: number): void {
    const before = this.state.getState();
    const frame = clamp(wanted, { min: 0, max: (this.cache?.frames ?? 1) - 1 });
    const picture = this.cache?.pictureAt(frame) ?? before.picture;
    if (frame !== before.frame || picture !== before.picture) this.state.setState({ frame, picture });
    if (frame !== before.frame && (!before.playing || this.cache?.movesWithPlayhead)) this.wakeWorkers();
  }

  private wakeWorkers(): void {
    this.idleWorkers.splice(0).forEach((wake) => wake());
  }

  private async feed(cache: FrameCache, leaving: AbortSignal, tries = HOST_TRIES): Promise<void> {
    const { animation } = cache;
    const orderedAt = new Map<number, number>();
    let latency = 0;
    let ended = false;

    const onEvent = async (delivery: PreviewDelivery | null): Promise<PreviewOrder> => {
      if (delivery) {
        latency = (performance.now() - (orderedAt.get(delivery.order.frame) ?? performance.now())) / 1000;
        orderedAt.delete(delivery.order.frame);
        cache.receive(delivery, this.state.getState().frame);
        this.state.setState(cache.coverage());
        this.show(this.state.getState().frame);
      }
      while (!ended && !leaving.aborted) {
        const { frame, playing } = this.state.getState();
        const lead = playing ? (LEAST_LEAD_SECONDS + latency) * animation.fps : 0;
        const order = cache.nextOrder({ frame, lead, thrifty: this.thrifty });
        if (order) {
          orderedAt.set(order.frame, performance.now());
          return order;
        }
        await new Promise<void>((wake) => this.idleWorkers.push(wake));
      }
      throw new Cancelled();
    };

    try {
      cache.forgetOrders();
      await this.engine.call('previewAnimation', { animation }, { signal: leaving, onEvent });
    } catch (error) {
      ended = true;
      if (leaving.aborted) return;
      if (error instanceof HostLost && tries > 1) return this.feed(cache, leaving, tries - 1);
      this.state.setState({ error: (error as Error).message });
    }
  }
}

/** Calls back with the picture that is showing, and then with each new one. Returns the function that stops it. */
export function onPicture({ state }: Player, show: (file: Uint8Array) => unknown): () => void {
  const { picture } = state.getState();
  if (picture) show(picture);
  return state.subscribe((now, before) => now.picture && now.picture !== before.picture && show(now.picture));
}
