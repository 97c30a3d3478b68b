import { newFractal, newLayer } from '../../defaults';
import { layerInDimension } from '../../edits';
import { identity } from '../../matrix';
import { fractalSchema, LIMITS, parseRecord, type Fractal, type Layer, type Transform } from '../../schema';
import type { Report } from '../report';
import { fittedName } from '../text';
import { Attributes } from './attributes';
import { hasFlatMatrices, readsDepth, withoutCarriedDepth } from './depth';
import { dialectOf, type Reading } from './dialect';
import type { Element } from './elements';
import { reportLeftovers } from './leftovers';
import { readPalette } from './read-palette';
import { readTransforms } from './read-transforms';
import { readView } from './read-view';

const KNOWN_ELEMENTS = ['xform', 'finalxform', 'symmetry', 'palette', 'colors', 'color', 'edit'];
const MIRRORED_DEPTH = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, -1, 0];

interface LayerElements {
  attributes: Attributes;
  elements: Element[];
}

/** A flame without `<layer>` elements is one layer. */
function groupedByLayer(children: Element[], report: Report): LayerElements[] {
  const groups: LayerElements[] = [{ attributes: new Attributes(), elements: [] }];
  for (const element of children) {
    if (element.name === 'layer') groups.push({ attributes: element.attributes, elements: [] });
    else if (KNOWN_ELEMENTS.includes(element.name)) groups[groups.length - 1].elements.push(element);
    else report.add('dropped', 'Elements that the app lacks were left out', `<${element.name}>`);
  }
  const drawing = groups.filter(({ elements }) => elements.some(({ name }) => name === 'xform'));
  if (groups.length - 1 > drawing.length) report.add('dropped', 'Layers without transforms were left out');
  const { max } = LIMITS.layers;
  if (drawing.length > max)
    report.add('dropped', `A fractal holds ${max} layers, so ${drawing.length - max} were left out`);
  return drawing.length > 0 ? drawing.slice(0, max) : [groups[0]];
}

function readLayers(flame: Attributes, children: Element[], reading: Reading): Layer[] {
  const { report } = reading;
  const solo = flame.number('soloxform');
  const libraryPalette = flame.text('palette');
  // The hue turns only a palette from flam3's library.
  flame.text('hue');
  const isSmooth = flame.text('palette_mode')?.toLowerCase() === 'linear' || flame.number('smooth_gradient') === 1;
  const groups = groupedByLayer(children, report);
  if (groups.length > 1) report.add('replaced', 'Layers that shared one exposure are exposed separately and added');
  return groups.map(({ attributes, elements }, index) => {
    const mode = attributes.number('smooth_gradient') === 1 || isSmooth ? 'smooth' : 'stepped';
    const layer = newLayer('3D', {
      name: fittedName(attributes.text('name'), `Layer ${index + 1}`, report),
      visible: attributes.number('visible') !== 0,
      opacity: report.clamped('layer weight', attributes.number('weight') ?? 1, LIMITS.unit),
      blend: groups.length > 1 ? 'add' : 'normal',
      ...readTransforms(elements, solo, reading),
      palette: readPalette(elements, mode, libraryPalette, report),
    });
    reportLeftovers(attributes, report);
    return layer;
  });
}

function withFittedVariations(layer: Layer, dropsDepth: boolean, report: Report): Layer {
  const fitted = (transform: Transform): Transform => {
    const variations = dropsDepth ? withoutCarriedDepth(transform.variations) : transform.variations;
    const { max } = LIMITS.variations;
    for (const { name } of variations.slice(max)) {
      report.add('dropped', `A transform holds ${max} variations, so these were left out`, name);
    }
    return { ...transform, variations: variations.slice(0, max) };
  };
  const { transforms, finalTransform } = layer;
  return { ...layer, transforms: transforms.map(fitted), finalTransform: finalTransform && fitted(finalTransform) };
}

export function readFlame(name: string, flame: Attributes, children: Element[], report: Report): Fractal {
  const reading = { dialect: dialectOf(flame), report };
  const read = readLayers(flame, children, reading);
  const { camera, render, mirrorsDepth } = readView(flame, reading);
  reportLeftovers(flame, report);

  const isSpatial = Boolean(camera.yaw || camera.pitch || camera.perspective) || !read.every(hasFlatMatrices);
  const dimension = isSpatial ? '3D' : '2D';
  const placement = mirrorsDepth ? MIRRORED_DEPTH : identity('3D');
  const layers = read.map((layer, index) => {
    const dropsDepth = !reading.dialect.carriesDepth && (isSpatial || readsDepth(layer));
    const fitted = withFittedVariations(layer, dropsDepth, report);
    return layerInDimension({ ...fitted, placement, palette: index === 0 ? null : layer.palette }, dimension);
  });
  const palette = read[0].palette ?? undefined;
  return parseRecord(fractalSchema, newFractal({ name, dimension, layers, camera, render, palette }));
}
