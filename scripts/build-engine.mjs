// Builds the engine and the command into build/, unless they are newer than all their sources.
import { existsSync, mkdirSync, readdirSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { listLicences } from './list-licences.mjs';

const root = fileURLToPath(new URL('..', import.meta.url));
const inBuild = (...path) => join(root, 'build', ...path);
const STAMP = inBuild('stamp');

/** Beside each host's engine.ts, in engine/hosts/node and engine/hosts/web. */
const WORKERS = ['render-worker', 'script-worker'];

function isFresh() {
  if (!existsSync(STAMP)) return false;
  const built = statSync(STAMP).mtimeMs;
  const folders = ['flame', 'engine', 'cli'].map((folder) => join(root, folder));
  const sources = folders.flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((path) => join(folder, path)),
  );
  return [...sources, fileURLToPath(import.meta.url), join(root, 'package.json')].every(
    (path) => statSync(path).mtimeMs < built,
  );
}

/** By renaming, so that a render that is running never reads half a file. */
function write(path, content) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(`${path}.${process.pid}`, content, { mode: content[0] === '#' ? 0o755 : 0o644 });
  renameSync(`${path}.${process.pid}`, path);
}

function writeModule(name, exported, type, value) {
  write(inBuild(`${name}.js`), `export const ${exported} = ${JSON.stringify(value)};\n`);
  write(inBuild(`${name}.d.ts`), `export const ${exported}: ${type};\n`);
}

async function bundle(entry, options) {
  const { build } = await import('esbuild');
  const { outputFiles } = await build({
    absWorkingDir: root,
    entryPoints: [entry],
    bundle: true,
    write: false,
    ...options,
  });
  return outputFiles[0].text;
}
const forNode = (entry) =>
  bundle(entry, { platform: 'node', target: 'node20', minify: true, mainFields: ['module', 'main'] });
// Jobs are cancelled through AbortSignal's throwIfAborted, which came to Chrome and Android's WebView in version 100.
const forWeb = (entry, options) => bundle(entry, { target: ['safari16.4', 'chrome100'], minify: true, ...options });

async function buildKernels() {
  write(inBuild('compiler.mjs'), await bundle('engine/compiler/index.ts', { format: 'esm' }));
  const { compileKernels } = await import(pathToFileURL(inBuild('compiler.mjs')));
  const source = await bundle('engine/kernels/index.ts', { format: 'esm', external: ['*/intrinsics'] });
  const { wasmText, javascript, glslFormulas } = compileKernels(source);

  const { default: binaryen } = await import('binaryen');
  // Keeps the kernels' names for profilers.
  binaryen.setDebugInfo(true);
  const module = binaryen.parseText(wasmText);
  module.setFeatures(binaryen.Features.SIMD128);
  if (!module.validate()) throw new Error('The kernels are not valid WebAssembly.');
  module.runPasses([
    'simplify-locals-nostructure',
    'optimize-instructions',
    'vacuum',
    'coalesce-locals',
    'reorder-locals',
  ]);
  const { transform } = await import('esbuild');
  return { wasm: module.emitBinary(), javascript: (await transform(javascript, { minify: true })).code, glslFormulas };
}

/** Sends nothing and loads nothing: all that it runs is inside it. */
function phonePage(engine, sources) {
  const literal = (value) => JSON.stringify(value).replaceAll('<', '\\u003c');
  const policy = "default-src 'none'; script-src 'unsafe-inline' 'unsafe-eval' blob:; worker-src blob:";
  const script = `new Function('ENGINE_SOURCES', ${literal(engine)})(${literal(sources)})`;
  return `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${policy}"><script>${script}</script>`;
}

if (!isFresh()) {
  const { wasm, javascript, glslFormulas } = await buildKernels();
  write(inBuild('node', 'kernels.wasm'), wasm);
  write(inBuild('node', 'kernels.txt'), javascript);
  write(inBuild('node', 'cli.cjs'), `#!/usr/bin/env node\n${await forNode('cli/main.ts')}`);

  const sources = { wasmKernels: Buffer.from(wasm).toString('base64'), javascriptKernels: javascript };
  for (const name of WORKERS) {
    write(inBuild('node', `${name}.cjs`), await forNode(`engine/hosts/node/${name}.ts`));
    sources[name] = await forWeb(`engine/hosts/web/${name}.ts`);
  }
  sources.glslFormulas = JSON.stringify(glslFormulas);
  sources.video = await forWeb('engine/video/index.ts', { globalName: 'video' });
  const webEngine = { ...sources, engine: await forWeb('engine/hosts/web/engine.ts') };
  writeModule('web-sources', 'WEB_SOURCES', 'Record<string, string>', webEngine);
  writeModule('phone-page', 'PHONE_PAGE', 'string', phonePage(await forWeb('engine/hosts/phone/engine.ts'), sources));
  write(inBuild('licences.json'), JSON.stringify(listLicences(root)));
  write(STAMP, '');
}
