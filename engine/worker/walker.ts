import * as at from '../kernels/layout';
import { GRID, PAGE, STEP_MODE } from '../kernels/layout';
import type { Machine } from '../machine';
import { PARCEL_BYTES, type AdvanceRequest, type AdvanceResult, type Parcel, type Run } from './protocol';
import type { Share } from './share';
import { bytesOf, countTiles, toParcels } from './spans';
import { startRun, stepOf } from './start-run';

/** Hits wait until there are this many bytes of them, so that a tile gets many while it is in the cache. */
const INBOX_BYTES = 2 ** 22;

interface RunState {
  spatial: boolean;
  records: number;
  end: number;
  /** Its memory, while another run has the machine. */
  saved?: { ints: Int32Array; reals: ArrayLike<number> };
}

/** Runs chaos games on one machine, one histogram at a time, and sees that each hit reaches its owner. */
export class Walker {
  private readonly runs = new Map<Share, RunState>();
  private current?: Share;
  private readonly inbox: number;
  private inboxEnd: number;

  constructor(private readonly machine: Machine) {
    this.inbox = this.inboxEnd = machine.allocate(INBOX_BYTES + PARCEL_BYTES);
  }

  /** Adds the hits that wait for this share. */
  flush(share: Share): void {
    if (share !== this.current) return;
    share.addPages(this.inbox, this.inboxEnd);
    this.inboxEnd = this.inbox;
  }

  forget(share: Share): void {
    this.runs.delete(share);
    if (share !== this.current) return;
    this.current = undefined;
    this.inboxEnd = this.inbox;
  }

  private putAside(): void {
    if (!this.current) return;
    const { ints, reals } = this.machine;
    const state = this.runs.get(this.current);
    if (state) state.saved = { ints: ints.slice(0, state.end / 4), reals: reals.slice(0, state.end / 4) };
    this.flush(this.current);
    this.current = undefined;
  }

  private switchTo(share: Share): void {
    if (share === this.current) return;
    this.putAside();
    this.current = share;
    const { machine } = this;
    const { saved } = this.runs.get(share) ?? {};
    if (saved) {
      // Integers go last: where both are views of one buffer, they restore it bit for bit.
      machine.reals.set(saved.reals);
      machine.ints.set(saved.ints);
    }
    const { tiling } = share;
    for (const key of ['width', 'height', 'top', 'tileShift'] as const) machine.setInt(GRID[key], tiling[key]);
    for (let tile = countTiles(tiling) - 1; tile >= 0; tile--) {
      machine.setInt(at.TILE_NUMBERS + 4 * tile, Math.floor(tile / tiling.owners));
      machine.setInt(at.TILE_OUTBOXES + 4 * tile, at.OUTBOX_ENDS + 4 * (tile % tiling.owners));
    }
  }

  private receive(share: Share, pages: Uint8Array): void {
    for (let from = 0; from < pages.length; from += PARCEL_BYTES) {
      const part = pages.subarray(from, from + PARCEL_BYTES);
      this.machine.bytes.set(part, this.inboxEnd);
      this.inboxEnd += part.length;
      if (this.inboxEnd - this.inbox >= INBOX_BYTES) this.flush(share);
    }
  }

  advance(share: Share, { run, steps, mail, spare }: AdvanceRequest): AdvanceResult {
    const started = performance.now();
    this.switchTo(share);
    for (const parcel of mail) {
      this.receive(share, bytesOf(parcel));
      spare.push(parcel.buffer);
    }
    if (run)
      this.runs.set(share, { spatial: run.walk.spatial, records: run.records, end: startRun(this.machine, run) });
    const state = this.runs.get(share);
    const result = state && steps > 0 ? this.plot(share, state, steps, spare) : { mail: [], plotted: 0, lost: 0 };
    return { ...result, spare, milliseconds: performance.now() - started };
  }

  private plot(share: Share, { spatial, records }: RunState, steps: number, spare: ArrayBuffer[]) {
    const { machine } = this;
    const tiles = countTiles(share.tiling);
    // Every hit might be for one owner. Memory that is never written costs nothing.
    const outboxBytes = (Math.ceil((16 * records * steps) / (PAGE.size - PAGE.hits)) + tiles) * PAGE.size;
    const outboxes = Array.from({ length: share.tiling.owners }, () => machine.allocate(outboxBytes));
    machine.ints.set(outboxes, at.OUTBOX_ENDS / 4);
    machine.setInt(at.LOST_WALKERS, 0);

    const step = stepOf(machine, spatial);
    let plotted = 0;
    for (let count = 0; count < steps; count++) plotted += step(STEP_MODE.plot) / 4;
    machine.kernels.closePages(tiles);

    const mail = outboxes.map((start, owner): Parcel[] => {
      const pages = machine.bytes.subarray(start, machine.ints[at.OUTBOX_ENDS / 4 + owner]);
      if (owner !== share.owner) return toParcels(pages, spare);
      this.receive(share, pages);
      return [];
    });
    machine.free(...outboxes);
    return { mail, plotted, lost: machine.ints[at.LOST_WALKERS / 4] };
  }

  trace(run: Run, steps: number): Float32Array {
    this.putAside();
    const { machine } = this;
    startRun(machine, run);
    const step = stepOf(machine, run.walk.spatial);
    const points = new Float32Array(8 * run.records * steps);
    let length = 0;
    for (let count = 0; count < steps; count++) {
      for (let index = step(STEP_MODE.trace) / 4 - 1; index >= 0; index--) {
        points[length] = machine.reals[at.PLOTTED_FIRST / 4 + index];
        points[length + 1] = machine.reals[at.PLOTTED_SECOND / 4 + index];
        if (Math.abs(points[length]) + Math.abs(points[length + 1]) < at.FAR) length += 2;
      }
    }
    return points.slice(0, length);
  }
}
