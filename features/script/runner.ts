import type { Engine, ScriptFailure, ScriptRequest } from '@/engine/protocol';
import { DEFAULT_PALETTE } from '@/flame/defaults';
import type { Fractal } from '@/flame/schema';
import { embedSubFlames } from '@/flame/sub-flames';

export interface ScriptContext extends Omit<ScriptRequest, 'source' | 'library'> {
  library: readonly Fractal[];
  print(line: string): void;
  signal: AbortSignal;
}

export type ScriptRunner = (source: string, context: ScriptContext) => Promise<Fractal | ScriptFailure>;

export const isFailure = (outcome: Fractal | ScriptFailure): outcome is ScriptFailure => 'message' in outcome;

/** Enough to find a cycle or too many layers, at a fraction of the size. */
function outlineOf(fractal: Fractal): Fractal {
  const layers = fractal.layers.map(({ subFlameRef: ref, ...layer }) => ({
    ...layer,
    transforms: [],
    finalTransform: null,
    palette: null,
    subFlameRef: ref?.embedded ? { ...ref, embedded: outlineOf(ref.embedded) } : ref,
  }));
  return { ...fractal, layers, palette: DEFAULT_PALETTE };
}

/** Runs scripts in the engine's sandbox. */
export const sandboxRunner =
  (engine: Engine): ScriptRunner =>
  async (source, { subject, seed, library, print, signal }) => {
    const request = { source, subject, seed, library: library.map(outlineOf) };
    const outcome = await engine.call('script', request, { onEvent: print, signal });
    if ('message' in outcome) return outcome;
    const { fractal, wantsFraming } = outcome;
    if (!wantsFraming) return fractal;
    const embedded = embedSubFlames(fractal, (id) => library.find((other) => other.id === id));
    const { camera, brightness } = await engine.call('frameAndExpose', { fractal: embedded }, { signal });
    return { ...fractal, camera, render: { ...fractal.render, brightness } };
  };
