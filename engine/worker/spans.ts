import { PARCEL_BYTES, type Parcel, type Rectangle, type Tiling } from './protocol';

/** A stretch of one row that lies in one tile. All are counted in bins. */
export interface Span {
  owner: number;
  /** Among the owner's own bins. */
  start: number;
  length: number;
  /** Within the area. */
  column: number;
  row: number;
}

export const countTiles = ({ width, height, tileShift }: Tiling): number =>
  Math.ceil((width * height) / 2 ** tileShift);

export function forEachSpan({ width, tileShift, owners }: Tiling, area: Rectangle, visit: (span: Span) => void): void {
  const tileBins = 1 << tileShift;
  for (let row = 0; row < area.height; row++) {
    for (let column = 0; column < area.width;) {
      const bin = (area.y + row) * width + area.x + column;
      const [tile, within] = [bin >> tileShift, bin & (tileBins - 1)];
      const length = Math.min(area.width - column, tileBins - within);
      visit({ owner: tile % owners, start: Math.floor(tile / owners) * tileBins + within, length, column, row });
      column += length;
    }
  }
}

/** Copies the bytes into as many parcels as they need, taking buffers from `spare` first. */
export function toParcels(bytes: Uint8Array, spare: ArrayBuffer[]): Parcel[] {
  const parcels: Parcel[] = [];
  for (let at = 0; at < bytes.length; at += PARCEL_BYTES) {
    const part = bytes.subarray(at, at + PARCEL_BYTES);
    const buffer = spare.pop() ?? new ArrayBuffer(PARCEL_BYTES);
    new Uint8Array(buffer).set(part);
    parcels.push({ buffer, length: part.length });
  }
  return parcels;
}

export const bytesOf = ({ buffer, length }: Parcel): Uint8Array => new Uint8Array(buffer, 0, length);
