import type { Emptiness } from '../protocol';
import { gutterOf } from '../worker/filters';
import type { Rectangle, Tone } from '../worker/protocol';
import { bytesOf } from '../worker/spans';
import { middleOf, type Histogram } from './histogram';
import { CALLS_IN_FLIGHT, type Team } from './pool';
import { binsPerArea, type Strip } from './strip';

/** A block's working memory then stays within a few megabytes, and its pixels within one parcel. */
const BLOCK_BINS = 288;
/** However often walkers are lost, flam3 counts every fifth try. */
const LEAST_SOUND_SHARE = 0.2;
const MOST_PIXELS_OF_A_POINT = 16;

/** Premultiplied RGBA for a strip. */
export interface Drawing {
  pixels: Uint8Array;
  emptiness: Emptiness | null;
}

function blocksOf({ picture, height, filters }: Strip, workers: number): Rectangle[] {
  const side = BLOCK_BINS / filters.supersample;
  const columns = Math.ceil(picture.width / side);
  const rows = Math.max(Math.ceil(height / side), Math.min(Math.ceil(workers / columns), Math.ceil(height / 64)));
  const [blockWidth, blockHeight] = [Math.ceil(picture.width / columns), Math.ceil(height / rows)];
  const blocks: Rectangle[] = [];
  for (let y = 0; y < height; y += blockHeight) {
    for (let x = 0; x < picture.width; x += blockWidth) {
      blocks.push({ x, y, width: Math.min(blockWidth, picture.width - x), height: Math.min(blockHeight, height - y) });
    }
  }
  return blocks;
}

function emptinessOf({ counts, shots }: Histogram, lit: number): Emptiness | null {
  if (counts.plotted > 0) return lit === 0 ? 'dark' : lit <= MOST_PIXELS_OF_A_POINT ? 'point' : null;
  if (middleOf(shots).leaf.transforms.every(({ opacity }) => opacity === 0)) return 'hidden';
  return counts.lost > counts.samples / 2 ? 'diverges' : 'outside';
}

/** Draws a histogram block by block on the team, into `pixels`. */
export async function develop(
  team: Team,
  histogram: Histogram,
  tone: Tone,
  signal: AbortSignal,
  pixels: Uint8Array,
): Promise<Drawing> {
  const { pool, workers, priority } = team;
  const { strip, tiling, counts } = histogram;
  const { filters, picture } = strip;
  const [{ supersample }, gutter] = [filters, gutterOf(filters)];
  const soundSamples = Math.max(counts.samples - counts.lost, counts.samples * LEAST_SOUND_SHARE, 1);
  const exposure = binsPerArea(middleOf(histogram.shots), strip) / soundSamples;
  const blocks = blocksOf(strip, workers.length);
  const stride = Math.ceil((blocks[0].width * supersample + 2 * gutter) / 4) * 4;
  let lit = 0;

  async function takeBlocks(worker: Team['workers'][number]): Promise<void> {
    for (let block = blocks.shift(); block && !signal.aborted; block = blocks.shift()) {
      const { x, y, width, height } = block;
      const [binsWide, binsHigh] = [width * supersample + 2 * gutter, height * supersample + 2 * gutter];
      const area = { x: x * supersample, y: y * supersample, width: binsWide, height: binsHigh };
      const pieces = await histogram.read(area, priority);
      const result = await worker.call(priority, 'develop', { tiling, area, pieces, stride, filters, tone, exposure });
      const rows = bytesOf(result.pixels);
      for (let row = 0; row < height; row++) {
        pixels.set(rows.subarray(4 * row * width, 4 * (row + 1) * width), 4 * ((y + row) * picture.width + x));
      }
      pool.giveBack([result.pixels.buffer, ...result.spare]);
      lit += result.lit;
    }
  }

  await Promise.all(Array.from({ length: CALLS_IN_FLIGHT }, () => workers.map(takeBlocks)).flat());
  signal.throwIfAborted();
  return { pixels, emptiness: emptinessOf(histogram, lit) };
}
