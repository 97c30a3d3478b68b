import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { askForName, confirm, type MenuAction } from '@/components';
import { detailsAction } from '@/features/breeder/fractal-details';
import type { Fractal } from '@/flame/schema';
import { exportAction } from '../files/export-fractal';
import { deleteFractal, directUsersOf, duplicateFractal, renameFractal } from './store';

const USERS_NAMED = 8;

export async function askToRename({ id, name }: Fractal): Promise<void> {
  const typed = await askForName({ title: 'Rename fractal', initial: name });
  if (typed && typed !== name) await renameFractal(id, typed);
}

function usersWarning(users: Fractal[]): string {
  if (users.length === 0) return '';
  const names = users.slice(0, USERS_NAMED).map(({ name }) => `"${name}"`);
  const others = users.length > USERS_NAMED ? ` and ${users.length - USERS_NAMED} more` : '';
  return `It is a sub-flame of ${names.join(', ')}${others}, which will keep a copy of it. `;
}

async function askToDelete({ id, name }: Fractal): Promise<void> {
  const message = `${usersWarning(await directUsersOf(id))}This cannot be undone.`;
  if (await confirm({ title: `Delete "${name}"?`, message, action: 'Delete', destructive: true }))
    await deleteFractal(id);
}

export function tileActions(fractal: Fractal): MenuAction[] {
  return [
    { label: 'Rename', icon: Pencil, run: () => askToRename(fractal) },
    { label: 'Duplicate', icon: Copy, run: () => duplicateFractal(fractal.id) },
    exportAction(fractal),
    detailsAction(fractal),
    { label: 'Delete', icon: Trash, destructive: true, run: () => askToDelete(fractal) },
  ];
}
