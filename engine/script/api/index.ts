import * as z from 'zod';
import { newLayer } from '@/flame/defaults';
import * as edits from '@/flame/edits';
import { paletteNamed, PALETTES, randomPalette } from '@/flame/palettes';
import { Refusal } from '@/flame/refusal';
import { cameraSchema, renderSettingsSchema, type Fractal } from '@/flame/schema';
import { nameField, numberField } from '@/flame/schema/fields';
import { VARIATION_NAMES, variationNamed } from '@/flame/variations';
import type { Draft } from '../draft';
import { fields, method, property, refer, toPalette, type Kind, type Members } from '../members';
import { LAYER_FIELDS, layerMembers } from './layer';
import { transformMembers } from './transform';

function fractalMembers(draft: Draft): Members {
  /** The library's own rules apply here, where a refusal has a line. */
  function addOnTop(add: (fractal: Fractal) => Fractal) {
    const grown = add(draft.fractal);
    edits.checkSubFlames(grown, draft.library);
    draft.fractal = grown;
    return refer('layer', grown.layers[grown.layers.length - 1].id);
  }

  return {
    name: property(
      nameField,
      () => draft.fractal.name,
      (name) => {
        if (!draft.isNew) throw new Refusal('Only a creating script names its fractal. Use Rename in the Library.');
        draft.edit((fractal) => ({ ...fractal, name }));
      },
    ),
    dimension: { get: () => draft.fractal.dimension },
    palette: {
      get: () => draft.fractal.palette,
      set: (value) => draft.edit((fractal) => ({ ...fractal, palette: toPalette(value) })),
    },
    camera: { get: () => refer('camera') },
    render: { get: () => refer('render') },
    layers: { get: () => draft.fractal.layers.map(({ id }) => refer('layer', id)) },

    addLayer: method({ options: z.strictObject(LAYER_FIELDS).partial().default({}) }, ({ options }) =>
      addOnTop((fractal) => {
        const name = `Layer ${fractal.layers.length + 1}`;
        return edits.addLayers(fractal, [newLayer(fractal.dimension, { name, transforms: [], ...options })]);
      }),
    ),
    addSubFlame: method({ name: z.string() }, ({ name }) => {
      const source = draft.library.find((fractal) => fractal.name === name);
      if (!source) throw new Refusal(`The library has no fractal called "${name}".`);
      return addOnTop((fractal) => edits.addSubFlame(fractal, source));
    }),
    make3D() {
      if (!draft.isNew && draft.fractal.dimension === '2D')
        throw new Refusal('A 2D fractal stays 2D. Convert it in the Editor first.');
      draft.edit(edits.inThreeDimensions);
    },
    autoFrame() {
      draft.wantsFraming = true;
    },
  };
}

const paletteMembers = (draft: Draft): Members => ({
  names: { get: () => PALETTES.map(({ name }) => name) },
  named: method({ name: z.string() }, ({ name }) => paletteNamed(name)),
  random: () => randomPalette(draft.random),
  reverse: (palette) => edits.reversePalette(toPalette(palette)),
  rotate: method({ palette: z.unknown(), share: numberField }, ({ palette, share }) =>
    edits.rotatePalette(toPalette(palette), share),
  ),
  shiftHue: method({ palette: z.unknown(), degrees: numberField }, ({ palette, degrees }) =>
    edits.shiftHue(toPalette(palette), degrees),
  ),
});

/** What a script sees, as docs/scripting.md describes it. Making the members reads nothing yet. */
export const API: Record<Kind, (draft: Draft, ...ids: string[]) => Members> = {
  fractal: fractalMembers,
  layer: layerMembers,
  transform: transformMembers,
  camera: (draft) =>
    fields(
      cameraSchema.shape,
      () => draft.fractal.camera,
      (change) => draft.edit((fractal) => edits.setCamera(fractal, change)),
    ),
  render: (draft) =>
    fields(
      renderSettingsSchema.shape,
      () => draft.fractal.render,
      (change) => draft.edit((fractal) => edits.setRender(fractal, change)),
    ),
  palettes: paletteMembers,
  variations: () => ({
    names: { get: () => VARIATION_NAMES },
    params: method({ name: z.string() }, ({ name }) => variationNamed(name).params),
  }),
};

export const globalsOf = (draft: Draft) => ({
  fractal: refer('fractal'),
  layer: refer('layer', draft.selectedLayerId),
  palettes: refer('palettes'),
  variations: refer('variations'),
  library: draft.library.map(({ name }) => name),
});
