/** Browsers refuse a lock whose name starts with "-", as an id may. */
const PREFIX = 'claim:';

// Plain http has no lock manager, and there no tab can see another's work.
export function claim(name: string, work: Promise<unknown>): void {
  void navigator.locks?.request(PREFIX + name, () => work);
}

export async function claimedNames(): Promise<string[]> {
  const { held = [] } = (await navigator.locks?.query()) ?? {};
  return held.flatMap(({ name }) => (name?.startsWith(PREFIX) ? [name.slice(PREFIX.length)] : []));
}
