import type { Size } from '@/flame/camera';
import { concatBytes } from '../bytes';
import type { PngBand } from '../png/band';
import { PngWriter } from '../png/writer';
import { CALLS_IN_FLIGHT, type Team } from './pool';

const LARGEST_BAND_BYTES = 2 ** 19;
const SMALLEST_BAND_BYTES = 2 ** 16;

/** Compresses rows of RGBA on the team, and yields the bands in order. */
export async function* encodeBands(
  team: Team,
  pixels: Uint8Array,
  width: number,
  hasAlpha: boolean,
): AsyncGenerator<PngBand> {
  const { workers, priority } = team;
  const wantedBytes = Math.min(LARGEST_BAND_BYTES, Math.max(SMALLEST_BAND_BYTES, pixels.length / workers.length));
  const bandBytes = 4 * width * Math.ceil(wantedBytes / (4 * width));
  const underWay: Promise<PngBand>[] = [];
  for (let index = 0; index * bandBytes < pixels.length; index++) {
    const { buffer } = pixels.slice(index * bandBytes, (index + 1) * bandBytes);
    const band = workers[index % workers.length].call(priority, 'encode', { pixels: buffer, width, hasAlpha });
    // A failure is raised when the band's turn comes.
    band.catch(() => {});
    underWay.push(band);
    if (underWay.length === workers.length * CALLS_IN_FLIGHT) yield await underWay.shift()!;
  }
  for (const band of underWay) yield await band;
}

function isOpaque(pixels: Uint8Array): boolean {
  for (let alpha = 3; alpha < pixels.length; alpha += 4) if (pixels[alpha] !== 255) return false;
  return true;
}

export async function encodePng(team: Team, image: Size & { pixels: Uint8Array }): Promise<Uint8Array> {
  const hasAlpha = !isOpaque(image.pixels);
  const writer = new PngWriter();
  const parts = [writer.start(image, hasAlpha)];
  for await (const band of encodeBands(team, image.pixels, image.width, hasAlpha)) parts.push(writer.add(band));
  return concatBytes([...parts, writer.end()]);
}
