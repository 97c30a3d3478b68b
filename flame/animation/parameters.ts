import { matrixAt, xaosTable } from '../edits';
import { LIMITS, type Fractal, type Layer, type Range, type Transform } from '../schema';
import { variationNamed } from '../variations';

/** A number of a fractal that a curve can drive. */
export interface Bindable {
  /** Such as `layers[0].transforms[2].weight`. */
  path: string;
  /** The part that it belongs to, such as "Layer 1 · Transform 3". */
  owner: string;
  label: string;
  value: number;
  limits: Range;
  whole: boolean;
}

type Field<Key> = [key: Key, label: string, limits: Range];

const VIEW_FIELDS: Field<keyof Fractal['camera']>[] = [
  ['scale', 'Zoom', LIMITS.scale],
  ['rotate', 'Rotation', LIMITS.number],
  ['centerX', 'Centre x', LIMITS.number],
  ['centerY', 'Centre y', LIMITS.number],
];
const SPACE_FIELDS: Field<keyof Fractal['camera']>[] = [
  ['centerZ', 'Centre z', LIMITS.number],
  ['yaw', 'Yaw', LIMITS.number],
  ['pitch', 'Pitch', LIMITS.number],
  ['distance', 'Distance', LIMITS.distance],
  ['perspective', 'Perspective', LIMITS.unit],
];
const TONE_FIELDS = [
  ['brightness', 'Brightness', LIMITS.brightness],
  ['gamma', 'Gamma', LIMITS.gamma],
  ['vibrancy', 'Vibrancy', LIMITS.unit],
  ['gammaThreshold', 'Gamma threshold', LIMITS.gammaThreshold],
  ['highlightPower', 'Highlight power', LIMITS.highlightPower],
  ['filterRadius', 'Filter radius', LIMITS.filterRadius],
  ['densityRadius', 'Density radius', LIMITS.densityRadius],
  ['densityMinimum', 'Density minimum', LIMITS.densityRadius],
  ['densityCurve', 'Density curve', LIMITS.densityCurve],
] satisfies Field<keyof Fractal['render']>[];
const WEIGHT_FIELD: Field<'weight'> = ['weight', 'Weight', LIMITS.weight];
const COLOR_FIELDS: Field<'color' | 'colorSpeed' | 'opacity'>[] = [
  ['color', 'Colour', LIMITS.unit],
  ['colorSpeed', 'Colour speed', LIMITS.unit],
  ['opacity', 'Opacity', LIMITS.unit],
];

/** Makes the entries of one part of the fractal. */
function partAt(base: string, owner: string) {
  const one = (key: string, label: string, value: number, limits: Range = LIMITS.number, whole = false): Bindable => ({
    path: `${base}.${key}`,
    owner,
    label,
    value,
    limits,
    whole,
  });
  return {
    one,
    fields: <Key extends string>(part: Record<NoInfer<Key>, number>, fields: Field<Key>[]): Bindable[] =>
      fields.map(([key, label, limits]) => one(key, label, part[key], limits)),
    matrix(key: string, label: string, matrix: number[]): Bindable[] {
      const columns = matrix.length === 6 ? 'XYO' : 'XYZO';
      const cell = (index: number): string =>
        columns[index % columns.length] + 'xyz'[Math.floor(index / columns.length)];
      return matrix.map((value, index) => one(`${key}[${index}]`, `${label} ${cell(index)}`, value));
    },
  };
}

function ofTransform(transform: Transform, path: string, owner: string, xaos?: number[]): Bindable[] {
  const part = partAt(path, owner);
  return [
    ...part.fields(transform, xaos ? [WEIGHT_FIELD, ...COLOR_FIELDS] : COLOR_FIELDS),
    ...transform.variations.flatMap(({ name, amount, params }, index) => [
      part.one(`variations[${index}].amount`, `${name} amount`, amount),
      ...Object.entries(variationNamed(name).params).map(([key, { initial, whole }]) =>
        part.one(`variations[${index}].params.${key}`, `${name} ${key}`, params[key] ?? initial, LIMITS.number, whole),
      ),
    ]),
    ...part.matrix('affine', 'Affine', transform.affine),
    ...part.matrix('post', 'Post', matrixAt(transform, 'post')),
    ...(xaos ?? []).map((value, index) => part.one(`xaos[${index}]`, `Xaos to ${index + 1}`, value, LIMITS.xaos)),
  ];
}

function ofLayer(layer: Layer, index: number): Bindable[] {
  const path = `layers[${index}]`;
  const part = partAt(path, layer.name);
  const xaos = xaosTable(layer);
  const { transforms, finalTransform, subFlameRef } = layer;
  return [
    part.one('opacity', 'Opacity', layer.opacity, LIMITS.unit),
    ...transforms.flatMap((transform, i) =>
      ofTransform(transform, `${path}.transforms[${i}]`, `${layer.name} · Transform ${i + 1}`, xaos[i]),
    ),
    ...(finalTransform ? ofTransform(finalTransform, `${path}.finalTransform`, `${layer.name} · Final`) : []),
    ...(subFlameRef
      ? part.matrix('subFlameRef.matrix', 'Placement', subFlameRef.matrix)
      : part.matrix('placement', 'Placement', layer.placement)),
  ];
}

const known = new WeakMap<Fractal, Map<string, Bindable>>();

/** By path. Snapshots never change, so each is listed once. */
export function bindablesOf(fractal: Fractal): Map<string, Bindable> {
  let bindables = known.get(fractal);
  if (!bindables) {
    const cameraFields = fractal.dimension === '3D' ? [...VIEW_FIELDS, ...SPACE_FIELDS] : VIEW_FIELDS;
    const all = [
      ...partAt('render', 'Tone').fields(fractal.render, TONE_FIELDS),
      ...partAt('camera', 'Camera').fields(fractal.camera, cameraFields),
      ...fractal.layers.flatMap(ofLayer),
    ];
    known.set(fractal, (bindables = new Map(all.map((bindable) => [bindable.path, bindable]))));
  }
  return bindables;
}
