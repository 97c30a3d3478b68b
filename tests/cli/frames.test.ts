import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PNG } from 'pngjs';
import { BUILD_FOLDER } from '../support/engine';
import { flam3Picture, pictureError } from '../support/flam3';

const palette = Array.from({ length: 256 }, (_, i) => `<color index="${i}" rgb="${i} 120 ${255 - i}"/>`).join('');
const flame = (axes) => `<flame size="96 96" scale="30" quality="200" brightness="4" gamma="4">
  <xform weight="1" color="0" animate="1" linear="0.8" swirl="0.2" coefs="${axes} 0.6 0.1"/>
  <xform weight="1" color="1" animate="0" linear="1" gaussian_blur="0.1" coefs="0.5 0.2 -0.2 0.5 -0.5 0.3"/>${palette}</flame>`;

let cwd;
beforeEach(() => {
  cwd = mkdtempSync(join(tmpdir(), 'frames-'));
  writeFileSync(join(cwd, 'in.flame'), flame('0.7 0.1 0.2 0.5'));
});
afterEach(() => rmSync(cwd, { recursive: true }));

const run = (line) =>
  spawnSync(process.execPath, [join(BUILD_FOLDER, 'cli.cjs'), ...line.split(' ')], { cwd, encoding: 'utf8' });
const pictures = () => readdirSync(cwd).filter((name) => name.endsWith('.png'));

async function expectFlam3Picture(name, xml) {
  const { data } = PNG.sync.read(readFileSync(join(cwd, name)));
  expect(pictureError(await flam3Picture(xml), data)).toBeLessThan(0.06);
}

test('--loop turns the transforms as flam3 does, and numbers the frames from 0', async () => {
  expect(run('in.flame --loop 4 --out frame-%04d.png')).toMatchObject({ status: 0, stdout: '' });
  expect(pictures()).toEqual(['frame-0000.png', 'frame-0001.png', 'frame-0002.png', 'frame-0003.png']);
  // The coefficients that flam3-genome gives for a quarter of its loop.
  await expectFlam3Picture('frame-0001.png', flame('-0.1 0.7 -0.5 0.2'));
});

test('--to makes a morph that turns its way to the other fractal', async () => {
  writeFileSync(join(cwd, 'in.flame'), flame('0.7 0 0 0.7'));
  writeFileSync(join(cwd, 'other.flame'), flame('0 0.7 -0.7 0'));
  run('in.flame --loop 3 --to other.flame --out %d.png');
  await expectFlam3Picture('1.png', flame('0.495 0.495 -0.495 0.495'));
  await expectFlam3Picture('2.png', flame('0 0.7 -0.7 0'));
});

test.each([
  ['--loop 4 --out frame.png', 'must look like frame-%04d.png'],
  ['--loop 0 --out %d.png', '--loop must be a whole number'],
  ['--loop 1 --to in.flame --out %d.png', 'from 2'],
  ['--to in.flame --out %d.png', '--to needs --loop'],
  ['--loop 2 --to gone.flame --out %d.png', 'Cannot read gone.flame'],
])('%s is refused, and writes nothing', (options, message) => {
  expect(run(`in.flame ${options}`)).toMatchObject({ status: 1, stderr: expect.stringContaining(message) });
  expect(pictures()).toEqual([]);
});
