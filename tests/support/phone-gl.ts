import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const EXPO_GL = join(__dirname, '../../node_modules/expo-gl/common');

function expoGlMethods() {
  const source = readdirSync(EXPO_GL).map((name) => readFileSync(join(EXPO_GL, name), 'utf8'));
  const namesAfter = (macro) =>
    [...source.join('').matchAll(new RegExp(`^${macro}\\(\\s*(\\w+)`, 'gm'))].map((m) => m[1]);
  const missing = namesAfter('UNIMPL_NATIVE_METHOD');
  return namesAfter('(?:SIMPLE_)?NATIVE_METHOD').filter((name) => !missing.includes(name));
}

/** Runs in the page. `window.glFaults` bends its contexts, and `window.glLog` says what they were asked. */
function restrictContexts(methods) {
  let faults, log;
  window.resetGl = () => {
    faults = window.glFaults = {};
    log = window.glLog = { refused: [], plots: {} };
  };
  window.resetGl();
  const { getContext } = HTMLCanvasElement.prototype;

  HTMLCanvasElement.prototype.getContext = function (kind, attributes) {
    const gl = faults.absent ? null : getContext.call(this, kind, attributes);
    if (!gl) return null;
    const gpuName = faults.twoGpus ? attributes.powerPreference : 'Test GPU';
    const formats = new Map();
    const bindings = new Set(
      Object.keys(WebGL2RenderingContext).flatMap((key) => (/_BINDING/.test(key) ? gl[key] : [])),
    );
    let texture;
    const isForbidden = {
      readPixels: (_x, _y, _width, _height, format, type) => format !== gl.RGBA || type !== gl.UNSIGNED_BYTE,
      getParameter: (name) => bindings.has(name),
      // iOS draws to no 32-bit float texture, and filters none.
      framebufferTexture2D: (_target, _attachment, _kind, attached) => formats.get(attached) === gl.RGBA32F,
      texParameteri: (_target, _name, value) => value !== gl.NEAREST,
      getExtension: (name) => name === 'EXT_float_blend',
    };

    function call(name, args) {
      if (!methods.includes(name) || isForbidden[name]?.(...args)) {
        log.refused.push(name);
        throw new Error(`A phone cannot do this ${name}.`);
      }
      if (name === 'bindTexture') texture = args[1];
      if (name === 'texStorage2D') formats.set(texture, args[2]);
      if (name === 'getExtension' && args[0] === 'WEBGL_debug_renderer_info') return null;
      if (name === 'getParameter' && args[0] === gl.RENDERER) return gpuName;
      if (name === 'blendFunc') log.plots[gpuName] = (log.plots[gpuName] ?? 0) + 1;
      if (log.plots[gpuName] >= faults.lostAfterPlots) gl.getExtension('WEBGL_lose_context')?.loseContext();
      if (name === 'enable' && args[0] === gl.BLEND && faults.noBlending) return;
      if (name === 'shaderSource' && faults.rewrite) args[1] = args[1].replace(...faults.rewrite);
      return gl[name](...args);
    }
    const wrapper = {};
    for (const name in gl) wrapper[name] = typeof gl[name] === 'function' ? (...args) => call(name, args) : gl[name];
    return wrapper;
  };
}

/** A script that holds a page's WebGL2 to what the installed expo-gl implements and phone GPUs can do. */
export const PHONE_GL = `(${restrictContexts})(${JSON.stringify(expoGlMethods())});`;
