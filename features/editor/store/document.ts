import type { Fractal } from '@/flame/schema';

/** Where the open fractal is kept: a library record, or a keyframe of an animation. */
export interface EditorDocument {
  /** Equal for two documents that stand for the same place. */
  key: string;
  /** Undefined once it has been deleted. */
  read(): Fractal | undefined;
  /** Called once for each undo step, and read back at once. It may throw a `Refusal`. */
  write(fractal: Fractal): void;
  /** Reports changes made from elsewhere. Returns the function that stops it. */
  subscribe(listener: () => void): () => void;
}

/** The part of a fractal that edits and undo act on. Its name, times and thumbnail belong to where it is kept. */
export function artOf({ dimension, layers, camera, palette, render }: Fractal) {
  return { dimension, layers, camera, palette, render };
}

export function isSameArt(a: Fractal, b: Fractal): boolean {
  const [first, second] = [Object.values(artOf(a)), Object.values(artOf(b))];
  return first.every((part, i) => part === second[i] || JSON.stringify(part) === JSON.stringify(second[i]));
}
