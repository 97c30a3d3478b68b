import { LIMITS } from '@/flame/schema/limits';

/** Where the kernels and the code that feeds them find things. Every number is in bytes. */

/** Four walkers, one in each lane. */
export const RECORD = { x: 0, y: 16, color: 32, z: 48, size: 64 };
export const MAX_RECORDS = 256;
const RECORDS_BYTES = MAX_RECORDS * RECORD.size;

export const TRANSFORM = {
  /** Reals: a 3×4 matrix, then colour′ = colour·keep + add. */
  affine: 0,
  colorKeep: 48,
  colorAdd: 52,
  /** The alias table that picks the transform after this one. */
  choices: 56,
  maps: 60,
  mapsEnd: 64,
  /** The first entry of its row in the colour table. */
  colorRow: 68,
  /** Out of CHANCE_UNIT: how often its points are plotted or, for the final transform, how often it applies. */
  chance: 72,
  /** The records that chose it in this step. */
  list: 76,
  listEnd: 80,
  /** The records in WALKERS that it moved last. */
  group: 84,
  groupEnd: 88,
  size: 128,
};
export const CHANCE_UNIT = 1 << 16;

/** One slot of an alias table: `own` wins when the draw's low bits are under `threshold`. */
export const CHOICE = { threshold: 0, alias: 4, own: 8, size: 16 };
export const CHOICE_SLOTS = 32;
export const CHOICE_LOW_BITS = 27;

/** One pass of a variation or matrix over a list. `from`, `to` and `keep` are 0 or −1. */
export const MAP = { kernel: 0, fromOutput: 4, toOutput: 8, keep: 12, numbers: 16, size: 128 };
/** A variation's numbers. */
export const NUMBERS = { amount: 0, affine: 4, params: 28 };
export const MATRIX_MAP_INDEX = { flatMatrix: 0, spatialMatrix: 1, beginSum: 2 };
export const FIRST_VARIATION_INDEX = 3;
/** Interpolation can hold both sides' variations, so there is room for several times the document's limit. */
const MAX_MAPS = 64 * (LIMITS.transforms.max + 1);

/** Hits for one tile of the histogram. A hit is its bin within the tile, above COLOR_BITS of colour table index. */
export const PAGE = { tile: 0, length: 4, next: 8, hits: 16, size: 2048 };
export const COLOR_BITS = 15;
const MAX_TILES = 1024;
export const MAX_WORKERS = 64;

export const BIN_BYTES = 16;
/** What one fully opaque hit adds to a bin's count. */
export const HIT_UNIT = 4096;

// The walk's state comes first and in one piece, so that it can be put aside and brought back.
export const RANDOM_COUNTERS = 16;
export const RANDOM_STEPS = 32;
/** Reals: rows that give x·w, y·w and w in bins. */
export const VIEW = 48;
/** Reals: scale and offset from colour to palette index, without the final transform and then with it. */
export const COLOR_SCALES = 96;
export const LAST_COLOR = 112;
export const TRANSFORMS_END = 116;
export const RECORD_COUNT = 120;
export const LOST_WALKERS = 124;
export const FINAL_TRANSFORM = 128;
export const TRANSFORMS = FINAL_TRANSFORM + TRANSFORM.size;
export const WALKERS = TRANSFORMS + LIMITS.transforms.max * TRANSFORM.size;
/** Alias tables and maps, as many as the flame needs. */
export const TABLES = WALKERS + RECORDS_BYTES;
const STATE_END = TABLES + LIMITS.transforms.max * CHOICE_SLOTS * CHOICE.size + MAX_MAPS * MAP.size;

/** Ints: the histogram's size in bins, its first row in the whole picture, and log₂ of the bins in a tile. */
export const GRID = { width: STATE_END, height: STATE_END + 4, top: STATE_END + 8, tileShift: STATE_END + 12 };
/** For each result of `laneBits`, the `pickLanes` sources that move the true lanes to the front. */
export const PACKING = STATE_END + 64;
export const DRAWS = PACKING + 256;
/** Plotted points of one step: tiles and hits, or x and y when tracing. */
export const PLOTTED_FIRST = DRAWS + 4 * (MAX_RECORDS + LIMITS.transforms.max + 16);
export const PLOTTED_SECOND = PLOTTED_FIRST + 16 * MAX_RECORDS + 64;
export const FINAL_POINTS = PLOTTED_SECOND + 16 * MAX_RECORDS + 64;
/** For each tile: where its next hit goes, its number among its owner's tiles, and its owner's entry in OUTBOX_ENDS. */
export const TILE_CURSORS = FINAL_POINTS + RECORDS_BYTES;
export const TILE_NUMBERS = TILE_CURSORS + 4 * MAX_TILES;
export const TILE_OUTBOXES = TILE_NUMBERS + 4 * MAX_TILES;
export const TILE_PAGES = TILE_OUTBOXES + 4 * MAX_TILES;
export const OUTBOX_ENDS = TILE_PAGES + 4 * MAX_TILES;
/** Reals that a pixel kernel reads its settings from. */
export const SETTINGS = OUTBOX_ENDS + 4 * MAX_WORKERS;
/** The WebAssembly module's vector constants. */
export const CONSTANTS = SETTINGS + 256;
export const CONSTANTS_BYTES = 2 ** 14;
export const LISTS = CONSTANTS + CONSTANTS_BYTES;
/** Not a power of two, so that the lists' ends fall in different cache sets. */
export const LIST_BYTES = RECORDS_BYTES + 5 * RECORD.size;
export const FIXED_BYTES = LISTS + LIMITS.transforms.max * LIST_BYTES;

/** What a step does with its points. */
export const STEP_MODE = { warmUp: 0, plot: 1, trace: 2 };

export const DENSITY_SETTINGS = { exposure: 0, gain: 0, countScale: 0, curve: 0, lastClass: 0 };
export const TONE_SETTINGS = { inverseGamma: 0, threshold: 0, thresholdSlope: 0, vibrancy: 0, highlightPower: 0 };
/** Density estimation has a kernel for each count up to this one, and fewer past it. */
export const EXACT_CLASSES = 100;
/** One tap of a density kernel. */
export const TAP = { offset: 0, weight: 4, size: 8 };
/** A walker this far out starts again. */
export const FAR = 1e10;
