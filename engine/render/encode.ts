import type { Size } from '@/flame/camera';
import { concatBytes } from '../bytes';
import type { PngBand } from '../png/band';
import { PngWriter } from '../png/writer';
import { PARCEL_BYTES } from '../worker/protocol';
import { toParcels } from '../worker/spans';
import { CALLS_IN_FLIGHT, type Team } from './pool';

const SMALLEST_BAND_BYTES = 2 ** 16;

/** Compresses rows of RGBA on the team, and yields the bands in order. */
export async function* encodeBands(
  team: Team,
  pixels: Uint8Array,
  width: number,
  hasAlpha: boolean,
): AsyncGenerator<PngBand> {
  const { pool, workers, priority } = team;
  const wantedBytes = Math.min(PARCEL_BYTES, Math.max(SMALLEST_BAND_BYTES, pixels.length / workers.length));
  const bandBytes = 4 * width * Math.floor(wantedBytes / (4 * width));
  const underWay: Promise<PngBand>[] = [];
  for (let index = 0; index * bandBytes < pixels.length; index++) {
    const [parcel] = toParcels(pixels.subarray(index * bandBytes, (index + 1) * bandBytes), pool.takeSpare(1));
    const band = workers[index % workers.length]
      .call(priority, 'encode', { pixels: parcel, width, hasAlpha })
      .then((result) => {
        pool.giveBack(result.spare);
        return result.band;
      });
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
