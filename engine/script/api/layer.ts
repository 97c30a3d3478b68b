import * as z from 'zod';
import { newTransform } from '@/flame/defaults';
import * as edits from '@/flame/edits';
import { multiply, rotation, scaling, translation } from '@/flame/matrix';
import { mutateLayer } from '@/flame/mutation';
import { BLEND_MODES, type Layer } from '@/flame/schema';
import { nameField, numberField, unitField } from '@/flame/schema/fields';
import type { Draft } from '../draft';
import { fields, method, refer, toPalette, type Members } from '../members';
import { transformOptions, withOptions } from './transform';

export const LAYER_FIELDS = { name: nameField, visible: z.boolean(), opacity: unitField, blend: z.enum(BLEND_MODES) };

export function layerMembers(draft: Draft, id: string): Members {
  const read = (): Layer => draft.layer(id);
  const edit = (change: (layer: Layer) => Layer): void => draft.editLayer(id, change);
  const place = (step: number[]): void => edit((layer) => edits.placeLayer(layer, step));
  const aboutView = (step: number[]): number[] => {
    const { centerX, centerY } = draft.fractal.camera;
    return multiply(translation(centerX, centerY), multiply(step, translation(-centerX, -centerY)));
  };
  const final = () => {
    const { finalTransform } = read();
    return finalTransform && refer('transform', id, finalTransform.id);
  };

  return {
    ...fields(LAYER_FIELDS, read, (change) => edit((layer) => ({ ...layer, ...change }))),
    palette: {
      get: () => read().palette,
      set: (value) => edit((layer) => ({ ...layer, palette: value === null ? null : toPalette(value) })),
    },
    isSubFlame: { get: () => read().subFlameRef !== null },
    transforms: { get: () => read().transforms.map((transform) => refer('transform', id, transform.id)) },
    final: { get: final },

    addTransform: method({ options: transformOptions }, ({ options }) => {
      const added = newTransform(draft.fractal.dimension);
      edit((layer) =>
        edits.updateTransform(edits.addTransform(layer, added), added.id, () => withOptions(added, options)),
      );
      return refer('transform', id, added.id);
    }),
    setFinal: method({ options: transformOptions }, ({ options }) => {
      edit((layer) => {
        const fresh = edits.addFinalTransform({ ...layer, finalTransform: null });
        return edits.updateTransform(fresh, fresh.finalTransform?.id ?? '', (transform) =>
          withOptions(transform, options),
        );
      });
      return final();
    }),
    addSymmetry: method({ folds: z.number(), mirror: z.boolean().default(false) }, (symmetry) =>
      edit((layer) => edits.addSymmetry(layer, symmetry)),
    ),
    mutate: method({ strength: unitField }, (mutation) => edit((layer) => mutateLayer(layer, mutation, draft.random))),

    rotate: method({ degrees: numberField }, ({ degrees }) => place(aboutView(rotation(degrees)))),
    scale: method({ factor: numberField }, ({ factor }) => place(aboutView(scaling(factor)))),
    move: method({ x: numberField, y: numberField }, ({ x, y }) => place(translation(x, y))),

    duplicate() {
      draft.edit((fractal) => edits.duplicateLayer(fractal, id));
      const { layers } = draft.fractal;
      return refer('layer', layers[layers.indexOf(read()) + 1].id);
    },
    remove: () => draft.edit((fractal) => edits.deleteLayer(fractal, id)),
  };
}
