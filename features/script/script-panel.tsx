import { push } from '@/features/navigation/routes';
import type { Fractal } from '@/flame/schema';
import { ScriptConsole } from './components/script-console';
import { ScriptList } from './components/script-list';
import { editScript } from './components/script-sheet';
import { clearRun, runScript } from './runs';

function open(fractal?: Fractal): void {
  if (!fractal) return;
  clearRun();
  push('Editor', { fractalId: fractal.id });
}

export function ScriptPanel() {
  return (
    <>
      <ScriptList kinds={['modify', 'create']} onEdit={(script) => editScript(script).then(open)} onRun={runScript} />
      <ScriptConsole onOpen={open} />
    </>
  );
}
