/** What kernels use beyond arithmetic. These exist only in the compiler (compiler/builtins.ts). */

/** One 32-bit integer, such as a byte address. */
export type Int = number;
/** Four 32-bit integers. Operators act on each lane. */
export type Ints = number;
/** Four real numbers: float32 in WebAssembly, float64 in JavaScript. */
export type Reals = number;
/** Four truth values. */
export type Mask = boolean;

export function int(constant: number): Int;
export function ints(value: Int): Ints;
export function reals(constant: number): Reals;

export function loadInt(address: Int): Int;
export function storeInt(address: Int, value: Int): void;
export function loadInts(address: Int): Ints;
export function storeInts(address: Int, value: Ints): void;

/** These keep the back end's full precision, and work only below FIXED_BYTES. */
export function loadReals(address: Int): Reals;
export function storeReals(address: Int, value: Reals): void;
export function spreadReal(address: Int): Reals;
/** Consecutive reals, each spread over the lanes, under the keys of `shape`. */
export function spreadFields<Key extends string>(address: Int, shape: Record<Key, unknown>): Record<Key, Reals>;

/** These are float32 in every back end. */
export function loadFloats(address: Int): Reals;
export function storeFloats(address: Int, value: Reals): void;
export function spreadFloat(address: Int): Reals;

/** Rounds to the nearest integer. Past ±2²², and for NaN, the result is some integer outside ±2²². */
export function toInts(value: Reals): Ints;
export function toReals(value: Ints): Reals;
/** Compares without sign, so a negative value is always past the limit. */
export function isAtMost(value: Ints, limit: Ints): Mask;
/** Bit i is set where lane i is true. */
export function laneBits(mask: Mask): Int;
/** Of a result of `laneBits`. */
export function countBits(bits: Int): Int;
/** Each lane of `sources` holds the four byte numbers of the lane that it takes. */
export function pickLanes(value: Ints, sources: Ints): Ints;
/** Lanes 0 to 3 are `a`'s, and 4 to 7 are `b`'s. */
export function shuffle(a: Reals, b: Reals, lane0: number, lane1: number, lane2: number, lane3: number): Reals;
/** Calls entry `index` of MATRIX_MAPS followed by VARIATIONS. */
export function runMap(index: Int, from: Int, to: Int, bytes: Int, numbers: Int, keep: Int): void;

/** WebAssembly only, for VECTOR_MATH. */
export function nearest(value: Reals): Reals;
export function bitsOf(value: Reals): Ints;
export function fromBits(bits: Ints): Reals;
