import { VARIATION_NAMES, VARIATIONS } from '@/flame/variations';
import { KernelSource } from './kernel-source';
import { toGlslFormulas } from './to-glsl';
import { toJavaScript } from './to-javascript';
import { toWasmText } from './to-wasm';

export interface CompiledKernels {
  wasmText: string;
  javascript: string;
  glslFormulas: Record<string, string>;
}

/** `bundle` is kernels/index.ts with its imports resolved and its types stripped. */
export function compileKernels(bundle: string): CompiledKernels {
  const source = new KernelSource(bundle);
  return {
    wasmText: toWasmText(source.module(() => false)),
    javascript: toJavaScript(source.module(() => true)),
    glslFormulas: toGlslFormulas(
      source,
      VARIATION_NAMES.filter((name) => VARIATIONS[name].runsOnGpu),
    ),
  };
}
