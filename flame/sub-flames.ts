import { Refusal } from './refusal';
import { LIMITS, type Fractal } from './schema';

export type FindFractal = (id: string) => Fractal | undefined;

/** Ids of the library fractals that this one draws directly. Embedded copies need none. */
export function referencedIds(fractal: Fractal): string[] {
  return fractal.layers.flatMap(({ subFlameRef: ref }) => {
    if (!ref) return [];
    return ref.embedded ? referencedIds(ref.embedded) : [ref.fractalId];
  });
}

/**
 * A copy that needs no library, as the engine and snapshots take it. Layers without a sub-flame keep their identity.
 * Refuses a cycle, a missing source, and too many levels or layers.
 */
export function embedSubFlames(root: Fractal, find: FindFractal): Fractal {
  let drawingLayers = 0;

  function embed(fractal: Fractal, ancestors: Fractal[]): Fractal {
    const path = [...ancestors, fractal];
    const layers = fractal.layers.map((layer) => {
      const ref = layer.subFlameRef;
      if (!ref) {
        if (++drawingLayers <= LIMITS.expandedLayers.max) return layer;
        throw new Refusal(`With its sub-flames, "${root.name}" would have over ${LIMITS.expandedLayers.max} layers.`);
      }
      const repeated = ref.embedded ? undefined : path.find(({ id }) => id === ref.fractalId);
      if (repeated) {
        const names = [...path.slice(path.indexOf(repeated)), repeated].map(({ name }) => `"${name}"`);
        throw new Refusal(`That would make a cycle: ${names.join(' → ')}.`);
      }
      const source = ref.embedded ?? find(ref.fractalId);
      if (!source) throw new Refusal(`The sub-flame of the layer "${layer.name}" is missing.`);
      if (path.length >= LIMITS.nestingLevels.max) {
        throw new Refusal(
          `Sub-flames nest at most ${LIMITS.nestingLevels.max} levels deep; "${root.name}" would pass that.`,
        );
      }
      return { ...layer, subFlameRef: { ...ref, embedded: embed(source, path) } };
    });
    return { ...fractal, layers };
  }

  return embed(root, []);
}
