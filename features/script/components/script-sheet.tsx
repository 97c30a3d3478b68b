import Play from 'lucide-react-native/icons/play';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { attempt, Button, MenuButton, prompt, SavePill, ScrollArea, Sheet, Text } from '@/components';
import type { Fractal, Script } from '@/flame/schema';
import { clearRun, runScript, useRun } from '../runs';
import { KINDS, scriptActions } from '../script-actions';
import { editSource, findScript, scripts, useScript } from '../scripts';
import { CodeEditor } from './code-editor';
import { ScriptConsole } from './script-console';

/** The script in the sheet, which becomes a copy at the first key typed into a bundled one. */
function useShownScript(first: Script) {
  const [id, setId] = useState(first.id);
  // Two keys can come before the next render, and must not make two copies.
  const latestId = useRef(id);
  const show = (script: Script): void => setId((latestId.current = script.id));
  const latest = (): Script => findScript(latestId.current) ?? first;
  const type = (source: string): void => void attempt(() => show(editSource(latest(), source)));
  return { script: useScript(id), latest, show, type };
}

function ScriptSheet({ first, open, answer }: { first: Script; open: boolean; answer(toOpen?: Fractal): void }) {
  const { script, latest, show, type } = useShownScript(first);
  const status = scripts.useSaveStatus(script?.id ?? '');
  const { run } = useRun();
  const isDeleted = script === undefined;
  useEffect(() => {
    if (isDeleted) answer();
  }, [isDeleted, answer]);
  if (!script) return null;

  const faultyLine =
    run?.script.source === script.source && run.outcome && 'line' in run.outcome ? run.outcome.line : undefined;
  const start = (): void => {
    Keyboard.dismiss();
    void runScript(latest());
  };

  return (
    <Sheet
      open={open}
      size="full"
      title={script.name}
      onClose={() => answer()}
      actions={
        <>
          <MenuButton label="More for this script" title={script.name} actions={scriptActions(script, show)} />
          <Button label="Run" icon={Play} variant="primary" size="pill" busy={run && !run.outcome} onPress={start} />
        </>
      }
    >
      <View className="min-h-7 flex-row items-center justify-between gap-2 border-b border-line px-5 pb-2">
        <Text variant="caption" tone="muted" className="flex-1">
          {KINDS[script.kind].label}
          {script.bundled && '. Typing makes your own copy.'}
        </Text>
        {!script.bundled && <SavePill status={status} onRetry={scripts.flush} />}
      </View>
      <ScrollArea className="px-0 pt-2">
        <CodeEditor initialSource={script.source} faultyLine={faultyLine} onChange={type} />
      </ScrollArea>
      <ScriptConsole onOpen={answer} />
    </Sheet>
  );
}

/** Shows a script's code. Resolves, once it is closed, with the new fractal that the user asked to open, if any. */
export async function editScript(script: Script): Promise<Fractal | undefined> {
  if (useRun.getState().run?.script.id !== script.id) clearRun();
  const toOpen = await prompt<Fractal | undefined>((answer, open) => (
    <ScriptSheet first={script} open={open} answer={answer} />
  ));
  void scripts.flush();
  return toOpen;
}
