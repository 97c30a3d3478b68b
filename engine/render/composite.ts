import { parseColor } from '@/flame/color';
import { SETTINGS } from '../kernels/layout';
import type { Machine } from '../machine';
import type { Emptiness } from '../protocol';
import type { Drawing } from './develop';
import { isShown, type Leaf, type SceneNode } from './scene';

const PIECE_BYTES = 2 ** 18;

/** Runs a pixel kernel over `target` a piece at a time, with the matching piece of `source` beside it. */
function inPieces(
  machine: Machine,
  target: Uint8Array,
  source: Uint8Array | null,
  kernel: (target: number, source: number, bytes: number) => void,
): void {
  const [targetPiece, sourcePiece] = [machine.allocate(PIECE_BYTES), machine.allocate(PIECE_BYTES)];
  for (let at = 0; at < target.length; at += PIECE_BYTES) {
    const piece = target.subarray(at, at + PIECE_BYTES);
    machine.bytes.set(piece, targetPiece);
    if (source) machine.bytes.set(source.subarray(at, at + PIECE_BYTES), sourcePiece);
    kernel(targetPiece, sourcePiece, piece.length);
    piece.set(machine.bytes.subarray(targetPiece, targetPiece + piece.length));
  }
  machine.free(targetPiece, sourcePiece);
}

/** Changes premultiplied pixels in place into what a file holds: straight alpha, over the background. */
export function flatten(machine: Machine, pixels: Uint8Array, background: string): void {
  if (background === 'transparent') {
    return inPieces(machine, pixels, null, (piece, _, bytes) => machine.kernels.unpremultiply(piece, bytes));
  }
  const [color] = new Int32Array(Uint8Array.from(parseColor(background)).buffer);
  inPieces(machine, pixels, null, (piece, _, bytes) => machine.kernels.underlay(piece, bytes, color));
}

/** A picture is empty only if all its parts are. */
export const emptinessOfAll = (parts: (Emptiness | null)[]): Emptiness | null =>
  parts.includes(null) ? null : (parts.find((part) => part !== 'outside') ?? parts[0] ?? 'hidden');

export interface Painter {
  machine: Machine;
  /** Pixels to draw in at a depth of grouping. They may hold anything, and one depth may get the same again. */
  sheet(depth: number): Uint8Array;
  /** May draw on the sheet at `depth`, or return pixels of its own, which are left unchanged. */
  drawLeaf(leaf: Leaf, depth: number): Promise<Drawing>;
}

const isPlain = (nodes: SceneNode[]): boolean => nodes.length === 1 && nodes[0].opacity === 1;

/** How many sheets `composite` asks for. */
export function countSheets(nodes: SceneNode[]): number {
  const shown = nodes.filter(isShown);
  const below = Math.max(0, ...shown.map((node) => ('leaf' in node ? 1 : countSheets(node.children))));
  return below + (isPlain(shown) ? 0 : 1);
}

/** Blends the nodes, bottom first, onto transparency. */
export async function composite(nodes: SceneNode[], painter: Painter, depth = 0): Promise<Drawing> {
  const { machine } = painter;
  const draw = (node: SceneNode, at: number): Promise<Drawing> =>
    'leaf' in node ? painter.drawLeaf(node.leaf, at) : composite(node.children, painter, at);
  const shown = nodes.filter(isShown);
  // Over transparency, every blend mode leaves a lone layer as it is.
  if (isPlain(shown)) return draw(shown[0], depth);

  const pixels = painter.sheet(depth).fill(0);
  const parts: (Emptiness | null)[] = [];
  for (const node of shown) {
    const drawing = await draw(node, depth + 1);
    machine.setReals(SETTINGS, [node.opacity]);
    inPieces(machine, pixels, drawing.pixels, (...args) => machine.kernels[node.blend](...args));
    parts.push(drawing.emptiness);
  }
  return { pixels, emptiness: emptinessOfAll(parts) };
}
