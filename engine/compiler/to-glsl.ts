import type { KernelSource } from './kernel-source';
import type { Kind, Operand, Routine } from './routine';
import type { Callable, Fields } from './values';

// A shader moves one walker, so each kind is one lane. engine/gpu/step-shader.ts declares number() and random().
const TYPES: Record<Kind, string> = { int: 'int', ints: 'int', reals: 'float', mask: 'bool' };
const FUNCTIONS: Record<string, string> = {
  nearest: 'roundEven',
  toReals: 'float',
  bitsOf: 'floatBitsToInt',
  fromBits: 'intBitsToFloat',
  random: 'random',
};
const MASK_OPERATORS: Record<string, string> = { '&': '&&', '|': '||', '^': '^^' };

function literal(kind: Kind, value: number): string {
  if (kind === 'mask') return String(value !== 0);
  if (kind !== 'reals') return `int(${value >>> 0}u)`;
  const single = Float32Array.of(value);
  if (Number.isFinite(single[0])) return `(${Number(single[0].toPrecision(9)).toExponential()})`;
  return `uintBitsToFloat(${new Uint32Array(single.buffer)[0]}u)`;
}

const isConstant = ({ op }: Operand): boolean => op.endsWith(' constant');
const reference = (operand: Operand): string =>
  isConstant(operand) ? literal(operand.kind, operand.immediates[0]) : `v${operand.id}`;

function expression(operand: Operand): string {
  const { op, immediates } = operand;
  const args = operand.args.map(reference);
  const [a, b, c] = args;
  if (op in FUNCTIONS) return `${FUNCTIONS[op]}(${args})`;
  switch (op) {
    case 'number':
      return `number(row,${immediates[0]})`;
    case 'result':
      return `return vec4(${args})`;
    case 'toInts':
      return `int(roundEven(${a}))`;
    case 'reals negate':
      return `-${a}`;
    case 'mask not':
      return `!${a}`;
    case 'ints >>>':
      return `int(uint(${a})>>${b})`;
    // GLSL's own would drop a NaN, which is how a formula says that a walker is lost.
    case 'Math.min':
      return `${b}<${a}?${b}:${a}`;
    case 'Math.max':
      return `${a}<${b}?${b}:${a}`;
    case 'select by mask':
      return `${a}?${b}:${c}`;
  }
  if (op.startsWith('Math.')) return `${op.slice('Math.'.length)}(${args})`;
  const [kind, operator] = op.split(' ');
  if (!operator) throw new Error(`GLSL has no ${op}`);
  return `${a}${(kind === 'mask' && MASK_OPERATORS[operator]) || operator.slice(0, 2)}${b}`;
}

function func({ name, parameters, body }: Routine): string {
  const lines = body.statements.map((statement) => {
    if (!('operand' in statement)) throw new Error(`${name} branches or loops at run time, which GLSL formulas cannot`);
    const { operand } = statement;
    if (statement.type === 'perform') return `${expression(operand)};`;
    return isConstant(operand) ? '' : `${TYPES[operand.kind]} ${reference(operand)}=${expression(operand)};`;
  });
  return `(${parameters.map((parameter) => `float ${reference(parameter)}`)},int row){${lines.join('')}}`;
}

/** Drivers' own sines and powers differ in range and accuracy, so shaders get the CPU's polynomials. */
const hasMath = (): boolean => false;

function formulaRoutine(source: KernelSource, name: string): Routine {
  const { arithmetic, exported } = source.begin(hasMath);
  const { builder } = arithmetic;
  const { formula, params } = (exported('VARIATIONS') as Fields)[name] as { formula: Callable; params: Fields };

  // In the order of a pass's numbers.
  let count = 0;
  const numbers = (keys: string[]): Fields =>
    Object.fromEntries(keys.map((key) => [key, builder.pure('reals', 'number', [], [count++])]));
  const [x, y, z] = [0, 1, 2].map(() => builder.parameter('reals'));
  const random = (): Operand => builder.read('reals', 'random', []);
  const input = { x, y, z, random, ...numbers(['amount']), affine: numbers(['a', 'b', 'c', 'd', 'e', 'f']) };

  const point = formula(input, numbers(Object.keys(params))) as Fields;
  const result = [point.x, point.y, point.z ?? 0, point.z !== undefined];
  builder.perform(
    'result',
    result.map((value) => arithmetic.as('reals', value)),
  );
  return builder.finish(name);
}

/**
 * For each variation that runs on a GPU, the parameters and body of a function from x, y, z and a row of numbers to
 * a vec4: the new x, y and z, and 1 if it gives a z.
 */
export function toGlslFormulas(source: KernelSource, names: string[]): Record<string, string> {
  return Object.fromEntries(names.map((name) => [name, func(formulaRoutine(source, name))]));
}
