import type { ProgramSource } from './shaders';

/** Each sampler has the texture unit of its place here, in every program. */
const SAMPLERS = ['table', 'colorTable', 'hits', 'totals', 'heat'] as const;
type Sampler = (typeof SAMPLERS)[number];

interface Program {
  program: WebGLProgram;
  /** Asking for a location blocks expo-gl. */
  uniforms: Map<string, WebGLUniformLocation | null>;
}

/** WebGL2's chores, in only the calls that expo-gl implements. */
export class Context {
  private readonly programs = new Map<string, Program>();
  private current?: Program;

  constructor(readonly gl: WebGL2RenderingContext) {}

  private link({ vertex, fragment, captured }: ProgramSource): Program {
    const { gl } = this;
    const program = gl.createProgram();
    const logs = [vertex, fragment].map((source, index) => {
      const shader = gl.createShader(index === 0 ? gl.VERTEX_SHADER : gl.FRAGMENT_SHADER);
      if (!shader) throw new Error('the context was lost');
      gl.shaderSource(shader, source);
      gl.compileShader(shader);
      gl.attachShader(program, shader);
      return () => gl.getShaderInfoLog(shader);
    });
    if (captured) gl.transformFeedbackVaryings(program, captured, gl.INTERLEAVED_ATTRIBS);
    gl.linkProgram(program);
    if (!gl.getProgramParameter(program, gl.LINK_STATUS)) {
      const log = [...logs.map((read) => read()), gl.getProgramInfoLog(program)].find(Boolean) ?? '';
      throw new Error(`a shader did not compile: ${log.split('\n')[0]}`);
    }
    gl.useProgram(program);
    SAMPLERS.forEach((name, unit) => {
      const location = gl.getUniformLocation(program, name);
      if (location) gl.uniform1i(location, unit);
    });
    return { program, uniforms: new Map() };
  }

  use(source: ProgramSource): void {
    const key = source.vertex + source.fragment;
    this.current = this.programs.get(key) ?? this.link(source);
    this.programs.set(key, this.current);
    this.gl.useProgram(this.current.program);
  }

  /** Sets a vec4 of the program in use. */
  set(name: string, x: number, y = 0): void {
    const { program, uniforms } = this.current!;
    if (!uniforms.has(name)) uniforms.set(name, this.gl.getUniformLocation(program, name));
    this.gl.uniform4f(uniforms.get(name)!, x, y, 0, 0);
  }

  bind(sampler: Sampler, texture: WebGLTexture): void {
    this.gl.activeTexture(this.gl.TEXTURE0 + SAMPLERS.indexOf(sampler));
    this.gl.bindTexture(this.gl.TEXTURE_2D, texture);
  }

  /** A new texture, left bound to the sampler. */
  texture(sampler: Sampler, format: GLenum, width: number, height: number): WebGLTexture {
    const { gl } = this;
    const texture = gl.createTexture();
    this.bind(sampler, texture);
    gl.texStorage2D(gl.TEXTURE_2D, 1, format, width, height);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.NEAREST);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MAG_FILTER, gl.NEAREST);
    return texture;
  }

  upload(sampler: Sampler, width: number, floats: Float32Array): WebGLTexture {
    const { gl } = this;
    const height = floats.length / 4 / width;
    const texture = this.texture(sampler, gl.RGBA32F, width, height);
    gl.texSubImage2D(gl.TEXTURE_2D, 0, 0, 0, width, height, gl.RGBA, gl.FLOAT, floats);
    return texture;
  }

  /** A new framebuffer, left bound. */
  target(...textures: WebGLTexture[]): WebGLFramebuffer {
    const { gl } = this;
    const framebuffer = gl.createFramebuffer();
    gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
    const attachments = textures.map((texture, index) => {
      gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0 + index, gl.TEXTURE_2D, texture, 0);
      return gl.COLOR_ATTACHMENT0 + index;
    });
    gl.drawBuffers(attachments);
    if (gl.checkFramebufferStatus(gl.FRAMEBUFFER) !== gl.FRAMEBUFFER_COMPLETE) {
      throw new Error('it cannot draw to the textures that a histogram needs');
    }
    return framebuffer;
  }

  drawTo(framebuffer: WebGLFramebuffer, width: number, height: number): void {
    this.gl.bindFramebuffer(this.gl.FRAMEBUFFER, framebuffer);
    this.gl.viewport(0, 0, width, height);
  }

  /** Runs the fragment shader in use over the whole viewport. */
  cover(): void {
    this.gl.bindVertexArray(null);
    this.gl.drawArrays(this.gl.TRIANGLES, 0, 3);
  }

  /** Blocks until the GPU has caught up, and fails if anything has gone wrong since the last time. */
  readPixels(width: number, height: number): Uint8Array {
    const { gl } = this;
    const pixels = new Uint8Array(4 * width * height);
    gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
    const error = gl.getError();
    if (gl.isContextLost()) throw new Error('the context was lost');
    if (error !== gl.NO_ERROR) throw new Error(error === gl.OUT_OF_MEMORY ? 'it ran out of memory' : `error ${error}`);
    return pixels;
  }
}
