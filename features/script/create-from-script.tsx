import { prompt, Sheet } from '@/components';
import { openEditor } from '@/features/library/open-editor';
import type { Fractal, Script } from '@/flame/schema';
import { ScriptConsole } from './components/script-console';
import { ScriptList } from './components/script-list';
import { editScript } from './components/script-sheet';
import { clearRun, hasSucceeded, runScript } from './runs';

/** The Library's way in: lists the creating scripts, and opens what one of them makes. */
export async function createFromScript(): Promise<void> {
  clearRun();
  const made = await prompt<Fractal | undefined>((answer, open) => {
    async function run(script: Script): Promise<void> {
      const outcome = await runScript(script);
      if (hasSucceeded(outcome)) answer(outcome.fractal);
    }
    async function edit(script: Script): Promise<void> {
      const toOpen = await editScript(script);
      if (toOpen) answer(toOpen);
    }
    return (
      <Sheet open={open} title="New from script" onClose={() => answer(undefined)}>
        <ScriptList kinds={['create']} onEdit={edit} onRun={run} />
        <ScriptConsole onOpen={answer} />
      </Sheet>
    );
  });
  clearRun();
  if (made) await openEditor(made.id);
}
