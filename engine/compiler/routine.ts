/** A 32-bit integer, or four lanes of integers, real numbers or truth values. */
export type Kind = 'int' | 'ints' | 'reals' | 'mask';

/** A value that is known only at run time. `op` names its operation; each back end has a template for it. */
export class Operand {
  constructor(
    readonly id: number,
    readonly kind: Kind,
    readonly op: string,
    readonly args: readonly Operand[],
    readonly immediates: readonly number[],
    readonly block: Block,
  ) {}
}

export type Statement =
  | { type: 'define'; operand: Operand }
  | { type: 'perform'; operand: Operand }
  | { type: 'assign'; variable: Operand; value: Operand }
  | { type: 'if'; condition: Operand; then: Block; otherwise: Block }
  | { type: 'loop'; body: Block }
  | { type: 'leaveUnless'; condition: Operand };

export class Block {
  statements: Statement[] = [];
  readonly known = new Map<string, Operand>();

  constructor(
    readonly parent?: Block,
    readonly isLoop = false,
  ) {}
}

export interface Routine {
  name: string;
  parameters: Operand[];
  /** Every operand that needs storage, apart from the parameters. */
  locals: Operand[];
  body: Block;
  result?: Operand;
}

/** Collects one routine, sharing repeated expressions and lifting those that a loop does not change out of it. */
export class RoutineBuilder {
  private readonly body = new Block();
  private block = this.body;
  private count = 0;
  private readonly parameters: Operand[] = [];

  private operand(
    kind: Kind,
    op: string,
    args: Operand[] = [],
    immediates: number[] = [],
    block = this.block,
  ): Operand {
    return new Operand(this.count++, kind, op, args, immediates, block);
  }

  parameter(kind: Kind): Operand {
    const parameter = this.operand(kind, 'parameter');
    this.parameters.push(parameter);
    return parameter;
  }

  /** An operation whose result depends on its arguments alone. */
  pure(kind: Kind, op: string, args: Operand[], immediates: number[] = []): Operand {
    const key = `${op} ${args.map(({ id }) => id)} ${immediates}`;
    for (let block: Block | undefined = this.block; block; block = block.parent) {
      const known = block.known.get(key);
      if (known) return known;
    }
    let home = this.block;
    while (home.isLoop && home.parent && !args.some(({ block }) => block === home)) home = home.parent;
    const operand = this.operand(kind, op, args, immediates, home);
    home.known.set(key, operand);
    home.statements.push({ type: 'define', operand });
    return operand;
  }

  /** An operation that reads memory or a variable, and so must stay in its place. */
  read(kind: Kind, op: string, args: Operand[], immediates: number[] = []): Operand {
    const operand = this.operand(kind, op, args, immediates);
    this.add({ type: 'define', operand });
    return operand;
  }

  perform(op: string, args: Operand[], immediates: number[] = []): void {
    this.add({ type: 'perform', operand: this.operand('int', op, args, immediates) });
  }

  variable(initial: Operand): Operand {
    const variable = this.operand(initial.kind, 'variable');
    this.add({ type: 'assign', variable, value: initial });
    return variable;
  }

  add(statement: Statement): void {
    this.block.statements.push(statement);
  }

  nested(isLoop: boolean, fill: () => void): Block {
    const outer = this.block;
    const inner = (this.block = new Block(outer, isLoop));
    fill();
    this.block = outer;
    return inner;
  }

  finish(name: string, result?: Operand): Routine {
    const used = new Set(result ? [result] : []);
    dropUnused(this.body, used);
    const locals = [...used].filter(({ op }) => op !== 'parameter');
    return { name, parameters: this.parameters, locals, body: this.body, result };
  }
}

function dropUnused(block: Block, used: Set<Operand>): void {
  const keep = (...operands: readonly Operand[]): void => operands.forEach((operand) => used.add(operand));
  const isNeeded = (statement: Statement): boolean => {
    if (statement.type === 'define' && !used.has(statement.operand)) return false;
    if ('operand' in statement) keep(...statement.operand.args);
    if ('condition' in statement) keep(statement.condition);
    if (statement.type === 'assign') keep(statement.variable, statement.value);
    if (statement.type === 'loop') dropUnused(statement.body, used);
    if (statement.type === 'if') [statement.then, statement.otherwise].forEach((branch) => dropUnused(branch, used));
    return true;
  };
  block.statements = block.statements.reverse().filter(isNeeded).reverse();
}
