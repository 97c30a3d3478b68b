import { BIN_BYTES, COLOR_BITS, HIT_UNIT, PAGE, TILE_PAGES } from '../kernels/layout';
import type { Machine } from '../machine';
import type { Parcel, Rectangle, Tiling } from './protocol';
import { countTiles, forEachSpan, toParcels } from './spans';

const TOP_BIT_IN_HITS = 2 ** 31 / HIT_UNIT;

/**
 * One worker's tiles of a histogram. Sums are integers, so they are exact and the order of hits does not matter.
 * A sum that reaches its top bit hands that bit to `carries`.
 */
export class Share {
  private readonly bins: number;
  private readonly colorTable: number;
  private readonly tileCount: number;
  /** For each tile, how often each of its 32-bit sums has carried. */
  private readonly carries = new Map<number, Map<number, number>>();

  constructor(
    readonly machine: Machine,
    readonly tiling: Tiling,
    readonly owner: number,
    colorTable: Int32Array,
  ) {
    this.tileCount = Math.ceil(countTiles(tiling) / tiling.owners);
    this.bins = machine.allocateCleared(this.tileCount * (BIN_BYTES << tiling.tileShift));
    this.colorTable = machine.allocateCopy(colorTable);
  }

  release(): void {
    this.machine.free(this.bins, this.colorTable);
  }

  addPages(start: number, end: number): void {
    const { kernels, ints } = this.machine;
    ints.fill(0, TILE_PAGES / 4, TILE_PAGES / 4 + this.tileCount);
    kernels.chainPages(start, end);
    for (let tile = 0; tile < this.tileCount; tile++) {
      const bins = this.bins + tile * (BIN_BYTES << this.tiling.tileShift);
      if (ints[TILE_PAGES / 4 + tile]) kernels.warm(bins, BIN_BYTES << this.tiling.tileShift);
      for (let page = ints[TILE_PAGES / 4 + tile]; page !== 0;) {
        const hotPage = kernels.scatter(page, bins, this.colorTable);
        if (hotPage !== 0) this.carry(tile, bins, hotPage);
        page = hotPage && ints[(hotPage + PAGE.next) / 4];
      }
    }
  }

  private carry(tile: number, bins: number, page: number): void {
    const { ints } = this.machine;
    const carries = this.carries.get(tile) ?? new Map<number, number>();
    this.carries.set(tile, carries);
    for (const hit of ints.subarray((page + PAGE.hits) / 4, (page + ints[(page + PAGE.length) / 4]) / 4)) {
      for (let sum = 4 * (hit >>> COLOR_BITS), end = sum + 4; sum < end; sum++) {
        if (ints[bins / 4 + sum] >= 0) continue;
        ints[bins / 4 + sum] &= 0x7fffffff;
        carries.set(sum, (carries.get(sum) ?? 0) + 1);
      }
    }
  }

  read(area: Rectangle, spare: ArrayBuffer[]): Parcel[] {
    const { machine, tiling } = this;
    const staging = machine.allocate(area.width * area.height * BIN_BYTES);
    let end = staging;
    forEachSpan(tiling, area, ({ owner, start, length }) => {
      if (owner !== this.owner) return;
      machine.kernels.binsToFloats(this.bins + start * BIN_BYTES, end, length * BIN_BYTES);
      const firstSum = 4 * (start & ((1 << tiling.tileShift) - 1));
      this.carries.get(start >> tiling.tileShift)?.forEach((count, sum) => {
        const index = sum - firstSum;
        if (index >= 0 && index < 4 * length) machine.floats[end / 4 + index] += count * TOP_BIT_IN_HITS;
      });
      end += length * BIN_BYTES;
    });
    machine.free(staging);
    return toParcels(machine.bytes.subarray(staging, end), spare);
  }
}
