import { matrixAt } from '../edits';
import { replaced } from '../edits/lists';
import { clamp, type Clip, type CurveBinding, type Fractal, type Transform } from '../schema';
import { bindablesOf, type Bindable } from './parameters';

const inKeyframes = ({ keyframes }: Clip, path: string): (Bindable | undefined)[] =>
  keyframes.map(({ fractalSnapshot }) => bindablesOf(fractalSnapshot).get(path));

/** The parameter that a path names, if every keyframe of the clip has it. */
export function bindableAt(clip: Clip, path: string): Bindable | undefined {
  const found = inKeyframes(clip, path);
  return found.every(Boolean) ? found[0] : undefined;
}

export const bindablesOfClip = (clip: Clip): Bindable[] =>
  [...bindablesOf(clip.keyframes[0].fractalSnapshot).values()].filter(({ path }) => bindableAt(clip, path));

/** Why a binding cannot be played, if it cannot. */
export function bindingProblem(clip: Clip, { path, min, max }: CurveBinding): string | undefined {
  const bindable = bindableAt(clip, path);
  if (!bindable) return `${path} is missing from a keyframe of this clip.`;
  const { label, limits } = bindable;
  if (!(Math.min(min, max) >= limits.min && Math.max(min, max) <= limits.max)) {
    const lowest = limits.min > 0 && limits.min < 1e-6 ? 'above 0' : `at least ${limits.min}`;
    return `${label} must be ${lowest} and at most ${limits.max.toLocaleString('en')}.`;
  }
}

/** Starts from the parameter's own value, with a swing that shows and that its limits allow. */
export function newBinding({ path, value, limits }: Bindable): CurveBinding {
  const swing = Math.abs(value) / 2 || 0.5;
  const [min, max] = value + swing <= limits.max ? [value, value + swing] : [clamp(value - swing, limits), value];
  return { path, min, max, source: 'audio' };
}

export function boundValue({ min, max }: CurveBinding, level: number, { whole }: Bindable): number {
  const value = min + level * (max - min);
  return whole ? Math.round(value) : value;
}

/** A copy of `node` with one number set. A post matrix or xaos row that was left out is filled in first. */
function withNumber(node: unknown, [key, ...rest]: string[], value: number, siblings = 0): unknown {
  if (key === undefined) return value;
  if (Array.isArray(node)) return replaced(node, Number(key), withNumber(node[Number(key)], rest, value, node.length));
  const part = node as Record<string, unknown>;
  const leftOut = (): number[] => (key === 'post' ? matrixAt(node as Transform, 'post') : Array(siblings).fill(1));
  return { ...part, [key]: rest.length === 0 ? value : withNumber(part[key] ?? leftOut(), rest, value) };
}

/** The snapshot with each bound parameter at the value for this level of the curve. */
export function withBoundValues(snapshot: Fractal, bindings: CurveBinding[], level: number): Fractal {
  return bindings.reduce((fractal, binding) => {
    const bindable = bindablesOf(snapshot).get(binding.path);
    if (!bindable) return fractal;
    return withNumber(fractal, binding.path.match(/\w+/g) ?? [], boundValue(binding, level, bindable)) as Fractal;
  }, snapshot);
}
