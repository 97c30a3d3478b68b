import type { AnyNode } from 'acorn';
import type { Operand } from './routine';
import type { Value } from './values';

export interface Binding {
  value: Value;
  /** The lanes that were active where it was declared. */
  guard: Value;
  /** Holds the value in place of `value` while a run-time loop or branch may change it. */
  variable?: Operand;
}

export class Scope {
  private readonly bindings = new Map<string, Binding>();

  constructor(private readonly outer: Scope | ((name: string) => Value)) {}

  declare(name: string, binding: Binding): void {
    this.bindings.set(name, binding);
  }

  /** A binding made by a function that is being compiled, rather than at the top of the bundle. */
  local(name: string): Binding | undefined {
    if (!(this.outer instanceof Scope)) return undefined;
    return this.bindings.get(name) ?? this.outer.local(name);
  }

  find(name: string): Binding {
    const known = this.bindings.get(name);
    if (known) return known;
    if (this.outer instanceof Scope) return this.outer.find(name);
    this.declare(name, { value: this.outer(name), guard: true });
    return this.find(name);
  }
}

/** The names that are assigned anywhere under this node. */
export function assignedNames(node: unknown, names = new Set<string>()): Set<string> {
  if (typeof node !== 'object' || node === null) return names;
  const syntax = node as AnyNode;
  const target =
    syntax.type === 'AssignmentExpression' ? syntax.left : syntax.type === 'UpdateExpression' && syntax.argument;
  if (target && target.type === 'Identifier') names.add(target.name);
  Object.values(node).forEach((child) => assignedNames(child, names));
  return names;
}
