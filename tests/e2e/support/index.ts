import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Locator, type Page } from '@playwright/test';
import type { Fractal } from '@/flame/schema';

export { expect };

/** Fails a test in which any page throws, or asks for anything that is not part of the app. */
export const test = base.extend({
  context: async ({ context, baseURL }, run) => {
    const faults = [];
    context.on('weberror', (error) => faults.push(error.error().stack));
    context.on('console', (message) => /^\w*Error: /.test(message.text()) && faults.push(message.text()));
    context.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith(`${baseURL}/`) && !/^(blob|data):/.test(url)) faults.push(`Request to ${url}`);
    });
    await run(context);
    expect(faults).toEqual([]);
  },
});

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const tiles = (page: Page) => page.getByTestId('library-tile');
export const toast = (page: Page) => page.getByRole('alert');

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).tap();
}

export async function chooseFromMenu(page: Page, opener: string | RegExp, item: string | RegExp) {
  await button(page, opener).tap();
  await page.getByRole('menuitem', { name: item }).tap();
  await expect(page.getByRole('menu')).toHaveCount(0);
}

export const numberField = (scope: Page | Locator, name: string) => scope.getByRole('textbox', { name, exact: true });

export async function setNumber(scope: Page | Locator, name: string, value: number | string) {
  await numberField(scope, name).fill(String(value));
  await numberField(scope, name).press('Enter');
}

/** Real touch events through these page points. */
export async function touchDrag(page: Page, ...path: { x: number; y: number }[]) {
  const STEPS = 6;
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', [path[0]]);
  for (const [index, to] of path.slice(1).entries()) {
    const from = path[index];
    for (let step = 1; step <= STEPS; step++) {
      const along = (axis) => from[axis] + ((to[axis] - from[axis]) * step) / STEPS;
      await send('touchMove', [{ x: along('x'), y: along('y') }]);
    }
  }
  // The finger rests before it lifts. Otherwise Chromium sees a fling, and spends the next tap on stopping it.
  await page.waitForTimeout(120);
  await send('touchEnd', []);
  await session.detach();
}

/** Writes these entries, if any, to the browser's record store, and returns all that it holds. */
export function recordStore(page: Page, entries: Record<string, string> = {}): Promise<Record<string, string>> {
  return page.evaluate(async (entries) => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const opening = indexedDB.open('fractal-art-records');
    opening.onupgradeneeded = () => opening.result.createObjectStore('records');
    const database = await done(opening);
    const store = database.transaction('records', 'readwrite').objectStore('records');
    for (const [key, text] of Object.entries(entries)) store.put(text, key);
    const [keys, texts] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
    await new Promise((resolve) => (store.transaction.oncomplete = resolve));
    database.close();
    return Object.fromEntries(keys.map((key, index) => [key, texts[index]]));
  }, entries);
}

export function asEntries(folder: string, records: { id: string; updatedAt: string }[]) {
  const keyOf = ({ id, updatedAt }) => `${folder}/${id}.${String(Date.parse(updatedAt)).padStart(15, '0')}.json`;
  return Object.fromEntries(records.map((record) => [keyOf(record), JSON.stringify(record)]));
}

/** The newest saved version of each record in a collection. */
export async function savedRecords<Saved = Fractal>(page: Page, folder = 'fractals'): Promise<Saved[]> {
  const entries = Object.entries(await recordStore(page)).filter(([key]) => key.startsWith(`${folder}/`));
  return [...new Map(entries.map(([key, text]) => [key.split('.')[0], text])).values()].map((text) => JSON.parse(text));
}

/** Opens the Library as it is with these fractals, and any other entries, already saved. */
export async function openLibrary(page: Page, fractals: Fractal[] = [], entries: Record<string, string> = {}) {
  await page.goto('/metadata.json');
  await recordStore(page, { ...asEntries('fractals', fractals), ...entries });
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
}

export async function openInEditor(page: Page, fractal: Fractal, others: Fractal[] = []) {
  await openLibrary(page, [fractal, ...others]);
  await button(page, `Open ${fractal.name}`).tap();
  await expect(button(page, 'Undo')).toBeVisible();
}

export async function downloadOf(page: Page, start: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: 80_000 }), start()]);
  const path = await download.path();
  return { name: download.suggestedFilename(), path, bytes: await readFile(path) };
}

/** axe-core finds nothing serious on the screen, and every control on it is 44 points or more. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))).toEqual([]);

  const roles = ['button', 'tab', 'radio', 'switch', 'checkbox', 'slider', 'menuitem'];
  const small = await page
    .locator(`input:visible, ${roles.map((role) => `[role=${role}]:visible`).join()}`)
    .evaluateAll((controls) =>
      controls
        .filter((it) => Math.min(it.offsetWidth, it.offsetHeight) < 44)
        .map((it) => it.ariaLabel ?? it.textContent),
    );
  expect(small).toEqual([]);
}
