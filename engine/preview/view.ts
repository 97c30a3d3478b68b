import type { Size } from '@/flame/camera';
import { LIMITS, type Fractal } from '@/flame/schema';
import { fromByteArray } from 'base64-js';
import { BLENDED, type Emptiness, type Picture, type PreviewFrame, type PreviewRequest } from '../protocol';
import { composite, emptinessOfAll, flatten } from '../render/composite';
import { encodePng } from '../render/encode';
import { PRIORITY, type Pool, type Team } from '../render/pool';
import { allLeaves, sceneOf, shownLeaves, type Leaf, type SceneNode } from '../render/scene';
import { Plates, type Plate } from './plates';

/** For all of a view's layers together: about 100 MB of histograms and pictures. */
const MOST_PIXELS = 5_000_000;
/** A draft through the phone's bridge is also compressed, encoded and decoded, so it is smaller. */
const DRAFT_PIXELS = { bytes: 150_000, strings: 70_000 };
const DRAFT_QUALITY = 10;
/** Each refining pass multiplies the samples so far, but adds no more than about a second's worth. */
const GROWTH = 4;
const MOST_SAMPLES_A_PASS = 2 ** 27;

function fitWithin({ width, height }: Size, pixels: number): Size {
  const scale = Math.min(1, Math.sqrt(pixels / (width * height)));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** What becomes one picture: a top-level layer, or all of them blended. */
interface Part {
  key: string;
  nodes: SceneNode[];
  leaves: Leaf[];
}

function partsOf(scene: SceneNode[], blended: boolean): Part[] {
  const part = (key: string, nodes: SceneNode[]): Part => ({ key, nodes, leaves: shownLeaves(nodes) });
  if (blended) return [part(BLENDED, scene)];
  return scene
    .filter(({ visible }) => visible)
    .map((node) => part(node.id, [{ ...node, opacity: 1, blend: 'normal' }]));
}

const blendingOf = (nodes: SceneNode[]): unknown[] =>
  nodes.map((node) => [node.visible, node.opacity, node.blend, 'children' in node && blendingOf(node.children)]);

interface Shown {
  version: string;
  quality: number;
  emptiness: Emptiness | null;
}

/** One live preview: its histograms, and what the app has been sent of them. */
export class View {
  private readonly plates = new Plates();
  private shown = new Map<string, Shown>();

  constructor(
    readonly pool: Pool,
    private readonly carriesBytes: boolean,
  ) {}

  /** `refining` ends the frames after the first; `signal` ends the first too. */
  async *frames(request: PreviewRequest, signal: AbortSignal, refining: AbortSignal): AsyncGenerator<PreviewFrame> {
    const { fractal, quality } = request;
    const scene = sceneOf(fractal);
    const parts = partsOf(scene, request.blended);
    const leaves = allLeaves(scene);
    const full = fitWithin(request, MOST_PIXELS / leaves.length);
    // A blended draft often redraws every layer, and then gives up some of its size and some of its quality.
    const draftShare = request.blended ? 1 / Math.sqrt(leaves.length) : 1;
    const draft = fitWithin(full, DRAFT_PIXELS[this.carriesBytes ? 'bytes' : 'strings'] * draftShare);
    this.plates.keepOnly(
      new Set(leaves.flatMap((leaf) => [full, draft].map((size) => this.plates.find(leaf, fractal, size)))),
    );
    this.shown = new Map([...this.shown].filter(([key]) => parts.some((part) => part.key === key)));

    const qualityAt = (size: Size, leaf: Leaf): number => this.plates.find(leaf, fractal, size)?.quality ?? 0;
    const isRefined = (part: Part): boolean => part.leaves.every((leaf) => qualityAt(full, leaf) >= DRAFT_QUALITY);
    const isCurrent = (part: Part): boolean =>
      this.shown.get(part.key)?.version === this.versionOf(part, fractal, full);
    const needsDraft = (part: Part): boolean =>
      !isRefined(part) || (request.draft && !this.carriesBytes && !isCurrent(part));
    const drafted = parts.filter(needsDraft);
    const draftLeaves = drafted.flatMap((part) => part.leaves);
    await this.reach(
      draftLeaves,
      fractal,
      draft,
      DRAFT_QUALITY / Math.sqrt(draftLeaves.length),
      PRIORITY.draft,
      signal,
    );
    yield await this.frame(parts, fractal, (part) => (drafted.includes(part) ? draft : full), PRIORITY.draft, signal);
    if (request.draft) return;

    const visible = parts.flatMap((part) => part.leaves);
    for (;;) {
      const least = Math.min(...visible.map((leaf) => qualityAt(full, leaf)));
      if (refining.aborted || (least >= quality && parts.every(isCurrent))) return;
      const most = least + MOST_SAMPLES_A_PASS / (full.width * full.height * visible.length);
      const next = Math.min(quality, Math.max(2 * DRAFT_QUALITY, Math.min(least * GROWTH, most)));
      await this.reach(visible, fractal, full, next, PRIORITY.refining, refining);
      // Through the bridge a change of tone shows on the draft, which should not be grainy then.
      if (!this.carriesBytes) await this.reach(visible, fractal, draft, next, PRIORITY.refining, refining);
      yield await this.frame(parts, fractal, () => full, PRIORITY.refining, refining);
    }
  }

  close(): void {
    this.plates.keepOnly(new Set());
  }

  /** The app may not have got the last frame. */
  forgetShown(): void {
    this.shown.clear();
  }

  private team(priority: number): Team {
    return { pool: this.pool, workers: this.pool.workers, priority };
  }

  private async reach(
    leaves: Leaf[],
    fractal: Fractal,
    size: Size,
    quality: number,
    priority: number,
    signal: AbortSignal,
  ): Promise<void> {
    for (const leaf of leaves) {
      signal.throwIfAborted();
      const plate = await this.plates.open(this.team(priority), leaf, fractal, size);
      await plate.reach(quality, fractal.render.seed, priority, signal);
    }
    signal.throwIfAborted();
  }

  private versionOf({ nodes, leaves }: Part, fractal: Fractal, size: Size): string {
    return JSON.stringify([
      blendingOf(nodes),
      leaves.map((leaf) => this.plates.find(leaf, fractal, size)?.version(fractal)),
    ]);
  }

  private async frame(
    parts: Part[],
    fractal: Fractal,
    sizeOf: (part: Part) => Size,
    priority: number,
    signal: AbortSignal,
  ): Promise<PreviewFrame> {
    const team = this.team(priority);
    const machine = await this.pool.machine;
    const pictures: Record<string, Picture> = {};
    const shown = new Map(this.shown);
    for (const part of parts) {
      const size = sizeOf(part);
      const version = this.versionOf(part, fractal, size);
      if (shown.get(part.key)?.version === version) continue;
      const plateOf = (leaf: Leaf): Plate => this.plates.find(leaf, fractal, size)!;
      const { pixels, emptiness } = await composite(part.nodes, {
        machine,
        sheet: () => new Uint8Array(4 * size.width * size.height),
        drawLeaf: (leaf) => plateOf(leaf).draw(team, fractal, signal),
      });
      pictures[part.key] = await this.pictureOf(team, size, pixels);
      shown.set(part.key, {
        version,
        emptiness,
        quality: Math.min(...part.leaves.map((leaf) => plateOf(leaf).quality)),
      });
    }
    this.shown = shown;
    const states = [...shown.values()];
    const quality = Math.min(...states.map((state) => state.quality), LIMITS.quality.max);
    return { pictures, quality, emptiness: emptinessOfAll(states.map((state) => state.emptiness)) };
  }

  private async pictureOf(team: Team, size: Size, rgba: Uint8Array): Promise<Picture> {
    if (this.carriesBytes) return { ...size, rgba };
    const pixels = rgba.slice();
    flatten(await this.pool.machine, pixels, 'transparent');
    return { ...size, pngBase64: fromByteArray(await encodePng(team, { ...size, pixels })) };
  }
}
