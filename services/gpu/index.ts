import { Platform } from 'react-native';
import type { GpuInfo } from '@/engine/protocol';
import { engine } from '../engine';
import { openExpoGl } from './expo-gl';
import type { LentGpu } from './session';

export { inGpuSession } from './session';

/** 8 MB of histogram. More would take longer to cross the phone's bridge than the GPU saves. */
const MOST_LENT_BINS = 2 ** 19;
const IS_PHONE = Platform.OS !== 'web';

const anyUsable = (gpus: GpuInfo[]): boolean => gpus.some(({ isUsable }) => isUsable);

async function probeExpoGl(): Promise<GpuInfo[]> {
  const lent = await openExpoGl();
  if (!lent) return [];
  return engine.call('probeGpus', { lent: true }, { onEvent: lent.obey }).finally(lent.close);
}

async function probeBoth(): Promise<{ own: GpuInfo[]; expoGl: GpuInfo[] }> {
  const own = await engine.call('probeGpus', { lent: false });
  return { own, expoGl: IS_PHONE || !anyUsable(own) ? await probeExpoGl() : [] };
}

let probing: ReturnType<typeof probeBoth> | undefined;

function probed(): ReturnType<typeof probeBoth> {
  return (probing ??= probeBoth().catch((error) => {
    probing = undefined;
    throw error;
  }));
}

/** Probes once. A phone's one GPU is listed once, though both expo-gl and the engine's page reach it. */
export async function detectGpus(): Promise<GpuInfo[]> {
  const { own, expoGl } = await probed();
  return anyUsable(expoGl) || own.length === 0 ? expoGl : own;
}

/** expo-gl's context for a small still on a phone, and for any job if the engine's host has no GPU of its own. */
export async function gpuToLend(bins: number): Promise<LentGpu | undefined> {
  const { own, expoGl } = await probed();
  return anyUsable(expoGl) && (bins <= MOST_LENT_BINS || !anyUsable(own)) ? openExpoGl() : undefined;
}
