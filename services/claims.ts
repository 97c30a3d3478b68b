/** Tells other tabs that work is alive here, until it ends or the page closes. A phone app has no other tabs. */
export function claim(_name: string, _work: Promise<unknown>): void {}

export const claimedNames = async (): Promise<string[]> => [];
