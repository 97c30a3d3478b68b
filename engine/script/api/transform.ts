import * as z from 'zod';
import { newVariation } from '@/flame/defaults';
import * as edits from '@/flame/edits';
import { toDimension } from '@/flame/matrix';
import { Refusal } from '@/flame/refusal';
import { STAGES, transformSchema, type Transform } from '@/flame/schema';
import { numberField } from '@/flame/schema/fields';
import type { Draft } from '../draft';
import { fields, method, property, refer, referenceSchema, type Members } from '../members';

const PLAIN_FIELDS = transformSchema.pick({
  weight: true,
  color: true,
  colorSpeed: true,
  opacity: true,
  rotates: true,
});

const matrixSchema = z
  .array(numberField)
  .refine(({ length }) => length === 6 || length === 12, 'needs 6 or 12 numbers');

/** What `addTransform` and `setFinal` take. Variations are amounts by name. */
export const transformOptions = z
  .strictObject({
    ...PLAIN_FIELDS.shape,
    affine: matrixSchema,
    post: matrixSchema,
    variations: z.record(z.string(), numberField),
  })
  .partial()
  .default({});

function fitted(matrix: number[], like: number[]): number[] {
  if (matrix.length > like.length) throw new Refusal('A 2D fractal takes matrices of 6 numbers.');
  return toDimension(matrix, edits.dimensionOf(like));
}

export function withOptions(
  transform: Transform,
  { affine, post, variations, ...plain }: z.infer<typeof transformOptions>,
): Transform {
  const added = variations && Object.entries(variations).map(([name, amount]) => newVariation(name, amount));
  return {
    ...transform,
    ...plain,
    ...(affine && { affine: fitted(affine, transform.affine) }),
    ...(post && { post: fitted(post, transform.affine) }),
    ...(added && { variations: added }),
  };
}

const slot = z.enum(['affine', 'post']).default('affine');

export function transformMembers(draft: Draft, layerId: string, id: string): Members {
  const read = (): Transform => draft.transform(layerId, id);
  const edit = (change: (transform: Transform) => Transform): void => draft.editTransform(layerId, id, change);
  const editMatrix = (at: edits.MatrixSlot, change: (matrix: number[]) => number[]): void =>
    edit((transform) => edits.withMatrix(transform, at, change(edits.matrixAt(transform, at))));
  const matrixProperty = (at: edits.MatrixSlot) =>
    property(
      matrixSchema,
      () => edits.matrixAt(read(), at),
      (matrix) => editMatrix(at, (old) => fitted(matrix, old)),
    );
  const placeOf = (name: string): number => read().variations.findIndex((variation) => variation.name === name);
  const newest = () => refer('transform', layerId, draft.layer(layerId).transforms.slice(-1)[0].id);

  return {
    ...fields(PLAIN_FIELDS.shape, read, (change) => edit((transform) => ({ ...transform, ...change }))),
    affine: matrixProperty('affine'),
    post: matrixProperty('post'),
    variations: { get: () => read().variations },

    rotate: method({ degrees: numberField, slot }, ({ degrees, slot }) =>
      editMatrix(slot, (m) => edits.rotateMatrix(m, degrees)),
    ),
    scale: method({ factor: numberField, slot }, ({ factor, slot }) =>
      editMatrix(slot, (m) => edits.scaleMatrix(m, factor)),
    ),
    move: method({ x: numberField, y: numberField, slot }, ({ x, y, slot }) =>
      editMatrix(slot, (m) => edits.translateMatrix(m, [x, y])),
    ),
    flip: method({ direction: z.enum(['horizontal', 'vertical']), slot }, ({ direction, slot }) =>
      editMatrix(slot, (m) => edits.flipMatrix(m, direction)),
    ),

    setVariation: method(
      {
        name: z.string(),
        amount: numberField.default(1),
        params: z.record(z.string(), numberField).default({}),
        stage: z.enum(STAGES).optional(),
      },
      ({ name, amount, params, stage }) =>
        edit((transform) => {
          const place = placeOf(name);
          const having = place < 0 ? edits.addVariation(transform, name) : transform;
          return edits.updateVariation(having, place < 0 ? transform.variations.length : place, {
            amount,
            params,
            ...(stage && { stage }),
          });
        }),
    ),
    removeVariation: method({ name: z.string() }, ({ name }) =>
      edit((transform) => edits.deleteVariation(transform, placeOf(name))),
    ),

    setXaos: method({ next: referenceSchema, factor: numberField }, ({ next, factor }) =>
      draft.editLayer(layerId, (layer) => edits.setXaos(layer, id, next.$ids[1], factor)),
    ),
    duplicate() {
      draft.editLayer(layerId, (layer) => edits.duplicateTransform(layer, id));
      return newest();
    },
    link() {
      draft.editLayer(layerId, (layer) => edits.addLinkedTransform(layer, id));
      return newest();
    },
    remove: () => draft.editLayer(layerId, (layer) => edits.deleteTransform(layer, id)),
  };
}
