import { readFileSync } from 'node:fs';
import { API } from '@/engine/script/api';
import { runTrial } from '@/engine/create/trial';
import { isSameArt } from '@/features/editor/store/document';
import { BUNDLED_SCRIPTS, STARTING_SOURCES } from '@/features/script/bundled';
import { sandboxRunner } from '@/features/script/runner';
import { blankFractal } from '@/flame/defaults';
import { addSubFlame } from '@/flame/edits';
import { fractalSchema } from '@/flame/schema';
import { engineForTests, never } from '../support/engine';

const { engine, renderer } = engineForTests();

async function run(source, { fractal = null, seed = 1, library = [], signal = never } = {}) {
  const output = [];
  const subject = fractal && { fractal, layerId: fractal.layers[0].id };
  const result = await sandboxRunner(engine)(source, {
    subject,
    seed,
    library,
    signal,
    print: (line) => void output.push(line),
  });
  return { result, output };
}
const modify = async (source, options = {}) => (await run(source, { fractal: blankFractal(), ...options })).result;

describe('limits', () => {
  test.each([
    ['a growing array', 'const all = []; for (;;) all.push(1);'],
    ['many small buffers', 'const all = []; for (;;) all.push(new Uint8Array(1000));'],
    ['a doubling string', 'let text = "x"; for (;;) text += text;'],
  ])('%s stops at 50 MB', async (_, source) => {
    expect(await modify(source)).toEqual({ message: 'The script was stopped for using more than 50 MB of memory.' });
  });

  test('45 MB can be used, and 55 cannot', async () => {
    expect(await modify('new Uint8Array(45 * 2 ** 20);')).toHaveProperty('layers');
    expect(await modify('new Uint8Array(55 * 2 ** 20);')).toHaveProperty('message');
  });

  test('output is capped in lines and in length', async () => {
    const { output } = await run('for (let i = 0; i < 5000; i++) print(i, "x".repeat(9999));');
    expect(output).toHaveLength(201);
    expect(output[0]).toHaveLength(500);
    expect(output[200]).toBe('Output stops after 200 lines.');
  });

  test('a run can be stopped', async () => {
    const controller = new AbortController();
    const request = { source: 'print("started"); for (;;);', subject: null, seed: 1, library: [] };
    const call = engine.call('script', request, { signal: controller.signal, onEvent: () => controller.abort() });
    await expect(call).rejects.toMatchObject({ name: 'Cancelled' });
  });

  test('the sandbox has no way to files or the network', async () => {
    const names = ['fetch', 'XMLHttpRequest', 'WebSocket', 'require', 'process', 'std', 'os', 'postMessage'];
    const { output } = await run(`print(${JSON.stringify(names)}.filter((name) => name in globalThis));`);
    expect(output).toEqual(['[]']);
  });

  test('a slow built-in, which the interpreter cannot interrupt, is ended with its worker', async () => {
    jest.useFakeTimers();
    const source = `print('started'); 'a'.repeat(4e6).indexOf('a'.repeat(2e6) + 'b');`;
    const onEvent = () => jest.advanceTimersByTime(10_500);
    const outcome = await engine
      .call('script', { source, subject: null, seed: 1, library: [] }, { onEvent })
      .finally(jest.useRealTimers);
    expect(outcome).toEqual({ message: 'The script was stopped after 10 seconds.' });
  });
});

describe('errors', () => {
  test.each([
    ['a syntax error', 'let x = ;', /^SyntaxError/],
    ['an unknown name', 'draw();', /'draw' is not defined/],
    ['deep recursion', 'const dive = () => 1 + dive(); dive();', /nested too deeply/],
    ['a thrown error', 'throw new Error("No luck");', /^No luck$/],
    ['a weight of 0', 'layer.transforms[0].weight = 0;', /^weight: Too small/],
    ['a value that is no number', 'layer.transforms[0].rotate(0 / 0);', /NaN is not a usable number/],
    ['a misspelt property', 'layer.transforms[0].wieght = 1;', /no property called "wieght"/],
    ['a write to a copy', 'layer.transforms[0].affine[0] = 2;', /read-only/],
    ['an unknown variation', 'layer.addTransform({ variations: { whirl: 1 } });', /no variation called "whirl"/],
    ['33 transforms', 'for (let i = 0; i < 30; i++) layer.addTransform();', /at most 32 transforms/],
    ['13 variations', 'for (const name of variations.names) layer.transforms[0].setVariation(name);', /at most 12/],
    ['33 layers', 'for (let i = 0; i < 32; i++) layer.duplicate();', /at most 32 layers/],
    ['no transform left', 'for (const t of layer.transforms) t.remove();', /at least 1 transform/],
    ['a result with an empty layer', 'fractal.addLayer({ name: "Bare" });', /"Bare" needs at least 1 transform/],
    ['a gamma out of range', 'fractal.render.gamma = 9;', /^gamma: Too big/],
    ['making a 2D fractal 3D', 'fractal.make3D();', /stays 2D/],
    ['a promise', '(async () => draw())();', /cannot use promises/],
  ])('%s gives its line and message', async (_, line, message) => {
    expect(await modify(`// first\n\n${line}\n`)).toEqual({ line: 3, message: expect.stringMatching(message) });
  });

  test('a thrown value that is no error has no line', async () => {
    expect(await modify('throw "plain";')).toEqual({ message: 'The script threw "plain".' });
  });

  test('a sub-flame cycle is refused at its line', async () => {
    const fractal = { ...blankFractal(), name: 'A' };
    const library = [fractal, { ...addSubFlame(blankFractal(), fractal), name: 'B' }];
    expect(await modify('\nfractal.addSubFlame("B");\nprint(1);', { fractal, library })).toEqual({
      line: 2,
      message: 'addSubFlame: That would make a cycle: "A" → "B" → "A".',
    });
  });
});

describe('the API', () => {
  test('edits arrive in the fractal', async () => {
    const source = { ...blankFractal(), name: 'Source' };
    const { result, output } = await run(
      `const t = layer.addTransform({ weight: 2 }).scale(0.5).rotate(90).move(1, 2).setVariation('julian', 0.5, { power: 5 });
       t.removeVariation('linear').setXaos(t.duplicate(), 3);
       fractal.addSubFlame(library[0]).opacity = 0.5;
       fractal.palette = ['#ff0000', '#0000ff'];
       console.log(t === layer.transforms[0], t.affine, layer);`,
      { library: [source] },
    );
    expect(output).toEqual(['true [0,-0.5,1,0.5,0,2] "[layer]"']);
    expect(result.layers[0].transforms[0]).toMatchObject({
      weight: 2,
      xaos: [1, 3],
      variations: [{ name: 'julian', amount: 0.5, params: { power: 5 } }],
    });
    expect(result.layers[1]).toMatchObject({ opacity: 0.5, subFlameRef: { fractalId: source.id } });
    expect(result.palette.stops.map(({ rgba }) => rgba)).toEqual(['#ff0000ff', '#0000ffff']);
  });

  test('randomness follows the seed, which a script can set', async () => {
    const source = 'print(Math.random(), random.whole(1, 1e6)); random.seed(5); print(random.next());';
    const [a, b, c] = (await Promise.all([1, 1, 2].map((seed) => run(source, { seed })))).map(({ output }) => output);
    expect(a).toEqual(b);
    expect([c[0] === a[0], c[1] === a[1]]).toEqual([false, true]);
  });

  test('docs/scripting.md names every member, and its example runs', async () => {
    const manual = readFileSync('docs/scripting.md', 'utf8');
    const names = Object.values(API).flatMap((members) => Object.keys(members({})));
    expect(names.filter((name) => !new RegExp(`[\`.]${name}[\`(]`).test(manual))).toEqual([]);
    expect((await run(manual.match(/```js\n([^`]*)```/)[1])).result).toHaveProperty('layers');
  });
});

describe('bundled scripts', () => {
  test('there are at least 12, half of each kind', () => {
    const creating = BUNDLED_SCRIPTS.filter(({ kind }) => kind === 'create').length;
    expect(creating).toBeGreaterThanOrEqual(6);
    expect(BUNDLED_SCRIPTS).toHaveLength(2 * creating);
  });

  const starters = Object.entries(STARTING_SOURCES).map(([kind, source]) => ({
    name: `A new ${kind} script`,
    kind,
    source,
  }));
  let subjects;
  beforeAll(async () => {
    const styled = await Promise.all(['layered', 'spire'].map((style) => engine.call('random', { seed: 1, style })));
    subjects = [blankFractal(), ...styled.map(({ fractal }) => fractal)];
  });

  test('Kaleidoscope mirrors every layer, after what its final transform already does', async () => {
    const { source } = BUNDLED_SCRIPTS.find(({ name }) => name === 'Kaleidoscope');
    const twoLayers = await modify('layer.duplicate().setFinal({ variations: { spherical: 1 } });');
    const { layers } = await modify(source, { fractal: twoLayers });
    expect(layers.map(({ finalTransform }) => finalTransform.variations.map(({ name }) => name))).toEqual([
      ['linear', 'juliascope'],
      ['spherical', 'juliascope'],
    ]);
  });

  test.each([...BUNDLED_SCRIPTS, ...starters])(
    '$name gives a valid picture for several seeds',
    async ({ kind, source }) => {
      const check = async (subject, seed) => {
        const { result } = await run(source, { seed, fractal: kind === 'modify' ? subject : null });
        expect(result.message).toBeUndefined();
        expect(fractalSchema.safeParse(result).success).toBe(true);
        expect(isSameArt(result, subject)).toBe(false);
        expect((await runTrial({ renderer, signal: never }, result)).appraisal.coverage).toBeGreaterThan(0.04);
      };
      await Promise.all(subjects.map(check));
    },
  );
});
