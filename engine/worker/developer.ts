import { BIN_BYTES, SETTINGS, TAP, type DENSITY_SETTINGS, type TONE_SETTINGS } from '../kernels/layout';
import type { Machine } from '../machine';
import { blurKernels, blurReach, countReach, estimatesDensity, gutterOf, spatialWeights } from './filters';
import type { DevelopRequest, Filters, Tone } from './protocol';
import { bytesOf, forEachSpan } from './spans';

/** flam3's scale for brightness. */
const BRIGHTNESS_GAIN = 268 / 256;
const KEPT_TAP_TABLES = 4;

interface TapTable {
  taps: number;
  starts: number;
  lastClass: number;
}

/** Turns a block of bins into pixels: log density, density estimation, the spatial filter, then tone. */
export class Developer {
  private readonly tapTables = new Map<string, TapTable>();

  constructor(private readonly machine: Machine) {}

  /** The result is a view of the machine's memory, good until its next use. */
  develop(request: DevelopRequest): Uint8Array {
    const { machine } = this;
    const { area, stride, filters, tone, exposure } = request;
    const length = stride * area.height;
    const table = estimatesDensity(filters) ? this.tapTable(filters, stride) : undefined;

    // A blur that passes the left or right edge wraps into the far gutter, which no pixel reads.
    const margin = (blurReach(filters) + countReach(filters) + 1) * stride;
    const bins = machine.allocateCleared(length * BIN_BYTES);
    const counts = machine.allocateCleared((length + 2 * margin) * 4);
    const classes = machine.allocate(length * 4);
    const blurred = machine.allocateCleared(table ? (length + 2 * margin) * BIN_BYTES : 0);
    this.assemble(request, bins);

    const { supersample, densityCurve } = filters;
    const settings: typeof DENSITY_SETTINGS = {
      exposure,
      gain: tone.brightness * BRIGHTNESS_GAIN,
      countScale: (supersample / (2 * countReach(filters) + 1)) ** 2,
      curve: densityCurve,
      lastClass: table?.lastClass ?? 0,
    };
    machine.setReals(SETTINGS, Object.values(settings));
    machine.kernels.logScale(bins, counts + margin * 4, length);
    if (table) {
      machine.kernels.classify(counts + margin * 4, classes, length, stride, countReach(filters));
      // Row by row, because optimised code takes over only between calls.
      for (let row = 0; row < length; row += stride) {
        machine.kernels.spread(
          bins + row * BIN_BYTES,
          classes + row * 4,
          stride,
          table.starts,
          blurred + (margin + row) * BIN_BYTES,
        );
      }
    }
    const pixels = this.filterAndTone(request, table ? blurred + margin * BIN_BYTES : bins);
    machine.free(bins, counts, classes, blurred);
    return pixels;
  }

  private assemble({ tiling, area, pieces, stride }: DevelopRequest, bins: number): void {
    const { machine } = this;
    const staging = machine.allocate(area.width * area.height * BIN_BYTES);
    let end = staging;
    const cursors = pieces.map((parcels) => {
      const start = end;
      for (const parcel of parcels) {
        machine.bytes.set(bytesOf(parcel), end);
        end += parcel.length;
      }
      return start;
    });
    forEachSpan(tiling, area, ({ owner, length, column, row }) => {
      machine.bytes.copyWithin(
        bins + (row * stride + column) * BIN_BYTES,
        cursors[owner],
        (cursors[owner] += length * BIN_BYTES),
      );
    });
    machine.free(staging);
  }

  private filterAndTone({ area, stride, filters, tone }: DevelopRequest, bins: number): Uint8Array {
    const { machine } = this;
    const { supersample } = filters;
    const gutter = gutterOf(filters);
    const [width, height] = [area.width, area.height].map((side) => (side - 2 * gutter) / supersample);
    const weightList = spatialWeights(filters);
    const taps = weightList.length;
    const corner = gutter - (taps - supersample) / 2;
    const columns = (width - 1) * supersample + taps;

    const weights = machine.allocateCopy(Float32Array.from(weightList));
    const row = machine.allocate(columns * BIN_BYTES);
    const filtered = machine.allocateCleared((width + 3) * BIN_BYTES);
    const pixels = machine.allocate((width * height + 3) * 4);
    machine.setReals(SETTINGS, Object.values(toneSettings(tone)));
    const { convolve, toneMap } = machine.kernels;
    for (let y = 0; y < height; y++) {
      const source = bins + ((corner + y * supersample) * stride + corner) * BIN_BYTES;
      convolve(source, row, columns, BIN_BYTES, stride * BIN_BYTES, weights, taps);
      convolve(row, filtered, width, supersample * BIN_BYTES, BIN_BYTES, weights, taps);
      toneMap(filtered, pixels + y * width * 4, width);
    }
    machine.free(weights, row, filtered, pixels);
    return machine.bytes.subarray(pixels, pixels + width * height * 4);
  }

  private tapTable(filters: Filters, stride: number): TapTable {
    const { machine, tapTables } = this;
    const key = JSON.stringify([filters, stride]);
    const table = tapTables.get(key) ?? this.writeTapTable(filters, stride);
    tapTables.delete(key);
    tapTables.set(key, table);
    if (tapTables.size > KEPT_TAP_TABLES) {
      const [[oldestKey, oldest]] = tapTables;
      machine.free(oldest.taps, oldest.starts);
      tapTables.delete(oldestKey);
    }
    return table;
  }

  private writeTapTable(filters: Filters, stride: number): TapTable {
    const { machine } = this;
    const kernels = [...blurKernels(filters)];
    const taps = machine.allocate(kernels.reduce((sum, kernel) => sum + kernel.length, 0) * TAP.size);
    const starts = [taps];
    let end = taps;
    for (const kernel of kernels) {
      for (const { column, row, weight } of kernel) {
        machine.setInt(end + TAP.offset, (row * stride + column) * BIN_BYTES);
        machine.floats[(end + TAP.weight) / 4] = weight;
        end += TAP.size;
      }
      starts.push(end);
    }
    return { taps, starts: machine.allocateCopy(Int32Array.from(starts)), lastClass: kernels.length - 1 };
  }
}

function toneSettings({ gamma, gammaThreshold, vibrancy, highlightPower }: Tone): typeof TONE_SETTINGS {
  const thresholdSlope = gammaThreshold > 0 ? gammaThreshold ** (1 / gamma - 1) : 0;
  return { inverseGamma: 1 / gamma, threshold: gammaThreshold, thresholdSlope, vibrancy, highlightPower };
}
