import * as z from 'zod';
import { evenPalette, paletteNamed } from '@/flame/palettes';
import { Refusal } from '@/flame/refusal';
import { LIMITS, paletteSchema, parseRecord, type Palette } from '@/flame/schema';
import { listOf } from '@/flame/schema/fields';

export const KINDS = ['fractal', 'camera', 'render', 'layer', 'transform', 'variations', 'palettes'] as const;
export type Kind = (typeof KINDS)[number];

/** How one of the API's objects crosses the sandbox's wall. */
export const referenceSchema = z.object({ $kind: z.enum(KINDS), $ids: z.array(z.string()).max(2) });
export type Reference = z.infer<typeof referenceSchema>;

export const refer = ($kind: Kind, ...$ids: string[]): Reference => ({ $kind, $ids });

export interface Property {
  get(): unknown;
  set?(value: unknown): void;
}

/** A method that returns nothing gives its object back, so that calls can be chained. */
export type Method = (...args: unknown[]) => unknown;

export type Members = Record<string, Property | Method>;

export const property = <Value>(
  schema: z.ZodType<Value>,
  get: () => unknown,
  set: (value: Value) => void,
): Property => ({
  get,
  set: (value) => set(parseRecord(schema, value)),
});

/** A property for each field of a record, checked by that field's own schema. */
export function fields<Shape extends Record<string, z.ZodType>>(
  shape: Shape,
  read: () => Record<keyof Shape, unknown>,
  write: (change: Partial<{ [Key in keyof Shape]: z.infer<Shape[Key]> }>) => void,
): Members {
  const field = (key: string): Property =>
    property(
      shape[key],
      () => read()[key],
      (value) => write({ [key]: value } as Parameters<typeof write>[0]),
    );
  return Object.fromEntries(Object.keys(shape).map((key) => [key, field(key)]));
}

/** The keys of `shape` name the arguments in order, which lets a refusal say which one is wrong. */
export function method<Shape extends Record<string, z.ZodType>>(
  shape: Shape,
  run: (args: z.infer<z.ZodObject<Shape>>) => unknown,
): Method {
  return (...args) => {
    const named = Object.keys(shape).map((key, index) => [key, args[index] ?? undefined]);
    return run(parseRecord(z.object(shape), Object.fromEntries(named)));
  };
}

const colorsSchema = listOf(
  z.string().regex(/^#([0-9a-f]{2}){3,4}$/i, 'must be a colour like #1a2b3c'),
  LIMITS.paletteStops,
);

/** A palette's name, a list of colours, or a palette. */
export function toPalette(value: unknown): Palette {
  if (typeof value === 'string') return paletteNamed(value);
  if (Array.isArray(value)) return evenPalette(parseRecord(colorsSchema, value));
  if (value && typeof value === 'object') return parseRecord(paletteSchema, value);
  throw new Refusal('needs a name, a list of colours or a palette');
}
