import { formatColor, parseColor, samplePalette } from '../color';
import { allTransforms, rotateMatrix, rotatePalette } from '../edits';
import { LIMITS, type Fractal, type Layer, type Loop, type Palette, type Transform } from '../schema';

/** Every transform that `rotates` turns once, as in flam3's loops. */
export const PLAIN_LOOP: Loop = { turns: {}, paletteTurns: 0, cameraTurns: 0 };

/** Names a transform, or without one a whole sub-flame layer. */
export const turnKey = (layer: Layer, transform?: Transform): string => `${layer.id}/${transform?.id ?? ''}`;

/** A final transform turns only when the loop says so, since it would swing the whole picture. */
function usualTurns(layer: Layer, transform?: Transform): number {
  return !transform || (transform.rotates && transform !== layer.finalTransform) ? 1 : 0;
}

export const turnsOf = (loop: Loop, layer: Layer, transform?: Transform): number =>
  loop.turns[turnKey(layer, transform)] ?? usualTurns(layer, transform);

export function loopMoves(fractal: Fractal, loop: Loop): boolean {
  const layerTurns = (layer: Layer): boolean =>
    layer.subFlameRef?.embedded
      ? turnsOf(loop, layer) !== 0 && loopMoves(layer.subFlameRef.embedded, PLAIN_LOOP)
      : allTransforms(layer).some((transform) => turnsOf(loop, layer, transform) !== 0);
  return loop.paletteTurns !== 0 || loop.cameraTurns !== 0 || fractal.layers.some((l) => l.visible && layerTurns(l));
}

const fraction = (value: number): number => value - Math.floor(value);

/** The most that a channel may differ between a palette's ends for them to pass as one colour. */
const JOINED_ENDS = 12;

/** Where its ends differ it slides along its own mirror image, or a colour would snap as the join went by. */
function cyclePalette(palette: Palette, turns: number): Palette {
  if (fraction(turns) === 0) return palette;
  const [first, last] = [0, palette.stops.length - 1].map((index) => parseColor(palette.stops[index].rgba));
  if (first.every((channel, i) => Math.abs(channel - last[i]) <= JOINED_ENDS)) return rotatePalette(palette, turns);

  const count = LIMITS.paletteStops.max;
  const sources = Array.from({ length: count }, (_, index) => {
    const unfolded = 2 * fraction((index + 0.5) / count / 2 - turns);
    return Math.min(unfolded, 2 - unfolded);
  });
  const ascending = [...sources].sort((a, b) => a - b);
  const colors = new Map(samplePalette(palette, ascending).map((color, i) => [ascending[i], formatColor(color)]));
  return { mode: 'stepped', stops: sources.map((at, i) => ({ pos: i / count, rgba: colors.get(at) as string })) };
}

function turnLayers(fractal: Fractal, loop: Loop, phase: number, paletteTurns: number): Fractal {
  const layers = fractal.layers.map((layer): Layer => {
    const turned = (transform: Transform): Transform => ({
      ...transform,
      affine: rotateMatrix(transform.affine, 360 * fraction(turnsOf(loop, layer, transform) * phase)),
    });
    const ref = layer.subFlameRef;
    return {
      ...layer,
      transforms: layer.transforms.map(turned),
      finalTransform: layer.finalTransform && turned(layer.finalTransform),
      palette: layer.palette && cyclePalette(layer.palette, paletteTurns),
      subFlameRef: ref?.embedded
        ? { ...ref, embedded: turnLayers(ref.embedded, PLAIN_LOOP, turnsOf(loop, layer) * phase, paletteTurns) }
        : ref,
    };
  });
  return { ...fractal, layers, palette: cyclePalette(fractal.palette, paletteTurns) };
}

/** The fractal a share `phase` of the way round its loop. Every whole phase is the fractal itself. */
export function loopAt(fractal: Fractal, loop: Loop, phase: number): Fractal {
  if (fraction(phase) === 0) return fractal;
  const angle = fractal.dimension === '3D' ? 'yaw' : 'rotate';
  return {
    ...turnLayers(fractal, loop, phase, loop.paletteTurns * phase),
    camera: { ...fractal.camera, [angle]: fractal.camera[angle] + 360 * fraction(loop.cameraTurns * phase) },
  };
}
