import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { difference } from '../../support/video';

export const preview = (page: Page) => page.getByRole('img', { name: 'Preview' });

export const choose = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true }).tap();

/** Where a square export frame lies on the page. */
export async function frameBox(page: Page) {
  const { x, y, width, height } = await preview(page).boundingBox();
  const side = Math.min(width, height) - 16;
  return { x: x + (width - side) / 2, y: y + (height - side) / 2, width: side, height: side };
}

/** Where a point of the picture plane lies on the page, worked out apart from the app's own matrices. */
export async function pagePoint(page: Page, camera, [planeX, planeY]: number[]) {
  const { x, y, width } = await frameBox(page);
  const [across, down] = [planeX - camera.centerX, planeY - camera.centerY];
  const length = Math.hypot(across, down) * camera.scale * width;
  const angle = Math.atan2(down, across) + (camera.rotate * Math.PI) / 180;
  return { x: x + width / 2 + length * Math.cos(angle), y: y + width / 2 + length * Math.sin(angle) };
}

/** A PNG's red, green and blue in overlapping cells, which leaves grain and size out of a comparison. */
export function cellsOf(png: Buffer, cells = 16): number[] {
  const { width, height, data } = PNG.sync.read(png);
  const tent = (cell, side) =>
    Array.from({ length: side }, (_, at) => [at, 1 - Math.abs(((at + 0.5) / side) * (cells + 1) - cell - 1)]).filter(
      ([, weight]) => weight > 0,
    );
  return Array.from({ length: cells * cells }).flatMap((_, cell) => {
    const [columns, rows] = [tent(cell % cells, width), tent(Math.floor(cell / cells), height)];
    return [0, 1, 2].map((channel) => {
      let [sum, total] = [0, 0];
      for (const [y, down] of rows) {
        for (const [x, across] of columns) {
          sum += down * across * data[4 * (y * width + x) + channel];
          total += down * across;
        }
      }
      return sum / total;
    });
  });
}

/** The export frame once the preview has finished refining, without the buttons that lie on it. */
export async function shownCells(page: Page) {
  await expect(preview(page)).toHaveAttribute('aria-busy', 'false');
  const style = '[role=button], [role=switch] { visibility: hidden }';
  return cellsOf(await page.screenshot({ clip: await frameBox(page), style }));
}

export const expectShown = (page: Page, cells: number[]) =>
  expect.poll(async () => difference(await shownCells(page), cells));

/** Two fingers, each dragged from its first point to its second. */
export async function twoFingerDrag(page: Page, ...fingers: { x: number; y: number }[][]) {
  const STEPS = 20;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEPS; step++) {
    const touchPoints = fingers.map(([from, to], id) => ({
      id,
      x: from.x + ((to.x - from.x) * step) / STEPS,
      y: from.y + ((to.y - from.y) * step) / STEPS,
    }));
    await session.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
  }
  // They rest first, as in `touchDrag`.
  await page.waitForTimeout(120);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
