import { useState } from 'react';
import { newSeed } from '@/features/create/new-seed';
import { useSession } from '@/features/editor/store';
import { pickFractal } from '@/features/library/pick-fractal';
import { addFractal, fractals } from '@/features/library/store';
import type { Fractal } from '@/flame/schema';
import { engine } from '@/services/engine';

export const PARENT_NAMES = ['Parent A', 'Parent B'];

export async function addRandomPartner(): Promise<void> {
  await addFractal((await engine.call('random', { seed: newSeed() })).fractal);
}

/** At first the open fractal and the last edited other one. A deleted parent is replaced in the same way. */
export function useParents() {
  const openId = useSession(({ history }) => history.present.id);
  const library = fractals.useAll();
  const [ids, setIds] = useState<(string | undefined)[]>([openId, undefined]);
  const chosen = ids.map((id) => library.find((fractal) => fractal.id === id));
  const a: Fractal | undefined = chosen[0] ?? library.find((fractal) => fractal !== chosen[1]);
  const b = chosen[1] ?? library.find((fractal) => fractal !== a);
  // Pinned, or a saved child would become the last edited fractal and take a parent's place.
  if (a?.id !== ids[0] || b?.id !== ids[1]) setIds([a?.id, b?.id]);

  async function choose(side: number): Promise<void> {
    const picked = await pickFractal({ title: PARENT_NAMES[side], selectedId: ids[side] });
    if (picked) setIds(ids.map((id, at) => (at === side ? picked.id : id === picked.id ? ids[side] : id)));
  }

  return { a, b, choose };
}
