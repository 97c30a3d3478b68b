import type { GpuAnswer, GpuCommand, GpuDevice } from '../protocol';
import { GlDevice } from './device';

type Send = (command: GpuCommand) => Promise<GpuAnswer>;

/** The app's device, on the far side of the protocol. */
export function lentDevice(send: Send): GpuDevice {
  const remote =
    <Name extends keyof GpuDevice>(command: Name) =>
    async (request?: unknown): Promise<never> => {
      const answer = await send({ command, request });
      if ('error' in answer) throw new Error(answer.error);
      return answer.result as never;
    };
  return {
    name: remote('name'),
    open: remote('open'),
    start: remote('start'),
    advance: remote('advance'),
    read: remote('read'),
    close: remote('close'),
  };
}

/** A browser reaches a second GPU, or an external one, only through the power preference. */
const POWER_PREFERENCES = ['high-performance', 'low-power'] as const;

function contextFor(powerPreference: WebGLPowerPreference): WebGL2RenderingContext | null {
  const attributes: WebGLContextAttributes = { powerPreference, antialias: false, depth: false };
  // Before iOS 17 an OffscreenCanvas has no WebGL, which matters only in a Worker.
  if (typeof document !== 'undefined') return document.createElement('canvas').getContext('webgl2', attributes);
  return new OffscreenCanvas(1, 1).getContext('webgl2', attributes);
}

/** A device for each distinct GPU of this host, until the signal aborts. */
export async function ownDevices(until: AbortSignal): Promise<GpuDevice[]> {
  const byName = new Map<string, GpuDevice>();
  for (const preference of POWER_PREFERENCES) {
    const gl = until.aborted ? null : contextFor(preference);
    if (!gl) continue;
    const release = (): void => gl.getExtension('WEBGL_lose_context')?.loseContext();
    until.addEventListener('abort', release);
    const device = new GlDevice(gl);
    const name = await device.name();
    if (byName.has(name)) release();
    else byName.set(name, device);
  }
  return [...byName.values()];
}
