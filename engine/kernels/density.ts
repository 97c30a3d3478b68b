import { loadChannels } from './channels';
import {
  int,
  loadFloats,
  loadInt,
  loadInts,
  reals,
  shuffle,
  spreadFields,
  spreadFloat,
  storeFloats,
  storeInts,
  toInts,
  toReals,
  type Int,
  type Reals,
} from './intrinsics';
import { BIN_BYTES, DENSITY_SETTINGS, EXACT_CLASSES, HIT_UNIT, SETTINGS, TAP } from './layout';

/** Copies integer bins as floats that count hits. */
export function binsToFloats(from: Int, to: Int, bytes: Int): void {
  for (let at = int(0); at < bytes; at += BIN_BYTES) storeFloats(to + at, toReals(loadInts(from + at)) / HIT_UNIT);
}

/** 1 + x would round a small x away. */
const logOfOnePlus = (x: Reals): Reals => (x < 0.01 ? x - (x * x) / 2 : Math.log(1 + x));

/** Replaces each bin by its colour at log density, and keeps its count, one float a bin, in `counts`. */
export function logScale(bins: Int, counts: Int, length: Int): void {
  const { exposure, gain } = spreadFields(SETTINGS, DENSITY_SETTINGS);
  for (let index = int(0); index < length; index += 4) {
    const at = bins + index * BIN_BYTES;
    const count = loadChannels(at).alpha;
    storeFloats(counts + index * 4, count);
    const scale = count > 0 ? (gain * logOfOnePlus(count * exposure)) / count : 0;
    for (let lane = 0; lane < 4; lane++) {
      const bin = at + lane * BIN_BYTES;
      storeFloats(bin, loadFloats(bin) * shuffle(scale, scale, lane, lane, lane, lane));
    }
  }
}

/** Gives each bin its blur class from the hits within `reach` bins of it, or −1 if it is empty. */
export function classify(counts: Int, classes: Int, length: Int, stride: Int, reach: Int): void {
  const { countScale, curve, lastClass } = spreadFields(SETTINGS, DENSITY_SETTINGS);
  for (let at = int(0); at < length * 4; at += 16) {
    let sum = reals(0);
    for (let row = -reach; row <= reach; row++) {
      for (let column = -reach; column <= reach; column++) sum += loadFloats(counts + at + (row * stride + column) * 4);
    }
    const hits = sum * countScale;
    const sparse = Math.ceil(hits) - 1;
    const dense = EXACT_CLASSES + Math.floor(Math.pow(hits - EXACT_CLASSES, curve));
    const blurClass = Math.min(hits <= EXACT_CLASSES ? sparse : dense, lastClass);
    storeInts(classes + at, toInts(loadFloats(counts + at) > 0 ? blurClass : -1));
  }
}

/** Spreads each bin over its class's taps. Entry i of `tapStarts` is where class i starts and class i − 1 ends. */
export function spread(bins: Int, classes: Int, length: Int, tapStarts: Int, blurred: Int): void {
  for (let index = int(0); index < length; index++) {
    const blurClass = loadInt(classes + index * 4);
    if (blurClass >= 0) {
      const color = loadFloats(bins + index * BIN_BYTES);
      const center = blurred + index * BIN_BYTES;
      const end = loadInt(tapStarts + blurClass * 4 + 4);
      for (let tap = loadInt(tapStarts + blurClass * 4); tap < end; tap += TAP.size) {
        const target = center + loadInt(tap + TAP.offset);
        storeFloats(target, loadFloats(target) + color * spreadFloat(tap + TAP.weight));
      }
    }
  }
}

/** One direction of the spatial filter: `length` results, `step` bytes apart in the source, from taps `tapStep` apart. */
export function convolve(from: Int, to: Int, length: Int, step: Int, tapStep: Int, weights: Int, taps: Int): void {
  for (let index = int(0); index < length; index++) {
    let source = from + index * step;
    let sum = reals(0);
    for (let weight = weights; weight < weights + taps * 4; weight += 4) {
      sum += loadFloats(source) * spreadFloat(weight);
      source += tapStep;
    }
    storeFloats(to + index * BIN_BYTES, sum);
  }
}
