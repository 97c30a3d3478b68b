import { join } from 'node:path';
import { startLocalEngine } from '@/engine/hosts/node/engine';
import { nodePlatform } from '@/engine/hosts/node/platform';

export const BUILD_FOLDER = join(__dirname, '../../build/node');

/** An engine for one test file, ended after it. `platform` replaces parts of the Node host. */
export function engineForTests(platform = {}) {
  const local = startLocalEngine({ ...nodePlatform(BUILD_FOLDER), cores: 2, ...platform });
  afterAll(local.stop);
  return { ...local, renderer: local.context.renderer };
}

export const withoutWasm = { compileWasmKernels: async () => null };

export const never = new AbortController().signal;

export const withRender = (fractal, settings) => ({ ...fractal, render: { ...fractal.render, ...settings } });

export async function renderPng(engine, fractal, request = {}) {
  const parts = [];
  const onEvent = ({ bytes }) => void (bytes && parts.push(Buffer.from(bytes)));
  await engine.call('still', { fractal, embedDocument: false, ...request }, { onEvent });
  return Buffer.concat(parts);
}

/** Mean absolute difference between two arrays of bytes. */
export function meanDifference(a, b) {
  expect(a.length).toBe(b.length);
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += Math.abs(a[i] - b[i]);
  return sum / a.length;
}
