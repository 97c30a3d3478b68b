import type * as Syntax from 'acorn';
import { Operand } from './routine';
import { assignedNames, Scope, type Binding } from './scope';
import type { Arithmetic, Callable, Fields, Value } from './values';

interface Frame {
  /** The lanes that were active at the call. */
  guard: Value;
  returns: { guard: Value; value: Value }[];
}

/**
 * Runs kernel source at build time. Calls, objects and constant loops dissolve, and what is left is run-time
 * arithmetic. A branch on lanes runs both sides and selects; a branch or loop on one integer stays a branch or loop.
 */
export class Evaluator {
  private guard: Value = true;

  constructor(private readonly arithmetic: Arithmetic) {}

  expression(node: Syntax.AnyNode, scope: Scope): Value {
    const { arithmetic } = this;
    const evaluate = (child: Syntax.AnyNode): Value => this.expression(child, scope);
    switch (node.type) {
      case 'Literal':
        return node.value as Value;
      case 'Identifier':
        return this.read(scope.find(node.name));
      case 'ArrayExpression':
        return node.elements.map((element) => evaluate(element!));
      case 'ObjectExpression':
        return node.properties.reduce<Fields>((fields, property) => {
          if (property.type === 'SpreadElement') return { ...fields, ...(evaluate(property.argument) as Fields) };
          return { ...fields, [this.key(property.key, property.computed, scope)]: evaluate(property.value) };
        }, {});
      case 'MemberExpression':
        return (evaluate(node.object) as Fields)[this.key(node.property, node.computed, scope)];
      case 'UnaryExpression':
        if (node.operator === 'void') return undefined;
        if (node.operator === '!') return arithmetic.not(evaluate(node.argument));
        if (node.operator === '-') return arithmetic.negate(evaluate(node.argument));
        break;
      case 'BinaryExpression':
        return this.binary(node.operator, evaluate(node.left), evaluate(node.right), scope);
      case 'LogicalExpression':
        if (node.operator === '??') return evaluate(node.left) ?? evaluate(node.right);
        return arithmetic[node.operator === '&&' ? 'and' : 'or'](evaluate(node.left), evaluate(node.right));
      case 'ConditionalExpression': {
        const condition = evaluate(node.test);
        if (!(condition instanceof Operand)) return evaluate(condition ? node.consequent : node.alternate);
        return arithmetic.select(condition, evaluate(node.consequent), evaluate(node.alternate));
      }
      case 'AssignmentExpression': {
        const [operator, right] = [node.operator.slice(0, -1), evaluate(node.right)];
        return this.assign(
          node.left,
          operator ? this.binary(operator, evaluate(node.left), right, scope) : right,
          scope,
        );
      }
      case 'UpdateExpression':
        return this.assign(node.argument, arithmetic.binary(node.operator[0], evaluate(node.argument), 1), scope);
      case 'SequenceExpression':
        return node.expressions.map(evaluate).at(-1);
      case 'CallExpression':
        return (evaluate(node.callee) as Callable)(...node.arguments.map(evaluate));
      case 'ArrowFunctionExpression':
      case 'FunctionExpression':
      case 'FunctionDeclaration':
        return this.closure(node, scope);
    }
    throw new Error(`${node.type} is not part of the kernel language`);
  }

  private key(node: Syntax.AnyNode, computed: boolean, scope: Scope): string {
    return !computed && node.type === 'Identifier' ? node.name : String(this.expression(node, scope));
  }

  private binary(operator: string, left: Value, right: Value, scope: Scope): Value {
    const { arithmetic } = this;
    const math = scope.find('Math').value as Record<string, Callable>;
    if (operator === '**') return math.pow(left, right);
    if (operator !== '%' || (typeof left === 'number' && typeof right === 'number')) {
      return arithmetic.binary(operator, left, right);
    }
    return arithmetic.binary('-', left, arithmetic.binary('*', right, math.trunc(arithmetic.binary('/', left, right))));
  }

  private read({ variable, value }: Binding): Value {
    return variable ? this.arithmetic.builder.read(variable.kind, 'copy', [variable]) : value;
  }

  private assign(target: Syntax.AnyNode, value: Value, scope: Scope): undefined {
    if (target.type !== 'Identifier') throw new Error('only a plain name can be assigned');
    const binding = scope.find(target.name);
    const { variable } = binding;
    const old = this.read(binding);
    const merged =
      old === undefined || binding.guard === this.guard ? value : this.arithmetic.select(this.guard, value, old);
    if (variable)
      this.arithmetic.builder.add({ type: 'assign', variable, value: this.arithmetic.as(variable.kind, merged) });
    else binding.value = merged;
  }

  private declare(pattern: Syntax.AnyNode, value: Value, scope: Scope): void {
    switch (pattern.type) {
      case 'Identifier':
        return scope.declare(pattern.name, { value, guard: this.guard });
      case 'AssignmentPattern':
        return this.declare(pattern.left, value ?? this.expression(pattern.right, scope), scope);
      case 'ArrayPattern':
        return pattern.elements.forEach((element, i) => element && this.declare(element, (value as Value[])[i], scope));
      case 'ObjectPattern':
        return (pattern.properties as Syntax.AssignmentProperty[]).forEach(({ key, computed, value: inner }) =>
          this.declare(inner, (value as Fields)[this.key(key, computed, scope)], scope),
        );
    }
    throw new Error(`${pattern.type} is not part of the kernel language`);
  }

  private closure({ params, body }: Syntax.Function, outer: Scope): Callable {
    const call: Callable = (...args) => {
      const scope = new Scope(outer);
      params.forEach((pattern, i) => this.declare(pattern, args[i], scope));
      if (body.type !== 'BlockStatement') return this.expression(body, scope);
      const frame: Frame = { guard: this.guard, returns: [] };
      this.statement(body, scope, frame);
      const last = frame.returns.pop()?.value;
      return frame.returns.reduceRight((later, { guard, value }) => this.arithmetic.select(guard, value, later), last);
    };
    return Object.defineProperty(call, 'length', { value: params.length });
  }

  private statement(node: Syntax.AnyNode, scope: Scope, frame: Frame): void {
    if (frame.returns.length > 0 && frame.returns.at(-1)?.guard === frame.guard) return;
    switch (node.type) {
      case 'BlockStatement': {
        const inner = new Scope(scope);
        return node.body.forEach((child) => this.statement(child, inner, frame));
      }
      case 'VariableDeclaration':
        return node.declarations.forEach(({ id, init }) =>
          this.declare(id, init ? this.expression(init, scope) : undefined, scope),
        );
      case 'FunctionDeclaration':
        return this.declare(node.id!, this.closure(node, scope), scope);
      case 'ExpressionStatement':
        return void this.expression(node.expression, scope);
      case 'ReturnStatement':
        return void frame.returns.push({
          guard: this.guard,
          value: node.argument ? this.expression(node.argument, scope) : undefined,
        });
      case 'IfStatement':
        return this.branch(node, scope, frame);
      case 'ForStatement':
        return this.loop(node, new Scope(scope), frame);
    }
    throw new Error(`${node.type} is not part of the kernel language`);
  }

  private branch(node: Syntax.IfStatement, scope: Scope, frame: Frame): void {
    const { arithmetic, guard } = this;
    const run = (side?: Syntax.Statement | null): void => void (side && this.statement(side, scope, frame));
    const condition = this.expression(node.test, scope);
    if (!(condition instanceof Operand)) return run(condition ? node.consequent : node.alternate);
    if (condition.kind === 'int') {
      return this.withVariables(node, scope, frame, () => {
        const then = arithmetic.builder.nested(false, () => run(node.consequent));
        const otherwise = arithmetic.builder.nested(false, () => run(node.alternate));
        arithmetic.builder.add({ type: 'if', condition, then, otherwise });
      });
    }
    this.guard = arithmetic.and(guard, condition);
    run(node.consequent);
    this.guard = arithmetic.and(guard, arithmetic.not(condition));
    run(node.alternate);
    this.guard = guard;
  }

  private loop(node: Syntax.ForStatement, scope: Scope, frame: Frame): void {
    const { builder } = this.arithmetic;
    const test = (): Value => this.expression(node.test!, scope);
    const pass = (): void => {
      this.statement(node.body, scope, frame);
      if (node.update) this.expression(node.update, scope);
    };
    if (node.init) this.statement(node.init, scope, frame);
    if (!(test() instanceof Operand)) {
      while (test()) pass();
      return;
    }
    this.withVariables(node, scope, frame, () => {
      const body = builder.nested(true, () => {
        builder.add({ type: 'leaveUnless', condition: this.arithmetic.as('int', test()) });
        pass();
      });
      builder.add({ type: 'loop', body });
    });
  }

  /** Keeps whatever a run-time loop or branch assigns in variables while it is emitted. */
  private withVariables(node: Syntax.AnyNode, scope: Scope, frame: Frame, emit: () => void): void {
    const changed = [...assignedNames(node)]
      .flatMap((name) => scope.local(name) ?? [])
      .filter(({ variable }) => !variable);
    for (const binding of changed) {
      if (!(binding.value instanceof Operand))
        throw new Error('start a run-time variable with int(), ints() or reals()');
      binding.variable = this.arithmetic.builder.variable(binding.value);
    }
    const returnsBefore = frame.returns.length;
    emit();
    if (frame.returns.length > returnsBefore) throw new Error('a run-time loop or branch cannot return');
    for (const binding of changed) Object.assign(binding, { value: this.read(binding), variable: undefined });
  }
}
