import { Operand, type Kind, type RoutineBuilder } from './routine';

/** What an expression is while it is being compiled: a constant, a run-time operand, or a structure of them. */
export type Value = number | boolean | string | undefined | Operand | Callable | Value[] | Fields;
export type Callable = (...args: Value[]) => Value;
export interface Fields {
  [key: string]: Value;
}

const isFields = (value: Value): value is Fields => typeof value === 'object' && !(value instanceof Operand);

const FOLDS: Record<string, (a: number, b: number) => number | boolean> = {
  '+': (a, b) => a + b,
  '-': (a, b) => a - b,
  '*': (a, b) => a * b,
  '/': (a, b) => a / b,
  '%': (a, b) => a % b,
  '**': (a, b) => a ** b,
  '&': (a, b) => a & b,
  '|': (a, b) => a | b,
  '^': (a, b) => a ^ b,
  '<<': (a, b) => a << b,
  '>>': (a, b) => a >> b,
  '>>>': (a, b) => a >>> b,
  '<': (a, b) => a < b,
  '<=': (a, b) => a <= b,
  '>': (a, b) => a > b,
  '>=': (a, b) => a >= b,
  '===': (a, b) => a === b,
  '!==': (a, b) => a !== b,
};
export const COMPARISONS = ['<', '<=', '>', '>=', '===', '!=='];
const SHIFTS = ['<<', '>>', '>>>'];

/** JavaScript's operators over values: constants fold, and everything else becomes an operation in the routine. */
export class Arithmetic {
  constructor(readonly builder: RoutineBuilder) {}

  /** A constant takes the kind that is asked for, and a single integer spreads over the lanes. */
  as(kind: Kind, value: Value): Operand {
    if (typeof value === 'number' || typeof value === 'boolean') {
      return this.builder.pure(kind, `${kind} constant`, [], [Number(value)]);
    }
    if (value instanceof Operand && value.kind === kind) return value;
    if (value instanceof Operand && value.kind === 'int' && kind === 'ints') {
      return this.builder.pure(kind, 'ints spread', [value]);
    }
    throw new Error(`expected ${kind}, found ${value instanceof Operand ? value.kind : typeof value}`);
  }

  private kindOf(values: Value[], fallback: Kind): Kind {
    const kinds = values.flatMap((value) => (value instanceof Operand ? [value.kind] : []));
    return kinds.find((kind) => kind !== 'int') ?? kinds[0] ?? fallback;
  }

  binary(operator: string, left: Value, right: Value): Value {
    if (left === undefined || right === undefined) {
      if (operator === '===' || operator === '!==') return (left === right) === (operator === '===');
      throw new Error(`an operand of ${operator} is undefined`);
    }
    if (!(left instanceof Operand || right instanceof Operand)) return FOLDS[operator](left as number, right as number);
    if ((operator === '*' && right === 1) || ((operator === '+' || operator === '-') && right === 0)) return left;
    if ((operator === '*' && left === 1) || (operator === '+' && left === 0)) return right;
    if (operator === '/' && typeof right === 'number') return this.binary('*', left, 1 / right);

    const kind = this.kindOf([left, right], 'reals');
    const args = [this.as(kind, left), this.as(SHIFTS.includes(operator) ? 'int' : kind, right)];
    const isLaneTest = COMPARISONS.includes(operator) && kind !== 'int';
    return this.builder.pure(isLaneTest ? 'mask' : kind, `${kind} ${operator}`, args);
  }

  negate(value: Value): Value {
    if (!(value instanceof Operand)) return -(value as number);
    return value.kind === 'reals' ? this.builder.pure('reals', 'reals negate', [value]) : this.binary('-', 0, value);
  }

  not(value: Value): Value {
    if (!(value instanceof Operand)) return !value;
    return value.kind === 'int' ? this.binary('===', value, 0) : this.builder.pure('mask', 'mask not', [value]);
  }

  and(left: Value, right: Value): Value {
    if (!(left instanceof Operand)) return left && right;
    return right instanceof Operand ? this.binary('&', left, right) : right && left;
  }

  or(left: Value, right: Value): Value {
    if (!(left instanceof Operand)) return left || right;
    return right instanceof Operand ? this.binary('|', left, right) : right || left;
  }

  select(condition: Value, yes: Value, no: Value): Value {
    if (!(condition instanceof Operand)) return condition ? yes : no;
    if (yes === no) return yes;
    if (isFields(yes) && isFields(no)) {
      const keys = Object.keys({ ...yes, ...no });
      return Object.fromEntries(keys.map((key) => [key, this.select(condition, yes[key], no[key])]));
    }
    const laneKind = typeof yes === 'boolean' ? 'mask' : 'reals';
    const kind = this.kindOf([yes, no], condition.kind === 'int' ? 'int' : laneKind);
    return this.builder.pure(kind, `select by ${condition.kind}`, [condition, this.as(kind, yes), this.as(kind, no)]);
  }
}
