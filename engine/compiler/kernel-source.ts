import { parse, type AnyNode } from 'acorn';
import { intrinsics, mathObject } from './builtins';
import { Evaluator } from './evaluator';
import { Operand, RoutineBuilder, type Routine } from './routine';
import { Scope } from './scope';
import { Arithmetic, type Callable, type Fields, type Value } from './values';

/** One routine in the making. */
export interface Compilation {
  arithmetic: Arithmetic;
  exported(name: string): Value;
}

/** The bundled kernels/index.ts, whose top-level declarations are evaluated when a routine first needs them. */
export class KernelSource {
  private readonly declarations = new Map<string, AnyNode>();
  private readonly importedAs = new Map<string, string>();
  private readonly exportedAs = new Map<string, string>();

  constructor(bundle: string) {
    const nameOf = (node: AnyNode): string => (node.type === 'Identifier' ? node.name : '');
    for (const node of parse(bundle, { ecmaVersion: 'latest', sourceType: 'module' }).body) {
      if (node.type === 'FunctionDeclaration') this.declarations.set(node.id.name, node);
      if (node.type === 'VariableDeclaration') {
        node.declarations.forEach(({ id, init }) => init && this.declarations.set(nameOf(id), init));
      }
      for (const specifier of 'specifiers' in node ? node.specifiers : []) {
        if (specifier.type === 'ImportSpecifier') this.importedAs.set(specifier.local.name, nameOf(specifier.imported));
        if (specifier.type === 'ExportSpecifier')
          this.exportedAs.set(nameOf(specifier.exported), nameOf(specifier.local));
      }
    }
  }

  /** `hasMath` says which `Math` functions the back end has; the rest come from the bundle's VECTOR_MATH. */
  begin(hasMath: (name: string) => boolean): Compilation {
    const arithmetic = new Arithmetic(new RoutineBuilder());
    const evaluator = new Evaluator(arithmetic);
    const builtins = intrinsics(arithmetic);
    const exported = (name: string): Value => top.find(this.exportedAs.get(name) ?? name).value;
    const software = (name: string): Callable | undefined =>
      hasMath(name) ? undefined : ((exported('VECTOR_MATH') as Fields)[name] as Callable);
    const globals: Fields = { Math: mathObject(arithmetic, software), undefined, NaN, Infinity };

    const top: Scope = new Scope((name) => {
      const [declaration, intrinsic] = [this.declarations.get(name), this.importedAs.get(name)];
      if (declaration) return evaluator.expression(declaration, top);
      if (intrinsic) return builtins[intrinsic];
      if (name in globals) return globals[name];
      throw new Error(`${name} is not part of the kernel language`);
    });
    return { arithmetic, exported };
  }

  /** Compiles a function of integers that `pick` finds among the bundle's exports. */
  routine(name: string, hasMath: (name: string) => boolean, pick: (compilation: Compilation) => Value): Routine {
    const compilation = this.begin(hasMath);
    const { builder } = compilation.arithmetic;
    try {
      const kernel = pick(compilation) as Callable;
      const result = kernel(...Array.from({ length: kernel.length }, () => builder.parameter('int')));
      return builder.finish(name, result instanceof Operand ? result : undefined);
    } catch (cause) {
      throw new Error(`Cannot compile ${name}: ${(cause as Error).message}`, { cause });
    }
  }

  /** The routines that JavaScript calls, and those that `runMap` reaches by index. */
  module(hasMath: (name: string) => boolean): KernelModule {
    const compileAll = (table: string, toKernel: (entry: Value, compilation: Compilation) => Value): Routine[] =>
      Object.keys(this.begin(hasMath).exported(table) as Fields).map((name) =>
        this.routine(name, hasMath, (compilation) =>
          toKernel((compilation.exported(table) as Fields)[name], compilation),
        ),
      );
    return {
      entries: compileAll('KERNELS', (kernel) => kernel),
      maps: [
        ...compileAll('MATRIX_MAPS', (kernel) => kernel),
        ...compileAll('VARIATIONS', (definition, { exported }) => (exported('variationMap') as Callable)(definition)),
      ],
    };
  }
}

export interface KernelModule {
  entries: Routine[];
  maps: Routine[];
}
