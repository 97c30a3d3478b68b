import variant from '@jitl/quickjs-singlefile-browser-release-sync';
import {
  newQuickJSWASMModuleFromVariant,
  newVariant,
  type QuickJSContext,
  type QuickJSHandle,
} from 'quickjs-emscripten-core';
import { Refusal } from '@/flame/refusal';
import { fractalSchema, parseRecord } from '@/flame/schema';
import { seededRandom } from '@/flame/seeded-random';
import { checkSubFlames } from '@/flame/edits';
import { SCRIPT_LIMITS, type ScriptFailure, type ScriptRequest, type ScriptSuccess } from '../protocol/script';
import { globalsOf } from './api';
import { Draft } from './draft';
import { failureFrom, OUT_OF_TIME, SCRIPT_FILE, shortened, TOO_DEEP } from './failures';
import { PRELUDE } from './prelude';
import { answerRequest, describeMembers } from './requests';

const PAGES_PER_MEGABYTE = 16;
/** The interpreter's own code, data and stack. */
const INTERPRETER_MEGABYTES = 6;
/** More would overflow the host's stack before QuickJS noticed. */
const STACK_BYTES = 64 * 1024;

/** QuickJS's own memory limit does not count what this build allocates, so the WebAssembly memory is capped. */
async function openContext(): Promise<QuickJSContext> {
  if (typeof WebAssembly === 'undefined')
    throw new Refusal('Scripts need WebAssembly, which is switched off here, as it is in Lockdown Mode.');
  const maximum = (SCRIPT_LIMITS.megabytes + INTERPRETER_MEGABYTES) * PAGES_PER_MEGABYTE;
  const wasmMemory = new WebAssembly.Memory({ initial: maximum, maximum });
  const module = await newQuickJSWASMModuleFromVariant(newVariant(variant, { wasmMemory }));
  const context = module.newContext();
  context.runtime.setMaxStackSize(STACK_BYTES);
  return context;
}

function installApi(context: QuickJSContext, draft: Draft, print: (line: string) => void): void {
  let printed = 0;
  function write(text: QuickJSHandle): void {
    const { outputLines } = SCRIPT_LIMITS;
    if (++printed <= outputLines) print(shortened(context.getString(text)));
    else if (printed === outputLines + 1) print(`Output stops after ${outputLines} lines.`);
  }
  const args = [
    context.newFunction('ask', (request) => context.newString(answerRequest(draft, context.getString(request)))),
    context.newFunction('write', write),
    context.newFunction('next', () => context.newNumber(draft.random.next())),
    context.newFunction('seed', (seed) => void (draft.random = seededRandom(context.getNumber(seed)))),
    context.newString(JSON.stringify(describeMembers(draft))),
    context.newString(JSON.stringify(globalsOf(draft))),
  ];
  const install = context.unwrapResult(context.evalCode(PRELUDE, 'prelude', { type: 'global', strict: true }));
  context.unwrapResult(context.callFunction(install, context.undefined, args));
}

/** What no single edit can check is checked at the script's last line. */
function finish(
  { fractal, library, wantsFraming }: Draft,
  source: string,
  isWaiting: boolean,
): ScriptSuccess | ScriptFailure {
  try {
    if (isWaiting) throw new Refusal('A script runs straight through, so it cannot use promises or async functions.');
    const empty = fractal.layers.find(({ transforms, subFlameRef }) => transforms.length === 0 && !subFlameRef);
    if (empty) throw new Refusal(`The layer "${empty.name}" needs at least 1 transform. Call addTransform() on it.`);
    parseRecord(fractalSchema, fractal);
    checkSubFlames(fractal, library);
    return { fractal, wantsFraming };
  } catch (error) {
    return { line: source.trimEnd().split('\n').length, message: (error as Error).message };
  }
}

/** Nothing is freed afterwards: the worker that calls this serves one run. */
export async function runInSandbox(
  request: ScriptRequest,
  print: (line: string) => void,
): Promise<ScriptSuccess | ScriptFailure> {
  const context = await openContext();
  const draft = new Draft(request);
  installApi(context, draft, print);
  const deadline = performance.now() + SCRIPT_LIMITS.seconds * 1000;
  const isLate = (): boolean => performance.now() >= deadline;
  context.runtime.setInterruptHandler(isLate);
  try {
    const result = context.evalCode(request.source, SCRIPT_FILE, { type: 'global', strict: true });
    if (isLate()) return OUT_OF_TIME;
    if (result.error) return failureFrom(context.dump(result.error));
    const state = context.getPromiseState(result.value);
    const isWaiting = context.runtime.hasPendingJob() || state.type !== 'fulfilled';
    return finish(draft, request.source, isWaiting);
  } catch (error) {
    // Some of QuickJS's own recursion, as in its parser, reaches the end of the host's stack first.
    if (error instanceof RangeError) return { message: TOO_DEEP };
    throw error;
  }
}
