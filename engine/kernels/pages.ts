import { int, ints, laneBits, loadInt, loadInts, storeInt, storeInts, type Int } from './intrinsics';
import {
  BIN_BYTES,
  COLOR_BITS,
  PAGE,
  PLOTTED_FIRST,
  PLOTTED_SECOND,
  TILE_CURSORS,
  TILE_NUMBERS,
  TILE_OUTBOXES,
  TILE_PAGES,
} from './layout';

const CACHE_LINE = 64;

// Adding hits straight into a large histogram misses the cache on nearly every one. Sorted into pages by tile they
// are added a tile at a time, and can be handed to the one worker that owns that tile.

/** Files one step's hits in pages, each in the outbox of its tile's owner. */
export function fileHits(end: Int): void {
  for (let at = int(0); at < end; at += 4) {
    const tile = loadInt(PLOTTED_FIRST + at);
    let cursor = loadInt(TILE_CURSORS + tile);
    if (!(cursor & (PAGE.size - 1))) {
      const outboxEnd = loadInt(TILE_OUTBOXES + tile);
      const page = loadInt(outboxEnd);
      storeInt(outboxEnd, page + PAGE.size);
      // Fetched in one go, the page's lines cost a fraction of what they would one by one.
      for (let line = CACHE_LINE; line < PAGE.size; line += CACHE_LINE) storeInt(page + line, 0);
      storeInt(page + PAGE.tile, loadInt(TILE_NUMBERS + tile));
      storeInt(page + PAGE.length, PAGE.size);
      cursor = page + PAGE.hits;
    }
    storeInt(TILE_CURSORS + tile, cursor + 4);
    storeInt(PLOTTED_FIRST + at, cursor);
  }
  // In the loop above, each store to a page would hold up the next cursor's load until its address was known.
  for (let at = int(0); at < end; at += 4) storeInt(loadInt(PLOTTED_FIRST + at), loadInt(PLOTTED_SECOND + at));
}

export function closePages(tiles: Int): void {
  for (let tile = int(0); tile < tiles * 4; tile += 4) {
    const cursor = loadInt(TILE_CURSORS + tile);
    const length = cursor & (PAGE.size - 1);
    if (length) storeInt(cursor - length + PAGE.length, length);
    storeInt(TILE_CURSORS + tile, 0);
  }
}

/** Chains the pages of each tile, from its entry in TILE_PAGES. */
export function chainPages(start: Int, end: Int): void {
  for (let page = start; page < end; page += PAGE.size) {
    const head = TILE_PAGES + loadInt(page + PAGE.tile) * 4;
    storeInt(page + PAGE.next, loadInt(head));
    storeInt(head, page);
  }
}

/** Reads memory in order, which brings it into the cache far faster than scattered hits would. */
export function warm(start: Int, bytes: Int): Int {
  let anyBits = int(0);
  for (let line = start; line < start + bytes; line += CACHE_LINE) anyBits |= loadInt(line);
  return anyBits;
}

/** Adds a chain of pages to its tile. Stops after a page that set a sum's top bit, and returns that page, or else 0. */
export function scatter(first: Int, bins: Int, colorTable: Int): Int {
  let hotPage = int(0);
  for (let page = first; page !== 0 && hotPage === 0; page = loadInt(page + PAGE.next)) {
    const end = page + loadInt(page + PAGE.length);
    let allBits = ints(0);
    for (let at = page + PAGE.hits; at < end; at += 4) {
      const hit = loadInt(at);
      const bin = bins + (hit >>> COLOR_BITS) * BIN_BYTES;
      const sum = loadInts(bin) + loadInts(colorTable + (hit & ((1 << COLOR_BITS) - 1)) * BIN_BYTES);
      storeInts(bin, sum);
      allBits |= sum;
    }
    if (laneBits(allBits < 0)) hotPage = page;
  }
  return hotPage;
}
