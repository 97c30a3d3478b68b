import { spaceToPlane } from '@/flame/camera';
import { multiply, toSpatial, type Matrix } from '@/flame/matrix';
import { Refusal } from '@/flame/refusal';
import type { BlendMode, Fractal, Layer, Palette, Transform } from '@/flame/schema';
import { variationNamed } from '@/flame/variations';
import type { Walk } from '../worker/protocol';

/** A layer that has transforms of its own, with its view leading to the picture plane. */
export interface Leaf extends Walk {
  palette: Palette;
  /** How much its placements enlarge areas. Exposure undoes that, so that a scaled layer keeps its look. */
  areaScale: number;
}

export type SceneNode = { id: string; visible: boolean; blend: BlendMode; opacity: number } & (
  { leaf: Leaf } | { children: SceneNode[] }
);

const FLAT_PROJECTION: Matrix = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1];

/** The view of the plane z = 0, as a matrix that takes another view's x·w, y·w and w. */
const onPlane = (m: Matrix): Matrix => [m[0], m[1], m[3], 0, m[4], m[5], m[7], 0, m[8], m[9], m[11], 0];

const projectionOf = ({ dimension, camera }: Fractal): Matrix =>
  dimension === '3D' ? spaceToPlane(camera) : FLAT_PROJECTION;

function areaScaleOf(matrix: Matrix): number {
  const [a, b, , , d, e, , , g, h] = toSpatial(matrix);
  return Math.hypot(a * e - b * d, d * h - e * g, g * b - h * a);
}

const readsDepth = (transform: Transform | null): boolean =>
  transform?.variations.some(({ name }) => variationNamed(name).readsDepth) ?? false;

interface Setting {
  view: Matrix;
  areaScale: number;
  spatial: boolean;
}

const moved = ({ view, areaScale, spatial }: Setting, matrix: Matrix): Setting => ({
  view: multiply(view, matrix),
  areaScale: areaScale * areaScaleOf(matrix),
  spatial,
});

function nodeOf(layer: Layer, fractal: Fractal, outer: Setting): SceneNode {
  const { id, visible, blend, opacity, transforms, finalTransform, subFlameRef } = layer;
  const placed = moved(outer, layer.placement);
  if (!subFlameRef) {
    const spatial = placed.spatial || [...transforms, finalTransform].some(readsDepth);
    const leaf = { ...placed, spatial, transforms, finalTransform, palette: layer.palette ?? fractal.palette };
    return { id, visible, blend, opacity, leaf };
  }
  const source = subFlameRef.embedded;
  if (!source) throw new Refusal(`The sub-flame of the layer "${layer.name}" is missing.`);
  const inner = moved(placed, subFlameRef.matrix);
  // Two 3D fractals share one space. Otherwise the source's own picture plane is what gets placed.
  const sharesSpace = source.dimension === '3D' && fractal.dimension === '3D';
  const view = sharesSpace ? inner.view : multiply(onPlane(inner.view), projectionOf(source));
  const setting = { ...inner, view, spatial: inner.spatial || source.dimension === '3D' };
  return { id, visible, blend, opacity, children: source.layers.map((child) => nodeOf(child, source, setting)) };
}

/** The fractal's layers, bottom first, with sub-flames as groups. */
export function sceneOf(fractal: Fractal): SceneNode[] {
  const setting = { view: projectionOf(fractal), areaScale: 1, spatial: fractal.dimension === '3D' };
  return fractal.layers.map((layer) => nodeOf(layer, fractal, setting));
}

export const isShown = ({ visible, opacity }: SceneNode): boolean => visible && opacity > 0;

export const allLeaves = (nodes: SceneNode[]): Leaf[] =>
  nodes.flatMap((node) => ('leaf' in node ? [node.leaf] : allLeaves(node.children)));

export const shownLeaves = (nodes: SceneNode[]): Leaf[] =>
  nodes.filter(isShown).flatMap((node) => ('leaf' in node ? [node.leaf] : shownLeaves(node.children)));
