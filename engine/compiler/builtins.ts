import { Operand, type Kind } from './routine';
import type { Arithmetic, Callable, Fields, Value } from './values';

/** Every back end has these as single operations. */
const BASIC_MATH = ['abs', 'floor', 'ceil', 'trunc', 'sqrt', 'min', 'max'];

/** The `Math` object. `software` supplies, by name, a function that the back end lacks. */
export function mathObject(arithmetic: Arithmetic, software: (name: string) => Callable | undefined): Fields {
  const members = Math as unknown as Record<string, number | ((...args: number[]) => number)>;

  function apply(name: string, args: Value[]): Value {
    if ((name === 'min' || name === 'max') && args.length > 2) return args.reduce((a, b) => apply(name, [a, b]));
    if (name === 'pow' && (args[1] === 2 || args[1] === 3)) {
      return Array<Value>(args[1])
        .fill(args[0])
        .reduce((a, b) => arithmetic.binary('*', a, b));
    }
    const replacement = BASIC_MATH.includes(name) ? undefined : software(name);
    const reals = args.map((arg) => arithmetic.as('reals', arg));
    return replacement ? replacement(...reals) : arithmetic.builder.pure('reals', `Math.${name}`, reals);
  }

  const entries = Object.getOwnPropertyNames(Math).map((name): [string, Value] => {
    const member = members[name];
    if (typeof member === 'number') return [name, member];
    const isConstant = (args: Value[]): args is number[] => args.every((arg) => typeof arg === 'number');
    return [name, (...args: Value[]) => (isConstant(args) ? member(...args) : apply(name, args))];
  });
  return Object.fromEntries(entries);
}

/** The functions declared in kernels/intrinsics.d.ts. */
export function intrinsics(arithmetic: Arithmetic): Record<string, Callable> {
  const { builder } = arithmetic;

  /** Splits off a constant offset, which processors add for free. */
  function place(address: Value): [Operand, number] {
    const operand = arithmetic.as('int', address);
    const constantAt = operand.op === 'int +' ? operand.args.findIndex(({ op }) => op === 'int constant') : -1;
    const offset = operand.args[constantAt]?.immediates[0];
    return offset > 0 ? [operand.args[1 - constantAt], offset] : [operand, 0];
  }
  const load = (name: string, kind: Kind): [string, Callable] => [
    name,
    (address) => {
      const [base, offset] = place(address);
      return builder.read(kind, name, [base], [offset]);
    },
  ];
  const store = (name: string, kind: Kind): [string, Callable] => [
    name,
    (address, value) => {
      const [base, offset] = place(address);
      builder.perform(name, [base, arithmetic.as(kind, value)], [offset]);
      return undefined;
    },
  ];
  const pure = (name: string, result: Kind, ...kinds: Kind[]): [string, Callable] => [
    name,
    (...args) =>
      builder.pure(
        result,
        name,
        kinds.map((kind, i) => arithmetic.as(kind, args[i])),
      ),
  ];

  const table: Record<string, Callable> = {
    ...Object.fromEntries([
      load('loadInt', 'int'),
      load('loadInts', 'ints'),
      load('loadReals', 'reals'),
      load('spreadReal', 'reals'),
      load('loadFloats', 'reals'),
      load('spreadFloat', 'reals'),
      store('storeInt', 'int'),
      store('storeInts', 'ints'),
      store('storeReals', 'reals'),
      store('storeFloats', 'reals'),
      pure('nearest', 'reals', 'reals'),
      pure('toInts', 'ints', 'reals'),
      pure('toReals', 'reals', 'ints'),
      pure('bitsOf', 'ints', 'reals'),
      pure('fromBits', 'reals', 'ints'),
      pure('isAtMost', 'mask', 'ints', 'ints'),
      pure('laneBits', 'int', 'mask'),
      pure('countBits', 'int', 'int'),
      pure('pickLanes', 'ints', 'ints', 'ints'),
    ]),
    int: (value) => arithmetic.as('int', value),
    ints: (value) => arithmetic.as('ints', value),
    reals: (value) => arithmetic.as('reals', value),
    shuffle: (a, b, ...lanes) => builder.pure('reals', 'shuffle', [a, b] as Operand[], lanes as number[]),
    runMap(...args) {
      builder.perform(
        'runMap',
        args.map((arg) => arithmetic.as('int', arg)),
      );
      return undefined;
    },
    spreadFields(address, shape) {
      const field = (i: number): Value => table.spreadReal(arithmetic.binary('+', address, 4 * i));
      return Object.fromEntries(Object.keys(shape as Fields).map((key, i) => [key, field(i)]));
    },
  };
  return table;
}
