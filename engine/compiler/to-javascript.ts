import type { KernelModule } from './kernel-source';
import type { Block, Operand, Routine, Statement } from './routine';
import { COMPARISONS } from './values';

const LANES = [0, 1, 2, 3];

const HEAPS: Record<string, string> = { Int: 'ints', Real: 'reals', Float: 'floats' };
const MEMORY_OP = /^(load|store|spread)(Int|Real|Float)s?$/;

const isSameInEveryLane = ({ kind, op }: Operand): boolean => kind === 'int' || op.startsWith('spread');
const lanesOf = (operand: Operand): number[] => (isSameInEveryLane(operand) ? [0] : LANES);
const isInlined = ({ op }: Operand): boolean => op.endsWith(' constant');

function reference(operand: Operand, lane: number): string {
  if (isInlined(operand))
    return `(${operand.kind.startsWith('int') ? operand.immediates[0] | 0 : operand.immediates[0]})`;
  return `v${operand.id}_${isSameInEveryLane(operand) ? 0 : lane}`;
}

function expression(operand: Operand, lane: number): string {
  const { op, immediates } = operand;
  const args = operand.args.map((arg) => reference(arg, lane));
  const [a, b, c] = args;
  const first = (index: number): string => reference(operand.args[0], index);

  const [, access, element] = MEMORY_OP.exec(op) ?? [];
  if (access) return `${HEAPS[element]}[(${a}>>2)+${immediates[0] / 4 + lane}]${access === 'store' ? `=${b}` : ''}`;
  switch (op) {
    case 'copy':
    case 'toReals':
    case 'ints spread':
      return a;
    case 'reals negate':
      return `-${a}`;
    case 'mask not':
      return `${a}^1`;
    case 'Math.min':
      return `${b}<${a}?${b}:${a}`;
    case 'Math.max':
      return `${a}<${b}?${b}:${a}`;
    case 'int *':
    case 'ints *':
      return `Math.imul(${a},${b})`;
    case 'toInts':
      return `Math.abs(${a})<4194304?Math.round(${a})|0:-1073741824`;
    case 'isAtMost':
      return `(${a}>>>0<=${b}>>>0)|0`;
    case 'laneBits':
      return LANES.map((index) => `${first(index)}<<${index}`).join('|');
    case 'countBits':
      return LANES.map((index) => `(${a}>>${index}&1)`).join('+');
    case 'pickLanes':
      return `${b}&8?(${b}&4?${first(3)}:${first(2)}):(${b}&4?${first(1)}:${first(0)})`;
    case 'shuffle':
      return reference(operand.args[immediates[lane] >> 2], immediates[lane] & 3);
    case 'select by int':
    case 'select by mask':
      return `${a}?${b}:${c}`;
    case 'runMap':
      return `maps[${a}](${args.slice(1)})`;
  }
  if (op.startsWith('Math.')) return `${op}(${args})`;
  const [kind, operator] = op.split(' ');
  if (!operator) throw new Error(`JavaScript has no ${op}`);
  return kind === 'reals' && !COMPARISONS.includes(operator) ? `${a}${operator}${b}` : `(${a}${operator}${b})|0`;
}

function statement(node: Statement): string {
  const forLanes = (lanes: number[], line: (lane: number) => string): string =>
    lanes.map((lane) => `${line(lane)};`).join('');
  switch (node.type) {
    case 'define':
      if (isInlined(node.operand)) return '';
      return forLanes(
        lanesOf(node.operand),
        (lane) => `var ${reference(node.operand, lane)}=${expression(node.operand, lane)}`,
      );
    case 'perform': {
      const isVector = node.operand.args.some(({ kind }) => kind !== 'int');
      return forLanes(isVector ? LANES : [0], (lane) => expression(node.operand, lane));
    }
    case 'assign':
      return forLanes(
        lanesOf(node.variable),
        (lane) => `var ${reference(node.variable, lane)}=${reference(node.value, lane)}`,
      );
    case 'if':
      return `if(${reference(node.condition, 0)}){${block(node.then)}}else{${block(node.otherwise)}}`;
    case 'loop':
      return `for(;;){${block(node.body)}}`;
    case 'leaveUnless':
      return `if(!${reference(node.condition, 0)})break;`;
  }
}

const block = ({ statements }: Block): string => statements.map(statement).join('');

function func({ parameters, body, result }: Routine): string {
  return `(${parameters.map((parameter) => reference(parameter, 0))})=>{${block(body)}${result ? `return ${reference(result, 0)}` : ''}}`;
}

/** The body of a function of `ints`, `floats` and `reals`, the three heaps, that returns the kernels. */
export function toJavaScript({ entries, maps }: KernelModule): string {
  const named = entries.map((routine) => `${routine.name}:${func(routine)}`);
  return `const maps=[${maps.map(func).join(',\n')}];\nreturn {${named.join(',\n')}};`;
}
