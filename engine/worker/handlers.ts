import { Machine } from '../machine';
import { encodeBand, type Deflate } from '../png/band';
import type { Handlers } from '../protocol';
import { Developer } from './developer';
import type { WorkerMethods } from './protocol';
import { Share } from './share';
import { bytesOf, toParcels } from './spans';
import { Walker } from './walker';

const ENOUGH_LIT = 256;

function countLit(pixels: Uint8Array): number {
  let lit = 0;
  for (let alpha = 3; alpha < pixels.length && lit < ENOUGH_LIT; alpha += 4) if (pixels[alpha] > 0) lit++;
  return lit;
}

/** A render worker. Every call is short and runs to its end, so the caller decides what goes first and what stops. */
export function renderWorkerHandlers(deflate: Deflate): Handlers<WorkerMethods> {
  /** The fastest machine first, and the most precise last. */
  const engines: { machine: Machine; walker: Walker; developer: Developer }[] = [];
  const shares = new Map<number, { share: Share; walker: Walker }>();

  function opened(id: number): { share: Share; walker: Walker } {
    const entry = shares.get(id);
    if (!entry) throw new Error('There is not enough memory for this picture.');
    return entry;
  }

  return {
    load(code) {
      const machine = new Machine(code);
      engines.push({ machine, walker: new Walker(machine), developer: new Developer(machine) });
    },
    open({ id, tiling, owner, colorTable, precise }) {
      const { machine, walker } = engines[precise ? engines.length - 1 : 0];
      shares.set(id, { share: new Share(machine, tiling, owner, colorTable), walker });
    },
    close({ id }) {
      const { share, walker } = opened(id);
      walker.forget(share);
      share.release();
      shares.delete(id);
    },
    advance(request) {
      const { share, walker } = opened(request.id);
      return walker.advance(share, request);
    },
    read({ id, area, spare }) {
      const { share, walker } = opened(id);
      walker.flush(share);
      return { pieces: share.read(area, spare), spare };
    },
    develop(request) {
      const pixels = engines[0].developer.develop(request);
      const spare = request.pieces.flat().map(({ buffer }) => buffer);
      return { pixels: toParcels(pixels, spare)[0], lit: countLit(pixels), spare };
    },
    trace: ({ run, steps }) => engines[0].walker.trace(run, steps),
    encode: ({ pixels, width, hasAlpha }) => ({
      band: encodeBand(bytesOf(pixels), width, hasAlpha, deflate),
      spare: [pixels.buffer],
    }),
  };
}
