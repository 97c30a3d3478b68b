import { GLView } from 'expo-gl';
import { AppState } from 'react-native';
import { GlDevice, obey } from '@/engine/gpu/device';
import { untilReturn } from '../foreground';
import type { LentGpu } from './session';

/** iOS runs no GL for an inactive app, so a blocking call would hang this thread until it came back. */
async function untilActive(): Promise<void> {
  if (AppState.currentState === 'inactive' || AppState.currentState === 'background') await untilReturn();
}

/** A new headless context, or undefined where there is none to be had. */
export async function openExpoGl(): Promise<LentGpu | undefined> {
  await untilActive();
  const gl = await GLView.createContextAsync().catch(() => null);
  if (!gl) return undefined;
  const device = new GlDevice(gl);
  return {
    async obey(command) {
      await untilActive();
      const answer = await obey(device, command);
      // expo-gl only queues calls. This starts them, so that the GPU works while the answer crosses the bridge.
      if (command.command === 'advance' && 'result' in answer) gl.endFrameEXP();
      return answer;
    },
    async close() {
      await untilActive();
      // In a browser, expo-gl destroys nothing.
      gl.getExtension('WEBGL_lose_context')?.loseContext();
      await GLView.destroyContextAsync(gl);
    },
  };
}
