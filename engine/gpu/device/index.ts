import type { GpuAnswer, GpuCommand, GpuDevice, GpuRun } from '../../protocol';
import { asFloats, ROUND_STEPS } from '../layout';
import { Bins } from './bins';
import { Context } from './context';
import { Walkers } from './walkers';

/** How long a slice should hold its thread, which may be React Native's. */
const SLICE_MILLISECONDS = 12;
const FIRST_SLICE_MOVES = 2 ** 16;
/** Far below what makes a system reset its GPU. */
const MOST_SLICE_MOVES = 2 ** 23;

/** Draws on any WebGL2 context, a browser's or expo-gl's, and assumes that nothing else does. */
export class GlDevice implements GpuDevice {
  private readonly context: Context;
  private bins?: Bins;
  private running?: { walkers: Walkers; rounds: Generator<number, void>; roundMoves: number; queuedSamples: number };
  private sliceMoves = FIRST_SLICE_MOVES;

  constructor(private readonly gl: WebGL2RenderingContext) {
    this.context = new Context(gl);
  }

  async name(): Promise<string> {
    const { gl } = this;
    // Browsers keep the name behind an extension. expo-gl has none, and gives it plainly.
    return gl.getParameter(gl.getExtension('WEBGL_debug_renderer_info')?.UNMASKED_RENDERER_WEBGL ?? gl.RENDERER);
  }

  async open({ bins, colors, colorTable }: Parameters<GpuDevice['open']>[0]): Promise<void> {
    const { gl } = this;
    // Either one lets a browser draw to half floats.
    for (const extension of ['EXT_color_buffer_float', 'EXT_color_buffer_half_float']) gl.getExtension(extension);
    gl.disable(gl.DITHER);
    this.bins = new Bins(this.context, bins, colors, asFloats(colorTable));
  }

  async start(run: GpuRun): Promise<void> {
    this.running?.walkers.release();
    const walkers = new Walkers(this.context, this.bins!, run);
    this.running = { walkers, rounds: walkers.rounds(), roundMoves: run.walkers * ROUND_STEPS, queuedSamples: 0 };
  }

  async advance(): ReturnType<GpuDevice['advance']> {
    const [running, started] = [this.running!, performance.now()];
    this.bins!.awaitGpu();
    const samples = running.queuedSamples;
    running.queuedSamples = 0;
    for (let moves = 0; moves < this.sliceMoves; moves += running.roundMoves) {
      const round = running.rounds.next();
      if (round.done) return { samples, isDone: moves === 0 };
      running.queuedSamples += round.value;
    }
    this.gl.flush();
    const change = Math.min(1.5, Math.max(0.5, SLICE_MILLISECONDS / (performance.now() - started)));
    this.sliceMoves = Math.min(MOST_SLICE_MOVES, Math.max(running.roundMoves, this.sliceMoves * change));
    return { samples, isDone: false };
  }

  async read({ start, count }: Parameters<GpuDevice['read']>[0]): Promise<Uint8Array> {
    return this.bins!.read(start, count);
  }

  async close(): Promise<void> {
    this.running?.walkers.release();
    this.bins?.release();
    this.running = this.bins = undefined;
  }
}

/** Carries out the engine's command on a device that the app lends it. */
export async function obey(device: GpuDevice, { command, request }: GpuCommand): Promise<GpuAnswer> {
  try {
    return { result: await device[command](request as never) };
  } catch (error) {
    return { error: (error as Error).message };
  }
}
