import type { GpuRun } from '../../protocol';
import { asFloats, ROUND_STEPS, ROW_FLOATS } from '../layout';
import { planBatches } from './batches';
import type { Bins } from './bins';
import type { Context } from './context';
import { stepProgram } from './shaders';

/** The floats in each of the step shader's outputs, which are the next step's and the plot's inputs. */
const ATTRIBUTE_SIZES = [4, 1, 2];
const WALKER_BYTES = 4 * ATTRIBUTE_SIZES.reduce((sum, size) => sum + size);
/** About the CPU's 100 steps. */
const WARM_UP_ROUNDS = 13;

/** One run's walkers, in a ring of buffers: each step reads one and writes the next. */
export class Walkers {
  private readonly ring: { buffer: WebGLBuffer; layout: WebGLVertexArrayObject }[];
  private readonly table: WebGLTexture;
  private steps = 0;

  constructor(
    private readonly context: Context,
    private readonly bins: Bins,
    private readonly run: GpuRun,
  ) {
    const { gl } = context;
    this.table = context.upload('table', ROW_FLOATS / 4, asFloats(run.table));
    this.ring = Array.from({ length: ROUND_STEPS }, () => {
      const [buffer, layout] = [gl.createBuffer(), gl.createVertexArray()];
      gl.bindVertexArray(layout);
      gl.bindBuffer(gl.ARRAY_BUFFER, buffer);
      gl.bufferData(gl.ARRAY_BUFFER, run.walkers * WALKER_BYTES, gl.DYNAMIC_COPY);
      let offset = 0;
      ATTRIBUTE_SIZES.forEach((size, location) => {
        gl.enableVertexAttribArray(location);
        gl.vertexAttribPointer(location, size, gl.FLOAT, false, WALKER_BYTES, offset);
        offset += 4 * size;
      });
      return { buffer, layout };
    });
    gl.bindBuffer(gl.ARRAY_BUFFER, null);
  }

  private moveOneRound(): void {
    const { context, ring, run } = this;
    const { gl } = context;
    this.bins.standAside();
    context.use(stepProgram(run.shader));
    gl.enable(gl.RASTERIZER_DISCARD);
    ring.forEach(({ buffer }, index) => {
      context.set('moment', run.seed, this.steps++);
      gl.bindVertexArray(ring[(index || ROUND_STEPS) - 1].layout);
      gl.bindBufferBase(gl.TRANSFORM_FEEDBACK_BUFFER, 0, buffer);
      gl.beginTransformFeedback(gl.POINTS);
      gl.drawArrays(gl.POINTS, 0, run.walkers);
      gl.endTransformFeedback();
    });
    gl.bindBufferBase(gl.TRANSFORM_FEEDBACK_BUFFER, 0, null);
    gl.disable(gl.RASTERIZER_DISCARD);
  }

  private drawHits(plotting: number): void {
    const { gl } = this.context;
    this.ring.forEach(({ layout }, index) => {
      this.context.set('moment', this.run.seed, this.steps + index);
      gl.bindVertexArray(layout);
      gl.drawArrays(gl.POINTS, 0, plotting);
    });
  }

  /** Queues the whole run, a round at a time, and yields each round's samples. */
  *rounds(): Generator<number, void> {
    for (let round = 0; round < WARM_UP_ROUNDS; round++) {
      this.moveOneRound();
      yield 0;
    }
    for (const { plotting, rounds, growth } of planBatches(this.run)) {
      for (let round = 1; round <= rounds; round++) {
        this.moveOneRound();
        this.bins.plot(growth, () => this.drawHits(plotting));
        if (round === rounds) this.bins.drain(growth);
        yield plotting * ROUND_STEPS;
      }
    }
  }

  release(): void {
    const { gl } = this.context;
    gl.deleteTexture(this.table);
    for (const { buffer, layout } of this.ring) {
      gl.deleteVertexArray(layout);
      gl.deleteBuffer(buffer);
    }
  }
}
