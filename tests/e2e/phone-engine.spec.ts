import { expect, test } from '@playwright/test';
import { PNG } from 'pngjs';
import { BLENDED, HostLost } from '@/engine/protocol';
import { blankFractal } from '@/flame/defaults';
import { renderPng, withRender } from '../support/engine';
import { phoneEngine } from '../support/phone-bridge';

// The phone's engine page, driven by the app's own phone-side client with only strings between them.

const triangle = withRender(blankFractal(), { width: 200, height: 200, quality: 30, background: 'transparent' });

/** The blank fractal is a Sierpiński triangle: its apex is drawn, and its corners and central hole are clear. */
function expectTriangle(png) {
  const { width, data } = PNG.sync.read(png);
  const alphaAt = (x, y) => data[4 * (Math.floor(y * width) * width + Math.floor(x * width)) + 3];
  expect([alphaAt(0, 0), alphaAt(0.5, 0.6)]).toEqual([0, 0]);
  expect(alphaAt(0.5, 0.205)).toBeGreaterThan(128);
}

for (const system of ['ios', 'android']) {
  test(`the page renders on several SIMD workers, with messages delivered as on ${system}`, async ({ browser }) => {
    const { engine, traffic, page, close } = phoneEngine(browser, { system });
    expect(await engine.call('configure', { threads: 2 })).toMatchObject({ threads: 2, simd: true });
    expectTriangle(await renderPng(engine, triangle));

    const frames = [];
    const request = {
      view: 'editor',
      fractal: triangle,
      width: 400,
      height: 400,
      quality: 30,
      draft: false,
      blended: true,
    };
    await engine.call('preview', request, { onEvent: (frame) => void frames.push(frame) });
    expectTriangle(Buffer.from(frames.at(-1).pictures[BLENDED].pngBase64, 'base64'));

    await expect.poll(async () => (await page()).workers().length).toBe(2);
    expect(traffic.requests).toEqual(['https://localhost/']);
    await close();
  });
}

test('the page renders with WebAssembly switched off', async ({ browser }) => {
  const { engine, close } = phoneEngine(browser, { beforeLoad: 'delete window.WebAssembly;' });
  expect(await engine.call('configure', {})).toMatchObject({ simd: false });
  expectTriangle(await renderPng(engine, triangle));
  await close();
});

test('a killed page fails its job, and the next job gets a new page', async ({ browser }) => {
  const { engine, kill, close } = phoneEngine(browser);
  const fractal = withRender(triangle, { width: 3000, height: 3000, quality: 5000 });
  const job = engine.call(
    'still',
    { fractal, embedDocument: false },
    { onEvent: ({ progress }) => (progress > 0 ? kill() : undefined) },
  );
  await expect(job).rejects.toBeInstanceOf(HostLost);
  expectTriangle(await renderPng(engine, triangle));
  await close();
});
