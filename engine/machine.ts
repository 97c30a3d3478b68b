import type { Kernels } from './kernels';
import { FIXED_BYTES, PACKING, PAGE } from './kernels/layout';

/** The compiled kernels: a WebAssembly module, or the source of their float64 JavaScript twin. */
export type KernelCode = { wasm: WebAssembly.Module } | { javascript: string };

const WASM_PAGE = 65536;
const roundUp = (bytes: number, unit: number): number => Math.ceil(bytes / unit) * unit;

/** The kernels and their memory. Its views and `kernels` are replaced when `allocate` grows the memory. */
export class Machine {
  kernels!: Kernels;
  bytes = new Uint8Array(0);
  ints!: Int32Array;
  floats!: Float32Array;
  reals!: Float32Array | Float64Array;

  private readonly grow: (size: number) => void;
  /** In order of address. */
  private readonly taken: { start: number; end: number }[] = [{ start: 0, end: roundUp(FIXED_BYTES, PAGE.size) }];

  constructor(code: KernelCode) {
    this.grow = 'wasm' in code ? this.wasmGrower(code.wasm) : this.javascriptGrower(code.javascript);
    this.grow(this.taken[0].end);
    for (let bits = 0; bits < 16; bits++) {
      const trueLanes = [0, 1, 2, 3].filter((lane) => (bits >> lane) & 1);
      this.ints.set(
        trueLanes.map((lane) => 0x03020100 + 0x04040404 * lane),
        PACKING / 4 + 4 * bits,
      );
    }
  }

  private view(buffer: ArrayBuffer): void {
    this.bytes = new Uint8Array(buffer);
    this.ints = new Int32Array(buffer);
    this.floats = new Float32Array(buffer);
  }

  private wasmGrower(module: WebAssembly.Module): (size: number) => void {
    const { exports } = new WebAssembly.Instance(module);
    const memory = exports.memory as WebAssembly.Memory;
    this.kernels = exports as unknown as Kernels;
    return (size) => {
      memory.grow(Math.ceil((size - memory.buffer.byteLength) / WASM_PAGE));
      this.view(memory.buffer);
      this.reals = this.floats;
    };
  }

  private javascriptGrower(source: string): (size: number) => void {
    const bind = new Function('ints', 'floats', 'reals', source);
    this.reals = new Float64Array(FIXED_BYTES / 4);
    return (size) => {
      const old = this.bytes;
      this.view(new ArrayBuffer(size));
      this.bytes.set(old);
      this.kernels = bind(this.ints, this.floats, this.reals);
    };
  }

  /** The first gap that fits, aligned for pages of hits. It is not cleared. */
  allocate(size: number): number {
    const { taken } = this;
    const length = roundUp(Math.max(size, 1), PAGE.size);
    const after = taken.findIndex(({ end }, i) => (taken[i + 1]?.start ?? Infinity) - end >= length);
    const start = taken[after].end;
    if (start + length > this.bytes.length) this.grow(start + length);
    taken.splice(after + 1, 0, { start, end: start + length });
    return start;
  }

  allocateCleared(size: number): number {
    const start = this.allocate(size);
    this.bytes.fill(0, start, start + size);
    return start;
  }

  allocateCopy(data: ArrayBufferView): number {
    const start = this.allocate(data.byteLength);
    this.bytes.set(new Uint8Array(data.buffer, data.byteOffset, data.byteLength), start);
    return start;
  }

  free(...starts: number[]): void {
    for (const address of starts)
      this.taken.splice(
        this.taken.findIndex(({ start }) => start === address),
        1,
      );
  }

  setInt(address: number, value: number): void {
    this.ints[address >> 2] = value;
  }

  setReals(address: number, values: readonly number[]): void {
    this.reals.set(values, address >> 2);
  }
}
