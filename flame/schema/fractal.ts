import * as z from 'zod';
import { isVariationName } from '../variations';
import {
  idField,
  listOf,
  nameField,
  numberField,
  opaqueColorField,
  timeField,
  unitField,
  versionField,
  wholeWithin,
  within,
} from './fields';
import { LIMITS } from './limits';

export const BLEND_MODES = ['normal', 'add', 'screen', 'multiply'] as const;
export const STAGES = ['pre', 'main', 'post'] as const;
export const MATRIX_LENGTH = { '2D': 6, '3D': 12 } as const;

/** Row-major, 2×3 or 3×4. In 2D, [a, b, c, d, e, f] gives x′ = ax + by + c and y′ = dx + ey + f; y points down. */
const matrixField = z.array(numberField);

export const variationSchema = z.object({
  name: z.string().refine(isVariationName, 'is not a known variation'),
  amount: numberField,
  /** A parameter that is left out has its default. */
  params: z.record(z.string(), numberField),
  /** Pre and post variations each replace the point, in list order; main variations are summed. */
  stage: z.enum(STAGES),
});

export const transformSchema = z.object({
  id: idField,
  weight: within(LIMITS.weight),
  color: unitField,
  colorSpeed: unitField,
  /** How much each of its points counts. On a final transform, the share of points that it applies to. */
  opacity: unitField,
  affine: matrixField,
  post: matrixField.optional(),
  variations: listOf(variationSchema, LIMITS.variations),
  /** Multiplies the weight of each transform when it follows this one. Absent means all ones. */
  xaos: z.array(within(LIMITS.xaos)).optional(),
  /** Whether a new loop animation turns it. */
  rotates: z.boolean(),
});

export const paletteSchema = z.object({
  stops: listOf(
    z.object({ pos: unitField, rgba: z.string().regex(/^#[0-9a-f]{8}$/i, 'must be a colour like #1a2b3cff') }),
    LIMITS.paletteStops,
  ).refine((stops) => stops.every((stop, i) => i === 0 || stops[i - 1].pos <= stop.pos), 'must be in order of pos'),
  mode: z.enum(['smooth', 'stepped']),
});

export const cameraSchema = z.object({
  centerX: numberField,
  centerY: numberField,
  centerZ: numberField,
  /** The share of the picture's shorter side that one unit covers. */
  scale: within(LIMITS.scale),
  /** Degrees, like yaw and pitch. */
  rotate: numberField,
  yaw: numberField,
  pitch: numberField,
  distance: within(LIMITS.distance),
  perspective: unitField,
});

export const renderSettingsSchema = z.object({
  width: wholeWithin(LIMITS.pixels),
  height: wholeWithin(LIMITS.pixels),
  /** Samples per pixel, for each layer. */
  quality: wholeWithin(LIMITS.quality),
  gamma: within(LIMITS.gamma),
  gammaThreshold: within(LIMITS.gammaThreshold),
  brightness: within(LIMITS.brightness),
  vibrancy: unitField,
  highlightPower: within(LIMITS.highlightPower),
  background: z.union([z.literal('transparent'), opaqueColorField]),
  device: z.enum(['cpu', 'gpu']),
  seed: wholeWithin(LIMITS.seed),
  supersample: wholeWithin(LIMITS.supersample),
  filterRadius: within(LIMITS.filterRadius),
  /** Density estimation blurs a lone hit by this many pixels, and denser bins by less. 0 turns it off. */
  densityRadius: within(LIMITS.densityRadius),
  densityMinimum: within(LIMITS.densityRadius),
  densityCurve: within(LIMITS.densityCurve),
});

const ownLayerSchema = z.object({
  id: idField,
  name: nameField,
  visible: z.boolean(),
  opacity: unitField,
  blend: z.enum(BLEND_MODES),
  /** Empty in a sub-flame layer. */
  transforms: z.array(transformSchema).max(LIMITS.transforms.max),
  finalTransform: transformSchema.nullable(),
  /** Moves the finished points of the whole layer. */
  placement: matrixField,
  /** Null means the fractal's. */
  palette: paletteSchema.nullable(),
});

const ownFractalSchema = z.object({
  version: versionField,
  id: idField,
  name: nameField,
  dimension: z.enum(['2D', '3D']),
  camera: cameraSchema,
  palette: paletteSchema,
  render: renderSettingsSchema,
  parentIds: z.array(idField).max(2),
  createdAt: timeField,
  updatedAt: timeField,
  /** Relative to the app's files area; empty until a thumbnail exists. */
  thumbnailUri: z.string(),
});

export type Variation = z.infer<typeof variationSchema>;
export type Transform = z.infer<typeof transformSchema>;
export type Palette = z.infer<typeof paletteSchema>;
export type Camera = z.infer<typeof cameraSchema>;
export type RenderSettings = z.infer<typeof renderSettingsSchema>;
export type BlendMode = (typeof BLEND_MODES)[number];
export type Stage = (typeof STAGES)[number];
export type Dimension = keyof typeof MATRIX_LENGTH;

export interface SubFlameRef {
  fractalId: string;
  matrix: number[];
  /** A copy of the source, in snapshots, requests and after the source is deleted. It wins over `fractalId`. */
  embedded?: Fractal;
}
export interface Layer extends z.infer<typeof ownLayerSchema> {
  subFlameRef: SubFlameRef | null;
}
export interface Fractal extends z.infer<typeof ownFractalSchema> {
  /** Bottom layer first. */
  layers: Layer[];
}

function layerProblem(layer: Layer, dimension: Dimension): string | undefined {
  const { transforms, finalTransform, subFlameRef } = layer;
  if (subFlameRef && (transforms.length > 0 || finalTransform)) return 'a sub-flame layer has no transforms of its own';
  if (!subFlameRef && transforms.length < LIMITS.transforms.min) return 'needs at least 1 transform';
  if (transforms.some(({ xaos }) => xaos && xaos.length !== transforms.length)) {
    return 'a xaos row needs one entry for each transform';
  }
  const withFinal = finalTransform ? [...transforms, finalTransform] : transforms;
  if (hasRepeatedId(withFinal)) return 'two transforms share an id';
  const matrices = [layer.placement, subFlameRef?.matrix, ...withFinal.flatMap(({ affine, post }) => [affine, post])];
  if (matrices.some((matrix) => matrix && matrix.length !== MATRIX_LENGTH[dimension])) {
    return `a ${dimension} matrix needs ${MATRIX_LENGTH[dimension]} numbers`;
  }
}

const hasRepeatedId = (items: { id: string }[]): boolean => new Set(items.map(({ id }) => id)).size < items.length;

function countDrawingLayers({ layers }: Fractal): number {
  return layers.reduce((sum, { subFlameRef: ref }) => sum + (ref?.embedded ? countDrawingLayers(ref.embedded) : 1), 0);
}

/** Built level by level, so that a file nested too deeply is refused without being walked. */
function fractalSchemaAt(level: number): z.ZodType<Fractal> {
  const { max } = LIMITS.nestingLevels;
  const subFlameRef =
    level < max
      ? z
          .object({ fractalId: idField, matrix: matrixField, embedded: fractalSchemaAt(level + 1).optional() })
          .nullable()
      : z.null(`sub-flames nest at most ${max} levels deep`);
  return ownFractalSchema
    .extend({ layers: listOf(ownLayerSchema.extend({ subFlameRef }), LIMITS.layers) })
    .superRefine((fractal, context) => {
      const refuse = (message: string, ...path: number[]): void =>
        context.addIssue({ code: 'custom', message, path: ['layers', ...path] });
      fractal.layers.forEach((layer, index) => {
        const problem = layerProblem(layer, fractal.dimension);
        if (problem) refuse(problem, index);
      });
      if (hasRepeatedId(fractal.layers)) refuse('two layers share an id');
      if (countDrawingLayers(fractal) > LIMITS.expandedLayers.max) {
        refuse(`more than ${LIMITS.expandedLayers.max} layers with sub-flames expanded`);
      }
    });
}

export const fractalSchema = fractalSchemaAt(1);
