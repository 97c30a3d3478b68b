import { PNG } from 'pngjs';
import { engineForTests, meanDifference, renderPng, withRender } from '../support/engine';
import { fractalOf, swirlLayer } from '../support/flames';
import { webKitEngine } from '../support/webkit-bridge';

const node = engineForTests();
const fractal = withRender(fractalOf([swirlLayer(), swirlLayer({ blend: 'screen' })]), {
  width: 160,
  height: 120,
  quality: 50,
});

test.each([
  ['WebAssembly SIMD', {}, true],
  ['neither WebAssembly nor a JIT, as in Lockdown Mode', { JSC_useWasm: '0', JSC_useJIT: '0' }, false],
])("with %s, WebKit draws Node's picture", async (_, env, simd) => {
  const { engine, close } = await webKitEngine(env);
  try {
    expect(await engine.call('configure', { threads: 2 })).toMatchObject({ simd });
    const [theirs, ours] = [await renderPng(engine, fractal), await renderPng(node.engine, fractal)];
    expect(meanDifference(PNG.sync.read(theirs).data, PNG.sync.read(ours).data)).toBeLessThan(simd ? 1e-9 : 0.5);
  } finally {
    await close();
  }
});
