/**
 * A formula is ordinary arithmetic that the engine also compiles to WebAssembly SIMD and GLSL, so it keeps to the
 * subset of TypeScript described in docs/architecture.md.
 */

export interface Point {
  x: number;
  y: number;
  /** Left out by a flat variation, which carries amount·z along. */
  z?: number;
}

export interface FormulaInput {
  x: number;
  y: number;
  z: number;
  /** The result is not scaled afterwards, because some variations use their amount in other ways. */
  amount: number;
  /** The transform's own affine: x′ = ax + by + c, y′ = dx + ey + f. */
  affine: { a: number; b: number; c: number; d: number; e: number; f: number };
  /** A new value from 0 up to 1 on each call. */
  random(): number;
}

export interface Parameter {
  /** What a newly added variation starts with. */
  initial: number;
  /** The range that sliders and mutations keep to. Typed and imported values may lie outside it. */
  min: number;
  max: number;
  whole: boolean;
  /** What a .flame file means by leaving it out. */
  absent: number;
}

export interface VariationDefinition<Key extends string = string> {
  params: Record<Key, Parameter>;
  formula(input: FormulaInput, params: Record<Key, number>): Point;
  /** The stage that it is added at. */
  stage: 'pre' | 'main' | 'post';
  /** At the pre or post stage its result is added to the point, as a blur's is, and does not replace it. */
  displaces: boolean;
  /** Its x or y depends on z, so a flat layer that uses it must carry z. */
  readsDepth: boolean;
  /** False where it is too heavy for a phone's shader. */
  runsOnGpu: boolean;
}

export function real(initial: number, min: number, max: number, absent: number = initial): Parameter {
  return { initial, min, max, whole: false, absent };
}

export function whole(initial: number, min: number, max: number, absent: number = initial): Parameter {
  return { ...real(initial, min, max, absent), whole: true };
}

export function variation<Key extends string = never>(
  definition: Pick<VariationDefinition<Key>, 'formula'> & Partial<VariationDefinition<Key>>,
): VariationDefinition<Key> {
  const params = {} as Record<Key, Parameter>;
  return { params, stage: 'main', displaces: false, readsDepth: false, runsOnGpu: true, ...definition };
}
