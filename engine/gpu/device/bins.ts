import { EMPTY_BIN, LOST_BINS, READ_BINS } from '../layout';
import type { Context } from './context';
import { DRAIN, PLOT, SIGN_OF_LIFE, SPELL } from './shaders';

const READOUT_WIDTH = 512;
/** A bin's number must be exact as a float. */
const LONGEST_SIDE = 4096;

interface Sums {
  totals: WebGLTexture;
  heat: WebGLTexture;
  target: WebGLFramebuffer;
}

/** A histogram on the GPU: the batch that hits are blended into, and two sets of sums that take turns. */
export class Bins {
  private readonly side: number;
  private readonly textures: WebGLTexture[] = [];
  private readonly batch: WebGLFramebuffer;
  private readonly readout: WebGLFramebuffer;
  /** The current set first. */
  private readonly sums: Sums[];

  constructor(
    private readonly context: Context,
    private readonly count: number,
    colors: number,
    colorTable: Float32Array,
  ) {
    const { gl } = context;
    const side = (this.side = Math.ceil(Math.sqrt(count + LOST_BINS)));
    if (side > Math.min(LONGEST_SIDE, gl.getParameter(gl.MAX_TEXTURE_SIZE)))
      throw new Error('the picture is too large');
    const own = (texture: WebGLTexture): WebGLTexture => this.textures[this.textures.push(texture) - 1];

    this.readout = context.target(
      own(context.texture('hits', gl.RGBA8, READOUT_WIDTH, (4 * READ_BINS) / READOUT_WIDTH)),
    );
    this.batch = context.target(own(context.texture('hits', gl.RGBA16F, side, side)));
    this.sums = [0, 1].map(() => {
      const totals = own(context.texture('totals', gl.RGBA32UI, side, side));
      const heat = own(context.texture('heat', gl.R32UI, side, side));
      const target = context.target(totals, heat);
      // Unlike a browser, expo-gl hands out memory as it finds it.
      for (const attachment of [0, 1]) gl.clearBufferuiv(gl.COLOR, attachment, new Uint32Array(4));
      return { totals, heat, target };
    });
    own(context.upload('colorTable', colors, colorTable));
    this.beginBatch();
  }

  private beginBatch(): void {
    const { context } = this;
    context.bind('totals', this.sums[0].totals);
    context.bind('heat', this.sums[0].heat);
    context.drawTo(this.batch, this.side, this.side);
    context.gl.clearBufferfv(context.gl.COLOR, 0, new Float32Array(4).fill(EMPTY_BIN));
  }

  /** For work that draws nothing: a small target, which a tiling GPU switches to cheaply. */
  standAside(): void {
    this.context.drawTo(this.readout, 1, 1);
  }

  /** `draw` draws points that carry hits. `growth` is the batch's size over that of the one before, or 0. */
  plot(growth: number, draw: () => void): void {
    const { context } = this;
    const { gl } = context;
    context.drawTo(this.batch, this.side, this.side);
    context.use(PLOT);
    context.set('batch', growth);
    context.set('picture', this.count);
    gl.enable(gl.BLEND);
    gl.blendFunc(gl.ONE, gl.ONE);
    draw();
    gl.disable(gl.BLEND);
  }

  drain(growth: number): void {
    const { context } = this;
    context.drawTo(this.sums[1].target, this.side, this.side);
    context.use(DRAIN);
    context.set('batch', growth);
    context.cover();
    this.sums.reverse();
    this.beginBatch();
  }

  /** expo-gl never reports a lost context, so silence is a failure too. */
  awaitGpu(): void {
    const { context } = this;
    this.standAside();
    context.use(SIGN_OF_LIFE);
    context.cover();
    if (context.readPixels(1, 1)[0] !== 255) throw new Error('it stopped answering');
  }

  read(start: number, count: number): Uint8Array {
    const { context } = this;
    const rows = Math.ceil((4 * count) / READOUT_WIDTH);
    context.drawTo(this.readout, READOUT_WIDTH, rows);
    context.use(SPELL);
    context.set('reading', start, READOUT_WIDTH);
    context.cover();
    return context.readPixels(READOUT_WIDTH, rows).subarray(0, 16 * count);
  }

  release(): void {
    const { gl } = this.context;
    [this.batch, this.readout, ...this.sums.map(({ target }) => target)].forEach((one) => gl.deleteFramebuffer(one));
    this.textures.forEach((texture) => gl.deleteTexture(texture));
  }
}
