import { CONSTANTS, CONSTANTS_BYTES, FIXED_BYTES } from '../kernels/layout';
import type { KernelModule } from './kernel-source';
import type { Block, Operand, Routine, Statement } from './routine';

const INTEGER_OPS = { '+': 'add', '-': 'sub', '*': 'mul', '<<': 'shl', '>>': 'shr_s', '>>>': 'shr_u' };
const INTEGER_TESTS = { '<': 'lt_s', '<=': 'le_s', '>': 'gt_s', '>=': 'ge_s', '===': 'eq', '!==': 'ne' };
const REAL_OPS = { '+': 'add', '-': 'sub', '*': 'mul', '/': 'div', negate: 'neg' };
const REAL_TESTS = { '<': 'lt', '<=': 'le', '>': 'gt', '>=': 'ge', '===': 'eq', '!==': 'ne' };
const BIT_OPS = { '&': 'and', '|': 'or', '^': 'xor' };
// pmin and pmax are single instructions, unlike min and max.
const MATH = { floor: 'floor', ceil: 'ceil', trunc: 'trunc', sqrt: 'sqrt', min: 'pmin', max: 'pmax' };

const prefixed = (from: string, to: string, ops: Record<string, string>): Record<string, string> =>
  Object.fromEntries(Object.entries(ops).map(([op, instruction]) => [from + op, to + instruction]));

/** Operations that are one instruction over their arguments. */
const INSTRUCTIONS: Record<string, string> = {
  ...prefixed('int ', 'i32.', { ...INTEGER_OPS, ...INTEGER_TESTS, ...BIT_OPS }),
  ...prefixed('ints ', 'i32x4.', { ...INTEGER_OPS, ...INTEGER_TESTS, spread: 'splat' }),
  ...prefixed('ints ', 'v128.', BIT_OPS),
  ...prefixed('mask ', 'v128.', { ...BIT_OPS, not: 'not', '!==': 'xor' }),
  ...prefixed('reals ', 'f32x4.', { ...REAL_OPS, ...REAL_TESTS }),
  ...prefixed('Math.', 'f32x4.', MATH),
  nearest: 'f32x4.nearest',
  toReals: 'f32x4.convert_i32x4_s',
  isAtMost: 'i32x4.le_u',
  laneBits: 'i32x4.bitmask',
  countBits: 'i32.popcnt',
  pickLanes: 'i8x16.swizzle',
};

const MEMORY_INSTRUCTIONS: Record<string, string> = {
  loadInt: 'i32.load',
  storeInt: 'i32.store',
  ...prefixed('load', 'v128.', { Ints: 'load', Reals: 'load', Floats: 'load' }),
  ...prefixed('store', 'v128.', { Ints: 'store', Reals: 'store', Floats: 'store' }),
  ...prefixed('spread', 'v128.', { Real: 'load32_splat', Float: 'load32_splat' }),
};

/**
 * Vector constants are loaded from memory where they are used. V8 would otherwise rebuild each one from integer
 * registers on every pass of a loop, at three instructions or more.
 */
const constantPool: number[] = [];

function fourInts(value: number): string {
  if (!constantPool.includes(value | 0)) constantPool.push(value | 0);
  if (16 * constantPool.length > CONSTANTS_BYTES) throw new Error('The kernels need a larger CONSTANTS_BYTES.');
  return `(v128.load offset=${CONSTANTS + 16 * constantPool.indexOf(value | 0)} (i32.const 0))`;
}
const fourReals = (value: number): string => fourInts(new Int32Array(Float32Array.of(value).buffer)[0]);

function constantData(): string {
  const bytes = new Uint8Array(Int32Array.from(constantPool.flatMap((value) => Array(4).fill(value))).buffer);
  return `(data (i32.const ${CONSTANTS}) "${[...bytes].map((byte) => `\\${byte.toString(16).padStart(2, '0')}`).join('')}")`;
}

function reference({ id, op, immediates: [value] }: Operand): string {
  if (op === 'reals constant') return fourReals(value);
  if (op === 'ints constant') return fourInts(value);
  return op === 'mask constant' ? fourInts(-value) : `(local.get $v${id})`;
}

const isConstant = ({ op, immediates }: Operand, value: number): boolean =>
  op.endsWith(' constant') && Object.is(immediates[0], value);

/** Adding it leaves a small whole number in a float's low bits, which is far cheaper than a saturating conversion. */
const ROUNDING_SHIFT = 1.5 * 2 ** 23;

function expression(operand: Operand): string {
  const { op, immediates } = operand;
  const args = operand.args.map(reference);
  const [a, b, c] = args;
  if (op in INSTRUCTIONS) return `(${INSTRUCTIONS[op]} ${args.join(' ')})`;
  if (op in MEMORY_INSTRUCTIONS)
    return `(${MEMORY_INSTRUCTIONS[op]} offset=${immediates[0]} align=4 ${args.join(' ')})`;
  switch (op) {
    case 'copy':
    case 'bitsOf':
    case 'fromBits':
      return a;
    case 'int constant':
      return `(i32.const ${immediates[0] | 0})`;
    case 'Math.abs':
      return `(v128.and ${a} ${fourInts(0x7fffffff)})`;
    case 'mask ===':
      return `(i32x4.eq ${a} ${b})`;
    case 'toInts':
      return `(i32x4.sub (f32x4.add ${a} ${fourReals(ROUNDING_SHIFT)}) ${fourReals(ROUNDING_SHIFT)})`;
    case 'shuffle':
      return `(i8x16.shuffle ${immediates.flatMap((lane) => [0, 1, 2, 3].map((byte) => 4 * lane + byte)).join(' ')} ${a} ${b})`;
    case 'select by int':
      return `(select ${b} ${c} ${a})`;
    case 'select by mask':
      if (isConstant(operand.args[2], 0)) return `(v128.and ${b} ${a})`;
      if (isConstant(operand.args[1], 0)) return `(v128.andnot ${c} ${a})`;
      if (isConstant(operand.args[1], NaN)) return `(v128.or ${c} ${a})`;
      return `(v128.bitselect ${b} ${c} ${a})`;
    case 'runMap':
      return `(call_indirect (type $map) ${args.slice(1).join(' ')} ${a})`;
  }
  throw new Error(`WebAssembly has no ${op}`);
}

function statement(node: Statement): string {
  switch (node.type) {
    case 'define':
      if (node.operand.kind !== 'int' && node.operand.op.endsWith(' constant')) return '';
      return `(local.set $v${node.operand.id} ${expression(node.operand)})`;
    case 'perform':
      return expression(node.operand);
    case 'assign':
      return `(local.set $v${node.variable.id} ${reference(node.value)})`;
    case 'if':
      return `(if (local.get $v${node.condition.id}) (then ${block(node.then)}) (else ${block(node.otherwise)}))`;
    case 'loop':
      return `(block (loop ${block(node.body)} (br 0)))`;
    case 'leaveUnless':
      return `(br_if 1 (i32.eqz (local.get $v${node.condition.id})))`;
  }
}

const block = ({ statements }: Block): string => statements.map(statement).join('\n');

function func(label: string, { name, parameters, locals, body, result }: Routine, isExported: boolean): string {
  const declare = (keyword: string) => (operand: Operand) =>
    `(${keyword} $v${operand.id} ${operand.kind === 'int' ? 'i32' : 'v128'})`;
  return [
    `(func ${label} ${isExported ? `(export "${name}")` : ''}`,
    ...parameters.map(declare('param')),
    result ? '(result i32)' : '',
    ...locals.map(declare('local')),
    block(body),
    result ? `(local.get $v${result.id}))` : ')',
  ].join('\n');
}

/** The module in WebAssembly's text format. */
export function toWasmText({ entries, maps }: KernelModule): string {
  return `(module
    (type $map (func ${maps[0].parameters.map(() => '(param i32)').join(' ')}))
    (memory (export "memory") ${Math.ceil(FIXED_BYTES / 65536)})
    (table ${maps.length} ${maps.length} funcref)
    (elem (i32.const 0) ${maps.map(({ name }) => `$map_${name}`).join(' ')})
    ${entries.map((routine) => func(`$${routine.name}`, routine, true)).join('\n')}
    ${maps.map((routine) => func(`$map_${routine.name}`, routine, false)).join('\n')}
    ${constantData()})`;
}
