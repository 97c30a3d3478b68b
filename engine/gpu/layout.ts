/** What the shaders and the code that feeds them agree on. */

/** A run's table is a texture with this many floats in a row: one alias table, transform or pass. */
export const ROW_FLOATS = 64;
/** The first rows. Alias tables and passes come after the transforms. */
export const ROW = { settings: 0, plainChoices: 1, finalTransform: 2, transforms: 3 };

/** Floats in each kind of row. Each begins with its matrix, or with a pass's numbers. */
export const SETTING = { width: 12, height: 13, top: 14, colors: 15, isSpatial: 16 };
export const TRANSFORM = { colorKeep: 12, colorAdd: 13, passes: 16, passesEnd: 17, choices: 18, inks: 20, chance: 21 };
export const PASS = { kernel: 60, fromOutput: 61, toOutput: 62, keep: 63 };

/** Lost walkers are counted in this many bins after the picture's, so that no one of them runs hot. */
export const LOST_BINS = 256;
export const READ_BINS = 2 ** 15;

/** Steps that are taken before their hits are drawn together. A tiling GPU reloads its target at each switch. */
export const ROUND_STEPS = 8;

/**
 * Phones blend only half floats, which hold every whole number from −2048 to 2048 and no more. So a batch starts at
 * the bottom of that range, and hits are dithered to whole units.
 */
export const EMPTY_BIN = -2048;
export const HIT_UNITS = 16;
export const BATCH_CAPACITY = (-2 * EMPTY_BIN) / HIT_UNITS;
/** A bin that expects more hits than this in a batch keeps only some, and is scaled back up afterwards. */
export const THINNED_HITS = 80;

export const asBytes = (floats: Float32Array): Uint8Array => new Uint8Array(floats.buffer);
export const asFloats = (bytes: Uint8Array): Float32Array =>
  new Float32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4);
