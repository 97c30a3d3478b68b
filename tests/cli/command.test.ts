import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PNG } from 'pngjs';
import { BUILD_FOLDER } from '../support/engine';

const COMMAND = join(BUILD_FOLDER, 'cli.cjs');
const flame = (name, x = 0) => `<flame name="${name}" size="40 30" scale="10" center="${x} 0" quality="20">
  <xform weight="1" color="0" gaussian_blur="0.2" coefs="1 0 0 1 0 0"/><color index="0" rgb="255 128 0"/></flame>`;

let cwd;
beforeEach(() => {
  cwd = mkdtempSync(join(tmpdir(), 'command-'));
  writeFileSync(join(cwd, 'in.flame'), `<flames>${flame('first')}${flame('second')}${flame('far', 90)}</flames>`);
});
afterEach(() => rmSync(cwd, { recursive: true }));

const run = (line) => spawnSync(process.execPath, [COMMAND, ...line.split(' ')], { cwd, encoding: 'utf8' });
const read = (name) => readFileSync(join(cwd, name));

test("renders at the file's own size, with nothing on stdout", () => {
  expect(run('in.flame --out out.png')).toMatchObject({ status: 0, stdout: '' });
  const { width, height, data } = PNG.sync.read(read('out.png'));
  expect([width, height, ...data.subarray(0, 4)]).toEqual([40, 30, 0, 0, 0, 255]);
  expect(data[4 * (15 * 40 + 20)]).toBeGreaterThan(200);
});

test('options replace settings, and the same seed and threads give the same bytes', () => {
  const options = '--size 64x32 --quality 30 --seed 9 --threads 2 --transparent';
  for (const name of ['a', 'b']) run(`in.flame --out ${name}.png ${options}`);
  expect(read('a.png').equals(read('b.png'))).toBe(true);
  const { width, height, data } = PNG.sync.read(read('a.png'));
  expect([width, height, data[3]]).toEqual([64, 32, 0]);
});

test('--index picks from a pack, and JSON goes out and comes in', () => {
  run('in.flame --index 1 --quality 77 --out out.json');
  expect(JSON.parse(read('out.json'))).toMatchObject({ name: 'second', render: { quality: 77 } });
  expect(run('out.json --out out.png').status).toBe(0);
});

test('a rendered PNG opens again, and .flame goes out with its report', () => {
  run('in.flame --index 1 --transparent --out out.png');
  expect(run('out.png --out out.flame')).toMatchObject({ status: 0, stderr: expect.stringContaining('transparent') });
  expect(String(read('out.flame'))).toMatch(/<flame name="second".* gaussian_blur="0.2"/s);
});

test('an empty picture is written, with its reason', () => {
  expect(run('in.flame --index 2 --out out.png')).toMatchObject({
    status: 0,
    stderr: expect.stringContaining('outside the frame'),
  });
});

test('--help prints the usage', () => {
  expect(run('--help')).toMatchObject({ status: 0, stdout: expect.stringContaining('--transparent') });
});

test.each([
  ['missing.flame --out out.png', /missing\.flame.*no such file/],
  ['in.flame', /--out/],
  ['--out out.png', /INPUT/],
  ['in.flame --out out.gif', /\.png/],
  ['in.flame --out nowhere/out.png', /Cannot write nowhere/],
  ['in.flame --out out.png --index 3', /--index 3/],
  ['in.flame --out out.png --size 9000x100', /16 to 8192/],
  ['in.flame --out out.png --quality 1e3', /--quality/],
  ['in.flame --out out.png --colour red', /--colour/],
])('%s exits with 1, one line and no file', (line, cause) => {
  const { status, stderr } = run(line);
  expect([status, stderr.trim().split('\n'), readdirSync(cwd)]).toEqual([
    1,
    [expect.stringMatching(cause)],
    ['in.flame'],
  ]);
});

test('an interrupted render leaves the file that was there', async () => {
  writeFileSync(join(cwd, 'out.png'), 'before');
  const child = spawn(
    process.execPath,
    [COMMAND, ...'in.flame --out out.png --size 4000x4000 --quality 5000'.split(' ')],
    { cwd },
  );
  while (readdirSync(cwd).length < 3) await new Promise((resolve) => setTimeout(resolve, 20));
  child.kill('SIGINT');
  await once(child, 'exit');
  expect([readdirSync(cwd), String(read('out.png'))]).toEqual([['in.flame', 'out.png'], 'before']);
});
