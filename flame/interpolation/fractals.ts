import { inThreeDimensions } from '../edits';
import type { Fractal, Layer, SubFlameRef } from '../schema';
import { interpolateMatrix } from './matrices';
import { mix } from './numbers';
import { interpolatePalette } from './palettes';
import { interpolateTransforms, transformsClash, withDistinctIds } from './transforms';
import type { Side } from './variations';
import { interpolateCamera, interpolateRender } from './view';

/** What becomes of two layers that no path of numbers joins: both are drawn and faded, or the nearer one stands. */
export type ClashRule = 'cross-fade' | 'nearer';

interface Between extends Record<Side, Fractal> {
  t: number;
  rule: ClashRule;
}

const shownOpacity = ({ visible, opacity }: Layer): number => (visible ? opacity : 0);

function interpolateSubFlame(from: SubFlameRef, to: SubFlameRef, between: Between): SubFlameRef {
  const { t, rule } = between;
  return {
    ...from,
    matrix: interpolateMatrix(from.matrix, to.matrix, t),
    ...(from.embedded && to.embedded && { embedded: fractalBetween(from.embedded, to.embedded, t, rule) }),
  };
}

/** Both layers draw transforms, or both the same sub-flame. */
function interpolateLayer(from: Layer, to: Layer, side: Side, between: Between): Layer {
  const { t } = between;
  const visible = from.visible || to.visible;
  return {
    ...from,
    visible,
    opacity: visible ? mix(shownOpacity(from), shownOpacity(to), t) : from.opacity,
    blend: { from, to }[side].blend,
    placement: interpolateMatrix(from.placement, to.placement, t),
    palette:
      (from.palette ?? to.palette) &&
      interpolatePalette(from.palette ?? between.from.palette, to.palette ?? between.to.palette, t),
    ...(from.subFlameRef && to.subFlameRef
      ? { subFlameRef: interpolateSubFlame(from.subFlameRef, to.subFlameRef, between) }
      : interpolateTransforms(from, to, { t, side })),
  };
}

/** One layer, or the two of a cross-fade. */
function layersBetween(from: Layer, to: Layer, between: Between): Layer[] {
  const { t, rule } = between;
  const sameSource = from.subFlameRef?.fractalId === to.subFlameRef?.fractalId;
  const asOn = (side: Side): Layer => {
    const own = { from, to }[side];
    return sameSource ? interpolateLayer(from, to, side, between) : interpolateLayer(own, own, side, between);
  };
  const clash = !sameSource || from.blend !== to.blend || (!from.subFlameRef && transformsClash(from, to));
  if (!clash || rule === 'nearer') return [asOn(t <= 0.5 ? 'from' : 'to')];
  const faded = (layer: Layer, share: number): Layer => ({ ...layer, opacity: layer.opacity * share });
  return [faded(asOn('from'), 1 - t), faded(asOn('to'), t)];
}

/** The layers and transforms that it gives are the same for every `t`, under the cross-fade rule. */
export function fractalBetween(from: Fractal, to: Fractal, t: number, rule: ClashRule): Fractal {
  if (from.dimension !== to.dimension) return fractalBetween(inThreeDimensions(from), inThreeDimensions(to), t, rule);
  const between = { from, to, t, rule };
  const layerOf = (own: Fractal, other: Fractal, index: number): Layer =>
    own.layers[index] ?? { ...other.layers[index], opacity: 0 };
  const layers = Array.from({ length: Math.max(from.layers.length, to.layers.length) }, (_, index) =>
    layersBetween(layerOf(from, to, index), layerOf(to, from, index), between),
  );
  return {
    ...from,
    layers: withDistinctIds(layers.flat()),
    camera: interpolateCamera(from.camera, to.camera, t),
    palette: interpolatePalette(from.palette, to.palette, t),
    render: interpolateRender(from.render, to.render, t),
  };
}
