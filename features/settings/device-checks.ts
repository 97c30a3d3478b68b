import { Platform } from 'react-native';
import { newAnimation } from '@/flame/animation';
import { blankFractal } from '@/flame/defaults';
import { engine } from '@/services/engine';
import { detectGpus } from '@/services/gpu';

export interface Finding {
  isGood: boolean;
  text: string;
}

const ECHO_BYTES = 2 ** 19;

async function checkHost(): Promise<Finding> {
  const { threads, cores } = await engine.call('configure', {});
  const host = Platform.OS === 'web' ? 'Web Workers' : 'a WebView';
  return { isGood: true, text: `Runs in ${host}, on ${threads} of ${cores} cores` };
}

async function checkSimd(): Promise<Finding> {
  const { simd } = await engine.call('configure', {});
  const without = 'Off, so rendering is slower. On an iPhone, exclude this app from Lockdown Mode.';
  return { isGood: simd, text: simd ? 'WebAssembly SIMD is on' : without };
}

async function checkBridge(): Promise<Finding> {
  const sent = new Uint8Array(ECHO_BYTES).fill(1, ECHO_BYTES / 2);
  const started = performance.now();
  const received = await engine.call('echo', sent);
  const milliseconds = Math.max(1, performance.now() - started);
  if (received.length !== ECHO_BYTES || received[ECHO_BYTES - 1] !== 1) throw new Error('Data came back damaged.');
  return { isGood: true, text: `${((2 * ECHO_BYTES) / 1000 / milliseconds).toFixed(1)} MB a second` };
}

async function checkGpu(): Promise<Finding> {
  const usable = (await detectGpus()).filter(({ isUsable }) => isUsable);
  if (usable.length === 0) return { isGood: false, text: 'None drew the test picture, so renders use the CPU.' };
  return { isGood: true, text: `The test picture was drawn by ${usable.map(({ name }) => name).join(' and ')}` };
}

async function checkEncoder(): Promise<Finding> {
  const { container, width, height, notice } = await engine.call('planVideo', {
    animation: newAnimation(blankFractal()),
  });
  return { isGood: !notice, text: notice ?? `${container.toUpperCase()} at ${width} × ${height}` };
}

const CHECKS = {
  Engine: checkHost,
  SIMD: checkSimd,
  Bridge: checkBridge,
  GPU: checkGpu,
  'Video encoder': checkEncoder,
};

/** Starts the checks one after another, so that none slows the bridge's timing. */
export function startChecks(): { name: string; finding(): Promise<Finding> }[] {
  let previous: Promise<unknown> = Promise.resolve();
  return Object.entries(CHECKS).map(([name, check]) => {
    const finding = previous.then(check);
    previous = finding.catch(() => {});
    return { name, finding: () => finding };
  });
}
