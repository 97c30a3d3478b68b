import type { Size } from '@/flame/camera';
import type { Fractal } from '@/flame/schema';
import { openCpuHistogram } from '../render/cpu-histogram';
import { develop, type Drawing } from '../render/develop';
import type { Histogram } from '../render/histogram';
import type { Team } from '../render/pool';
import type { Leaf } from '../render/scene';
import { filtersOf, toneOf, wholeStrip, type Strip } from '../render/strip';

/** Supersampling would cost a preview four times the memory and the finishing, for little that a screen shows. */
const stripOf = ({ render }: Fractal, size: Size): Strip => wholeStrip(size, { ...filtersOf(render), supersample: 1 });

/** One leaf's histogram at one size, and the last picture made from it. */
export class Plate {
  private passes = 0;
  private drawn?: { version: string; drawing: Drawing };

  constructor(
    private readonly id: number,
    private readonly histogram: Histogram,
  ) {}

  private get area(): number {
    const { width, height } = this.histogram.strip.picture;
    return width * height;
  }

  get quality(): number {
    return this.histogram.counts.samples / this.area;
  }

  /** Changes whenever `draw` would give another picture. */
  version({ render }: Fractal): string {
    return JSON.stringify([this.id, this.histogram.counts.samples, toneOf(render)]);
  }

  async reach(quality: number, seed: number, priority: number, signal: AbortSignal): Promise<void> {
    if (quality <= this.quality) return;
    const samples = (quality - this.quality) * this.area;
    await this.histogram.accumulate({ samples, seeds: [seed, this.passes++], signal }, priority);
  }

  async draw(team: Team, fractal: Fractal, signal: AbortSignal): Promise<Drawing> {
    const version = this.version(fractal);
    if (this.drawn?.version !== version) {
      const pixels = new Uint8Array(4 * this.area);
      this.drawn = { version, drawing: await develop(team, this.histogram, toneOf(fractal.render), signal, pixels) };
    }
    return this.drawn.drawing;
  }

  close(): void {
    this.histogram.close();
  }
}

/** A view's plates, found by everything that decides where a leaf's points land. */
export class Plates {
  private readonly plates = new Map<string, Plate>();
  private readonly leafKeys = new WeakMap<Leaf, string>();
  private lastId = 0;

  private keyOf(leaf: Leaf, fractal: Fractal, size: Size): string {
    const leafKey = this.leafKeys.get(leaf) ?? JSON.stringify([leaf, fractal.camera, fractal.render.seed]);
    this.leafKeys.set(leaf, leafKey);
    return JSON.stringify(stripOf(fractal, size)) + leafKey;
  }

  find(leaf: Leaf, fractal: Fractal, size: Size): Plate | undefined {
    return this.plates.get(this.keyOf(leaf, fractal, size));
  }

  async open(team: Team, leaf: Leaf, fractal: Fractal, size: Size): Promise<Plate> {
    const known = this.find(leaf, fractal, size);
    if (known) return known;
    const histogram = await openCpuHistogram(team, stripOf(fractal, size), [{ leaf, camera: fractal.camera }]);
    const plate = new Plate(++this.lastId, histogram);
    this.plates.set(this.keyOf(leaf, fractal, size), plate);
    return plate;
  }

  keepOnly(wanted: Set<Plate | undefined>): void {
    for (const [key, plate] of this.plates) {
      if (wanted.has(plate)) continue;
      plate.close();
      this.plates.delete(key);
    }
  }
}
