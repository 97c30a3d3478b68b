import { pixelsPerUnit } from '../../camera';
import { formatColor, parseColor } from '../../color';
import { newTransform } from '../../defaults';
import { isIdentity, paletteOf } from '../../edits';
import { flatDeterminant, identity, multiply, radians, scaling, toFlat, type Matrix } from '../../matrix';
import { Refusal } from '../../refusal';
import { fractalSchema, parseRecord, type Fractal, type Layer, type Palette, type Transform } from '../../schema';
import { embedSubFlames } from '../../sub-flames';
import { paletteEntries } from '../palette-stops';
import { Report, type Note } from '../report';
import { documentComment } from './carried-document';
import { hasFlatMatrices, isFlatMatrix, readsDepth } from './depth';
import { readPack } from './read-pack';
import { findFlames } from './spans';
import { startTag, type Values } from './tags';
import { writeTransform } from './write-transform';

type DrawnLayer = Layer & { palette: Palette };

const isTilted = ({ dimension, camera }: Fractal): boolean =>
  dimension === '3D' && Boolean(camera.yaw || camera.pitch || camera.perspective);

/** The visible layers, with each sub-flame replaced by its own and every placement on the way applied. */
function drawnLayers(fractal: Fractal, outer: Matrix, report: Report): DrawnLayer[] {
  return fractal.layers.flatMap((layer) => {
    const { visible, opacity, blend, subFlameRef: ref } = layer;
    if (!visible) {
      report.add('dropped', 'Hidden layers were left out', layer.name);
      return [];
    }
    if (opacity < 1 || blend !== 'normal') report.add('dropped', 'A .flame has no layer opacity or blend mode');
    const placement = multiply(outer, layer.placement);
    if (ref?.embedded && isTilted(ref.embedded)) report.add('dropped', "A sub-flame's 3D camera was left out");
    if (ref?.embedded) return drawnLayers(ref.embedded, multiply(placement, ref.matrix), report);
    return [{ ...layer, placement, palette: paletteOf(fractal, layer) }];
  });
}

/** The final transform, with the layer's placement as its last step. */
function placedFinal({ finalTransform: final, placement }: Layer, report: Report): Transform | null {
  if (isIdentity(toFlat(placement))) return final;
  if (!final) return newTransform('2D', { colorSpeed: 0, affine: toFlat(placement) });
  if (final.opacity < 1) report.add('replaced', "Points that skip the final transform also skip the layer's placement");
  return { ...final, post: multiply(placement, final.post ?? identity('2D')) };
}

function paletteLines(palette: Palette): string[] {
  const colors = paletteEntries(palette).map((color) => color.map(Math.round));
  if (colors.some(([, , , alpha]) => alpha < 255)) {
    return colors.map((rgba, index) => startTag('color', { index, rgba }, true));
  }
  const hex = colors.map((color) => formatColor(color.slice(0, 3)).slice(1).toUpperCase()).join('');
  const rows = hex.match(/.{48}/g) ?? [];
  return [startTag('palette', { count: colors.length, format: 'RGB' }), ...rows.map((row) => `  ${row}`), '</palette>'];
}

function viewValues(fractal: Fractal, report: Report): Values {
  const { camera, render } = fractal;
  const isTransparent = render.background === 'transparent';
  if (isTransparent) report.add('replaced', 'The transparent background became black');
  if (isTilted(fractal)) report.add('dropped', 'flam3 ignores the 3D camera, though Apophysis and Fractorium read it');
  return {
    size: [render.width, render.height],
    center: [camera.centerX, camera.centerY],
    scale: pixelsPerUnit(camera, render),
    // Apophysis reads only the angle.
    angle: -radians(camera.rotate),
    rotate: camera.rotate,
    ...(isTilted(fractal) && {
      cam_yaw: -radians(camera.yaw),
      cam_pitch: radians(camera.pitch),
      cam_persp: camera.perspective / camera.distance,
      cam_zpos: camera.centerZ,
    }),
    oversample: render.supersample,
    filter: render.filterRadius,
    quality: render.quality,
    background: isTransparent
      ? [0, 0, 0]
      : parseColor(render.background)
          .slice(0, 3)
          .map((channel) => channel / 255),
    brightness: render.brightness,
    gamma: render.gamma,
    gamma_threshold: render.gammaThreshold,
    vibrancy: render.vibrancy,
    highlight_power: render.highlightPower,
    estimator_radius: render.densityRadius,
    estimator_minimum: render.densityMinimum,
    estimator_curve: render.densityCurve,
  };
}

/** Here a scaled layer keeps its exposure. flam3 gives the same picture if the camera does the scaling. */
function scaledByCamera(layer: DrawnLayer, fractal: Fractal): [DrawnLayer, Fractal] {
  const size = Math.sqrt(Math.abs(flatDeterminant(layer.placement)));
  if (size === 0 || isTilted(fractal)) return [layer, fractal];
  const { centerX, centerY, scale } = fractal.camera;
  const camera = { ...fractal.camera, centerX: centerX / size, centerY: centerY / size, scale: scale * size };
  const placement = multiply(scaling(1 / size), layer.placement);
  return [
    { ...layer, placement },
    { ...fractal, camera },
  ];
}

function writeLayer(name: string, placed: DrawnLayer, whole: Fractal, report: Report): string {
  const [layer, fractal] = scaledByCamera(placed, whole);
  if (!hasFlatMatrices(layer) || !isFlatMatrix(placed.placement)) {
    report.add('dropped', 'The z parts of 3D matrices were left out');
  }
  const writing = { report, usesDepth: fractal.dimension === '3D' || readsDepth(layer) };
  const final = placedFinal(layer, report);
  const head = startTag('flame', {
    name,
    version: 'Fractal Art Creator',
    ...viewValues(fractal, report),
    palette_mode: layer.palette.mode === 'smooth' ? 'linear' : 'step',
    new_linear: 1,
  });
  const body = [
    ...layer.transforms.map((transform) => writeTransform(transform, false, writing)),
    ...(final ? [writeTransform(final, true, writing)] : []),
    ...paletteLines(layer.palette),
  ];
  return [head, ...body.map((line) => `  ${line}`), '</flame>\n'].join('\n');
}

const RECORD_KEYS = new Set(['id', 'parentIds', 'createdAt', 'updatedAt', 'thumbnailUri']);

/** The same text for two fractals that differ only in when and where they are stored. */
function contentOf(fractal: Fractal): string {
  return JSON.stringify(parseRecord(fractalSchema, fractal), (key, value) =>
    RECORD_KEYS.has(key) ? undefined : value,
  );
}

function readsBackAs(flames: string, fractal: Fractal): boolean {
  try {
    return contentOf(readPack(flames, '')[0].read().fractal) === contentOf(fractal);
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

/**
 * Text for flam3 and its kin, and what they will miss. This app reads all of it back.
 * The fractal has its sub-flames embedded (`embedSubFlames`).
 */
export function writeFlame(source: Fractal): { text: string; report: Note[] } {
  const fractal = embedSubFlames(source, () => undefined);
  const report = new Report();
  const layers = drawnLayers(fractal, identity('2D'), report);
  if (layers.length === 0) throw new Refusal('Every layer is hidden. Show one to export it as .flame.');
  if (layers.length > 1)
    report.add('replaced', `A .flame has no layers, so each of the ${layers.length} became a flame`);
  const flames = layers
    .map((layer) =>
      writeLayer(layers.length > 1 ? `${fractal.name} - ${layer.name}` : fractal.name, layer, fractal, report),
    )
    .join('');
  const comment = readsBackAs(flames, fractal) ? '' : `${documentComment(fractal, findFlames(flames))}\n`;
  return { text: `<flames>\n${comment}${flames}</flames>\n`, report: report.notes() };
}
