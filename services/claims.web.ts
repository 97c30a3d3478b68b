// Plain http has no lock manager, and there no tab can see another's work.
export function claim(name: string, work: Promise<unknown>): void {
  void navigator.locks?.request(name, () => work);
}

export async function claimedNames(): Promise<string[]> {
  const { held = [] } = (await navigator.locks?.query()) ?? {};
  return held.map(({ name = '' }) => name);
}
