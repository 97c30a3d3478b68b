import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import Wand from 'lucide-react-native/icons/wand';
import { askForName, confirm, showMenu, type MenuAction } from '@/components';
import type { Script } from '@/flame/schema';
import { duplicateScript, newScript, renameScript, scripts } from './scripts';

export const KINDS = {
  modify: { label: 'Changes the open fractal', icon: Wand },
  create: { label: 'Creates a fractal', icon: Sparkles },
};

async function askToRename(script: Script): Promise<void> {
  const name = await askForName({ title: 'Rename script', initial: script.name });
  if (name) renameScript(script, name);
}

async function askToDelete({ id, name }: Script): Promise<void> {
  const question = {
    title: `Delete "${name}"?`,
    message: 'This cannot be undone.',
    action: 'Delete',
    destructive: true,
  };
  if (await confirm(question)) await scripts.remove(id);
}

export function scriptActions(script: Script, show: (script: Script) => void): MenuAction[] {
  const duplicate = { label: 'Duplicate', icon: Copy, run: () => show(duplicateScript(script)) };
  if (script.bundled) return [duplicate];
  return [
    { label: 'Rename', icon: Pencil, run: () => askToRename(script) },
    duplicate,
    { label: 'Delete', icon: Trash, destructive: true, run: () => askToDelete(script) },
  ];
}

/** Asks which kind only where there is a choice. */
export function askForNewScript(kinds: Script['kind'][], show: (script: Script) => void): void {
  const actions = kinds.map((kind) => ({ ...KINDS[kind], run: () => show(newScript(kind)) }));
  if (actions.length === 1) actions[0].run();
  else void showMenu('New script', actions);
}
