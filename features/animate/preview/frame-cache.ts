import type { PreviewDelivery, PreviewOrder } from '@/engine/protocol';
import { frameCount, hasTransparency, shownAt, type Curve } from '@/flame/animation';
import { LIMITS, type Animation } from '@/flame/schema';

type Finish = PreviewOrder['finish'];

const MOST_FPS = 30;
/** All of any basic animation is kept; of a longer sequence, this much from the playhead on. */
const WINDOW_SECONDS = LIMITS.basicSeconds.max;
const BUDGET_BYTES = 48 * 2 ** 20;
const BYTES_PER_PIXEL = { jpeg: 0.2, png: 1.6 };

/** Rough frames keep up with playback, sharp ones replace them, and the final one is for the frame at rest. */
const FINISHES: Record<Finish, { pixels: number; quality: number }> = {
  rough: { pixels: 176 ** 2, quality: 5 },
  sharp: { pixels: 540 ** 2, quality: 16 },
  final: { pixels: 900 ** 2, quality: 60 },
};

export interface Playhead {
  frame: number;
  /** Frames that will have played by the time that an order is filled. 0 while paused. */
  lead: number;
  /** Whether to draw no more than playback needs. */
  thrifty: boolean;
}

/** The preview's compressed frames, and which to draw next. */
export class FrameCache {
  readonly frames: number;
  private readonly stride: number;
  private readonly slots: number;
  private readonly window: number;
  private readonly mostPixels: number;
  private readonly kept = new Map<number, PreviewDelivery>();
  private readonly pending = new Set<PreviewOrder>();
  private final?: PreviewDelivery;

  constructor(
    readonly animation: Animation,
    private readonly curve: Curve,
    private readonly displayPixels: number,
  ) {
    this.frames = frameCount(animation);
    this.stride = Math.ceil(animation.fps / MOST_FPS);
    this.slots = Math.ceil(this.frames / this.stride);
    this.window = Math.min(this.slots, (WINDOW_SECONDS * animation.fps) / this.stride);
    const format = animation.output === 'frames' && hasTransparency(animation) ? 'png' : 'jpeg';
    this.mostPixels = BUDGET_BYTES / this.window / BYTES_PER_PIXEL[format];
  }

  get movesWithPlayhead(): boolean {
    return this.window < this.slots;
  }

  /** The frame's own picture, or else the nearest in the second before it. */
  pictureAt(frame: number): Uint8Array | undefined {
    if (this.final?.order.frame === frame) return this.final.file;
    for (let back = 0, slot = this.slotOf(frame); back < MOST_FPS && back <= slot; back++) {
      const delivery = this.kept.get(slot - back);
      if (delivery) return delivery.file;
    }
  }

  /** How much of the window has a picture, and how much a sharp one. */
  coverage(): { rough: number; sharp: number } {
    const sharp = [...this.kept.values()].filter(({ order }) => order.finish === 'sharp').length;
    return { rough: Math.min(1, this.kept.size / this.window), sharp: Math.min(1, sharp / this.window) };
  }

  /** Undefined while there is nothing to draw. Starting ahead of the playhead skips what would come too late. */
  nextOrder({ frame, lead, thrifty }: Playhead): PreviewOrder | undefined {
    const here = this.slotOf(frame);
    const isDrawingFinal = [...this.pending].some(({ finish }) => finish === 'final');
    if (!thrifty && lead === 0 && this.kept.has(here) && this.final?.order.frame !== frame && !isDrawingFinal) {
      return this.order(frame, 'final');
    }
    const ahead = this.kept.size > 0 ? Math.ceil(lead / this.stride) : 0;
    const underWay = new Set([...this.pending].map((order) => this.slotOf(order.frame)));
    for (const finish of thrifty ? (['rough'] as const) : (['rough', 'sharp'] as const)) {
      for (let step = 0; step < this.window; step++) {
        const slot = (here + ((ahead + step) % this.window)) % this.slots;
        const have = this.kept.get(slot)?.order.finish;
        if (!underWay.has(slot) && have !== finish && have !== 'sharp') return this.order(slot * this.stride, finish);
      }
    }
  }

  receive(delivery: PreviewDelivery, playhead: number): void {
    const { frame, finish } = delivery.order;
    for (const order of this.pending) if (order.frame === frame && order.finish === finish) this.pending.delete(order);
    if (finish === 'final') this.final = delivery;
    else this.kept.set(this.slotOf(frame), delivery);
    if (this.kept.size <= this.window + MOST_FPS) return;
    const first = this.slotOf(playhead);
    for (const slot of this.kept.keys()) {
      if ((slot - first + this.slots) % this.slots >= this.window) this.kept.delete(slot);
    }
  }

  /** For when the engine will not deliver what it was asked for. */
  forgetOrders(): void {
    this.pending.clear();
  }

  private slotOf(frame: number): number {
    return Math.floor(frame / this.stride);
  }

  private order(frame: number, finish: Finish): PreviewOrder {
    const { animation } = this;
    const wanted = Math.min(FINISHES[finish].pixels, this.displayPixels);
    const pixels = finish === 'final' ? wanted : Math.min(wanted, this.mostPixels);
    const scale = Math.min(1, Math.sqrt(pixels / (animation.width * animation.height)));
    const side = (full: number): number => Math.max(LIMITS.pixels.min, Math.round(full * scale));
    const order = {
      ...{ frame, finish, width: side(animation.width), height: side(animation.height) },
      level: this.curve(shownAt(animation, frame).frame),
      quality: Math.min(animation.quality, FINISHES[finish].quality),
    };
    this.pending.add(order);
    return order;
  }
}
