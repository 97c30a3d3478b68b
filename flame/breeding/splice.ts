import { planeToPixels } from '../camera';
import { newId } from '../defaults';
import { paletteOf, placementOf, withPlacement } from '../edits';
import { invertFlat, multiply, rotation, scaling } from '../matrix';
import { Refusal } from '../refusal';
import { clamp, LIMITS, type Fractal, type Layer } from '../schema';
import type { Random } from '../seeded-random';

/** From the picture plane to a view whose centre is the origin and whose shorter side is 1. */
const toView = ({ camera }: Fractal): number[] =>
  multiply([1, 0, -0.5, 0, 1, -0.5], planeToPixels(camera, { width: 1, height: 1 }));

/** The guest's layers, placed to look in the host's frame as they did in their own, then scaled and turned in it. */
export function transplant(layers: Layer[], guest: Fractal, host: Fractal, scale = 1, degrees = 0): Layer[] {
  const move = [invertFlat(toView(host)), scaling(scale), rotation(degrees), toView(guest)].reduce((outer, inner) =>
    multiply(outer, inner),
  );
  return layers.map((layer) => {
    const matrix = multiply(move, placementOf(layer)).map((value) => clamp(value, LIMITS.number));
    return { ...withPlacement(layer, matrix), id: newId(), palette: paletteOf(guest, layer) };
  });
}

/** The guest's layers go on top: as they are, or with `random` at another size, angle and blend mode. */
export function spliceLayers(host: Fractal, guest: Fractal, random?: Random): Layer[] {
  if (host.layers.length === 0 || guest.layers.length === 0)
    throw new Refusal('Pick at least one layer from each parent.');
  const { max } = LIMITS.layers;
  if (host.layers.length + guest.layers.length > max)
    throw new Refusal(`A fractal holds at most ${max} layers. Pick fewer.`);
  if (!random) return [...host.layers, ...transplant(guest.layers, guest, host)];
  const scale = random.pick([random.between(0.3, 0.75), random.between(0.3, 0.75), random.between(1, 1.5)]);
  const blend = random.pick(['normal', 'screen', 'add'] as const);
  const added = transplant(guest.layers, guest, host, scale, random.pick([0, 45, 90, 180]));
  return [...host.layers, ...added.map((layer) => (layer.blend === 'normal' ? { ...layer, blend } : layer))];
}
