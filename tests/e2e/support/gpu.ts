import { execFileSync } from 'node:child_process';
import { buildSync } from 'esbuild';
import { inGpuSession } from '@/services/gpu/session';
import { renderPng } from '../../support/engine';
import { PHONE_GL } from '../../support/phone-gl';

/** The pixels of PNG files of one size, as ffmpeg reads them. */
export function decodePngs(files: Buffer[]): Buffer[] {
  const options = '-v error -f image2pipe -c:v png -i - -f rawvideo -pix_fmt rgba -'.split(' ');
  const pixels = execFileSync('ffmpeg', options, { input: Buffer.concat(files), maxBuffer: 2 ** 28 });
  const size = pixels.length / files.length;
  return files.map((_, index) => pixels.subarray(index * size, (index + 1) * size));
}

/** Renders the fractals in one session, and notes what the app would have been told. */
export async function renderOnGpu(engine, fractals, { lent = undefined, retries = true, request = {} } = {}) {
  const [files, notices, offers] = [[], [], []];
  const options = {
    lent,
    onNotice: (notice) => notices.push(notice),
    offerCpu: async (problem) => offers.push(problem) && retries,
  };
  await inGpuSession(engine, options, async (gpu) => {
    for (const fractal of fractals) files.push(await renderPng(engine, fractal, { ...request, gpu }));
  });
  return { pictures: decodePngs(files), notices, offers };
}

export async function renderOnCpu(engine, fractals) {
  const files = [];
  for (const fractal of fractals) files.push(await renderPng(engine, fractal));
  return decodePngs(files);
}

/** The app's side of a phone: the device code on a context in another page, which the engine cannot reach. */
export async function lendGpu(browser) {
  const page = await browser.newPage();
  const bundle = { entryPoints: ['engine/gpu/device/index.ts'], bundle: true, write: false, globalName: 'gpu' };
  await page.addScriptTag({
    content: `${PHONE_GL}${buildSync(bundle).outputFiles[0].text}
      var device = new gpu.GlDevice(document.createElement('canvas').getContext('webgl2'));`,
  });
  return { obey: (command) => page.evaluate((sent) => gpu.obey(device, sent), command), close: () => page.close() };
}
