import type { Fractal } from '../schema';
import { embedSubFlames, referencedIds } from '../sub-flames';

/** The library fractals that draw this one, directly or through others. */
export function usersOf(id: string, library: readonly Fractal[]): Fractal[] {
  const directUsers = new Map<string, Fractal[]>();
  for (const fractal of library) {
    for (const source of referencedIds(fractal)) {
      if (!directUsers.get(source)?.push(fractal)) directUsers.set(source, [fractal]);
    }
  }
  const users = new Set(directUsers.get(id));
  for (const user of users) directUsers.get(user.id)?.forEach((further) => users.add(further));
  return [...users];
}

/** Refuses a version of a library fractal that makes a cycle, or too many levels or layers in it or in its users. */
export function checkSubFlames(fractal: Fractal, library: readonly Fractal[]): void {
  const byId = new Map([...library, fractal].map((member) => [member.id, member]));
  for (const root of [fractal, ...usersOf(fractal.id, [...byId.values()])]) embedSubFlames(root, (id) => byId.get(id));
}

/** Gives a fractal its own copy of a source that is about to be deleted, so that it keeps its picture. */
export function embedSource(fractal: Fractal, source: Fractal): Fractal {
  if (!referencedIds(fractal).includes(source.id)) return fractal;
  const layers = fractal.layers.map((layer) => {
    const ref = layer.subFlameRef;
    const embedded = ref?.embedded ? embedSource(ref.embedded, source) : ref?.fractalId === source.id && source;
    return ref && embedded ? { ...layer, subFlameRef: { ...ref, embedded } } : layer;
  });
  return { ...fractal, layers };
}
