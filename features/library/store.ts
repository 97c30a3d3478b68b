import { withDefaultDevice } from '@/features/settings/store';
import { newId } from '@/flame/defaults';
import { checkedName, checkSubFlames, embedSource, usersOf, withSuffix } from '@/flame/edits';
import { Refusal } from '@/flame/refusal';
import { fractalSchema, parseRecord, type Fractal } from '@/flame/schema';
import { embedSubFlames, referencedIds } from '@/flame/sub-flames';
import { CACHE_FOLDER, files } from '@/services/files';
import { createCollection } from '@/services/records';

export const fractals = createCollection({ folder: 'fractals', noun: 'fractal', schema: fractalSchema });

export const thumbnailFolder = (id: string): string => `${CACHE_FOLDER}/thumbnails/${id}`;

/** A new path for each new picture, so that a thumbnail which exists is never out of date. */
const withFreshThumbnail = (fractal: Fractal): Fractal => ({
  ...fractal,
  thumbnailUri: `${thumbnailFolder(fractal.id)}/${newId()}.png`,
});

/** The fractal as the engine takes it. */
export const withSubFlames = (fractal: Fractal): Fractal => embedSubFlames(fractal, fractals.get);

function existing(id: string): Fractal {
  const fractal = fractals.get(id);
  if (!fractal) throw new Refusal('That fractal has been deleted.');
  return fractal;
}

/** Replaces a library fractal's picture and autosaves it. Refuses a cycle, or too much nesting here or in its users. */
export function updateFractal(fractal: Fractal): void {
  const library = fractals.all();
  checkSubFlames(fractal, library);
  fractals.edit(withFreshThumbnail(fractal));
  fractals.stage(...usersOf(fractal.id, library).map(withFreshThumbnail));
}

/** Adds each as a new fractal with an id of its own, the first one at the top. A failed save is shown and retried. */
export async function addFractals(drafts: readonly Fractal[]): Promise<Fractal[]> {
  const now = Date.now();
  const added = drafts.map((draft, index) => {
    const time = new Date(now - index).toISOString();
    return parseRecord(
      fractalSchema,
      withFreshThumbnail({ ...withDefaultDevice(draft), id: newId(), createdAt: time, updatedAt: time }),
    );
  });
  fractals.stage(...added);
  await fractals.flush();
  return added;
}

export const addFractal = async (draft: Fractal): Promise<Fractal> => (await addFractals([draft]))[0];

export function duplicateFractal(id: string): Promise<Fractal> {
  const original = existing(id);
  return addFractal({ ...original, name: withSuffix(original.name, ' copy') });
}

export async function renameFractal(id: string, name: string): Promise<void> {
  await fractals.save({ ...existing(id), name: checkedName(name) });
}

/** The fractals with a layer that draws this one. */
export async function directUsersOf(id: string): Promise<Fractal[]> {
  await fractals.refresh();
  return fractals.all().filter((fractal) => referencedIds(fractal).includes(id));
}

/** Its users first get a copy of it, and it is deleted only once they are saved. */
export async function deleteFractal(id: string): Promise<void> {
  const users = await directUsersOf(id);
  const source = existing(id);
  fractals.stage(...users.map((user) => embedSource(user, source)));
  if (users.length > 0 && !(await fractals.flush({ quiet: true }))) {
    fractals.stage(...users);
    throw new Refusal(`"${source.name}" was not deleted, because the fractals that use it could not be saved.`);
  }
  await fractals.remove(id);
  await files.remove(thumbnailFolder(id));
}
