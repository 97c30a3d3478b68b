import { create } from 'zustand';
import { messageOf } from '@/components';
import { Cancelled, type ScriptFailure } from '@/engine/protocol';
import { newSeed } from '@/features/create/new-seed';
import { applyEdit, currentSelection, useEditor, type Session } from '@/features/editor/store';
import { isSameArt } from '@/features/editor/store/document';
import { addFractal, fractals } from '@/features/library/store';
import { newFractal } from '@/flame/defaults';
import type { Fractal, Script } from '@/flame/schema';
import { engine } from '@/services/engine';
import { haptics } from '@/services/haptics';
import { isFailure, sandboxRunner, type ScriptRunner } from './runner';

const UNTITLED = newFractal().name;

export interface RunSuccess {
  message: string;
  fractal: Fractal;
  /** Whether `fractal` is new in the library. */
  created: boolean;
}

export interface Run {
  script: Script;
  output: string[];
  /** Undefined while it runs. */
  outcome?: RunSuccess | ScriptFailure;
  stop(): void;
}

/** The latest run. Only one goes on at a time. */
export const useRun = create<{ run?: Run }>(() => ({}));

export const hasSucceeded = (outcome: Run['outcome']): outcome is RunSuccess =>
  outcome !== undefined && 'fractal' in outcome;

export function clearRun(): void {
  useRun.getState().run?.stop();
  useRun.setState({ run: undefined });
}

// What a finished run said was about the fractal that was open then.
useEditor.subscribe(({ session }, before) => {
  if (session?.document.key !== before.session?.document.key && useRun.getState().run?.outcome) clearRun();
});

function applyTo(started: Session, result: Fractal): RunSuccess | ScriptFailure {
  const now = currentSelection();
  if (now.document.key !== started.document.key || !isSameArt(now.fractal, started.history.present)) {
    return { message: 'The fractal changed while the script ran, so the result was not applied. Run it again.' };
  }
  if (!applyEdit(() => result)) return { message: 'The result was refused, and the fractal is unchanged.' };
  const message = isSameArt(result, now.fractal) ? 'The script changed nothing.' : 'Applied. Undo takes it back.';
  return { message, fractal: result, created: false };
}

/** A creating script adds a fractal to the library; a modifying one changes the open fractal, as one undo step. */
export async function runScript(script: Script, runner: ScriptRunner = sandboxRunner(engine)): Promise<Run['outcome']> {
  clearRun();
  const controller = new AbortController();
  const stop = (): void => controller.abort();
  const update = (change: (run: Run) => Partial<Run>): void =>
    useRun.setState(({ run }) => (run?.stop === stop ? { run: { ...run, ...change(run) } } : {}));
  useRun.setState({ run: { script, output: [], stop } });

  async function execute(): Promise<RunSuccess | ScriptFailure> {
    const started = script.kind === 'modify' ? currentSelection() : undefined;
    await fractals.load();
    const result = await runner(script.source, {
      subject: started ? { fractal: started.history.present, layerId: started.layer.id } : null,
      seed: newSeed(),
      library: fractals.all(),
      print: (line) => update(({ output }) => ({ output: [...output, line] })),
      signal: controller.signal,
    });
    if (isFailure(result)) return result;
    if (started) return applyTo(started, result);
    const fractal = await addFractal(result.name === UNTITLED ? { ...result, name: script.name } : result);
    return { message: `Added "${fractal.name}" to the library.`, fractal, created: true };
  }

  const outcome = await execute().catch((error: unknown) => ({
    message: error instanceof Cancelled ? 'Stopped. Nothing was changed.' : messageOf(error),
  }));
  update(() => ({ outcome }));
  if (!controller.signal.aborted) haptics[hasSucceeded(outcome) ? 'success' : 'refusal']();
  return outcome;
}
